import { LIMITER_CEILING } from '@/voice/Limiter';

import { SoundtrackMixer, type SoundtrackSource } from './SoundtrackMixer';

const CHUNK_DURATION_MS = 20;

function createMixer() {
  const track: number[] = [];
  const mixer = new SoundtrackMixer((block) => track.push(...block));

  /** Adds one chunk of the constant `level`, whose callback runs at `elapsedMs`. */
  function addChunk(source: SoundtrackSource, level: number, elapsedMs: number) {
    mixer.addSamples(source, new Float32Array(CHUNK_DURATION_MS * 16).fill(level), elapsedMs);
  }

  function readTrack(startMs: number, endMs: number): number[] {
    mixer.flushSamples();
    return [...new Set(track.slice(startMs * 16, endMs * 16))];
  }

  return { addChunk, readTrack, getWrittenMs: () => track.length / 16 };
}

function listChunkEndsMs(startMs: number, endMs: number): number[] {
  return Array.from(
    { length: (endMs - startMs) / CHUNK_DURATION_MS },
    (_, index) => startMs + (index + 1) * CHUNK_DURATION_MS,
  );
}

test('two sources are summed without gaps although their callbacks come in bursts', () => {
  const { addChunk, readTrack } = createMixer();
  for (const timeMs of listChunkEndsMs(0, 3000)) {
    addChunk('microphone', 0.25, timeMs);
    addChunk('voices', 0.5, timeMs === CHUNK_DURATION_MS ? timeMs : Math.ceil(timeMs / 100) * 100);
  }
  expect(readTrack(0, 3000)).toEqual([0.75]);
});

test('a pause of every source becomes silence, so that the rest stays in sync with the video', () => {
  const { addChunk, readTrack } = createMixer();
  for (const timeMs of [...listChunkEndsMs(0, 1000), ...listChunkEndsMs(6000, 7000)])
    addChunk('microphone', 0.5, timeMs);
  expect([readTrack(0, 1000), readTrack(1000, 6000), readTrack(6000, 7000)]).toEqual([[0.5], [0], [0.5]]);
});

test('a source whose clock runs 5% fast stays within a quarter of a second of the video', () => {
  const { addChunk, readTrack } = createMixer();
  for (const timeMs of listChunkEndsMs(0, 21_000)) addChunk('microphone', 0.5, timeMs / 1.05);
  expect([readTrack(0, 20_000), readTrack(20_280, 20_500)]).toEqual([[0.5], [0]]);
});

test('a loud sum does not clip', () => {
  const { addChunk, readTrack } = createMixer();
  addChunk('microphone', 0.9, CHUNK_DURATION_MS);
  addChunk('voices', 0.9, CHUNK_DURATION_MS);
  expect(Math.max(...readTrack(0, CHUNK_DURATION_MS))).toBeCloseTo(LIMITER_CEILING);
});

test('all but the last second has been handed over at any time', () => {
  const { addChunk, getWrittenMs } = createMixer();
  for (const timeMs of listChunkEndsMs(0, 10_000)) {
    addChunk('microphone', 0.5, timeMs);
    expect(timeMs - getWrittenMs()).toBeLessThan(1000);
  }
});
