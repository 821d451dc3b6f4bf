import { DirectNetwork } from '@/call/direct/DirectNetwork';
import { generateIdentityKeys, type IdentityKeys } from '@/call/direct/keys';
import { HEARTBEAT_INTERVAL_MS } from '@/call/direct/PeerSession';

import { FakePeerTransport } from '../../dev/fakes/FakePeerTransport';
import type { FakeRadioMedium } from '../../dev/fakes/FakeRadioMedium';
import type { TestPhone, TestWorld } from '../../dev/fakes/testCall';
import {
  areAllLinked,
  getPeerState,
  linkPhones,
  OUT_OF_RANGE_M,
  setSignal,
  startDirectCall,
  startNearbyCall,
  waitUntil,
} from '../../dev/fakes/testDirect';

const PAIR = [{ name: 'Host' }, { name: 'Guest' }];
const SEARCH_DURATION_MS = 30_000;

function addStrangerRadio(world: TestWorld, medium: FakeRadioMedium): FakePeerTransport {
  const radio = new FakePeerTransport({ clock: world.clock, platform: 'ios' });
  medium.addRadio(radio);
  return radio;
}

function getIdentity(phone: TestPhone): IdentityKeys {
  const { identity } = phone.runtime.direct.pairings.getState();
  if (!identity) throw new Error(`phone "${phone.name}" has no identity`);
  return identity;
}

/** Runs the protocol against `peer` without the app, under the room's real key. */
function startModifiedClient(world: TestWorld, medium: FakeRadioMedium, identity: IdentityKeys, peer: TestPhone) {
  const onPeerState = jest.fn();
  const network = new DirectNetwork(
    { ...peer.services, peerTransport: addStrangerRadio(world, medium) },
    {
      identity,
      roomKey: peer.call.room?.directKey.key ?? '',
      getServerTimeMs: world.clock.getWallTimeMs,
      hasPaired: () => true,
      onPeerState,
      onVoice: jest.fn(),
      onMessage: jest.fn(),
      onRadioStatus: jest.fn(),
    },
    [{ participantId: 'peer', publicKey: getIdentity(peer).publicKey }],
  );
  world.clock.startInterval(() => network.maintainSessions(), HEARTBEAT_INTERVAL_MS);
  return { network, onPeerState };
}

/** Lets `phone` run as a hub once, and returns the name that anyone nearby saw. */
async function overhearName(world: TestWorld, medium: FakeRadioMedium, phone: TestPhone): Promise<string> {
  await phone.runtime.direct.controller.enableDirectMode();
  await waitUntil(world, () => medium.frames.some(({ type }) => type === 'beacon'));
  phone.runtime.direct.controller.disableDirectMode();
  return medium.frames[0].text ?? '';
}

test('nothing on the air holds the room code, a name, an id or a key', async () => {
  const { world, medium, phones, code } = await startDirectCall();
  await world.measureSpeechMs(phones[1], phones[2]);
  const { room, members } = phones[0].call;

  const texts = medium.frames.map(({ text = '' }) => `${text} ${Buffer.from(text, 'base64').toString('latin1')}`);

  const memberSecrets = members.flatMap((member) => [member.participantId, member.status.directIdentity?.publicKey]);
  for (const secret of [code, room?.id, room?.directKey.key, 'Second', 'muteState', ...memberSecrets]) {
    expect(texts.filter((text) => text.includes(String(secret)))).toEqual([]);
  }
});

test('an invitation from outside the room is refused', async () => {
  const { world, medium } = await startDirectCall();
  const radio = addStrangerRadio(world, medium);
  const eventTypes: string[] = [];
  radio.subscribeToEvents((event) => {
    eventTypes.push(event.type);
    if (event.type === 'found') void radio.requestLink(event.peerId);
  });

  await radio.startRole('spoke', 'a stranger');
  await world.clock.advanceTime(2000);

  expect(eventTypes).toEqual(['found']);
});

test('an impostor with the room key but not the member’s secret key is refused', async () => {
  const { world, medium, phones } = await startNearbyCall(PAIR);
  const [host, guest] = phones;
  const identity = { ...generateIdentityKeys(guest.services.getRandomBytes), publicKey: getIdentity(guest).publicKey };
  const { onPeerState } = startModifiedClient(world, medium, identity, host);

  await host.runtime.direct.controller.enableDirectMode();
  await waitUntil(world, () => medium.frames.some(({ type }) => type === 'text'));
  await world.clock.advanceTime(5000);

  expect(getPeerState(host, guest)).toBe('searching');
  expect(onPeerState).not.toHaveBeenCalled();
});

