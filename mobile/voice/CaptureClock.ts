/** A frame later than this was preceded by a gap in capture or a step of the shared clock. */
const RESYNCHRONIZATION_THRESHOLD_MS = 250;
/** Share of the measured lateness applied per frame, which follows an audio clock that runs slow. */
const DRIFT_CORRECTION_RATE = 0.02;

/** Turns the irregular times of microphone callbacks into evenly spaced capture times. */
export class CaptureClock {
  private expectedTimeMs = -Infinity;

  /** Returns the capture time of a frame that, judging by its callback, started at `measuredTimeMs`. */
  stampFrame(measuredTimeMs: number, durationMs: number): number {
    const latenessMs = measuredTimeMs - this.expectedTimeMs;
    // A callback can only be late, so an early one is the better estimate.
    const isReliable = latenessMs <= 0 || latenessMs > RESYNCHRONIZATION_THRESHOLD_MS;
    const captureTimeMs = isReliable ? measuredTimeMs : this.expectedTimeMs + DRIFT_CORRECTION_RATE * latenessMs;
    this.expectedTimeMs = captureTimeMs + durationMs;
    return Math.round(captureTimeMs);
  }
}
