import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { formatDistance } from '@/lib/formatDistance';
import { getGridCell } from '@/lib/map/grid';
import { clampZoom, type MapCamera, type Size, type Viewport } from '@/lib/map/projection';
import { colors, radii, spacing, touchTargets } from '@/theme';
import { mapColors } from '@/theme/map';

/** On a shorter map the zoom buttons and the scale would cover too much of it. */
const MIN_HEIGHT_FOR_CONTROLS = 400;
const GOOGLE_LOGO_WIDTH = 76;
const SMALL_TEXT_HEIGHT = 16;

function hasControls({ height }: Size): boolean {
  return height >= MIN_HEIGHT_FOR_CONTROLS;
}

/** The height that the footer covers on a map of `size`. */
export function getFooterHeight(size: Size): number {
  return spacing.sm + (hasControls(size) ? touchTargets.minimum : SMALL_TEXT_HEIGHT);
}

interface MapFooterProps {
  viewport: Viewport;
  credits?: string;
  /** Google's terms require its logo, in the bottom-left corner, to stay visible. */
  hasGoogleLogo: boolean;
  onCameraChange(camera: MapCamera): void;
}

/** The zoom buttons, which work in gloves where a pinch does not, the scale and the attribution. */
export function MapFooter({ viewport, credits, hasGoogleLogo, onCameraChange }: MapFooterProps) {
  const { t } = useTranslation('location');
  const { center, zoom } = viewport;
  const cell = getGridCell(viewport);
  const changeZoom = (delta: number) => onCameraChange({ center, zoom: clampZoom(zoom + delta) });

  return (
    <View style={styles.footer}>
      <View style={[styles.legal, hasGoogleLogo && { marginLeft: GOOGLE_LOGO_WIDTH }]}>
        {hasControls(viewport) && (
          <View aria-hidden style={[styles.scale, { width: cell.size }]}>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={[styles.smallText, styles.scaleText]}
            >
              {formatDistance(cell.distanceM)}
            </Text>
          </View>
        )}
        <Text variant="caption" color="textSecondary" style={styles.smallText}>
          {credits ? `${t('map.attribution')} · ${credits}` : t('map.attribution')}
        </Text>
      </View>
      {hasControls(viewport) && (
        <View style={styles.zoomButtons}>
          <IconButton icon="add" label={t('map.zoomIn')} onPress={() => changeZoom(1)} />
          <IconButton icon="remove" label={t('map.zoomOut')} onPress={() => changeZoom(-1)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.screen,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  legal: { flex: 1, alignItems: 'flex-start', gap: spacing.xs, pointerEvents: 'none' },
  smallText: {
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    // Opaque, so that a pin's caption underneath cannot make the attribution unreadable.
    backgroundColor: mapColors.ground,
    fontSize: 11,
    lineHeight: SMALL_TEXT_HEIGHT,
  },
  scale: { marginLeft: spacing.xs, borderBottomWidth: 1.5, borderColor: colors.textSecondary },
  // A grid cell can be narrower than its text.
  scaleText: { position: 'absolute', bottom: spacing.xxs, maxWidth: 80 },
  zoomButtons: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
});
