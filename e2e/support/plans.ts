import type { ProductId } from '@/services/plans';

import { expect, getApiUrl } from './fixtures';
import type { Phone } from './Phone';

export async function grantPlan(phone: Phone, tier: ProductId): Promise<void> {
  const body = JSON.stringify({ deviceId: await phone.getDeviceId(), tier });
  const response = await fetch(`${getApiUrl()}/dev/entitlements`, { method: 'POST', body });
  expect(response.status).toBe(204);
}

/** Returns the `storedValues` of a phone that has `remainingS` of today's free time left. */
export function createUsage(remainingS: number) {
  const date = new Date().toLocaleDateString('sv', { timeZone: 'Asia/Tokyo' });
  return { usage: { days: [{ date, usedS: 30 * 60 - remainingS, bonusS: 0, adsWatched: 0 }] } };
}

/** From Home, on the free tier. */
export async function openPlans(phone: Phone): Promise<void> {
  await phone.findButton(/^\d+ min left$/).click();
}
