import type { StaffServices } from '@/services/staff';

import type { BrowserCore, BrowserFeature } from '../feature';

export function createBrowserStaff(_core: BrowserCore) {
  return { services: {}, controls: {}, panelItems: [] } satisfies BrowserFeature<StaffServices>;
}
