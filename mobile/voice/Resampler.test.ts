import { createTone } from '../../dev/fakes/testVoice';
import { Resampler } from './Resampler';
import { calculateMeanSquare } from './samples';

/** Converts one second of a tone with unit power, in chunks of `chunkLength` samples. */
function convertTone(frequencyHz: number, inputRateHz: number, chunkLength = 441): Float32Array {
  const input = new Float32Array(inputRateHz);
  createTone(frequencyHz, Math.SQRT2)(input, inputRateHz);
  const resampler = new Resampler(inputRateHz);
  const output: number[] = [];
  for (let offset = 0; offset < input.length; offset += chunkLength) {
    output.push(...resampler.convertSamples(input.subarray(offset, offset + chunkLength)));
  }
  return Float32Array.from(output);
}

test.each([8000, 22_050, 44_100, 48_000])('a tone at %i Hz keeps its duration and level', (inputRateHz) => {
  const output = convertTone(1000, inputRateHz);
  expect(Math.abs(output.length - 16_000)).toBeLessThanOrEqual(1);
  expect(calculateMeanSquare(output)).toBeCloseTo(1, 1);
});

test('a tone that would alias into the speech band is attenuated by 40 dB', () => {
  expect(calculateMeanSquare(convertTone(13_000, 48_000))).toBeLessThan(1e-4);
});

test('the output does not depend on the chunk length', () => {
  expect(convertTone(1000, 48_000, 1)).toEqual(convertTone(1000, 48_000, 4800));
});

test('a rate of zero is refused', () => {
  expect(() => new Resampler(0)).toThrow('inputRateHz must be a positive number, received 0');
});
