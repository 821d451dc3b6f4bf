import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import type { BrowserSetup } from '../../dev/browser/setup';
import { MARKER_FREQUENCIES_HZ } from '../../dev/fakes/testVoice';
import { Phone } from './Phone';

export { expect };

export interface PhoneOptions extends Partial<BrowserSetup> {
  /** Starts at onboarding, with no name and no permission. */
  isFreshInstall?: boolean;
  /** Initial AsyncStorage values by key, stored as JSON. */
  storedValues?: Record<string, unknown>;
}

export type OpenPhone = (name: string, options?: PhoneOptions) => Promise<Phone>;

export function getApiUrl(): string {
  return process.env.E2E_API_URL as string;
}

function initialisePage({ setup, storedValues }: { setup: Partial<BrowserSetup>; storedValues: object }): void {
  window.yamabikoSetup = setup;
  if (sessionStorage.length > 0) return;
  for (const [key, value] of Object.entries(storedValues)) {
    sessionStorage.setItem(`storage.${key}`, JSON.stringify(value));
  }
}

/** `openPhone` starts a separate app instance. An uncaught error in any of them fails the test. */
export const test = baseTest.extend<{ openPhone: OpenPhone }>({
  openPhone: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await use(async (name, { isFreshInstall = false, storedValues = {}, ...setup } = {}) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: baseTest.info().project.name === 'screenshots' ? 2 : 1,
        locale: 'en-US',
        timezoneId: 'Asia/Tokyo',
        reducedMotion: 'reduce',
      });
      const markerHz = MARKER_FREQUENCIES_HZ[contexts.length % MARKER_FREQUENCIES_HZ.length];
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));

      const settings = { hasCompletedOnboarding: true, displayName: name };
      await page.addInitScript(initialisePage, {
        setup: {
          apiUrl: getApiUrl(),
          microphone: 'silence',
          hasSound: false,
          permissions: isFreshInstall ? {} : { microphone: 'granted' },
          ...setup,
        } satisfies Partial<BrowserSetup>,
        storedValues: isFreshInstall ? storedValues : { settings, ...storedValues },
      });
      await page.goto(process.env.E2E_APP_URL as string);
      const phone = new Phone(page, name, markerHz);
      await phone.waitUntilStarted();
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
