import {
  type Box,
  createSquareBox,
  doBoxesOverlap,
  estimateTextWidth,
  isBoxInside,
  translateBox,
} from '@/lib/map/boxes';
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
const SEARCH_STEP = 12;
/** Rather than move farther than this from its position, a pin loses its caption. */
const MAX_CAPTIONED_DISPLACEMENT = 140;
const MAX_DISPLACEMENT = 340;
/** Closer than this, an avatar would hide its own leader. */
const MIN_DISPLACEMENT = 34;
/** Offsets from the preferred direction, nearest first. */
const SEARCH_ANGLES = Array.from({ length: 24 }, (_, index) => ((-1) ** index * Math.ceil(index / 2) * Math.PI) / 12);
const UNBOUNDED_BOX: Box = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };

export interface PinLayout {
  pins: MapPin[];
  leaders: MapShapes;
  boxes: Box[];
}

export function getPinBox({ avatarName, title, detail, isCaptionHidden }: MapPin, { x, y }: Point): Box {
  const { avatarSize, spotSize, captionGap, captionHeight, captionPadding, captionFontSize, maxTitleWidth } =
    PIN_METRICS;
  const radius = (avatarName === undefined ? spotSize : avatarSize) / 2;
  if (isCaptionHidden) return createSquareBox({ x, y }, radius + PIN_SPACING);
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

/** The nearest point at which `pin` lies inside `boundary` and overlaps none of `occupiedBoxes`. */
function findFreePoint(pin: MapPin, origin: Point, occupiedBoxes: Box[], boundary: Box): Point | null {
  const originBox = getPinBox(pin, origin);
  const findObstacle = (pinBox: Box) => occupiedBoxes.find((box) => doBoxesOverlap(box, pinBox));
  const isFree = (pinBox: Box) => isBoxInside(pinBox, boundary) && !findObstacle(pinBox);
  if (isFree(originBox)) return origin;

  // Moving away from the obstacle preserves who is on which side.
  const obstacle = findObstacle(originBox) ?? originBox;
  const preferredAngle = Math.atan2(originBox.top - obstacle.top, origin.x - (obstacle.left + obstacle.right) / 2);
  const maxDistance = pin.isCaptionHidden ? MAX_DISPLACEMENT : MAX_CAPTIONED_DISPLACEMENT;
  for (let distance = MIN_DISPLACEMENT; distance <= maxDistance; distance += SEARCH_STEP) {
    for (const angleOffset of SEARCH_ANGLES) {
      const angle = preferredAngle + angleOffset;
      const offset = { x: distance * Math.cos(angle), y: distance * Math.sin(angle) };
      if (isFree(translateBox(originBox, offset))) return { x: origin.x + offset.x, y: origin.y + offset.y };
    }
  }
  return null;
}

interface Placement {
  pin: MapPin;
  origin: Point;
  point: Point;
  box: Box;
}

/** Places `pins` in order. When one finds no free point, the last captioned pin loses its caption and is placed again. */
function placePins(pins: readonly MapPin[], projection: Projection, visibleBox: Box): Placement[] {
  const placements: Placement[] = [];
  let captionCount = pins.length;
  while (placements.length < pins.length) {
    const index = placements.length;
    const pin = index < captionCount ? pins[index] : { ...pins[index], isCaptionHidden: true };
    const origin = projection.toPoint(pin.coordinate);
    const isInView = isBoxInside(createSquareBox(origin, 0), visibleBox);
    const occupiedBoxes = placements.map(({ box }) => box);
    const freePoint = findFreePoint(pin, origin, occupiedBoxes, isInView ? visibleBox : UNBOUNDED_BOX);
    if (freePoint === null && captionCount > 0) {
      // The captions after `index` take no room yet, so hiding only those would fail in the same way.
      captionCount = Math.min(index, captionCount - 1);
      placements.length = captionCount;
    } else {
      const point = freePoint ?? origin;
      placements.push({ pin, origin, point, box: getPinBox(pin, point) });
    }
  }
  return placements;
}

/**
 * Moves pins apart and wholly into `visibleBox`, and ties each moved pin to its true position.
 * Until they all fit, pins lose their captions, the last one first.
 */
export function layOutPins(pins: readonly MapPin[], projection: Projection, visibleBox: Box): PinLayout {
  const layout: PinLayout = { pins: [], leaders: { areas: [], lines: [], dots: [] }, boxes: [] };
  for (const { pin, origin, point, box } of placePins(pins, projection, visibleBox)) {
    layout.boxes.push(box);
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
