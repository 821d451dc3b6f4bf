import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { VOICE_SAMPLE_RATE_HZ } from '@/services/audio';
import type { VoiceCodec, VoiceEncoder } from '@/services/codec';

import { CaptureClock } from './CaptureClock';
import { FRAME_SAMPLE_COUNT, PRE_ROLL_FRAME_COUNT, SAMPLES_PER_MS, SEQUENCE_MODULUS, type VoicePacket } from './format';
import { HighPassFilter } from './HighPassFilter';
import { Resampler } from './Resampler';
import { calculateMeanSquare, fadeOut, type SampleListener } from './samples';
import { VoiceActivityDetector } from './VoiceActivityDetector';

/** `pushToTalk` transmits every frame, and `open` only those that hold speech. */
export type Gate = 'closed' | 'pushToTalk' | 'open';

export interface CapturePipelineOptions {
  codec: VoiceCodec;
  bitrateBps: number;
  onPacket(packet: VoicePacket): void;
  /** Called before the first packet of a talkspurt and after the last. */
  onTransmittingChange(isTransmitting: boolean): void;
}

interface Frame {
  samples: Float32Array;
  captureTimeMs: number;
}

const MIN_LEVEL_DBFS = -55;
const MAX_LEVEL_DBFS = -12;

/** Turns microphone samples into Opus packets. */
export class CapturePipeline {
  private readonly encoder: VoiceEncoder;
  private readonly highPassFilter = new HighPassFilter();
  private readonly detector = new VoiceActivityDetector();
  private readonly clock = new CaptureClock();
  private readonly tapEmitter = createEmitter<[Float32Array]>();
  private resampler = new Resampler(VOICE_SAMPLE_RATE_HZ);

  /** The frame being filled, then the completed frames from newest to oldest. */
  private readonly frames: Frame[] = Array.from({ length: 1 + PRE_ROLL_FRAME_COUNT }, () => ({
    samples: new Float32Array(FRAME_SAMPLE_COUNT),
    captureTimeMs: 0,
  }));
  private filledSampleCount = 0;
  /** Completed frames that were captured under the current gate and not transmitted. */
  private preRollFrameCount = 0;
  private lastSampleTimeMs = 0;

  private gate: Gate = 'closed';
  private isTransmitting = false;
  private sequence = 0;

  constructor(private readonly options: CapturePipelineOptions) {
    this.encoder = options.codec.createEncoder();
    this.encoder.setBitrate(options.bitrateBps);
  }

  /** `nowMs` is the time of the last sample. Call it under every gate, so that the noise estimate stays current. */
  pushSamples(input: Float32Array, sampleRateHz: number, nowMs: number): void {
    if (sampleRateHz !== this.resampler.inputRateHz) this.resampler = new Resampler(sampleRateHz);
    const samples = this.resampler.convertSamples(input);

    for (let offset = 0; offset < samples.length;) {
      const sampleCount = Math.min(samples.length - offset, FRAME_SAMPLE_COUNT - this.filledSampleCount);
      const segment = this.frames[0].samples.subarray(this.filledSampleCount, this.filledSampleCount + sampleCount);
      segment.set(samples.subarray(offset, offset + sampleCount));
      this.highPassFilter.filterSamples(segment);
      this.tapEmitter.emit(segment);

      offset += sampleCount;
      this.filledSampleCount += sampleCount;
      this.lastSampleTimeMs = nowMs - (samples.length - offset) / SAMPLES_PER_MS;
      if (this.filledSampleCount === FRAME_SAMPLE_COUNT) this.processFullFrame();
    }
  }

  /** Emits the partial last frame of a talkspurt. Audio captured before this call is never transmitted after it. */
  setGate(gate: Gate): void {
    if (gate === this.gate) return;
    this.gate = gate;
    if (this.filledSampleCount > 0) {
      const { samples } = this.frames[0];
      fadeOut(samples.subarray(0, this.filledSampleCount));
      samples.fill(0, this.filledSampleCount);
      const frame = this.stampFrame();
      if (this.isTransmitting) this.transmitFrame(frame);
    }
    this.preRollFrameCount = 0;
    this.detector.resetSpeech();
    this.setTransmitting(false);
  }

  setBitrate(bitrateBps: number): void {
    this.encoder.setBitrate(bitrateBps);
  }

  /** Returns the loudness of the last frame from 0 to 1, under every gate. */
  getLevel(): number {
    const levelDbfs = 10 * Math.log10(calculateMeanSquare(this.frames[1].samples));
    return Math.min(1, Math.max(0, (levelDbfs - MIN_LEVEL_DBFS) / (MAX_LEVEL_DBFS - MIN_LEVEL_DBFS)));
  }

  /** `listener` receives the high-passed microphone signal under every gate. */
  addTap(listener: SampleListener): Unsubscribe {
    return this.tapEmitter.subscribe(listener);
  }

  dispose(): void {
    this.encoder.release();
  }

  private processFullFrame(): void {
    const frame = this.stampFrame();
    const isSpeech = this.detector.detectSpeech(frame.samples);
    const isAllowed = this.gate === 'pushToTalk' || (this.gate === 'open' && isSpeech);
    this.setTransmitting(isAllowed);
    if (isAllowed) {
      for (let index = this.preRollFrameCount; index >= 0; index--) this.transmitFrame(this.frames[index]);
      this.preRollFrameCount = 0;
    } else if (this.gate === 'open') {
      this.preRollFrameCount = Math.min(this.preRollFrameCount + 1, PRE_ROLL_FRAME_COUNT);
    }
    this.frames.unshift(...this.frames.splice(-1));
  }

  /** Ends the frame being filled and returns it with its capture time. */
  private stampFrame(): Frame {
    const frame = this.frames[0];
    const durationMs = this.filledSampleCount / SAMPLES_PER_MS;
    frame.captureTimeMs = this.clock.stampFrame(this.lastSampleTimeMs - durationMs, durationMs);
    this.filledSampleCount = 0;
    return frame;
  }

  private transmitFrame({ samples, captureTimeMs }: Frame): void {
    const sequence = this.sequence;
    this.sequence = (sequence + 1) % SEQUENCE_MODULUS;
    this.options.onPacket({ sequence, captureTimeMs, payload: this.encoder.encodeFrame(samples) });
  }

  private setTransmitting(isTransmitting: boolean): void {
    if (isTransmitting === this.isTransmitting) return;
    this.isTransmitting = isTransmitting;
    this.options.onTransmittingChange(isTransmitting);
  }
}
