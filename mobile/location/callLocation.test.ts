import { offsetCoordinate } from '@/lib/geometry';

import type { FakeServices } from '../../dev/fakes/services';
import { startTestCall, type TestPhone } from '../../dev/fakes/testCall';

const POSITION = { lat: 42.8646, lng: 140.689 };

function grantLocation({ locationProvider }: FakeServices): void {
  locationProvider.permissions.foreground = 'granted';
  locationProvider.position = POSITION;
}

/** Only the guest shares a position. */
async function setUpCall() {
  const testCall = await startTestCall([{ name: 'Host' }, { name: 'Guest', prepareServices: grantLocation }]);
  const [host, guest] = testCall.phones;
  const guestDeviceId = await guest.getDeviceId();
  const guestId = guest.call.ownParticipantId ?? '';
  return {
    ...testCall,
    host,
    guest,
    guestId,
    getGuestFix: () => getLocationState(host).fixes[guestId],
    listStoredTimesMs: () =>
      (testCall.server.getRoom(testCall.code).routes.get(guestDeviceId) ?? []).map(({ at }) => Date.parse(at)),
    /** The first instance stays without signal, as a killed process does. */
    relaunchGuest() {
      const { storage, secureStorage, network, locationProvider } = guest.services;
      network.setSignal(false);
      locationProvider.position = null;
      return testCall.world.addPhone({ name: 'Guest', storage, secureStorage });
    },
  };
}

function getLocationState(phone: TestPhone) {
  return phone.runtime.location.callLocation.getState();
}

function listGapsMs(timesMs: number[]): number[] {
  return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
}

function readOutbox(phone: TestPhone): unknown[] {
  return JSON.parse(phone.services.storage.items.get('routeOutbox') ?? '{"points":[]}').points;
}

describe('sharing', () => {
  test('a point is shown to the room and stored every 10 s', async () => {
    const { clock, guest, getGuestFix, listStoredTimesMs } = await setUpCall();

    await clock.advanceTime(22_000);

    expect(getGuestFix()).toMatchObject(POSITION);
    expect(listGapsMs(listStoredTimesMs())).toEqual([10_000, 10_000]);
    expect(readOutbox(guest)).toEqual([]);
  });

  test('leaving stops the location task and removes the pin', async () => {
    const { clock, guest, getGuestFix } = await setUpCall();
    await clock.advanceTime(2000);

    guest.call.leaveCall();
    await clock.advanceTime(100);

    expect(guest.services.locationProvider.updateOptions).toBeNull();
    expect(getGuestFix()).toBeUndefined();
    expect(getLocationState(guest)).toEqual({ fixes: {}, route: [] });
  });

  test('a switch to another room keeps neither the pins nor the route', async () => {
    const { world, clock, guest } = await setUpCall();
    await clock.advanceTime(2000);

    await world.createRoom(guest);

    expect(getLocationState(guest)).toEqual({ fixes: {}, route: [] });
  });

  test('a fix less accurate than 100 m moves the pin but does not extend the route', async () => {
    const { clock, guest, getGuestFix } = await setUpCall();
    guest.services.locationProvider.accuracyM = 100.4;

    await clock.advanceTime(2000);

    expect(getGuestFix()?.accuracyM).toBe(101);
    expect(getLocationState(guest).route).toEqual([]);
  });

  test('a cached fix from before the call is not shared', async () => {
    const { clock, guest, getGuestFix } = await setUpCall();

    await guest.services.locationProvider.emitFix({ ...POSITION, accuracyM: 5, atMs: clock.getWallTimeMs() - 60_000 });
    await clock.advanceTime(100);

    expect(getGuestFix()).toBeUndefined();
  });

  test('a phone whose clock is an hour ahead dates its points on the clock of the server', async () => {
    const { clock, server, getGuestFix } = await setUpCall();
    clock.setWallTime(clock.getWallTimeMs() + 3_600_000);

    await clock.advanceTime(2000);

    expect(Math.abs(server.getTimeMs() - (getGuestFix()?.atMs ?? 0))).toBeLessThan(2000);
  });

  test.each([
    ['older', -5000],
    ['dated in the future', 3_600_000],
  ])('a position that is %s does not move the pin', async (_description, offsetMs) => {
    const { clock, server, host, guestId, getGuestFix } = await setUpCall();
    await clock.advanceTime(2000);

    const at = new Date(server.getTimeMs() + offsetMs).toISOString();
    const payload = { ...offsetCoordinate(POSITION, 500, 0), accuracyM: 5, at };
    host.runtime.call.peers.receiveMessage(guestId, { type: 'loc', payload });

    expect(getGuestFix()).toMatchObject(POSITION);
  });
});

