import { FakeClock } from '../../dev/fakes/FakeClock';
import { Scheduler } from './Scheduler';

function createScheduler() {
  const clock = new FakeClock();
  const logError = jest.fn();
  return { clock, logError, scheduler: new Scheduler(clock, logError), callback: jest.fn() };
}

test('a timeout runs once, at its time', async () => {
  const { clock, scheduler, callback } = createScheduler();
  scheduler.setTimeout(() => callback(clock.getMonotonicTimeMs()), 250);

  await clock.advanceTime(1000);

  expect(callback.mock.calls).toEqual([[250]]);
});

test('a tick runs the due timers in time order while platform timers are frozen', async () => {
  const { clock, scheduler, callback } = createScheduler();
  clock.areTimersFrozen = true;
  for (const delayMs of [200, 100, 900]) scheduler.setTimeout(() => callback(delayMs), delayMs);
  await clock.advanceTime(500);

  scheduler.tick();

  expect(callback.mock.calls).toEqual([[100], [200]]);
});

test('an interval skips the periods that it missed and keeps its phase', async () => {
  const { clock, scheduler, callback } = createScheduler();
  scheduler.setInterval(() => callback(clock.getMonotonicTimeMs()), 100);
  clock.areTimersFrozen = true;
  await clock.advanceTime(550);

  scheduler.tick();
  clock.areTimersFrozen = false;
  await clock.advanceTime(150);

  expect(callback.mock.calls).toEqual([[550], [600], [700]]);
});

test('a timer that an earlier callback cancels does not run', async () => {
  const { clock, scheduler, callback } = createScheduler();
  scheduler.setTimeout(() => cancelSecond(), 100);
  const cancelSecond = scheduler.setTimeout(callback, 100);

  await clock.advanceTime(100);

  expect(callback).not.toHaveBeenCalled();
});

test('a callback that throws is logged and stops no other timer', async () => {
  const { clock, scheduler, callback, logError } = createScheduler();
  const error = new Error('callback failed');
  scheduler.setTimeout(() => {
    throw error;
  }, 100);
  scheduler.setTimeout(callback, 100);

  await clock.advanceTime(100);

  expect(logError).toHaveBeenCalledWith(expect.any(String), error);
  expect(callback).toHaveBeenCalledTimes(1);
});
