import { expect } from '@playwright/test';

import type { Phone } from './Phone';

export async function openExternalButtonScreen(phone: Phone): Promise<void> {
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await phone.findButton(/^External button/).click();
}

/** Presses or releases the stand-in for a Pryme PTT-Z. */
export async function setButtonPressed(phone: Phone, isPressed: boolean): Promise<void> {
  await phone.page.evaluate((value) => {
    const { bluetooth } = window.yamabiko.pocket;
    if (value) bluetooth.pressButton('pryme');
    else bluetooth.releaseButton('pryme');
  }, isPressed);
}

/** From the External button screen: pairs the PTT-Z with a hold that is long enough to be learned as one. */
export async function pairSmartButton(phone: Phone): Promise<void> {
  await phone.findButton(/^Pair a smart button/).click();
  await phone.findButton(/^PTT-Z/).click();
  await expect(phone.findText('Press your button')).toBeVisible();
  await setButtonPressed(phone, true);
  await phone.page.waitForTimeout(100);
  await setButtonPressed(phone, false);
  await expect(phone.findText('Hold to talk')).toBeVisible();
}
