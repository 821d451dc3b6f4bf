import { createTaskQueue } from '@/lib/taskQueue';
import type { AudioCallbacks, AudioDevice } from '@/services/audio';

import type { AudioSession } from './audioSession';
import { openCapture, openPlayback, type CloseStream } from './streams';

/** Operations run one at a time, so that a stop during a start still closes the microphone. */
export class NativeAudioDevice implements AudioDevice {
  private readonly enqueueTask = createTaskQueue();
  private request: { callbacks: AudioCallbacks; isCaptureEnabled: boolean } | null = null;
  private streamClosers: CloseStream[] = [];

  constructor(private readonly session: AudioSession) {}

  getRoute: AudioDevice['getRoute'] = () => this.session.getRoute();
  subscribeToRoute: AudioDevice['subscribeToRoute'] = (listener) => this.session.subscribeToRoute(listener);
  subscribeToInterruptions: AudioDevice['subscribeToInterruptions'] = (listener) =>
    this.session.subscribeToInterruptions(listener);

  get isStarted(): boolean {
    return this.request !== null;
  }

  startAudio(callbacks: AudioCallbacks, { isCaptureEnabled }: { isCaptureEnabled: boolean }): Promise<void> {
    this.request = { callbacks, isCaptureEnabled };
    return this.restartAudio();
  }

  restartAudio(): Promise<void> {
    return this.enqueueTask(async () => {
      const { request } = this;
      if (!request) return;
      // On Android the old streams still drive the call's scheduler, so they stay open if this is refused.
      await this.session.activate(request);
      await this.closeStreams();
      if (this.request !== request) return;
      // Capture opens first: iOS enables echo cancellation only while its engine is stopped.
      if (request.isCaptureEnabled) this.streamClosers.push(await openCapture(request.callbacks));
      this.streamClosers.push(await openPlayback(request.callbacks));
    });
  }

  stopAudio(): Promise<void> {
    this.request = null;
    return this.enqueueTask(async () => {
      await this.closeStreams();
      await this.session.deactivate();
    });
  }

  private async closeStreams(): Promise<void> {
    for (const closeStream of this.streamClosers.splice(0)) await closeStream();
  }
}
