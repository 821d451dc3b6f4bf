import type { VoiceDecoder } from '@/services/codec';

import { FRAME_DURATION_MS, FRAME_SAMPLE_COUNT, type VoicePacket } from './format';
import type { JitterBuffer } from './JitterBuffer';
import { calculateMeanSquare, crossfadeSamples, fadeOut, mixSamples } from './samples';
import type { PlayoutStatistics } from './statistics';

const MAX_CONCEALED_FRAME_COUNT = 2;
/** A frame 18 dB under the recent peak, or under −60 dBFS, is a pause that can be skipped. */
const PAUSE_POWER_RATIO = 0.016;
const SILENCE_POWER = 1e-6;
const PEAK_POWER_DECAY_PER_FRAME = 0.97;
/** Speech over loud wind has no quiet frames. Past this excess delay, about one frame a second is skipped regardless. */
const FORCED_SKIP_EXCESS_MS = 240;
const FORCED_SKIP_INTERVAL_FRAME_COUNT = 16;

export interface MemberPlayerOptions {
  jitterBuffer: JitterBuffer;
  decoder: VoiceDecoder;
  statistics: PlayoutStatistics;
  onPacketPlayed(packet: VoicePacket, nowMs: number): void;
}

/** Decodes one member's packets into continuous audio: conceals missing frames and skips frames to shed delay. */
export class MemberPlayer {
  private frame: Float32Array | null = null;
  private frameOffset = 0;
  private concealableFrameCount = 0;
  private peakPower = 0;
  private frameCountSinceSkip = 0;

  constructor(private readonly options: MemberPlayerOptions) {}

  /** Adds the member's next samples to `output` and returns whether there were any. */
  mixInto(output: Float32Array, nowMs: number): boolean {
    let outputOffset = 0;
    while (outputOffset < output.length) {
      if (this.frame === null || this.frameOffset === this.frame.length) {
        this.frame = this.decodeNextFrame(nowMs) ?? this.concealFrame();
        this.frameOffset = 0;
      }
      if (this.frame === null) break;
      const sampleCount = Math.min(output.length - outputOffset, this.frame.length - this.frameOffset);
      mixSamples(output, outputOffset, this.frame, this.frameOffset, sampleCount);
      outputOffset += sampleCount;
      this.frameOffset += sampleCount;
    }
    return outputOffset > 0;
  }

  discardAudio(): void {
    this.options.jitterBuffer.discardPackets();
    this.frame = null;
    this.concealableFrameCount = 0;
  }

  private decodeNextFrame(nowMs: number): Float32Array | null {
    const { jitterBuffer, statistics, onPacketPlayed } = this.options;
    let firstSkippedFrame: Float32Array | null = null;
    for (let packet = jitterBuffer.takePacket(nowMs); packet; packet = jitterBuffer.takePacket(nowMs)) {
      const frame = this.decodePacket(packet);
      if (frame === null) return null;
      if (this.shouldSkipFrame(frame, jitterBuffer.getExcessDelayMs(packet, nowMs))) {
        statistics.skippedFrameCount++;
        this.frameCountSinceSkip = 0;
        firstSkippedFrame ??= frame;
        continue;
      }
      if (firstSkippedFrame) crossfadeSamples(firstSkippedFrame, frame);
      this.frameCountSinceSkip++;
      this.concealableFrameCount = MAX_CONCEALED_FRAME_COUNT;
      onPacketPlayed(packet, nowMs);
      return frame;
    }
    return null;
  }

  private decodePacket(packet: VoicePacket): Float32Array | null {
    try {
      const frame = this.options.decoder.decodeFrame(packet.payload);
      if (frame.length === FRAME_SAMPLE_COUNT) return frame;
    } catch {
      // The relay does not validate payloads, so an invalid one is counted below and concealed like a lost one.
    }
    this.options.statistics.invalidFrameCount++;
    return null;
  }

  private shouldSkipFrame(frame: Float32Array, excessDelayMs: number): boolean {
    const power = calculateMeanSquare(frame);
    this.peakPower = Math.max(power, this.peakPower * PEAK_POWER_DECAY_PER_FRAME);
    if (excessDelayMs < FRAME_DURATION_MS || !this.options.jitterBuffer.hasContinuation()) return false;
    const isPause = power < Math.max(SILENCE_POWER, this.peakPower * PAUSE_POWER_RATIO);
    const isForced =
      excessDelayMs > FORCED_SKIP_EXCESS_MS && this.frameCountSinceSkip >= FORCED_SKIP_INTERVAL_FRAME_COUNT;
    return isPause || isForced;
  }

  private concealFrame(): Float32Array | null {
    if (this.concealableFrameCount === 0) return null;
    this.concealableFrameCount--;
    this.options.statistics.concealedFrameCount++;
    const frame = this.options.decoder.concealFrame(FRAME_SAMPLE_COUNT);
    if (this.concealableFrameCount === 0) fadeOut(frame);
    return frame;
  }
}
