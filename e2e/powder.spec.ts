import { powderBandColors } from '@/theme';

import { expect, getApiUrl, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { openPowderMap, selectOption, waitForPowderEstimates } from './support/powder';

const DISCLAIMER = /^An estimate of snow that has already fallen\. Not a forecast or an avalanche rating\. Updated /;

async function expectOverlay(phone: Phone, label: string): Promise<void> {
  const map = phone.page.getByRole('group', { name: label });
  await expect(map.locator(`path[fill="${powderBandColors[2]}"]`).first()).toBeVisible();
  await expect(phone.findText(DISCLAIMER)).toBeVisible();
}

async function readDeepestCm(phone: Phone): Promise<number> {
  const label = await phone.page.getByRole('img', { name: /^Deepest/ }).getAttribute('aria-label');
  return Number(label?.match(/\d+/)?.[0]);
}

test.beforeAll(waitForPowderEstimates);

test('Acceptance 10: Powder Map shows 48 h with location denied and no sign-in', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await phone.page.evaluate(() => window.yamabiko.location.setPermissions({ foreground: 'blocked' }));
  const credentials: (string | undefined)[] = [];
  phone.page.on('request', (request) => {
    if (request.url().includes('/powder/')) credentials.push(request.headers().authorization);
  });

  await openPowderMap(phone);
  await selectOption(phone, '48 h');

  await expectOverlay(phone, 'Snow at Niseko in the last 48 hours');
  expect(new Set(credentials)).toEqual(new Set([undefined]));
});

test('Acceptance 10: after one visit, 48 h shows with the network off', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await openPowderMap(phone);
  await expectOverlay(phone, 'Snow at Niseko in the last 24 hours');

  await phone.page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await phone.relaunchApp();
  await openPowderMap(phone);
  await selectOption(phone, '48 h');

  await expectOverlay(phone, 'Snow at Niseko in the last 48 hours');
  await expect(phone.findText('No connection')).toBeVisible();
});

test('a longer window shows deeper snow', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await openPowderMap(phone);
  const dayCm = await readDeepestCm(phone);

  await selectOption(phone, '48 h');

  await expect.poll(() => readDeepestCm(phone)).toBeGreaterThan(dayCm);
});

test('a tap reads the estimate at that spot', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await openPowderMap(phone);
  await selectOption(phone, /Kiroro/);

  await phone.page.getByRole('group', { name: /Snow at Kiroro/ }).click({ position: { x: 150, y: 380 } });

  await expect(phone.page.getByRole('img', { name: /^Here \d+ cm$/ })).toBeVisible();
});
