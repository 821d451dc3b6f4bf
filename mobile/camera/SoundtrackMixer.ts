import { SAMPLES_PER_MS } from '@/voice/format';
import { Limiter } from '@/voice/Limiter';
import { mixSamples, type SampleListener } from '@/voice/samples';

export type SoundtrackSource = 'microphone' | 'voices';

/** How far a source may run from the clock before it is realigned. It covers late audio callbacks. */
const MAX_SKEW_SAMPLE_COUNT = 250 * SAMPLES_PER_MS;
const BLOCK_SAMPLE_COUNT = 500 * SAMPLES_PER_MS;
/** One block to emit, with room for the skew and a chunk on either side of the clock. */
const BUFFER_SAMPLE_COUNT = 4 * BLOCK_SAMPLE_COUNT;

/**
 * Sums two sources that have their own callbacks into one track that follows the clock, in constant memory.
 * A source that is absent or pauses, such as the microphone of a listen-only member, contributes silence.
 */
export class SoundtrackMixer {
  private readonly buffer = new Float32Array(BUFFER_SAMPLE_COUNT);
  private readonly limiter = new Limiter();
  /** Track index of `buffer[0]`. */
  private bufferStartIndex = 0;
  private readonly nextIndexBySource: Record<SoundtrackSource, number> = { microphone: -Infinity, voices: -Infinity };

  constructor(private readonly onBlock: SampleListener) {}

  /** `elapsedMs` is the time of the last sample since the start of the track. */
  addSamples(source: SoundtrackSource, samples: Float32Array, elapsedMs: number): void {
    const clockIndex = Math.max(0, Math.round(elapsedMs * SAMPLES_PER_MS) - samples.length);
    while (clockIndex - MAX_SKEW_SAMPLE_COUNT >= this.bufferStartIndex + BLOCK_SAMPLE_COUNT) this.emitBlock();

    const skew = this.nextIndexBySource[source] - clockIndex;
    if (skew > MAX_SKEW_SAMPLE_COUNT) return;
    const alignedIndex = skew < -MAX_SKEW_SAMPLE_COUNT ? clockIndex : this.nextIndexBySource[source];
    const index = Math.max(alignedIndex, this.bufferStartIndex);
    const offset = index - this.bufferStartIndex;
    mixSamples(this.buffer, offset, samples, 0, Math.min(samples.length, BUFFER_SAMPLE_COUNT - offset));
    this.nextIndexBySource[source] = index + samples.length;
  }

  /** Emits every sample that is still buffered. */
  flushSamples(): void {
    const endIndex = Math.max(...Object.values(this.nextIndexBySource));
    while (this.bufferStartIndex < endIndex) this.emitBlock();
  }

  private emitBlock(): void {
    const block = this.buffer.subarray(0, BLOCK_SAMPLE_COUNT);
    this.limiter.limitSamples(block);
    this.onBlock(block);
    this.buffer.copyWithin(0, BLOCK_SAMPLE_COUNT).fill(0, -BLOCK_SAMPLE_COUNT);
    this.bufferStartIndex += BLOCK_SAMPLE_COUNT;
  }
}
