import type { StoreApi } from 'zustand';

import { hasErrorCode, unwrapResponse } from '@/lib/api/errors';
import type { CoreRuntime } from '@/runtime/core';
import type { Billing, ProductId, StorePurchase } from '@/services/plans';
import { createPersistedStore } from '@/stores/createPersistedStore';

import { createEntitlementQuery } from './entitlement';

/** `pending` waits for the store; `unconfirmed` is paid and waits for the server. */
type OpenPurchase = 'pending' | 'unconfirmed';

export type PurchaseOutcome = OpenPurchase | 'purchased' | 'cancelled' | 'purchaseFailed' | 'purchaseRefused';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed';

export interface Purchases {
  store: StoreApi<{ isInProgress: boolean; openPurchase: OpenPurchase | null }>;
  purchasePlan(id: ProductId): Promise<PurchaseOutcome>;
  restorePlans(): Promise<RestoreOutcome>;
  /** Completes a purchase that was left pending, unconfirmed or cut short by a force-quit. */
  resumePurchase(): Promise<void>;
}

export async function createPurchases(
  { services, api, queryClient }: CoreRuntime,
  billing: Billing,
): Promise<Purchases> {
  const store = await createPersistedStore(services, 'purchase', {
    // Without this flag a launch would submit old receipts, and take a restored plan back from the new phone.
    isInProgress: false,
    openPurchase: null as OpenPurchase | null,
  });
  let isPaymentSheetOpen = false;

  /** Returns false when the server refuses the receipt for good. */
  async function submitReceipt(receipt: string): Promise<boolean> {
    try {
      const entitlement = await unwrapResponse(api.deviceClient.POST('/purchases', { body: { receipt } }));
      const { queryKey } = createEntitlementQuery(api);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, entitlement);
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_receipt') || hasErrorCode(error, 'purchase_ended')) return false;
      throw error;
    }
  }

  async function confirmPurchase(purchase: StorePurchase | { status: 'cancelled' }): Promise<PurchaseOutcome> {
    if (purchase.status !== 'purchased') return purchase.status;
    try {
      return (await submitReceipt(purchase.receipt)) ? 'purchased' : 'purchaseRefused';
    } catch (error) {
      services.logError('submitting a receipt', error);
      return 'unconfirmed';
    }
  }

  function recordOutcome(outcome: PurchaseOutcome): PurchaseOutcome {
    const openPurchase = outcome === 'pending' || outcome === 'unconfirmed' ? outcome : null;
    store.setState({ isInProgress: openPurchase !== null, openPurchase });
    return outcome;
  }

  return {
    store,
    async purchasePlan(id) {
      store.setState({ isInProgress: true });
      isPaymentSheetOpen = true;
      try {
        return recordOutcome(await confirmPurchase(await billing.purchaseProduct(id)));
      } catch (error) {
        services.logError(`purchasing product "${id}"`, error);
        return recordOutcome('purchaseFailed');
      } finally {
        isPaymentSheetOpen = false;
      }
    },
    async restorePlans() {
      try {
        let hasRestoredPlan = false;
        for (const receipt of await billing.restorePurchases()) {
          if (await submitReceipt(receipt)) hasRestoredPlan = true;
        }
        return hasRestoredPlan ? 'restored' : 'nothingToRestore';
      } catch (error) {
        services.logError('restoring purchases', error);
        return 'restoreFailed';
      }
    },
    async resumePurchase() {
      if (isPaymentSheetOpen || !store.getState().isInProgress) return;
      try {
        const purchase = await billing.getEntitlement();
        recordOutcome(purchase ? await confirmPurchase(purchase) : 'cancelled');
      } catch (error) {
        services.logError('reading the latest purchase', error);
      }
    },
  };
}
