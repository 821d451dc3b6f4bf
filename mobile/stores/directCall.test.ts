import type { Services } from '@/services';

import { EARPHONES, type TestPhone, type TestWorld } from '../../dev/fakes/testCall';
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

const AUDIBLE_MS = 400;
const SETTLE_MS = 200;

async function expectEveryoneToHearEachOther(world: TestWorld, phones: TestPhone[]): Promise<void> {
  for (const talker of phones) {
    const listeners = phones.filter((phone) => phone !== talker);
    listeners.forEach((listener) => listener.services.audio.clearPlayback());
    talker.setSpeaking(true);
    await world.clock.advanceTime(1200);
    talker.setSpeaking(false);
    listeners.forEach((listener) => expect(listener.measureHeardMs(talker)).toBeGreaterThan(AUDIBLE_MS));
  }
}

test('cancelling a join to another room keeps the direct links', async () => {
  const { clock, phones } = await startDirectCall();
  const onChange = jest.fn();
  phones[0].runtime.call.store.subscribe(onChange);
  phones[1].link.areNewSocketsStalled = true;
  void phones[1].call.joinRoom('ZZZZZZ', phones[1].name);
  await clock.advanceTime(SETTLE_MS);

  phones[1].call.cancelJoin();
  await clock.advanceTime(SETTLE_MS);

  expect(onChange).not.toHaveBeenCalled();
});

test('resuming the room of the active call keeps its membership', async () => {
  const { world, clock, phones } = await startDirectCall();
  const memberId = phones[0].findMember(phones[1])?.id;

  await world.waitForResult(phones[1].runtime.direct.controller.resumeLastRoom());
  await clock.advanceTime(SETTLE_MS);

  expect(phones[0].findMember(phones[1])?.id).toBe(memberId);
});

