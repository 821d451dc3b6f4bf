import type { Services } from '@/services';

import { createCallRuntime } from './call';
import { createCameraRuntime } from './camera';
import { createCoreRuntime } from './core';
import { createDirectRuntime } from './direct';
import { createLocationRuntime } from './location';
import { createPlansRuntime } from './plans';
import { createPocketRuntime } from './pocket';
import { createResortsRuntime } from './resorts';
import { createStaffRuntime } from './staff';
import type { Runtime } from './types';

/** Resolves once every persisted store is loaded. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const core = await createCoreRuntime(services);
  const call = await createCallRuntime(core);
  const plans = await createPlansRuntime({ ...core, call });
  const location = await createLocationRuntime({ ...core, call });
  const pocket = await createPocketRuntime({ ...core, call });
  const camera = await createCameraRuntime({ ...core, call });
  const resorts = await createResortsRuntime({ ...core, call, plans, location });
  const staff = await createStaffRuntime({ ...core, call, resorts });
  const direct = await createDirectRuntime({ ...core, call });
  // Started last, once every feature has restored its demand for positions.
  location.hub.startTask();
  return { ...core, call, plans, location, pocket, camera, resorts, staff, direct };
}
