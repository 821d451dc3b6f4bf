import type { LocationServices } from '@/services/location';

export function createDeviceLocationServices(): LocationServices {
  return {};
}
