import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { openPowderMap, selectOption, waitForPowderEstimates } from '../support/powder';
import { captureScreen } from '../support/screenshots';

const POWDER_URL = /\/powder\//;
const HOUR_MS = 3_600_000;

/** Relaunches the app with `change` merged into every answer of the server. */
async function changeAnswers(phone: Phone, change: object): Promise<void> {
  await phone.page.route(POWDER_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...change } });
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
  await phone.page.route(POWDER_URL, () => undefined);
  await selectOption(phone, /Kiroro/);
  await captureScreen(phone, 'powder-loading');
  await phone.page.route(POWDER_URL, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' }, json: { code: 'internal' } }),
  );
  await selectOption(phone, /Rusutsu/);
  await captureScreen(phone, 'powder-error');
});

test('Powder Map with late or too few readings', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await changeAnswers(phone, { observedAt: new Date(Date.now() - 20 * HOUR_MS).toISOString(), missingHourCount: 2 });
  await openPowderMap(phone);
  await captureScreen(phone, 'powder-stale');
  await changeAnswers(phone, { features: [] });
  await captureScreen(phone, 'powder-card-no-estimate');
  await openPowderMap(phone);
  await captureScreen(phone, 'powder-no-estimate');
});
