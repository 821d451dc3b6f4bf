import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { openPowderMap, selectOption, waitForPowderEstimates } from '../support/powder';
import { openTab, selectResort } from '../support/resorts';
import { captureScreen } from '../support/screenshots';

const POWDER_URL_PATTERN = /\/powder\//;
const HOUR_MS = 3_600_000;

/** Relaunches the app with `overrides` merged into every Powder Map response. */
async function rewriteResponses(phone: Phone, overrides: object): Promise<void> {
  await phone.page.route(POWDER_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
  await phone.relaunchApp();
}

test.beforeAll(waitForPowderEstimates);

test('Powder Map with data', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await expect(phone.page.getByTestId('powderPreview')).toBeVisible();
  await captureScreen(phone, 'powder-card');
  await openPowderMap(phone);
  await captureScreen(phone, 'powder-24h');
  await selectOption(phone, '12 h');
  await captureScreen(phone, 'powder-12h');
  await selectOption(phone, '48 h');
  await selectOption(phone, /Rusutsu/);
  await phone.page.getByRole('group', { name: /Snow at Rusutsu/ }).click({ position: { x: 220, y: 420 } });
  await captureScreen(phone, 'powder-48h-spot');
  await selectOption(phone, '24 h');
  await selectOption(phone, /Kiroro/);
  await captureScreen(phone, 'powder-kiroro');
  await phone.findButton('About this map').click();
  await captureScreen(phone, 'powder-about');
});

test('Powder Map without a connection', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await expect(phone.page.getByTestId('powderPreview')).toBeVisible();
  await phone.setSignal(false);
  await openPowderMap(phone);
  await captureScreen(phone, 'powder-offline-saved');
  await selectOption(phone, /Kiroro/);
  await captureScreen(phone, 'powder-offline-empty');
});

test('Powder Map while loading and after a failure', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await openPowderMap(phone);
  await phone.page.route(POWDER_URL_PATTERN, () => undefined);
  await selectOption(phone, /Kiroro/);
  await captureScreen(phone, 'powder-loading');
  await phone.page.route(POWDER_URL_PATTERN, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' }, json: { code: 'internal' } }),
  );
  await selectOption(phone, /Rusutsu/);
  await captureScreen(phone, 'powder-error');
});

test('Powder Map with late or too few readings', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await rewriteResponses(phone, { observedAt: new Date(Date.now() - 20 * HOUR_MS).toISOString() });
  await openPowderMap(phone);
  await captureScreen(phone, 'powder-stale');
  await rewriteResponses(phone, { missingHourCount: 2 });
  await openPowderMap(phone);
  await expect(phone.findText('2 hours of readings are missing')).toBeVisible();
  await captureScreen(phone, 'powder-missing-hours');
  await rewriteResponses(phone, { features: [] });
  await expect(phone.findText('No estimate')).toBeVisible();
  await captureScreen(phone, 'powder-card-no-estimate');
  await openPowderMap(phone);
  await captureScreen(phone, 'powder-no-estimate');
});

test('Powder Map card without data', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await phone.page.route(POWDER_URL_PATTERN, () => undefined);
  await openTab(phone, 'Resorts');
  await selectResort(phone, 'Kiroro');
  await openTab(phone, 'Home');
  await captureScreen(phone, 'powder-card-loading');
  await phone.setSignal(false);
  await openTab(phone, 'Resorts');
  await selectResort(phone, 'Rusutsu Resort');
  await openTab(phone, 'Home');
  await expect(phone.findText('Loads when you have signal')).toBeVisible();
  await captureScreen(phone, 'powder-card-offline');
});
