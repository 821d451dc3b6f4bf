import { expect, getApiUrl } from './fixtures';
import type { Phone } from './Phone';

/** The server computes its first estimates in a job, shortly after it starts. Kiroro is the last. */
export async function waitForPowderEstimates(): Promise<void> {
  async function countCells(): Promise<number> {
    const response = await fetch(`${getApiUrl()}/powder/kiroro?window=48`);
    return ((await response.json()) as { features: unknown[] }).features.length;
  }
  await expect.poll(countCells, { timeout: 60_000 }).toBeGreaterThan(0);
}

export async function openPowderMap(phone: Phone): Promise<void> {
  await phone.findButton(/^Powder Map/).click();
}

export async function selectOption(phone: Phone, name: string | RegExp): Promise<void> {
  await phone.page.getByRole('radio', { name }).click();
}
