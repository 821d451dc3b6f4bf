import type { Scheduler } from '@/call/Scheduler';
import type { Unsubscribe } from '@/lib/emitter';

/** A release counts once no press has followed it for this long. */
const BOUNCE_MS = 50;
/** Some remotes send a release right after every press, however long the button is held. */
const MIN_HOLD_MS = 60;
/** Presses of a click-only button that follow each other this closely are one click. */
const MIN_CLICK_INTERVAL_MS = 400;

interface DebouncerOptions {
  scheduler: Scheduler;
  /** Whether the button is already known to report how long it is held. */
  reportsRelease(): boolean;
  onPress(): void;
  /** Called only for a release that ends a real hold. */
  onRelease(): void;
}

/** Reduces a button's raw signals, with their contact bounce and repeats, to one press and at most one release. */
export class ButtonDebouncer {
  private pressTimeMs: number | null = null;
  private lastSignalTimeMs = -Infinity;
  private cancelRelease: Unsubscribe | undefined;

  constructor(private readonly options: DebouncerOptions) {}

  handlePress(): void {
    const nowMs = this.options.scheduler.getTimeMs();
    const isRepeat = this.options.reportsRelease()
      ? this.pressTimeMs !== null
      : nowMs - this.lastSignalTimeMs < MIN_CLICK_INTERVAL_MS;
    this.cancelRelease?.();
    this.lastSignalTimeMs = nowMs;
    if (isRepeat) return;
    this.pressTimeMs = nowMs;
    this.options.onPress();
  }

  handleRelease(): void {
    const { scheduler, reportsRelease, onRelease } = this.options;
    if (this.pressTimeMs === null) return;
    if (!reportsRelease() && scheduler.getTimeMs() - this.pressTimeMs < MIN_HOLD_MS) {
      this.pressTimeMs = null;
      return;
    }
    this.cancelRelease?.();
    this.cancelRelease = scheduler.setTimeout(() => {
      this.pressTimeMs = null;
      onRelease();
    }, BOUNCE_MS);
  }

  /** Forgets a press whose release can no longer arrive. */
  discardPress(): void {
    this.cancelRelease?.();
    this.pressTimeMs = null;
  }
}
