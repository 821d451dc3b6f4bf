import type { VoiceCodec } from '@/services/codec';

/** A lossless codec whose packets are the raw samples, for measuring the pipeline apart from Opus. */
export function createPassthroughCodec(): VoiceCodec {
  return {
    createEncoder: () => ({
      setBitrate: () => {},
      encodeFrame: (samples) => new Uint8Array(samples.slice().buffer),
      release: () => {},
    }),
    createDecoder: () => ({
      decodeFrame: (packet) => new Float32Array(packet.slice().buffer),
      concealFrame: (sampleCount) => new Float32Array(sampleCount),
      release: () => {},
    }),
  };
}
