import type * as Libopus from 'libopus-wasm';

import { VOICE_SAMPLE_RATE_HZ } from '@/services/audio';
import type { VoiceCodec } from '@/services/codec';

const STREAM_FORMAT = { sampleRate: VOICE_SAMPLE_RATE_HZ, channels: 1 } as const;
const SPARE_HANDLE_COUNT = 32;

/** libopus-wasm creates handles asynchronously and `VoiceCodec` synchronously, so spare handles are kept ready. */
async function createHandlePool<Handle>(createHandle: () => Promise<Handle>): Promise<() => Handle> {
  const spareHandles: Handle[] = await Promise.all(Array.from({ length: SPARE_HANDLE_COUNT }, createHandle));
  return () => {
    const handle = spareHandles.pop();
    if (!handle) throw new Error(`more than ${SPARE_HANDLE_COUNT} Opus handles were created in one task`);
    void createHandle().then((replacement) => spareHandles.push(replacement));
    return handle;
  };
}

export async function createWasmCodec(libopus: typeof Libopus): Promise<VoiceCodec> {
  const takeEncoder = await createHandlePool(() =>
    libopus.createEncoder({ ...STREAM_FORMAT, application: libopus.Application.Voip, signal: libopus.Signal.Voice }),
  );
  const takeDecoder = await createHandlePool(() => libopus.createDecoder(STREAM_FORMAT));
  return {
    createEncoder() {
      const encoder = takeEncoder();
      return {
        setBitrate: (bitsPerSecond) => encoder.setBitrate(bitsPerSecond),
        encodeFrame: (samples) => encoder.encodeFloat(samples, { frameSize: samples.length }),
        release: () => encoder.free(),
      };
    },
    createDecoder() {
      const decoder = takeDecoder();
      return {
        decodeFrame: (packet) => decoder.decodeFloat(packet),
        concealFrame: (sampleCount) => decoder.decodePacketLossFloat(sampleCount),
        release: () => decoder.free(),
      };
    },
  };
}
