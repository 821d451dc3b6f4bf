import type { PlansServices } from '@/services/plans';

import { AD_OUTCOMES, createFakePlansServices, PURCHASE_OUTCOMES } from '../../fakes/plans';
import type { BrowserCore, BrowserFeature } from '../feature';
import { readSetup } from '../setup';

export function createBrowserPlans(core: BrowserCore) {
  const { billing, ads } = createFakePlansServices(core);
  const { isStoreConnected } = readSetup();
  return {
    services: isStoreConnected ? { billing, ads } : { billing: null, ads: null },
    controls: { billing, ads },
    panelItems: [
      {
        kind: 'select',
        label: 'Next purchase',
        options: PURCHASE_OUTCOMES,
        onChange: (option) => Object.assign(billing, { purchaseOutcome: option }),
      },
      { kind: 'button', label: 'Approve the pending purchase', onPress: () => billing.approvePendingPurchase() },
      {
        kind: 'select',
        label: 'Next ad',
        options: AD_OUTCOMES,
        onChange: (outcome) => Object.assign(ads, { outcome }),
      },
    ],
  } satisfies BrowserFeature<PlansServices>;
}
