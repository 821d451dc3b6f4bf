import { randomBytes } from 'node:crypto';

import type { ResortId } from '@/lib/resortCatalog';

import { expect, getApiUrl } from './fixtures';
import type { Phone } from './Phone';
import { openTab } from './resorts';

export const PASSCODE = 'test-passcode';

async function runOperatorCommand(path: string, body: object): Promise<void> {
  const response = await fetch(`${getApiUrl()}/dev/${path}`, { method: 'POST', body: JSON.stringify(body) });
  expect(response.status).toBe(204);
}

/** Resolves once the invitation has reached the mail sink. */
export async function issueGuide(company: string) {
  const email = `guide-${randomBytes(2).toString('hex')}@yamabiko.test`;
  const fetchToken = () => fetch(`${getApiUrl()}/dev/guides/sign-in-token?email=${email}`);
  await runOperatorCommand('guides', { company, email });
  await expect.poll(async () => (await fetchToken()).status).toBe(200);
  return {
    signInToken: await (await fetchToken()).text(),
    revokeGuide: () => runOperatorCommand('guides/revocations', { company, email }),
  };
}

/** Creates the venue, or sets its passcode again and so signs its MCs out. */
export async function setUpVenue(resortId: ResortId, name: string): Promise<void> {
  await runOperatorCommand('venues', { resortId, name, passcode: PASSCODE });
}

export async function openStaffFeature(phone: Phone, title: 'Guide Mode' | 'MC Broadcast'): Promise<void> {
  await openTab(phone, 'Settings');
  await phone.findButton(/^Staff features/).click();
  await phone.findButton(new RegExp(`^${title}`)).click();
}

export async function submitSecret(phone: Phone, label: 'Sign-in code' | 'Passcode', secret: string): Promise<void> {
  await phone.page.getByLabel(label, { exact: true }).fill(secret);
  await phone.findButton('Sign in').click();
}

/** From the passcode form of a device with `attemptCount` attempts left. */
export async function exhaustAttempts(phone: Phone, attemptCount: number): Promise<void> {
  for (let remainingCount = attemptCount - 1; remainingCount > 0; remainingCount -= 1) {
    await submitSecret(phone, 'Passcode', `wrong ${remainingCount}`);
    await expect(phone.findText(new RegExp(`^Wrong passcode. ${remainingCount} tr`))).toBeVisible();
  }
  await submitSecret(phone, 'Passcode', 'wrong');
  await expect(phone.findText('Too many wrong tries')).toBeVisible();
}

/** From Guide Mode, signed in: leaves the guide on the console and returns the room code. */
export async function startGuideCall(guide: Phone): Promise<string> {
  await guide.findButton('Start guide call').click();
  await expect(guide.findText('No customers yet')).toBeVisible();
  return guide.page.evaluate(() => window.yamabiko.runtime.call.store.getState().room?.code ?? '');
}

export async function previewMessage(mc: Phone, text: string): Promise<void> {
  await mc.page.getByRole('textbox', { name: 'Message' }).fill(text);
  await mc.findButton('Preview').click();
}
