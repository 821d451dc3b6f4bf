import type { PropsWithChildren } from 'react';
import { AppRegistry } from 'react-native';
import { create } from 'zustand';

import { FontScaleContext } from '@/components/ui';

const useSystemFontScale = create(() => 1);

function FontScaleProvider({ children }: PropsWithChildren) {
  return <FontScaleContext value={useSystemFontScale()}>{children}</FontScaleContext>;
}

/** Stands in for the system's text size setting, which a browser lacks. Returns its setter. */
export function installFontScale(): (fontScale: number) => void {
  AppRegistry.setWrapperComponentProvider(() => FontScaleProvider);
  return (fontScale) => useSystemFontScale.setState(fontScale, true);
}
