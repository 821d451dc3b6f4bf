import { CaptureClock } from './CaptureClock';

function stampFrames(measuredTimesMs: number[]): number[] {
  const clock = new CaptureClock();
  return measuredTimesMs.map((timeMs) => clock.stampFrame(timeMs, 60));
}

test('callbacks delayed by a busy thread keep their frames evenly spaced', () => {
  expect(stampFrames([0, 60, 220, 220, 240])).toEqual([0, 60, 122, 183, 240]);
});

test('a gap in capture appears in the capture times', () => {
  expect(stampFrames([0, 60, 5000, 5060])).toEqual([0, 60, 5000, 5060]);
});

test.each([59.94, 60.06])('an hour of frames %p ms apart ends within 5 ms of the shared clock', (periodMs) => {
  const measuredTimesMs = Array.from({ length: 60_000 }, (_, index) => index * periodMs);
  expect(Math.abs(stampFrames(measuredTimesMs).at(-1)! - measuredTimesMs.at(-1)!)).toBeLessThan(5);
});