describe('screen off', () => {
  test('sharing pauses without "Always"', async () => {
    const { clock, guest, listStoredTimesMs } = await setUpCall();

    guest.services.appState.setForeground(false);
    await clock.advanceTime(12_000);

    expect(listStoredTimesMs()).toEqual([]);
  });

  test('sharing continues with "Always", even when timers are frozen', async () => {
    const { clock, guest, listStoredTimesMs } = await setUpCall();
    await guest.runtime.location.always.enableAlways();

    guest.services.appState.setForeground(false);
    clock.areTimersFrozen = true;
    await clock.advanceTime(12_000);

    expect(listStoredTimesMs()).toHaveLength(2);
  });
});

describe('outbox', () => {
  test.each([30, 90])('a dropout of %d s leaves no gap and no duplicate in the route', async (outageS) => {
    const { clock, guest, listStoredTimesMs } = await setUpCall();
    await clock.advanceTime(2000);

    guest.services.network.setSignal(false);
    await clock.advanceTime(outageS * 1000);
    guest.services.network.setSignal(true);
    await clock.advanceTime(10_000);

    expect(listGapsMs(listStoredTimesMs())).toEqual(Array(outageS / 10 + 1).fill(10_000));
    expect(readOutbox(guest)).toEqual([]);
  });

  test('a point that the server does not acknowledge is sent again', async () => {
    const { clock, server, code, listStoredTimesMs } = await setUpCall();
    jest.spyOn(server.getRoom(code), 'receivePositions').mockImplementationOnce(() => undefined);

    await clock.advanceTime(22_000);

    expect(listStoredTimesMs()).toHaveLength(3);
  });

  test('unsent points survive a relaunch and join the route that is restored from the server', async () => {
    const { world, clock, code, guest, listStoredTimesMs, relaunchGuest } = await setUpCall();
    await clock.advanceTime(2000);
    guest.services.network.setSignal(false);
    await clock.advanceTime(20_000);

    const relaunchedGuest = await relaunchGuest();
    await world.joinRoom(relaunchedGuest, code);
    await clock.advanceTime(100);

    expect(listGapsMs(listStoredTimesMs())).toEqual([10_000, 10_000]);
    expect(getLocationState(relaunchedGuest).route.map(({ atMs }) => atMs)).toEqual(listStoredTimesMs());
  });

  test('points left from an earlier room are stored in that room and not shown in the next', async () => {
    const { world, clock, guest, listStoredTimesMs, relaunchGuest } = await setUpCall();
    guest.services.network.setSignal(false);
    await clock.advanceTime(2000);

    const relaunchedGuest = await relaunchGuest();
    await world.createRoom(relaunchedGuest);
    await clock.advanceTime(100);

    expect(listStoredTimesMs()).toHaveLength(1);
    expect(getLocationState(relaunchedGuest).route).toEqual([]);
  });

  test('a backlog of 100 points drains in messages that the server accepts', async () => {
    const { world, clock, code, listStoredTimesMs, guest, relaunchGuest } = await setUpCall();
    const points = Array.from({ length: 100 }, (_, index) => ({
      lat: -42.123456,
      lng: -140.123456,
      accuracyM: 100,
      atMs: clock.getWallTimeMs() - (100 - index) * 10_000,
      roomCode: code,
    }));
    await guest.services.storage.setItem('routeOutbox', JSON.stringify({ points }));

    await world.joinRoom(await relaunchGuest(), code);
    await clock.advanceTime(10_000);

    expect(listStoredTimesMs()).toEqual(points.map(({ atMs }) => atMs));
  });

  test('points unsent at Leave are stored when the signal returns', async () => {
    const { clock, guest, listStoredTimesMs } = await setUpCall();
    guest.services.network.setSignal(false);
    await clock.advanceTime(22_000);

    guest.call.leaveCall();
    guest.services.network.setSignal(true);
    await clock.advanceTime(3000);

    expect(listGapsMs(listStoredTimesMs())).toEqual([10_000, 10_000]);
  });

  test('deleting my data uploads no unsent point with its leave', async () => {
    const { clock, server, guest } = await setUpCall();
    guest.link.sockets[0].stallTraffic();
    await clock.advanceTime(2000);

    await guest.runtime.location.deleteMyData();
    guest.link.sockets[0].releaseTraffic();
    await clock.advanceTime(100);

    expect(server.received.filter(({ message }) => message.type === 'locBatch')).toEqual([]);
  });

  test('deleting my data also discards unsent points', async () => {
    const { clock, guest } = await setUpCall();
    guest.link.sockets[0].stallTraffic();
    await clock.advanceTime(2000);
    expect(readOutbox(guest)).toHaveLength(1);

    await guest.runtime.location.deleteMyData();

    expect(readOutbox(guest)).toEqual([]);
  });
});
