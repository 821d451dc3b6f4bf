import { queryOptions } from '@tanstack/react-query';

import type { Api } from '@/lib/api/client';
import { unwrapResponse } from '@/lib/api/errors';
import type { components } from '@/lib/api/schema.gen';
import type { ResortId } from '@/lib/resortCatalog';

export type ResortStatus = components['schemas']['ResortStatus'];
export type Lift = components['schemas']['Lift'];
export type LiftStatus = components['schemas']['LiftStatus'];
export type ResortReport = components['schemas']['ResortReport'];
export type ResortNotice = components['schemas']['ResortNotice'];

export function createResortQuery(api: Api, resortId: ResortId) {
  return queryOptions({
    queryKey: ['resort', resortId],
    queryFn: () => unwrapResponse(api.anonymousClient.GET('/resorts/{id}', { params: { path: { id: resortId } } })),
    meta: { isPersisted: true },
  });
}
