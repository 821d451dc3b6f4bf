import { calculateMeanSquare } from '@/voice/samples';

import { CAMERA_START_DELAY_MS, decodeVideo } from '../../dev/fakes/camera';
import { countCues } from '../../dev/fakes/countCues';
import type { FakeServices } from '../../dev/fakes/services';
import { EARPHONES, startTestCall, TestWorld, type TestPhone } from '../../dev/fakes/testCall';
import { createTone, MARKER_FREQUENCIES_HZ, measureToneDurationMs } from '../../dev/fakes/testVoice';
import { RESERVED_BYTE_COUNT } from './Recorder';

const [HOST_MARKER_HZ, GUEST_MARKER_HZ] = MARKER_FREQUENCIES_HZ;
const CLIP_DURATION_MS = 2000;

/** The host is in a call with one guest, and about to record. */
async function startCall(prepareServices?: (services: FakeServices) => void) {
  const { clock, world, code, phones } = await startTestCall([
    { name: 'Host', route: EARPHONES, prepareServices },
    { name: 'Guest', route: EARPHONES },
  ]);
  const [host, guest] = phones;
  const { recorder, library } = host.runtime.camera;
  await clock.advanceTime(1000);

  async function startRecording(durationMs = CLIP_DURATION_MS) {
    recorder.startRecording(host.services.videoCamera);
    await clock.advanceTime(CAMERA_START_DELAY_MS + durationMs);
  }

  async function stopRecording() {
    recorder.stopRecording('user');
    await clock.advanceTime(0);
  }

  async function recordClip() {
    await startRecording();
    await stopRecording();
  }

  return { clock, world, code, host, guest, recorder, library, startRecording, stopRecording, recordClip };
}

function getRecordings(phone: TestPhone) {
  return phone.runtime.camera.library.store.getState().recordings;
}

function getNotice(phone: TestPhone) {
  return phone.runtime.camera.notices.getState().notice;
}

function readClip(phone: TestPhone) {
  return decodeVideo(phone.services.recordingFiles, getRecordings(phone)[0].uri);
}

function measureRecordedMs(phone: TestPhone, markerHz: number): number {
  return measureToneDurationMs(readClip(phone).audio, markerHz);
}

/** Starts the app again from a copy of what `phone` has on disk at this moment. */
async function relaunchApp({ services }: TestPhone): Promise<TestPhone> {
  const world = new TestWorld();
  const phone = await world.addPhone({
    name: 'Host',
    prepareServices({ storage, recordingFiles }) {
      services.storage.items.forEach((value, key) => storage.items.set(key, value));
      services.recordingFiles.bytesByUri.forEach((bytes, uri) => recordingFiles.bytesByUri.set(uri, bytes));
    },
  });
  await world.clock.advanceTime(0);
  return phone;
}

describe('the audio of a clip', () => {
  test('holds the own microphone and the members’ voices', async () => {
    const { host, guest, recordClip } = await startCall();
    host.setSpeaking(true);
    guest.setSpeaking(true);
    await recordClip();
    expect(measureRecordedMs(host, HOST_MARKER_HZ)).toBeGreaterThan(1900);
    expect(measureRecordedMs(host, GUEST_MARKER_HZ)).toBeGreaterThan(1900);
  });

  test('holds no member’s voice when the default in Settings is off', async () => {
    const { host, guest, recordClip } = await startCall();
    host.runtime.camera.settings.setState({ includeVoicesByDefault: false });
    guest.setSpeaking(true);
    await recordClip();
    expect(measureRecordedMs(host, GUEST_MARKER_HZ)).toBe(0);
    expect(getRecordings(host)[0].includeVoices).toBe(false);
  });

  test('holds the voices from the moment they are switched on', async () => {
    const { clock, host, guest, recorder, startRecording, stopRecording } = await startCall();
    recorder.setIncludeVoices(false);
    guest.setSpeaking(true);
    await startRecording();
    recorder.setIncludeVoices(true);
    await clock.advanceTime(1000);
    await stopRecording();
    expect(measureRecordedMs(host, GUEST_MARKER_HZ)).toBeCloseTo(1000, -2);
    expect(getRecordings(host)[0].includeVoices).toBe(true);
  });

  test('holds the own microphone while it is muted in the call', async () => {
    const { host, guest, recordClip } = await startCall();
    host.call.toggleMute();
    host.setSpeaking(true);
    await recordClip();
    expect(measureRecordedMs(host, HOST_MARKER_HZ)).toBeGreaterThan(1900);
    expect(guest.measureHeardMs(host)).toBe(0);
  });

  test('holds the voices when the microphone is denied', async () => {
    const { host, guest, recordClip } = await startCall(
      ({ permissions }) => (permissions.statuses.microphone = 'blocked'),
    );
    guest.setSpeaking(true);
    await recordClip();
    expect(measureRecordedMs(host, GUEST_MARKER_HZ)).toBeGreaterThan(1900);
  });

  test('holds no cue', async () => {
    const { clock, host, startRecording, stopRecording } = await startCall();
    await startRecording();
    host.call.toggleMute();
    await clock.advanceTime(1000);
    await stopRecording();
    expect(readClip(host).audio).toHaveLength(3000 * 16);
    expect(calculateMeanSquare(readClip(host).audio)).toBe(0);
  });

  test('is in sync with a video that started late', async () => {
    const { clock, host, startRecording, stopRecording } = await startCall();
    await startRecording(1000);
    host.services.audio.microphoneSignal = createTone(HOST_MARKER_HZ);
    await clock.advanceTime(1000);
    await stopRecording();
    const toneStartMs = readClip(host).audio.findIndex((sample) => sample !== 0) / 16;
    expect(Math.abs(toneStartMs - 1000)).toBeLessThanOrEqual(20);
  });
});

