import type { MapScene, MapShapes } from '@/lib/map/scene';

/** The number of native views that Google Maps needs for `scene`, its ground included. */
export function countSceneShapes({ terrain, leaders, labels, pins }: MapScene): number {
  const countShapes = ({ areas, lines, dots }: MapShapes) => areas.length + lines.length + dots.length;
  return 1 + countShapes(terrain) + countShapes(leaders) + labels.length + pins.length;
}
