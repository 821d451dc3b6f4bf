import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CallMember } from '@/call/types';
import { Icon, type IconName, SpringPressable, Text } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useMemberStatus } from '@/hooks/useMemberStatus';
import { colors, getToneColorName, radii, spacing, type Tone } from '@/theme';

import { MemberAvatar } from './MemberAvatar';
import { StatusLabel } from './StatusLabel';
import { useCallLayout } from './useCallLayout';

const TILE_SIZES = {
  regular: { avatarSize: 54, avatarGap: spacing.sm, nameVariant: 'body' },
  small: { avatarSize: 38, avatarGap: 6, nameVariant: 'caption' },
} as const;

interface TileProps {
  size: keyof typeof TILE_SIZES;
  /** A long status widens the tile beyond this; a long name is truncated to it. */
  width: number;
  onPress: () => void;
}

function AvatarMarker({ icon, tone, corner }: { icon: IconName; tone: Tone; corner: 'top' | 'bottom' }) {
  return (
    <View style={[styles.marker, { [corner]: -3 }]}>
      <Icon name={icon} size={12} color={getToneColorName(tone)} />
    </View>
  );
}

export function MemberTile({ member, size, width, onPress }: TileProps & { member: CallMember }) {
  const { t } = useTranslation(['call', 'common']);
  const { maxTextScale } = useCallLayout();
  const { status, icon, tone, label, isPresent } = useMemberStatus(member);
  const isReconnecting = useCallState((state) => state.connection === 'reconnecting');
  const isUnreachable = isReconnecting && !member.isSelf && !member.isDirect;
  const { avatarSize, avatarGap, nameVariant } = TILE_SIZES[size];
  const name = member.isSelf ? t('common:you') : member.displayName;
  // Where the label needs the tile's full width, its icon moves onto the avatar.
  const isIconInline = size === 'regular' && isPresent && status !== 'listenOnly';

  return (
    <SpringPressable
      aria-label={[name, label, ...(member.recording ? [t('status.recording')] : [])].join(', ')}
      onPress={onPress}
      style={[styles.tile, { minWidth: width }]}
    >
      <View style={{ marginBottom: avatarGap }}>
        <MemberAvatar member={member} size={avatarSize} isInactive={!isPresent || isUnreachable} />
        {member.recording && <AvatarMarker icon="videocam" tone="error" corner="top" />}
        {!isIconInline && <AvatarMarker icon={icon} tone={tone} corner="bottom" />}
      </View>
      <Text
        variant={nameVariant}
        weight="semibold"
        numberOfLines={1}
        maxScale={maxTextScale}
        style={{ maxWidth: width - 2 * spacing.xxs }}
      >
        {name}
      </Text>
      <StatusLabel icon={isIconInline ? icon : undefined} label={label} tone={tone} />
    </SpringPressable>
  );
}

export function InviteTile({ size, width, onPress }: TileProps) {
  const { t } = useTranslation('call');
  const { maxTextScale } = useCallLayout();
  const { avatarSize, avatarGap, nameVariant } = TILE_SIZES[size];

  return (
    <SpringPressable onPress={onPress} style={[styles.tile, { width }]}>
      <View style={[styles.inviteCircle, { width: avatarSize, height: avatarSize, marginBottom: avatarGap }]}>
        <Icon name="add" size={avatarSize / 2} color="primary" />
      </View>
      <Text variant={nameVariant} weight="semibold" color="primary" maxScale={maxTextScale}>
        {t('invite.add')}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingHorizontal: spacing.xxs },
  marker: {
    position: 'absolute',
    right: -9,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.surfaceRaised,
  },
  inviteCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
});
