import type { VoiceCodec } from '@/services/codec';

import { loadNodeCodec } from '../../dev/fakes/nodeCodec';
import { createPassthroughCodec } from '../../dev/fakes/passthroughCodec';
import { createTone, MARKER_FREQUENCIES_HZ, measureToneDurationMs, type SignalSource } from '../../dev/fakes/testVoice';
import { CUES, synthesizeCue } from './cues';
import { FRAME_DURATION_MS, FRAME_SAMPLE_COUNT, SAMPLES_PER_MS, type VoicePacket } from './format';
import { LIMITER_CEILING } from './Limiter';
import { PlaybackPipeline, type PlayedFrame } from './PlaybackPipeline';
import { calculateMeanSquare } from './samples';

const [FIRST_MARKER_HZ, SECOND_MARKER_HZ] = MARKER_FREQUENCIES_HZ;
const BLOCK_DURATION_MS = 20;
const TRANSIT_MS = 80;

let opus: VoiceCodec;
beforeAll(async () => {
  opus = await loadNodeCodec();
});

function createPlayback(codec = opus) {
  const playedFrames: PlayedFrame[] = [];
  const talkingChanges: [string, boolean][] = [];
  const pipeline = new PlaybackPipeline({
    codec,
    onFramePlayed: (frame) => playedFrames.push(frame),
    onTalkingChange: (...change) => talkingChanges.push(change),
  });
  const pending: { participantId: string; packet: VoicePacket; timeMs: number }[] = [];
  let nowMs = 0;

  function encodeSignal(signal: SignalSource, frameCount: number, framePeriodMs = FRAME_DURATION_MS): VoicePacket[] {
    const encoder = codec.createEncoder();
    const frame = new Float32Array(FRAME_SAMPLE_COUNT);
    return Array.from({ length: frameCount }, (_, sequence) => {
      signal(frame, 16_000);
      return { sequence, captureTimeMs: sequence * framePeriodMs, payload: encoder.encodeFrame(frame) };
    });
  }

  function sendPackets(participantId: string, packets: VoicePacket[], transitMs = TRANSIT_MS) {
    pending.push(...packets.map((packet) => ({ participantId, packet, timeMs: packet.captureTimeMs + transitMs })));
    pending.sort((first, second) => first.timeMs - second.timeMs);
  }

  function renderAudio(durationMs: number): Float32Array {
    const output = new Float32Array(durationMs * SAMPLES_PER_MS);
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BLOCK_DURATION_MS, nowMs += BLOCK_DURATION_MS) {
      while (pending.length > 0 && pending[0].timeMs <= nowMs) {
        const { participantId, packet } = pending.shift()!;
        pipeline.receivePacket(participantId, packet, nowMs);
      }
      const offset = elapsedMs * SAMPLES_PER_MS;
      pipeline.renderSamples(output.subarray(offset, offset + BLOCK_DURATION_MS * SAMPLES_PER_MS), nowMs);
    }
    return output;
  }

  const getDelaysMs = () => playedFrames.map((frame) => frame.playoutTimeMs - frame.captureTimeMs);
  return { pipeline, playedFrames, talkingChanges, encodeSignal, sendPackets, renderAudio, getDelaysMs };
}

/** A tone that is silent in every fifth frame. */
function createToneWithPauses(): SignalSource {
  const tone = createTone(FIRST_MARKER_HZ);
  let frameIndex = 0;
  return (output, sampleRateHz) => (++frameIndex % 5 === 0 ? void output.fill(0) : tone(output, sampleRateHz));
}

describe('mixing', () => {
  test('two members talking at once are both heard', () => {
    const { encodeSignal, sendPackets, renderAudio } = createPlayback();
    sendPackets('aki', encodeSignal(createTone(FIRST_MARKER_HZ), 20));
    sendPackets('ben', encodeSignal(createTone(SECOND_MARKER_HZ), 20));

    const output = renderAudio(2000);
    expect(measureToneDurationMs(output, FIRST_MARKER_HZ)).toBeGreaterThanOrEqual(1160);
    expect(measureToneDurationMs(output, SECOND_MARKER_HZ)).toBeGreaterThanOrEqual(1160);
  });

  test('four loud talkers do not clip', () => {
    const { encodeSignal, sendPackets, renderAudio } = createPlayback();
    for (const frequencyHz of [200, 310, 420, 530]) {
      sendPackets(`member-${frequencyHz}`, encodeSignal(createTone(frequencyHz, 0.8), 20));
    }
    const peak = renderAudio(1500).reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
    expect(peak).toBeCloseTo(LIMITER_CEILING, 5);
  });

  test('a member is reported as talking from their first frame until shortly after their last', () => {
    const { encodeSignal, sendPackets, renderAudio, talkingChanges } = createPlayback();
    sendPackets('aki', encodeSignal(createTone(FIRST_MARKER_HZ), 10));
    renderAudio(600);
    expect(talkingChanges).toEqual([['aki', true]]);
    renderAudio(600);
    expect(talkingChanges.slice(1)).toEqual([['aki', false]]);
  });

  test('clearing the voices silences queued speech at once', () => {
    const { pipeline, encodeSignal, sendPackets, renderAudio } = createPlayback();
    sendPackets('aki', encodeSignal(createTone(FIRST_MARKER_HZ), 5));
    renderAudio(340);
    pipeline.clearVoices();
    expect(calculateMeanSquare(renderAudio(500))).toBe(0);
  });
});

