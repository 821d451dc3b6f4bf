import { synthesizeCue, type Cue } from '@/voice/cues';

const SAMPLE_TOLERANCE = 1e-4;

/** Returns how often `playback` holds the waveform of `cue`. Nobody may talk over it. */
export function countCues(playback: ArrayLike<number>, cue: Cue): number {
  const expected = synthesizeCue(cue);
  let count = 0;
  for (let start = 0; start + expected.length <= playback.length; start++) {
    if (expected.every((sample, index) => Math.abs(playback[start + index] - sample) < SAMPLE_TOLERANCE)) count++;
  }
  return count;
}
