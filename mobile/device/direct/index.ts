import type { DirectServices } from '@/services/direct';

import { createNearbyTransport } from './nearbyTransport';

export function createDeviceDirectServices(): DirectServices {
  return { peerTransport: createNearbyTransport() };
}
