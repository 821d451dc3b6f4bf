import { PlansScreen } from '@/screens/PlansScreen';

import type { ScreenMap } from './screenMap';

export type PlansRouteParams = { Plans: undefined };

export const plansScreens: ScreenMap<PlansRouteParams> = { Plans: PlansScreen };
