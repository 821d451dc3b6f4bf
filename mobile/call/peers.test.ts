import { EARPHONES, startTestCall, type TestPhone } from '../../dev/fakes/testCall';

/** Carries everything that `sender` produces to `receiver`, as a direct link does. */
function linkPeer(sender: TestPhone, receiver: TestPhone): void {
  const senderId = sender.call.ownParticipantId!;
  const { peers } = receiver.runtime.call;
  peers.setReachable([senderId]);
  sender.runtime.call.subscribe('voiceProduced', (message) => peers.receiveVoice(senderId, message));
  sender.runtime.call.subscribe('peerMessageProduced', (message) => peers.receiveMessage(senderId, message));
}

async function startLinkedPair() {
  const call = await startTestCall([
    { name: 'Host', route: EARPHONES },
    { name: 'Guest', route: EARPHONES },
  ]);
  const [host, guest] = call.phones;
  linkPeer(host, guest);
  linkPeer(guest, host);
  return { ...call, host, guest };
}

test('a frame that arrives on both transports is played once', async () => {
  const { world, host, guest } = await startLinkedPair();
  const sequences: number[] = [];
  guest.runtime.call.subscribe('framePlayed', ({ sequence }) => sequences.push(sequence));

  await world.measureSpeechMs(host, guest);

  expect(sequences.length).toBeGreaterThan(8);
  expect(sequences).toEqual([...new Set(sequences)]);
});

test('without the server the call shows as direct and voice continues', async () => {
  const { world, clock, host, guest } = await startLinkedPair();

  guest.services.network.setSignal(false);
  await clock.advanceTime(4000);

  expect(guest.call).toMatchObject({ connection: 'direct', isServerConnected: false });
  expect(await world.measureSpeechMs(guest, host)).toBeGreaterThan(500);
});

test("a peer's own report outranks the server's stale copy", async () => {
  const { clock, host, guest } = await startLinkedPair();
  guest.services.network.setSignal(false);

  guest.call.toggleMute();
  await clock.advanceTime(12_000);

  expect(host.findMember(guest)).toMatchObject({ muteState: 'muted', connection: 'connected', isDirect: true });
});

test('an All that the server delivers late does not mute a member who has since unmuted', async () => {
  const { clock, host, guest } = await startLinkedPair();
  guest.services.network.setSignal(false);
  host.call.muteAll();
  guest.call.toggleMute();
  await clock.advanceTime(4000);

  guest.services.network.setSignal(true);
  await clock.advanceTime(100);
  host.runtime.call.peers.setReachable([]);

  expect(host.findMember(guest)?.muteState).toBe('open');
});

test('a peer that leaves without signal stays unlisted when the server reports it disconnected', async () => {
  const { clock, host, guest } = await startLinkedPair();
  guest.services.network.setSignal(false);

  guest.call.leaveCall();
  await clock.advanceTime(12_000);

  expect(host.findMember(guest)).toBeUndefined();
});

test('a call resumes from a snapshot without signal, and joins the server when the signal returns', async () => {
  const { clock, host, guest } = await startLinkedPair();
  const { room, members, ownParticipantId } = guest.call;
  guest.call.leaveCall();
  await clock.advanceTime(0);
  guest.services.network.setSignal(false);

  await guest.runtime.call.peers.resumeCall({ room: room!, members, ownParticipantId: ownParticipantId! }, guest.name);
  await clock.advanceTime(20_000);
  expect(guest.call).toMatchObject({ phase: 'active', connection: 'reconnecting' });

  guest.services.network.setSignal(true);
  await clock.advanceTime(100);
  expect(guest.call.members.map(({ displayName }) => displayName)).toEqual([host.name, guest.name]);
  expect(guest.call.isServerConnected).toBe(true);
});
