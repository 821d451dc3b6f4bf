import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import type { Phone } from './Phone';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** A browser scrolls by keyboard only what has the focus. Phone screen readers scroll any scroll view. */
const DISABLED_RULES = ['scrollable-region-focusable'];

/** An avatar is a picture, but axe would take its initial for part of a button's visible label. */
const HIDDEN_AVATAR_CSS = '[data-testid="avatar"] { visibility: hidden; }';

/** Checks labels, roles, contrast and target sizes. A violation fails the test at its end. */
export async function expectAccessibleScreen(phone: Phone, screenName: string): Promise<void> {
  const styleTag = await phone.page.addStyleTag({ content: HIDDEN_AVATAR_CSS });
  const { violations } = await new AxeBuilder({ page: phone.page })
    .setLegacyMode()
    .include('#root')
    .withTags(WCAG_TAGS)
    .disableRules(DISABLED_RULES)
    .analyze();
  await styleTag.evaluate((element) => element.parentNode?.removeChild(element));
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`),
  );
  expect.soft(descriptions, `axe violations on ${screenName}`).toEqual([]);
}
