import type { CallRuntime } from './call';
import type { CameraRuntime } from './camera';
import type { CoreRuntime } from './core';
import type { DirectRuntime } from './direct';
import type { LocationRuntime } from './location';
import type { PlansRuntime } from './plans';
import type { PocketRuntime } from './pocket';
import type { ResortsRuntime } from './resorts';
import type { StaffRuntime } from './staff';

interface FeatureRuntimes {
  call: CallRuntime;
  plans: PlansRuntime;
  location: LocationRuntime;
  pocket: PocketRuntime;
  camera: CameraRuntime;
  resorts: ResortsRuntime;
  staff: StaffRuntime;
  direct: DirectRuntime;
}

/** The core and the named features: what a feature declares as its dependencies. */
export type RuntimeWith<Feature extends keyof FeatureRuntimes> = CoreRuntime & Pick<FeatureRuntimes, Feature>;

/** Every store and controller of one app instance. It lives as long as the process and needs no mounted screen. */
export type Runtime = CoreRuntime & FeatureRuntimes;
