import type { ScreenMap } from './screenMap';

export type PocketRouteParams = Record<never, undefined>;

export const pocketScreens: ScreenMap<PocketRouteParams> = {};
