import type { ScreenMap } from './screenMap';

export type StaffRouteParams = Record<never, undefined>;

export const staffScreens: ScreenMap<StaffRouteParams> = {};
