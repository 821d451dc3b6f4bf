import { androidPermissions } from '../../../dev/jest/androidPlatform';
import { nativeAudio } from '../../../dev/jest/libraryMocks/audio';
import '../../../dev/jest/libraryMocks/core';

import { AppState, DeviceEventEmitter, NativeModules, PermissionsAndroid } from 'react-native';

import { flushPromises } from '../../../dev/fakes/FakeClock';
import { createAndroidAudioSession } from './androidAudioSession';

const { InCallManager } = NativeModules;
const HEADSET = { id: '12', name: 'Headset', category: 'Bluetooth SCO' };
const FOCUS_CODES = { GAIN: 1, LOSS: -1, LOSS_TRANSIENT: -2, LOSS_TRANSIENT_CAN_DUCK: -3 };
const AUDIO_MODES = { NORMAL: 0, RINGTONE: 1, IN_CALL: 2, IN_COMMUNICATION: 3 };

function createSession() {
  jest.clearAllMocks();
  nativeAudio.reset();
  androidPermissions.granted.clear();
  androidPermissions.isPromptAccepted = true;
  const session = createAndroidAudioSession();
  const events: (string | boolean)[] = [];
  session.subscribeToRoute(({ kind }) => events.push(kind));
  session.subscribeToInterruptions((isInterrupted) => events.push(isInterrupted));
  return { session, events, activate: () => session.activate({ isCaptureEnabled: true }) };
}

function changeFocus(change: keyof typeof FOCUS_CODES) {
  DeviceEventEmitter.emit('onAudioFocusChange', { eventText: `AUDIOFOCUS_${change}`, eventCode: FOCUS_CODES[change] });
}

function changeMode(mode: keyof typeof AUDIO_MODES) {
  DeviceEventEmitter.emit('onAudioModeChanged', { audioMode: AUDIO_MODES[mode] });
}

test('a call starts on the loudspeaker and lets the screen turn off', async () => {
  await createSession().activate();

  expect(InCallManager.start).toHaveBeenCalledWith('video', true, '');
  expect(InCallManager.setKeepScreenOn).toHaveBeenCalledWith(false);
});

test.each([
  ['Bluetooth', 'Bluetooth SCO'],
  ['LE Audio', 'Other (26)'],
])('activation waits for the voice link of a connected %s headset', async (_kind, category) => {
  const { session, activate } = createSession();
  nativeAudio.outputs = [{ ...HEADSET, category }];

  const routeAtActivation = activate().then(session.getRoute);
  await flushPromises();
  nativeAudio.emitSelectedDevice('BLUETOOTH');

  expect(await routeAtActivation).toEqual({ kind: 'earphones' });
});

test('a refused Bluetooth permission leaves the call on the loudspeaker', async () => {
  const { session, activate } = createSession();
  nativeAudio.outputs = [HEADSET];
  androidPermissions.isPromptAccepted = false;

  await activate();

  expect(session.getRoute()).toEqual({ kind: 'speaker' });
});

test('a refused Bluetooth permission is not requested again when the audio restarts', async () => {
  const { activate } = createSession();
  AppState.currentState = 'active';
  androidPermissions.isPromptAccepted = false;

  await activate();
  await activate();

  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(1);
});

test('plugging and unplugging a headset changes the route', async () => {
  const { events, activate } = createSession();
  await activate();

  nativeAudio.emitSelectedDevice('WIRED_HEADSET');
  nativeAudio.emitSelectedDevice('SPEAKER_PHONE');

  expect(events).toEqual(['earphones', 'speaker']);
});

test.each([
  ['car audio', 0x420, 'external'],
  ['loudspeaker', 0x414, 'external'],
  ['headset', 0x404, 'earphones'],
  ['hands-free', 0x408, 'earphones'],
  ['unknown', 0, 'earphones'],
])('a Bluetooth device of the %s class (%d) is the route %s', async (_name, deviceClass, expectedKind) => {
  const { events, activate } = createSession();
  await activate();

  nativeAudio.emitSelectedDevice('BLUETOOTH', deviceClass);

  expect(events).toEqual([expectedKind]);
});

test("a phone call is one interruption while another app's music holds the focus", async () => {
  const { events, activate } = createSession();
  await activate();
  changeFocus('LOSS');

  changeMode('RINGTONE');
  changeMode('IN_CALL');
  changeMode('IN_COMMUNICATION');

  expect(events).toEqual([true, false]);
});

test('an interruption lasts until both the mode and the focus have returned', async () => {
  const { events, activate } = createSession();
  await activate();
  changeFocus('LOSS_TRANSIENT');
  changeMode('IN_CALL');

  changeMode('NORMAL');
  expect(events).toEqual([true]);

  changeFocus('GAIN');
  expect(events).toEqual([true, false]);
});

test('a phone call is an interruption, and its use of the headset is no route change', async () => {
  const { events, activate } = createSession();
  nativeAudio.selectedDevice = 'BLUETOOTH';
  await activate();

  changeFocus('LOSS_TRANSIENT');
  nativeAudio.emitSelectedDevice('SPEAKER_PHONE');
  changeFocus('GAIN');
  await activate();

  expect(events).toEqual(['earphones', true, false]);
});

test.each(['LOSS', 'LOSS_TRANSIENT_CAN_DUCK'] as const)('the focus change %s is no interruption', async (change) => {
  const { events, activate } = createSession();
  await activate();

  changeFocus(change);
  changeFocus('GAIN');

  expect(events).toEqual([]);
});

test('activation during a phone call rejects without touching the route', async () => {
  const { activate } = createSession();
  nativeAudio.isSessionRefused = true;

  await expect(activate()).rejects.toThrow('AUDIOFOCUS_REQUEST_FAILED');

  expect(InCallManager.start).not.toHaveBeenCalled();
  expect(InCallManager.stop).not.toHaveBeenCalled();
});

test('deactivation gives the audio focus back', async () => {
  const { session, activate } = createSession();
  await activate();

  await session.deactivate();

  expect(nativeAudio.isSessionActive).toBe(false);
});
