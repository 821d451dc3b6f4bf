/** A WGS 84 position in degrees. */
export interface Coordinate {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** False for NaN, an out-of-range value, and (0, 0), which receivers report when they have no fix. */
export function isValidCoordinate({ lat, lng }: Coordinate): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial bearing, clockwise from north, in [0, 360). */
export function getBearingDegrees(from: Coordinate, to: Coordinate): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLng = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLng) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLng);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function getCompassPoint(bearingDegrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length] ?? 'n';
}

/** Planar approximation, accurate for offsets of a few kilometres. */
export function offsetCoordinate(origin: Coordinate, eastM: number, northM: number): Coordinate {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: origin.lng + eastM / (METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

/** Distance to the nearest segment of `path`, or Infinity when it has no segment. Planar approximation. */
export function getDistanceToPathM(origin: Coordinate, path: readonly Coordinate[]): number {
  const metersPerLngDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  let distanceM = Infinity;
  let start: { x: number; y: number } | undefined;
  for (const vertex of path) {
    const end = {
      x: (vertex.lng - origin.lng) * metersPerLngDegree,
      y: (vertex.lat - origin.lat) * METERS_PER_DEGREE,
    };
    if (start) {
      const deltaX = end.x - start.x;
      const deltaY = end.y - start.y;
      const projection = -(start.x * deltaX + start.y * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
      const fraction = Math.min(1, Math.max(0, projection));
      distanceM = Math.min(distanceM, Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY));
    }
    start = end;
  }
  return distanceM;
}

/** The bounds of no coordinates are inverted and intersect nothing. */
export function getBounds(coordinates: readonly Coordinate[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lng } of coordinates) {
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
    if (lng < bounds.west) bounds.west = lng;
    if (lng > bounds.east) bounds.east = lng;
  }
  return bounds;
}

export function getBoundsAround(center: Coordinate, radiusM: number): Bounds {
  return getBounds([offsetCoordinate(center, -radiusM, -radiusM), offsetCoordinate(center, radiusM, radiusM)]);
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east && first.east >= second.west && first.south <= second.north && first.north >= second.south
  );
}
