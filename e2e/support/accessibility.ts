import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import type { Phone } from './Phone';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const DISABLED_RULES = [
  // A browser scrolls by keyboard only what has the focus. Phone screen readers scroll any scroll view.
  'scrollable-region-focusable',
  // Experimental: it takes an avatar's initial for part of the visible label.
  'label-content-name-mismatch',
];

/** Checks labels, roles, contrast and target sizes. A violation fails the test at its end. */
export async function expectAccessibleScreen(phone: Phone, screenName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page: phone.page })
    .setLegacyMode()
    .include('#root')
    .withTags(WCAG_TAGS)
    .disableRules(DISABLED_RULES)
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`),
  );
  expect.soft(descriptions, `axe violations on ${screenName}`).toEqual([]);
}
