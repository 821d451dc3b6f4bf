import type { Bounds } from '@/lib/geometry';
import type { MapArea } from '@/lib/map/scene';

import { traceBands } from './bands';
import type { PowderGrid } from './estimate';
import { createSurface, findDeepestSpot, type PowderSurface } from './surface';

/** What is drawn and read of one estimate. */
export interface PowderLayer {
  bounds: Bounds;
  surface: PowderSurface;
  areas: MapArea[];
  deepestSpot: ReturnType<typeof findDeepestSpot>;
}

const layersByGrid = new WeakMap<PowderGrid, PowderLayer>();

/** Traces a grid once, however many screens show it and however often the window changes. */
export function getPowderLayer(grid: PowderGrid): PowderLayer {
  const cachedLayer = layersByGrid.get(grid);
  if (cachedLayer) return cachedLayer;
  const surface = createSurface(grid);
  const layer = { bounds: grid.bounds, surface, areas: traceBands(surface), deepestSpot: findDeepestSpot(surface) };
  layersByGrid.set(grid, layer);
  return layer;
}
