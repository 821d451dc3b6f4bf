import type { Clock } from '@/services/system';

interface Interval {
  callback: () => void;
  intervalMs: number;
  dueTimeMs: number;
  /** Hardware intervals model audio callbacks, which continue while JavaScript timers are frozen. */
  isHardware: boolean;
}

/** Several phones can share one instance. */
export class FakeClock implements Clock {
  areTimersFrozen = false;
  private monotonicTimeMs = 0;
  private readonly intervals = new Set<Interval>();

  constructor(private wallOffsetMs = new Date(2027, 0, 15, 10).getTime()) {}

  getWallTimeMs = () => this.monotonicTimeMs + this.wallOffsetMs;
  getMonotonicTimeMs = () => this.monotonicTimeMs;
  startInterval = (callback: () => void, intervalMs: number) => this.addInterval(callback, intervalMs, false);
  startHardwareInterval = (callback: () => void, intervalMs: number) => this.addInterval(callback, intervalMs, true);

  /** Moves the wall clock alone, as the user does in the system settings. */
  setWallTime(wallTimeMs: number): void {
    this.wallOffsetMs = wallTimeMs - this.monotonicTimeMs;
  }

  /** Runs the due intervals in time order, and lets pending promises settle after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTimeMs = this.monotonicTimeMs + durationMs;
    await flushPromises();
    for (let next = this.findNextInterval(); next && next.dueTimeMs <= endTimeMs; next = this.findNextInterval()) {
      this.monotonicTimeMs = next.dueTimeMs;
      next.dueTimeMs += next.intervalMs;
      if (next.isHardware || !this.areTimersFrozen) next.callback();
      await flushPromises();
    }
    this.monotonicTimeMs = endTimeMs;
  }

  private addInterval(callback: () => void, intervalMs: number, isHardware: boolean) {
    const interval = { callback, intervalMs, isHardware, dueTimeMs: this.monotonicTimeMs + intervalMs };
    this.intervals.add(interval);
    return () => void this.intervals.delete(interval);
  }

  private findNextInterval(): Interval | undefined {
    let next: Interval | undefined;
    for (const interval of this.intervals) {
      if (!next || interval.dueTimeMs < next.dueTimeMs) next = interval;
    }
    return next;
  }
}

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
