import { nativeAudio } from '../../../dev/jest/libraryMocks/audio';
import '../../../dev/jest/libraryMocks/core';
import {
  nativeBle,
  nativeEvents,
  nativeKeys,
  nativeNotifee,
  nativeWidgets,
} from '../../../dev/jest/libraryMocks/pocket';

import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { render } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { flushPromises } from '../../../dev/fakes/FakeClock';
import { OPEN_STATUS } from '../../../dev/jest/liveStatusContent';
import { createDevicePocketServices } from '.';

function createServices() {
  jest.clearAllMocks();
  nativeAudio.reset();
  nativeEvents.removeAllListeners();
  nativeWidgets.activities.clear();
  nativeWidgets.areActivitiesEnabled = true;
  nativeBle.state = 'on';
  AppState.currentState = 'active';
  return createDevicePocketServices();
}

/** Evaluates the layout as the widget extension does: from its source text, with only @expo/ui in scope. */
function renderBannerJson(environment: object): string {
  const createNode = (_type: unknown, props: object) => props;
  const scope = { ...swiftUi, ...modifiers, _jsx: createNode, _jsxs: createNode };
  const renderLayout = new Function(...Object.keys(scope), `return ${nativeWidgets.layoutSource}`)(
    ...Object.values(scope),
  );
  const [activity] = nativeWidgets.activities;
  return JSON.stringify(renderLayout(JSON.parse(activity.propsJson), environment).banner);
}

describe('Live Activity', () => {
  test('it displays the status and a button for each action', async () => {
    await createServices().liveStatus.showStatus(OPEN_STATUS);

    const bannerJson = renderBannerJson({ isStale: false });

    for (const expected of ['Mic on', '2 people · Connected', 'mic.fill', '"target":"mute"', '"target":"leave"']) {
      expect(bannerJson).toContain(expected);
    }
  });

  test('once stale it displays neither the old state nor its buttons', async () => {
    await createServices().liveStatus.showStatus(OPEN_STATUS);

    const bannerJson = renderBannerJson({ isStale: true });

    expect(bannerJson).toContain(OPEN_STATUS.staleTitle);
    expect(bannerJson).not.toMatch(/Mic on|mic\.fill|"target"/);
  });

  test('an update in the background changes the running activity and its stale date', async () => {
    const { liveStatus } = createServices();
    await liveStatus.showStatus(OPEN_STATUS);
    AppState.currentState = 'background';
    const updateTimeMs = Date.now();

    await liveStatus.showStatus({ ...OPEN_STATUS, microphone: 'muted', title: 'Muted', staleAfterMs: 900_000 });

    expect(nativeWidgets.activities.size).toBe(1);
    expect(renderBannerJson({})).toContain('mic.slash.fill');
    expect([...nativeWidgets.activities][0].staleTimeMs).toBeGreaterThanOrEqual(updateTimeMs + 900_000);
  });

  test('hiding ends an activity that an earlier process started', async () => {
    await createServices().liveStatus.showStatus(OPEN_STATUS);

    await createDevicePocketServices().liveStatus.hideStatus();

    expect(nativeWidgets.activities.size).toBe(0);
  });

  test('Live Activities turned off in the system settings is no error', async () => {
    const { liveStatus } = createServices();
    nativeWidgets.areActivitiesEnabled = false;

    await expect(liveStatus.showStatus(OPEN_STATUS)).resolves.toBeUndefined();
  });

  test('a button reports its action', () => {
    const listener = jest.fn();
    createServices().liveStatus.subscribeToActions(listener);

    nativeEvents.emit('onExpoWidgetsUserInteraction', {
      source: 'activity-id',
      target: 'leave',
      timestamp: 1,
      type: 'ExpoWidgetsUserInteraction',
    });

    expect(listener.mock.calls).toEqual([['leave']]);
  });
});

test('a delayed reopen notice is scheduled with the system', async () => {
  const requestTimeMs = Date.now();

  await createServices().reopenNotice.showNotice({ title: 'On hold', message: 'Open', channelName: 'Hold' }, 60_000);

  const [notification, trigger] = nativeNotifee.createTriggerNotification.mock.lastCall;
  expect(notification).toMatchObject({ id: 'reopen', title: 'On hold', body: 'Open' });
  expect(trigger.timestamp).toBeGreaterThanOrEqual(requestTimeMs + 60_000);
});

describe('Bluetooth', () => {
  test('starting waits for the answer to the permission prompt', async () => {
    const { bluetooth } = createServices();
    nativeBle.state = 'unknown';

    const state = bluetooth.startAdapter({ canPrompt: true });
    await flushPromises();
    nativeEvents.emit('onDidUpdateState', { state: 'unauthorized' });

    expect(await state).toBe('denied');
  });

  test('the central manager is created once', async () => {
    const { bluetooth } = createServices();

    await bluetooth.startAdapter({ canPrompt: true });
    await bluetooth.startAdapter({ canPrompt: false });

    expect(nativeBle.start).toHaveBeenCalledTimes(1);
  });

  test('a scan reports only connectable devices that have a name', async () => {
    const listener = jest.fn();
    await createServices().bluetooth.startScan(listener);

    for (const peripheral of [
      { id: 'A', rssi: -50, advertising: { isConnectable: true, localName: 'iTAG   ', serviceUUIDs: ['ffe0'] } },
      { id: 'B', rssi: -50, advertising: { isConnectable: true } },
      { id: 'C', rssi: -50, name: 'Beacon', advertising: { isConnectable: false } },
    ]) {
      nativeEvents.emit('onDiscoverPeripheral', peripheral);
    }

    expect(listener.mock.calls).toEqual([[{ id: 'A', name: 'iTAG', advertisedServiceUuids: ['FFE0'] }]]);
  });
});

describe('keys', () => {
  test('play and pause are one media key', () => {
    const listener = jest.fn();
    createServices().mediaKeys.subscribeToKeys(listener);

    for (const command of ['Play', 'Pause', 'NextTrack']) nativeAudio.emitEvent(`playbackNotification${command}`);

    expect(listener.mock.calls.flat()).toEqual(['MediaPlayPause', 'MediaPlayPause', 'MediaTrackNext']);
  });

  test('listening enables the media commands', async () => {
    await createServices().mediaKeys.startListening('Talk button');

    const controls = NativeModules.AudioAPIModule.showNotification.mock.calls.map((args) => args[2].control);
    expect(controls).toEqual(expect.arrayContaining(['play', 'pause', 'nextTrack', 'previousTrack']));
  });

  test('keyboard events carry the key code and tell a repeat from a press', async () => {
    const { KeyboardListener } = createServices();
    const listener = jest.fn();
    await render(<KeyboardListener onKeyEvent={listener} />);

    nativeEvents.emit('onKeyPress', { key: '40', eventType: 'press', repeat: false });
    nativeEvents.emit('onKeyPress', { key: '40', eventType: 'press', repeat: true });
    nativeEvents.emit('onKeyRelease', { key: '40', eventType: 'release', repeat: false });

    expect(listener.mock.calls.flat()).toEqual(['press', 'repeat', 'release'].map((type) => ({ code: 'Enter', type })));
  });

  test('the keyboard listener takes the focus back from a text field', async () => {
    const { KeyboardListener } = createServices();
    await render(<KeyboardListener onKeyEvent={jest.fn()} />);

    DeviceEventEmitter.emit('keyboardDidHide', {});

    expect(nativeKeys.startListening).toHaveBeenCalledTimes(2);
  });
});
