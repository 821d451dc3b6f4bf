import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CallMember } from '@/call/types';
import { Icon, type IconName, SpringPressable, Text } from '@/components/ui';
import { useMemberStatus } from '@/hooks/useMemberStatus';
import { type ColorName, colors, getToneColorName, radii, spacing } from '@/theme';

import { MemberAvatar } from './MemberAvatar';

export const TILE_MAX_TEXT_SCALE = 1.4;

export interface TileSize {
  width: number;
  avatarSize: number;
}

function AvatarMarker({ icon, color, corner }: { icon: IconName; color: ColorName; corner: 'top' | 'bottom' }) {
  return (
    <View style={[styles.marker, { [corner]: -4 }]}>
      <Icon name={icon} size={13} color={color} />
    </View>
  );
}

interface MemberTileProps extends TileSize {
  member: CallMember;
  onPress: () => void;
}

export function MemberTile({ member, width, avatarSize, onPress }: MemberTileProps) {
  const { t } = useTranslation(['call', 'common']);
  const { status, icon, tone, label, isPresent } = useMemberStatus(member);
  const name = member.isSelf ? t('common:you') : member.displayName;
  const colorName = getToneColorName(tone);
  // The longer labels need the tile's full width, so their icon moves onto the avatar.
  const isIconInline = isPresent && status !== 'listenOnly';

  return (
    <SpringPressable
      aria-label={[name, label, ...(member.recording ? [t('status.recording')] : [])].join(', ')}
      onPress={onPress}
      style={[styles.tile, { minWidth: width }]}
    >
      <View style={styles.avatar}>
        <MemberAvatar member={member} size={avatarSize} isInactive={!isPresent} />
        {member.recording && <AvatarMarker icon="videocam" color="error" corner="top" />}
        {!isIconInline && <AvatarMarker icon={icon} color={colorName} corner="bottom" />}
      </View>
      <Text weight="semibold" numberOfLines={1} maxScale={TILE_MAX_TEXT_SCALE} style={{ maxWidth: width - spacing.sm }}>
        {name}
      </Text>
      <View style={styles.status}>
        {isIconInline && <Icon name={icon} size={12} color={colorName} />}
        <Text variant="footnote" weight="semibold" color={colorName} maxScale={TILE_MAX_TEXT_SCALE}>
          {label}
        </Text>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center' },
  avatar: { marginBottom: spacing.sm },
  marker: {
    position: 'absolute',
    right: -6,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.surfaceRaised,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
