import type { Cue } from '@/voice/cues';

import { countCues } from '../../dev/fakes/countCues';
import { EARPHONES, startTestCall, type TestPhone } from '../../dev/fakes/testCall';
import { findCues } from './callCues';

function recordCues(phone: TestPhone): Cue[] {
  const cues: Cue[] = [];
  phone.runtime.call.store.subscribe((next, previous) => cues.push(...findCues(previous, next)));
  return cues;
}

async function startPair() {
  const call = await startTestCall([{ name: 'Host', route: EARPHONES }, { name: 'Guest' }]);
  const [host, guest] = call.phones;
  return { ...call, host, guest };
}

test('a join is audible on a phone that is already in the room', async () => {
  const { world, clock, host, code } = await startPair();
  await clock.advanceTime(2000);
  host.services.audio.clearPlayback();

  await world.joinRoom(await world.addPhone({ name: 'Third' }), code);
  await clock.advanceTime(300);

  expect(Math.max(...host.services.audio.getPlayback())).toBeGreaterThan(0.05);
});

test('mute and unmute each have a cue and a haptic', async () => {
  const { host } = await startPair();
  const cues = recordCues(host);

  host.call.toggleMute();
  host.call.toggleMute();

  expect(cues).toEqual(['mute', 'unmute']);
  expect(host.services.haptics.playedKinds).toEqual(['medium', 'light']);
});

test('a dropout is announced to its own phone only', async () => {
  const { clock, host, guest } = await startPair();
  const [hostCues, guestCues] = [recordCues(host), recordCues(guest)];

  guest.services.network.setSignal(false);
  await clock.advanceTime(12_000);
  guest.services.network.setSignal(true);
  await clock.advanceTime(100);

  expect(guestCues).toEqual(['signalLost', 'signalRestored']);
  expect(hostCues).toEqual([]);
});

test("a recording's start and stop play once on every phone, the recorder's too", async () => {
  const { clock, phones, guest } = await startPair();
  const cueLists = phones.map(recordCues);

  for (const isRecording of [true, false]) {
    guest.call.setRecording(isRecording);
    await clock.advanceTime(100);
  }

  expect(cueLists).toEqual(Array(2).fill(['recordingStart', 'recordingStop']));
});

test('someone who joins during a recording hears its cue', async () => {
  const { world, guest, code } = await startPair();
  guest.call.setRecording(true);
  const late = await world.addPhone({ name: 'Late' });
  const cues = recordCues(late);

  await world.joinRoom(late, code);

  expect(cues).toEqual(['memberJoined', 'recordingStart']);
});

test('a recording that starts during an interruption is announced after it', async () => {
  const { clock, host, guest } = await startPair();
  await clock.advanceTime(2000);
  host.call.suspendAudio('interruption');
  guest.call.setRecording(true);
  await clock.advanceTime(2000);
  host.services.audio.clearPlayback();

  await host.call.resumeAudio('interruption');
  await clock.advanceTime(300);

  expect(Math.max(...host.services.audio.getPlayback())).toBeGreaterThan(0.05);
});

test('a recorder who leaves ends the recording', async () => {
  const { clock, host, guest } = await startPair();
  guest.call.setRecording(true);
  await clock.advanceTime(0);
  const cues = recordCues(host);

  guest.call.leaveCall();
  await clock.advanceTime(0);

  expect(cues).toEqual(['recordingStop', 'memberLeft']);
});

describe('a call that the host ends for a member', () => {
  async function removeGuest() {
    const call = await startPair();
    await call.clock.advanceTime(2000);
    call.guest.services.audio.clearPlayback();
    call.host.call.removeMember(call.host.findMember(call.guest)!.id);
    await call.clock.advanceTime(0);
    return call;
  }

  test('plays the whole closing cue', async () => {
    const { clock, guest } = await removeGuest();

    await clock.advanceTime(2000);

    expect(countCues(guest.services.audio.getPlayback(), 'callEnded')).toBe(1);
  });

  test('releases the audio device after the cue', async () => {
    const { clock, guest } = await removeGuest();

    await clock.advanceTime(2000);

    expect(guest.services.audio.isRunning).toBe(false);
  });

  test('releases the audio device at once during an interruption', async () => {
    const { clock, host, guest } = await startPair();
    guest.call.suspendAudio('interruption');

    host.call.removeMember(host.findMember(guest)!.id);
    await clock.advanceTime(0);

    expect(guest.services.audio.isRunning).toBe(false);
  });

  test('does not stop the audio of a call that starts during the cue', async () => {
    const { clock, guest } = await removeGuest();

    void guest.call.createRoom('Guest');
    await clock.advanceTime(3000);

    expect(guest.services.audio.isRunning).toBe(true);
  });
});
