import { type Box, doBoxesOverlap, estimateTextWidth, isBoxInside } from '@/lib/map/boxes';
import type { Point, Projection } from '@/lib/map/projection';
import type { MapPin, MapShapes } from '@/lib/map/scene';

/** In screen points. A pin's coordinate is the centre of its avatar; the caption hangs below. */
export const PIN_METRICS = {
  avatarSize: 42,
  spotSize: 18,
  captionGap: 8,
  captionHeight: 24,
  captionPadding: 9,
  captionFontSize: 13,
  maxTitleWidth: 92,
} as const;

const PIN_SPACING = 3;
const SEARCH_STEP = 16;
const SEARCH_RING_COUNT = 20;
/** Closer than this, an avatar would hide its own leader. */
const MIN_DISPLACEMENT = 34;
/** Offsets from the preferred direction, nearest first. */
const SEARCH_ANGLES = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6].map((step) => (step * Math.PI) / 6);

export interface PinLayout {
  pins: MapPin[];
  leaders: MapShapes;
  boxes: Box[];
}

export function getPinBox({ avatarName, title, detail, isCaptionHidden }: MapPin, { x, y }: Point): Box {
  const { avatarSize, spotSize, captionGap, captionHeight, captionPadding, captionFontSize, maxTitleWidth } =
    PIN_METRICS;
  const radius = (avatarName === undefined ? spotSize : avatarSize) / 2;
  if (isCaptionHidden) {
    const extent = radius + PIN_SPACING;
    return { left: x - extent, right: x + extent, top: y - extent, bottom: y + extent };
  }
  const textWidth =
    Math.min(maxTitleWidth, estimateTextWidth(title, captionFontSize)) +
    (detail ? estimateTextWidth(` ·${detail}`, captionFontSize) : 0);
  const halfWidth = Math.max(radius, textWidth / 2 + captionPadding) + PIN_SPACING;
  return {
    left: x - halfWidth,
    right: x + halfWidth,
    top: y - radius - PIN_SPACING,
    bottom: y + radius + captionGap + captionHeight + PIN_SPACING,
  };
}

/** The nearest point at which `pin` overlaps no box, inside `visibleBox` when there is one. */
function findFreePoint(pin: MapPin, origin: Point, occupiedBoxes: Box[], visibleBox: Box): Point {
  const findOverlap = (point: Point) => {
    const pinBox = getPinBox(pin, point);
    return occupiedBoxes.find((box) => doBoxesOverlap(box, pinBox));
  };
  const obstacle = findOverlap(origin);
  if (!obstacle) return origin;

  // Moving away from the obstacle preserves who is on which side.
  const pinBox = getPinBox(pin, origin);
  const preferredAngle = Math.atan2(pinBox.top - obstacle.top, origin.x - (obstacle.left + obstacle.right) / 2);
  let hiddenPoint: Point | undefined;
  for (let ringIndex = 0; ringIndex < SEARCH_RING_COUNT; ringIndex++) {
    const distance = MIN_DISPLACEMENT + ringIndex * SEARCH_STEP;
    for (const angleOffset of SEARCH_ANGLES) {
      const angle = preferredAngle + angleOffset;
      const point = { x: origin.x + distance * Math.cos(angle), y: origin.y + distance * Math.sin(angle) };
      if (findOverlap(point)) continue;
      if (isBoxInside(getPinBox(pin, point), visibleBox) || !doBoxesOverlap(pinBox, visibleBox)) return point;
      hiddenPoint ??= point;
    }
  }
  return hiddenPoint ?? origin;
}

/** Moves overlapping pins apart and ties each moved pin to its true position. */
export function layOutPins(pins: readonly MapPin[], projection: Projection, visibleBox: Box): PinLayout {
  const layout: PinLayout = { pins: [], leaders: { areas: [], lines: [], dots: [] }, boxes: [] };
  for (const pin of pins) {
    const origin = projection.toPoint(pin.coordinate);
    const point = findFreePoint(pin, origin, layout.boxes, visibleBox);
    layout.boxes.push(getPinBox(pin, point));
    if (point === origin) {
      layout.pins.push(pin);
      continue;
    }
    const { id, color } = pin;
    const coordinate = projection.toCoordinate(point);
    layout.pins.push({ ...pin, coordinate });
    layout.leaders.lines.push({ id, path: [pin.coordinate, coordinate], color, opacity: 0.9, width: 2 });
    layout.leaders.dots.push({ id, coordinate: pin.coordinate, color, radius: 4.5 });
  }
  return layout;
}
