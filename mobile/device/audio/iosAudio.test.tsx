import { nativeAudio } from '../../../dev/jest/libraryMocks/audio';

import { NativeModules } from 'react-native';

import type { AudioRoute } from '@/services/audio';

import { flushPromises } from '../../../dev/fakes/FakeClock';
import { createIosAudioSession } from './iosAudioSession';
import { NativeAudioDevice } from './NativeAudioDevice';

const AIRPODS = { id: 'AC:90:85:00:00:01-tsco', name: 'AirPods Pro', category: 'BluetoothHFP' };

function createDevice() {
  nativeAudio.reset();
  const device = new NativeAudioDevice(createIosAudioSession());
  let blockCount = 0;
  const callbacks = { onCapture: jest.fn(), renderPlayback: (output: Float32Array) => (output[0] += ++blockCount) };
  const routes: AudioRoute[] = [];
  device.subscribeToRoute((route) => routes.push(route));
  const startAudio = (isCaptureEnabled = true) => device.startAudio(callbacks, { isCaptureEnabled });
  return { device, callbacks, routes, startAudio };
}

async function changeOutput(output: typeof AIRPODS) {
  nativeAudio.outputs = [output];
  nativeAudio.emitEvent('routeChange', { reason: 'NewDeviceAvailable' });
  await flushPromises();
}

const getEnqueuedMarkers = () => nativeAudio.enqueuedBlocks.map((block) => block[0]);

test('a call uses the voice chat session', async () => {
  await createDevice().startAudio();

  const [category, mode] = NativeModules.AudioAPIModule.setAudioSessionOptions.mock.lastCall;
  expect([category, mode, nativeAudio.openRecorderCount]).toEqual(['playAndRecord', 'voiceChat', 1]);
});

test('a listen-only call opens no recorder', async () => {
  await createDevice().startAudio(false);

  const [category] = NativeModules.AudioAPIModule.setAudioSessionOptions.mock.lastCall;
  expect([category, nativeAudio.openRecorderCount, nativeAudio.openContextCount]).toEqual(['playback', 0, 1]);
});

test('captured samples arrive with the rate of their buffer', async () => {
  const { callbacks, startAudio } = createDevice();
  await startAudio();

  nativeAudio.emitCapture(Float32Array.of(0.5, -0.5), 24_000);

  expect(callbacks.onCapture).toHaveBeenCalledWith(Float32Array.of(0.5, -0.5), 24_000);
});

test('each played buffer is replaced by the next block, rendered into silence', async () => {
  await createDevice().startAudio();

  nativeAudio.emitEvent('bufferEnded', { bufferId: '0', isLastBufferInQueue: false });

  expect(getEnqueuedMarkers()).toEqual([1, 2, 3, 4, 5]);
});

test('the playback queue regains its depth after a dropped event', async () => {
  await createDevice().startAudio();

  nativeAudio.emitEvent('bufferEnded', { bufferId: '1', isLastBufferInQueue: false });

  expect(getEnqueuedMarkers()).toEqual([1, 2, 3, 4, 5, 6]);
});

test.each([
  ['BluetoothHFP', 'earphones'],
  ['BluetoothA2DPOutput', 'earphones'],
  ['Headphones', 'earphones'],
  ['USBAudio', 'earphones'],
  ['CarAudio', 'external'],
  ['AirPlay', 'external'],
  ['Receiver', 'speaker'],
])('the %s port is a route of kind %s', async (category, expectedKind) => {
  const { device, startAudio } = createDevice();
  nativeAudio.outputs = [{ ...AIRPODS, category }];

  await startAudio();

  expect(device.getRoute().kind).toBe(expectedKind);
});

test('a route change is reported once', async () => {
  const { routes, startAudio } = createDevice();
  await startAudio();

  await changeOutput(AIRPODS);
  await changeOutput(AIRPODS);

  expect(routes).toEqual([{ kind: 'earphones', name: 'AirPods Pro' }]);
});

test('an interruption is reported, and the routes of the phone call are not', async () => {
  const { device, routes, startAudio } = createDevice();
  const listener = jest.fn();
  device.subscribeToInterruptions(listener);
  await startAudio();

  nativeAudio.emitEvent('interruption', { type: 'began', shouldResume: false });
  await changeOutput(AIRPODS);
  nativeAudio.emitEvent('interruption', { type: 'ended', shouldResume: true });

  expect(listener.mock.calls).toEqual([[true], [false]]);
  expect(routes).toEqual([]);
});

test('a refused start can be retried with a restart', async () => {
  const { device, startAudio } = createDevice();
  nativeAudio.isSessionRefused = true;
  await expect(startAudio()).rejects.toThrow();

  nativeAudio.isSessionRefused = false;
  await device.restartAudio();

  expect(nativeAudio).toMatchObject({ openRecorderCount: 1, openContextCount: 1 });
});

test('a restart replaces the streams', async () => {
  const { device, callbacks, startAudio } = createDevice();
  await startAudio();

  await device.restartAudio();
  nativeAudio.emitCapture(Float32Array.of(1), 16_000);

  expect(nativeAudio).toMatchObject({ openRecorderCount: 1, openContextCount: 1 });
  expect(callbacks.onCapture).toHaveBeenCalledTimes(1);
});

test('a stop during a start leaves the microphone closed', async () => {
  const { device, startAudio } = createDevice();

  const start = startAudio();
  await Promise.resolve();
  await Promise.all([start, device.stopAudio()]);

  expect(nativeAudio).toMatchObject({ openRecorderCount: 0, openContextCount: 0, isSessionActive: false });
});

test('a headset that connects after the stop does not reopen the microphone', async () => {
  const { device, startAudio } = createDevice();
  await startAudio();
  await device.stopAudio();

  await changeOutput(AIRPODS);
  await device.restartAudio();

  expect(nativeAudio).toMatchObject({ openRecorderCount: 0, openContextCount: 0, isSessionActive: false });
});

test('a stop leaves a session that a video player can use', async () => {
  const { device, startAudio } = createDevice();
  await startAudio();

  await device.stopAudio();

  const [category, , options] = NativeModules.AudioAPIModule.setAudioSessionOptions.mock.lastCall;
  expect([category, options]).toEqual(['playback', []]);
});
