import { QueryObserver } from '@tanstack/react-query';

import { meterCalls } from '@/plans/callMetering';
import { createEntitlementQuery, findActivePlan } from '@/plans/entitlement';
import { createMeter, type Meter } from '@/plans/meter';
import { createPurchases, type Purchases } from '@/plans/purchases';
import type { AdOutcome } from '@/services/plans';
import { createUsageStore, recordWatchedAd } from '@/stores/usage';

import type { RuntimeWith } from './types';

const PURCHASE_RETRY_INTERVAL_MS = 15_000;

export interface PlansRuntime {
  meter: Meter;
  allowance: Meter['allowance'];
  /** Null when the build has no store connected. */
  purchases: Purchases | null;
  watchAd(): Promise<AdOutcome>;
}

export async function createPlansRuntime(runtime: RuntimeWith<'call'>): Promise<PlansRuntime> {
  const { services, api, queryClient, call } = runtime;
  const { clock, billing, ads, appState, logError } = services;
  const usage = await createUsageStore(services);
  const purchases = billing && (await createPurchases(runtime, billing));
  const entitlement = new QueryObserver(queryClient, { ...createEntitlementQuery(api), enabled: false });

  /** In a room the server decides, because it knows the host's plan too and has its own clock. */
  function isMetered(): boolean {
    const { phase, room } = call.store.getState();
    if (phase === 'active' && room) return room.metered;
    return !findActivePlan(entitlement.getCurrentResult().data, clock.getWallTimeMs());
  }

  const meter = createMeter({
    clock,
    usage,
    isMetered,
    setTimeout: (callback, delayMs) => call.scheduler.setTimeout(callback, delayMs),
  });
  meterCalls(runtime, meter);
  entitlement.subscribe(meter.updateAllowance);

  call.scheduler.setInterval(() => void purchases?.resumePurchase(), PURCHASE_RETRY_INTERVAL_MS);
  void purchases?.resumePurchase();
  appState.subscribeToForeground((isForeground) => {
    if (isForeground) meter.updateAllowance();
  });

  async function watchAd(): Promise<AdOutcome> {
    if (!ads) return 'unavailable';
    const outcome = await ads.showRewardedAd().catch((error: unknown): AdOutcome => {
      logError('showing a rewarded ad', error);
      return 'unavailable';
    });
    if (outcome === 'rewarded') recordWatchedAd(usage, clock.getWallTimeMs());
    meter.updateAllowance();
    return outcome;
  }

  return { meter, allowance: meter.allowance, purchases, watchAd };
}
