import { createSocketNotifier } from '@/lib/socketNotifier';
import type { Network } from '@/services/network';
import type { StaffServices } from '@/services/staff';
import type { Clock } from '@/services/system';

import { FaceCamera } from './FaceCamera';

export function createDeviceStaffServices(network: Network, clock: Clock): StaffServices {
  return { notifier: createSocketNotifier({ network, clock }), FaceCamera };
}
