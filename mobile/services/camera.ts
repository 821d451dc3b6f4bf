import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionStatus } from './system';

export type Lens = 'back' | 'front';

/** Records video without sound, so that the call keeps the microphone. */
export interface VideoCamera {
  /** Resolves with a temporary URI when the recording ends, for any reason. After a rejection a file may remain. */
  recordVideo(): Promise<string>;
  /** Has no effect until the hardware has started to record. */
  stopRecording(): void;
}

export interface CameraPreviewProps {
  lens: Lens;
  onReady(camera: VideoCamera): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

/** The app's own directory of recordings. Synchronous methods throw on failure. */
export interface RecordingFiles {
  /** The container that `VideoCamera` writes. */
  cameraVideoExtension: 'mov' | 'mp4';
  /** Valid for this launch only: iOS moves the directory when the app is updated. */
  getUri(fileName: string): string;
  /** Returns 0 for a missing file. */
  getByteCount(fileName: string): number;
  /** Creates the file when it is missing. `offset` is at most its size. */
  writeBytes(fileName: string, offset: number, bytes: Uint8Array): void;
  /** Moves a temporary file into the directory, replacing `fileName`. */
  importFile(temporaryUri: string, fileName: string): Promise<void>;
  /** Ignores a missing file. */
  deleteFile(fileName: string): void;
  getFreeByteCount(): number;
  /** Returns the newest video that the camera wrote and nobody imported. */
  findAbandonedVideoUri(): string | null;
}

export interface VideoEditor {
  /** Resolves with null when the file is not a playable video. */
  readDurationMs(videoUri: string): Promise<number | null>;
  /** Resolves with the temporary URI of an MP4 as long as the shorter input. */
  addAudioTrack(videoUri: string, wavUri: string): Promise<string>;
  /** Resolves with the temporary URI of a JPEG. */
  createThumbnail(videoUri: string): Promise<string>;
}

/** Add-only access. */
export interface PhotoLibrary {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  saveVideo(videoUri: string): Promise<void>;
}

export interface VideoPlayerProps {
  uri: string;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraServices {
  /** Keeps the screen awake while mounted. A change of `lens` ends a recording. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Plays at once, with controls. Never mount it during a call: on iOS it takes the audio session from the microphone. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  recordingFiles: RecordingFiles;
  videoEditor: VideoEditor;
  photoLibrary: PhotoLibrary;
  /** Opens the share sheet. Resolves when it is dismissed too. */
  shareVideo(videoUri: string): Promise<void>;
}
