import { hasErrorCode, UNREACHABLE_CODE } from '@/lib/api/errors';
import { isEstimateStale, type PowderEstimate, type PowderWindow } from '@/lib/powder/estimate';
import { getPowderLayer, type PowderLayer } from '@/lib/powder/layer';
import type { PowderResortId } from '@/lib/powder/resorts';
import { useRuntime } from '@/runtime/RuntimeContext';

import { usePowderEstimates } from './data/usePowderEstimates';
import { useResortTime } from './useResortTime';

export interface PowderView {
  /** Undefined until the first answer or the cache. */
  estimate?: PowderEstimate;
  /** Null while there is nothing to draw. */
  layer: PowderLayer | null;
  /** Why the latest request failed. A cached estimate stays. */
  failure: 'offline' | 'failed' | null;
  /** There is neither an estimate nor a failure yet. */
  isLoading: boolean;
  isStale: boolean;
  /** The time of the data, formatted. */
  observedTime?: string;
  retry(): void;
}

export function usePowderView(resortId: PowderResortId, window: PowderWindow): PowderView {
  const { clock } = useRuntime().services;
  const formatTime = useResortTime();
  const { data, error, refetch } = usePowderEstimates(resortId);
  const estimate = data?.[window];

  return {
    estimate,
    layer: estimate?.grid ? getPowderLayer(estimate.grid) : null,
    failure: error && (hasErrorCode(error, UNREACHABLE_CODE) ? 'offline' : 'failed'),
    isLoading: !estimate && !error,
    isStale: estimate !== undefined && isEstimateStale(estimate, clock.getWallTimeMs()),
    observedTime: estimate?.observedAtMs ? formatTime(estimate.observedAtMs) : undefined,
    retry: () => void refetch(),
  };
}
