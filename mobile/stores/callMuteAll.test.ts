import { EARPHONES, startTestCall } from '../../dev/fakes/testCall';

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

  test('lets its sender stay unmuted when its echo crosses a new join', async () => {
    const { world, clock, sender, open } = await startTrio();
    await clock.advanceTime(1000);
    sender.link.setRoundTripMs(200);
    sender.link.sockets[0].stallTraffic();
    sender.call.muteAll();
    sender.call.toggleMute();
    sender.services.network.reportConnectivity({ isOnline: true, type: 'cellular' });
    await clock.advanceTime(120);
    sender.link.sockets[1].stallTraffic();

    sender.link.sockets[0].releaseTraffic();
    await clock.advanceTime(500);
    sender.link.sockets[1].releaseTraffic();
    await clock.advanceTime(500);

    expect(await world.measureSpeechMs(sender, open)).toBeGreaterThan(500);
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