test('a member who announces a leave but stays linked is listed again', async () => {
  const { world, medium, phones } = await startNearbyCall(PAIR);
  const [host, guest] = phones;
  const participantId = guest.call.ownParticipantId;
  const isGuestListed = () => host.call.members.some((member) => member.participantId === participantId);
  await linkPhones(world, phones);
  guest.call.leaveCall();
  await waitUntil(world, () => !isGuestListed());
  const { network } = startModifiedClient(world, medium, getIdentity(guest), host);
  await waitUntil(world, isGuestListed);

  network.sendContent({ type: 'control', message: { type: 'leave', payload: {} } });
  await world.clock.advanceTime(2 * HEARTBEAT_INTERVAL_MS);

  expect(isGuestListed()).toBe(true);
});

test('a hub that copies an advertised name does not keep members apart', async () => {
  const { world, medium, phones } = await startNearbyCall(PAIR);
  const copiedName = await overhearName(world, medium, phones[0]);
  const radio = addStrangerRadio(world, medium);
  radio.subscribeToEvents((event) => {
    if (event.type === 'invited') void radio.answerInvitation(event.peerId, true);
  });
  await radio.startRole('hub', copiedName);
  await world.clock.advanceTime(1000);

  await linkPhones(world, phones);

  expect(areAllLinked(phones)).toBe(true);
});

test('a stranger who links to the hub with a copied name is forwarded nothing', async () => {
  const { world, medium, phones } = await startDirectCall();
  const radio = addStrangerRadio(world, medium);
  const eventTypes: string[] = [];
  radio.subscribeToEvents((event) => {
    eventTypes.push(event.type);
    if (event.type === 'found') void radio.requestLink(event.peerId);
  });
  await radio.startRole('spoke', medium.frames.find(({ type }) => type === 'beacon')?.text ?? '');

  await world.measureSpeechMs(phones[1], phones[2], 2000);

  expect(eventTypes).toEqual(['found', 'connected']);
});

test('recorded packets that are played back change nothing', async () => {
  const { world, medium, phones } = await startDirectCall();
  const [hub, spoke] = phones;
  setSignal(phones, false);
  spoke.call.toggleMute();
  await world.clock.advanceTime(1000);
  const recordedFrames = medium.frames.filter(({ type }) => type === 'text');
  spoke.call.toggleMute();
  await world.clock.advanceTime(200);
  const muteStates = new Set([hub.findMember(spoke)?.muteState]);
  hub.runtime.call.store.subscribe(() => muteStates.add(hub.findMember(spoke)?.muteState));

  recordedFrames.forEach((frame) => medium.broadcastFrame(frame));
  await world.clock.advanceTime(1000);

  expect([...muteStates]).toEqual(['open']);
  expect(areAllLinked(phones)).toBe(true);
});

test('a removed member who never heard of it cannot link again', async () => {
  const { world, medium, phones, host } = await startDirectCall();
  const [removed, remaining] = phones.filter((phone) => phone !== host);
  removed.services.network.setSignal(false);
  medium.moveRadio(removed.services.peerTransport, OUT_OF_RANGE_M);

  host.call.removeMember(host.findMember(removed)?.id ?? '');
  await world.clock.advanceTime(3000);
  medium.moveRadio(removed.services.peerTransport, 0);
  await world.clock.advanceTime(SEARCH_DURATION_MS);
  await waitUntil(world, () => areAllLinked([host, remaining]));

  expect(await world.measureSpeechMs(host, removed)).toBe(0);
  expect(host.findMember(removed)).toBeUndefined();
});

test('the host can remove a member who left and came back over a direct link', async () => {
  const { world, phones } = await startNearbyCall(PAIR);
  const [host, guest] = phones;
  await linkPhones(world, phones);
  guest.call.leaveCall();
  await world.clock.advanceTime(1000);
  guest.services.network.setSignal(false);
  await world.waitForResult(guest.runtime.direct.controller.resumeLastRoom());
  await waitUntil(world, () => areAllLinked(phones));

  host.call.removeMember(host.findMember(guest)?.id ?? '');
  await world.clock.advanceTime(SEARCH_DURATION_MS);

  expect(host.call.members).toHaveLength(1);
  expect(await world.measureSpeechMs(host, guest)).toBe(0);
});
