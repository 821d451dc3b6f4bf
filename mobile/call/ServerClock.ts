import type { Clock } from '@/services/system';

/** Bound on the rate difference of two quartz clocks, with margin: 200 parts per million. */
const MAX_DRIFT_RATE = 0.0002;
/** The server truncates its time to whole milliseconds. */
const RESOLUTION_MS = 1;

interface Estimate {
  /** Server time minus monotonic time. */
  offsetMs: number;
  /** The true offset was within this distance of `offsetMs` at `measuredAtMs`. */
  uncertaintyMs: number;
  measuredAtMs: number;
}

/** Estimates the server's clock, on which all members stamp and age their voice. */
export class ServerClock {
  private estimate: Estimate | null = null;
  /** Server time minus wall time at the last exchange; used while there is no estimate. */
  private wallOffsetMs = 0;

  constructor(private readonly clock: Clock) {}

  /** Unix time in milliseconds. */
  getTimeMs = (): number =>
    this.estimate
      ? this.clock.getMonotonicTimeMs() + this.estimate.offsetMs
      : this.clock.getWallTimeMs() + this.wallOffsetMs;

  /** Records a reply, received just now, to a request that was sent at monotonic time `sentAtMs`. */
  recordExchange(sentAtMs: number, serverTimeMs: number): void {
    const nowMs = this.clock.getMonotonicTimeMs();
    const uncertaintyMs = (nowMs - sentAtMs) / 2;
    const sample = { offsetMs: serverTimeMs + uncertaintyMs - nowMs, uncertaintyMs, measuredAtMs: nowMs };
    if (!this.estimate || isBetterEstimate(sample, this.estimate)) this.estimate = sample;
    this.wallOffsetMs = this.getTimeMs() - this.clock.getWallTimeMs();
  }

  /** Falls back to the corrected wall clock, because the monotonic one stops while an idle phone sleeps. */
  stopTracking(): void {
    this.estimate = null;
  }
}

function isBetterEstimate(sample: Estimate, current: Estimate): boolean {
  const currentUncertaintyMs = current.uncertaintyMs + (sample.measuredAtMs - current.measuredAtMs) * MAX_DRIFT_RATE;
  // Ranges that do not overlap prove that a clock stepped, as after a move to another server.
  const isContradiction =
    Math.abs(sample.offsetMs - current.offsetMs) > sample.uncertaintyMs + currentUncertaintyMs + RESOLUTION_MS;
  return isContradiction || sample.uncertaintyMs <= currentUncertaintyMs;
}
