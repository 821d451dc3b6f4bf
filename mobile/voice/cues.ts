import { VOICE_SAMPLE_RATE_HZ } from '@/services/audio';

import { SAMPLES_PER_MS } from './format';
import { mixSamples } from './samples';

type Note = readonly [frequencyHz: number, durationMs: number];

/** Rising patterns start something and falling ones end it. Each pair has its own rhythm and register. */
// prettier-ignore
const CUE_NOTES = {
  unmute:         [[587, 70], [880, 110]],
  mute:           [[880, 70], [587, 110]],
  talkStart:      [[1319, 60]],
  talkEnd:        [[988, 60]],
  memberJoined:   [[523, 80], [659, 80], [784, 160]],
  memberLeft:     [[784, 80], [659, 80], [523, 160]],
  signalRestored: [[466, 130], [466, 130], [698, 220]],
  signalLost:     [[698, 130], [698, 130], [466, 220]],
  callEnded:      [[622, 160], [523, 160], [415, 160], [311, 320]],
  recordingStart: [[1047, 90], [1047, 90], [1397, 240]],
  recordingStop:  [[1397, 240], [1047, 90], [1047, 90]],
} as const satisfies Record<string, readonly Note[]>;

export type Cue = keyof typeof CUE_NOTES;

export const CUES = Object.keys(CUE_NOTES) as Cue[];

const AMPLITUDE = 0.3;
const ATTACK_SAMPLE_COUNT = 5 * SAMPLES_PER_MS;
const TRAILING_SILENCE_MS = 40;
/** Bounds how long a burst of events keeps sounding. The oldest waiting cue is dropped first. */
const MAX_WAITING_CUE_COUNT = 4;

export function synthesizeCue(cue: Cue): Float32Array {
  const notes: readonly Note[] = CUE_NOTES[cue];
  const totalMs = notes.reduce((sum, [, durationMs]) => sum + durationMs, TRAILING_SILENCE_MS);
  const samples = new Float32Array(totalMs * SAMPLES_PER_MS);
  let offset = 0;
  for (const [frequencyHz, durationMs] of notes) {
    const sampleCount = durationMs * SAMPLES_PER_MS;
    const phaseStep = (2 * Math.PI * frequencyHz) / VOICE_SAMPLE_RATE_HZ;
    for (let index = 0; index < sampleCount; index++) {
      const envelope = Math.min(1, index / ATTACK_SAMPLE_COUNT) * (1 - (index / sampleCount) ** 2);
      samples[offset + index] = AMPLITUDE * envelope * Math.sin(phaseStep * index);
    }
    offset += sampleCount;
  }
  return samples;
}

/** Plays cues one after another, so that simultaneous events stay distinguishable. */
export class CuePlayer {
  private readonly samplesByCue = new Map<Cue, Float32Array>();
  private readonly queue: Float32Array[] = [];
  private offset = 0;

  enqueueCue(cue: Cue): void {
    const samples = this.samplesByCue.get(cue) ?? synthesizeCue(cue);
    this.samplesByCue.set(cue, samples);
    if (this.queue.length > MAX_WAITING_CUE_COUNT) this.queue.splice(1, 1);
    this.queue.push(samples);
  }

  /** Adds the next samples to `output` and returns whether there were any. */
  mixInto(output: Float32Array): boolean {
    let outputOffset = 0;
    while (outputOffset < output.length && this.queue.length > 0) {
      const samples = this.queue[0];
      const sampleCount = Math.min(output.length - outputOffset, samples.length - this.offset);
      mixSamples(output, outputOffset, samples, this.offset, sampleCount);
      outputOffset += sampleCount;
      this.offset += sampleCount;
      if (this.offset === samples.length) {
        this.queue.shift();
        this.offset = 0;
      }
    }
    return outputOffset > 0;
  }
}
