import { queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/lib/api/errors';
import type { components } from '@/lib/api/schema.gen';
import type { ResortId } from '@/lib/resortCatalog';
import type { CoreRuntime } from '@/runtime/core';

export type ResortStatus = components['schemas']['ResortStatus'];
export type Lift = components['schemas']['Lift'];
export type LiftStatus = components['schemas']['LiftStatus'];
export type ResortReport = components['schemas']['ResortReport'];
export type ResortNotice = components['schemas']['ResortNotice'];

export function createResortQuery({ api, services }: CoreRuntime, resortId: ResortId) {
  return queryOptions({
    queryKey: ['resort', resortId],
    queryFn: async () => ({
      status: await unwrapResponse(api.anonymousClient.GET('/resorts/{id}', { params: { path: { id: resortId } } })),
      fetchedAtMs: services.clock.getWallTimeMs(),
    }),
    meta: { isPersisted: true },
  });
}