describe('the room', () => {
  test('hears the start cue and the stop cue once on every phone', async () => {
    const { clock, host, guest, recordClip } = await startCall();
    await recordClip();
    await clock.advanceTime(1000);
    for (const { services } of [host, guest]) {
      const playback = services.audio.getPlayback();
      expect([countCues(playback, 'recordingStart'), countCues(playback, 'recordingStop')]).toEqual([1, 1]);
    }
  });

  test('gives the cue and the mark to someone who joins during a recording', async () => {
    const { clock, world, code, host, startRecording } = await startCall();
    await startRecording();
    const lateGuest = await world.addPhone({ name: 'Late guest' });
    await world.joinRoom(lateGuest, code);
    await clock.advanceTime(1500);
    expect(countCues(lateGuest.services.audio.getPlayback(), 'recordingStart')).toBe(1);
    expect(lateGuest.findMember(host)?.recording).toBe(true);
  });
});

describe('a recording that ends early is saved with its sound, and the notice says why', () => {
  test.each<[string, (phone: TestPhone) => void]>([
    ['callEnded', (phone) => phone.call.leaveCall()],
    ['background', ({ services }) => services.appState.setForeground(false)],
    ['interruption', ({ services }) => services.audio.setInterrupted(true)],
    ['outOfMinutes', (phone) => phone.call.suspendAudio('outOfMinutes')],
    ['cameraStopped', ({ services }) => services.videoCamera.failRecording()],
  ])('%s', async (stopReason, endRecording) => {
    const { clock, host, startRecording } = await startCall(
      ({ photoLibrary }) => (photoLibrary.permission = 'granted'),
    );
    host.setSpeaking(true);
    await startRecording();
    endRecording(host);
    await clock.advanceTime(0);

    expect(getNotice(host)).toEqual({ stopReason, outcome: 'savedToLibrary' });
    expect(measureRecordedMs(host, HOST_MARKER_HZ)).toBeGreaterThan(1900);
    expect(host.call.isRecording).toBe(false);
  });

  test('appTerminated', async () => {
    const { host, startRecording } = await startCall();
    host.setSpeaking(true);
    await startRecording();
    const relaunched = await relaunchApp(host);

    expect(getNotice(relaunched)).toEqual({ stopReason: 'appTerminated', outcome: 'savedToLibrary' });
    expect(readClip(relaunched).durationMs).toBe(CLIP_DURATION_MS);
    expect(measureRecordedMs(relaunched, HOST_MARKER_HZ)).toBeGreaterThan(1400);
  });
});

