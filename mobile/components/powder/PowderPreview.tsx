import { useMemo } from 'react';
import Svg from 'react-native-svg';

import { GridShapes } from '@/components/map/GridShapes';
import { fitCamera, type Size } from '@/lib/map/projection';
import type { MapLine } from '@/lib/map/scene';
import type { PowderLayer } from '@/lib/powder/layer';
import { getResort, listResortLifts, type ResortId } from '@/lib/resortCatalog';
import { colors } from '@/theme';

/** Negative, so that the bands overflow three edges of the card. */
const FIT_INSETS = { top: -48, bottom: -14, left: 0, right: -24 };

interface PowderPreviewProps extends Size {
  resortId: ResortId;
  layer: PowderLayer;
}

function buildLiftLines(resortId: ResortId): MapLine[] {
  return listResortLifts(getResort(resortId)).flatMap(({ id, bottom, top }) =>
    top ? [{ id, path: [bottom, top], color: colors.text, opacity: 0.7, width: 1 }] : [],
  );
}

/** The colour bands under the resort's lifts, with no labels and no gestures. */
export function PowderPreview({ resortId, layer, width, height }: PowderPreviewProps) {
  const shapes = useMemo(() => ({ areas: layer.areas, lines: buildLiftLines(resortId), dots: [] }), [layer, resortId]);
  const viewport = useMemo(
    () => ({ width, height, ...fitCamera(layer.bounds, { width, height }, FIT_INSETS) }),
    [layer, width, height],
  );

  return (
    <Svg width={width} height={height} testID="powderPreview">
      <GridShapes shapes={shapes} viewport={viewport} />
    </Svg>
  );
}
