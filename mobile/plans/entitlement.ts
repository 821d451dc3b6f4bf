import { queryOptions } from '@tanstack/react-query';

import type { Api } from '@/lib/api/client';
import { unwrapResponse } from '@/lib/api/errors';
import type { components } from '@/lib/api/schema.gen';

type Entitlement = components['schemas']['Entitlement'];

export type PaidPlan = Required<Entitlement>;

export function createEntitlementQuery(api: Api) {
  return queryOptions({
    queryKey: ['entitlement'],
    queryFn: () => unwrapResponse(api.deviceClient.GET('/entitlement')),
    meta: { isPersisted: true },
  });
}

/** The cached entitlement can be older than its expiry when the phone is offline. */
export function findActivePlan(entitlement: Entitlement | undefined, wallTimeMs: number): PaidPlan | null {
  if (entitlement?.expiresAt === undefined || Date.parse(entitlement.expiresAt) <= wallTimeMs) return null;
  return { ...entitlement, expiresAt: entitlement.expiresAt };
}
