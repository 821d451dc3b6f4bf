/** Receives 16 kHz mono samples. The array is reused after the call, so a listener copies what it keeps. */
export type SampleListener = (samples: Float32Array) => void;

export function calculateMeanSquare(samples: Float32Array): number {
  const sampleCount = samples.length;
  let sum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    sum += sample * sample;
  }
  return sampleCount === 0 ? 0 : sum / sampleCount;
}

/** Adds `sampleCount` samples of `source` to `target`. */
export function mixSamples(
  target: Float32Array,
  targetOffset: number,
  source: Float32Array,
  sourceOffset: number,
  sampleCount: number,
): void {
  for (let index = 0; index < sampleCount; index++) {
    target[targetOffset + index] += source[sourceOffset + index];
  }
}

/** Length of the ramp that hides a discontinuity: 5 ms. */
const FADE_SAMPLE_COUNT = 80;

export function fadeOut(samples: Float32Array): void {
  const sampleCount = Math.min(FADE_SAMPLE_COUNT, samples.length);
  for (let index = 0; index < sampleCount; index++) {
    samples[samples.length - 1 - index] *= index / sampleCount;
  }
}

/** Blends the start of `from` into the start of `to`, in place in `to`. */
export function crossfadeSamples(from: Float32Array, to: Float32Array): void {
  for (let index = 0; index < FADE_SAMPLE_COUNT; index++) {
    const weight = index / FADE_SAMPLE_COUNT;
    to[index] = weight * to[index] + (1 - weight) * from[index];
  }
}
