import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';

/** Actions that hand over to the system. A failure is logged and shown as a toast. */
export function useSystemActions() {
  const { t } = useTranslation('common');
  const { services } = useRuntime();
  const showToast = useToast();

  return useMemo(() => {
    function reportFailure(context: string, action: Promise<void>): void {
      action.catch((error: unknown) => {
        services.logError(context, error);
        showToast({ message: t('error.title'), tone: 'error' });
      });
    }
    return {
      openSystemSettings: () => reportFailure('opening the system settings', services.permissions.openSystemSettings()),
      openUrl: (url: string) => reportFailure(`opening ${url}`, services.links.openUrl(url)),
      shareText: (text: string) => reportFailure('opening the share sheet', services.links.shareText(text)),
    };
  }, [services, showToast, t]);
}
