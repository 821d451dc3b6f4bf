import type { CameraServices } from '@/services/camera';

import type { BrowserCore, BrowserFeature } from '../feature';

export function createBrowserCamera(_core: BrowserCore) {
  return { services: {}, controls: {}, panelItems: [] } satisfies BrowserFeature<CameraServices>;
}
