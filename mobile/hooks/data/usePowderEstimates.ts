import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/lib/api/errors';
import { compactPowderMap, type PowderEstimate, type PowderWindow } from '@/lib/powder/estimate';
import type { ResortId } from '@/lib/resortCatalog';
import { useRuntime } from '@/runtime/RuntimeContext';

import { useIsForeground } from '../useIsForeground';

const REFRESH_INTERVAL_MS = 15 * 60_000;
/** Applies after a failure, and until the server has computed its first estimate. */
const RETRY_INTERVAL_MS = 30_000;

/**
 * Loads all three windows together, so that one visit makes each of them available offline. It refreshes only
 * while visible: Home stays mounted under a call, and tracing a new estimate blocks the voice pipeline's thread.
 */
export function usePowderEstimates(resortId: ResortId) {
  const { api } = useRuntime();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  async function fetchWindow(window: PowderWindow): Promise<PowderEstimate> {
    const params = { path: { resortId }, query: { window } };
    return compactPowderMap(await unwrapResponse(api.anonymousClient.GET('/powder/{resortId}', { params })));
  }

  return useQuery({
    queryKey: ['powder', resortId],
    async queryFn(): Promise<Record<PowderWindow, PowderEstimate>> {
      const [halfDay, day, twoDays] = await Promise.all([fetchWindow(12), fetchWindow(24), fetchWindow(48)]);
      return { 12: halfDay, 24: day, 48: twoDays };
    },
    enabled: isFocused && isForeground,
    refetchInterval: ({ state }) =>
      state.status === 'success' && state.data?.[24].observedAtMs ? REFRESH_INTERVAL_MS : RETRY_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}
