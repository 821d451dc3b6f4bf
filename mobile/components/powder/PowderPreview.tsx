import { useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { GridShapes } from '@/components/map/GridShapes';
import { fitCamera, type Size } from '@/lib/map/projection';
import type { MapLine } from '@/lib/map/scene';
import type { PowderLayer } from '@/lib/powder/layer';
import { getResort, listResortLifts, type ResortId } from '@/lib/resortCatalog';
import { colors } from '@/theme';

/** Negative, so that the bands overflow three edges of the card. */
const FIT_INSETS = { top: -48, bottom: -14, left: 0, right: -24 };

interface PowderPreviewProps {
  resortId: ResortId;
  layer: PowderLayer;
  style: StyleProp<ViewStyle>;
}

function buildLiftLines(resortId: ResortId): MapLine[] {
  return listResortLifts(getResort(resortId)).flatMap(({ id, bottom, top }) =>
    top ? [{ id, path: [bottom, top], color: colors.text, opacity: 0.7, width: 1 }] : [],
  );
}

/** The colour bands under the resort's lifts, with no labels and no gestures. */
export function PowderPreview({ resortId, layer, style }: PowderPreviewProps) {
  const [size, setSize] = useState<Size | null>(null);
  const shapes = useMemo(() => ({ areas: layer.areas, lines: buildLiftLines(resortId), dots: [] }), [layer, resortId]);
  const viewport = useMemo(() => size && { ...size, ...fitCamera(layer.bounds, size, FIT_INSETS) }, [layer, size]);

  return (
    <View
      aria-hidden
      style={style}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {viewport && (
        <Svg width={viewport.width} height={viewport.height} testID="powderPreview" style={StyleSheet.absoluteFill}>
          <GridShapes shapes={shapes} viewport={viewport} />
        </Svg>
      )}
    </View>
  );
}
