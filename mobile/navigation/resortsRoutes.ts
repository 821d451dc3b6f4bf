import type { ScreenMap } from './screenMap';

export type ResortsRouteParams = Record<never, undefined>;

export const resortsScreens: ScreenMap<ResortsRouteParams> = {};
