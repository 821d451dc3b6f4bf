import { EARPHONES, startTestCall, type TestPhone, type TestPhoneOptions } from '../../dev/fakes/testCall';

async function startPair(skierOptions: Partial<TestPhoneOptions> = {}) {
  const call = await startTestCall([{ name: 'Friend' }, { name: 'Skier', ...skierOptions }]);
  const [friend, skier] = call.phones;

  /** Cuts the skier's signal for `durationMs`, runs `whileOffline`, and lets the phone reconnect. */
  async function runOutage(durationMs: number, whileOffline = () => {}): Promise<void> {
    skier.services.network.setSignal(false);
    await call.clock.advanceTime(durationMs);
    whileOffline();
    skier.services.network.setSignal(true);
    await call.clock.advanceTime(100);
  }
  return { ...call, friend, skier, runOutage };
}

function recordPlayedAgesMs(phone: TestPhone): number[] {
  const agesMs: number[] = [];
  phone.runtime.call.subscribe('framePlayed', (frame) => agesMs.push(frame.playoutTimeMs - frame.captureTimeMs));
  return agesMs;
}

describe('stall detection', () => {
  test('an idle call stays connected on one socket', async () => {
    const { clock, skier } = await startPair();

    await clock.advanceTime(15_000);

    expect(skier.call.connection).toBe('connected');
    expect(skier.link.sockets).toHaveLength(1);
  });

  test('silent packet loss shows as reconnecting after 3.5 s', async () => {
    const { clock, skier } = await startPair();
    skier.link.areNewSocketsStalled = true;
    skier.link.sockets[0].stallTraffic();

    await clock.advanceTime(3400);
    expect(skier.call.connection).toBe('connected');

    await clock.advanceTime(100);
    expect(skier.call.connection).toBe('reconnecting');
  });

  test('a phone that only listens keeps its connection', async () => {
    const { world, friend, skier } = await startPair();
    friend.call.pressTalk();

    await world.measureSpeechMs(friend, skier, 12_000);

    expect(skier.link.sockets).toHaveLength(1);
  });
});

describe('the race', () => {
  test('a new socket replaces a stalled one before the user notices', async () => {
    const { clock, skier } = await startPair();
    const connections = new Set<string>();
    skier.runtime.call.store.subscribe(({ connection }) => connections.add(connection));

    skier.link.sockets[0].stallTraffic();
    await clock.advanceTime(5000);

    expect(skier.link.sockets).toHaveLength(2);
    expect(connections).not.toContain('reconnecting');
  });

  test('the old socket is kept when it recovers first', async () => {
    const { world, clock, friend, skier } = await startPair();
    skier.link.areNewSocketsStalled = true;
    skier.link.sockets[0].stallTraffic();
    await clock.advanceTime(6000);

    skier.link.sockets[0].releaseTraffic();
    await clock.advanceTime(100);
    skier.call.pressTalk();

    expect(await world.measureSpeechMs(skier, friend)).toBeGreaterThan(700);
  });

  test('a delayed old join does not evict the new connection', async () => {
    const { clock, server, friend, skier } = await startPair();
    await clock.advanceTime(2000);
    skier.link.setRoundTripMs(100);
    server.restartServer();
    await clock.advanceTime(120);
    const delayedSocket = skier.link.sockets[1];
    delayedSocket.stallTraffic();
    await clock.advanceTime(4000);
    expect(skier.call.connection).toBe('connected');

    delayedSocket.releaseTraffic();
    await clock.advanceTime(5000);

    expect(skier.link.sockets).toHaveLength(3);
    expect(friend.findMember(skier)?.connection).toBe('connected');
  });

  test('attempts start every 2 s, and less often after a minute', async () => {
    const { clock, phones } = await startTestCall([{ name: 'Skier' }]);
    const { link } = phones[0];
    link.areNewSocketsStalled = true;
    link.sockets[0].stallTraffic();

    await clock.advanceTime(62_000);
    expect(link.sockets).toHaveLength(1 + 30);

    await clock.advanceTime(16_000);
    expect(link.sockets).toHaveLength(1 + 32);
  });

  test('on a slow link a handshake is not crowded by the next', async () => {
    const { clock, phones } = await startTestCall([{ name: 'Skier' }]);
    const { link } = phones[0];
    link.setRoundTripMs(1000);
    await clock.advanceTime(5000);
    link.areNewSocketsStalled = true;
    link.sockets[0].stallTraffic();

    await clock.advanceTime(9000);

    expect(link.sockets).toHaveLength(1 + 1);
  });

  test('the platform wrongly reporting offline does not stop reconnection', async () => {
    const { clock, server, skier } = await startPair();
    skier.services.network.reportConnectivity({ isOnline: false, type: 'none' });

    server.restartServer();
    await clock.advanceTime(2100);

    expect(skier.call.connection).toBe('connected');
  });

  test('a change from Wi-Fi to cellular restores voice in both directions at once', async () => {
    const { world, clock, friend, skier } = await startPair();
    skier.services.network.reportConnectivity({ isOnline: true, type: 'wifi' });
    await clock.advanceTime(1000);
    [friend, skier].forEach((phone) => phone.call.pressTalk());

    skier.link.sockets.forEach((socket) => socket.stallTraffic());
    skier.services.network.reportConnectivity({ isOnline: true, type: 'cellular' });

    expect(await world.measureSpeechMs(skier, friend)).toBeGreaterThan(700);
    expect(await world.measureSpeechMs(friend, skier)).toBeGreaterThan(700);
  });
});

