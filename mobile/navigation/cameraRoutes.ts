import type { ScreenMap } from './screenMap';

export type CameraRouteParams = Record<never, undefined>;

export const cameraScreens: ScreenMap<CameraRouteParams> = {};
