import { blur2 } from 'd3-array';

import type { Bounds, Coordinate } from '@/lib/geometry';

import type { PowderGrid } from './estimate';

const SAMPLES_PER_CELL = 2;
const SNOW_BLUR_RADIUS = 1;
const EDGE_BLUR_RADIUS = 3;
/** Room for the blurred outline to close inside the raster. */
const MARGIN_SAMPLES = 4;

/** A smoothed grid. The colour bands and every figure shown are read from it, so they agree. */
export interface PowderSurface {
  bounds: Bounds;
  width: number;
  height: number;
  /** Row by row from the north-west. */
  snowCm: Float64Array;
  /** From 0.5 well inside the covered area, through 0 on its outline, to -0.5 outside. */
  coverage: Float64Array;
}

export function createSurface(grid: PowderGrid): PowderSurface {
  const width = grid.columnCount * SAMPLES_PER_CELL + 2 * MARGIN_SAMPLES;
  const height = grid.rowCount * SAMPLES_PER_CELL + 2 * MARGIN_SAMPLES;
  const snowSums = new Float64Array(width * height);
  const weights = new Float64Array(width * height);
  grid.snowCm.forEach((cellCm, cellIndex) => {
    if (cellCm === null) return;
    const left = MARGIN_SAMPLES + (cellIndex % grid.columnCount) * SAMPLES_PER_CELL;
    const top = MARGIN_SAMPLES + Math.floor(cellIndex / grid.columnCount) * SAMPLES_PER_CELL;
    for (let row = top; row < top + SAMPLES_PER_CELL; row++) {
      const start = row * width + left;
      snowSums.fill(cellCm, start, start + SAMPLES_PER_CELL);
      weights.fill(1, start, start + SAMPLES_PER_CELL);
    }
  });

  const coverage = weights.map((weight) => weight - 0.5);
  blur2({ data: coverage, width, height }, EDGE_BLUR_RADIUS);
  blur2({ data: snowSums, width, height }, SNOW_BLUR_RADIUS);
  blur2({ data: weights, width, height }, SNOW_BLUR_RADIUS);
  // Dividing by the blurred weights keeps uncovered cells from counting as 0 cm. Rounding removes
  // the floating-point error that would put exactly 15 cm into the band below.
  const snowCm = snowSums.map((sum, index) => Math.round((100 * sum) / (weights[index] || 1)) / 100);
  return { bounds: padBounds(grid), width, height, snowCm, coverage };
}

function padBounds({ bounds, columnCount, rowCount }: PowderGrid): Bounds {
  const marginCells = MARGIN_SAMPLES / SAMPLES_PER_CELL;
  const marginLng = ((bounds.east - bounds.west) / columnCount) * marginCells;
  const marginLat = ((bounds.north - bounds.south) / rowCount) * marginCells;
  return {
    west: bounds.west - marginLng,
    east: bounds.east + marginLng,
    south: bounds.south - marginLat,
    north: bounds.north + marginLat,
  };
}

/** `x` and `y` count samples from the north-west corner of the raster. */
export function getSurfaceCoordinate({ bounds, width, height }: PowderSurface, x: number, y: number): Coordinate {
  return {
    lat: bounds.north - (y / height) * (bounds.north - bounds.south),
    lng: bounds.west + (x / width) * (bounds.east - bounds.west),
  };
}

/** Rounds down, so that the figure lies in the band drawn there. Null outside the covered area. */
export function readSnowCm(surface: PowderSurface, { lat, lng }: Coordinate): number | null {
  const { bounds, width, height } = surface;
  const x = ((lng - bounds.west) / (bounds.east - bounds.west)) * width - 0.5;
  const y = ((bounds.north - lat) / (bounds.north - bounds.south)) * height - 0.5;
  if (x < 0 || x >= width - 1 || y < 0 || y >= height - 1) return null;
  const isCovered = interpolateSamples(surface.coverage, width, x, y) >= 0;
  return isCovered ? Math.floor(interpolateSamples(surface.snowCm, width, x, y)) : null;
}

/** Bilinear, as the contours are. Whole `x` and `y` are the centres of samples. */
function interpolateSamples(samples: Float64Array, width: number, x: number, y: number): number {
  const index = Math.floor(y) * width + Math.floor(x);
  const interpolateRow = (start: number) => samples[start] + (samples[start + 1] - samples[start]) * (x % 1);
  return interpolateRow(index) + (interpolateRow(index + width) - interpolateRow(index)) * (y % 1);
}

export function findDeepestSpot(surface: PowderSurface): { coordinate: Coordinate; snowCm: number } {
  let deepest = { index: 0, snowCm: -1 };
  surface.snowCm.forEach((snowCm, index) => {
    if (snowCm > deepest.snowCm && surface.coverage[index] >= 0) deepest = { index, snowCm };
  });
  const x = (deepest.index % surface.width) + 0.5;
  const y = Math.floor(deepest.index / surface.width) + 0.5;
  return { coordinate: getSurfaceCoordinate(surface, x, y), snowCm: Math.max(0, Math.floor(deepest.snowCm)) };
}
