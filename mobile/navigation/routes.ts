import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AboutRouteParams } from './aboutRoutes';
import type { CameraRouteParams } from './cameraRoutes';
import type { LocationRouteParams } from './locationRoutes';
import type { PlansRouteParams } from './plansRoutes';
import type { PocketRouteParams } from './pocketRoutes';
import type { PowderRouteParams } from './powderRoutes';
import type { StaffRouteParams } from './staffRoutes';

export type TabRouteParams = {
  Home: undefined;
  Resorts: undefined;
  Settings: undefined;
};

type CoreRouteParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
  CreateRoom: undefined;
  JoinRoom: { code: string } | undefined;
  Call: undefined;
  DisplayName: undefined;
  Privacy: undefined;
};

export type RootRouteParams = CoreRouteParams &
  AboutRouteParams &
  CameraRouteParams &
  LocationRouteParams &
  PlansRouteParams &
  PocketRouteParams &
  PowderRouteParams &
  StaffRouteParams;

declare global {
  // React Navigation reads the route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRouteParams {}
  }
}
