import { createUsageStorage } from '../../dev/fakes/plans';
import { EARPHONES, startTestCall } from '../../dev/fakes/testCall';

/** The guest has `remainingS` left and an open microphone, as does the host with a full allowance. */
async function startCallWithTimeLeft(remainingS, planTier = 'free') {
  const storage = await createUsageStorage(remainingS);
  const phoneOptions = [
    { name: 'Host', route: EARPHONES },
    { name: 'Guest', route: EARPHONES, storage },
  ];
  const { phones, ...call } = await startTestCall(phoneOptions, planTier);
  const [host, guest] = phones;
  return { ...call, host, guest };
}

async function startExhaustedCall() {
  const call = await startCallWithTimeLeft(2);
  await call.clock.advanceTime(6000);
  return call;
}

const getSpokenTexts = (phone) => phone.services.speech.utterances.map(({ text }) => text);
const getRemainingS = (phone) => phone.runtime.plans.allowance.getState().remainingS;

test.each([
  [302, '5 free minutes left.'],
  [62, 'One free minute left.'],
])('a call that starts with %i s left speaks one warning', async (remainingS, expectedText) => {
  const { clock, guest } = await startCallWithTimeLeft(remainingS);

  await clock.advanceTime(12_000);

  expect(getSpokenTexts(guest)).toEqual([expectedText]);
});

test('at zero, audio stops both ways', async () => {
  const { world, host, guest } = await startExhaustedCall();

  expect(await world.measureSpeechMs(guest, host, 1500)).toBe(0);
  expect(await world.measureSpeechMs(host, guest, 1500)).toBe(0);
});

test('at zero, the member stays in the room and is shown as out of minutes', async () => {
  const { host, guest } = await startExhaustedCall();

  expect(host.findMember(guest)).toMatchObject({ connection: 'connected', status: { outOfMinutes: true } });
});

test('a member who joins with no minutes left is suspended at once', async () => {
  const { guest } = await startCallWithTimeLeft(0);

  expect(guest.call.suspensions).toEqual(['outOfMinutes']);
});

test('an ad resumes an exhausted call', async () => {
  const { world, host, guest } = await startExhaustedCall();

  await guest.runtime.plans.watchAd();

  expect(await world.measureSpeechMs(host, guest, 1500)).toBeGreaterThan(500);
});

test('an ad closed early does not resume the call', async () => {
  const { guest } = await startExhaustedCall();
  guest.services.ads.outcome = 'closedEarly';

  await guest.runtime.plans.watchAd();

  expect(guest.call.suspensions).toEqual(['outOfMinutes']);
});

test("the host's purchase resumes an exhausted guest", async () => {
  const { world, server, host, guest } = await startExhaustedCall();

  server.setPlanTier(await host.getDeviceId(), 'day24');

  expect(await world.measureSpeechMs(host, guest, 1500)).toBeGreaterThan(500);
});

test("the host's plan covers a guest's time", async () => {
  const { clock, guest } = await startCallWithTimeLeft(600, 'month5');

  await clock.advanceTime(10_000);

  expect(getRemainingS(guest)).toBe(600);
});

test('free minutes start counting when the plan expires mid-call', async () => {
  const { clock, server, host, guest } = await startCallWithTimeLeft(600, 'month5');

  server.setPlanTier(await host.getDeviceId(), 'free');
  await clock.advanceTime(11_000);

  expect(getRemainingS(guest)).toBeCloseTo(590, 0);
});

test('a locked phone with frozen timers is still metered', async () => {
  const { clock, guest } = await startCallWithTimeLeft(8);
  guest.services.appState.setForeground(false);
  clock.areTimersFrozen = true;

  await clock.advanceTime(9000);

  expect(guest.call.suspensions).toEqual(['outOfMinutes']);
});

test('time on hold is not counted', async () => {
  const { clock, guest } = await startCallWithTimeLeft(600);
  guest.services.audio.isRestartRefused = true;
  guest.services.audio.setInterrupted(true);
  const expectedRemainingS = getRemainingS(guest);

  await clock.advanceTime(10_000);

  expect(getRemainingS(guest)).toBe(expectedRemainingS);
});

test('time after leaving is not counted', async () => {
  const { clock, guest } = await startCallWithTimeLeft(600);
  guest.call.leaveCall();
  const expectedRemainingS = getRemainingS(guest);

  await clock.advanceTime(10_000);

  expect(getRemainingS(guest)).toBe(expectedRemainingS);
});
