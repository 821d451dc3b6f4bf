import type { ScreenMap } from './screenMap';

export type PlansRouteParams = Record<never, undefined>;

export const plansScreens: ScreenMap<PlansRouteParams> = {};
