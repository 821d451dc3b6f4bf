import { PlansNotOnSale } from '@/components/plans/PlansNotOnSale';
import { PlanStore } from '@/components/plans/PlanStore';
import { useRuntime } from '@/runtime/RuntimeContext';

export function PlansScreen() {
  const { services, plans } = useRuntime();
  if (!services.billing || !plans.purchases) return <PlansNotOnSale />;
  return <PlanStore billing={services.billing} purchases={plans.purchases} />;
}
