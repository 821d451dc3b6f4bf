import type { CallMember } from '@/call/types';
import { Avatar, type AvatarProps } from '@/components/ui';
import { useIsTalking, useMemberColor } from '@/hooks/useCall';
import { colors } from '@/theme';

interface MemberAvatarProps extends Pick<AvatarProps, 'size' | 'photo'> {
  member: Pick<CallMember, 'participantId' | 'displayName' | 'isSelf'>;
  /** Grey, for a member who is out of contact or whose position is old. */
  isInactive?: boolean;
}

export function MemberAvatar({ member, isInactive = false, ...avatarProps }: MemberAvatarProps) {
  const memberColor = useMemberColor(member);
  const isTalking = useIsTalking(member);
  const ringColor = member.isSelf ? colors.transmitting : colors.success;

  return (
    <Avatar
      name={member.displayName}
      color={isInactive ? colors.inactive : memberColor}
      ringColor={isTalking ? ringColor : undefined}
      {...avatarProps}
    />
  );
}
