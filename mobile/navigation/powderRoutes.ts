import { PowderMapScreen } from '@/screens/PowderMapScreen';

import type { ScreenMap } from './screenMap';

export type PowderRouteParams = { PowderMap: undefined };

export const powderScreens: ScreenMap<PowderRouteParams> = { PowderMap: PowderMapScreen };
