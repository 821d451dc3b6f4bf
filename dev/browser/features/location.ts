import type { LocationServices } from '@/services/location';

import type { BrowserCore, BrowserFeature } from '../feature';

export function createBrowserLocation(_core: BrowserCore) {
  return { services: {}, controls: {}, panelItems: [] } satisfies BrowserFeature<LocationServices>;
}