describe('storage', () => {
  test('a recording does not start on an almost full phone', async () => {
    const { host, guest, startRecording } = await startCall();
    host.services.recordingFiles.capacityByteCount = RESERVED_BYTE_COUNT;
    await startRecording();
    expect(getNotice(host)).toEqual({ stopReason: 'storageFull', outcome: 'nothingRecorded' });
    expect(guest.findMember(host)?.recording).toBe(false);
  });

  test('a recording stops while the mixed copy still fits', async () => {
    const { clock, host, startRecording } = await startCall();
    await startRecording();
    host.services.recordingFiles.capacityByteCount /= 2;
    await clock.advanceTime(2000);
    expect(getNotice(host)).toEqual({ stopReason: 'storageFull', outcome: 'savedToLibrary' });
  });

  test('a disk that fills at once keeps the video and the call', async () => {
    const { clock, world, host, guest, startRecording } = await startCall();
    await startRecording();
    host.services.recordingFiles.capacityByteCount = 0;
    await clock.advanceTime(600);

    expect(getNotice(host)).toEqual({ stopReason: 'storageFull', outcome: 'mixFailed' });
    expect(readClip(host).durationMs).toBeGreaterThanOrEqual(CLIP_DURATION_MS);
    expect(await world.measureSpeechMs(guest, host)).toBeGreaterThan(300);
  });

  test('a finished clip leaves only itself and its thumbnail', async () => {
    const { host, recordClip } = await startCall();
    await recordClip();
    const [{ uri }] = getRecordings(host);
    expect([...host.services.recordingFiles.bytesByUri.keys()].sort()).toEqual([uri.replace('.mp4', '.jpg'), uri]);
  });

  test('deleting a recording frees all of its files', async () => {
    const { host, library, recordClip } = await startCall(({ videoEditor }) => (videoEditor.isMixFailing = true));
    await recordClip();
    library.deleteRecording(getRecordings(host)[0].id);
    expect(host.services.recordingFiles.bytesByUri.size).toBe(0);
  });
});

describe('finishing a clip', () => {
  test('a failed mix is completed at the next launch', async () => {
    const { host, recordClip } = await startCall(({ videoEditor }) => (videoEditor.isMixFailing = true));
    host.setSpeaking(true);
    await recordClip();
    expect(getNotice(host)?.outcome).toBe('mixFailed');

    const relaunched = await relaunchApp(host);
    expect(getRecordings(relaunched)).toMatchObject([{ status: 'ready', savedToLibrary: true, durationS: 2 }]);
    expect(measureRecordedMs(relaunched, HOST_MARKER_HZ)).toBeGreaterThan(1900);
  });

  test('a stop before the camera has started still ends the recording', async () => {
    const { clock, host, recorder } = await startCall();
    recorder.startRecording(host.services.videoCamera);
    recorder.stopRecording('user');
    await clock.advanceTime(1000);
    expect(recorder.store.getState().phase).toBe('idle');
  });

  test('the wait for a camera that never reports its file times out, and the file is recovered', async () => {
    const { clock, host, recorder, startRecording, stopRecording } = await startCall();
    host.services.videoCamera.stopRecording = () => {};
    await startRecording();
    await stopRecording();
    await clock.advanceTime(11_000);
    expect(recorder.store.getState().phase).toBe('idle');
    expect(getNotice(host)?.outcome).toBe('savedToLibrary');
  });

  test('a camera that writes nothing leaves no entry', async () => {
    const { clock, host, recorder } = await startCall();
    recorder.startRecording({ recordVideo: () => Promise.reject(new Error('not ready')), stopRecording: () => {} });
    await clock.advanceTime(0);
    expect(getNotice(host)).toEqual({ stopReason: 'cameraStopped', outcome: 'nothingRecorded' });
    expect(getRecordings(host)).toEqual([]);
  });

  test.each<[string, (services: FakeServices) => void]>([
    ['is refused', ({ photoLibrary }) => (photoLibrary.permission = 'blocked')],
    ['fails', ({ photoLibrary }) => (photoLibrary.isSaveFailing = true)],
  ])('the clip stays in the app when the photo library %s', async (_condition, prepareServices) => {
    const { host, recordClip } = await startCall(prepareServices);
    await recordClip();
    expect(getNotice(host)?.outcome).toBe('keptInApp');
    expect(getRecordings(host)).toMatchObject([{ status: 'ready', savedToLibrary: false }]);
  });

  test('the photo library permission is not requested while the phone is locked', async () => {
    const { clock, host, startRecording } = await startCall();
    await startRecording();
    host.services.appState.setForeground(false);
    await clock.advanceTime(0);
    expect(host.services.photoLibrary.permission).toBe('undetermined');
    expect(getNotice(host)?.outcome).toBe('keptInApp');
  });
});
