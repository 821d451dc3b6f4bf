import type { LocationServices } from '@/services/location';

import { expoLocationProvider } from './expoLocationProvider';

export function createDeviceLocationServices(): LocationServices {
  return { locationProvider: expoLocationProvider, mapTiles: {}, NativeMap: null };
}
