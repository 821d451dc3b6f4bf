import { EARPHONES, SPEAKER, startTestCall, TestWorld } from '../../dev/fakes/testCall';

async function createLonePhone() {
  const world = new TestWorld();
  return { world, phone: await world.addPhone({ name: 'Guest' }) };
}

describe('joining', () => {
  test('lists every member on every phone in order of arrival', async () => {
    const { phones } = await startTestCall([{ name: 'Host' }, { name: 'Guest' }]);

    for (const phone of phones) {
      expect(phone.call.members).toMatchObject([
        { displayName: 'Host', isHost: true, isSelf: phone.name === 'Host' },
        { displayName: 'Guest', isHost: false, isSelf: phone.name === 'Guest' },
      ]);
    }
  });

  test('an unknown code fails with room_not_found and closes the microphone', async () => {
    const { world, phone } = await createLonePhone();

    expect(await world.joinRoom(phone, 'ZZZZZZ')).toBe(false);

    expect(phone.call).toMatchObject({ phase: 'idle', error: { reason: 'room_not_found' } });
    expect(phone.services.audio.isRunning).toBe(false);
  });

  test('a full room fails with its size', async () => {
    const { world, code } = await startTestCall([{ name: 'Host' }, { name: 'Guest' }], 'free');
    const third = await world.addPhone({ name: 'Third' });

    await world.joinRoom(third, code);

    expect(third.call.error).toEqual({ reason: 'room_full', maxMembers: 2 });
  });

  test('without signal it fails within 5 s', async () => {
    const { world, phone } = await createLonePhone();
    await phone.getDeviceId();
    phone.services.network.setSignal(false);

    void phone.call.joinRoom('ZZZZZZ', phone.name);
    await world.clock.advanceTime(5000);

    expect(phone.call.error).toEqual({ reason: 'unreachable' });
  });

  test('a server that never answers times out', async () => {
    const { world, phone } = await createLonePhone();
    phone.link.areNewSocketsStalled = true;

    await world.joinRoom(phone, 'ZZZZZZ');

    expect(phone.call.error).toEqual({ reason: 'unreachable' });
  });

  test('a refused device token is replaced', async () => {
    const { world, server, code } = await startTestCall([{ name: 'Host' }]);
    const guest = await world.addPhone({ name: 'Guest' });
    await guest.getDeviceId();
    server.revokeDeviceTokens();

    expect(await world.joinRoom(guest, code)).toBe(true);
  });

  test('can be cancelled while the join is on its way', async () => {
    const { world, clock, phones, code } = await startTestCall([{ name: 'Host' }]);
    const guest = await world.addPhone({ name: 'Guest' });
    guest.link.setRoundTripMs(400);
    const joining = guest.call.joinRoom(code, guest.name);
    await clock.advanceTime(300);

    guest.call.leaveCall();
    await clock.advanceTime(1000);

    expect(await joining).toBe(false);
    expect(guest.call).toMatchObject({ phase: 'idle', error: null });
    expect(phones[0].findMember(guest)).toBeUndefined();
  });

  test('the current room again changes nothing', async () => {
    const { world, phones, code } = await startTestCall([{ name: 'Host' }]);

    expect(await world.joinRoom(phones[0], code)).toBe(true);
    expect(phones[0].link.sockets).toHaveLength(1);
  });
});

