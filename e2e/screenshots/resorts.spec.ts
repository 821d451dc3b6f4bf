import type { ResortStatus } from '@/resorts/resortQuery';

import { HIRAFU_BASE } from '../../dev/fakes/resortServer';
import { createRoom } from '../support/call';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { findLift, findSwitch, openTab, selectResort, setPosition } from '../support/resorts';
import { captureScreen } from '../support/screenshots';

const RESORT_URL_PATTERN = /\/resorts\/[a-z-]+$/;
const LONG_NOTICE = [
  '本日は強風のため、上部リフトの運転を見合わせています。次回の判断は11:00の予定です。',
  'Upper lifts are on hold because of strong wind. All gates stay closed today, so please stay inside the ropes.',
].join('\n');

async function rewriteResponses(phone: Phone, rewrite: (status: ResortStatus) => Partial<ResortStatus>): Promise<void> {
  await phone.page.route(RESORT_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const status = (await response.json()) as ResortStatus;
    await route.fulfill({ response, json: { ...status, ...rewrite(status) } });
  });
}

test('Resorts tab', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await setPosition(phone, HIRAFU_BASE);
  await openTab(phone, 'Resorts');
  await expect(findLift(phone, 'Ace Gondola')).toBeVisible();
  await findSwitch(phone, 'Voice announcements').click();
  await captureScreen(phone, 'resorts-opt-in');
  await phone.findButton('Send my location').click();
  await expect(phone.findText('Nearest resort')).toBeVisible();
  await captureScreen(phone, 'resorts');

  await phone.findButton(/change resort$/).click();
  await captureScreen(phone, 'resorts-picker');
  await phone.findButton('Close').click();
  await phone.page.getByRole('heading', { name: 'Grand Hirafu' }).evaluate((heading) => heading.scrollIntoView());
  await captureScreen(phone, 'resorts-lifts');
  await phone.findText('Snow and weather').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(phone, 'resorts-weather');
  // The height of the content differs between variants, and each variant resizes the credit.
  await phone
    .findText(/^Station weather/)
    .evaluate((credit) => new ResizeObserver(() => credit.scrollIntoView()).observe(credit));
  await captureScreen(phone, 'resorts-footer');
  await openTab(phone, 'Settings');
  await captureScreen(phone, 'resorts-settings');
});

test('Resorts tab while loading, offline and after a failure', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await phone.page.route(/\/resorts\/kiroro$/, () => undefined);
  await openTab(phone, 'Resorts');
  await expect(findLift(phone, 'Ace Gondola')).toBeVisible();
  await phone.setSignal(false);
  await openTab(phone, 'Home');
  await openTab(phone, 'Resorts');
  await expect(phone.findText('No connection')).toBeVisible();
  await captureScreen(phone, 'resorts-cached');
  await selectResort(phone, 'Rusutsu Resort');
  await captureScreen(phone, 'resorts-offline');
  await phone.setSignal(true);
  await selectResort(phone, 'Kiroro');
  await captureScreen(phone, 'resorts-loading');
  await phone.page.route(/\/resorts\/niseko-moiwa$/, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' }, json: { code: 'internal' } }),
  );
  await selectResort(phone, 'Niseko Moiwa');
  await expect(phone.findText('That didn’t work')).toBeVisible();
  await captureScreen(phone, 'resorts-error');
});

test('Resorts tab with stale and missing data', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  const yesterday = new Date(Date.now() - 86_400_000).toISOString();
  await rewriteResponses(phone, ({ id, lifts, report }) =>
    id === 'niseko-moiwa'
      ? { lifts: lifts.map((lift) => ({ ...lift, status: 'unknown', hours: undefined, waitMin: null })) }
      : {
          updatedAt: yesterday,
          lifts: lifts.map((lift) => ({
            ...lift,
            stale: true,
            updatedAt: yesterday,
            waitMin: null,
            note: '下り最終16:00',
          })),
          report: { ...report, stale: true, updatedAt: yesterday, snowCm: null },
          notices: [{ id: 'long', text: LONG_NOTICE, firstSeenAt: yesterday, areaId: 'grand-hirafu' }],
        },
  );
  await openTab(phone, 'Resorts');
  await expect(findLift(phone, 'Ace Gondola')).toBeVisible();
  await captureScreen(phone, 'resorts-stale');
  await phone.findText('Read more').click();
  await captureScreen(phone, 'resorts-notice');
  await selectResort(phone, 'Niseko Moiwa');
  await expect(phone.findText('No lift status')).toBeVisible();
  await captureScreen(phone, 'resorts-unknown');
});

test('Location sending in onboarding, and refused', async ({ openPhone }) => {
  const phone = await openPhone('Visitor', { isFreshInstall: true });
  await phone.findButton('Not now').click();
  await captureScreen(phone, 'onboarding-location');
  await phone.findButton('Not now').click();
  await phone.page.evaluate(() => window.yamabiko.location.setPromptAnswer('blocked'));
  await openTab(phone, 'Settings');
  await findSwitch(phone, 'Send location for lift waits').click();
  await phone.findButton('Send my location').click();
  await captureScreen(phone, 'resorts-location-denied');
  await phone.findButton('Close').click();
  await openTab(phone, 'Resorts');
  await phone.findButton(/change resort$/).click();
  await phone.page.getByRole('radio', { name: 'Nearest to me' }).click();
  await expect(phone.findText('Location is off')).toBeVisible();
  await captureScreen(phone, 'resorts-picker-denied');
});

test('Info in a call', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  await createRoom(phone);
  await phone.findButton('Info').click();
  await expect(findLift(phone, 'Ace Gondola')).toBeVisible();
  await captureScreen(phone, 'call-info');
});
