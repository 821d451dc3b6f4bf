import { createRuntime } from '@/runtime/createRuntime';

import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeRealtimeServer } from '../../dev/fakes/FakeRealtimeServer';
import { createFakeServices } from '../../dev/fakes/services';

const RETRY_DURATION_MS = 16_000;

/** Passing `previous` relaunches that phone, with its storage and its store account. */
async function launchPhone(previous?) {
  const clock = new FakeClock();
  const services = await createFakeServices({
    clock,
    server: new FakeRealtimeServer(clock),
    storage: previous?.storage,
  });
  if (previous) services.billing = previous.billing;
  services.network.handleRoute('POST /purchases', async (request) => {
    const { tier, expiresAt } = JSON.parse((await request.json()).receipt);
    return Response.json({ tier, expiresAt, maxMembers: 5 });
  });
  const { plans } = await createRuntime(services);
  return { ...services, purchases: plans.purchases, isMetered: () => plans.allowance.getState().isMetered };
}

test('a purchase lifts the time limit', async () => {
  const phone = await launchPhone();

  expect(await phone.purchases.purchasePlan('day24')).toBe('purchased');
  expect(phone.isMetered()).toBe(false);
});

test('the time limit returns when the plan expires offline', async () => {
  const phone = await launchPhone();
  await phone.purchases.purchasePlan('day24');
  phone.network.setSignal(false);

  phone.clock.setWallTime(phone.clock.getWallTimeMs() + 24 * 3_600_000);
  await phone.clock.advanceTime(RETRY_DURATION_MS);

  expect(phone.isMetered()).toBe(true);
});

test.each([
  ['cancelled', 'cancelled'],
  ['failed', 'purchaseFailed'],
  ['pending', 'pending'],
])('a %s payment grants nothing', async (storeOutcome, expectedOutcome) => {
  const phone = await launchPhone();
  phone.billing.purchaseOutcome = storeOutcome;

  expect(await phone.purchases.purchasePlan('day24')).toBe(expectedOutcome);
  expect(phone.isMetered()).toBe(true);
});

test('a pending payment starts the plan once the store approves it', async () => {
  const phone = await launchPhone();
  phone.billing.purchaseOutcome = 'pending';
  await phone.purchases.purchasePlan('month5');

  phone.billing.approvePendingPurchase();
  await phone.clock.advanceTime(RETRY_DURATION_MS);

  expect(phone.isMetered()).toBe(false);
});

test('a purchase paid without reaching the server is submitted at the next launch', async () => {
  const phone = await launchPhone();
  phone.network.setSignal(false);
  expect(await phone.purchases.purchasePlan('month5')).toBe('unconfirmed');

  const relaunched = await launchPhone(phone);
  await relaunched.clock.advanceTime(RETRY_DURATION_MS);

  expect(relaunched.isMetered()).toBe(false);
});

test('an unconfirmed purchase stays open after a relaunch that cannot reach the store', async () => {
  const phone = await launchPhone();
  phone.network.setSignal(false);
  await phone.purchases.purchasePlan('month5');
  phone.billing.isReachable = false;

  const relaunched = await launchPhone(phone);

  expect(relaunched.purchases.store.getState().openPurchase).toBe('unconfirmed');
});

test('a confirmed purchase is not submitted again at launch', async () => {
  const phone = await launchPhone();
  await phone.purchases.purchasePlan('month5');

  const relaunched = await launchPhone(phone);
  await relaunched.clock.advanceTime(RETRY_DURATION_MS);

  expect(relaunched.network.requests.filter(({ url }) => url.endsWith('/purchases'))).toEqual([]);
});

test('an account whose only purchase has ended has nothing to restore', async () => {
  const phone = await launchPhone();
  await phone.billing.purchaseProduct('day24');
  phone.network.handleRoute('POST /purchases', () => Response.json({ code: 'purchase_ended' }, { status: 410 }));

  expect(await phone.purchases.restorePlans()).toBe('nothingToRestore');
});
