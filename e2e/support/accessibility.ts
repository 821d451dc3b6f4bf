import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import type { Phone } from './Phone';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** These concern the keyboard's tab order in a browser, which a phone does not have. */
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

/** Checks labels, roles, contrast and target sizes. A violation fails the test at its end. */
export async function expectAccessibleScreen(phone: Phone, screenName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page: phone.page })
    .setLegacyMode()
    .include('#root')
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`),
  );
  expect.soft(descriptions, `axe violations on ${screenName}`).toEqual([]);
}
