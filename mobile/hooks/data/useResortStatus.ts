import { useQuery } from '@tanstack/react-query';

import { hasErrorCode, UNREACHABLE_CODE } from '@/lib/api/errors';
import type { ResortId } from '@/lib/resortCatalog';
import { expireCachedStatus } from '@/resorts/cachedStatus';
import { createResortQuery, type ResortStatus } from '@/resorts/resortQuery';
import { useRuntime } from '@/runtime/RuntimeContext';

import { useIsForeground } from '../useIsForeground';

const REFRESH_INTERVAL_MS = 60_000;

export interface ResortStatusResult {
  /** The last response, also from an earlier launch. */
  status: ResortStatus | undefined;
  /** Why the latest request failed. */
  failure: 'offline' | 'error' | null;
  refreshStatus(): Promise<unknown>;
}

/** Refreshes when it becomes visible, and every minute while it is on screen. */
export function useResortStatus(resortId: ResortId, isVisible: boolean): ResortStatusResult {
  const runtime = useRuntime();
  const { clock } = runtime.services;
  const isForeground = useIsForeground();
  const { data, error, isFetchedAfterMount, refetch } = useQuery({
    ...createResortQuery(runtime, resortId),
    enabled: isVisible && isForeground,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  // Each failed request has a new error object, so the cache's age is recomputed every minute while offline too.
  const status = data && expireCachedStatus(data.status, clock.getWallTimeMs() - data.fetchedAtMs);
  const failureKind = hasErrorCode(error, UNREACHABLE_CODE) ? 'offline' : 'error';
  // An error restored from an earlier launch says nothing about the connection now.
  const failure = error && isFetchedAfterMount ? failureKind : null;
  return { status, failure, refreshStatus: () => refetch() };
}
