import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordingNotice, RecordingOutcome } from '@/camera/types';
import { useToast, type IconName } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { Tone } from '@/theme';

const APPEARANCES: Record<RecordingOutcome, { icon: IconName; tone: Tone }> = {
  savedToLibrary: { icon: 'checkmark-circle', tone: 'success' },
  keptInApp: { icon: 'film', tone: 'primary' },
  mixFailed: { icon: 'alert-circle', tone: 'warning' },
  nothingRecorded: { icon: 'alert-circle', tone: 'error' },
};

function describeNotice({ stopReason, outcome }: RecordingNotice, t: TFunction<'camera'>): string {
  if (stopReason === 'storageFull' && outcome === 'nothingRecorded') return t('notice.noStorage');
  if (stopReason === 'user') return t(`notice.${outcome}`);
  return t('notice.withReason', { reason: t(`stopReason.${stopReason}`), outcome: t(`notice.${outcome}`) });
}

/** Says what became of a recording, on whichever screen is showing, once the app is in front. */
export function RecordingNotices() {
  const { t } = useTranslation('camera');
  const { camera, services } = useRuntime();
  const showToast = useToast();

  useEffect(() => {
    function showNotice() {
      const { notice } = camera.notices.getState();
      if (!notice || !services.appState.isForeground()) return;
      camera.notices.setState({ notice: null });
      showToast({ message: describeNotice(notice, t), ...APPEARANCES[notice.outcome] });
    }
    showNotice();
    const subscriptions = [camera.notices.subscribe(showNotice), services.appState.subscribeToForeground(showNotice)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [camera, services, showToast, t]);

  return null;
}
