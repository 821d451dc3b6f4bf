import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '@/components/ui';
import { PIN_METRICS } from '@/lib/map/pinLayout';
import type { MapPin } from '@/lib/map/scene';
import { applyOpacity, colors, radii } from '@/theme';
import { mapColors } from '@/theme/map';

/** A native marker is a bitmap of this frame, so it includes room for the ring's glow. */
export const PIN_FRAME = { width: 200, height: 100, anchorY: 42 } as const;

export function MapPinView({ pin }: { pin: MapPin }) {
  const { avatarName, color, ringColor, photo, title, detail } = pin;
  const size = avatarName === undefined ? PIN_METRICS.spotSize : PIN_METRICS.avatarSize;

  return (
    <View collapsable={false} style={[styles.frame, { paddingTop: PIN_FRAME.anchorY - size / 2 }]}>
      <View accessible role="img" aria-label={pin.accessibilityLabel} style={styles.pin}>
        <View style={styles.marker}>
          {avatarName === undefined ? (
            <View style={[styles.spot, { backgroundColor: color }]} />
          ) : (
            <Avatar name={avatarName} size={size} color={color} ringColor={ringColor} photo={photo} />
          )}
        </View>
        {!pin.isCaptionHidden && (
          <View style={styles.caption}>
            <Text variant="caption" weight="bold" maxScale={1} numberOfLines={1} style={detail ? styles.title : null}>
              {title}
            </Text>
            {detail ? (
              <Text variant="caption" weight="semibold" color="textSecondary" maxScale={1} numberOfLines={1}>
                {`\u00A0·\u00A0${detail}`}
              </Text>
            ) : null}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: PIN_FRAME.width, height: PIN_FRAME.height, alignItems: 'center' },
  pin: { maxWidth: PIN_FRAME.width, alignItems: 'center', gap: PIN_METRICS.captionGap },
  marker: { borderRadius: radii.pill, boxShadow: `0 0 0 3px ${mapColors.ground}` },
  spot: {
    width: PIN_METRICS.spotSize,
    height: PIN_METRICS.spotSize,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.text,
  },
  caption: {
    maxWidth: PIN_FRAME.width,
    height: PIN_METRICS.captionHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: PIN_METRICS.captionPadding,
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: applyOpacity(colors.background, 0.92),
  },
  title: { maxWidth: PIN_METRICS.maxTitleWidth, flexShrink: 1 },
});
