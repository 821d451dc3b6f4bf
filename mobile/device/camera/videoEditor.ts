import { cleanFiles, getFrameAt, isValidFile, mixAudio } from 'react-native-video-trim';

import type { VideoEditor } from '@/services/camera';

const THUMBNAIL_MAX_SIZE_PX = 480;

/** The library returns a file URI on iOS and a bare path on Android. */
function toFileUri(outputPath: string): string {
  return outputPath.startsWith('/') ? `file://${outputPath}` : outputPath;
}

export const videoEditor: VideoEditor = {
  async readDurationMs(videoUri) {
    const { isValid, fileType, duration } = await isValidFile(videoUri);
    return isValid && fileType === 'video' && duration > 0 ? duration : null;
  },
  async addAudioTrack(videoUri, wavUri) {
    try {
      return toFileUri((await mixAudio(videoUri, wavUri, { outputExt: 'mp4' })).outputPath);
    } catch (error) {
      // A failed mix leaves its partial output in the cache, on a disk that may be full.
      await cleanFiles();
      throw error;
    }
  },
  async createThumbnail(videoUri) {
    const options = { time: 0, maxWidth: THUMBNAIL_MAX_SIZE_PX, maxHeight: THUMBNAIL_MAX_SIZE_PX };
    return toFileUri((await getFrameAt(videoUri, options)).outputPath);
  },
};
