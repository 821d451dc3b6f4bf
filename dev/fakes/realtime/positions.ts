import type { Position } from '@/call/protocol/messages';

const MAX_ROUTE_ACCURACY_M = 100;
const MAX_POSITION_LEAD_MS = 60_000;
const MAX_POSITION_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export function isPlausiblePosition({ lat, lng, accuracyM, at }: Position, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(at);
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && accuracyM >= 0;
  return isOnEarth && ageMs >= -MAX_POSITION_LEAD_MS && ageMs <= MAX_POSITION_AGE_MS;
}

export function sortByTime(points: Position[]): Position[] {
  return [...points].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

/** Adds the accurate `points` to `route`, once for each time. */
export function extendRoute(route: Position[], points: Position[]): Position[] {
  const accuratePoints = points.filter(({ accuracyM }) => accuracyM <= MAX_ROUTE_ACCURACY_M);
  return sortByTime([...new Map([...accuratePoints, ...route].map((point) => [point.at, point])).values()]);
}
