import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { CallCard } from '@/components/call/CallCard';
import { useCallLayout } from '@/components/call/useCallLayout';
import { Switch, useToast } from '@/components/ui';
import { type DirectModeView, useDirectMode } from '@/hooks/useDirectMode';

import { summarizeDirectMode } from './summarizeDirectMode';

/** Announces that a fourth member has turned Direct Mode off, which is easy to miss on the card. */
function useTurnedOffToast({ isActive, unavailableReason }: DirectModeView): void {
  const { t } = useTranslation('direct');
  const showToast = useToast();
  const wasActiveRef = useRef(isActive);

  useEffect(() => {
    if (wasActiveRef.current && unavailableReason === 'tooManyMembers') {
      showToast({ message: t('turnedOff'), icon: 'wifi', tone: 'warning' });
    }
    wasActiveRef.current = isActive;
  }, [isActive, unavailableReason, showToast, t]);
}

export function DirectModeCard() {
  const { t } = useTranslation('direct');
  const view = useDirectMode();
  const { status, tone, name } = summarizeDirectMode(view);
  const { isDense } = useCallLayout();
  useTurnedOffToast(view);

  return (
    <CallCard
      icon="wifi"
      tone={tone}
      title={t('title')}
      subtitle={isDense && status === 'off' ? t('shortOffStatus') : t(`status.${status}`, { name })}
      onPress={() => view.setSheetVisible(true)}
      trailing={
        <Switch
          aria-label={t('switchLabel')}
          value={view.isActive}
          disabled={view.unavailableReason !== null}
          onValueChange={view.changeSwitch}
        />
      }
    />
  );
}
