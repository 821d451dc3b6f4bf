import type { ClockReading } from './payloads';

/** Two phones that have both heard from the server agree this closely, and their timestamps are left alone. */
const SKEW_TOLERANCE_MS = 250;
/** Lets the estimate follow crystal drift of up to 200 parts per million. */
const MAX_DRIFT_RATE = 0.0002;

/**
 * Measures how far a peer's estimate of the server's clock is from this phone's. Without a server
 * each falls back to its wall clock, and a few seconds of skew would make all voice look stale.
 * Transit time is measured on the monotonic clocks, so that a delayed packet still looks delayed.
 */
export class PeerClock {
  private fastestSample?: { offsetMs: number; receivedAtMs: number };

  /** Returns what to add to a timestamp of the peer. */
  measureSkewMs(sentAt: ClockReading, receivedAt: ClockReading): number {
    const offsetMs = receivedAt.monotonicTimeMs - sentAt.monotonicTimeMs;
    const fastest = this.fastestSample ?? { offsetMs, receivedAtMs: receivedAt.monotonicTimeMs };
    const driftMs = (receivedAt.monotonicTimeMs - fastest.receivedAtMs) * MAX_DRIFT_RATE;
    const fastestOffsetMs = Math.min(offsetMs, fastest.offsetMs + driftMs);
    this.fastestSample = { offsetMs: fastestOffsetMs, receivedAtMs: receivedAt.monotonicTimeMs };

    const skewMs = receivedAt.serverTimeMs - (offsetMs - fastestOffsetMs) - sentAt.serverTimeMs;
    return Math.abs(skewMs) > SKEW_TOLERANCE_MS ? Math.round(skewMs) : 0;
  }
}
