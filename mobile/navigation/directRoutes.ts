import type { ScreenMap } from './screenMap';

export type DirectRouteParams = Record<never, undefined>;

export const directScreens: ScreenMap<DirectRouteParams> = {};
