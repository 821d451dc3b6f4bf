import type { VoiceCodec } from '@/services/codec';

import { loadNodeCodec } from '../../dev/fakes/nodeCodec';
import {
  createTestVoice,
  createTone,
  createWind,
  MARKER_FREQUENCIES_HZ,
  measureToneDurationMs,
  mixSignals,
  type SignalSource,
} from '../../dev/fakes/testVoice';
import { CapturePipeline, type Gate } from './CapturePipeline';
import { FRAME_DURATION_MS, FRAME_SAMPLE_COUNT, type VoicePacket } from './format';
import { calculateMeanSquare } from './samples';

const [FIRST_MARKER_HZ, SECOND_MARKER_HZ] = MARKER_FREQUENCIES_HZ;
const CHUNK_DURATION_MS = 20;

let codec: VoiceCodec;
beforeAll(async () => {
  codec = await loadNodeCodec();
});

function createCapture(gate: Gate) {
  const packets: VoicePacket[] = [];
  const events: string[] = [];
  const pipeline = new CapturePipeline({
    codec,
    bitrateBps: 12_000,
    onPacket(packet) {
      packets.push(packet);
      events.push('packet');
    },
    onTransmittingChange: (isTransmitting) => events.push(isTransmitting ? 'start' : 'end'),
  });
  pipeline.setGate(gate);
  let nowMs = 0;

  function captureSignal(signal: SignalSource | null, durationMs: number, sampleRateHz = 16_000) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CHUNK_DURATION_MS) {
      const chunk = new Float32Array((sampleRateHz * CHUNK_DURATION_MS) / 1000);
      signal?.(chunk, sampleRateHz);
      nowMs += CHUNK_DURATION_MS;
      pipeline.pushSamples(chunk, sampleRateHz, nowMs);
    }
  }

  function decodePackets() {
    const decoder = codec.createDecoder();
    const samples = new Float32Array(packets.length * FRAME_SAMPLE_COUNT);
    packets.forEach(({ payload }, index) => samples.set(decoder.decodeFrame(payload), index * FRAME_SAMPLE_COUNT));
    decoder.release();
    return samples;
  }

  return { pipeline, packets, events, captureSignal, decodePackets };
}

describe('closed gate', () => {
  test('transmits nothing', () => {
    const { captureSignal, packets } = createCapture('closed');
    captureSignal(createTestVoice(FIRST_MARKER_HZ), 1000);
    expect(packets).toEqual([]);
  });

  test('still feeds the tap every sample', () => {
    const { pipeline, captureSignal } = createCapture('closed');
    const tapped: number[] = [];
    pipeline.addTap((samples) => tapped.push(...samples));
    captureSignal(createTone(FIRST_MARKER_HZ), 1000);
    expect(measureToneDurationMs(Float32Array.from(tapped), FIRST_MARKER_HZ)).toBe(1000);
  });

  test.each(['pushToTalk', 'open'] as const)('leaks nothing into a later %s transmission', (gate) => {
    const { pipeline, captureSignal, decodePackets } = createCapture('closed');
    captureSignal(createTestVoice(FIRST_MARKER_HZ), 1000);
    pipeline.setGate(gate);
    captureSignal(createTestVoice(SECOND_MARKER_HZ), 1000);

    const decoded = decodePackets();
    expect(measureToneDurationMs(decoded, FIRST_MARKER_HZ)).toBe(0);
    expect(measureToneDurationMs(decoded, SECOND_MARKER_HZ)).toBeGreaterThan(800);
  });
});

describe('push-to-talk', () => {
  test('the last syllable before release is transmitted', () => {
    const { pipeline, captureSignal, decodePackets } = createCapture('pushToTalk');
    captureSignal(null, 10 * FRAME_DURATION_MS);
    captureSignal(createTone(FIRST_MARKER_HZ), 40);
    pipeline.setGate('closed');
    expect(measureToneDurationMs(decodePackets(), FIRST_MARKER_HZ)).toBeGreaterThanOrEqual(20);
  });

  test('the end of a talkspurt is reported after its last packet', () => {
    const { pipeline, captureSignal, events } = createCapture('pushToTalk');
    captureSignal(null, 80);
    pipeline.setGate('closed');
    expect(events).toEqual(['start', 'packet', 'packet', 'end']);
  });

  test('packets carry consecutive sequences and the time of their first sample', () => {
    const { captureSignal, packets } = createCapture('pushToTalk');
    captureSignal(null, 180);
    expect(packets).toMatchObject([
      { sequence: 0, captureTimeMs: 0 },
      { sequence: 1, captureTimeMs: 60 },
      { sequence: 2, captureTimeMs: 120 },
    ]);
  });

  test('a capture rate change keeps pitch and duration', () => {
    const { captureSignal, decodePackets } = createCapture('pushToTalk');
    const tone = createTone(FIRST_MARKER_HZ);
    for (const sampleRateHz of [48_000, 8000, 44_100, 16_000, 24_000]) captureSignal(tone, 600, sampleRateHz);

    const decoded = decodePackets();
    expect(decoded.length).toBe(3 * 16_000);
    expect(measureToneDurationMs(decoded, FIRST_MARKER_HZ)).toBeGreaterThanOrEqual(2900);
  });

  test('wind rumble at 40 Hz is attenuated by 20 dB', () => {
    const { pipeline, captureSignal } = createCapture('pushToTalk');
    const tapped: number[] = [];
    pipeline.addTap((samples) => tapped.push(...samples));
    captureSignal(createTone(40, Math.SQRT2 * 0.1), 1000);
    expect(Math.sqrt(calculateMeanSquare(Float32Array.from(tapped)))).toBeLessThan(0.01);
  });
});

describe('open microphone', () => {
  test('silence is not transmitted', () => {
    const { captureSignal, packets } = createCapture('open');
    captureSignal(null, 3000);
    expect(packets).toEqual([]);
  });

  test.each([0.01, 0.3])('gusting wind of amplitude %p is not transmitted', (amplitude) => {
    const { captureSignal, packets } = createCapture('open');
    captureSignal(createWind(amplitude), 15_000);
    expect(packets).toEqual([]);
  });

  test('speech over wind is transmitted from its first syllable', () => {
    const { captureSignal, packets } = createCapture('open');
    const wind = createWind(0.05);
    captureSignal(wind, 3000);
    captureSignal(mixSignals(wind, createTestVoice(FIRST_MARKER_HZ)), 1800);

    expect(packets[0].captureTimeMs).toBeLessThanOrEqual(3000);
    expect(packets.length).toBe((4800 - packets[0].captureTimeMs) / FRAME_DURATION_MS);
  });

  test('continuous speech from the first sample is transmitted without a gap', () => {
    const { captureSignal, events, packets } = createCapture('open');
    captureSignal(createTestVoice(FIRST_MARKER_HZ), 30_000);
    expect(events).not.toContain('end');
    expect(packets[0].captureTimeMs).toBeLessThan(600);
  });

  test('transmission ends within a second of the last word', () => {
    const { captureSignal, events } = createCapture('open');
    captureSignal(createTestVoice(FIRST_MARKER_HZ), 1500);
    captureSignal(null, 1000);
    expect(events.at(-1)).toBe('end');
  });
});

test('the level follows the loudness of the microphone', () => {
  const { pipeline, captureSignal } = createCapture('closed');
  const levels = [0, 0.01, 0.1, 1].map((amplitude) => {
    captureSignal(createTone(500, amplitude), 120);
    return pipeline.getLevel();
  });
  expect(levels).toEqual([0, expect.closeTo(0.3, 1), expect.closeTo(0.75, 1), 1]);
});
