import type { ScreenMap } from './screenMap';

export type PowderRouteParams = Record<never, undefined>;

export const powderScreens: ScreenMap<PowderRouteParams> = {};
