import { createButtonDriver } from '../../dev/fakes/testButton';
import { TestWorld } from '../../dev/fakes/testCall';
import { CONNECT_TIMEOUT_MS, PRESS_TIMEOUT_MS, SCAN_DURATION_MS } from './ButtonPairing';
import { decodeButtonValue } from './buttonProfiles';
import { RECONNECT_DELAY_MS } from './SmartButtonLink';

async function startPhone() {
  const world = new TestWorld();
  const phone = await world.addPhone({ name: 'Host' });
  return { world, phone, clock: world.clock, ...createButtonDriver(phone, world.clock) };
}

describe('scan', () => {
  test('it lists likely buttons first and stops by itself', async () => {
    const { clock, controller, bluetooth, getState } = await startPhone();

    await controller.startScan();
    await clock.advanceTime(SCAN_DURATION_MS);

    const expectedDevices = ['PTT-Z', 'iTAG', 'APTT', 'Thermometer'].map((name) => ({ name }));
    expect(getState().pairing).toMatchObject({ step: 'scanned', devices: expectedDevices });
    expect(bluetooth.isScanning).toBe(false);
  });

  test('it waits while Bluetooth is off and starts when it is turned on', async () => {
    const { clock, controller, bluetooth, getState } = await startPhone();
    bluetooth.setState('off');
    await controller.startScan();
    expect(getState().pairing).toEqual({ step: 'unavailable', problem: 'off' });

    bluetooth.setState('on');
    await clock.advanceTime(0);

    expect(bluetooth.isScanning).toBe(true);
  });

  test('closing the screen stops it', async () => {
    const { controller, bluetooth, getState } = await startPhone();
    await controller.startScan();

    controller.setScreenOpen(false);

    expect([getState().pairing, bluetooth.isScanning]).toEqual([null, false]);
  });
});

describe('pairing a smart button', () => {
  test.each([
    ['pryme', 'PTT-Z', true],
    ['aina', 'APTT', true],
    ['itag', 'iTAG', false],
  ] as const)('a press confirms %s and shows whether it reports release', async (id, name, reportsRelease) => {
    const { getState, pairButton } = await startPhone();

    await pairButton(id);

    expect(getState()).toMatchObject({ button: { id, kind: 'smart', name, reportsRelease }, connection: 'connected' });
  });

  test('without a press nothing is paired and the device is disconnected', async () => {
    const { clock, bluetooth, getState, selectDevice } = await startPhone();

    await selectDevice('pryme');
    await clock.advanceTime(PRESS_TIMEOUT_MS);

    expect(getState()).toMatchObject({ button: null, pairing: { step: 'failed', failure: 'noPress' } });
    expect(bluetooth.connectedIds.size).toBe(0);
  });

  test('a device without a button characteristic is refused', async () => {
    const { getState, selectDevice } = await startPhone();

    await selectDevice('thermometer');

    expect(getState().pairing).toEqual({ step: 'failed', failure: 'notAButton' });
  });

  test('a connection that never completes times out', async () => {
    const { clock, controller, bluetooth, getState } = await startPhone();
    bluetooth.setInRange(false);

    void controller.selectDevice({ id: 'pryme', name: 'PTT-Z', advertisedServiceUuids: [] });
    await clock.advanceTime(CONNECT_TIMEOUT_MS);

    expect(getState().pairing).toEqual({ step: 'failed', failure: 'connectionFailed' });
  });

  test.each([[[]], [[2]], [[1, 13, 10]]])('the serial data %j is no press', (value) => {
    expect(decodeButtonValue('FFE1', value)).toBeNull();
  });
});

describe('a paired smart button', () => {
  test('it connects after a relaunch', async () => {
    const { world, phone, clock, pairButton } = await startPhone();
    await pairButton('pryme');

    const relaunched = await world.addPhone({ name: 'Host', storage: phone.services.storage });
    await clock.advanceTime(0);

    expect(relaunched.runtime.pocket.externalButton.store.getState()).toMatchObject({
      button: { name: 'PTT-Z', reportsRelease: true },
      connection: 'connected',
    });
  });

  test('it reconnects when it is back in range, with timers frozen', async () => {
    const { clock, bluetooth, getState, pairButton } = await startPhone();
    await pairButton('pryme');
    clock.areTimersFrozen = true;

    bluetooth.setInRange(false);
    await clock.advanceTime(60_000);
    expect(getState().connection).toBe('connecting');
    bluetooth.setInRange(true);
    await clock.advanceTime(0);

    expect(getState().connection).toBe('connected');
  });

  test('it reconnects when Bluetooth is turned on again', async () => {
    const { clock, bluetooth, getState, pairButton } = await startPhone();
    await pairButton('pryme');

    bluetooth.setState('off');
    await clock.advanceTime(0);
    expect(getState().connection).toBe('off');
    bluetooth.setState('on');
    await clock.advanceTime(0);

    expect(getState().connection).toBe('connected');
  });

  test('a failed reconnect is retried', async () => {
    const { clock, bluetooth, getState, pairButton } = await startPhone();
    await pairButton('pryme');
    jest.spyOn(bluetooth, 'connectDevice').mockRejectedValueOnce('Connection error');

    await bluetooth.disconnectDevice('pryme');
    await clock.advanceTime(RECONNECT_DELAY_MS);

    expect(getState().connection).toBe('connected');
  });

  test('forgetting it disconnects it for good', async () => {
    const { clock, controller, bluetooth, getState, pairButton } = await startPhone();
    await pairButton('pryme');

    controller.forgetButton();
    await clock.advanceTime(2 * RECONNECT_DELAY_MS);

    expect([getState().button, bluetooth.connectedIds.size]).toEqual([null, 0]);
  });
});

describe('teaching a key', () => {
  test('a key that is held reports release', async () => {
    const { getState, teachKey } = await startPhone();

    await teachKey('Enter');

    expect(getState().button).toEqual({ id: 'Enter', kind: 'hidKeyboard', name: 'Enter', reportsRelease: true });
  });

  test('a remote that releases at once is click-only', async () => {
    const { getState, teachKey } = await startPhone();

    await teachKey('Enter', 10);

    expect(getState().button?.reportsRelease).toBe(false);
  });

  test('Android’s Back key is not taught', async () => {
    const { getState, teachKey } = await startPhone();

    await teachKey('4');

    expect(getState().button).toBeNull();
  });

  test('a media key is received outside a call, and the audio is given back afterwards', async () => {
    const { clock, phone, controller, getState } = await startPhone();
    const { audio, mediaKeys } = phone.services;
    controller.startTeaching();
    await clock.advanceTime(0);

    mediaKeys.pressKey('MediaPlayPause');
    await clock.advanceTime(0);

    expect(getState().button?.id).toBe('MediaPlayPause');
    expect([audio.isRunning, mediaKeys.isListening]).toEqual([false, false]);
  });
});
