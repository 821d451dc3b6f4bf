import type { PowderServices } from '@/services/powder';

import type { BrowserCore, BrowserFeature } from '../feature';

export function createBrowserPowder(_core: BrowserCore) {
  return { services: {}, controls: {}, panelItems: [] } satisfies BrowserFeature<PowderServices>;
}
