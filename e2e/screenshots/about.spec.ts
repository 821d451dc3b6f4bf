import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { captureScreen } from '../support/screenshots';

/** A virtualised list mounts a row only when the row is near the viewport. */
async function scrollToRow({ page }: Phone, row: Locator): Promise<void> {
  await page.mouse.move(160, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(row).toBeAttached({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await row.scrollIntoViewIfNeeded();
}

/** Each variant has another layout, which moves the row. */
async function keepInView(row: Locator): Promise<void> {
  await row.evaluate((element) =>
    new ResizeObserver(() => element.scrollIntoView({ block: 'center' })).observe(element),
  );
}

test('About and licences', async ({ openPhone }) => {
  const phone = await openPhone('Skier', { platform: 'android' });
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await phone.findButton('About').click();
  await captureScreen(phone, 'about');
  await keepInView(phone.page.getByRole('link', { name: /^Google Play services/ }));
  await captureScreen(phone, 'about-software');

  await phone.findButton(/^Open-source licences/).click();
  await captureScreen(phone, 'about-licenses');

  await phone.findButton(/^FFmpeg/).click();
  await captureScreen(phone, 'about-license-component');
  await phone.findButton('Back').click();

  const longNameRow = phone.findButton(/^@react-native-async-storage/);
  await scrollToRow(phone, longNameRow);
  await captureScreen(phone, 'about-licenses-packages');

  await scrollToRow(phone, longNameRow);
  await longNameRow.click();
  await expect(phone.page.getByText(/^Permission is hereby granted/)).toBeVisible();
  await captureScreen(phone, 'about-license-package');
});
