import type { Network, Socket } from '@/services/network';
import type { BroadcastAlert, Notifier, TopicListener } from '@/services/staff';
import type { Clock } from '@/services/system';

import type { components } from './api/schema.gen';
import { createEmitter, type Unsubscribe } from './emitter';
import type { ResortId } from './resortCatalog';
import { buildSocketUrl } from './webSocket';

const CONNECT_TIMEOUT_MS = 10_000;
/** The server repeats its alert every 25 s. */
const SILENCE_TIMEOUT_MS = 60_000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

interface Dependencies {
  network: Network;
  clock: Clock;
}

/** Returns null for a frame that this version does not know. */
function parseAlert(data: string | Uint8Array): BroadcastAlert | null {
  try {
    const { type, payload } = JSON.parse(String(data)) as components['schemas']['ResortEvent'];
    return type === 'broadcasts' && Array.isArray(payload.broadcasts) ? payload : null;
  } catch {
    return null;
  }
}

function keepSocketOpen({ network, clock }: Dependencies, topic: ResortId, listener: TopicListener): Unsubscribe {
  let socket: Socket | null = null;
  let cancelTimeout: Unsubscribe | undefined;
  let failureCount = 0;

  /** Each callback replaces the timeout, so none repeats. */
  function replaceTimeout(callback: () => void, delayMs: number): void {
    cancelTimeout?.();
    cancelTimeout = clock.startInterval(callback, delayMs);
  }

  function openSocket(): void {
    replaceTimeout(handleFailure, CONNECT_TIMEOUT_MS);
    socket = network.openSocket(buildSocketUrl(network.apiUrl, `/resorts/${topic}/events`), {
      onOpen: () => undefined,
      onMessage(data) {
        const alert = parseAlert(data);
        if (!alert) return;
        failureCount = 0;
        replaceTimeout(handleFailure, SILENCE_TIMEOUT_MS);
        listener.onNotification(alert);
      },
      onClose: handleFailure,
    });
  }

  function handleFailure(): void {
    socket?.close();
    socket = null;
    // The jitter spreads out a whole resort's phones after a server restart.
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
    failureCount += 1;
    replaceTimeout(openSocket, delayMs);
    listener.onUnreachable();
  }

  openSocket();
  const unsubscribe = network.subscribeToConnectivity(({ isOnline }) => {
    if (isOnline && !socket) openSocket();
    // The retries continue while offline, so a wrong report costs one reconnection.
    else if (!isOnline && socket) handleFailure();
  });
  return () => {
    unsubscribe();
    cancelTimeout?.();
    socket?.close();
  };
}

/** The `Notifier` over our own server's `GET /resorts/{id}/events`. */
export function createSocketNotifier(dependencies: Dependencies): Notifier {
  const localAlerts = createEmitter<[ResortId, BroadcastAlert]>();
  return {
    sendNotification: localAlerts.emit,
    registerTopic(topic, listener) {
      const closeSocket = keepSocketOpen(dependencies, topic, listener);
      const unsubscribe = localAlerts.subscribe((alertTopic, alert) => {
        if (alertTopic === topic) listener.onNotification(alert);
      });
      return () => {
        unsubscribe();
        closeSocket();
      };
    },
  };
}
