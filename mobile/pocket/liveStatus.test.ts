import { EARPHONES, SPEAKER, startTestCall, TestWorld } from '../../dev/fakes/testCall';
import { STATUS_REFRESH_INTERVAL_MS } from './liveStatusContent';

const SETTLE_MS = 500;

async function startLockedCall(route = EARPHONES) {
  const { clock, phones } = await startTestCall([
    { name: 'Host', route },
    { name: 'Guest', route: EARPHONES },
  ]);
  const [host, guest] = phones;
  host.services.appState.setForeground(false);
  await clock.advanceTime(SETTLE_MS);
  const { liveStatus } = host.services;

  async function getContentAfter(action: () => unknown, durationMs = SETTLE_MS) {
    action();
    await clock.advanceTime(durationMs);
    return liveStatus.content;
  }
  return { clock, host, guest, liveStatus, getContentAfter };
}

test('it shows the microphone, the member count and the connection', async () => {
  const { liveStatus } = await startLockedCall();

  expect(liveStatus.content).toMatchObject({ title: 'Mic on', detail: '2 people · Connected' });
  expect(liveStatus.content?.actions.map(({ label }) => label)).toEqual(['Mute', 'Leave']);
});

test('push-to-talk offers no mute action', async () => {
  const { liveStatus } = await startLockedCall(SPEAKER);

  expect(liveStatus.content).toMatchObject({ title: 'Push to talk', actions: [{ id: 'leave' }] });
});

test('it follows a mute by another member', async () => {
  const { guest, getContentAfter } = await startLockedCall();

  expect(await getContentAfter(guest.call.muteAll)).toMatchObject({ title: 'Muted' });
});

test('it follows a departure', async () => {
  const { guest, getContentAfter } = await startLockedCall();

  expect(await getContentAfter(guest.call.leaveCall)).toMatchObject({ detail: '1 person · Connected' });
});

test('it follows a lost signal while JavaScript timers are frozen', async () => {
  const { clock, host, getContentAfter } = await startLockedCall();
  clock.areTimersFrozen = true;

  const content = await getContentAfter(() => host.services.network.setSignal(false), 5000);

  expect(content?.detail).toBe('2 people · Reconnecting…');
});

test('it follows the language', async () => {
  const { host, getContentAfter } = await startLockedCall();

  const content = await getContentAfter(() => host.runtime.settings.setState({ language: 'ja' }));

  expect(content).toMatchObject({ title: 'マイクオン', detail: '2人 · 接続済み' });
});

test('a burst of changes makes two updates and ends on the last state', async () => {
  const { host, liveStatus, getContentAfter } = await startLockedCall();
  liveStatus.updateCount = 0;

  const content = await getContentAfter(() => {
    for (let toggleCount = 0; toggleCount < 10; toggleCount += 1) host.call.toggleMute();
  });

  expect([liveStatus.updateCount, content?.title]).toEqual([2, 'Mic on']);
});

test('an unchanged status is renewed before it goes stale', async () => {
  const { clock, liveStatus } = await startLockedCall();
  liveStatus.updateCount = 0;

  await clock.advanceTime(STATUS_REFRESH_INTERVAL_MS);

  expect(liveStatus.updateCount).toBe(1);
  expect(liveStatus.content?.staleAfterMs).toBeGreaterThan(STATUS_REFRESH_INTERVAL_MS);
});

test('Mute tapped twice leaves the member muted', async () => {
  const { host, guest, liveStatus, getContentAfter } = await startLockedCall();

  await getContentAfter(() => liveStatus.pressAction('mute'));
  await getContentAfter(() => liveStatus.pressAction('mute'));

  expect(guest.findMember(host)?.muteState).toBe('muted');
});

test('Leave closes the microphone and removes the status, also just after an update with timers frozen', async () => {
  const { clock, host, guest, liveStatus, getContentAfter } = await startLockedCall();
  clock.areTimersFrozen = true;
  liveStatus.pressAction('mute');

  expect(await getContentAfter(() => liveStatus.pressAction('leave'))).toBeNull();
  expect(host.services.audio.isMicrophoneOpen).toBe(false);
  expect(guest.findMember(host)).toBeUndefined();
});

test('a headset that connects after Leave opens neither the microphone nor a status', async () => {
  const { host, getContentAfter } = await startLockedCall(SPEAKER);
  host.call.leaveCall();

  expect(await getContentAfter(() => host.services.audio.setRoute(EARPHONES))).toBeNull();
  expect(host.services.audio.isMicrophoneOpen).toBe(false);
});

test('a listen-only member has a status too', async () => {
  const { clock, phones } = await startTestCall([
    { name: 'Host', prepareServices: (services) => (services.permissions.promptAnswer = 'blocked') },
  ]);

  await clock.advanceTime(SETTLE_MS);

  expect(phones[0].services.liveStatus.content?.title).toBe('Listening only');
});

test('a status that could not start in the background starts on return to the foreground', async () => {
  const world = new TestWorld();
  const host = await world.addPhone({ name: 'Host' });
  host.services.appState.setForeground(false);
  await world.createRoom(host);
  await world.clock.advanceTime(SETTLE_MS);

  host.services.appState.setForeground(true);
  await world.clock.advanceTime(SETTLE_MS);

  expect(host.services.liveStatus.content?.title).toBe('Push to talk');
});

test('a launch removes the status that a crash left behind', async () => {
  const { liveStatus } = await startLockedCall();
  const world = new TestWorld();

  await world.addPhone({ name: 'Host', prepareServices: (services) => (services.liveStatus = liveStatus) });
  await world.clock.advanceTime(0);

  expect(liveStatus.content).toBeNull();
});
