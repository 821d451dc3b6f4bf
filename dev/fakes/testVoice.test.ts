import { loadNodeCodec } from './nodeCodec';
import { createTestVoice, MARKER_FREQUENCIES_HZ, measureToneDurationMs } from './testVoice';

test.each(MARKER_FREQUENCIES_HZ)(
  'only the %i Hz marker is found after Opus at the lowest bitrate',
  async (markerHz) => {
    const codec = await loadNodeCodec();
    const encoder = codec.createEncoder();
    const decoder = codec.createDecoder();
    encoder.setBitrate(6000);
    const writeVoice = createTestVoice(markerHz);
    const frame = new Float32Array(960);
    const decoded = new Float32Array(50 * frame.length);

    for (let offset = 0; offset < decoded.length; offset += frame.length) {
      writeVoice(frame, 16_000);
      decoded.set(decoder.decodeFrame(encoder.encodeFrame(frame)), offset);
    }

    expect(measureToneDurationMs(decoded, markerHz)).toBeGreaterThan(2500);
    for (const otherHz of MARKER_FREQUENCIES_HZ.filter((frequencyHz) => frequencyHz !== markerHz)) {
      expect(measureToneDurationMs(decoded, otherHz)).toBe(0);
    }
  },
);
