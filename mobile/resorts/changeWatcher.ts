import { QueryObserver } from '@tanstack/react-query';

import type { Unsubscribe } from '@/lib/emitter';
import type { Resort, ResortId } from '@/lib/resortCatalog';
import type { CoreRuntime } from '@/runtime/core';
import { createPersistedStore } from '@/stores/createPersistedStore';

import type { AnnounceText } from './announcer';
import { compareWithBaseline, EMPTY_BASELINE, type ResortBaseline } from './resortChanges';
import { createResortQuery, type ResortStatus } from './resortQuery';
import { describeChanges } from './resortText';

/** Differences from an older baseline are not news, so they are adopted silently. */
const MAX_BASELINE_AGE_MS = 30 * 60_000;

export interface ChangeWatcher {
  /** Fetches `resort`, and from then on announces its changes whichever part of the app fetched them. */
  watchResort(resort: Resort): Promise<void>;
  stopWatching(): void;
}

export async function createChangeWatcher(runtime: CoreRuntime, announceText: AnnounceText): Promise<ChangeWatcher> {
  const { services, queryClient, i18n } = runtime;
  // Persisted, because the system can relaunch the app for each position while the screen is off.
  const baselines = await createPersistedStore<Partial<Record<ResortId, ResortBaseline & { savedAtMs: number }>>>(
    services,
    'announcementBaselines',
    {},
  );
  let unsubscribe: Unsubscribe | undefined;

  function announceChanges(resort: Resort, status: ResortStatus): void {
    const nowMs = services.clock.getWallTimeMs();
    const saved = baselines.getState()[resort.id];
    const baseline = saved && Math.abs(nowMs - saved.savedAtMs) <= MAX_BASELINE_AGE_MS ? saved : undefined;
    const { changes, nextBaseline } = compareWithBaseline(baseline ?? EMPTY_BASELINE, status);
    baselines.setState({ [resort.id]: { ...nextBaseline, savedAtMs: nowMs } });
    if (baseline) describeChanges(resort, changes, i18n).forEach((text) => void announceText(text));
  }

  function stopWatching(): void {
    unsubscribe?.();
    unsubscribe = undefined;
  }

  return {
    stopWatching,
    async watchResort(resort) {
      stopWatching();
      const query = createResortQuery(runtime, resort.id);
      unsubscribe = new QueryObserver(queryClient, { ...query, enabled: false }).subscribe((result) => {
        if (result.isSuccess && !result.isFetching && result.isFetchedAfterMount)
          announceChanges(resort, result.data.status);
      });
      await queryClient.fetchQuery(query);
    },
  };
}
