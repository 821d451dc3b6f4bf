import type { MapLine } from '@/lib/map/scene';
import type { LocationFix } from '@/services/location';
import { colors } from '@/theme';

const RECENT_DURATION_MS = 10 * 60_000;
/** After a longer pause, the straight line to the next point is not where the user went. */
const MAX_GAP_MS = 2 * 60_000;

/** The whole route faintly, and its latest unbroken part boldly, so that a day of laps does not hide the mountain. */
export function buildRouteLines(route: readonly LocationFix[]): MapLine[] {
  if (route.length < 2) return [];
  const endTimeMs = route[route.length - 1].atMs;
  let recentIndex = route.length - 1;
  while (
    recentIndex > 0 &&
    endTimeMs - route[recentIndex - 1].atMs <= RECENT_DURATION_MS &&
    route[recentIndex].atMs - route[recentIndex - 1].atMs <= MAX_GAP_MS
  ) {
    recentIndex--;
  }
  const recentPath = route.slice(recentIndex);
  const color = colors.primary;
  return [
    { id: 'earlierRoute', path: route.slice(0, recentIndex + 1), color, opacity: 0.4, width: 2.5 },
    { id: 'recentRouteGlow', path: recentPath, color, opacity: 0.18, width: 12 },
    { id: 'recentRoute', path: recentPath, color, opacity: 1, width: 4.5, isProminent: true },
  ].filter(({ path }) => path.length >= 2);
}
