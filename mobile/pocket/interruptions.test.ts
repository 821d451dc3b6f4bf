import { EARPHONES, startTestCall } from '../../dev/fakes/testCall';
import { RESUME_RETRY_INTERVAL_MS, SUSPENDED_NOTICE_DELAY_MS } from './interruptions';

const SETTLE_MS = 500;

async function startLockedCall(platform: 'ios' | 'android' = 'ios') {
  const { world, clock, phones } = await startTestCall([
    { name: 'Host', route: EARPHONES, platform },
    { name: 'Guest', route: EARPHONES },
  ]);
  const [host, guest] = phones;
  const { audio, appState, reopenNotice } = host.services;
  appState.setForeground(false);

  async function setInterrupted(isInterrupted: boolean) {
    audio.setInterrupted(isInterrupted);
    await clock.advanceTime(SETTLE_MS);
  }
  const isShownOnHold = () => guest.findMember(host)?.status.onHold;
  return { world, clock, host, guest, audio, appState, reopenNotice, setInterrupted, isShownOnHold };
}

test('an interruption shows as on hold to the room and on the lock screen', async () => {
  const { host, setInterrupted, isShownOnHold } = await startLockedCall();

  await setInterrupted(true);

  expect(isShownOnHold()).toBe(true);
  expect(host.services.liveStatus.content?.title).toBe('On hold');
});

test('an open microphone is heard again after the interruption', async () => {
  const { world, host, guest, reopenNotice, setInterrupted, isShownOnHold } = await startLockedCall();

  await setInterrupted(true);
  await setInterrupted(false);

  expect(await world.measureSpeechMs(host, guest)).toBeGreaterThan(300);
  expect([isShownOnHold(), reopenNotice.notice]).toEqual([false, null]);
});

test('a muted microphone stays muted after the interruption', async () => {
  const { world, host, guest, setInterrupted } = await startLockedCall();
  host.call.toggleMute();

  await setInterrupted(true);
  await setInterrupted(false);

  expect(await world.measureSpeechMs(host, guest)).toBe(0);
  expect(host.call).toMatchObject({ muteState: 'muted', audioRoute: EARPHONES });
});

test('the call does not take the audio back while the interruption lasts', async () => {
  const { clock, audio, setInterrupted } = await startLockedCall('android');

  await setInterrupted(true);
  await clock.advanceTime(2 * RESUME_RETRY_INTERVAL_MS);

  expect(audio.isRunning).toBe(false);
});

test('iOS schedules the reopen notice at once, because it may suspend the app', async () => {
  const { reopenNotice, setInterrupted } = await startLockedCall('ios');

  await setInterrupted(true);

  expect(reopenNotice.notice?.delayMs).toBe(SUSPENDED_NOTICE_DELAY_MS);
});

describe('when the system refuses to return the audio', () => {
  async function refuseResume() {
    const call = await startLockedCall('android');
    await call.setInterrupted(true);
    call.audio.isRestartRefused = true;
    await call.setInterrupted(false);
    call.audio.isRestartRefused = false;
    return call;
  }

  test('the member stays on hold and is asked to open the app', async () => {
    const { reopenNotice, isShownOnHold } = await refuseResume();

    expect(isShownOnHold()).toBe(true);
    expect(reopenNotice.notice).toMatchObject({ title: 'Your call is on hold', delayMs: 0 });
  });

  test('opening the app resumes the call and removes the notice', async () => {
    const { clock, appState, reopenNotice, isShownOnHold } = await refuseResume();

    appState.setForeground(true);
    await clock.advanceTime(SETTLE_MS);

    expect([isShownOnHold(), reopenNotice.notice]).toEqual([false, null]);
  });

  test('a retry resumes the call', async () => {
    const { clock, isShownOnHold } = await refuseResume();

    await clock.advanceTime(RESUME_RETRY_INTERVAL_MS);

    expect(isShownOnHold()).toBe(false);
  });

  test('leaving removes the notice', async () => {
    const { clock, host, reopenNotice } = await refuseResume();

    host.call.leaveCall();
    await clock.advanceTime(0);

    expect(reopenNotice.notice).toBeNull();
  });
});

test('a second interruption that begins during the restart keeps the member on hold', async () => {
  const { audio, setInterrupted, isShownOnHold } = await startLockedCall();
  await setInterrupted(true);

  audio.setInterrupted(false);
  await setInterrupted(true);

  expect(isShownOnHold()).toBe(true);
});

test('an interruption outside a call does not hold the next call', async () => {
  const { world, host, setInterrupted } = await startLockedCall();
  host.call.leaveCall();
  await setInterrupted(true);

  await world.createRoom(host);

  expect(host.call.suspensions).toEqual([]);
});
