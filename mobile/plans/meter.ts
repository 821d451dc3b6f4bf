import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Unsubscribe } from '@/lib/emitter';
import type { Clock } from '@/services/system';
import {
  getAllowanceS,
  getNextMidnightMs,
  getUsageDay,
  MAX_ADS_PER_DAY,
  recordUsage,
  type UsageStore,
} from '@/stores/usage';

/** Usage is saved this often, which bounds what a force-quit leaves uncounted. */
export const METER_INTERVAL_MS = 5000;

export interface Allowance {
  remainingS: number;
  /** Today's base allowance plus ad bonuses. */
  totalS: number;
  remainingAdCount: number;
  /** False while a plan covers this member. */
  isMetered: boolean;
  isExhausted: boolean;
}

export interface Meter {
  allowance: StoreApi<Allowance>;
  /** Counts time until the returned function is called. Overlapping activities count once. */
  startActivity(): Unsubscribe;
  /** Call after anything that `isMetered` reads has changed. */
  updateAllowance(): void;
}

interface MeterDependencies {
  clock: Clock;
  usage: UsageStore;
  /** Must keep firing while the phone is locked. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
  isMetered(): boolean;
}

export function createMeter({ clock, usage, setTimeout, isMetered }: MeterDependencies): Meter {
  const activities = new Set<symbol>();
  const allowance = createStore(readAllowance);
  /** Monotonic, so that a change of the wall clock is not counted as use. Null while nothing counts. */
  let countingSinceMs: number | null = null;
  let cancelTimeout = setTimeout(updateAllowance, METER_INTERVAL_MS);

  function readAllowance(): Allowance {
    const today = getUsageDay(usage, clock.getWallTimeMs());
    const remainingS = getAllowanceS(today) - today.usedS;
    return {
      remainingS,
      totalS: getAllowanceS(today),
      remainingAdCount: MAX_ADS_PER_DAY - today.adsWatched,
      isMetered: isMetered(),
      isExhausted: isMetered() && remainingS <= 0,
    };
  }

  function updateAllowance(): void {
    const nowMs = clock.getMonotonicTimeMs();
    const wallTimeMs = clock.getWallTimeMs();
    if (countingSinceMs !== null) recordUsage(usage, wallTimeMs - Math.round(nowMs - countingSinceMs), wallTimeMs);

    const current = readAllowance();
    const isCounting = activities.size > 0 && current.isMetered && !current.isExhausted;
    countingSinceMs = isCounting ? nowMs : null;
    cancelTimeout();
    const timeToExhaustionMs = isCounting ? Math.ceil(current.remainingS * 1000) : Infinity;
    const timeToMidnightMs = getNextMidnightMs(wallTimeMs) - wallTimeMs;
    cancelTimeout = setTimeout(updateAllowance, Math.min(METER_INTERVAL_MS, timeToExhaustionMs, timeToMidnightMs));
    // Last, because a subscriber can start or stop an activity and so re-enter this function.
    if (!shallow(current, allowance.getState())) allowance.setState(current);
  }

  return {
    allowance,
    updateAllowance,
    startActivity() {
      const activity = Symbol('activity');
      activities.add(activity);
      updateAllowance();
      return () => {
        activities.delete(activity);
        updateAllowance();
      };
    },
  };
}
