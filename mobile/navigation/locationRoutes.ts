import { CallMapScreen } from '@/screens/CallMapScreen';

import type { ScreenMap } from './screenMap';

export type LocationRouteParams = { CallMap: undefined };

export const locationScreens: ScreenMap<LocationRouteParams> = { CallMap: CallMapScreen };
