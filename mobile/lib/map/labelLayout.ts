import { type Box, createSquareBox, doBoxesOverlap, estimateTextWidth, isBoxInside } from '@/lib/map/boxes';
import type { Point, Projection } from '@/lib/map/projection';
import type { MapLabel } from '@/lib/map/scene';
import type { SkiFeature } from '@/lib/map/tiles';
import { localizeName } from '@/lib/resortCatalog';

export const LABEL_FONT_SIZE = 11;
const MAX_LABEL_COUNT = 20;
/** Distance from the lift's line to the middle of its name. */
const LABEL_OFFSET = 9;
/** Half the side of the squares that approximate a rotated label or a line. */
const COLLISION_RADIUS = 6;
/** Bounds the work for a segment that runs far off the screen. */
const MAX_SEGMENT_BOX_COUNT = 40;
/** Positions along the lift to try, as fractions of its length. */
const POSITION_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];
/** A name may overhang a short lift by this factor. */
const MAX_OVERHANG = 1.1;

interface Segment {
  start: Point;
  end: Point;
  length: number;
}

function listSegments(points: Point[]): Segment[] {
  return points.slice(1).map((end, index) => {
    const start = points[index];
    return { start, end, length: Math.hypot(end.x - start.x, end.y - start.y) };
  });
}

function interpolatePoint({ start, end }: Segment, fraction: number): Point {
  return { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) };
}

/** Covers the path through `points` with a chain of squares. */
export function listPathBoxes(points: Point[]): Box[] {
  return listSegments(points).flatMap((segment) => {
    const stepCount = Math.min(MAX_SEGMENT_BOX_COUNT, Math.ceil(segment.length / (2 * COLLISION_RADIUS)) || 1);
    return Array.from({ length: stepCount + 1 }, (_, index) =>
      createSquareBox(interpolatePoint(segment, index / stepCount), COLLISION_RADIUS),
    );
  });
}

/** The baselines that a name of `width` can take on either side of `segment`, best first, as [start, centre, end]. */
function listCandidates(segment: Segment, width: number): Point[][] {
  const { start, end, length } = segment;
  const normal = { x: (end.y - start.y) / length, y: (start.x - end.x) / length };
  const aboveOffset = normal.y < 0 ? LABEL_OFFSET : -LABEL_OFFSET;
  const halfFraction = width / length / 2;
  return POSITION_FRACTIONS.filter((fraction) => Math.abs(fraction - 0.5) + halfFraction <= MAX_OVERHANG / 2).flatMap(
    (fraction) =>
      [aboveOffset, -aboveOffset].map((offset) =>
        [fraction - halfFraction, fraction, fraction + halfFraction]
          .map((vertexFraction) => interpolatePoint(segment, vertexFraction))
          .map(({ x, y }) => ({ x: x + offset * normal.x, y: y + offset * normal.y })),
      ),
  );
}

/** Writes names along `lifts`, in their order, wherever they fit without covering an obstacle or each other. */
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
    const [segment] = listSegments(path.map(projection.toPoint)).sort((first, second) => second.length - first.length);
    const baseline = listCandidates(segment, estimateTextWidth(text, LABEL_FONT_SIZE)).find((candidate) =>
      listPathBoxes(candidate).every(isFree),
    );
    if (!baseline) continue;

    occupiedBoxes.push(...listPathBoxes(baseline));
    // atan, not atan2, so that text is never upside down.
    const angle = Math.atan((segment.end.y - segment.start.y) / (segment.end.x - segment.start.x));
    labels.push({
      id,
      text,
      coordinate: projection.toCoordinate(baseline[1]),
      rotationDegrees: (angle * 180) / Math.PI,
    });
  }
  return labels;
}
