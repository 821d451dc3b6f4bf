import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import {
  PLAYBACK_BLOCK_SAMPLES,
  VOICE_SAMPLE_RATE_HZ,
  type AudioCallbacks,
  type AudioDevice,
  type AudioRoute,
} from '@/services/audio';

import type { SignalSource } from './testVoice';

const BLOCK_DURATION_MS = (1000 * PLAYBACK_BLOCK_SAMPLES) / VOICE_SAMPLE_RATE_HZ;
const MAX_RECORDED_BLOCK_COUNT = 60_000 / BLOCK_DURATION_MS;

/** Calls `callback` once per `intervalMs` of audio, as a sound card does. */
export type AudioPacer = (callback: () => void, intervalMs: number) => Unsubscribe;

/** A sound card whose microphone is a `SignalSource` and whose last minute of playback can be read back. */
export class FakeAudioDevice implements AudioDevice {
  microphoneSignal: SignalSource | null = null;
  captureSampleRateHz = VOICE_SAMPLE_RATE_HZ;
  /** Makes `restartAudio` reject, as iOS can in the background. */
  isRestartRefused = false;

  private route: AudioRoute = { kind: 'speaker' };
  private session: { callbacks: AudioCallbacks; isCaptureEnabled: boolean; stopPacer: Unsubscribe } | null = null;
  private isInterrupted = false;
  private recordedBlocks: Float32Array[] = [];
  private readonly routeEmitter = createEmitter<[AudioRoute]>();
  private readonly interruptionEmitter = createEmitter<[boolean]>();
  private readonly playbackEmitter = createEmitter<[Float32Array]>();

  constructor(private readonly startPacer: AudioPacer) {}

  subscribeToRoute = this.routeEmitter.subscribe;
  subscribeToInterruptions = this.interruptionEmitter.subscribe;
  subscribeToPlayback = this.playbackEmitter.subscribe;
  getRoute = () => this.route;

  get isRunning(): boolean {
    return this.session !== null && !this.isInterrupted;
  }

  get isMicrophoneOpen(): boolean {
    return this.isRunning && this.session?.isCaptureEnabled === true;
  }

  async startAudio(callbacks: AudioCallbacks, { isCaptureEnabled }: { isCaptureEnabled: boolean }): Promise<void> {
    this.session?.stopPacer();
    this.isInterrupted = false;
    const stopPacer = this.startPacer(() => this.processBlock(), BLOCK_DURATION_MS);
    this.session = { callbacks, isCaptureEnabled, stopPacer };
  }

  async restartAudio(): Promise<void> {
    if (this.isRestartRefused) throw new Error('audio session activation refused');
    this.isInterrupted = false;
  }

  async stopAudio(): Promise<void> {
    this.session?.stopPacer();
    this.session = null;
  }

  setRoute(route: AudioRoute): void {
    this.route = route;
    this.routeEmitter.emit(route);
  }

  /** Callbacks stop when an interruption begins, and resume only with `restartAudio`. */
  setInterrupted(isInterrupted: boolean): void {
    if (isInterrupted) this.isInterrupted = true;
    this.interruptionEmitter.emit(isInterrupted);
  }

  /** Returns what was played since `clearPlayback`. */
  getPlayback(): Float32Array {
    const samples = new Float32Array(this.recordedBlocks.length * PLAYBACK_BLOCK_SAMPLES);
    this.recordedBlocks.forEach((block, index) => samples.set(block, index * PLAYBACK_BLOCK_SAMPLES));
    return samples;
  }

  clearPlayback(): void {
    this.recordedBlocks = [];
  }

  private processBlock(): void {
    if (!this.session || this.isInterrupted) return;
    const { callbacks, isCaptureEnabled } = this.session;
    if (isCaptureEnabled) {
      const input = new Float32Array((this.captureSampleRateHz * BLOCK_DURATION_MS) / 1000);
      this.microphoneSignal?.(input, this.captureSampleRateHz);
      callbacks.onCapture(input, this.captureSampleRateHz);
    }
    const output = new Float32Array(PLAYBACK_BLOCK_SAMPLES);
    callbacks.renderPlayback(output);
    if (this.recordedBlocks.push(output) > MAX_RECORDED_BLOCK_COUNT) this.recordedBlocks.shift();
    this.playbackEmitter.emit(output);
  }
}
