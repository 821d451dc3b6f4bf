import { VOICE_SAMPLE_RATE_HZ } from '@/services/audio';
import { mixSamples } from '@/voice/samples';

/** Marker frequencies for up to three talkers: above the cues' pitches, and inside Opus narrowband. */
export const MARKER_FREQUENCIES_HZ = [1900, 2500, 3100] as const;

const HARMONIC_COUNT = 6;
const MARKER_AMPLITUDE = 0.1;
const DETECTION_AMPLITUDE = 0.02;
const DETECTION_BLOCK_SAMPLES = 320;

/** Writes the next samples of a microphone signal. */
export type SignalSource = (output: Float32Array, sampleRateHz: number) => void;

/**
 * A vowel with gliding pitch and syllable-like loudness, which the voice detector accepts as speech,
 * plus a steady tone at `markerHz` that identifies the talker in decoded audio.
 */
export function createTestVoice(markerHz: number): SignalSource {
  let timeS = 0;
  let pitchPhase = 0;
  return (output, sampleRateHz) => {
    for (let index = 0; index < output.length; index++) {
      timeS += 1 / sampleRateHz;
      const pitchHz = 150 + 45 * Math.sin(2 * Math.PI * 0.7 * timeS);
      pitchPhase += (2 * Math.PI * pitchHz) / sampleRateHz;
      let vowel = 0;
      for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) vowel += Math.sin(harmonic * pitchPhase);
      const loudness = Math.max(0, 0.4 + 0.6 * Math.sin(2 * Math.PI * 2.5 * timeS));
      output[index] = 0.05 * loudness * vowel + MARKER_AMPLITUDE * Math.sin(2 * Math.PI * markerHz * timeS);
    }
  };
}

/** Returns for how many milliseconds `samples` hold a tone at `frequencyHz`. */
export function measureToneDurationMs(
  samples: Float32Array,
  frequencyHz: number,
  sampleRateHz = VOICE_SAMPLE_RATE_HZ,
): number {
  const blockLength = Math.round((DETECTION_BLOCK_SAMPLES * sampleRateHz) / VOICE_SAMPLE_RATE_HZ);
  let toneSampleCount = 0;
  for (let start = 0; start + blockLength <= samples.length; start += blockLength) {
    const amplitude = measureAmplitude(samples.subarray(start, start + blockLength), frequencyHz / sampleRateHz);
    if (amplitude > DETECTION_AMPLITUDE) toneSampleCount += blockLength;
  }
  return (1000 * toneSampleCount) / sampleRateHz;
}

/** One Hann-windowed DFT bin. */
function measureAmplitude(block: Float32Array, cyclesPerSample: number): number {
  let real = 0;
  let imaginary = 0;
  block.forEach((sample, index) => {
    const windowed = sample * (1 - Math.cos((2 * Math.PI * index) / block.length));
    real += windowed * Math.cos(2 * Math.PI * cyclesPerSample * index);
    imaginary += windowed * Math.sin(2 * Math.PI * cyclesPerSample * index);
  });
  return (2 * Math.hypot(real, imaginary)) / block.length;
}

export function createTone(frequencyHz: number, amplitude = MARKER_AMPLITUDE): SignalSource {
  let phase = 0;
  return (output, sampleRateHz) => {
    for (let index = 0; index < output.length; index++) {
      phase += (2 * Math.PI * frequencyHz) / sampleRateHz;
      output[index] = amplitude * Math.sin(phase);
    }
  };
}

/** Low-passed noise that swells and fades. The noise is the same in every run. */
export function createWind(amplitude: number): SignalSource {
  let randomState = 1;
  let lowPassed = 0;
  let timeS = 0;
  return (output, sampleRateHz) => {
    for (let index = 0; index < output.length; index++) {
      timeS += 1 / sampleRateHz;
      randomState = (Math.imul(randomState, 1_664_525) + 1_013_904_223) | 0;
      lowPassed = 0.95 * lowPassed + (0.5 * randomState) / 2 ** 31;
      output[index] = amplitude * lowPassed * (1 + 0.7 * Math.sin(2 * Math.PI * 0.3 * timeS));
    }
  };
}

export function mixSignals(first: SignalSource, second: SignalSource): SignalSource {
  return (output, sampleRateHz) => {
    const secondOutput = new Float32Array(output.length);
    first(output, sampleRateHz);
    second(secondOutput, sampleRateHz);
    mixSamples(output, 0, secondOutput, 0, output.length);
  };
}
