import { useQuery } from '@tanstack/react-query';

import { createEntitlementQuery, isPlanActive, type Entitlement } from '@/plans/entitlement';
import { useRuntime } from '@/runtime/RuntimeContext';

/** Returns this device's paid plan, or null on the free tier. */
export function useEntitlement(): Entitlement | null {
  const { api, services } = useRuntime();
  const { data } = useQuery(createEntitlementQuery(api));
  return data && isPlanActive(data, services.clock.getWallTimeMs()) ? data : null;
}
