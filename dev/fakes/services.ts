import type { Services } from '@/services';

import { createFakePocketServices } from './pocket';
import { createFakePlansServices } from './plans';
import { createFakeLocationServices } from './location';
import { createFakeCameraServices } from './camera';
import { createFakeResortsServices } from './resorts';
import { createFakePowderServices } from './powder';
import { createFakeStaffServices } from './staff';
import { createFakeDirectServices } from './direct';
import { createFakeCoreServices, type FakeOptions } from './core';
import { loadNodeCodec } from './nodeCodec';

/** The services of one phone in a Node process. Pass them to `createRuntime`. */
export async function createFakeServices(options: FakeOptions = {}) {
  const core = createFakeCoreServices(await loadNodeCodec(), options);
  return {
    ...core,
    ...createFakePocketServices(core),
    ...createFakePlansServices(core),
    ...createFakeLocationServices(core),
    ...createFakeCameraServices(core),
    ...createFakeResortsServices(core),
    ...createFakePowderServices(core),
    ...createFakeStaffServices(core),
    ...createFakeDirectServices(core),
  } satisfies Services;
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;
