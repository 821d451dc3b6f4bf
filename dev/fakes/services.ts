import type { Services } from '@/services';

import { createFakeCameraServices } from './camera';
import { createFakeCoreServices, type FakeOptions } from './core';
import { createFakeDirectServices } from './direct';
import { createFakeLocationServices } from './location';
import { loadNodeCodec } from './nodeCodec';
import { createFakePlansServices } from './plans';
import { createFakePocketServices } from './pocket';
import { createFakeStaffServices } from './staff';

/** The services of one phone in a Node process. Pass them to `createRuntime`. */
export async function createFakeServices(options: FakeOptions = {}) {
  const core = createFakeCoreServices(await loadNodeCodec(), options);
  return {
    ...core,
    ...createFakePocketServices(core),
    ...createFakePlansServices(core),
    ...createFakeLocationServices(core),
    ...createFakeCameraServices(core),
    ...createFakeStaffServices(core),
    ...createFakeDirectServices(core),
  } satisfies Services;
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;
