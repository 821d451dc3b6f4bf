import { PeerClock } from './PeerClock';

/** The peer's monotonic clock has another origin, and its server time is `peerLagMs` behind. */
function measurePacket(clock: PeerClock, sentAtMs: number, transitMs: number, peerLagMs: number): number {
  return clock.measureSkewMs(
    { monotonicTimeMs: sentAtMs + 777_000, serverTimeMs: sentAtMs - peerLagMs },
    { monotonicTimeMs: sentAtMs + transitMs, serverTimeMs: sentAtMs + transitMs },
  );
}

test('clocks that nearly agree are left alone', () => {
  expect(measurePacket(new PeerClock(), 0, 20, 100)).toBe(0);
});

test('a lagging clock is corrected to within the transit time', () => {
  expect(measurePacket(new PeerClock(), 0, 20, 5000)).toBe(5020);
});

test('a packet delayed on the link is not mistaken for skew', () => {
  const clock = new PeerClock();
  measurePacket(clock, 0, 20, 0);
  expect(measurePacket(clock, 500, 2000, 0)).toBe(0);
});

test('the correction ends at once when the peer synchronises with the server', () => {
  const clock = new PeerClock();
  measurePacket(clock, 0, 20, 5000);
  expect(measurePacket(clock, 500, 20, 0)).toBe(0);
});
