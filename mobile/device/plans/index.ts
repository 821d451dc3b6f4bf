import type { PlansServices } from '@/services/plans';

/** No app store or ad network is connected; docs/plans.md says how to connect them. */
export function createDevicePlansServices(): PlansServices {
  return { billing: null, ads: null };
}
