import type { AudioDevice } from './audio';
import type { CameraServices } from './camera';
import type { VoiceCodec } from './codec';
import type { DirectServices } from './direct';
import type { LocationServices } from './location';
import type { Network } from './network';
import type { PlansServices } from './plans';
import type { PocketServices } from './pocket';
import type { StaffServices } from './staff';
import type { SystemServices } from './system';

export interface CoreServices extends SystemServices {
  audio: AudioDevice;
  codec: VoiceCodec;
  network: Network;
}

/** Everything that touches hardware or a vendor. An entry point supplies it. */
export interface Services
  extends
    CoreServices,
    PocketServices,
    PlansServices,
    LocationServices,
    CameraServices,
    StaffServices,
    DirectServices {}
