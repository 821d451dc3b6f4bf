import type { Lift, LiftStatus, ResortNotice, ResortStatus } from './resortQuery';

export const LONG_WAIT_MIN = 10;
/** A long wait is announced again only after it has fallen below this, so that 9, 10, 9, 10 is heard once. */
const SHORT_WAIT_MIN = 7;
const MAX_REMEMBERED_NOTICE_COUNT = 50;

export type KnownLiftStatus = Exclude<LiftStatus, 'unknown'>;

/** What a listener already knows about one resort. */
export interface ResortBaseline {
  statusesByLiftId: Record<string, KnownLiftStatus>;
  longWaitLiftIds: string[];
  noticeIds: string[];
}

export interface ResortChanges {
  changedLifts: Lift[];
  longWaitLifts: Lift[];
  newNotices: ResortNotice[];
}

export const EMPTY_BASELINE: ResortBaseline = { statusesByLiftId: {}, longWaitLiftIds: [], noticeIds: [] };

/** A stale or unknown status is no change, and leaves the last known status in the baseline. */
export function compareWithBaseline(
  baseline: ResortBaseline,
  { lifts, notices }: ResortStatus,
): { changes: ResortChanges; nextBaseline: ResortBaseline } {
  const statusesByLiftId = { ...baseline.statusesByLiftId };
  const longWaitLiftIds = new Set(baseline.longWaitLiftIds);
  const changedLifts: Lift[] = [];
  const longWaitLifts: Lift[] = [];

  for (const lift of lifts) {
    if (lift.status !== 'unknown' && !lift.stale) {
      if (lift.id in statusesByLiftId && statusesByLiftId[lift.id] !== lift.status) changedLifts.push(lift);
      statusesByLiftId[lift.id] = lift.status;
    }
    if (lift.waitMin === null) continue;
    if (lift.waitMin < SHORT_WAIT_MIN) longWaitLiftIds.delete(lift.id);
    if (lift.waitMin >= LONG_WAIT_MIN && !longWaitLiftIds.has(lift.id)) {
      longWaitLiftIds.add(lift.id);
      longWaitLifts.push(lift);
    }
  }

  const newNotices = notices.filter(({ id }) => !baseline.noticeIds.includes(id));
  const noticeIds = [...baseline.noticeIds, ...newNotices.map(({ id }) => id)].slice(-MAX_REMEMBERED_NOTICE_COUNT);
  return {
    changes: { changedLifts, longWaitLifts, newNotices },
    nextBaseline: { statusesByLiftId, longWaitLiftIds: [...longWaitLiftIds], noticeIds },
  };
}
