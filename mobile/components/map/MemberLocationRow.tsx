import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/call/MemberAvatar';
import { MemberRow } from '@/components/call/MemberRow';
import type { AvatarProps } from '@/components/ui';
import type { MemberLocation } from '@/location/memberLocations';
import { describeMemberLocation } from '@/location/memberText';

import { MemberOffset } from './MemberOffset';

interface MemberLocationRowProps {
  location: MemberLocation;
  divider: boolean;
  /** Replaces the description of the location. */
  subtitle?: string;
  avatar?: Pick<AvatarProps, 'size' | 'photo'>;
  onPress?(): void;
}

export function MemberLocationRow({ location, divider, subtitle, avatar, onPress }: MemberLocationRowProps) {
  const { t, i18n } = useTranslation('location');
  const { member, position, offset } = location;

  return (
    <MemberRow
      name={member.displayName}
      subtitle={subtitle ?? describeMemberLocation(t, i18n.language, location)}
      avatar={<MemberAvatar member={member} size={38} isInactive={position?.isStale ?? false} {...avatar} />}
      trailing={offset && <MemberOffset offset={offset} />}
      divider={divider}
      onPress={onPress}
    />
  );
}
