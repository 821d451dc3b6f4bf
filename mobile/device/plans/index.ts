import type { PlansServices } from '@/services/plans';

export function createDevicePlansServices(): PlansServices {
  return {};
}
