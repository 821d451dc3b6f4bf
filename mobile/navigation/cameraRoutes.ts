import { CameraScreen } from '@/screens/CameraScreen';
import { RecordingScreen } from '@/screens/RecordingScreen';
import { RecordingsScreen } from '@/screens/RecordingsScreen';

import type { ScreenMap } from './screenMap';

export type CameraRouteParams = {
  Camera: undefined;
  Recordings: undefined;
  Recording: { recordingId: string };
};

export const cameraScreens: ScreenMap<CameraRouteParams> = {
  Camera: CameraScreen,
  Recordings: RecordingsScreen,
  Recording: RecordingScreen,
};
