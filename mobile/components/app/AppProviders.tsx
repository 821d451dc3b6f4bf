import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useCallback } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { IsJapaneseContext, PressFeedbackContext, ToastProvider } from '@/components/ui';
import { RuntimeContext } from '@/runtime/RuntimeContext';
import type { Runtime } from '@/runtime/types';

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  const { i18n } = useTranslation('common', { i18n: runtime.i18n });
  const playPressFeedback = useCallback(() => runtime.services.haptics.playHaptic('light'), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <I18nextProvider i18n={runtime.i18n}>
          <IsJapaneseContext value={i18n.language === 'ja'}>
            <PressFeedbackContext value={playPressFeedback}>
              <ToastProvider>{children}</ToastProvider>
            </PressFeedbackContext>
          </IsJapaneseContext>
        </I18nextProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
