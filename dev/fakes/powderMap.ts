import type { components } from '@/lib/api/schema.gen';
import type { Coordinate } from '@/lib/geometry';

type PowderMap = components['schemas']['PowderMap'];

const SIDE_CELL_COUNT = 40;
const CELL_WIDTH_DEG = 0.0016;
const CELL_HEIGHT_DEG = 0.0012;

function getCorner(column: number, row: number): number[] {
  return [140.64 + column * CELL_WIDTH_DEG, 42.84 + row * CELL_HEIGHT_DEG];
}

export function getCellCenter(column: number, row: number): Coordinate {
  const [lng, lat] = getCorner(column + 0.5, row + 0.5);
  return { lat, lng };
}

/** A server response of up to 40 × 40 cells at Niseko, with row 0 in the south. Null leaves a cell out. */
export function createPowderMap(
  getSnowCm: (column: number, row: number) => number | null,
  fields: Partial<PowderMap> = {},
): PowderMap {
  const { resortId = 'niseko-united', window = 24 } = fields;
  const features: PowderMap['features'] = [];
  for (let row = 0; row < SIDE_CELL_COUNT; row++) {
    for (let column = 0; column < SIDE_CELL_COUNT; column++) {
      const snowCm = getSnowCm(column, row);
      if (snowCm === null) continue;
      const ring = [
        getCorner(column, row),
        getCorner(column + 1, row),
        getCorner(column + 1, row + 1),
        getCorner(column, row + 1),
        getCorner(column, row),
      ];
      features.push({
        type: 'Feature',
        geometry: { type: 'Polygon', coordinates: [ring] },
        properties: { resortId, window, snowCm },
      });
    }
  }
  return { type: 'FeatureCollection', resortId, window, missingHourCount: 0, features, ...fields };
}
