import type { Point } from '@/lib/map/projection';

/** An axis-aligned rectangle in screen points. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const FIRST_FULL_WIDTH_CODE_POINT = 0x2e80;
const LATIN_WIDTH_EM = 0.58;

/** Layout happens before rendering, so text cannot be measured. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += (character.codePointAt(0) ?? 0) >= FIRST_FULL_WIDTH_CODE_POINT ? 1 : LATIN_WIDTH_EM;
  }
  return widthEm * fontSize;
}

export function createSquareBox({ x, y }: Point, radius: number): Box {
  return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right && first.right > second.left && first.top < second.bottom && first.bottom > second.top
  );
}

export function isBoxInside(inner: Box, outer: Box): boolean {
  return (
    inner.left >= outer.left && inner.right <= outer.right && inner.top >= outer.top && inner.bottom <= outer.bottom
  );
}

export function translateBox({ left, top, right, bottom }: Box, { x, y }: Point): Box {
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}
