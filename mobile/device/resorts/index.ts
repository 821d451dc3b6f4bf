import type { ResortsServices } from '@/services/resorts';

export function createDeviceResortsServices(): ResortsServices {
  return {};
}
