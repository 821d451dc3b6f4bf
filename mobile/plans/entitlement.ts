import { queryOptions } from '@tanstack/react-query';

import type { Api } from '@/lib/api/client';
import { unwrapResponse } from '@/lib/api/errors';
import type { components } from '@/lib/api/schema.gen';

export type Entitlement = components['schemas']['Entitlement'];

export function createEntitlementQuery(api: Api) {
  return queryOptions({
    queryKey: ['entitlement'],
    queryFn: () => unwrapResponse(api.deviceClient.GET('/entitlement')),
    meta: { isPersisted: true },
  });
}

/** The cached entitlement can be older than its expiry when the phone is offline. */
export function isPlanActive(entitlement: Entitlement | undefined, wallTimeMs: number): boolean {
  return entitlement?.expiresAt !== undefined && Date.parse(entitlement.expiresAt) > wallTimeMs;
}
