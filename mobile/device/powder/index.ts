import type { PowderServices } from '@/services/powder';

export function createDevicePowderServices(): PowderServices {
  return {};
}
