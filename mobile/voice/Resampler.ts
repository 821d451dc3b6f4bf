import { VOICE_SAMPLE_RATE_HZ } from '@/services/audio';

const PHASE_COUNT = 64;
const ZERO_CROSSING_COUNT = 6;
/** Cutoff as a fraction of the lower of the two Nyquist frequencies. */
const CUTOFF_RATIO = 0.92;

/** Streaming windowed-sinc conversion from one input rate to `VOICE_SAMPLE_RATE_HZ`. */
export class Resampler {
  private readonly step: number;
  private readonly tapCount: number;
  private readonly kernels: Float32Array[];
  private input: Float32Array;
  private inputLength: number;
  /** Fractional index in `input` of the first tap of the next output sample. */
  private position = 0;
  private output = new Float32Array(0);

  constructor(readonly inputRateHz: number) {
    if (!Number.isFinite(inputRateHz) || inputRateHz <= 0) {
      throw new RangeError(`inputRateHz must be a positive number, received ${inputRateHz}`);
    }
    this.step = inputRateHz / VOICE_SAMPLE_RATE_HZ;
    const stretch = Math.max(1, this.step);
    this.tapCount = 2 * Math.ceil(ZERO_CROSSING_COUNT * stretch);
    this.kernels = Array.from({ length: PHASE_COUNT }, (_, phase) =>
      createKernel(this.tapCount, phase / PHASE_COUNT, CUTOFF_RATIO / stretch),
    );
    // Leading silence makes the output as long as the input from the first chunk on.
    this.inputLength = this.tapCount - 1;
    this.input = new Float32Array(this.inputLength);
  }

  /** Returns the converted samples in an array that is valid until the next call. */
  convertSamples(samples: Float32Array): Float32Array {
    if (this.inputRateHz === VOICE_SAMPLE_RATE_HZ) return samples;
    this.appendInput(samples);

    const { input, output, kernels, step, tapCount } = this;
    const endPosition = this.inputLength - tapCount + 1;
    let position = this.position;
    let outputLength = 0;
    for (; position < endPosition; position += step) {
      const start = position | 0;
      const kernel = kernels[((position - start) * PHASE_COUNT) | 0];
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap++) sum += input[start + tap] * kernel[tap];
      output[outputLength++] = sum;
    }

    const consumedCount = position | 0;
    input.copyWithin(0, consumedCount, this.inputLength);
    this.inputLength -= consumedCount;
    this.position = position - consumedCount;
    return output.subarray(0, outputLength);
  }

  private appendInput(samples: Float32Array): void {
    const capacity = this.tapCount + samples.length;
    if (this.input.length < capacity) {
      const input = new Float32Array(capacity);
      input.set(this.input);
      this.input = input;
      this.output = new Float32Array(Math.ceil(capacity / this.step) + 1);
    }
    this.input.set(samples, this.inputLength);
    this.inputLength += samples.length;
  }
}

/** Returns a Hann-windowed sinc with unit gain at 0 Hz, delayed by `fraction` of a sample. */
function createKernel(tapCount: number, fraction: number, cutoff: number): Float32Array {
  const halfWidth = tapCount / 2;
  const kernel = Float32Array.from({ length: tapCount }, (_, tap) => {
    const offset = tap - (halfWidth - 1) - fraction;
    const angle = Math.PI * cutoff * offset;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * (0.5 + 0.5 * Math.cos((Math.PI * offset) / halfWidth));
  });
  const sum = kernel.reduce((total, value) => total + value, 0);
  return kernel.map((value) => value / sum);
}
