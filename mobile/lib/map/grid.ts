import {
  createProjection,
  getMetersPerPoint,
  getWorldSize,
  type MapCamera,
  projectToWorld,
  type Viewport,
} from '@/lib/map/projection';
import type { MapLine } from '@/lib/map/scene';
import { mapColors } from '@/theme/map';

const MIN_CELL_SIZE = 36;

/** The side of a grid cell, a round distance, in metres and in screen points. */
export function getGridCell({ center, zoom }: MapCamera): { distanceM: number; size: number } {
  // A whole-degree latitude keeps the grid fixed to the ground during a pan.
  const metersPerPoint = getMetersPerPoint({ center: { lat: Math.round(center.lat), lng: 0 }, zoom });
  const minDistanceM = MIN_CELL_SIZE * metersPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(minDistanceM));
  const distanceM = magnitude * ([1, 2, 5].find((step) => step * magnitude >= minDistanceM) ?? 10);
  return { distanceM, size: distanceM / metersPerPoint };
}

/** One back-and-forth path per axis, with its turns in `margin`, because a native map pays per shape. */
export function buildGridLines(viewport: Viewport, margin: number): MapLine[] {
  const projection = createProjection(viewport);
  const cellSize = getGridCell(viewport).size;
  const center = projectToWorld(viewport.center);

  /** Returns [position across the lines, position along them] for each vertex. */
  function listVertices(worldCenter: number, acrossLength: number, alongLength: number): [number, number][] {
    const origin = acrossLength / 2 - worldCenter * getWorldSize(viewport.zoom);
    const vertices: [number, number][] = [];
    let [start, end] = [-margin, alongLength + margin];
    const firstPosition = origin + Math.ceil((-margin - origin) / cellSize) * cellSize;
    for (let position = firstPosition; position <= acrossLength + margin; position += cellSize) {
      vertices.push([position, start], [position, end]);
      [start, end] = [end, start];
    }
    return vertices;
  }

  const style = { color: mapColors.grid, opacity: 0.075, width: 1 };
  const columns = listVertices(center.x, viewport.width, viewport.height);
  const rows = listVertices(center.y, viewport.height, viewport.width);
  return [
    { id: 'gridColumns', path: columns.map(([x, y]) => projection.toCoordinate({ x, y })), ...style },
    { id: 'gridRows', path: rows.map(([y, x]) => projection.toCoordinate({ x, y })), ...style },
  ];
}
