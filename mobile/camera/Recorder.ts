import { createStore } from 'zustand';

import type { Unsubscribe } from '@/lib/emitter';
import type { RecordingFiles, VideoCamera } from '@/services/camera';
import type { SystemServices } from '@/services/system';
import type { SampleListener } from '@/voice/samples';

import { getFileNames } from './fileNames';
import type { RecordingLibrary } from './RecordingLibrary';
import { SoundtrackMixer, type SoundtrackSource } from './SoundtrackMixer';
import type { RecordingNotice, StopReason } from './types';
import { WavFile } from './WavFile';

/** Left free for the system and for the app's other data. */
export const RESERVED_BYTE_COUNT = 100_000_000;
const STORAGE_CHECK_INTERVAL_MS = 2000;
const STOP_RETRY_INTERVAL_MS = 500;
const MAX_STOP_RETRY_COUNT = 20;

export interface RecorderState {
  /** `stopping` lasts until the camera has closed its file. */
  phase: 'idle' | 'recording' | 'stopping';
  /** On the monotonic clock. */
  startedAtMs: number;
  includeVoices: boolean;
}

/** The part of a call that a recording uses. */
interface RecordedCall {
  addMicrophoneTap(listener: SampleListener): Unsubscribe;
  addVoiceTap(listener: SampleListener): Unsubscribe;
  store: { getState(): { setRecording(isRecording: boolean): void } };
  scheduler: { setInterval(callback: () => void, intervalMs: number): Unsubscribe };
}

interface RecorderOptions {
  services: Pick<SystemServices, 'clock' | 'logError'> & { recordingFiles: RecordingFiles };
  call: RecordedCall;
  library: RecordingLibrary;
  onNotice(notice: RecordingNotice): void;
}

interface Session {
  recordingId: string;
  camera: VideoCamera;
  mixer: SoundtrackMixer;
  subscriptions: Unsubscribe[];
  /** Ends the wait for a camera that never reports its file, which would keep the user on the Camera screen. */
  abandonCamera?(error: Error): void;
}

/** Runs one recording at a time: the camera's silent video, and the call's audio beside it. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({ phase: 'idle', startedAtMs: 0, includeVoices: true }));
  private session: Session | null = null;

  constructor(private readonly options: RecorderOptions) {}

  startRecording(camera: VideoCamera): void {
    const { services, call, library, onNotice } = this.options;
    if (this.session) return;
    const initialFreeByteCount = services.recordingFiles.getFreeByteCount();
    if (initialFreeByteCount < 2 * RESERVED_BYTE_COUNT) {
      onNotice({ stopReason: 'storageFull', outcome: 'nothingRecorded' });
      return;
    }

    const recordingId = library.addRecording(this.store.getState().includeVoices).id;
    const wavFile = new WavFile(services.recordingFiles, getFileNames(services.recordingFiles, recordingId).audio);
    const session: Session = {
      recordingId,
      camera,
      mixer: new SoundtrackMixer((block) => wavFile.appendSamples(block)),
      subscriptions: [
        call.addMicrophoneTap((samples) => this.addSamples('microphone', samples)),
        call.addVoiceTap((samples) => this.addSamples('voices', samples)),
        call.scheduler.setInterval(() => this.checkStorage(initialFreeByteCount), STORAGE_CHECK_INTERVAL_MS),
      ],
    };
    this.session = session;
    this.store.setState({ phase: 'recording', startedAtMs: services.clock.getMonotonicTimeMs() });
    call.store.getState().setRecording(true);
    void this.runCamera(session);
  }

  /** Does nothing unless a recording is running, so the first reason is the one reported. */
  stopRecording(stopReason: StopReason): void {
    const { session } = this;
    if (!session || this.store.getState().phase !== 'recording') return;
    this.endSoundtrack(session, stopReason);
    session.camera.stopRecording();
    // The camera ignores a stop that arrives before it has started.
    let retryCount = 0;
    const retryStop = () => {
      if (++retryCount <= MAX_STOP_RETRY_COUNT) session.camera.stopRecording();
      else session.abandonCamera?.(new Error(`the camera did not stop after ${MAX_STOP_RETRY_COUNT} retries`));
    };
    session.subscriptions.push(this.options.call.scheduler.setInterval(retryStop, STOP_RETRY_INTERVAL_MS));
  }

  /** Takes effect at once, also during a recording. */
  setIncludeVoices(includeVoices: boolean): void {
    this.store.setState({ includeVoices });
    if (includeVoices && this.session && this.store.getState().phase === 'recording') {
      this.options.library.updateRecording(this.session.recordingId, { includeVoices });
    }
  }

  getElapsedMs(): number {
    return this.options.services.clock.getMonotonicTimeMs() - this.store.getState().startedAtMs;
  }

  private async runCamera(session: Session): Promise<void> {
    const abandonment = new Promise<never>((_resolve, reject) => (session.abandonCamera = reject));
    const videoUri = await Promise.race([session.camera.recordVideo(), abandonment]).catch((error: unknown) => {
      this.options.services.logError(`recording video ${session.recordingId}`, error);
      return null;
    });
    if (this.store.getState().phase === 'recording') this.endSoundtrack(session, 'cameraStopped');
    for (const unsubscribe of session.subscriptions) unsubscribe();
    await this.options.library.finishRecording(session.recordingId, videoUri);
    this.session = null;
    this.store.setState({ phase: 'idle' });
  }

  private endSoundtrack(session: Session, stopReason: StopReason): void {
    this.store.setState({ phase: 'stopping' });
    this.writeAudio(() => session.mixer.flushSamples());
    this.options.library.updateRecording(session.recordingId, { stopReason, audioEndMs: this.getElapsedMs() });
    this.options.call.store.getState().setRecording(false);
  }

  /** Returns whether `write` succeeded. It runs inside the call's audio callback, which must not throw. */
  private writeAudio(write: () => void): boolean {
    try {
      write();
      return true;
    } catch (error) {
      this.options.services.logError('writing the audio of a recording', error);
      return false;
    }
  }

  private addSamples(source: SoundtrackSource, samples: Float32Array): void {
    const { phase, includeVoices } = this.store.getState();
    if (phase !== 'recording') return;
    if (source === 'voices' && !includeVoices) return;
    const isWritten = this.writeAudio(() => this.session?.mixer.addSamples(source, samples, this.getElapsedMs()));
    if (!isWritten) this.stopRecording('storageFull');
  }

  /** The mix writes a second copy of the video, so the recording stops while that still fits. */
  private checkStorage(initialFreeByteCount: number): void {
    const freeByteCount = this.options.services.recordingFiles.getFreeByteCount();
    const recordedByteCount = initialFreeByteCount - freeByteCount;
    if (freeByteCount < recordedByteCount + RESERVED_BYTE_COUNT) this.stopRecording('storageFull');
  }
}
