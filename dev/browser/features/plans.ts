import type { PlansServices } from '@/services/plans';

import type { BrowserCore, BrowserFeature } from '../feature';

export function createBrowserPlans(_core: BrowserCore) {
  return { services: {}, controls: {}, panelItems: [] } satisfies BrowserFeature<PlansServices>;
}