describe('with the server cut off', () => {
  async function startOfflineCall() {
    const testCall = await startDirectCall();
    setSignal(testCall.phones, false);
    return testCall;
  }

  test('all three still hear each other', async () => {
    const { world, phones } = await startOfflineCall();
    await expectEveryoneToHearEachOther(world, phones);
  });

  test('the connection stays "direct" and never raises the reconnecting alarm', async () => {
    const { world, phones } = await startOfflineCall();
    const connections = new Set<string>();
    phones[1].runtime.call.store.subscribe(({ connection }) => connections.add(connection));

    await waitUntil(world, () => !phones[1].call.isServerConnected);

    expect([...connections]).toEqual(['direct']);
  });

  test('a mute reaches the other spoke through the hub', async () => {
    const { clock, phones } = await startOfflineCall();
    phones[1].call.toggleMute();
    await clock.advanceTime(SETTLE_MS);
    expect(phones[2].findMember(phones[1])?.muteState).toBe('muted');
  });

  test('All mutes everyone', async () => {
    const { clock, phones } = await startOfflineCall();
    phones[1].call.muteAll();
    await clock.advanceTime(SETTLE_MS);
    expect(phones.map((phone) => phone.call.muteState)).toEqual(['muted', 'muted', 'muted']);
  });

  test('a recording shows on the other phones', async () => {
    const { clock, phones } = await startOfflineCall();
    phones[1].call.setRecording(true);
    await clock.advanceTime(SETTLE_MS);
    expect([phones[0], phones[2]].map((phone) => phone.findMember(phones[1])?.recording)).toEqual([true, true]);
  });

  test('a position reaches the other phones', async () => {
    const { clock, phones } = await startOfflineCall();
    const position = { lat: 42.86, lng: 140.69, accuracyM: 5, at: new Date(clock.getWallTimeMs()).toISOString() };
    const onPosition = jest.fn();
    phones[2].runtime.call.subscribe('position', onPosition);

    phones[1].runtime.call.sendPosition(position);
    await clock.advanceTime(SETTLE_MS);

    expect(onPosition).toHaveBeenCalledWith({ participantId: phones[1].call.ownParticipantId, position });
  });

  test('voice gets through a link that loses a tenth of its packets and delays the rest', async () => {
    const { world, medium, phones } = await startOfflineCall();
    Object.assign(medium, { lossRate: 0.1, delayMs: 80 });
    expect(await world.measureSpeechMs(phones[1], phones[2], 3000)).toBeGreaterThan(1200);
  });

  test('a member who walks out of range drops out, and is heard again on return', async () => {
    const { world, medium, phones } = await startOfflineCall();
    const [hub, spoke, walker] = phones;

    medium.moveRadio(walker.services.peerTransport, OUT_OF_RANGE_M);
    await waitUntil(world, () => hub.call.connection === 'reconnecting' && walker.call.connection === 'reconnecting');
    expect(areAllLinked([hub, spoke])).toBe(true);
    await world.clock.advanceTime(10_000);

    medium.moveRadio(walker.services.peerTransport, 0);
    await waitUntil(world, () => areAllLinked(phones));
    await expectEveryoneToHearEachOther(world, phones);
  });

  test('after more than 60 s, signal delivers the route and lists every member once', async () => {
    const { world, server, phones, code } = await startOfflineCall();
    const { locationProvider } = phones[1].services;
    locationProvider.position = { lat: 42.86, lng: 140.69 };
    await phones[1].runtime.location.hub.requestPermission('foreground');
    await world.clock.advanceTime(70_000);

    setSignal(phones, true);
    await waitUntil(world, () => phones.every((phone) => phone.call.isServerConnected));
    await world.clock.advanceTime(2000);

    expect(server.getRoom(code).routes.get(await phones[1].getDeviceId())?.length).toBeGreaterThanOrEqual(7);
    expect(phones.map((phone) => phone.call.members.length)).toEqual([3, 3, 3]);
  });

  test('the other two relink when the hub leaves', async () => {
    const { world, phones } = await startOfflineCall();
    const [hub, ...spokes] = phones;

    hub.call.leaveCall();
    await waitUntil(world, () => hub.services.peerTransport.role === null && !areAllLinked(spokes));
    await waitUntil(world, () => areAllLinked(spokes));

    expect(spokes[0].findMember(hub)).toBeUndefined();
    await expectEveryoneToHearEachOther(world, spokes);
  });

  test('the other two relink when the hub vanishes without notice', async () => {
    const { world, medium, phones } = await startOfflineCall();
    const [hub, ...spokes] = phones;

    medium.moveRadio(hub.services.peerTransport, OUT_OF_RANGE_M);
    await waitUntil(world, () => !areAllLinked(spokes));
    await waitUntil(world, () => areAllLinked(spokes));

    await expectEveryoneToHearEachOther(world, spokes);
  });
});

describe('with both transports', () => {
  test('no frame is played twice', async () => {
    const { world, phones } = await startDirectCall();
    const captureTimesMs: number[] = [];
    phones[2].runtime.call.subscribe('framePlayed', (frame) => captureTimesMs.push(frame.captureTimeMs));

    await world.measureSpeechMs(phones[1], phones[2], 2000);

    expect(captureTimesMs.length).toBeGreaterThan(20);
    expect(new Set(captureTimesMs).size).toBe(captureTimesMs.length);
  });

  test('speech continues without a gap when the link drops', async () => {
    const { world, medium, phones } = await startDirectCall();
    const [, talker, listener] = phones;
    talker.setSpeaking(true);
    await world.clock.advanceTime(1000);

    medium.moveRadio(listener.services.peerTransport, OUT_OF_RANGE_M);
    listener.services.audio.clearPlayback();
    await world.clock.advanceTime(4000);

    expect(listener.measureHeardMs(talker)).toBeGreaterThan(3700);
    expect(listener.call.connection).toBe('connected');
  });

  test('a member on the other platform hears the two who are linked', async () => {
    const { world, phones } = await startNearbyCall([
      { name: 'Host' },
      { name: 'Second' },
      { name: 'Android', platform: 'android' },
    ]);
    await phones[2].runtime.direct.controller.enableDirectMode();
    await linkPhones(world, phones.slice(0, 2));
    await expectEveryoneToHearEachOther(world, phones);
  });

  test('a fourth member turns Direct Mode off until the room is small again', async () => {
    const { world, phones, code } = await startDirectCall();
    const fourth = await world.addPhone({ name: 'Fourth' });

    await world.joinRoom(fourth, code);
    await waitUntil(world, () => phones.every((phone) => phone.services.peerTransport.role === null));
    expect(phones.map((phone) => phone.call.connection)).toEqual(['connected', 'connected', 'connected']);

    fourth.call.leaveCall();
    await waitUntil(world, () => areAllLinked(phones));
  });
});

