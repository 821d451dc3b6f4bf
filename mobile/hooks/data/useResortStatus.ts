import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { hasErrorCode, UNREACHABLE_CODE } from '@/lib/api/errors';
import type { ResortId } from '@/lib/resortCatalog';
import { expireCachedStatus } from '@/resorts/cachedStatus';
import { createResortQuery, type ResortStatus } from '@/resorts/resortQuery';
import { useRuntime } from '@/runtime/RuntimeContext';

const REFRESH_INTERVAL_MS = 60_000;

export interface ResortStatusResult {
  /** The last response, also from an earlier launch. */
  status: ResortStatus | undefined;
  /** Why the latest request failed. */
  failure: 'offline' | 'error' | null;
  refreshStatus(): Promise<unknown>;
}

/** Refreshes when it becomes visible, when the signal returns, and every minute in between. */
export function useResortStatus(resortId: ResortId, isVisible: boolean): ResortStatusResult {
  const { api, services } = useRuntime();
  const { appState, network } = services;
  const isForeground = useSyncExternalStore(
    (listener) => appState.subscribeToForeground(listener),
    () => appState.isForeground(),
  );
  const isActive = isVisible && isForeground;
  const { data, dataUpdatedAt, errorUpdatedAt, error, refetch } = useQuery({
    ...createResortQuery(api, resortId),
    enabled: isActive,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  useEffect(() => {
    if (!isActive) return;
    return network.subscribeToConnectivity(() => void refetch());
  }, [isActive, network, refetch]);

  // Reading errorUpdatedAt renders again after each failed request, so the cache keeps ageing while offline.
  const ageMs = Math.max(services.clock.getWallTimeMs(), errorUpdatedAt) - dataUpdatedAt;
  const failureKind = hasErrorCode(error, UNREACHABLE_CODE) ? 'offline' : 'error';
  return {
    status: data && expireCachedStatus(data, ageMs),
    failure: error && failureKind,
    refreshStatus: () => refetch(),
  };
}
