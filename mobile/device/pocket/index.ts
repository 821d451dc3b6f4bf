import { Platform } from 'react-native';

import type { PocketServices } from '@/services/pocket';

import { createBluetooth } from './bluetooth';
import { createCallNotification } from './callNotification';
import { KeyboardListener } from './KeyboardListener';
import { createCallLiveActivity } from './liveActivity';
import { createMediaKeys } from './mediaKeys';
import { reopenNotice } from './reopenNotice';

export function createDevicePocketServices(): PocketServices {
  return {
    liveStatus: Platform.OS === 'ios' ? createCallLiveActivity() : createCallNotification(),
    reopenNotice,
    bluetooth: createBluetooth(),
    mediaKeys: createMediaKeys(),
    KeyboardListener,
  };
}
