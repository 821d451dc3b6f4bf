import { shareAsync } from 'expo-sharing';

import type { CameraServices } from '@/services/camera';

import { CameraPreview } from './CameraPreview';
import { photoLibrary } from './photoLibrary';
import { recordingFiles } from './recordingFiles';
import { videoEditor } from './videoEditor';
import { VideoPlayer } from './VideoPlayer';

export function createDeviceCameraServices(): CameraServices {
  return {
    CameraPreview,
    VideoPlayer,
    recordingFiles,
    videoEditor,
    photoLibrary,
    // Without a type, both platforms take it from the extension, which is .mov for an unmixed video on iOS.
    shareVideo: (videoUri) => shareAsync(videoUri),
  };
}
