import type * as ExpoLocation from 'expo-location';
import type * as ExpoTaskManager from 'expo-task-manager';
import type * as ReactNative from 'react-native';

import type { LocationFix, LocationProvider } from '@/services/location';

import { flushPromises } from '../../../dev/fakes/FakeClock';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

/** As `EXLocation exportLocation` builds it: the timestamp has a fraction, and unknown values are -1. */
const IOS_LOCATION = {
  coords: {
    latitude: 42.8646,
    longitude: 140.689,
    altitude: 520,
    accuracy: 4.7,
    altitudeAccuracy: 3,
    heading: -1,
    speed: -1,
  },
  timestamp: 1_800_000_000_123.456,
};
const EXPECTED_FIX = { lat: 42.8646, lng: 140.689, accuracyM: 4.7, atMs: 1_800_000_000_123 };
const OPTIONS = { intervalMs: 5000, accuracy: 'high', notification: { title: 'Title', body: 'Body' } } as const;
const BACKGROUND_START_ERROR = Object.assign(new Error('refused'), {
  code: 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED',
});

let provider: LocationProvider;
let Location: jest.Mocked<typeof ExpoLocation>;
let TaskManager: jest.Mocked<typeof ExpoTaskManager>;

// The task and its handler live at module scope, so each test loads the module as a new process does.
beforeEach(() => {
  jest.resetModules();
  Location = jest.requireMock('expo-location');
  TaskManager = jest.requireMock('expo-task-manager');
  provider = jest.requireActual('./expoLocationProvider').expoLocationProvider;
});

function runTask(data: object | null, error: { code: number; message: string } | null = null) {
  const [taskName, executeTask] = TaskManager.defineTask.mock.calls[0];
  return executeTask({ data, error, executionInfo: { eventId: '1', taskName } });
}

async function closeQuickSettings() {
  const { AppState } = jest.requireActual<typeof ReactNative>('react-native');
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'focus') listener('active');
  }
  await flushPromises();
}

function createPermission(status: string, canAskAgain: boolean) {
  return {
    status,
    canAskAgain,
    granted: status === 'granted',
    expires: 'never',
  } as ExpoLocation.LocationPermissionResponse;
}

test('a fix from a background launch waits for the handler', async () => {
  const fixes: LocationFix[] = [];
  const task = runTask({ locations: [IOS_LOCATION] });

  provider.setFixHandler(async (fix) => void fixes.push(fix));
  await task;

  expect(fixes).toEqual([EXPECTED_FIX]);
});

test('the "location unknown" event of iOS is not an error', async () => {
  await expect(runTask(null, { code: 0, message: 'Error Domain=kCLErrorDomain Code=0' })).resolves.toBeUndefined();
});

test('any other task error is reported with its code', async () => {
  await expect(runTask(null, { code: 1, message: 'Error Domain=kCLErrorDomain Code=1' })).rejects.toThrow('code 1');
});

test('updates start under the name of the defined task, with a foreground service and no automatic pause', async () => {
  await provider.startUpdates(OPTIONS);

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    TaskManager.defineTask.mock.calls[0][0],
    expect.objectContaining({
      accuracy: 4,
      timeInterval: 5000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
    }),
  );
});

test('in the background on Android, options change without the service option', async () => {
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(BACKGROUND_START_ERROR);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(createPermission('granted', true));

  await provider.startUpdates(OPTIONS);

  expect(Location.startLocationUpdatesAsync.mock.calls[1][1]).not.toHaveProperty('foregroundService');
});

test('in the background on Android without the background permission, the task is left as it is', async () => {
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(BACKGROUND_START_ERROR);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(createPermission('denied', true));

  await provider.startUpdates(OPTIONS);

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('a task that started while location was off starts again when the quick settings close', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await provider.startUpdates(OPTIONS);

  await closeQuickSettings();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
});

test('a task that receives fixes is left alone when the quick settings close', async () => {
  await provider.startUpdates(OPTIONS);

  await closeQuickSettings();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('a stopped task stays stopped when location is switched on', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await provider.startUpdates(OPTIONS);
  await provider.stopUpdates();

  await closeQuickSettings();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test.each([true, false])(
  'stopping reaches the library only for a registered task (registered: %s)',
  async (isRegistered) => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);

    await provider.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(Number(isRegistered));
  },
);

test('a permission that cannot be requested again is blocked', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(createPermission('granted', true));
  Location.getBackgroundPermissionsAsync.mockResolvedValue(createPermission('denied', false));

  expect(await provider.getPermissions()).toEqual({ foreground: 'granted', background: 'blocked' });
});

test('the one-off fix is measured when the system has no recent one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(IOS_LOCATION);

  expect(await provider.getCurrentFix()).toEqual(EXPECTED_FIX);
});
