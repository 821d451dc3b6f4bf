import type { ResortsServices } from '@/services/resorts';

import type { BrowserCore, BrowserFeature } from '../feature';

export function createBrowserResorts(_core: BrowserCore) {
  return { services: {}, controls: {}, panelItems: [] } satisfies BrowserFeature<ResortsServices>;
}
