import type { PropsWithChildren } from 'react';
import { create } from 'zustand';

import { FontScaleContext } from '@/components/ui';

const useSystemFontScale = create(() => 1);

/** Stands in for the system's text size setting, which a browser lacks. */
export function FontScaleProvider({ children }: PropsWithChildren) {
  return <FontScaleContext value={useSystemFontScale()}>{children}</FontScaleContext>;
}

export function setFontScale(fontScale: number): void {
  useSystemFontScale.setState(fontScale, true);
}
