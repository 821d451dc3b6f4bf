import type { RecordingFiles } from '@/services/camera';

export function getFileNames(files: RecordingFiles, recordingId: string) {
  return {
    clip: `${recordingId}.mp4`,
    silentVideo: `${recordingId}-silent.${files.cameraVideoExtension}`,
    audio: `${recordingId}.wav`,
    thumbnail: `${recordingId}.jpg`,
  };
}