describe('a backlog of speech', () => {
  test.each(['talker', 'listener'])('that waited on the link of the %s is not played', async (stalledRole) => {
    const { clock, friend, skier } = await startPair();
    const [talker, listener] = stalledRole === 'talker' ? [skier, friend] : [friend, skier];
    talker.call.pressTalk();
    skier.link.areNewSocketsStalled = true;
    skier.link.sockets[0].stallTraffic();
    await clock.advanceTime(5000);
    const agesMs = recordPlayedAgesMs(listener);

    skier.link.sockets[0].releaseTraffic();
    await clock.advanceTime(2000);

    expect(agesMs.length).toBeGreaterThan(10);
    expect(Math.max(...agesMs)).toBeLessThanOrEqual(900);
  });
});

describe('after a reconnect', () => {
  test('within 60 s the member keeps its id', async () => {
    const { friend, skier, runOutage } = await startPair();
    const expectedId = friend.findMember(skier)?.id;

    await runOutage(30_000, () => expect(friend.findMember(skier)?.connection).toBe('reconnecting'));

    expect(friend.findMember(skier)).toMatchObject({ id: expectedId, connection: 'connected' });
  });

  test('later than 60 s the phone returns as a new member, listed once, with its mute state', async () => {
    const { friend, skier, runOutage } = await startPair({ route: EARPHONES });
    const previous = friend.findMember(skier)!;
    skier.call.toggleMute();

    await runOutage(72_000, () => expect(friend.findMember(skier)?.connection).toBe('outOfContact'));

    expect(friend.call.members).toHaveLength(2);
    expect(friend.findMember(skier)).toMatchObject({ participantId: previous.participantId, muteState: 'muted' });
    expect(friend.findMember(skier)?.id).not.toBe(previous.id);
  });

  test('a member who muted while offline sends no voice', async () => {
    const { server, friend, skier, clock, runOutage } = await startPair({ route: EARPHONES });
    skier.setSpeaking(true);

    await runOutage(4000, () => {
      skier.call.toggleMute();
      server.received.length = 0;
    });
    await clock.advanceTime(1000);

    expect(server.received.map(({ message }) => message.type)).not.toContain('voice');
    expect(friend.findMember(skier)?.muteState).toBe('muted');
  });

  test('a release of push-to-talk while offline holds', async () => {
    const { clock, friend, skier, runOutage } = await startPair();
    skier.call.pressTalk();
    await clock.advanceTime(0);

    await runOutage(4000, () => skier.call.releaseTalk());

    expect(friend.findMember(skier)?.pttHeld).toBe(false);
  });

  test('a hold that spans the outage is heard again', async () => {
    const { world, friend, skier, runOutage } = await startPair();
    skier.call.pressTalk();

    await runOutage(4000);

    expect(await world.measureSpeechMs(skier, friend)).toBeGreaterThan(700);
  });

  test('a mute made while the join was on its way holds', async () => {
    const { clock, server, friend, skier } = await startPair({ route: EARPHONES });
    await clock.advanceTime(2000);
    skier.link.setRoundTripMs(200);
    server.restartServer();
    await clock.advanceTime(250);

    skier.call.toggleMute();
    await clock.advanceTime(500);

    expect(friend.findMember(skier)).toMatchObject({ connection: 'connected', muteState: 'muted' });
  });
});

describe('with JavaScript timers frozen', () => {
  test('audio callbacks keep the heartbeat going', async () => {
    const { clock, friend, skier } = await startPair();

    clock.areTimersFrozen = true;
    await clock.advanceTime(15_000);

    expect(friend.findMember(skier)?.connection).toBe('connected');
    expect(skier.link.sockets).toHaveLength(1);
  });

  test.each(['granted', 'blocked'] as const)('a call reconnects with the microphone %s', async (status) => {
    const { world, clock, friend, skier } = await startPair({
      prepareServices: ({ permissions }) => (permissions.statuses.microphone = status),
    });
    clock.areTimersFrozen = true;
    skier.link.areNewSocketsStalled = true;
    skier.link.sockets[0].stallTraffic();
    await clock.advanceTime(4000);
    expect(skier.call.connection).toBe('reconnecting');

    skier.link.areNewSocketsStalled = false;
    await clock.advanceTime(2000);
    friend.call.pressTalk();

    expect(await world.measureSpeechMs(friend, skier)).toBeGreaterThan(700);
  });
});

describe('clocks', () => {
  test('phones whose clocks are 5 minutes apart hear each other', async () => {
    const { world, friend, skier } = await startPair({
      prepareServices(services) {
        const { clock } = services;
        const skewedClock = {
          getWallTimeMs: () => clock.getWallTimeMs() - 300_000,
          getMonotonicTimeMs: () => clock.getMonotonicTimeMs() + 7_654_321,
          startInterval: clock.startInterval,
        };
        Object.assign(services, { clock: skewedClock });
      },
    });
    [friend, skier].forEach((phone) => phone.call.pressTalk());

    expect(await world.measureSpeechMs(skier, friend)).toBeGreaterThan(700);
    expect(await world.measureSpeechMs(friend, skier)).toBeGreaterThan(700);
  });

  test('a change of the microphone rate keeps pitch and duration', async () => {
    const { world, friend, skier } = await startPair();
    skier.call.pressTalk();
    await world.measureSpeechMs(skier, friend);

    skier.services.audio.captureSampleRateHz = 48_000;

    expect(await world.measureSpeechMs(skier, friend)).toBeGreaterThan(900);
  });
});
