import { HIRAFU_BASE, KIRORO_BASE, OUTSIDE_EVERY_RESORT } from '../dev/fakes/resortServer';
import { startCall } from './support/call';
import { expect, getApiUrl, test } from './support/fixtures';
import { EARPHONES, type Phone } from './support/Phone';
import { findLift, findSwitch, openTab, selectResort, setPosition } from './support/resorts';

function listWaitPings(phone: Phone) {
  return phone.page.evaluate(() => {
    const requests = window.yamabiko.network.requests.filter(({ url }) => url.endsWith('/wait'));
    return Promise.all(
      requests.map(async (request) => ({
        body: await request.clone().json(),
        headerNames: [...request.headers.keys()],
      })),
    );
  });
}

function listSpokenTexts(phone: Phone): Promise<string[]> {
  return phone.page.evaluate(() => window.yamabiko.speech.utterances.map(({ text }) => text));
}

function getLocationUpdateOptions(phone: Phone) {
  return phone.page.evaluate(() => window.yamabiko.location.getUpdateOptions());
}

async function optInFromSettings(phone: Phone): Promise<void> {
  await openTab(phone, 'Settings');
  await findSwitch(phone, 'Send location for lift waits').click();
  await phone.findButton('Send my location').click();
  await expect(findSwitch(phone, 'Send location for lift waits')).toBeChecked();
}

test('Acceptance 9: no wait ping is sent 20 km outside every resort', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await setPosition(phone, OUTSIDE_EVERY_RESORT);

  await optInFromSettings(phone);

  // The switch to coarse positions shows that the app has handled a fix.
  await expect.poll(() => getLocationUpdateOptions(phone)).toMatchObject({ accuracy: 'low' });
  await openTab(phone, 'Resorts');
  await expect(findLift(phone, 'Isola Gondola')).toBeVisible();
  expect(await listWaitPings(phone)).toEqual([]);
});

test('Acceptance 11: the cached lifts show with their time in airplane mode', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await openTab(phone, 'Resorts');
  await expect(findLift(phone, 'Ace Gondola, Open')).toBeVisible();
  const timestamp = await phone.findText(/^Updated .*\d\d:\d\d$/).innerText();

  await phone.page.route(`${getApiUrl()}/**`, (route) => route.abort('internetdisconnected'));
  await phone.relaunchApp();
  await openTab(phone, 'Resorts');

  await expect(phone.findText('No connection')).toBeVisible();
  await expect(phone.findText(timestamp)).toBeVisible();
  await expect(findLift(phone, 'Ace Gondola, Open')).toBeVisible();
  await expect(findLift(phone, 'Ace Pair 4, Hold')).toBeVisible();
});

test('the server accepts an anonymous, rounded ping after the opt-in in onboarding', async ({ openPhone }) => {
  const phone = await openPhone('Visitor', { isFreshInstall: true });
  const response = phone.page.waitForResponse(
    (candidate) => candidate.url().endsWith('/wait') && candidate.status() !== 204,
  );
  await setPosition(phone, { lat: 42.861472, lng: 140.697771 });

  await phone.findButton('Not now').click();
  await phone.findButton('Send my location').click();

  expect((await response).status()).toBe(202);
  const [ping] = await listWaitPings(phone);
  expect(ping.body).toEqual({
    dailyToken: expect.stringMatching(/^[0-9a-f]{32}$/),
    lat: 42.8615,
    lng: 140.6978,
    at: expect.stringMatching(/0\.000Z$/),
  });
  expect(ping.headerNames).toEqual(['content-type']);
});

test('opting out stops the location task, also after a relaunch', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await setPosition(phone, HIRAFU_BASE);
  await optInFromSettings(phone);
  await expect.poll(() => getLocationUpdateOptions(phone)).not.toBeNull();

  await findSwitch(phone, 'Send location for lift waits').click();
  await expect.poll(() => getLocationUpdateOptions(phone)).toBeNull();
  await phone.relaunchApp();

  await openTab(phone, 'Settings');
  await expect(findSwitch(phone, 'Send location for lift waits')).not.toBeChecked();
  expect(await getLocationUpdateOptions(phone)).toBeNull();
});

test('a resort picked by hand shows its lifts, waits, snow and notice', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await openTab(phone, 'Resorts');

  await selectResort(phone, 'Rusutsu Resort');

  await expect(findLift(phone, 'Isola Gondola, Open, \\d+ min wait, 09:00–16:00')).toBeVisible();
  await expect(findLift(phone, 'Yotei Gondola, Closed')).toBeVisible();
  await expect(phone.findText('185 cm')).toBeVisible();
  await expect(phone.findText(/^強風のため/)).toBeVisible();
});

test('a hold published by the resort is announced', async ({ openPhone, request }) => {
  const phone = await openPhone('Visitor');
  await setPosition(phone, KIRORO_BASE);
  await openTab(phone, 'Resorts');
  await findSwitch(phone, 'Voice announcements').click();
  await phone.findButton('Send my location').click();
  await expect
    .poll(() => phone.page.evaluate(() => window.yamabiko.storage.getItem('announcementBaselines')))
    .toContain('kiroro');
  await expect(findLift(phone, 'Center Express, Open')).toBeVisible();

  await request.post(`${getApiUrl()}/dev/resorts`, { data: { lifts: { 'kiroro-center-express': 'hold' } } });
  await openTab(phone, 'Home');
  await openTab(phone, 'Resorts');

  await expect.poll(() => listSpokenTexts(phone)).toEqual(['On hold: Center Express.']);
  await request.post(`${getApiUrl()}/dev/resorts`, { data: { lifts: { 'kiroro-center-express': 'open' } } });
});

test('Listen in a call’s Info sheet speaks on that phone only', async ({ openPhone }) => {
  const host = await openPhone('Host', { route: EARPHONES });
  const guest = await openPhone('Guest');
  await startCall(host, guest);

  await host.findButton('Info').click();
  await host.findButton('Listen').click();

  await expect.poll(() => listSpokenTexts(host)).toEqual([expect.stringContaining('Upper lifts are on wind hold')]);
  expect(await listSpokenTexts(guest)).toEqual([]);
});
