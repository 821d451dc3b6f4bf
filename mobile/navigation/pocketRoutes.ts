import { ExternalButtonScreen } from '@/screens/ExternalButtonScreen';

import type { ScreenMap } from './screenMap';

export type PocketRouteParams = { ExternalButton: undefined };

export const pocketScreens: ScreenMap<PocketRouteParams> = { ExternalButton: ExternalButtonScreen };
