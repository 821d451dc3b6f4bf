import type { Locator } from '@playwright/test';

import type { Coordinate } from '@/lib/geometry';

import { expect } from './fixtures';
import type { Phone } from './Phone';

export async function setPosition(phone: Phone, position: Coordinate | null): Promise<void> {
  await phone.page.evaluate((value) => window.yamabiko.location.setPosition(value), position);
}

/** From the Call screen. */
export async function openMap(phone: Phone): Promise<void> {
  await phone.findButton('Map').click();
  await expect(phone.page.getByTestId('gridMap')).toBeVisible();
}

export function findPin(phone: Phone, name: string): Locator {
  return phone.page.getByRole('img', { name: new RegExp(`^${name},`) });
}
