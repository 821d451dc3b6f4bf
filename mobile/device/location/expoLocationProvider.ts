import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { createTaskQueue } from '@/lib/taskQueue';
import type { LocationFix, LocationProvider, LocationUpdateOptions } from '@/services/location';

import { logError } from '../logError';
import { enqueuePrompt, toPermissionStatus } from '../permissions';

const TASK_NAME = 'yamabiko-location';
const MAX_CACHED_FIX_AGE_MS = 5 * 60_000;
/** iOS reports `kCLErrorLocationUnknown` while it is still searching, and keeps trying. */
const LOCATION_UNKNOWN_ERROR_CODE = 0;

type FixHandler = Parameters<LocationProvider['setFixHandler']>[0];

let resolveFixHandler: (handler: FixHandler) => void;
const pendingFixHandler = new Promise<FixHandler>((resolve) => {
  resolveFixHandler = resolve;
});

// At module scope, because expo-task-manager unregisters a task that is undefined when its first event arrives.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  if (error?.code === LOCATION_UNKNOWN_ERROR_CODE) return;
  if (error) throw new Error(`location task failed with code ${error.code}: ${error.message}`);
  const handleFix = await pendingFixHandler;
  for (const location of data.locations) await handleFix(convertLocation(location));
});

/** An unknown accuracy becomes -1, which is how iOS marks an invalid fix. */
function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? -1, atMs: Math.round(timestamp) };
}

async function registerTask({ intervalMs, accuracy, notification }: LocationUpdateOptions): Promise<void> {
  const options: Location.LocationTaskOptions = {
    accuracy: accuracy === 'high' ? Location.Accuracy.High : Location.Accuracy.Low,
    timeInterval: intervalMs,
    // Android's default depends on `accuracy` and would silence a phone that stands still.
    distanceInterval: 0,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  };
  const foregroundService = { notificationTitle: notification.title, notificationBody: notification.body };
  try {
    await Location.startLocationUpdatesAsync(TASK_NAME, { ...options, foregroundService });
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED') throw error;
    // Android refuses the service option in the background. Without the option, a running service stays up.
    // Without the background permission no change is allowed, and the previous options stay in effect.
    const { granted } = await Location.getBackgroundPermissionsAsync();
    if (granted) await Location.startLocationUpdatesAsync(TASK_NAME, options);
  }
}

const enqueueTaskChange = createTaskQueue();
/** Set while location is switched off: Android then registers the task, but never requests fixes for it. */
let deferredOptions: LocationUpdateOptions | null = null;

async function startUpdates(options: LocationUpdateOptions): Promise<void> {
  deferredOptions = (await Location.hasServicesEnabledAsync()) ? null : options;
  await registerTask(options);
}

async function stopUpdates(): Promise<void> {
  deferredOptions = null;
  // Not `hasStartedLocationUpdatesAsync`: this check must also work after the permission was revoked.
  if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
}

// Android's quick settings switch location on without sending the app to the background.
AppState.addEventListener('focus', () => {
  enqueueTaskChange(async () => {
    if (deferredOptions) await startUpdates(deferredOptions);
  }).catch((error: unknown) => logError('restarting the location task', error));
});

export const expoLocationProvider: LocationProvider = {
  async getPermissions() {
    return {
      foreground: toPermissionStatus(await Location.getForegroundPermissionsAsync()),
      background: toPermissionStatus(await Location.getBackgroundPermissionsAsync()),
    };
  },
  async requestPermission(scope) {
    await enqueuePrompt(
      scope === 'foreground' ? Location.requestForegroundPermissionsAsync : Location.requestBackgroundPermissionsAsync,
    );
  },
  isEnabled: () => Location.hasServicesEnabledAsync(),
  async getCurrentFix() {
    const location =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_FIX_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return convertLocation(location);
  },
  startUpdates: (options) => enqueueTaskChange(() => startUpdates(options)),
  stopUpdates: () => enqueueTaskChange(stopUpdates),
  setFixHandler: (handler) => resolveFixHandler(handler),
};
