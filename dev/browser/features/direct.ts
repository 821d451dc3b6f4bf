import type { DirectServices } from '@/services/direct';

import type { BrowserCore, BrowserFeature } from '../feature';

export function createBrowserDirect(_core: BrowserCore) {
  return { services: {}, controls: {}, panelItems: [] } satisfies BrowserFeature<DirectServices>;
}
