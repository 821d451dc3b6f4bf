import type { ReactNode } from 'react';

import { FontScaleContext, useFontScale } from './contexts';

/** Applies `maxScale`, the upper bound of the text size multiplier, to all text inside. */
export function TextScaleLimit({ maxScale, children }: { maxScale: number; children: ReactNode }) {
  return <FontScaleContext value={Math.min(useFontScale(), maxScale)}>{children}</FontScaleContext>;
}