describe('pairing', () => {
  test('three phones pair three times, and not again in the next room', async () => {
    const { world, phones, host, pairings } = await startDirectCall();
    expect(pairings).toHaveLength(3);

    const code = await world.createRoom(host);
    for (const phone of phones.filter((guest) => guest !== host)) await world.joinRoom(phone, code);

    expect(await linkPhones(world, phones)).toEqual([]);
  });

  test('no voice flows until both have paired', async () => {
    const { world, phones } = await startNearbyCall([{ name: 'Host' }, { name: 'Guest' }]);
    const [host, guest] = phones;
    for (const phone of phones) await phone.runtime.direct.controller.enableDirectMode();
    await waitUntil(world, () => getPeerState(host, guest) === 'unpaired');
    setSignal(phones, false);

    host.runtime.direct.controller.pairWithMember(guest.call.ownParticipantId ?? '');

    expect(await world.measureSpeechMs(host, guest)).toBe(0);
    expect([getPeerState(host, guest), getPeerState(guest, host)]).toEqual(['awaitingPeer', 'unpaired']);
  });

  test('the radio stays off until the user switches Direct Mode on', async () => {
    const { clock, medium } = await startNearbyCall([{ name: 'Host' }, { name: 'Guest' }]);
    await clock.advanceTime(2000);
    expect(medium.frames).toEqual([]);
  });

  test('keys and pairings are kept out of ordinary storage', async () => {
    const { host } = await startDirectCall();
    const { identity, pairedPublicKeys } = host.runtime.direct.pairings.getState();
    const saved = await host.services.secureStorage.getItem('directPairings');
    expect(JSON.parse(saved ?? '')).toEqual({ identity, pairedPublicKeys });
    expect(await host.services.storage.getItem('directPairings')).toBeNull();
  });
});

describe('resuming with no signal', () => {
  /** Relaunches every phone without signal, on its stored data. Each wall clock is `skewMs` ahead of the one before. */
  async function startResumedCall(skewMs = 0) {
    const testCall = await startDirectCall();
    const { world, medium } = testCall;
    for (const phone of testCall.phones) {
      phone.call.leaveCall();
      await world.clock.advanceTime(1000);
    }
    const phones: TestPhone[] = [];
    for (const { name, services } of testCall.phones) {
      const { storage, secureStorage } = services;
      const { clock } = world;
      const offsetMs = phones.length * skewMs;
      const prepareServices = (relaunched: Services) => {
        const { getMonotonicTimeMs, startInterval } = clock;
        relaunched.clock = { getMonotonicTimeMs, startInterval, getWallTimeMs: () => clock.getWallTimeMs() + offsetMs };
      };
      const phone = await world.addPhone({ name, route: EARPHONES, storage, secureStorage, prepareServices });
      phone.services.network.setSignal(false);
      medium.addRadio(phone.services.peerTransport);
      await world.waitForResult(phone.runtime.direct.controller.resumeLastRoom());
      phones.push(phone);
    }
    await waitUntil(world, () => areAllLinked(phones));
    return { ...testCall, phones };
  }

  test('friends who left one after another hear each other after a relaunch', async () => {
    const { world, phones } = await startResumedCall();
    await expectEveryoneToHearEachOther(world, phones);
  });

  test('phones whose clocks are a minute apart hear each other', async () => {
    const { world, phones } = await startResumedCall(60_000);
    await expectEveryoneToHearEachOther(world, phones);
  });

  test('the member list has no duplicates when signal returns', async () => {
    const { world, phones } = await startResumedCall();

    setSignal(phones, true);
    await waitUntil(world, () => phones.every((phone) => phone.call.isServerConnected));

    for (const phone of phones) {
      expect(phone.call.members.map(({ displayName }) => displayName).sort()).toEqual(['Host', 'Second', 'Third']);
    }
  });
});
