import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import type { StoreApi } from 'zustand';

import type { SystemServices } from '@/services/system';

import { createPersistedStore } from './createPersistedStore';

export const BASE_ALLOWANCE_S = 30 * 60;
export const AD_BONUS_S = 15 * 60;
export const MAX_ADS_PER_DAY = 3;

/** Past days are kept so that moving the clock back finds their allowance already used. */
const MAX_STORED_DAY_COUNT = 366;

export interface UsageDay {
  /** Local calendar date, `yyyy-MM-dd`. */
  date: string;
  usedS: number;
  bonusS: number;
  adsWatched: number;
}

/** `days` is ordered from the least to the most recently changed. */
export type UsageStore = StoreApi<{ days: UsageDay[] }>;

export function createUsageStore(services: Pick<SystemServices, 'storage' | 'logError'>): Promise<UsageStore> {
  return createPersistedStore<{ days: UsageDay[] }>(services, 'usage', { days: [] });
}

export function getUsageDay(store: UsageStore, wallTimeMs: number): UsageDay {
  const date = format(wallTimeMs, 'yyyy-MM-dd');
  return store.getState().days.find((day) => day.date === date) ?? { date, usedS: 0, bonusS: 0, adsWatched: 0 };
}

export function getAllowanceS(day: UsageDay): number {
  return BASE_ALLOWANCE_S + day.bonusS;
}

export function getNextMidnightMs(wallTimeMs: number): number {
  return startOfDay(addDays(wallTimeMs, 1)).getTime();
}

function saveUsageDay(store: UsageStore, changedDay: UsageDay): void {
  const otherDays = store.getState().days.filter((day) => day.date !== changedDay.date);
  store.setState({ days: [...otherDays, changedDay].slice(-MAX_STORED_DAY_COUNT) });
}

/** Splits the period at local midnight. A day is never charged past its allowance, so a later bonus counts in full. */
export function recordUsage(store: UsageStore, startTimeMs: number, endTimeMs: number): void {
  let timeMs = startTimeMs;
  while (timeMs < endTimeMs) {
    const segmentEndMs = Math.min(endTimeMs, getNextMidnightMs(timeMs));
    const day = getUsageDay(store, timeMs);
    const usedS = Math.min(getAllowanceS(day), day.usedS + (segmentEndMs - timeMs) / 1000);
    if (usedS !== day.usedS) saveUsageDay(store, { ...day, usedS });
    timeMs = segmentEndMs;
  }
}

export function recordWatchedAd(store: UsageStore, wallTimeMs: number): void {
  const day = getUsageDay(store, wallTimeMs);
  if (day.adsWatched >= MAX_ADS_PER_DAY) return;
  saveUsageDay(store, { ...day, bonusS: day.bonusS + AD_BONUS_S, adsWatched: day.adsWatched + 1 });
}