describe('impaired streams', () => {
  test('a lost frame leaves no silence', () => {
    const { encodeSignal, sendPackets, renderAudio } = createPlayback();
    sendPackets(
      'aki',
      encodeSignal(createTone(150), 20).filter((packet) => packet.sequence !== 10),
    );
    renderAudio(400);
    const blockPowers = Array.from({ length: 40 }, () => calculateMeanSquare(renderAudio(BLOCK_DURATION_MS)));
    expect(Math.sqrt(Math.min(...blockPowers))).toBeGreaterThan(0.005);
  });

  test('a payload that is not one Opus frame is counted, and the rest still plays', () => {
    const { pipeline, encodeSignal, sendPackets, renderAudio } = createPlayback();
    const packets = encodeSignal(createTone(FIRST_MARKER_HZ), 20);
    packets[5].payload = Uint8Array.of(0xff, 0xff, 0xff);
    sendPackets('aki', packets);
    renderAudio(2000);
    expect(pipeline.getStatistics()).toMatchObject({ invalidFrameCount: 1, playedFrameCount: 19 });
  });

  test('speech that arrives over two transports is played once', () => {
    const { playedFrames, encodeSignal, sendPackets, renderAudio } = createPlayback();
    const packets = encodeSignal(createTone(FIRST_MARKER_HZ), 20);
    sendPackets('aki', packets.slice(0, 12));
    sendPackets('aki', packets, 300);
    renderAudio(2500);
    expect(playedFrames.map((frame) => frame.sequence)).toEqual(packets.map((packet) => packet.sequence));
  });
});

describe('audio clocks that differ by 1%, for two minutes without a pause in transmission', () => {
  const FRAME_COUNT = 2000;

  function playDriftingTalker(signal: SignalSource, framePeriodMs: number) {
    const playback = createPlayback(createPassthroughCodec());
    playback.sendPackets('aki', playback.encodeSignal(signal, FRAME_COUNT, framePeriodMs));
    const output = playback.renderAudio(123_000);
    return { ...playback, output };
  }

  test('a fast talker is caught up with by skipping only silence', () => {
    const { output, getDelaysMs } = playDriftingTalker(createToneWithPauses(), 59.4);
    expect(Math.max(...getDelaysMs())).toBeLessThan(250);
    expect(measureToneDurationMs(output, FIRST_MARKER_HZ)).toBe(0.8 * FRAME_COUNT * FRAME_DURATION_MS);
  });

  test('a fast talker with no silence keeps a bounded delay', () => {
    const { getDelaysMs } = playDriftingTalker(createTone(FIRST_MARKER_HZ), 59.4);
    expect(Math.max(...getDelaysMs())).toBeLessThan(420);
  });

  test('a slow talker loses no frame', () => {
    const { playedFrames } = playDriftingTalker(createTone(FIRST_MARKER_HZ), 60.6);
    expect(playedFrames).toHaveLength(FRAME_COUNT);
  });
});

describe('cues', () => {
  test('every cue sounds different', () => {
    expect(new Set(CUES.map((cue) => synthesizeCue(cue).join())).size).toBe(CUES.length);
  });

  test('simultaneous cues play one after another', () => {
    const { pipeline, renderAudio } = createPlayback();
    pipeline.playCue('mute');
    pipeline.playCue('memberJoined');
    const expected = [...synthesizeCue('mute'), ...synthesizeCue('memberJoined')];
    expect([...renderAudio(1000).subarray(0, expected.length)]).toEqual(expected.map((sample) => sample + 0));
  });

  test('a burst of events sounds for less than three seconds', () => {
    const { pipeline, renderAudio } = createPlayback();
    for (let index = 0; index < 50; index++) pipeline.playCue('signalLost');
    renderAudio(2800);
    expect(calculateMeanSquare(renderAudio(200))).toBe(0);
  });

  test('the voice tap holds the voices and not the cues', () => {
    const { pipeline, encodeSignal, sendPackets, renderAudio } = createPlayback(createPassthroughCodec());
    const tapped: number[] = [];
    pipeline.addVoiceTap((samples) => tapped.push(...samples));
    sendPackets('aki', encodeSignal(createTone(FIRST_MARKER_HZ), 10));
    pipeline.playCue('talkStart');

    expect(measureToneDurationMs(renderAudio(1000), 1319)).toBeGreaterThan(0);
    expect(measureToneDurationMs(Float32Array.from(tapped), 1319)).toBe(0);
    expect(measureToneDurationMs(Float32Array.from(tapped), FIRST_MARKER_HZ)).toBe(600);
  });
});
