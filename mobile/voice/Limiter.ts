import { SAMPLES_PER_MS } from './format';

export const LIMITER_CEILING = 0.95;
const RELEASE_TIME_MS = 150;
const RELEASE_FACTOR = Math.exp(-1 / (RELEASE_TIME_MS * SAMPLES_PER_MS));

/** A peak limiter with instant attack, so it adds no delay. Audio under the ceiling passes unchanged. */
export class Limiter {
  /** Decaying peak magnitude; never under the ceiling. */
  private envelope = LIMITER_CEILING;

  /** Limits `samples` in place. */
  limitSamples(samples: Float32Array): void {
    const sampleCount = samples.length;
    const ceiling = LIMITER_CEILING;
    let envelope = this.envelope;
    for (let index = 0; index < sampleCount; index++) {
      const sample = samples[index];
      const magnitude = sample < 0 ? -sample : sample;
      if (magnitude > envelope) envelope = magnitude;
      if (envelope > ceiling) {
        samples[index] = (sample * ceiling) / envelope;
        envelope *= RELEASE_FACTOR;
      }
    }
    this.envelope = Math.max(envelope, ceiling);
  }
}
