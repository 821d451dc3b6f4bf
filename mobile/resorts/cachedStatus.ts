import type { ResortStatus } from './resortQuery';

const MAX_WAIT_AGE_MS = 10 * 60_000;
const MAX_STATUS_AGE_MS = 30 * 60_000;

/** Returns a response fetched `ageMs` ago as it may be shown now: without old waits, and then marked stale. */
export function expireCachedStatus(status: ResortStatus, ageMs: number): ResortStatus {
  if (ageMs < MAX_WAIT_AGE_MS) return status;
  const isStale = ageMs >= MAX_STATUS_AGE_MS;

  function markStale<Item extends { stale: boolean; updatedAt: string | null }>(item: Item): Item {
    return { ...item, stale: item.stale || (isStale && item.updatedAt !== null) };
  }

  return {
    ...status,
    lifts: status.lifts.map((lift) => markStale({ ...lift, waitMin: null })),
    report: markStale(status.report),
    sourceReports: status.sourceReports.map(markStale),
  };
}
