import { format } from 'date-fns';
import * as fc from 'fast-check';

import { BASE_ALLOWANCE_S, createUsageStore, recordWatchedAd } from '@/stores/usage';

import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeStorage } from '../../dev/fakes/system';
import { createMeter, METER_INTERVAL_MS } from './meter';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const NOON_MS = new Date(2027, 0, 15, 12).getTime();
const MIDNIGHT_MS = new Date(2027, 0, 16).getTime();

async function startMeter({ wallTimeMs = NOON_MS, storage = new FakeStorage() } = {}) {
  const clock = new FakeClock(wallTimeMs);
  const usage = await createUsageStore({ storage, logError: jest.fn() });
  const plan = { isActive: false };
  // The meter cancels each timeout before it sets the next, so an interval fires once.
  const meter = createMeter({ clock, usage, setTimeout: clock.startInterval, isMetered: () => !plan.isActive });
  const getRemainingMin = () => meter.allowance.getState().remainingS / 60;
  return { clock, usage, storage, plan, meter, getRemainingMin };
}

test('idle time is not counted', async () => {
  const { clock, getRemainingMin } = await startMeter();

  await clock.advanceTime(10 * MINUTE_MS);

  expect(getRemainingMin()).toBe(30);
});

test('overlapping activities count once', async () => {
  const { clock, meter, getRemainingMin } = await startMeter();

  meter.startActivity();
  meter.startActivity();
  await clock.advanceTime(10 * MINUTE_MS);

  expect(getRemainingMin()).toBe(20);
});

test('time under a plan is not counted', async () => {
  const { clock, meter, plan, getRemainingMin } = await startMeter();
  plan.isActive = true;

  meter.startActivity();
  await clock.advanceTime(10 * MINUTE_MS);

  expect(getRemainingMin()).toBe(30);
});

test('the allowance is exhausted at exactly 30 minutes', async () => {
  const { clock, meter } = await startMeter();
  meter.startActivity();
  await clock.advanceTime(1234);
  meter.updateAllowance();

  await clock.advanceTime(30 * MINUTE_MS - 1234 - 2);
  expect(meter.allowance.getState().isExhausted).toBe(false);
  await clock.advanceTime(3);
  expect(meter.allowance.getState().isExhausted).toBe(true);
});

test('an ad watched long after exhaustion gives its full 15 minutes', async () => {
  const { clock, meter, usage, getRemainingMin } = await startMeter();
  meter.startActivity();
  await clock.advanceTime(40 * MINUTE_MS);

  recordWatchedAd(usage, clock.getWallTimeMs());
  meter.updateAllowance();

  expect(getRemainingMin()).toBe(15);
});

test('a fourth ad adds nothing', async () => {
  const { clock, meter, usage, getRemainingMin } = await startMeter();

  for (let adCount = 0; adCount < 4; adCount++) recordWatchedAd(usage, clock.getWallTimeMs());
  meter.updateAllowance();

  expect(getRemainingMin()).toBe(30 + 45);
});

test('midnight during an activity starts a new allowance', async () => {
  const { clock, meter, getRemainingMin } = await startMeter({ wallTimeMs: MIDNIGHT_MS - 20 * MINUTE_MS });

  meter.startActivity();
  await clock.advanceTime(25 * MINUTE_MS);

  expect(getRemainingMin()).toBe(25);
});

test('a force-quit loses at most one meter interval', async () => {
  const { clock, meter, storage } = await startMeter();
  meter.startActivity();
  await clock.advanceTime(10 * MINUTE_MS + METER_INTERVAL_MS - 1);

  const relaunched = await startMeter({ storage });

  expect(relaunched.getRemainingMin()).toBe(20);
});

test('moving the clock forward is not counted as use', async () => {
  const { clock, meter, getRemainingMin } = await startMeter();
  meter.startActivity();

  clock.setWallTime(NOON_MS + 180 * MINUTE_MS);
  await clock.advanceTime(MINUTE_MS);

  expect(getRemainingMin()).toBe(29);
});

test('moving the clock back to a used date gives no second allowance', async () => {
  const { clock, meter } = await startMeter();
  meter.startActivity();
  await clock.advanceTime(30 * MINUTE_MS);
  clock.setWallTime(NOON_MS + DAY_MS);
  await clock.advanceTime(MINUTE_MS);

  clock.setWallTime(NOON_MS);
  meter.updateAllowance();

  expect(meter.allowance.getState().isExhausted).toBe(true);
});

test('each date is charged the union of its activities, up to the allowance', async () => {
  const step = fc.record({ toggledIndex: fc.integer({ min: 0, max: 3 }), durationS: fc.integer({ min: 0, max: 900 }) });
  const secondsBeforeMidnight = fc.integer({ min: 0, max: 3600 });

  await fc.assert(
    fc.asyncProperty(secondsBeforeMidnight, fc.array(step, { maxLength: 10 }), async (leadS, steps) => {
      const { clock, meter, usage } = await startMeter({ wallTimeMs: MIDNIGHT_MS - leadS * 1000 });
      const stopFunctions = new Map();
      const expectedUsedS = {};

      for (const { toggledIndex, durationS } of steps) {
        stopFunctions.get(toggledIndex)?.();
        if (!stopFunctions.delete(toggledIndex)) stopFunctions.set(toggledIndex, meter.startActivity());
        for (let second = 0; second < durationS && stopFunctions.size > 0; second++) {
          const date = format(clock.getWallTimeMs() + second * 1000, 'yyyy-MM-dd');
          expectedUsedS[date] = Math.min(BASE_ALLOWANCE_S, (expectedUsedS[date] ?? 0) + 1);
        }
        await clock.advanceTime(durationS * 1000);
      }
      meter.updateAllowance();

      expect(Object.fromEntries(usage.getState().days.map((day) => [day.date, day.usedS]))).toEqual(expectedUsedS);
    }),
    { seed: 20270115, numRuns: 100 },
  );
});
