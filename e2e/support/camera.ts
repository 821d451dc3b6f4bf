import { expect } from '@playwright/test';

import type { Phone } from './Phone';

export async function openCamera(phone: Phone): Promise<void> {
  await phone.findButton('Camera').click();
  await expect(phone.findButton('Start recording')).toBeEnabled();
}

function countFinishedRecordings(phone: Phone): Promise<number> {
  return phone.page.evaluate(() => {
    const { recordings } = window.yamabiko.runtime.camera.library.store.getState();
    return recordings.filter(({ status }) => status === 'ready' || status === 'mixFailed').length;
  });
}

/** From Camera: records at least three seconds and waits until the mix has ended. */
export async function recordClip(phone: Phone): Promise<void> {
  const previousCount = await countFinishedRecordings(phone);
  await phone.findButton('Start recording').click();
  await expect(phone.page.getByRole('timer')).toContainText(/00:(0[3-9]|[1-5]\d)/);
  await phone.findButton('Stop recording').click();
  await expect.poll(() => countFinishedRecordings(phone)).toBe(previousCount + 1);
}
