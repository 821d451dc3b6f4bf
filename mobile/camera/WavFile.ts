import { VOICE_SAMPLE_RATE_HZ } from '@/services/audio';
import type { RecordingFiles } from '@/services/camera';
import { SAMPLES_PER_MS } from '@/voice/format';

const BYTES_PER_SAMPLE = 2;
const BYTES_PER_MS = BYTES_PER_SAMPLE * SAMPLES_PER_MS;
const CHUNK_HEADER_BYTE_COUNT = 8;
/** The RIFF header, the `fmt ` chunk and the header of a JUNK chunk. */
const PREAMBLE_BYTE_COUNT = 44;
const FIRST_SAMPLE_OFFSET = PREAMBLE_BYTE_COUNT + CHUNK_HEADER_BYTE_COUNT;
const PADDING_BLOCK_BYTE_COUNT = 1000 * BYTES_PER_MS;

/** A 16 kHz mono 16-bit WAV file that is written as it grows and gets its header last. */
export class WavFile {
  constructor(
    private readonly files: RecordingFiles,
    private readonly fileName: string,
  ) {}

  /** `samples` are in -1..1. */
  appendSamples(samples: Float32Array): void {
    const pcm = new Int16Array(samples.length);
    for (let index = 0; index < samples.length; index++) pcm[index] = samples[index] * 0x7fff;
    this.files.writeBytes(this.fileName, this.extendTo(FIRST_SAMPLE_OFFSET), new Uint8Array(pcm.buffer));
  }

  /**
   * Makes the file play `durationMs` from `startMs`, padded with silence. The samples before `startMs` become a JUNK
   * chunk, so nothing is copied. Calling it again with the same values changes nothing.
   */
  selectRange(startMs: number, durationMs: number): void {
    const junkByteCount = Math.round(startMs) * BYTES_PER_MS;
    const dataByteCount = Math.round(durationMs) * BYTES_PER_MS;
    const endOffset = FIRST_SAMPLE_OFFSET + junkByteCount + dataByteCount;
    this.extendTo(endOffset);
    this.files.writeBytes(this.fileName, 0, createPreamble(endOffset, junkByteCount));
    this.files.writeBytes(this.fileName, PREAMBLE_BYTE_COUNT + junkByteCount, createChunkHeader('data', dataByteCount));
  }

  /** Pads the file with zeros to at least `minByteCount` and returns its size. */
  private extendTo(minByteCount: number): number {
    let byteCount = this.files.getByteCount(this.fileName);
    while (byteCount < minByteCount) {
      const padding = new Uint8Array(Math.min(PADDING_BLOCK_BYTE_COUNT, minByteCount - byteCount));
      this.files.writeBytes(this.fileName, byteCount, padding);
      byteCount += padding.length;
    }
    return byteCount;
  }
}

function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

function createChunkHeader(chunkId: string, byteCount: number): Uint8Array {
  const header = new Uint8Array(CHUNK_HEADER_BYTE_COUNT);
  header.set(encodeAscii(chunkId));
  new DataView(header.buffer).setUint32(4, byteCount, true);
  return header;
}

function createPreamble(fileByteCount: number, junkByteCount: number): Uint8Array {
  const format = new DataView(new ArrayBuffer(16));
  format.setUint16(0, 1, true); // PCM
  format.setUint16(2, 1, true); // Channel count
  format.setUint32(4, VOICE_SAMPLE_RATE_HZ, true);
  format.setUint32(8, VOICE_SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  format.setUint16(12, BYTES_PER_SAMPLE, true);
  format.setUint16(14, 8 * BYTES_PER_SAMPLE, true);
  return Uint8Array.of(
    ...createChunkHeader('RIFF', fileByteCount - CHUNK_HEADER_BYTE_COUNT),
    ...encodeAscii('WAVE'),
    ...createChunkHeader('fmt ', format.byteLength),
    ...new Uint8Array(format.buffer),
    ...createChunkHeader('JUNK', junkByteCount),
  );
}
