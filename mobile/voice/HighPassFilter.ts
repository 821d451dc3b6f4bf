import { VOICE_SAMPLE_RATE_HZ } from '@/services/audio';

/** Most of the energy of wind buffeting lies below this frequency, and little of the intelligibility of speech. */
const CUTOFF_HZ = 140;

// Second-order Butterworth coefficients by the bilinear transform.
const WARPED_CUTOFF = Math.tan((Math.PI * CUTOFF_HZ) / VOICE_SAMPLE_RATE_HZ);
const GAIN = 1 / (1 + Math.SQRT2 * WARPED_CUTOFF + WARPED_CUTOFF ** 2);
const FEEDBACK_1 = 2 * (WARPED_CUTOFF ** 2 - 1) * GAIN;
const FEEDBACK_2 = (1 - Math.SQRT2 * WARPED_CUTOFF + WARPED_CUTOFF ** 2) * GAIN;

/** State below this magnitude is cleared, because subnormal arithmetic is slow. */
const MIN_STATE = 1e-20;

export class HighPassFilter {
  private state1 = 0;
  private state2 = 0;

  /** Filters `samples` in place. */
  filterSamples(samples: Float32Array): void {
    const sampleCount = samples.length;
    const gain = GAIN;
    const feedback1 = FEEDBACK_1;
    const feedback2 = FEEDBACK_2;
    let { state1, state2 } = this;
    for (let index = 0; index < sampleCount; index++) {
      const input = gain * samples[index];
      const output = input + state1;
      state1 = state2 - input - input - feedback1 * output;
      state2 = input - feedback2 * output;
      samples[index] = output;
    }
    this.state1 = Math.abs(state1) > MIN_STATE ? state1 : 0;
    this.state2 = Math.abs(state2) > MIN_STATE ? state2 : 0;
  }
}
