import { hasErrorCode, UNREACHABLE_CODE, unwrapResponse } from '@/lib/api/errors';
import type { Unsubscribe } from '@/lib/emitter';
import type { ResortId } from '@/lib/resortCatalog';
import type { RuntimeWith } from '@/runtime/types';
import type { BroadcastAlert } from '@/services/staff';

import type { Broadcast } from './types';

const POLL_INTERVAL_MS = 30_000;

interface BroadcastListener {
  onChange(broadcasts: Broadcast[]): void;
  /** Neither the notifier nor a poll reaches the server. */
  onOffline?(): void;
}

/** Reports a resort's live broadcasts, newest first: from the notifier, or by polling while that is unreachable. */
export function watchBroadcasts(
  { services, api, call: { scheduler } }: RuntimeWith<'call'>,
  resortId: ResortId,
  listener: BroadcastListener,
): Unsubscribe {
  let isStopped = false;
  let latestServerTimeMs = -Infinity;
  let cancelExpiry: Unsubscribe | undefined;
  let stopPolling: Unsubscribe | undefined;

  /** Times are on the server's clock, so a broadcast ends on time with no signal and with a wrong phone clock. */
  function reportLive(broadcasts: Broadcast[], serverTimeMs: number): void {
    cancelExpiry?.();
    const liveBroadcasts = broadcasts.filter(({ endsAt }) => Date.parse(endsAt) > serverTimeMs);
    if (liveBroadcasts.length > 0) {
      const nextEndMs = Math.min(...liveBroadcasts.map(({ endsAt }) => Date.parse(endsAt)));
      cancelExpiry = scheduler.setTimeout(() => reportLive(liveBroadcasts, nextEndMs), nextEndMs - serverTimeMs);
    }
    listener.onChange(liveBroadcasts);
  }

  function applyAlert({ broadcasts, serverTime }: BroadcastAlert): void {
    // A slow poll can answer after a newer alert.
    if (isStopped || Date.parse(serverTime) < latestServerTimeMs) return;
    latestServerTimeMs = Date.parse(serverTime);
    reportLive(broadcasts, latestServerTimeMs);
  }

  function pollBroadcasts(): void {
    const request = api.anonymousClient.GET('/resorts/{id}/broadcasts', { params: { path: { id: resortId } } });
    unwrapResponse(request).then(applyAlert, (error: unknown) => {
      if (!hasErrorCode(error, UNREACHABLE_CODE)) services.logError(`polling broadcasts of ${resortId}`, error);
      if (!isStopped && stopPolling) listener.onOffline?.();
    });
  }

  const unregisterTopic = services.notifier.registerTopic(resortId, {
    onNotification(alert) {
      stopPolling?.();
      stopPolling = undefined;
      applyAlert(alert);
    },
    onUnreachable() {
      if (stopPolling) return;
      stopPolling = scheduler.setInterval(pollBroadcasts, POLL_INTERVAL_MS);
      pollBroadcasts();
    },
  });
  return () => {
    isStopped = true;
    unregisterTopic();
    stopPolling?.();
    cancelExpiry?.();
  };
}
