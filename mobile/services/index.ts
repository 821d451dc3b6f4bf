import type { PocketServices } from './pocket';
import type { PlansServices } from './plans';
import type { LocationServices } from './location';
import type { CameraServices } from './camera';
import type { ResortsServices } from './resorts';
import type { PowderServices } from './powder';
import type { StaffServices } from './staff';
import type { DirectServices } from './direct';
import type { AudioDevice } from './audio';
import type { VoiceCodec } from './codec';
import type { Network } from './network';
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
    ResortsServices,
    PowderServices,
    StaffServices,
    DirectServices {}
