import { FRAME_DURATION_MS, PRE_ROLL_FRAME_COUNT } from './format';

/** Two batched frames on a fast network. */
const INITIAL_PEAK_TRANSIT_MS = 2 * FRAME_DURATION_MS + 20;
const MIN_PEAK_HALF_LIFE_MS = 6000;
/** On a slow path the peaks recur, and delay that is shed between them comes back as a gap in the speech. */
const PEAK_HALF_LIFE_PER_TRANSIT = 30;
/** Covers the scheduling jitter of the audio callbacks on both phones. */
const SAFETY_MARGIN_MS = 30;

/**
 * Chooses the delay from capture to playout. It rises at once to the slowest recent transit time, and decays toward
 * the current one with elapsed time, pauses included.
 */
export class PlayoutDelayEstimator {
  private peakTransitMs = INITIAL_PEAK_TRANSIT_MS;
  private lastArrivalTimeMs = -Infinity;

  /** `talkspurtIndex` is 0 for the first frame after a pause. */
  recordArrival(captureTimeMs: number, arrivalTimeMs: number, talkspurtIndex: number): void {
    const transitMs = arrivalTimeMs - captureTimeMs;
    const elapsedMs = Math.max(0, arrivalTimeMs - this.lastArrivalTimeMs);
    this.lastArrivalTimeMs = arrivalTimeMs;

    if (transitMs < this.peakTransitMs) {
      const halfLifeMs = Math.max(MIN_PEAK_HALF_LIFE_MS, PEAK_HALF_LIFE_PER_TRANSIT * transitMs);
      const retainedShare = 2 ** (-elapsedMs / halfLifeMs);
      this.peakTransitMs = transitMs + (this.peakTransitMs - transitMs) * retainedShare;
    } else if (talkspurtIndex >= PRE_ROLL_FRAME_COUNT - 1) {
      // The oldest pre-roll frames waited at the sender, so their transit time says nothing about the network.
      this.peakTransitMs = transitMs;
    }
  }

  getTargetDelayMs(): number {
    return this.peakTransitMs + SAFETY_MARGIN_MS;
  }
}
