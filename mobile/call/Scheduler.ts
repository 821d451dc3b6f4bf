import type { Unsubscribe } from '@/lib/emitter';
import type { Clock, SystemServices } from '@/services/system';

interface Timer {
  callback: () => void;
  dueTimeMs: number;
  /** Null for a timeout. */
  intervalMs: number | null;
}

/**
 * Timers that do not depend on JavaScript timers, which Android stops in the background. Every native callback that
 * still arrives (audio, socket, location) calls `tick`; a platform timer does so too while it can.
 */
export class Scheduler {
  private readonly timers = new Set<Timer>();
  private nextDueTimeMs = Infinity;
  private stopPlatformTimer: Unsubscribe | null = null;
  private isRunningTimers = false;

  constructor(
    private readonly clock: Clock,
    private readonly logError: SystemServices['logError'],
  ) {}

  /** Monotonic. */
  getTimeMs = (): number => this.clock.getMonotonicTimeMs();

  setTimeout = (callback: () => void, delayMs: number): Unsubscribe => this.addTimer(callback, delayMs, null);

  /** Periods that pass without a tick are skipped, not made up for. */
  setInterval = (callback: () => void, intervalMs: number): Unsubscribe =>
    this.addTimer(callback, intervalMs, intervalMs);

  /** Runs the timers that are due. */
  tick = (): void => {
    if (this.getTimeMs() >= this.nextDueTimeMs) this.runDueTimers();
  };

  private addTimer(callback: () => void, delayMs: number, intervalMs: number | null): Unsubscribe {
    const timer = { callback, intervalMs, dueTimeMs: this.getTimeMs() + delayMs };
    this.timers.add(timer);
    if (timer.dueTimeMs < this.nextDueTimeMs) this.armPlatformTimer();
    return () => {
      if (this.timers.delete(timer) && this.timers.size === 0) this.armPlatformTimer();
    };
  }

  private runDueTimers(): void {
    if (this.isRunningTimers) return;
    this.isRunningTimers = true;
    const nowMs = this.getTimeMs();
    const dueTimers = [...this.timers].filter((timer) => timer.dueTimeMs <= nowMs);
    for (const timer of dueTimers.sort((first, second) => first.dueTimeMs - second.dueTimeMs)) {
      // An earlier callback can have cancelled it.
      if (this.timers.has(timer)) this.runTimer(timer, nowMs);
    }
    this.isRunningTimers = false;
    this.armPlatformTimer();
  }

  private runTimer(timer: Timer, nowMs: number): void {
    if (timer.intervalMs === null) this.timers.delete(timer);
    else timer.dueTimeMs = nowMs + timer.intervalMs - ((nowMs - timer.dueTimeMs) % timer.intervalMs);
    try {
      timer.callback();
    } catch (error) {
      this.logError('running a scheduled callback', error);
    }
  }

  private armPlatformTimer(): void {
    this.stopPlatformTimer?.();
    this.stopPlatformTimer = null;
    this.nextDueTimeMs = Math.min(...[...this.timers].map((timer) => timer.dueTimeMs));
    if (this.timers.size === 0) return;
    const delayMs = Math.max(1, Math.ceil(this.nextDueTimeMs - this.getTimeMs()));
    this.stopPlatformTimer = this.clock.startInterval(() => this.runDueTimers(), delayMs);
  }
}
