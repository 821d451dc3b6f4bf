import { polygonContains } from 'd3-polygon';

import type { Coordinate } from '@/lib/geometry';
import { powderBandColors } from '@/theme';

import { createPowderMap, getCellCenter } from '../../../dev/fakes/powderMap';
import { getBandColor } from './bands';
import { compactPowderMap } from './estimate';
import { getPowderLayer, type PowderLayer } from './layer';
import { readSnowCm } from './surface';

function createLayer(getSnowCm: Parameters<typeof createPowderMap>[0]): PowderLayer {
  const { grid } = compactPowderMap(createPowderMap(getSnowCm));
  if (!grid) throw new Error('the map has no cells');
  return getPowderLayer(grid);
}

function listColorsAt({ areas }: PowderLayer, { lat, lng }: Coordinate): string[] {
  const isInside = (ring: readonly Coordinate[]) =>
    polygonContains(
      ring.map((vertex) => [vertex.lng, vertex.lat]),
      [lng, lat],
    );
  return areas
    .filter(({ outline, holes = [] }) => isInside(outline) && !holes.some(isInside))
    .map(({ color }) => color);
}

/** A crater: shallow in the middle, deepest on a ring, and shallow again outside it. */
const getCraterCm = (column: number, row: number) =>
  Math.max(0, 45 - 6 * Math.abs(Math.hypot(column - 20, row - 20) - 9));

test('a map without cells has no grid', () => {
  expect(compactPowderMap(createPowderMap(() => null)).grid).toBeNull();
});

test('cells keep their positions in the grid, north first', () => {
  const map = createPowderMap((column, row) => (column < 2 && row < 2 && column + row < 2 ? 10 * row + column : null));
  expect(compactPowderMap(map).grid).toMatchObject({ columnCount: 2, rowCount: 2, snowCm: [10, null, 0, 1] });
});

test.each([
  [0, 0],
  [4.9, 0],
  [5, 1],
  [15, 2],
  [29.9, 2],
  [30, 3],
])('%d cm is drawn in band %i', (snowCm, bandIndex) => {
  const layer = createLayer(() => snowCm);
  expect(listColorsAt(layer, getCellCenter(20, 20))).toEqual([powderBandColors[bandIndex]]);
});

test('every spot has exactly one colour, and it matches the figure read there', () => {
  const layer = createLayer(getCraterCm);
  for (let column = 3; column < 37; column++) {
    for (let row = 3; row < 37; row++) {
      const spot = getCellCenter(column, row);
      const snowCm = readSnowCm(layer.surface, spot) ?? NaN;
      const isOnBorder = getBandColor(snowCm - 1) !== getBandColor(snowCm + 1);
      expect(listColorsAt(layer, spot)).toEqual([isOnBorder ? expect.any(String) : getBandColor(snowCm)]);
    }
  }
});

test('1,600 cells become a handful of shapes', () => {
  expect(createLayer(getCraterCm).areas.length).toBeLessThan(12);
});

test('uncovered cells do not lower the figure at the edge', () => {
  const layer = createLayer(() => 20);
  expect(readSnowCm(layer.surface, getCellCenter(0, 20))).toBe(20);
});

test('a spot outside the area has no figure', () => {
  const layer = createLayer(() => 20);
  expect(
    [getCellCenter(-1, 20), getCellCenter(60, 20), getCellCenter(20, 90)].map((spot) =>
      readSnowCm(layer.surface, spot),
    ),
  ).toEqual([null, null, null]);
});

test('a spot just outside the area is not drawn as 0–5 cm', () => {
  const layer = createLayer(() => 20);
  expect(listColorsAt(layer, getCellCenter(-0.7, 20))).toEqual([]);
});

test('the deepest spot is where the most snow is', () => {
  const layer = createLayer((column, row) => (Math.hypot(column - 10, row - 30) < 4 ? 42 : 10));
  expect(layer.deepestSpot.snowCm).toBe(42);
  expect(listColorsAt(layer, layer.deepestSpot.coordinate)).toEqual([powderBandColors[3]]);
});
