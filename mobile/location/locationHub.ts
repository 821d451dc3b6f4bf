import { createStore, type StoreApi } from 'zustand';

import { isValidCoordinate } from '@/lib/geometry';
import { createTaskQueue } from '@/lib/taskQueue';
import type {
  LocationAccuracy,
  LocationFix,
  LocationPermissions,
  LocationServices,
  LocationUpdateOptions,
} from '@/services/location';
import type { SystemServices } from '@/services/system';

const MAX_FIX_AGE_MS = 60 * 60_000;
/** How far in the future a fix may be dated, to allow for clock error. */
export const MAX_FIX_LEAD_MS = 60_000;
/** Delivery jitter must not make a fix that is almost due wait for the next one. */
const INTERVAL_TOLERANCE = 0.05;

export interface LocationDemand {
  intervalMs: number;
  accuracy: LocationAccuracy;
  /** When false, the demand pauses while the app is in the background. */
  runsInBackground: boolean;
  /** No other demand receives the same fix. A background launch stays awake until the promise settles. */
  onFix(fix: LocationFix): void | Promise<void>;
}

export type LocationDemandName = 'call' | 'resort';

export interface LocationStatus {
  permissions: LocationPermissions;
  /** False while location is switched off for the whole phone. */
  isEnabled: boolean;
}

/** Shares the one location task between its consumers. */
export interface LocationHub {
  status: StoreApi<LocationStatus>;
  /** Null removes the demand. Shows no prompt: a demand is served once the permission is granted. */
  setDemand(name: LocationDemandName, demand: LocationDemand | null): void;
  /** Shows the system prompt if it still can. Resolves to whether `scope` is granted. */
  requestPermission(scope: keyof LocationPermissions): Promise<boolean>;
  /** One coarse fix for use on the device. Null without permission or a position. */
  getCurrentFix(): Promise<LocationFix | null>;
  /** Call once, after every consumer has restored its demand; an earlier call would stop a task that is still needed. */
  startTask(): void;
}

type HubServices = Pick<LocationServices, 'locationProvider'> & Pick<SystemServices, 'appState' | 'clock' | 'logError'>;

export async function createLocationHub(
  { locationProvider, appState, clock, logError }: HubServices,
  getNotification: (name: LocationDemandName) => LocationUpdateOptions['notification'],
): Promise<LocationHub> {
  const status = createStore<LocationStatus>(() => ({
    permissions: { foreground: 'undetermined', background: 'undetermined' },
    isEnabled: true,
  }));
  const demands = new Map<LocationDemandName, LocationDemand>();
  const lastFixTimesMs = new Map<LocationDemandName, number>();
  const enqueueUpdate = createTaskQueue();
  let isStarted = false;

  async function refreshStatus(): Promise<void> {
    try {
      const [permissions, isEnabled] = await Promise.all([
        locationProvider.getPermissions(),
        locationProvider.isEnabled(),
      ]);
      status.setState({ permissions, isEnabled });
    } catch (error) {
      logError('reading the location permissions', error);
    }
  }

  /** Longest interval first. */
  function listActiveDemands(): [LocationDemandName, LocationDemand][] {
    return [...demands]
      .filter(([, demand]) => demand.runsInBackground || appState.isForeground())
      .sort(([, first], [, second]) => second.intervalMs - first.intervalMs);
  }

  function applyDemands(): Promise<void> {
    const activeDemands = listActiveDemands();
    const mostFrequent = activeDemands.at(-1);
    if (!mostFrequent || status.getState().permissions.foreground !== 'granted') {
      return locationProvider.stopUpdates();
    }
    const [name, { intervalMs }] = mostFrequent;
    return locationProvider.startUpdates({
      // Twice the rate leaves spare fixes for the other demand.
      intervalMs: intervalMs / 2,
      accuracy: activeDemands.some(([, demand]) => demand.accuracy === 'high') ? 'high' : 'low',
      notification: getNotification(name),
    });
  }

  /** Serialized, so that a slow start cannot overtake a later stop. A failure is retried on foreground. */
  function updateTask(): void {
    if (!isStarted) return;
    enqueueUpdate(applyDemands).catch((error: unknown) => logError('updating the location task', error));
  }

  function isPossibleFix(fix: LocationFix): boolean {
    const ageMs = clock.getWallTimeMs() - fix.atMs;
    return isValidCoordinate(fix) && fix.accuracyM >= 0 && ageMs <= MAX_FIX_AGE_MS && ageMs >= -MAX_FIX_LEAD_MS;
  }

  function isFixDue(name: LocationDemandName, intervalMs: number, fix: LocationFix): boolean {
    const lastFixTimeMs = lastFixTimesMs.get(name) ?? -Infinity;
    const wasClockMovedBack = lastFixTimeMs > clock.getWallTimeMs() + MAX_FIX_LEAD_MS;
    return wasClockMovedBack || fix.atMs - lastFixTimeMs >= intervalMs * (1 - INTERVAL_TOLERANCE);
  }

  async function dispatchFix(fix: LocationFix): Promise<void> {
    const isRepeated = [...lastFixTimesMs.values()].includes(fix.atMs);
    if (isRepeated || !isPossibleFix(fix)) return;
    if (!status.getState().isEnabled) status.setState({ isEnabled: true });
    const dueDemand = listActiveDemands().find(([name, { intervalMs }]) => isFixDue(name, intervalMs, fix));
    if (!dueDemand) return;
    const [name, demand] = dueDemand;
    lastFixTimesMs.set(name, fix.atMs);
    try {
      await demand.onFix(fix);
    } catch (error) {
      logError(`handling a fix for demand "${name}"`, error);
    }
  }

  await refreshStatus();

  return {
    status,
    setDemand(name, demand) {
      if (demand) demands.set(name, demand);
      else demands.delete(name);
      updateTask();
    },
    async requestPermission(scope) {
      await locationProvider
        .requestPermission(scope)
        .catch((error: unknown) => logError(`requesting the ${scope} location permission`, error));
      await refreshStatus();
      updateTask();
      return status.getState().permissions[scope] === 'granted';
    },
    async getCurrentFix() {
      const { permissions, isEnabled } = status.getState();
      if (permissions.foreground !== 'granted' || !isEnabled) return null;
      try {
        const fix = await locationProvider.getCurrentFix();
        return fix && isValidCoordinate(fix) ? fix : null;
      } catch (error) {
        logError('reading the current position', error);
        return null;
      }
    },
    startTask() {
      isStarted = true;
      locationProvider.setFixHandler(dispatchFix);
      appState.subscribeToForeground((isForeground) => {
        // The user can change a permission in the system settings while the app is in the background.
        if (isForeground) void refreshStatus().then(updateTask);
        else updateTask();
      });
      updateTask();
    },
  };
}
