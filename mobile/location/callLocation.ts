import { createStore, type StoreApi } from 'zustand';

import { unwrapResponse } from '@/lib/api/errors';
import { isValidCoordinate } from '@/lib/geometry';
import type { RuntimeWith } from '@/runtime/types';
import type { LocationFix } from '@/services/location';

import { type LocationHub, MAX_FIX_LEAD_MS } from './locationHub';
import { toFix, toPosition } from './positions';
import type { RouteOutbox } from './routeOutbox';

const CALL_FIX_INTERVAL_MS = 10_000;
/** A less accurate fix moves the pin but does not extend the route. */
export const MAX_ROUTE_ACCURACY_M = 100;

/** Times are on the server's clock. */
export interface CallLocationState {
  /** The newest fix of each member, this phone's included, by `participantId`. */
  fixes: Record<string, LocationFix>;
  /** This phone's route in the current room, oldest point first. */
  route: LocationFix[];
}

const EMPTY_STATE: CallLocationState = { fixes: {}, route: [] };

/** Six decimals are about 0.1 m, and keep a full batch under the socket's message limit. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(6));
}

function mergeRoutes(...routes: LocationFix[][]): LocationFix[] {
  const fixesByTime = new Map(routes.flat().map((fix) => [fix.atMs, fix]));
  return [...fixesByTime.values()].sort((first, second) => first.atMs - second.atMs);
}

/** Shares this phone's position from connect to disconnect and collects the other members'. */
export function createCallLocation(
  { services: { clock, logError }, api, call }: RuntimeWith<'call'>,
  hub: LocationHub,
  outbox: RouteOutbox,
  alwaysStore: StoreApi<{ isAlwaysOn: boolean }>,
): StoreApi<CallLocationState> {
  const store = createStore(() => EMPTY_STATE);
  let session: { roomCode: string; startTimeMs: number; isRouteRestored: boolean } | null = null;

  function recordFix(participantId: string, fix: LocationFix): void {
    const { fixes } = store.getState();
    // A fix dated in the future would outrank every real one after it.
    const isPossible = isValidCoordinate(fix) && fix.atMs <= call.getServerTimeMs() + MAX_FIX_LEAD_MS;
    if (isPossible && fix.atMs > (fixes[participantId]?.atMs ?? -Infinity)) {
      store.setState({ fixes: { ...fixes, [participantId]: fix } });
    }
  }

  function shareFix(deviceFix: LocationFix): void {
    // On Android a fix can be the only event that reaches a backgrounded app.
    call.scheduler.tick();
    const { ownParticipantId } = call.store.getState();
    if (!session || !ownParticipantId) return;
    const ageMs = clock.getWallTimeMs() - deviceFix.atMs;
    // The first fix can come from the system's cache, and show where the user was before the call.
    if (ageMs > clock.getMonotonicTimeMs() - session.startTimeMs + CALL_FIX_INTERVAL_MS) return;

    const fix = {
      lat: roundDegrees(deviceFix.lat),
      lng: roundDegrees(deviceFix.lng),
      accuracyM: Math.ceil(deviceFix.accuracyM),
      atMs: Math.round(call.getServerTimeMs() - ageMs),
    };
    recordFix(ownParticipantId, fix);
    const isSent = call.sendPosition(toPosition(fix));
    if (fix.accuracyM > MAX_ROUTE_ACCURACY_M) return;
    outbox.addPoint(session.roomCode, fix, isSent);
    store.setState(({ route }) => ({ route: [...route, fix] }));
  }

  function updateDemand(): void {
    const runsInBackground = alwaysStore.getState().isAlwaysOn;
    hub.setDemand(
      'call',
      session && { intervalMs: CALL_FIX_INTERVAL_MS, accuracy: 'high', runsInBackground, onFix: shareFix },
    );
  }

  /** After a relaunch or a rejoin, the earlier part of the route is only on the server. */
  async function restoreRoute(): Promise<void> {
    const restoredSession = session;
    if (!restoredSession || restoredSession.isRouteRestored) return;
    const { points } = await unwrapResponse(
      api.deviceClient.GET('/rooms/{code}/route', { params: { path: { code: restoredSession.roomCode } } }),
    );
    if (session !== restoredSession) return;
    session.isRouteRestored = true;
    store.setState(({ route }) => ({ route: mergeRoutes(points.map(toFix), route) }));
  }

  function followCall(): void {
    const { phase, room } = call.store.getState();
    const roomCode = phase === 'active' ? room?.code : undefined;
    if (roomCode === session?.roomCode) return;
    if (session) store.setState(EMPTY_STATE);
    session = roomCode ? { roomCode, startTimeMs: clock.getMonotonicTimeMs(), isRouteRestored: false } : null;
    if (roomCode) store.setState({ route: outbox.listPoints(roomCode) });
    updateDemand();
  }

  call.store.subscribe(({ members }, previousState) => {
    followCall();
    const departedIds = previousState.members
      .map(({ participantId }) => participantId)
      .filter((participantId) => !members.some((member) => member.participantId === participantId));
    if (departedIds.length === 0) return;
    store.setState(({ fixes }) => ({
      fixes: Object.fromEntries(Object.entries(fixes).filter(([id]) => !departedIds.includes(id))),
    }));
  });
  call.subscribe('position', ({ participantId, position }) => recordFix(participantId, toFix(position)));
  call.subscribe('joined', () => {
    // The backlog goes oldest first, so the current position is sent apart from it.
    const ownFix = store.getState().fixes[call.store.getState().ownParticipantId ?? ''];
    if (ownFix) call.sendPosition(toPosition(ownFix));
    restoreRoute().catch((error: unknown) => logError('restoring the route', error));
  });
  alwaysStore.subscribe(updateDemand);

  return store;
}
