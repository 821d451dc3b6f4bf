import { type Box, createSquareBox, doBoxesOverlap, estimateTextWidth, isBoxInside } from '@/lib/map/boxes';
import type { Point, Projection } from '@/lib/map/projection';
import type { MapLabel } from '@/lib/map/scene';
import type { SkiFeature } from '@/lib/map/tiles';
import { localizeName } from '@/lib/resortCatalog';

export const LABEL_FONT_SIZE = 11;
const MAX_LABEL_COUNT = 20;
/** Distance from the lift's line to the middle of its name. */
const LABEL_OFFSET = 9;
/** A rotated label is approximated by a chain of squares with this half side. */
const COLLISION_RADIUS = 6;
/** Positions along the lift to try, as fractions of its length. */
const POSITION_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];
/** A name may overhang a short lift by this factor. */
const MAX_OVERHANG = 1.1;

interface Segment {
  start: Point;
  end: Point;
  length: number;
}

function findLongestSegment(points: Point[]): Segment {
  return points
    .slice(1)
    .map((end, index) => ({
      start: points[index],
      end,
      length: Math.hypot(end.x - points[index].x, end.y - points[index].y),
    }))
    .reduce((longest, segment) => (segment.length > longest.length ? segment : longest));
}

function listCollisionBoxes(center: Point, angle: number, width: number): Box[] {
  const boxCount = Math.ceil(width / (2 * COLLISION_RADIUS));
  return Array.from({ length: boxCount + 1 }, (_, index) => {
    const distance = (index / boxCount - 0.5) * width;
    const point = { x: center.x + distance * Math.cos(angle), y: center.y + distance * Math.sin(angle) };
    return createSquareBox(point, COLLISION_RADIUS);
  });
}

/** Writes names along lifts, longest lift first, wherever they fit without covering a pin or each other. */
export function layOutLiftLabels(
  lifts: readonly SkiFeature[],
  language: string,
  projection: Projection,
  visibleBox: Box,
  obstacles: readonly Box[],
): MapLabel[] {
  const labels: MapLabel[] = [];
  const occupiedBoxes = [...obstacles];
  const isFree = (box: Box) =>
    isBoxInside(box, visibleBox) && !occupiedBoxes.some((other) => doBoxesOverlap(box, other));

  for (const { id, name, path } of lifts) {
    if (labels.length === MAX_LABEL_COUNT) break;
    if (!name) continue;
    const text = localizeName(name, language);
    const width = estimateTextWidth(text, LABEL_FONT_SIZE);
    const { start, end, length } = findLongestSegment(path.map(projection.toPoint));
    if (width > length * MAX_OVERHANG) continue;

    // atan, not atan2, so that text is never upside down.
    const angle = Math.atan((end.y - start.y) / (end.x - start.x));
    const center = POSITION_FRACTIONS.filter(
      (fraction) => Math.abs(fraction - 0.5) * length + width / 2 <= (length * MAX_OVERHANG) / 2,
    )
      .flatMap((fraction) =>
        [LABEL_OFFSET, -LABEL_OFFSET].map((offset) => ({
          x: start.x + fraction * (end.x - start.x) + offset * Math.sin(angle),
          y: start.y + fraction * (end.y - start.y) - offset * Math.cos(angle),
        })),
      )
      .find((candidate) => listCollisionBoxes(candidate, angle, width).every(isFree));
    if (!center) continue;

    occupiedBoxes.push(...listCollisionBoxes(center, angle, width));
    labels.push({ id, text, coordinate: projection.toCoordinate(center), rotationDegrees: (angle * 180) / Math.PI });
  }
  return labels;
}
