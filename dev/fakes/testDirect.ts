import { FakeRadioMedium } from './FakeRadioMedium';
import { EARPHONES, startTestCall, type TestPhone, type TestPhoneOptions, type TestWorld } from './testCall';

const POLL_INTERVAL_MS = 100;
const WAIT_TIMEOUT_MS = 120_000;

export const OUT_OF_RANGE_M = 1000;

/** Advances the clock until `condition` holds. Role changes are jittered, so the time that linking takes varies. */
export async function waitUntil(world: TestWorld, condition: () => boolean): Promise<void> {
  for (let elapsedMs = 0; !condition(); elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs > WAIT_TIMEOUT_MS) throw new Error(`still false after ${WAIT_TIMEOUT_MS} ms: ${condition}`);
    await world.clock.advanceTime(POLL_INTERVAL_MS);
  }
}

export function getPeerState(phone: TestPhone, peer: TestPhone) {
  return phone.runtime.direct.live.getState().peers[peer.call.ownParticipantId ?? '']?.state ?? 'searching';
}

export function areAllLinked(phones: TestPhone[]): boolean {
  return phones.every((phone) => phones.every((peer) => peer === phone || phone.findMember(peer)?.isDirect));
}

/** Switches Direct Mode on, taps Pair wherever a phone asks, and returns the code of each pairing once. */
export async function linkPhones(world: TestWorld, phones: TestPhone[]): Promise<string[]> {
  const pairings = new Set<string>();
  for (const phone of phones) await phone.runtime.direct.controller.enableDirectMode();
  await waitUntil(world, () => {
    for (const { runtime, call } of phones) {
      for (const [participantId, peer] of Object.entries(runtime.direct.live.getState().peers)) {
        if (peer?.state !== 'unpaired') continue;
        pairings.add([call.ownParticipantId, participantId, peer.pairingCode].sort().join(' '));
        runtime.direct.controller.pairWithMember(participantId);
      }
    }
    return areAllLinked(phones);
  });
  return [...pairings];
}

export function setSignal(phones: TestPhone[], hasSignal: boolean): void {
  phones.forEach((phone) => phone.services.network.setSignal(hasSignal));
}

/** A call whose phones wear earphones and stand within radio range, with Direct Mode still off. */
export async function startNearbyCall(phoneOptions: TestPhoneOptions[]) {
  const testCall = await startTestCall(phoneOptions.map((options) => ({ route: EARPHONES, ...options })));
  const medium = new FakeRadioMedium(testCall.clock.startHardwareInterval);
  testCall.phones.forEach((phone) => medium.addRadio(phone.services.peerTransport));
  await testCall.clock.advanceTime(POLL_INTERVAL_MS);
  return { ...testCall, medium };
}

/** Three paired and linked phones, with the hub first. */
export async function startDirectCall() {
  const testCall = await startNearbyCall([{ name: 'Host' }, { name: 'Second' }, { name: 'Third' }]);
  const pairings = await linkPhones(testCall.world, testCall.phones);
  const isHub = (phone: TestPhone) => Number(phone.services.peerTransport.role === 'hub');
  const phones = [...testCall.phones].sort((first, second) => isHub(second) - isHub(first));
  return { ...testCall, phones, pairings, host: testCall.phones[0] };
}
