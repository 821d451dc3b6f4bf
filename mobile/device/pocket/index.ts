import type { PocketServices } from '@/services/pocket';

export function createDevicePocketServices(): PocketServices {
  return {};
}
