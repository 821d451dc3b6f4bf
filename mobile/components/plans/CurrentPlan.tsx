import { useEntitlement } from '@/hooks/data/useEntitlement';
import type { AdOutcome } from '@/services/plans';

import { FreeAllowance } from './FreeAllowance';
import { PaidPlanCard } from './PaidPlanCard';

export function CurrentPlan({ onAdOutcome }: { onAdOutcome(outcome: AdOutcome): void }) {
  const plan = useEntitlement();
  return plan ? <PaidPlanCard {...plan} /> : <FreeAllowance onAdOutcome={onAdOutcome} />;
}
