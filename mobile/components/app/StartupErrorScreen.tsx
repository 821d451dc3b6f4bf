import { EmptyState, Screen } from '@/components/ui';
import { common as en } from '@/locales/en/common';
import { common as ja } from '@/locales/ja/common';

/** Shown in both languages, because the language setting is among what failed to load. */
export function StartupErrorScreen() {
  return (
    <Screen>
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title="Yamabiko"
        message={`${en.startupError}\n\n${ja.startupError}`}
      />
    </Screen>
  );
}
