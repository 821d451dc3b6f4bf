import { useEffect } from 'react';

import type { CameraPreviewProps, VideoCamera, VideoEditor } from '@/services/camera';
import type { Clock } from '@/services/system';
import { SAMPLES_PER_MS } from '@/voice/format';

import type { FakeCoreServices } from './core';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakeRecordingFiles } from './FakeRecordingFiles';

export const CAMERA_START_DELAY_MS = 400;
const FRAGMENT_INTERVAL_MS = 100;

/** A fake video is a Float32 array: its duration in milliseconds, then its audio samples. */
function encodeVideo(durationMs: number, audio = new Float32Array(0)): Uint8Array<ArrayBuffer> {
  const values = new Float32Array(1 + audio.length);
  values[0] = durationMs;
  values.set(audio, 1);
  return new Uint8Array(values.buffer);
}

export function decodeVideo(files: FakeRecordingFiles, uri: string) {
  const values = new Float32Array(files.bytesByUri.get(uri)?.buffer ?? new ArrayBuffer(0));
  return { durationMs: values.at(0) ?? 0, audio: values.subarray(1) };
}

/** Walks the chunks of a 16-bit WAV file to its samples. */
function decodeWav(bytes: Uint8Array<ArrayBuffer>): Float32Array<ArrayBuffer> {
  const view = new DataView(bytes.buffer);
  for (let offset = 12; offset < bytes.length; offset += 8 + view.getUint32(offset + 4, true)) {
    if (String.fromCharCode(...bytes.subarray(offset, offset + 4)) === 'data') {
      const pcm = new Int16Array(bytes.buffer, offset + 8, view.getUint32(offset + 4, true) / 2);
      return Float32Array.from(pcm, (sample) => sample / 0x8000);
    }
  }
  throw new Error('the WAV file has no data chunk');
}

/** Like a phone's camera, it starts late, ignores a stop until then, and writes its file as it goes. */
class FakeVideoCamera implements VideoCamera {
  private endRecording: ((error?: Error) => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly files: FakeRecordingFiles,
  ) {}

  recordVideo(): Promise<string> {
    const startTimeMs = this.clock.getMonotonicTimeMs() + CAMERA_START_DELAY_MS;
    const uri = this.files.writeTemporaryFile(encodeVideo(0), 'camera');
    const writeVideo = () => this.files.bytesByUri.set(uri, encodeVideo(this.clock.getMonotonicTimeMs() - startTimeMs));
    return new Promise((resolve, reject) => {
      const stopInterval = this.clock.startInterval(() => {
        if (this.clock.getMonotonicTimeMs() < startTimeMs) return;
        writeVideo();
        this.endRecording = (error) => {
          this.endRecording = null;
          stopInterval();
          writeVideo();
          if (error) reject(error);
          else resolve(uri);
        };
      }, FRAGMENT_INTERVAL_MS);
    });
  }

  stopRecording(): void {
    this.endRecording?.();
  }

  /** Rejects `recordVideo` and leaves the file behind. */
  failRecording(): void {
    this.endRecording?.(new Error('An error occurred while recording a video'));
  }
}

class FakeVideoEditor implements VideoEditor {
  isMixFailing = false;

  constructor(private readonly files: FakeRecordingFiles) {}

  async readDurationMs(videoUri: string): Promise<number | null> {
    return decodeVideo(this.files, videoUri).durationMs || null;
  }

  async addAudioTrack(videoUri: string, wavUri: string): Promise<string> {
    if (this.isMixFailing) throw new Error('Mix audio failed: rc 1');
    const audio = decodeWav(this.files.bytesByUri.get(wavUri) ?? new Uint8Array(0));
    const durationMs = Math.min(decodeVideo(this.files, videoUri).durationMs, audio.length / SAMPLES_PER_MS);
    return this.files.writeTemporaryFile(
      encodeVideo(durationMs, audio.subarray(0, durationMs * SAMPLES_PER_MS)),
      'editor',
    );
  }

  async createThumbnail(): Promise<string> {
    return this.files.writeTemporaryFile(Uint8Array.of(0xff, 0xd8), 'editor');
  }
}

export function createFakeCameraServices({ clock, permissions }: FakeCoreServices) {
  const recordingFiles = new FakeRecordingFiles();
  const videoCamera = new FakeVideoCamera(clock, recordingFiles);
  const sharedVideoUris: string[] = [];

  function CameraPreview({ onReady }: CameraPreviewProps) {
    useEffect(() => onReady(videoCamera), [onReady]);
    return null;
  }

  return {
    CameraPreview,
    VideoPlayer: () => null,
    recordingFiles,
    videoEditor: new FakeVideoEditor(recordingFiles),
    photoLibrary: new FakePhotoLibrary(permissions),
    shareVideo: async (videoUri: string) => void sharedVideoUris.push(videoUri),
    videoCamera,
    sharedVideoUris,
  };
}
