import { BandSpectrum, BIN_COUNT, FFT_SIZE, FIRST_BIN } from './BandSpectrum';

/** Hops until the analysis window is full. Their spectra replace the noise floor. */
const WARM_UP_HOP_COUNT = 3;
const NOISE_FLOOR_RATE = 0.01;
/** Caps a bin's contribution to its noise floor, as a multiple of the floor, so that speech raises it slowly. */
const NOISE_FLOOR_INPUT_CAP = 6;
/** Half-width in bins of the average that removes the spectral envelope. */
const ENVELOPE_RADIUS = 6;

/** Pitch periods in 4 kHz samples: 444 down to 70 Hz. */
const MIN_LAG = 9;
const LAG_COUNT = 49;
/** A few wide peaks of howling wind imitate a high pitch, so the shortest lag weighs 0.9 and the longest 1.1. */
const LAG_WEIGHT_TILT = 0.1;

const COSINES_BY_LAG = Array.from({ length: LAG_COUNT }, (_, lagIndex) => {
  const weight = 1 + LAG_WEIGHT_TILT * ((2 * lagIndex) / (LAG_COUNT - 1) - 1);
  const radiansPerBin = (2 * Math.PI * (MIN_LAG + lagIndex)) / FFT_SIZE;
  return new Float64Array(BIN_COUNT).map((_zero, bin) => {
    return ((2 * weight) / BIN_COUNT) * Math.cos(radiansPerBin * (FIRST_BIN + bin));
  });
});

export interface Voicing {
  /** Strength of the best harmonic series: near 0 for noise, about 1 for a clean vowel. */
  periodicity: number;
  snrDb: number;
}

/** Measures how harmonic a signal is, and how far above the noise floor. Neither depends on the absolute level. */
export class VoicingAnalyzer {
  private readonly spectrum = new BandSpectrum();
  private readonly noiseFloor = new Float64Array(BIN_COUNT);
  private readonly ratios = new Float64Array(BIN_COUNT);
  private readonly cumulativeRatios = new Float64Array(BIN_COUNT + 1);
  private readonly ripple = new Float64Array(BIN_COUNT);
  /** Smoothed periodicity by lag, with a trailing zero as the neighbour of the last lag. */
  private readonly scores = new Float64Array(LAG_COUNT + 1);
  private hopCount = 0;

  analyzeHop(hop: Float32Array): Voicing {
    const snrDb = this.divideByNoiseFloor(this.spectrum.calculateMagnitudes(hop));
    this.removeEnvelope();
    return { periodicity: this.trackPitch(), snrDb };
  }

  /** Fills `ratios`, updates the noise floor and returns the SNR in dB. */
  private divideByNoiseFloor(magnitudes: Float64Array): number {
    const { noiseFloor, ratios } = this;
    this.hopCount++;
    if (this.hopCount <= WARM_UP_HOP_COUNT) noiseFloor.set(magnitudes);
    const rate = Math.max(NOISE_FLOOR_RATE, 1 / this.hopCount);
    let squareSum = 0;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const ratio = magnitudes[bin] / noiseFloor[bin];
      ratios[bin] = ratio;
      squareSum += ratio * ratio;
      noiseFloor[bin] *= 1 + rate * ((ratio < NOISE_FLOOR_INPUT_CAP ? ratio : NOISE_FLOOR_INPUT_CAP) - 1);
    }
    return 10 * Math.log10(squareSum / BIN_COUNT);
  }

  /** Fills `ripple` with each ratio's relative deviation from the mean of its neighbours. */
  private removeEnvelope(): void {
    const { ratios, cumulativeRatios, ripple } = this;
    for (let bin = 0; bin < BIN_COUNT; bin++) cumulativeRatios[bin + 1] = cumulativeRatios[bin] + ratios[bin];
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const start = Math.max(0, bin - ENVELOPE_RADIUS);
      const end = Math.min(BIN_COUNT, bin + ENVELOPE_RADIUS + 1);
      ripple[bin] = (ratios[bin] * (end - start)) / (cumulativeRatios[end] - cumulativeRatios[start]) - 1;
    }
  }

  /** Averages each lag's cosine transform with the best previous score within one lag, and returns the peak. */
  private trackPitch(): number {
    const { ripple, scores } = this;
    const binCount = BIN_COUNT;
    let peakScore = 0;
    let shorterLagScore = 0;
    for (let lagIndex = 0; lagIndex < LAG_COUNT; lagIndex++) {
      const cosines = COSINES_BY_LAG[lagIndex];
      let correlation = 0;
      for (let bin = 0; bin < binCount; bin++) correlation += ripple[bin] * cosines[bin];
      const score = (correlation + Math.max(shorterLagScore, scores[lagIndex], scores[lagIndex + 1])) / 2;
      shorterLagScore = scores[lagIndex];
      scores[lagIndex] = score;
      if (score > peakScore) peakScore = score;
    }
    return peakScore;
  }
}
