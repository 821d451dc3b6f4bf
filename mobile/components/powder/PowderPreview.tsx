import { useMemo } from 'react';
import Svg from 'react-native-svg';

import { GridShapes } from '@/components/map/GridShapes';
import type { PowderLayer } from '@/lib/powder/layer';
import { fitCamera, type Size } from '@/lib/map/projection';

/** Negative insets let the bands run off three edges of the card. */
const BLEED = { top: -48, bottom: -14, left: 0, right: -24 };

export function PowderPreview({ layer, width, height }: { layer: PowderLayer } & Size) {
  const shapes = useMemo(() => ({ areas: layer.areas, lines: [], dots: [] }), [layer]);
  const viewport = useMemo(
    () => ({ width, height, ...fitCamera(layer.bounds, { width, height }, BLEED) }),
    [layer, width, height],
  );

  return (
    <Svg width={width} height={height} testID="powderPreview">
      <GridShapes shapes={shapes} viewport={viewport} />
    </Svg>
  );
}
