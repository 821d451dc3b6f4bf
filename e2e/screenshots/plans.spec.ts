import { createRoom } from '../support/call';
import { expect, test } from '../support/fixtures';
import { createUsage, openPlans } from '../support/plans';
import { captureScreen } from '../support/screenshots';

test('Plans: purchase outcomes', async ({ openPhone }) => {
  const phone = await openPhone('Visitor', { storedValues: createUsage(17 * 60) });
  await openPlans(phone);
  await captureScreen(phone, 'plans');

  await phone.page.getByRole('radio', { name: /^Monthly for 5/ }).click();
  await captureScreen(phone, 'plans-monthly');
  await phone.page.getByRole('radio', { name: /^24-hour pass/ }).click();

  await phone.findButton('Restore purchases').click();
  await captureScreen(phone, 'plans-nothing-to-restore');

  for (const purchaseOutcome of ['cancelled', 'failed', 'pending']) {
    await phone.page.evaluate((change) => void Object.assign(window.yamabiko.plans.billing, change), {
      purchaseOutcome,
    });
    await phone.findButton('Get the 24-hour pass').click();
    await captureScreen(phone, `plans-${purchaseOutcome}`);
  }

  await phone.page.evaluate(() => window.yamabiko.plans.billing.approvePendingPurchase());
  await expect(phone.findText('Your plan')).toBeVisible();
  await captureScreen(phone, 'plans-active');
});

test('Plans: a purchase that the server refuses or cannot confirm', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await openPlans(phone);
  await phone.page.route('**/purchases', (route) =>
    route.continue({ postData: JSON.stringify({ receipt: 'invalid' }) }),
  );
  await phone.findButton('Get the 24-hour pass').click();
  await captureScreen(phone, 'plans-refused');

  await phone.page.unrouteAll();
  await phone.setSignal(false);
  await phone.findButton('Get the 24-hour pass').click();
  await captureScreen(phone, 'plans-unconfirmed');
});

test('Plans: restore outcomes', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await phone.page.evaluate(() => window.yamabiko.plans.billing.purchaseProduct('month5'));
  await openPlans(phone);
  await phone.setSignal(false);
  await phone.findButton('Restore purchases').click();
  await captureScreen(phone, 'plans-restore-failed');

  await phone.setSignal(true);
  await phone.findButton('Restore purchases').click();
  await expect(phone.findText('Your plan')).toBeVisible();
  await captureScreen(phone, 'plans-restored');
});

test('Plans: ad outcomes', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await openPlans(phone);
  for (const outcome of ['unavailable', 'closedEarly', 'rewarded']) {
    await phone.page.evaluate((change) => void Object.assign(window.yamabiko.plans.ads, change), { outcome });
    await phone.findButton(/^Watch an ad/).click();
    await captureScreen(phone, `plans-ad-${outcome}`);
  }
});

test('Plans: loading prices with no minutes left', async ({ openPhone }) => {
  const phone = await openPhone('Visitor', { storedValues: createUsage(0) });
  await phone.page.evaluate(
    () => void (window.yamabiko.plans.billing.getProducts = () => new Promise(() => undefined)),
  );
  await openPlans(phone);
  await captureScreen(phone, 'plans-loading');
});

test('Plans: store unreachable', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await phone.page.evaluate(() => void (window.yamabiko.plans.billing.isReachable = false));
  await openPlans(phone);
  await captureScreen(phone, 'plans-store-unreachable');
});

test('Plans: no store', async ({ openPhone }) => {
  const phone = await openPhone('Visitor', { isStoreConnected: false });
  await openPlans(phone);
  await captureScreen(phone, 'plans-not-on-sale');
});

test('Plans: out of minutes on Home and on the map', async ({ openPhone }) => {
  const phone = await openPhone('Host', { storedValues: createUsage(15) });
  await createRoom(phone);
  await phone.findButton('Hide call').click();
  await expect(phone.findText('Out of free minutes')).toBeVisible();
  await captureScreen(phone, 'home-out-of-minutes');

  await phone.findButton('Not now').click();
  await phone.findButton(/Return to call/).click();
  await phone.findButton('Map').click();
  await captureScreen(phone, 'map-out-of-minutes');
});

test('Plans: out of minutes', async ({ openPhone }) => {
  const phone = await openPhone('Host', { storedValues: createUsage(0) });
  await createRoom(phone);
  await captureScreen(phone, 'call-out-of-minutes-prompt');
});
