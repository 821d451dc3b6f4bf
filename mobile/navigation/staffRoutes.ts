import { BroadcastScreen } from '@/screens/BroadcastScreen';
import { FacePhotoScreen } from '@/screens/FacePhotoScreen';
import { GuideConsoleScreen } from '@/screens/GuideConsoleScreen';
import { GuideModeScreen } from '@/screens/GuideModeScreen';
import { McBroadcastScreen } from '@/screens/McBroadcastScreen';
import { StaffScreen } from '@/screens/StaffScreen';

import type { ScreenMap } from './screenMap';

export type StaffRouteParams = {
  Staff: undefined;
  GuideMode: undefined;
  GuideConsole: undefined;
  FacePhoto: undefined;
  McBroadcast: undefined;
  Broadcast: undefined;
};

export const staffScreens: ScreenMap<StaffRouteParams> = {
  Staff: StaffScreen,
  GuideMode: GuideModeScreen,
  GuideConsole: GuideConsoleScreen,
  FacePhoto: FacePhotoScreen,
  McBroadcast: McBroadcastScreen,
  Broadcast: BroadcastScreen,
};
