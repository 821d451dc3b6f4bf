import type { Unsubscribe } from '@/lib/emitter';

/** Sample rate of the codec and of playback. Capture may use any rate. */
export const VOICE_SAMPLE_RATE_HZ = 16_000;

/** Length of the buffer that `renderPlayback` fills: 20 ms. */
export const PLAYBACK_BLOCK_SAMPLES = 320;

export interface AudioRoute {
  /** `external` is a car or room speaker, which does not count as earphones. */
  kind: 'speaker' | 'earphones' | 'external';
  /** Product name such as "AirPods Pro", when the platform reports one. */
  name?: string;
}

export interface AudioCallbacks {
  /** Mono samples in -1..1. Length and rate can change between calls; `samples` is valid only during the call. */
  onCapture(samples: Float32Array, sampleRateHz: number): void;
  /** Fills the zeroed `output` with the next block. Called continuously, at the pace of the output clock. */
  renderPlayback(output: Float32Array): void;
}

export interface AudioDevice {
  /** Opens playback, and the microphone when `isCaptureEnabled`. A second call replaces the first. */
  startAudio(callbacks: AudioCallbacks, options: { isCaptureEnabled: boolean }): Promise<void>;
  /** Reopens the streams of the last `startAudio` after an interruption. Rejects when the system refuses. */
  restartAudio(): Promise<void>;
  stopAudio(): Promise<void>;
  /** Accurate once `startAudio` has resolved. */
  getRoute(): AudioRoute;
  subscribeToRoute(listener: (route: AudioRoute) => void): Unsubscribe;
  /** Reports a phone call, an alarm or a voice assistant taking and returning the audio session. */
  subscribeToInterruptions(listener: (isInterrupted: boolean) => void): Unsubscribe;
}
