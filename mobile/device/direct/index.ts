import type { DirectServices } from '@/services/direct';

export function createDeviceDirectServices(): DirectServices {
  return {};
}
