import { EARPHONES, startTestCall, TestWorld } from '../../dev/fakes/testCall';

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

  test('another room leaves the current one', async () => {
    const { world, phones } = await startTestCall([{ name: 'Host' }, { name: 'Guest' }]);
    const [host, guest] = phones;

    await world.createRoom(guest);

    expect(host.findMember(guest)).toBeUndefined();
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

test('a member whom the host removes is told why and is not offered the room', async () => {
  const { clock, phones } = await startTestCall([{ name: 'Host' }, { name: 'Guest' }]);
  const [host, guest] = phones;

  host.call.removeMember(host.findMember(guest)!.id);
  await clock.advanceTime(0);

  expect(guest.call).toMatchObject({ phase: 'idle', error: { reason: 'removed_from_room' }, lastRoom: null });
  expect(host.call.members).toHaveLength(1);
});

test('a second instance of one device takes the call over without a fight', async () => {
  const { world, clock, phones, code } = await startTestCall([{ name: 'Host' }]);
  const { storage, secureStorage } = phones[0].services;
  const second = await world.addPhone({ name: 'Host', storage, secureStorage });

  await world.joinRoom(second, code);
  await clock.advanceTime(5000);

  expect(phones[0].call.error).toEqual({ reason: 'replaced' });
  expect(second.call.members).toMatchObject([{ isSelf: true, connection: 'connected' }]);
});

describe('All', () => {
  async function startTrio() {
    const call = await startTestCall([
      { name: 'Sender', route: EARPHONES },
      { name: 'Open', route: EARPHONES },
      { name: 'Push' },
    ]);
    const [sender, open, push] = call.phones;
    const getMuteStates = () => call.phones.map((phone) => phone.call.members.map(({ muteState }) => muteState));
    return { ...call, sender, open, push, getMuteStates };
  }

  test('mutes the earphone members, the sender included, and not the push-to-talk member', async () => {
    const { clock, sender, getMuteStates } = await startTrio();

    sender.call.muteAll();
    await clock.advanceTime(0);

    expect(getMuteStates()).toEqual(Array(3).fill(['muted', 'muted', 'ptt']));
  });

  test('does not interrupt a push-to-talk hold', async () => {
    const { world, sender, push } = await startTrio();
    push.call.pressTalk();

    sender.call.muteAll();

    expect(await world.measureSpeechMs(push, sender)).toBeGreaterThan(700);
  });

  test('tells the others who sent it', async () => {
    const { clock, sender, open } = await startTrio();

    sender.call.muteAll();
    await clock.advanceTime(0);

    expect(open.call.muteAllNotice).toMatchObject({ displayName: 'Sender', isSelf: false });
    expect(sender.call.muteAllNotice).toMatchObject({ isSelf: true });
  });

  test('never unmutes anyone when it is sent again', async () => {
    const { clock, sender, getMuteStates } = await startTrio();

    sender.call.muteAll();
    sender.call.muteAll();
    await clock.advanceTime(0);

    expect(getMuteStates()).toEqual(Array(3).fill(['muted', 'muted', 'ptt']));
  });

  test('lets its sender unmute before the server has echoed it', async () => {
    const { clock, sender, getMuteStates } = await startTrio();
    sender.link.setRoundTripMs(200);

    sender.call.muteAll();
    sender.call.toggleMute();
    await clock.advanceTime(500);

    expect(getMuteStates()).toEqual(Array(3).fill(['open', 'muted', 'ptt']));
  });

  test('converges when it crosses an unmute on the wire', async () => {
    const { clock, sender, open, getMuteStates } = await startTrio();
    open.call.toggleMute();
    open.link.setRoundTripMs(200);

    open.call.toggleMute();
    sender.call.muteAll();
    await clock.advanceTime(500);

    expect(getMuteStates()).toEqual(Array(3).fill(['muted', 'muted', 'ptt']));
  });

  test('holds for a member who was reconnecting', async () => {
    const { world, clock, sender, open } = await startTrio();
    open.services.network.setSignal(false);
    sender.call.muteAll();
    await clock.advanceTime(4000);

    open.services.network.setSignal(true);

    expect(await world.measureSpeechMs(open, sender)).toBe(0);
    expect(open.call).toMatchObject({ connection: 'connected', muteState: 'muted' });
  });

  test('is not applied again by a later reconnect', async () => {
    const { clock, server, sender, open } = await startTrio();
    sender.call.muteAll();
    await clock.advanceTime(0);
    open.call.toggleMute();

    server.restartServer();
    await clock.advanceTime(2500);

    expect(sender.findMember(open)).toMatchObject({ connection: 'connected', muteState: 'open' });
  });

  test('does not apply to someone who joins afterwards', async () => {
    const { world, sender, code } = await startTrio();
    sender.call.muteAll();
    const late = await world.addPhone({ name: 'Late', route: EARPHONES });

    await world.joinRoom(late, code);

    expect(late.call).toMatchObject({ muteState: 'open', muteAllNotice: null });
  });

  test('sent during a dropout takes effect after the reconnect', async () => {
    const { clock, sender, open } = await startTrio();
    sender.services.network.setSignal(false);
    sender.call.muteAll();
    await clock.advanceTime(4000);

    sender.services.network.setSignal(true);
    await clock.advanceTime(100);

    expect(open.call.muteState).toBe('muted');
  });
});
