/** Opus in VOIP mode, mono, at `VOICE_SAMPLE_RATE_HZ`. Returned arrays belong to the caller. */
export interface VoiceCodec {
  createEncoder(): VoiceEncoder;
  createDecoder(): VoiceDecoder;
}

export interface VoiceEncoder {
  setBitrate(bitsPerSecond: number): void;
  /** `samples` holds one Opus frame (20, 40 or 60 ms) in -1..1. */
  encodeFrame(samples: Float32Array): Uint8Array;
  release(): void;
}

export interface VoiceDecoder {
  /** Throws when `packet` is not valid Opus. */
  decodeFrame(packet: Uint8Array): Float32Array;
  /** Synthesises `sampleCount` samples in place of a lost packet. */
  concealFrame(sampleCount: number): Float32Array;
  release(): void;
}
