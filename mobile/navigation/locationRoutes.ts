import type { ScreenMap } from './screenMap';

export type LocationRouteParams = Record<never, undefined>;

export const locationScreens: ScreenMap<LocationRouteParams> = {};
