import type { Bounds, Coordinate } from '@/lib/geometry';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** North is always up. At `zoom` 0 the world is 256 points wide, as in Google Maps. */
export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

export interface Viewport extends MapCamera, Size {}

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
const MAX_FIT_ZOOM = 15;
/** Screen points that fitted bounds get when the insets leave fewer. */
const MIN_FIT_SIZE = 40;
const MAX_LATITUDE = 85.05;
const EQUATOR_LENGTH_M = 40_075_016.686;

/** Web Mercator on the unit square, with the origin at the north-west corner. */
export function projectToWorld({ lat, lng }: Coordinate): Point {
  const sine = Math.sin((Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: Point): Coordinate {
  return {
    lat: (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}

/** Width of the world in screen points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return 256 * 2 ** zoom;
}

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  return (EQUATOR_LENGTH_M * Math.cos((center.lat * Math.PI) / 180)) / getWorldSize(zoom);
}

export interface Projection {
  toPoint(coordinate: Coordinate): Point;
  toCoordinate(point: Point): Coordinate;
}

/** Converts between coordinates and screen points measured from the viewport's top-left corner. */
export function createProjection(viewport: Viewport): Projection {
  const worldSize = getWorldSize(viewport.zoom);
  const center = projectToWorld(viewport.center);
  const left = center.x * worldSize - viewport.width / 2;
  const top = center.y * worldSize - viewport.height / 2;
  return {
    toPoint(coordinate) {
      const { x, y } = projectToWorld(coordinate);
      return { x: x * worldSize - left, y: y * worldSize - top };
    },
    toCoordinate: ({ x, y }) => unprojectFromWorld({ x: (x + left) / worldSize, y: (y + top) / worldSize }),
  };
}

export function getViewportBounds(viewport: Viewport, margin = 0): Bounds {
  const projection = createProjection(viewport);
  const northWest = projection.toCoordinate({ x: -margin, y: -margin });
  const southEast = projection.toCoordinate({
    x: viewport.width + margin,
    y: viewport.height + margin,
  });
  return { north: northWest.lat, west: northWest.lng, south: southEast.lat, east: southEast.lng };
}

/** The camera that centres `bounds` in the part of `size` that `insets` leaves uncovered. */
export function fitCamera(bounds: Bounds, size: Size, insets: Insets): MapCamera {
  const northWest = projectToWorld({ lat: bounds.north, lng: bounds.west });
  const southEast = projectToWorld({ lat: bounds.south, lng: bounds.east });
  const fittingWorldSize = Math.min(
    Math.max(MIN_FIT_SIZE, size.width - insets.left - insets.right) / (southEast.x - northWest.x),
    Math.max(MIN_FIT_SIZE, size.height - insets.top - insets.bottom) / (southEast.y - northWest.y),
  );
  const zoom = clampZoom(Math.min(MAX_FIT_ZOOM, Math.log2(fittingWorldSize / getWorldSize(0))));
  const worldSize = getWorldSize(zoom);
  const center = unprojectFromWorld({
    x: (northWest.x + southEast.x + (insets.right - insets.left) / worldSize) / 2,
    y: (northWest.y + southEast.y + (insets.bottom - insets.top) / worldSize) / 2,
  });
  return { center, zoom };
}

/** The inverse of `getViewportBounds`. */
export function getCameraOfBounds(bounds: Bounds, { width }: Size): MapCamera {
  const northWest = projectToWorld({ lat: bounds.north, lng: bounds.west });
  const southEast = projectToWorld({ lat: bounds.south, lng: bounds.east });
  return {
    center: unprojectFromWorld({ x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 }),
    zoom: clampZoom(Math.log2(width / (southEast.x - northWest.x) / getWorldSize(0))),
  };
}
