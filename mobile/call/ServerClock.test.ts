import { FakeClock } from '../../dev/fakes/FakeClock';
import { ServerClock } from './ServerClock';

function createClocks() {
  const clock = new FakeClock();
  const serverClock = new ServerClock(clock);
  const server = { offsetMs: 1_000_000 };
  return {
    clock,
    server,
    serverClock,
    getErrorMs: () => serverClock.getTimeMs() - clock.getMonotonicTimeMs() - server.offsetMs,
    async runExchange(uplinkMs: number, downlinkMs: number) {
      const sentAtMs = clock.getMonotonicTimeMs();
      await clock.advanceTime(uplinkMs + downlinkMs);
      serverClock.recordExchange(sentAtMs, sentAtMs + uplinkMs + server.offsetMs);
    },
  };
}

test('the exchange with the lowest round trip sets the time', async () => {
  const { runExchange, getErrorMs } = createClocks();

  await runExchange(800, 50);
  await runExchange(40, 40);
  await runExchange(50, 900);

  expect(getErrorMs()).toBe(0);
});

test('a step of the server clock is followed even by a slower exchange', async () => {
  const { server, runExchange, getErrorMs } = createClocks();
  await runExchange(10, 10);

  server.offsetMs += 5000;
  await runExchange(100, 100);

  expect(getErrorMs()).toBe(0);
});

test('drift is followed once the best exchange has aged', async () => {
  const { clock, server, runExchange, getErrorMs } = createClocks();
  await runExchange(10, 10);

  await clock.advanceTime(600_000);
  server.offsetMs += 30;
  await runExchange(50, 50);

  expect(getErrorMs()).toBe(0);
});

test('a change of the wall clock during a call has no effect', async () => {
  const { clock, runExchange, getErrorMs } = createClocks();
  await runExchange(10, 10);

  clock.setWallTime(0);

  expect(getErrorMs()).toBe(0);
});

test('between calls the time follows the wall clock through a sleep, with the measured correction', async () => {
  const { clock, serverClock, runExchange } = createClocks();
  await runExchange(10, 10);
  const expected = serverClock.getTimeMs() + 3_600_000;

  serverClock.stopTracking();
  clock.setWallTime(clock.getWallTimeMs() + 3_600_000);

  expect(serverClock.getTimeMs()).toBe(expected);
});

test('a sleep after the last exchange of a call is not kept as a clock error', async () => {
  const { clock, serverClock, runExchange } = createClocks();
  await runExchange(10, 10);
  const expected = serverClock.getTimeMs() + 3_600_000;

  clock.setWallTime(clock.getWallTimeMs() + 3_600_000);
  serverClock.stopTracking();

  expect(serverClock.getTimeMs()).toBe(expected);
});
