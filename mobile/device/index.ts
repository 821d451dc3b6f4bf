import type { Services } from '@/services';

import { createAndroidAudioSession } from './audio/androidAudioSession';
import { NativeAudioDevice } from './audio/NativeAudioDevice';
import { createIosAudioSession } from './audio/iosAudioSession';
import { createDeviceCameraServices } from './camera';
import { nativeCodec } from './codec';
import { createDeviceDirectServices } from './direct';
import { createDeviceLocationServices } from './location';
import { createNetwork } from './network';
import { createDevicePlansServices } from './plans';
import { createDevicePocketServices } from './pocket';
import { createSpeech } from './speech';
import { createDeviceStaffServices } from './staff';
import { createSystemServices } from './system';

export function createDeviceServices(apiUrl: string): Services {
  const system = createSystemServices();
  const audio = new NativeAudioDevice(
    system.platform === 'ios' ? createIosAudioSession() : createAndroidAudioSession(),
  );
  const network = createNetwork(apiUrl);
  return {
    ...system,
    audio,
    codec: nativeCodec,
    network,
    speech: createSpeech(() => audio.isStarted),
    ...createDevicePlansServices(),
    ...createDeviceLocationServices(),
    ...createDevicePocketServices(),
    ...createDeviceCameraServices(),
    ...createDeviceStaffServices(network, system.clock),
    ...createDeviceDirectServices(),
  };
}
