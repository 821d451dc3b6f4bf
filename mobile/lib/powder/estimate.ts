import type { components } from '@/lib/api/schema.gen';
import { type Bounds, getBounds } from '@/lib/geometry';

type Schemas = components['schemas'];

export type PowderWindow = Schemas['PowderWindow'];

export const POWDER_WINDOWS: readonly PowderWindow[] = [12, 24, 48];
export const DEFAULT_POWDER_WINDOW: PowderWindow = 24;

export interface PowderGrid {
  bounds: Bounds;
  columnCount: number;
  rowCount: number;
  /** Row by row from the north-west. Null outside the covered area. */
  snowCm: (number | null)[];
}

/** The cached form of the server's GeoJSON, which is about thirty times larger. */
export interface PowderEstimate {
  observedAtMs: number | null;
  missingHourCount: number;
  /** Null when the server has too little data. */
  grid: PowderGrid | null;
}

export function compactPowderMap({ observedAt, missingHourCount, features }: Schemas['PowderMap']): PowderEstimate {
  return {
    observedAtMs: observedAt === undefined ? null : Date.parse(observedAt),
    missingHourCount,
    grid: createGrid(features),
  };
}

function createGrid(features: Schemas['PowderCell'][]): PowderGrid | null {
  const cells = features.map(({ geometry, properties }) => ({
    corners: geometry.coordinates.flat().map(([lng, lat]) => ({ lat, lng })),
    snowCm: properties.snowCm,
  }));
  if (cells.length === 0) return null;

  const bounds = getBounds(cells.flatMap((cell) => cell.corners));
  const firstCell = getBounds(cells[0].corners);
  const countColumns = (lng: number) => Math.round((lng - bounds.west) / (firstCell.east - firstCell.west));
  const countRows = (lat: number) => Math.round((bounds.north - lat) / (firstCell.north - firstCell.south));
  const columnCount = countColumns(bounds.east);
  const rowCount = countRows(bounds.south);

  const snowCm = new Array<number | null>(columnCount * rowCount).fill(null);
  for (const cell of cells) {
    const { north, west } = getBounds(cell.corners);
    snowCm[countRows(north) * columnCount + countColumns(west)] = cell.snowCm;
  }
  return { bounds, columnCount, rowCount, snowCm };
}

/** Observations are hourly and reach the phone up to two hours after they are taken. */
const STALE_AGE_MS = 3 * 60 * 60_000;

export function isEstimateStale({ observedAtMs }: PowderEstimate, nowMs: number): boolean {
  return observedAtMs !== null && nowMs - observedAtMs > STALE_AGE_MS;
}
