import FFT from 'fft.js';

import { FRAME_SAMPLE_COUNT } from './format';

/** 30 ms: two spectra per frame. */
export const HOP_SAMPLE_COUNT = FRAME_SAMPLE_COUNT / 2;
/** 64 ms at 4 kHz, or 15.6 Hz per bin. */
export const FFT_SIZE = 256;
/** 94 to 1,080 Hz, where the harmonics of voiced speech are strongest. */
export const FIRST_BIN = 6;
export const BIN_COUNT = 64;

const DECIMATION_FACTOR = 4;
const DECIMATED_HOP_LENGTH = HOP_SAMPLE_COUNT / DECIMATION_FACTOR;
const PRE_EMPHASIS = 0.9;
/** Keeps ratios of magnitudes finite in digital silence. */
const MIN_MAGNITUDE = 1e-5;

const HANN_WINDOW = Float64Array.from(
  { length: FFT_SIZE },
  (_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / FFT_SIZE),
);

/** A sliding magnitude spectrum of the band that holds the first harmonics of a voice. */
export class BandSpectrum {
  private readonly fft = new FFT(FFT_SIZE);
  private readonly history = new Float64Array(FFT_SIZE);
  private readonly windowed = new Float64Array(FFT_SIZE);
  private readonly complexSpectrum = new Float64Array(2 * FFT_SIZE);
  private readonly magnitudes = new Float64Array(BIN_COUNT);
  private previousSample = 0;

  /** Advances by the `HOP_SAMPLE_COUNT` samples of `hop`. The returned array is reused by the next call. */
  calculateMagnitudes(hop: Float32Array): Float64Array {
    const { history, windowed, complexSpectrum, magnitudes } = this;
    this.appendDecimatedSamples(hop);
    for (let index = 0; index < FFT_SIZE; index++) windowed[index] = history[index] * HANN_WINDOW[index];
    this.fft.realTransform(complexSpectrum, windowed);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const real = complexSpectrum[2 * (FIRST_BIN + bin)];
      const imaginary = complexSpectrum[2 * (FIRST_BIN + bin) + 1];
      magnitudes[bin] = Math.sqrt(real * real + imaginary * imaginary) + MIN_MAGNITUDE;
    }
    return magnitudes;
  }

  private appendDecimatedSamples(hop: Float32Array): void {
    const { history } = this;
    history.copyWithin(0, DECIMATED_HOP_LENGTH);
    let previousSample = this.previousSample;
    let index = FFT_SIZE - DECIMATED_HOP_LENGTH;
    for (let offset = 0; offset < HOP_SAMPLE_COUNT; offset += DECIMATION_FACTOR) {
      const sample = hop[offset] + hop[offset + 1] + hop[offset + 2] + hop[offset + 3];
      history[index++] = sample - PRE_EMPHASIS * previousSample;
      previousSample = sample;
    }
    this.previousSample = previousSample;
  }
}
