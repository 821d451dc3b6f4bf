import type { components } from '@/lib/api/schema.gen';

/** A product's identifier is its tier. */
export type ProductId = Exclude<components['schemas']['PlanTier'], 'free'>;

export interface Product {
  id: ProductId;
  /** Formatted by the store, in the currency of the user's account. */
  localizedPrice: string;
}

/** `pending` awaits something outside the app, such as a parent's approval or a cash payment. */
export type StorePurchase = { status: 'purchased'; receipt: string } | { status: 'pending' };

/** An app store. Every method rejects when the store cannot be reached or the payment fails. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchaseProduct(id: ProductId): Promise<StorePurchase | { status: 'cancelled' }>;
  /** Returns the receipts of the store account's purchases. */
  restorePurchases(): Promise<string[]>;
  /** Returns the latest purchase made on this phone, without prompting the user. */
  getEntitlement(): Promise<StorePurchase | null>;
}

export type AdOutcome = 'rewarded' | 'closedEarly' | 'unavailable';

export interface Ads {
  /** Resolves when the ad is dismissed. */
  showRewardedAd(): Promise<AdOutcome>;
}

/** Null means that the build has no store, or no ad network, connected. */
export interface PlansServices {
  billing: Billing | null;
  ads: Ads | null;
}
