import type { PocketServices } from '@/services/pocket';

import type { BrowserCore, BrowserFeature } from '../feature';

export function createBrowserPocket(_core: BrowserCore) {
  return { services: {}, controls: {}, panelItems: [] } satisfies BrowserFeature<PocketServices>;
}
