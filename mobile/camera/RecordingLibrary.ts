import { format } from 'date-fns/format';
import type { StoreApi } from 'zustand';

import { createTaskQueue } from '@/lib/taskQueue';
import type { CameraServices } from '@/services/camera';
import type { SystemServices } from '@/services/system';

import { getFileNames } from './fileNames';
import { mixRecording } from './mixRecording';
import type { Recording, RecordingNotice, RecordingOutcome } from './types';

/** An unplayable file smaller than this holds no footage. A larger one is kept, since another app may recover it. */
const MIN_FOOTAGE_BYTE_COUNT = 100_000;

type LibraryServices = CameraServices & Pick<SystemServices, 'appState' | 'clock' | 'logError'>;

/** Persisted, newest first. */
export type RecordingsStore = StoreApi<{ recordings: Recording[] }>;

/** Takes each recording from the camera's file to a finished clip. Every step can be repeated after a relaunch. */
export class RecordingLibrary {
  private readonly enqueueMix = createTaskQueue();

  constructor(
    private readonly services: LibraryServices,
    readonly store: RecordingsStore,
    private readonly onNotice: (notice: RecordingNotice) => void,
  ) {}

  /** Call once at launch. Forgets clips whose file is gone and finishes those that the last launch did not. */
  resumeRecordings(): void {
    const files = this.services.recordingFiles;
    for (const { id, status } of this.store.getState().recordings) {
      const fileNames = getFileNames(files, id);
      const fileName = status === 'ready' ? fileNames.clip : fileNames.silentVideo;
      if (status === 'ready' && files.getByteCount(fileName) === 0) {
        this.deleteRecording(id);
        continue;
      }
      this.updateRecording(id, { uri: files.getUri(fileName) });
      if (status === 'recording') void this.finishRecording(id, null);
      else if (status !== 'ready') void this.mixAndSave(id);
    }
  }

  /** Lists a recording before the camera starts, so that a terminated app finds it again. */
  addRecording(includeVoices: boolean): Recording {
    const files = this.services.recordingFiles;
    const startedAtMs = this.services.clock.getWallTimeMs();
    const id = `Yamabiko-${format(startedAtMs, 'yyyyMMdd-HHmmss-SSS')}`;
    const recording: Recording = {
      id,
      uri: files.getUri(getFileNames(files, id).silentVideo),
      durationS: 0,
      includeVoices,
      savedToLibrary: false,
      startedAtMs,
      status: 'recording',
      stopReason: 'appTerminated',
      audioEndMs: null,
    };
    this.store.setState(({ recordings }) => ({ recordings: [recording, ...recordings] }));
    return recording;
  }

  updateRecording(id: string, changes: Partial<Recording>): void {
    this.store.setState(({ recordings }) => ({
      recordings: recordings.map((recording) => (recording.id === id ? { ...recording, ...changes } : recording)),
    }));
  }

  /** Imports the camera's file and starts the mix. `videoUri` is null when the camera reported none. */
  async finishRecording(id: string, videoUri: string | null): Promise<void> {
    const files = this.services.recordingFiles;
    const { silentVideo } = getFileNames(files, id);
    try {
      const sourceUri = videoUri ?? (files.getByteCount(silentVideo) === 0 ? files.findAbandonedVideoUri() : null);
      if (sourceUri) await files.importFile(sourceUri, silentVideo);
    } catch (error) {
      // The status stays `recording`, so the next launch tries the import again.
      this.services.logError(`importing the video of recording ${id}`, error);
      this.onNotice({ stopReason: this.getRecording(id).stopReason, outcome: 'mixFailed' });
      return;
    }
    void this.mixAndSave(id);
  }

  /** Adds the audio, saves the clip to the photo library when permitted, and reports the outcome. Never rejects. */
  async mixAndSave(id: string): Promise<void> {
    const { stopReason } = this.getRecording(id);
    this.updateRecording(id, { status: 'mixing' });
    let outcome: RecordingOutcome = await this.enqueueMix(() => this.mixClip(id));
    try {
      if (outcome === 'keptInApp' && (await this.saveToPhotoLibrary(id))) outcome = 'savedToLibrary';
    } catch (error) {
      this.services.logError(`saving recording ${id} to the photo library`, error);
    }
    this.onNotice({ stopReason, outcome });
  }

  /** Resolves with false when permission is missing. */
  async saveToPhotoLibrary(id: string): Promise<boolean> {
    const { photoLibrary, appState } = this.services;
    let permission = await photoLibrary.getPermission();
    if (permission !== 'granted' && appState.isForeground()) permission = await photoLibrary.requestPermission();
    if (permission !== 'granted') return false;
    await photoLibrary.saveVideo(this.getRecording(id).uri);
    this.updateRecording(id, { savedToLibrary: true });
    return true;
  }

  /** Deletes the app's files. A copy in the photo library stays. */
  deleteRecording(id: string): void {
    const files = this.services.recordingFiles;
    for (const fileName of Object.values(getFileNames(files, id))) files.deleteFile(fileName);
    this.store.setState(({ recordings }) => ({ recordings: recordings.filter((recording) => recording.id !== id) }));
  }

  getThumbnailUri(id: string): string | null {
    const files = this.services.recordingFiles;
    const { thumbnail } = getFileNames(files, id);
    return files.getByteCount(thumbnail) > 0 ? files.getUri(thumbnail) : null;
  }

  private getRecording(id: string): Recording {
    const recording = this.store.getState().recordings.find((candidate) => candidate.id === id);
    if (!recording) throw new Error(`recording ${id} does not exist`);
    return recording;
  }

  private async mixClip(id: string): Promise<RecordingOutcome> {
    const { recordingFiles: files, videoEditor, logError } = this.services;
    const fileNames = getFileNames(files, id);
    try {
      // A clip exists already when the app was terminated between the mix and the save of its status.
      const isMixed = files.getByteCount(fileNames.clip) > 0;
      const videoUri = files.getUri(isMixed ? fileNames.clip : fileNames.silentVideo);
      const durationMs = await videoEditor.readDurationMs(videoUri);
      if (durationMs === null) {
        if (isMixed || files.getByteCount(fileNames.silentVideo) >= MIN_FOOTAGE_BYTE_COUNT) {
          throw new Error(`${videoUri} is not a playable video`);
        }
        this.deleteRecording(id);
        return 'nothingRecorded';
      }

      await this.writeThumbnail(videoUri, fileNames.thumbnail);
      this.updateRecording(id, { uri: videoUri, durationS: Math.max(1, Math.round(durationMs / 1000)) });
      if (!isMixed) await mixRecording(this.services, this.getRecording(id), durationMs);
      files.deleteFile(fileNames.silentVideo);
      files.deleteFile(fileNames.audio);
      this.updateRecording(id, { status: 'ready', uri: files.getUri(fileNames.clip) });
      return 'keptInApp';
    } catch (error) {
      logError(`mixing recording ${id}`, error);
      this.updateRecording(id, { status: 'mixFailed' });
      return 'mixFailed';
    }
  }

  /** A clip without a thumbnail is complete, so a failure is only logged. */
  private async writeThumbnail(videoUri: string, fileName: string): Promise<void> {
    const { recordingFiles, videoEditor, logError } = this.services;
    try {
      await recordingFiles.importFile(await videoEditor.createThumbnail(videoUri), fileName);
    } catch (error) {
      logError(`creating thumbnail ${fileName}`, error);
    }
  }
}