describe('joining another room during a call', () => {
  async function startCallBesideOtherRoom() {
    const testCall = await startTestCall([
      { name: 'Host', route: EARPHONES },
      { name: 'Guest', route: EARPHONES },
    ]);
    const [host, guest] = testCall.phones;
    const otherHost = await testCall.world.addPhone({ name: 'Other host', route: EARPHONES });
    return { ...testCall, host, guest, otherHost, otherCode: await testCall.world.createRoom(otherHost) };
  }

  test('leaves the current room', async () => {
    const { world, host, guest, otherCode } = await startCallBesideOtherRoom();

    expect(await world.joinRoom(guest, otherCode)).toBe(true);

    expect(host.findMember(guest)).toBeUndefined();
    expect(guest.call.members.map(({ displayName }) => displayName)).toEqual(['Other host', 'Guest']);
  });

  test('carries voice both ways in the new room', async () => {
    const { world, guest, otherHost, otherCode } = await startCallBesideOtherRoom();

    await world.joinRoom(guest, otherCode);

    expect(await world.measureSpeechMs(guest, otherHost)).toBeGreaterThan(300);
    expect(await world.measureSpeechMs(otherHost, guest)).toBeGreaterThan(300);
  });

  test('does not carry a recording into the new room', async () => {
    const { world, guest, otherHost, otherCode } = await startCallBesideOtherRoom();
    guest.call.setRecording(true);

    await world.joinRoom(guest, otherCode);

    expect(otherHost.findMember(guest)?.recording).toBe(false);
  });

  test('never stops the call, which a locked phone could not restart', async () => {
    const { world, guest, otherCode } = await startCallBesideOtherRoom();
    const phases = new Set<string>();
    guest.runtime.call.store.subscribe(({ phase }) => phases.add(phase));
    const stopAudio = jest.spyOn(guest.services.audio, 'stopAudio');

    await world.joinRoom(guest, otherCode);

    expect(phases).not.toContain('idle');
    expect(stopAudio).not.toHaveBeenCalled();
  });

  test('with an unknown code keeps the call', async () => {
    const { world, host, guest, code } = await startCallBesideOtherRoom();

    expect(await world.joinRoom(guest, 'ZZZZZZ')).toBe(false);

    expect(guest.call).toMatchObject({ phase: 'active', room: { code }, error: { reason: 'room_not_found' } });
    expect(await world.measureSpeechMs(guest, host)).toBeGreaterThan(300);
  });

  test('that is full keeps the call and its mute state', async () => {
    const { world, host, guest, otherCode } = await startCallBesideOtherRoom();
    await world.joinRoom(await world.addPhone({ name: 'Other guest' }), otherCode);
    guest.call.toggleMute();

    await world.joinRoom(guest, otherCode);

    expect(guest.call.error?.reason).toBe('room_full');
    expect(host.findMember(guest)).toMatchObject({ connection: 'connected', muteState: 'muted' });
  });

  test('can be cancelled without ending the call', async () => {
    const { clock, guest, otherHost, code, otherCode } = await startCallBesideOtherRoom();
    guest.link.setRoundTripMs(400);
    const joining = guest.call.joinRoom(otherCode, guest.name);
    await clock.advanceTime(300);

    guest.call.cancelJoin();
    await clock.advanceTime(1000);

    expect(await joining).toBe(false);
    expect(guest.call).toMatchObject({ phase: 'active', room: { code } });
    expect(otherHost.findMember(guest)).toBeUndefined();
  });

  test('opens a microphone that was muted before the join', async () => {
    const { world, guest, otherCode } = await startCallBesideOtherRoom();
    guest.call.toggleMute();

    await world.joinRoom(guest, otherCode);

    expect(guest.call.muteState).toBe('open');
  });

  test('keeps a mute made while the join is pending', async () => {
    const { clock, guest, otherHost, otherCode } = await startCallBesideOtherRoom();
    guest.link.setRoundTripMs(400);
    void guest.call.joinRoom(otherCode, guest.name);
    await clock.advanceTime(100);

    guest.call.toggleMute();
    await clock.advanceTime(2000);

    expect(otherHost.findMember(guest)?.muteState).toBe('muted');
  });

  test('starts muted on earphones connected while the join is pending', async () => {
    const { clock, guest, otherCode } = await startCallBesideOtherRoom();
    guest.services.audio.setRoute(SPEAKER);
    guest.link.setRoundTripMs(400);
    void guest.call.joinRoom(otherCode, guest.name);
    await clock.advanceTime(100);

    guest.services.audio.setRoute(EARPHONES);
    await clock.advanceTime(2000);

    expect(guest.call).toMatchObject({ room: { code: otherCode }, muteState: 'muted' });
  });

  test('is cancelled by a join to the current room', async () => {
    const { world, clock, guest, code, otherCode } = await startCallBesideOtherRoom();
    guest.link.setRoundTripMs(400);
    void guest.call.joinRoom(otherCode, guest.name);
    await clock.advanceTime(100);

    await world.joinRoom(guest, code);
    await clock.advanceTime(2000);

    expect(guest.call.room?.code).toBe(code);
  });

  test('is cancelled by Leave', async () => {
    const { clock, guest, otherCode } = await startCallBesideOtherRoom();
    guest.link.setRoundTripMs(400);
    void guest.call.joinRoom(otherCode, guest.name);
    await clock.advanceTime(100);

    guest.call.leaveCall();
    await clock.advanceTime(1000);

    expect(guest.call.phase).toBe('idle');
  });
});

test('a rate-limited room creation is reported as such', async () => {
  const { phone } = await createLonePhone();
  const refusal = { code: 'rate_limited', message: 'too many rooms' };
  phone.services.network.handleRoute('POST /rooms', () => Response.json(refusal, { status: 429 }));

  await phone.call.createRoom(phone.name);

  expect(phone.call.error).toEqual({ reason: 'rate_limited' });
});

test('a purchase by the host reaches the members at once', async () => {
  const { clock, server, phones } = await startTestCall([{ name: 'Host' }, { name: 'Guest' }], 'free');

  server.setPlanTier(await phones[0].getDeviceId(), 'day24');
  await clock.advanceTime(0);

  expect(phones[1].call.room).toMatchObject({ planTier: 'day24', maxMembers: 5, metered: false });
});

