import simplify from 'simplify-js';

import type { Coordinate } from '@/lib/geometry';
import { getMetersPerPoint, getWorldSize, projectToWorld } from '@/lib/map/projection';

/** Douglas-Peucker is quadratic on repeated laps; simplifying in chunks keeps the cost linear. */
const CHUNK_VERTEX_COUNT = 256;

/** Removes vertices that are within `toleranceM` of the result. Both ends are kept. */
export function simplifyPath(path: readonly Coordinate[], toleranceM: number): Coordinate[] {
  const [first] = path;
  if (!first) return [];
  const worldSizeM = getMetersPerPoint({ center: first, zoom: 0 }) * getWorldSize(0);
  const simplifiedPath = [first];
  for (let start = 0; start < path.length - 1; start += CHUNK_VERTEX_COUNT) {
    const vertices = path.slice(start, start + CHUNK_VERTEX_COUNT + 1).map((coordinate) => {
      const { x, y } = projectToWorld(coordinate);
      return { x, y, coordinate };
    });
    const keptVertices = simplify(vertices, toleranceM / worldSizeM, true) as typeof vertices;
    simplifiedPath.push(...keptVertices.slice(1).map(({ coordinate }) => coordinate));
  }
  return simplifiedPath;
}
