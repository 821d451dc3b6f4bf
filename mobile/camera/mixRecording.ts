import type { CameraServices } from '@/services/camera';

import { getFileNames } from './fileNames';
import type { Recording } from './types';
import { WavFile } from './WavFile';

/** A longer lead of the audio means that the video lost its end, not that the camera started late. */
const MAX_CAMERA_START_DELAY_MS = 3000;
/** The editor cuts to the shorter input, which must not be the audio. */
const AUDIO_PADDING_MS = 1000;

/** The camera reports no start, so the video is aligned with the audio that precedes the stop. */
function calculateAudioStartMs(audioEndMs: number | null, videoDurationMs: number): number {
  const leadMs = (audioEndMs ?? 0) - videoDurationMs;
  return leadMs > 0 && leadMs <= MAX_CAMERA_START_DELAY_MS ? leadMs : 0;
}

/** Writes the clip from the silent video and the audio track, and leaves both in place. */
export async function mixRecording(
  { recordingFiles: files, videoEditor }: Pick<CameraServices, 'recordingFiles' | 'videoEditor'>,
  { id, audioEndMs }: Recording,
  videoDurationMs: number,
): Promise<void> {
  const fileNames = getFileNames(files, id);
  const audioStartMs = calculateAudioStartMs(audioEndMs, videoDurationMs);
  new WavFile(files, fileNames.audio).selectRange(audioStartMs, videoDurationMs + AUDIO_PADDING_MS);
  const mixedUri = await videoEditor.addAudioTrack(files.getUri(fileNames.silentVideo), files.getUri(fileNames.audio));
  await files.importFile(mixedUri, fileNames.clip);
}
