import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_ROOT } from '../../scripts/lib/paths';
import { expectAccessibleScreen } from './accessibility';
import type { Phone } from './Phone';

const SMALL = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const REGULAR = { width: 390, height: 844, insets: { top: 54, bottom: 34 } };
const LARGE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };

const VARIANTS = {
  'en-regular': { language: 'en', size: REGULAR, fontScale: 1 },
  'en-small': { language: 'en', size: SMALL, fontScale: 1 },
  'en-large': { language: 'en', size: LARGE, fontScale: 1 },
  'ja-small': { language: 'ja', size: SMALL, fontScale: 1 },
  'ja-large': { language: 'ja', size: LARGE, fontScale: 1 },
  'en-large-text': { language: 'en', size: REGULAR, fontScale: 2 },
  'ja-large-text': { language: 'ja', size: SMALL, fontScale: 2 },
} as const;

type VariantName = keyof typeof VARIANTS;

const LAYOUT_SETTLE_MS = 350;

async function applySize(page: Page, { width, height, insets }: typeof SMALL): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

async function saveScreenshot(page: Page, variantName: VariantName, screenName: string): Promise<void> {
  await page.screenshot({ path: path.join(REPOSITORY_ROOT, 'screenshots', variantName, `${screenName}.png`) });
}

async function applyVariant({ page }: Phone, variantName: VariantName): Promise<void> {
  const { language, size, fontScale } = VARIANTS[variantName];
  await applySize(page, size);
  await page.evaluate((value) => window.yamabiko.runtime.i18n.changeLanguage(value).then(() => undefined), language);
  await page.evaluate((value) => window.yamabiko.setFontScale(value), fontScale);
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}

/**
 * Saves the current screen as `screenshots/<variant>/<screenName>.png` in every variant, or in those listed in
 * `SCREENSHOT_VARIANTS`, then returns to English and checks the screen with axe.
 */
export async function captureScreen(phone: Phone, screenName: string): Promise<void> {
  const variantNames = (process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS)) as VariantName[];
  for (const variantName of variantNames) {
    await applyVariant(phone, variantName);
    await saveScreenshot(phone.page, variantName, screenName);
  }
  await applyVariant(phone, 'en-regular');
  await expectAccessibleScreen(phone, screenName);
}

/** Saves a screen that shows before the runtime exists, and so has no language or text size, at each phone size. */
export async function captureStartupScreen(page: Page, screenName: string): Promise<void> {
  for (const variantName of ['en-regular', 'en-small', 'en-large'] as const) {
    await applySize(page, VARIANTS[variantName].size);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await saveScreenshot(page, variantName, screenName);
  }
}
