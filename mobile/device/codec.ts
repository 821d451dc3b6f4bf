import NativeOpusCodec from '@/modules/opus-codec/src/NativeOpusCodec';
import { VOICE_SAMPLE_RATE_HZ } from '@/services/audio';
import type { VoiceCodec } from '@/services/codec';

const INITIAL_BITRATE_BPS = 12_000;
const MAX_PACKET_BYTES = 1275;
const MAX_PACKET_DURATION_S = 0.12;
const LOST_PACKET = new Uint8Array(0);

const packetBuffer = new Uint8Array(MAX_PACKET_BYTES);
const sampleBuffer = new Float32Array(VOICE_SAMPLE_RATE_HZ * MAX_PACKET_DURATION_S);

export const nativeCodec: VoiceCodec = {
  createEncoder() {
    const handle = NativeOpusCodec.createEncoder(VOICE_SAMPLE_RATE_HZ, INITIAL_BITRATE_BPS);
    return {
      setBitrate: (bitsPerSecond) => NativeOpusCodec.setBitrate(handle, bitsPerSecond),
      encodeFrame: (samples) => packetBuffer.slice(0, NativeOpusCodec.encodeFrame(handle, samples, packetBuffer)),
      release: () => NativeOpusCodec.releaseHandle(handle),
    };
  },

  createDecoder() {
    const handle = NativeOpusCodec.createDecoder(VOICE_SAMPLE_RATE_HZ);
    return {
      decodeFrame(packet) {
        if (packet.length === 0) throw new Error('packet is empty');
        return sampleBuffer.slice(0, NativeOpusCodec.decodePacket(handle, packet, sampleBuffer));
      },
      concealFrame(sampleCount) {
        const samples = new Float32Array(sampleCount);
        NativeOpusCodec.decodePacket(handle, LOST_PACKET, samples);
        return samples;
      },
      release: () => NativeOpusCodec.releaseHandle(handle),
    };
  },
};
