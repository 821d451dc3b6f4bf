import { androidPermissions } from '../../../dev/jest/androidPlatform';
import '../../../dev/jest/libraryMocks/audio';
import '../../../dev/jest/libraryMocks/core';
import { nativeBle, nativeEvents, nativeNotifee } from '../../../dev/jest/libraryMocks/pocket';

import { AppRegistry, AppState, DeviceEventEmitter, PermissionsAndroid } from 'react-native';

import { OPEN_STATUS } from '../../../dev/jest/liveStatusContent';

// The library registers its background handler as a headless task when it loads.
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { createDevicePocketServices } = jest.requireActual<typeof import('.')>('.');
const headlessTasks = new Map(registerHeadlessTask.mock.calls);

const MEDIA_PLAYBACK_TYPE = 2;
const MICROPHONE_TYPE = 128;
const ACTION_PRESS_EVENT = { type: 2, detail: { notification: { id: 'call' }, pressAction: { id: 'mute' } } };

function createServices() {
  jest.clearAllMocks();
  nativeEvents.removeAllListeners();
  androidPermissions.granted = new Set(['android.permission.RECORD_AUDIO']);
  androidPermissions.isPromptAccepted = true;
  AppState.currentState = 'active';
  return createDevicePocketServices();
}

const getLastNotification = () => nativeNotifee.displayNotification.mock.lastCall?.[0];

describe('ongoing notification', () => {
  test('it runs the foreground service and displays the status with its actions', async () => {
    await createServices().liveStatus.showStatus(OPEN_STATUS);

    expect(getLastNotification()).toMatchObject({
      title: 'Mic on',
      body: '2 people · Connected',
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [MEDIA_PLAYBACK_TYPE, MICROPHONE_TYPE],
        actions: [
          { title: 'Mute', pressAction: { id: 'mute' } },
          { title: 'Leave', pressAction: { id: 'leave' } },
        ],
      },
    });
  });

  test('a listen-only call runs the service without the microphone type', async () => {
    const { liveStatus } = createServices();
    androidPermissions.granted.clear();

    await liveStatus.showStatus(OPEN_STATUS);

    expect(getLastNotification().android.foregroundServiceTypes).toEqual([MEDIA_PLAYBACK_TYPE]);
  });

  test('the microphone type is not added in the background', async () => {
    const { liveStatus } = createServices();
    androidPermissions.granted.clear();
    await liveStatus.showStatus(OPEN_STATUS);
    AppState.currentState = 'background';
    androidPermissions.granted.add('android.permission.RECORD_AUDIO');

    await liveStatus.showStatus({ ...OPEN_STATUS, title: 'Muted' });

    expect(getLastNotification()).toMatchObject({
      title: 'Muted',
      android: { foregroundServiceTypes: [MEDIA_PLAYBACK_TYPE] },
    });
  });

  test('the service is not started from the background', async () => {
    const { liveStatus } = createServices();
    AppState.currentState = 'background';

    await liveStatus.showStatus(OPEN_STATUS);

    expect(getLastNotification()).toBeUndefined();
  });

  test('hiding stops the service only when it runs', async () => {
    const { liveStatus } = createServices();

    await liveStatus.hideStatus();
    await liveStatus.showStatus(OPEN_STATUS);
    await liveStatus.hideStatus();

    expect(nativeNotifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('an action pressed in the foreground is reported', () => {
    const listener = jest.fn();
    createServices().liveStatus.subscribeToActions(listener);

    DeviceEventEmitter.emit('app.notifee.notification-event', ACTION_PRESS_EVENT);

    expect(listener.mock.calls).toEqual([['mute']]);
  });

  test('an action pressed on the lock screen is reported', async () => {
    const listener = jest.fn();
    createServices().liveStatus.subscribeToActions(listener);

    await headlessTasks.get('app.notifee.notification-event')?.()(ACTION_PRESS_EVENT);

    expect(listener.mock.calls).toEqual([['mute']]);
  });
});

test('an immediate reopen notice is displayed on its own channel', async () => {
  await createServices().reopenNotice.showNotice({ title: 'On hold', message: 'Open', channelName: 'Hold' }, 0);

  expect(getLastNotification()).toMatchObject({ id: 'reopen', title: 'On hold', android: { channelId: 'reopen' } });
});

describe('Bluetooth', () => {
  test('a refused permission is the denied state', async () => {
    const { bluetooth } = createServices();
    androidPermissions.isPromptAccepted = false;

    expect(await bluetooth.startAdapter({ canPrompt: true })).toBe('denied');
  });

  test('a reconnect does not prompt', async () => {
    await createServices().bluetooth.startAdapter({ canPrompt: false });

    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  test('the transitions of the adapter are reported as off and on', () => {
    const listener = jest.fn();
    createServices().bluetooth.subscribeToState(listener);

    for (const state of ['turning_off', 'off', 'turning_on', 'on']) nativeEvents.emit('onDidUpdateState', { state });

    expect(listener.mock.calls.flat()).toEqual(['off', 'on']);
  });

  test('connecting returns the characteristics in upper case', async () => {
    const { bluetooth } = createServices();
    nativeBle.characteristics = [{ service: 'ffe0', characteristic: 'ffe1' }];

    const addresses = await bluetooth.connectDevice('FF:FF:00:00:00:01', { waitsForRange: true });

    expect(addresses).toEqual([{ serviceUuid: 'FFE0', characteristicUuid: 'FFE1' }]);
    expect(nativeBle.connect.mock.lastCall?.[1]).toEqual({ autoconnect: true });
  });

  test('a value arrives with the short form of its 16-bit UUID', () => {
    const listener = jest.fn();
    createServices().bluetooth.subscribeToValues(listener);

    nativeEvents.emit('onDidUpdateValueForCharacteristic', {
      peripheral: 'FF:FF:00:00:00:01',
      service: '0000ffe0-0000-1000-8000-00805f9b34fb',
      characteristic: '0000ffe1-0000-1000-8000-00805f9b34fb',
      value: [1],
    });

    expect(listener.mock.calls).toEqual([['FF:FF:00:00:00:01', 'FFE1', [1]]]);
  });
});
