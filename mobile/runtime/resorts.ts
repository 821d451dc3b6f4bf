import type { StoreApi } from 'zustand';

import { hasErrorCode, UNREACHABLE_CODE } from '@/lib/api/errors';
import { type AnnounceText, createAnnouncer } from '@/resorts/announcer';
import { createChangeWatcher } from '@/resorts/changeWatcher';
import { findNearestResort } from '@/resorts/nearestResort';
import { createResortSelector, type ResortSelector } from '@/resorts/selection';
import { createWaitPingSender } from '@/resorts/waitPings';
import type { LocationAccuracy, LocationFix } from '@/services/location';
import { createPersistedStore } from '@/stores/createPersistedStore';

import type { RuntimeWith } from './types';

const WAIT_PING_INTERVAL_MS = 2 * 60_000;
/** Farther than this from every resort, coarse positions are enough and save battery. */
const APPROACH_DISTANCE_M = 3000;

export interface ResortPreferences {
  isLocationSendingOn: boolean;
  /** Never true without `isLocationSendingOn`. */
  areAnnouncementsOn: boolean;
}

export interface ResortsRuntime extends Omit<ResortSelector, 'suggestResort'> {
  preferences: StoreApi<ResortPreferences>;
  /** Call after the user has agreed. Resolves to false, and changes nothing, when the location permission is refused. */
  enableLocationSending(options: { withAnnouncements: boolean }): Promise<boolean>;
  /** Also turns announcements off. */
  disableLocationSending(): void;
  /** Has no effect while location sending is off. */
  setAnnouncements(isOn: boolean): void;
  announceText: AnnounceText;
}

export async function createResortsRuntime(
  runtime: RuntimeWith<'call' | 'plans' | 'location'>,
): Promise<ResortsRuntime> {
  const { services, location } = runtime;
  const preferences = await createPersistedStore<ResortPreferences>(services, 'resortPreferences', {
    isLocationSendingOn: false,
    areAnnouncementsOn: false,
  });
  const announceText = createAnnouncer(runtime, preferences);
  const [{ suggestResort, ...selector }, pingSender, watcher] = await Promise.all([
    createResortSelector(runtime),
    createWaitPingSender(runtime),
    createChangeWatcher(runtime, announceText),
  ]);
  let accuracy: LocationAccuracy = 'high';

  function updateDemand(): void {
    const demand = { intervalMs: WAIT_PING_INTERVAL_MS, accuracy, runsInBackground: true, onFix: handleFix };
    location.hub.setDemand('resort', preferences.getState().isLocationSendingOn ? demand : null);
  }

  /** Having no signal is normal on a mountain, and the next position brings the next attempt. */
  function logUnexpectedError(error: unknown): void {
    if (!hasErrorCode(error, UNREACHABLE_CODE)) services.logError('contacting the server from a resort', error);
  }

  async function handleFix(fix: LocationFix): Promise<void> {
    const { resort, distanceOutsideM } = findNearestResort(fix);
    suggestResort(resort.id);
    const requiredAccuracy = distanceOutsideM > APPROACH_DISTANCE_M ? 'low' : 'high';
    if (requiredAccuracy !== accuracy) {
      accuracy = requiredAccuracy;
      updateDemand();
    }

    if (distanceOutsideM > 0) {
      watcher.stopWatching();
      return;
    }
    const requests = [pingSender.sendPing(fix)];
    if (preferences.getState().areAnnouncementsOn) requests.push(watcher.watchResort(resort));
    await Promise.all(requests.map((request) => request.catch(logUnexpectedError)));
  }

  preferences.subscribe(({ areAnnouncementsOn }) => {
    if (!areAnnouncementsOn) watcher.stopWatching();
    updateDemand();
  });
  updateDemand();

  services.appState.subscribeToForeground((isForeground) => {
    if (isForeground) void selector.locateResort();
  });
  if (services.appState.isForeground()) void selector.locateResort();

  return {
    ...selector,
    preferences,
    announceText,
    async enableLocationSending({ withAnnouncements }) {
      if (!(await location.hub.requestPermission('foreground'))) return false;
      preferences.setState({ isLocationSendingOn: true, areAnnouncementsOn: withAnnouncements });
      return true;
    },
    disableLocationSending() {
      preferences.setState({ isLocationSendingOn: false, areAnnouncementsOn: false });
      pingSender.deleteToken();
    },
    setAnnouncements: (isOn) =>
      preferences.setState(({ isLocationSendingOn }) => ({ areAnnouncementsOn: isOn && isLocationSendingOn })),
  };
}
