import type { LocationFix } from '@/services/location';

import { FakeClock, flushPromises } from '../../dev/fakes/FakeClock';
import { FakeLocationProvider } from '../../dev/fakes/location';
import { FakeAppState } from '../../dev/fakes/system';
import { createLocationHub, type LocationDemand, type LocationDemandName } from './locationHub';

const POSITION = { lat: 42.86, lng: 140.69 };

async function setUpHub({ isStarted = true, isGranted = true } = {}) {
  const clock = new FakeClock();
  const appState = new FakeAppState();
  const locationProvider = new FakeLocationProvider(clock);
  const logError = jest.fn();
  if (isGranted) locationProvider.permissions.foreground = 'granted';
  const hub = await createLocationHub({ locationProvider, appState, clock, logError }, (name) => ({
    title: name,
    body: '',
  }));
  if (isStarted) hub.startTask();

  /** Returns the list that collects the demand's fixes. */
  async function addDemand(name: LocationDemandName, overrides: Partial<LocationDemand> = {}) {
    const fixes: LocationFix[] = [];
    const onFix = (fix: LocationFix) => void fixes.push(fix);
    hub.setDemand(name, { intervalMs: 10_000, accuracy: 'high', runsInBackground: true, onFix, ...overrides });
    await flushPromises();
    return fixes;
  }

  const emitFix = (overrides: Partial<LocationFix> = {}) =>
    locationProvider.emitFix({ ...POSITION, accuracyM: 5, atMs: clock.getWallTimeMs(), ...overrides });

  return { hub, clock, appState, locationProvider, logError, addDemand, emitFix };
}

function listGapsMs(fixes: LocationFix[]): number[] {
  return fixes.slice(1).map((fix, index) => fix.atMs - fixes[index].atMs);
}

test('fixes that arrive every second are throttled to the interval of the demand', async () => {
  const { clock, locationProvider, addDemand } = await setUpHub();
  locationProvider.position = POSITION;
  const fixes = await addDemand('call');

  await clock.advanceTime(35_000);

  expect(listGapsMs(fixes)).toEqual([10_000, 10_000, 10_000]);
});

test('a fix that arrives slightly early is not skipped', async () => {
  const { clock, addDemand, emitFix } = await setUpHub();
  const fixes = await addDemand('call');

  await emitFix();
  await clock.advanceTime(9800);
  await emitFix();

  expect(fixes).toHaveLength(2);
});

test('two demands are both served and never receive the same fix', async () => {
  const { clock, locationProvider, addDemand } = await setUpHub();
  locationProvider.position = POSITION;
  const callFixes = await addDemand('call');
  const resortFixes = await addDemand('resort', { intervalMs: 120_000 });

  await clock.advanceTime(300_000);

  const callTimesMs = callFixes.map((fix) => fix.atMs);
  expect([callFixes.length, resortFixes.length]).toEqual([30, 3]);
  expect(resortFixes.filter((fix) => callTimesMs.includes(fix.atMs))).toEqual([]);
});

test('a fix that the system delivers twice reaches only one demand', async () => {
  const { addDemand, emitFix } = await setUpHub();
  const callFixes = await addDemand('call');
  const resortFixes = await addDemand('resort', { intervalMs: 120_000 });

  await emitFix();
  await emitFix();

  expect([...callFixes, ...resortFixes]).toHaveLength(1);
});

test.each([
  ['a latitude out of range', () => ({ lat: 123 })],
  ['a NaN longitude', () => ({ lng: NaN })],
  ['a negative accuracy', () => ({ accuracyM: -1 })],
  ['a NaN time', () => ({ atMs: NaN })],
  ['a time in 1970', () => ({ atMs: 0 })],
  ['a time one day ahead', (timeMs: number) => ({ atMs: timeMs + 86_400_000 })],
])('a fix with %s is rejected and the next one is accepted', async (_description, getOverrides) => {
  const { clock, addDemand, emitFix } = await setUpHub();
  const fixes = await addDemand('call');

  await emitFix(getOverrides(clock.getWallTimeMs()));
  await emitFix();

  expect(fixes).toEqual([{ ...POSITION, accuracyM: 5, atMs: clock.getWallTimeMs() }]);
});

test('fixes continue after the clock is moved back', async () => {
  const { clock, addDemand, emitFix } = await setUpHub();
  const fixes = await addDemand('call');
  await emitFix();

  clock.setWallTime(clock.getWallTimeMs() - 3_600_000);
  await emitFix();

  expect(fixes).toHaveLength(2);
});

test('the task takes the rate and the notification of the most frequent demand', async () => {
  const { locationProvider, addDemand } = await setUpHub();
  await addDemand('resort', { intervalMs: 120_000, accuracy: 'low' });
  await addDemand('call');

  expect(locationProvider.updateOptions).toMatchObject({
    intervalMs: 5000,
    accuracy: 'high',
    notification: { title: 'call' },
  });
});

test('the task stops with the last demand', async () => {
  const { hub, locationProvider, addDemand } = await setUpHub();
  await addDemand('call');

  hub.setDemand('call', null);
  await flushPromises();

  expect(locationProvider.updateOptions).toBeNull();
});

test('a foreground demand gets no fix in the background while another keeps the task running', async () => {
  const { clock, appState, locationProvider, addDemand } = await setUpHub();
  locationProvider.position = POSITION;
  const callFixes = await addDemand('call', { runsInBackground: false });
  const resortFixes = await addDemand('resort', { intervalMs: 120_000 });

  appState.setForeground(false);
  await clock.advanceTime(60_000);

  expect([callFixes.length, resortFixes.length]).toEqual([0, 1]);
});

test('a task left running by the previous process is not stopped before the hub starts', async () => {
  const { locationProvider, hub } = await setUpHub({ isStarted: false });
  const options = { intervalMs: 60_000, accuracy: 'high', notification: { title: '', body: '' } } as const;
  await locationProvider.startUpdates(options);

  hub.setDemand('call', null);
  await flushPromises();

  expect(locationProvider.updateOptions).toEqual(options);
});

test('a demand is served once the permission is granted in the system settings', async () => {
  const { appState, locationProvider, addDemand } = await setUpHub({ isGranted: false });
  await addDemand('call');
  expect(locationProvider.updateOptions).toBeNull();

  locationProvider.permissions.foreground = 'granted';
  appState.setForeground(true);
  await flushPromises();

  expect(locationProvider.updateOptions).not.toBeNull();
});

test('a start that failed is retried when the app returns to the foreground', async () => {
  const { appState, locationProvider, logError, addDemand } = await setUpHub();
  jest.spyOn(locationProvider, 'startUpdates').mockRejectedValueOnce(new Error('Location services are disabled'));
  await addDemand('call');

  appState.setForeground(true);
  await flushPromises();

  expect(logError).toHaveBeenCalledTimes(1);
  expect(locationProvider.updateOptions).not.toBeNull();
});

test('the one-off fix is null without the permission', async () => {
  const { hub, locationProvider } = await setUpHub({ isGranted: false });
  locationProvider.position = POSITION;

  expect(await hub.getCurrentFix()).toBeNull();
});
