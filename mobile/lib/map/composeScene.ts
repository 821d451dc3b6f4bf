import { type Box, doBoxesOverlap } from '@/lib/map/boxes';
import { layOutLiftLabels, listPathBoxes } from '@/lib/map/labelLayout';
import { layOutPins } from '@/lib/map/pinLayout';
import { createProjection, type Viewport } from '@/lib/map/projection';
import type { MapPin, MapScene } from '@/lib/map/scene';
import type { Terrain } from '@/lib/map/terrain';

/** Adds pins and lift names to `terrain`. `visibleBox` is the part of the viewport that no control covers. */
export function composeScene(
  terrain: Terrain,
  pins: readonly MapPin[],
  viewport: Viewport,
  visibleBox: Box,
  language: string,
): MapScene {
  const projection = createProjection(viewport);
  const pinLayout = layOutPins(pins, projection, visibleBox);
  const lineBoxes = terrain.shapes.lines
    .filter((line) => line.isProminent)
    .flatMap((line) => listPathBoxes(line.path.map(projection.toPoint)))
    .filter((box) => doBoxesOverlap(box, visibleBox));
  return {
    terrain: terrain.shapes,
    labels: layOutLiftLabels(terrain.lifts, language, projection, visibleBox, [...pinLayout.boxes, ...lineBoxes]),
    leaders: pinLayout.leaders,
    pins: pinLayout.pins,
  };
}
