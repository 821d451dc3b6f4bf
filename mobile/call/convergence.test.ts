import * as fc from 'fast-check';

import { getDeclaredState } from '@/stores/callState';

import { EARPHONES, SPEAKER, startTestCall, type TestPhone } from '../../dev/fakes/testCall';

const SETTLE_MS = 8000;

const ACTIONS: Record<string, (phone: TestPhone) => unknown> = {
  toggleMute: ({ call }) => call.toggleMute(),
  muteAll: ({ call }) => call.muteAll(),
  pressTalk: ({ call }) => call.pressTalk(),
  releaseTalk: ({ call }) => call.releaseTalk(),
  toggleRecording: ({ call }) => call.setRecording(!call.isRecording),
  startHold: ({ call }) => call.suspend('interruption'),
  endHold: ({ call }) => call.resume('interruption'),
  connectEarphones: ({ services }) => services.audio.setRoute(EARPHONES),
  removeEarphones: ({ services }) => services.audio.setRoute(SPEAKER),
  loseSignal: ({ services }) => services.network.setSignal(false),
  regainSignal: ({ services }) => services.network.setSignal(true),
  slowLink: ({ link }) => link.setRoundTripMs(900),
  stallSockets: ({ link }) => link.sockets.forEach((socket) => socket.stallTraffic()),
  releaseSockets: ({ link }) => link.sockets.forEach((socket) => socket.releaseTraffic()),
};

const steps = fc.array(
  fc.record({
    phoneIndex: fc.nat(1),
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    waitMs: fc.constantFrom(0, 0, 40, 150, 500, 3200),
  }),
  { minLength: 25, maxLength: 25 },
);

test("after any actions and network faults, every phone shows each member's own state", () =>
  fc.assert(
    fc.asyncProperty(steps, async (generatedSteps) => {
      const { clock, phones } = await startTestCall([{ name: 'Host', route: EARPHONES }, { name: 'Guest' }]);
      phones.forEach(({ link }) => link.setRoundTripMs(100));
      for (const { phoneIndex, action, waitMs } of generatedSteps) {
        await ACTIONS[action](phones[phoneIndex]);
        await clock.advanceTime(waitMs);
      }

      for (const phone of phones) {
        phone.link.setRoundTripMs(100);
        ACTIONS.regainSignal(phone);
        ACTIONS.releaseSockets(phone);
      }
      await clock.advanceTime(SETTLE_MS);

      const expected = phones.map(({ call }) => ({ ...getDeclaredState(call), connection: 'connected' }));
      for (const phone of phones) {
        expect(phone.call.members).toMatchObject(expected);
        expect(phone.services.loggedErrors).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 10, endOnFailure: true },
  ));