describe('leaving', () => {
  test('removes the member at once and closes the microphone', async () => {
    const { clock, phones } = await startTestCall([{ name: 'Host' }, { name: 'Guest' }]);
    const [host, guest] = phones;

    guest.call.leaveCall();
    await clock.advanceTime(0);

    expect(host.findMember(guest)).toBeUndefined();
    expect(guest.services.audio.isRunning).toBe(false);
  });

  test('without signal frees the slot when the signal returns', async () => {
    const { clock, phones } = await startTestCall([{ name: 'Host' }, { name: 'Guest' }]);
    const [host, guest] = phones;
    guest.services.network.setSignal(false);

    guest.call.leaveCall();
    await clock.advanceTime(5000);
    guest.services.network.setSignal(true);
    await clock.advanceTime(100);

    expect(host.findMember(guest)).toBeUndefined();
    expect(guest.call.phase).toBe('idle');
  });

  test('for another room without signal frees the old slot when the signal returns', async () => {
    const { world, clock, phones } = await startTestCall([{ name: 'Host' }, { name: 'Guest' }]);
    const [host, guest] = phones;
    const otherCode = await world.createRoom(await world.addPhone({ name: 'Other host' }));
    guest.services.network.setSignal(false);

    void guest.call.joinRoom(otherCode, guest.name);
    await clock.advanceTime(1000);
    guest.services.network.setSignal(true);
    await clock.advanceTime(100);

    expect(guest.call.room?.code).toBe(otherCode);
    expect(host.findMember(guest)).toBeUndefined();
  });

  test('opens no socket after the server has confirmed it', async () => {
    const { clock, phones } = await startTestCall([{ name: 'Host' }]);

    phones[0].call.leaveCall();
    await clock.advanceTime(10_000);

    expect(phones[0].link.sockets).toHaveLength(1);
  });

  test('and rejoining at once stays in the room', async () => {
    const { world, clock, phones, code } = await startTestCall([{ name: 'Host' }, { name: 'Guest' }]);
    const [host, guest] = phones;
    guest.link.sockets[0].stallTraffic();

    guest.call.leaveCall();
    await world.joinRoom(guest, code);
    guest.link.sockets[0].releaseTraffic();
    await clock.advanceTime(5000);

    expect(host.findMember(guest)?.connection).toBe('connected');
  });
});

describe('the last room', () => {
  test('is offered after a relaunch', async () => {
    const { world, phones, code } = await startTestCall([{ name: 'Host' }]);

    const relaunched = await world.addPhone({ name: 'Host', storage: phones[0].services.storage });

    expect(relaunched.call.lastRoom?.code).toBe(code);
  });

  test('is forgotten 12 hours after leaving', async () => {
    const { clock, phones } = await startTestCall([{ name: 'Host' }]);
    phones[0].call.leaveCall();

    clock.setWallTime(clock.getWallTimeMs() + 12 * 60 * 60 * 1000);
    phones[0].services.appState.setForeground(true);

    expect(phones[0].call.lastRoom).toBeNull();
  });
});

test('a member whose expired slot was taken is told that the room is full and can try again', async () => {
  const { world, clock, phones, code } = await startTestCall([{ name: 'Host' }, { name: 'Guest' }], 'free');
  const [, guest] = phones;
  guest.services.network.setSignal(false);
  await clock.advanceTime(75_000);
  await world.joinRoom(await world.addPhone({ name: 'Third' }), code);

  guest.services.network.setSignal(true);
  await clock.advanceTime(1000);

  expect(guest.call).toMatchObject({ phase: 'idle', error: { reason: 'room_full' }, lastRoom: { code } });
});

test('a member whom the host removes is told why and is not offered the room', async () => {
  const { clock, phones } = await startTestCall([{ name: 'Host' }, { name: 'Guest' }]);
  const [host, guest] = phones;

  host.call.removeMember(host.findMember(guest)!.id);
  await clock.advanceTime(0);

  expect(guest.call).toMatchObject({ phase: 'idle', error: { reason: 'removed_from_room' }, lastRoom: null });
  expect(host.call.members).toHaveLength(1);
});

test('a second instance of one device replaces the first, which does not reconnect', async () => {
  const { world, clock, phones, code } = await startTestCall([{ name: 'Host' }]);
  const { storage, secureStorage } = phones[0].services;
  const second = await world.addPhone({ name: 'Host', storage, secureStorage });

  await world.joinRoom(second, code);
  await clock.advanceTime(5000);

  expect(phones[0].call.error).toEqual({ reason: 'replaced' });
  expect(second.call.members).toMatchObject([{ isSelf: true, connection: 'connected' }]);
});
