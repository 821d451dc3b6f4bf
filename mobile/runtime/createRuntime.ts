import type { Services } from '@/services';

import { createCallRuntime } from './call';
import { createPlansRuntime } from './plans';
import { createLocationRuntime } from './location';
import { createPocketRuntime } from './pocket';
import { createCameraRuntime } from './camera';
import { createResortsRuntime } from './resorts';
import { createPowderRuntime } from './powder';
import { createStaffRuntime } from './staff';
import { createDirectRuntime } from './direct';
import { createCoreRuntime } from './core';
import type { Runtime } from './types';

/** Resolves once every persisted store is loaded. Each feature depends only on those created before it. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const core = await createCoreRuntime(services);
  const call = await createCallRuntime(core);
  const plans = await createPlansRuntime({ ...core, call });
  const location = await createLocationRuntime({ ...core, call, plans });
  const pocket = await createPocketRuntime({ ...core, call, plans, location });
  const camera = await createCameraRuntime({ ...core, call, plans, location, pocket });
  const resorts = await createResortsRuntime({ ...core, call, plans, location, pocket, camera });
  const powder = await createPowderRuntime({ ...core, call, plans, location, pocket, camera, resorts });
  const staff = await createStaffRuntime({ ...core, call, plans, location, pocket, camera, resorts, powder });
  const direct = await createDirectRuntime({ ...core, call, plans, location, pocket, camera, resorts, powder, staff });
  // Started last, once every feature has restored its demand for positions.
  location.hub.start();
  return { ...core, call, plans, location, pocket, camera, resorts, powder, staff, direct };
}
