import type { Locator } from '@playwright/test';

import type { Phone } from './Phone';

export async function openTab(phone: Phone, name: 'Home' | 'Resorts' | 'Settings'): Promise<void> {
  await phone.page.getByRole('tab', { name }).click();
}

export async function setPosition(phone: Phone, position: { lat: number; lng: number }): Promise<void> {
  await phone.page.evaluate((value) => window.yamabiko.location.setPosition(value), position);
}

/** `description` is the start of what a screen reader says, such as "Ace Gondola, Open". */
export function findLift(phone: Phone, description: string): Locator {
  return phone.page.getByRole('listitem', { name: new RegExp(`^${description}`) });
}

export function findSwitch(phone: Phone, title: string): Locator {
  return phone.page.getByRole('switch', { name: title });
}

export async function selectResort(phone: Phone, name: string): Promise<void> {
  await phone.findButton(/change resort$/).click();
  await phone.page.getByRole('radio', { name }).click();
  await phone.page.getByRole('dialog', { name: 'Choose a resort' }).waitFor({ state: 'detached' });
}
