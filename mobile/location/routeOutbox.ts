import type { CallRuntime } from '@/runtime/call';
import type { LocationFix } from '@/services/location';
import type { SystemServices } from '@/services/system';
import { createPersistedStore } from '@/stores/createPersistedStore';

import { toPosition } from './positions';

/** The server's limit for one `locBatch`. */
const MAX_BATCH_POINT_COUNT = 30;
/** A full batch at this interval is about 7 kbit/s, which leaves a weak link to the voice. */
const BATCH_INTERVAL_MS = 3000;
/** An hour of points. More would delay the leave on a weak link, so the rest waits for the next call. */
const MAX_LEAVE_BATCH_COUNT = 12;
const ACK_TIMEOUT_MS = 15_000;
const ROUTE_RETENTION_MS = 7 * 24 * 60 * 60_000;
/** 24 hours of points, about 800 kB; Android cannot read back a stored value over 2 MB. */
const MAX_POINT_COUNT = 8640;

interface OutboxPoint extends LocationFix {
  roomCode: string;
}

/** Keeps each route point, across reconnects, calls and relaunches, until the server acknowledges it. */
export interface RouteOutbox {
  /** `isSent` tells that the point has just gone out as a live `loc`. */
  addPoint(roomCode: string, fix: LocationFix, isSent: boolean): void;
  listPoints(roomCode: string): LocationFix[];
  clearPoints(): void;
}

export async function createRouteOutbox(services: SystemServices, call: CallRuntime): Promise<RouteOutbox> {
  const store = await createPersistedStore<{ points: OutboxPoint[] }>(services, 'routeOutbox', { points: [] });
  /** Monotonic time of the last transmission on this connection, by the point's `atMs`. */
  const sendTimesMs = new Map<number, number>();
  let stopSending: (() => void) | undefined;

  function removePoints(shouldRemove: (point: OutboxPoint) => boolean): void {
    const { points } = store.getState();
    if (points.some(shouldRemove)) store.setState({ points: points.filter((point) => !shouldRemove(point)) });
  }

  function listPoints(roomCode: string): OutboxPoint[] {
    return store.getState().points.filter((point) => point.roomCode === roomCode);
  }

  function sendBatch(): void {
    const timeMs = call.scheduler.getTimeMs();
    const duePoints = store
      .getState()
      .points.filter(({ atMs }) => timeMs - (sendTimesMs.get(atMs) ?? -Infinity) >= ACK_TIMEOUT_MS);
    if (duePoints.length === 0) return;
    const { roomCode } = duePoints[0];
    const batch = duePoints.filter((point) => point.roomCode === roomCode).slice(0, MAX_BATCH_POINT_COUNT);
    const code = roomCode === call.store.getState().room?.code ? undefined : roomCode;
    if (!call.sendPositionBatch({ code, points: batch.map(toPosition) })) return;
    for (const { atMs } of batch) sendTimesMs.set(atMs, timeMs);
  }

  removePoints(({ atMs }) => services.clock.getWallTimeMs() - atMs > ROUTE_RETENTION_MS);

  call.subscribe('joined', () => {
    // What went out on the previous connection may never have arrived.
    sendTimesMs.clear();
    stopSending ??= call.scheduler.setInterval(sendBatch, BATCH_INTERVAL_MS);
    sendBatch();
  });
  // The socket closes before these are acknowledged, so they stay and the next call confirms them.
  call.subscribe('leaving', ({ roomCode, sendPositionBatch }) => {
    const points = listPoints(roomCode).slice(0, MAX_LEAVE_BATCH_COUNT * MAX_BATCH_POINT_COUNT);
    for (let index = 0; index < points.length; index += MAX_BATCH_POINT_COUNT) {
      sendPositionBatch({ points: points.slice(index, index + MAX_BATCH_POINT_COUNT).map(toPosition) });
    }
  });
  call.subscribe('locAck', ({ atMs: acknowledgedTimesMs }) => {
    for (const atMs of acknowledgedTimesMs) sendTimesMs.delete(atMs);
    removePoints(({ atMs }) => acknowledgedTimesMs.includes(atMs));
  });
  call.store.subscribe(({ phase }) => {
    if (phase !== 'idle') return;
    stopSending?.();
    stopSending = undefined;
  });

  return {
    addPoint(roomCode, fix, isSent) {
      if (isSent) sendTimesMs.set(fix.atMs, call.scheduler.getTimeMs());
      store.setState(({ points }) => ({ points: [...points, { ...fix, roomCode }].slice(-MAX_POINT_COUNT) }));
    },
    listPoints,
    clearPoints: () => removePoints(() => true),
  };
}
