import { RADIO_CHANNEL_NAME } from '../../dev/browser/features/direct';
import { expect } from './fixtures';
import type { Phone } from './Phone';

const LINK_TIMEOUT_MS = 60_000;

declare global {
  interface Window {
    relayRadioFrame(frame: unknown): Promise<void>;
    radioBridge?: BroadcastChannel;
  }
}

/** Each phone has a browser profile of its own, so the test carries radio frames between them. */
export async function bringIntoRange(phones: Phone[]): Promise<void> {
  const openBridge = (channelName: string) => {
    window.radioBridge = new BroadcastChannel(channelName);
    window.radioBridge.onmessage = ({ data }) => void window.relayRadioFrame(data);
  };
  for (const { page } of phones) {
    await page.exposeFunction('relayRadioFrame', async (frame: unknown) => {
      const receivers = phones.filter((phone) => phone.page !== page);
      // A phone that is relaunching or closed does not hear the frame.
      await Promise.allSettled(
        receivers.map((phone) => phone.page.evaluate((value) => window.radioBridge?.postMessage(value), frame)),
      );
    });
    await page.addInitScript(openBridge, RADIO_CHANNEL_NAME);
    await page.evaluate(openBridge, RADIO_CHANNEL_NAME);
  }
}

/** From the Call screen. Opens the sheet while a member is unpaired. */
export async function switchDirectModeOn(phone: Phone): Promise<void> {
  await phone.page.getByRole('switch', { name: 'Use Direct Mode' }).first().click();
}

export async function expectPairButton(phone: Phone, peer: Phone): Promise<void> {
  await expect(phone.findButton(`Pair with ${peer.name}`)).toBeVisible({ timeout: LINK_TIMEOUT_MS });
}

/** From the open sheet. */
export async function pairWith(phone: Phone, peer: Phone): Promise<void> {
  await expectPairButton(phone, peer);
  await phone.findButton(`Pair with ${peer.name}`).click();
}

export async function closeSheet(phone: Phone): Promise<void> {
  await phone.findButton('Close').click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

export async function expectEveryoneLinked(phone: Phone): Promise<void> {
  await expect(phone.findText('Connected to everyone')).toBeVisible({ timeout: LINK_TIMEOUT_MS });
}
