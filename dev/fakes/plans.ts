import { format } from 'date-fns/format';

import type { AdOutcome, Ads, Billing, Product, ProductId, StorePurchase } from '@/services/plans';
import type { Clock } from '@/services/system';
import { BASE_ALLOWANCE_S } from '@/stores/usage';

import { FakeClock } from './FakeClock';
import { FakeStorage } from './system';

const DAY_MS = 24 * 60 * 60 * 1000;

const PRODUCTS: Product[] = [
  { id: 'day24', localizedPrice: '¥500' },
  { id: 'month2', localizedPrice: '¥600' },
  { id: 'month5', localizedPrice: '¥1,200' },
];

export const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed'] as const;
export const AD_OUTCOMES = ['rewarded', 'closedEarly', 'unavailable'] as const;

/** Issues unsigned receipts that only the server's dev entry accepts. */
export class FakeBilling implements Billing {
  isReachable = true;
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number] = 'purchased';
  /** The store account's purchases. Copy them to another instance to model a new phone. */
  receipts: string[] = [];
  private pendingProductId: ProductId | null = null;

  constructor(private readonly clock: Clock) {}

  async getProducts(): Promise<Product[]> {
    this.assertReachable();
    return PRODUCTS;
  }

  async purchaseProduct(id: ProductId): ReturnType<Billing['purchaseProduct']> {
    this.assertReachable();
    if (this.purchaseOutcome === 'failed') throw new Error('payment declined');
    if (this.purchaseOutcome === 'purchased') return { status: 'purchased', receipt: this.issueReceipt(id) };
    if (this.purchaseOutcome === 'pending') this.pendingProductId = id;
    return { status: this.purchaseOutcome };
  }

  async restorePurchases(): Promise<string[]> {
    this.assertReachable();
    return this.receipts;
  }

  async getEntitlement(): Promise<StorePurchase | null> {
    this.assertReachable();
    if (this.pendingProductId) return { status: 'pending' };
    const receipt = this.receipts.at(-1);
    return receipt ? { status: 'purchased', receipt } : null;
  }

  approvePendingPurchase(): void {
    if (this.pendingProductId) this.issueReceipt(this.pendingProductId);
    this.pendingProductId = null;
  }

  private issueReceipt(tier: ProductId): string {
    const expiresAt = new Date(this.clock.getWallTimeMs() + (tier === 'day24' ? 1 : 30) * DAY_MS);
    const receipt = JSON.stringify({ fakeTransactionId: Math.random().toString(36).slice(2), tier, expiresAt });
    this.receipts.push(receipt);
    return receipt;
  }

  private assertReachable(): void {
    if (!this.isReachable) throw new Error('store unreachable');
  }
}

export class FakeAds implements Ads {
  outcome: AdOutcome = 'rewarded';

  showRewardedAd = async () => this.outcome;
}

/** Returns the storage of a phone that has `remainingS` left on the day that a `FakeClock` starts. */
export async function createUsageStorage(remainingS: number): Promise<FakeStorage> {
  const storage = new FakeStorage();
  const date = format(new FakeClock().getWallTimeMs(), 'yyyy-MM-dd');
  const today = { date, usedS: BASE_ALLOWANCE_S - remainingS, bonusS: 0, adsWatched: 0 };
  await storage.setItem('usage', JSON.stringify({ days: [today] }));
  return storage;
}

export function createFakePlansServices({ clock }: { clock: Clock }) {
  return { billing: new FakeBilling(clock), ads: new FakeAds() };
}
