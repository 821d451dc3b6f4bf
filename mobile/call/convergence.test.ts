import * as fc from 'fast-check';

import { getDeclaredState, type CallState } from '@/stores/callState';

import { EARPHONES, SPEAKER, startTestCall, type TestPhone, type TestWorld } from '../../dev/fakes/testCall';

const SETTLE_MS = 12_000;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 6, endOnFailure: true };

const ACTIONS = {
  toggleMute: ({ call }) => call.toggleMute(),
  muteAll: ({ call }) => call.muteAll(),
  pressTalk: ({ call }) => call.pressTalk(),
  releaseTalk: ({ call }) => call.releaseTalk(),
  toggleRecording: ({ call }) => call.setRecording(!call.isRecording),
  startHold: ({ call }) => call.phase !== 'idle' && call.suspendAudio('interruption'),
  endHold: ({ call }) => void call.resumeAudio('interruption'),
  connectEarphones: ({ services }) => services.audio.setRoute(EARPHONES),
  removeEarphones: ({ services }) => services.audio.setRoute(SPEAKER),
  leaveCall: ({ call }) => call.leaveCall(),
  joinRoom: ({ call, name }, { server }) => void call.joinRoom([...server.rooms.keys()][0], name),
  loseSignal: ({ services }) => services.network.setSignal(false),
  regainSignal: ({ services }) => services.network.setSignal(true),
  slowLink: ({ link }) => link.setRoundTripMs(900),
  stallSockets: ({ link }) => link.sockets.forEach((socket) => socket.stallTraffic()),
  releaseSockets: ({ link }) => link.sockets.forEach((socket) => socket.releaseTraffic()),
  restartServer: (_phone, { server }) => server.restartServer(),
} satisfies Record<string, (phone: TestPhone, world: TestWorld) => unknown>;

type ActionName = keyof typeof ACTIONS;

const stepLists = fc.array(
  fc.record({
    phoneIndex: fc.nat(2),
    action: fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])),
    waitMs: fc.constantFrom(0, 0, 0, 40, 40, 150, 500, 3200),
  }),
  { minLength: 40, maxLength: 40 },
);

async function startTrio() {
  const call = await startTestCall([
    { name: 'Host', route: EARPHONES },
    { name: 'Guest', route: EARPHONES },
    { name: 'Push' },
  ]);
  call.phones.forEach(({ link }) => link.setRoundTripMs(100));
  return call;
}

test("after any actions and network faults, every phone shows each member's own state", () =>
  fc.assert(
    fc.asyncProperty(stepLists, async (steps) => {
      const { world, clock, phones } = await startTrio();
      for (const { phoneIndex, action, waitMs } of steps) {
        ACTIONS[action](phones[phoneIndex], world);
        await clock.advanceTime(waitMs);
      }

      for (const phone of phones) {
        phone.link.setRoundTripMs(100);
        ACTIONS.regainSignal(phone);
        ACTIONS.releaseSockets(phone);
        ACTIONS.joinRoom(phone, world);
      }
      await clock.advanceTime(SETTLE_MS);

      const expected = phones.map(({ call }) => ({ ...getDeclaredState(call), connection: 'connected' }));
      for (const viewer of phones) {
        expect(phones.map((phone) => viewer.findMember(phone))).toMatchObject(expected);
        expect(viewer.services.loggedErrors).toEqual([]);
      }
    }),
    PROPERTY_OPTIONS,
  ));

/** A suspension keeps this true, and a join in progress counts because it opens the microphone with earphones. */
function isMicrophoneOpen({ phase, muteState, pttHeld }: CallState): boolean {
  return phase === 'joining' || muteState === 'open' || pttHeld;
}

test('a closed microphone produces no voice until its own user opens it', () =>
  fc.assert(
    fc.asyncProperty(stepLists, async (steps) => {
      const { world, clock, phones } = await startTrio();
      const transmittingPhones = new Set<TestPhone>();
      for (const phone of phones) {
        phone.setSpeaking(true);
        phone.runtime.call.subscribe('voiceProduced', () => transmittingPhones.add(phone));
      }

      for (const { phoneIndex, action, waitMs } of steps) {
        const actor = phones[phoneIndex];
        const isOpeningAction = action === 'toggleMute' || action === 'pressTalk' || action === 'joinRoom';
        const closedPhones = phones.filter(
          (phone) => !isMicrophoneOpen(phone.call) && !(phone === actor && isOpeningAction),
        );
        transmittingPhones.clear();

        ACTIONS[action](actor, world);
        await clock.advanceTime(waitMs);

        const leakingPhones = closedPhones.filter(
          (phone) => transmittingPhones.has(phone) || isMicrophoneOpen(phone.call),
        );
        expect(leakingPhones.map(({ name }) => name)).toEqual([]);
      }
    }),
    PROPERTY_OPTIONS,
  ));
