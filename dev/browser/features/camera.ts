import { VOICE_SAMPLE_RATE_HZ } from '@/services/audio';
import type { CameraServices } from '@/services/camera';

import { FakePhotoLibrary } from '../../fakes/FakePhotoLibrary';
import { measureToneDurationMs } from '../../fakes/testVoice';
import { BrowserRecordingFiles } from '../camera/BrowserRecordingFiles';
import { BrowserVideoEditor, decodeAudio } from '../camera/BrowserVideoEditor';
import { createCameraPreview, VideoPlayer } from '../camera/views';
import type { BrowserCore, BrowserFeature } from '../feature';

async function downloadVideo(videoUri: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: videoUri, download: 'Yamabiko.mp4' }).click();
}

export function createBrowserCamera(core: BrowserCore) {
  const recordingFiles = new BrowserRecordingFiles();
  const videoEditor = new BrowserVideoEditor(recordingFiles);
  const photoLibrary = new FakePhotoLibrary(core.permissions);
  const faults = { isCameraUnavailable: false };
  const { capacityByteCount } = recordingFiles;

  return {
    services: {
      CameraPreview: createCameraPreview(recordingFiles, faults),
      VideoPlayer,
      recordingFiles,
      videoEditor,
      photoLibrary,
      shareVideo: downloadVideo,
    },
    controls: {
      faults,
      recordingFiles,
      videoEditor,
      photoLibrary,
      measureRecordedToneMs: async (videoUri: string, frequencyHz: number) =>
        measureToneDurationMs(await decodeAudio(videoUri, VOICE_SAMPLE_RATE_HZ), frequencyHz),
    },
    panelItems: [
      {
        kind: 'checkbox',
        label: 'Camera unavailable',
        isChecked: false,
        onChange: (isChecked) => (faults.isCameraUnavailable = isChecked),
      },
      {
        kind: 'checkbox',
        label: 'Storage full',
        isChecked: false,
        onChange: (isChecked) => (recordingFiles.capacityByteCount = isChecked ? 0 : capacityByteCount),
      },
      {
        kind: 'checkbox',
        label: 'Mixing fails',
        isChecked: false,
        onChange: (isChecked) => (videoEditor.isMixFailing = isChecked),
      },
      { kind: 'output', label: 'Videos in the photo library', getText: () => String(photoLibrary.savedUris.length) },
    ],
  } satisfies BrowserFeature<CameraServices>;
}
