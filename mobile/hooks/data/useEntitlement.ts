import { useQuery } from '@tanstack/react-query';

import { createEntitlementQuery, findActivePlan, type PaidPlan } from '@/plans/entitlement';
import { useRuntime } from '@/runtime/RuntimeContext';

/** Returns this device's paid plan, or null on the free tier. */
export function useEntitlement(): PaidPlan | null {
  const { api, services } = useRuntime();
  const { data } = useQuery(createEntitlementQuery(api));
  return findActivePlan(data, services.clock.getWallTimeMs());
}
