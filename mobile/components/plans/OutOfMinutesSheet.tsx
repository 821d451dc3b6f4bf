import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import type { RootRouteParams } from '@/navigation/routes';
import { useRuntime } from '@/runtime/RuntimeContext';

import { useOutOfMinutesLabel } from './useOutOfMinutesLabel';

const ROUTES_WITH_INLINE_PROMPT: readonly string[] = ['Call', 'CallMap', 'Camera', 'Plans'];

/** The Plans prompt for the screens that have none of their own. It opens at the moment the allowance is exhausted. */
export function OutOfMinutesSheet({ navigationRef }: { navigationRef: NavigationContainerRef<RootRouteParams> }) {
  const { t } = useTranslation(['plans', 'common']);
  const actionLabel = useOutOfMinutesLabel();
  const { plans, call } = useRuntime();
  const isInCall = useCallState((state) => state.phase === 'active');
  const [isVisible, setIsVisible] = useState(false);

  useEffect(
    () =>
      plans.allowance.subscribe((current, previous) => {
        if (current.isExhausted === previous.isExhausted) return;
        // Leaving a covered room with no minutes left sets `isExhausted` too, but interrupts nothing.
        const isUseInterrupted = previous.isMetered || call.store.getState().phase === 'active';
        const hasInlinePrompt = ROUTES_WITH_INLINE_PROMPT.includes(navigationRef.getCurrentRoute()?.name ?? '');
        setIsVisible(current.isExhausted && isUseInterrupted && !hasInlinePrompt);
      }),
    [plans, call, navigationRef],
  );

  function openPlans() {
    setIsVisible(false);
    navigationRef.navigate('Plans');
  }

  return (
    <ConfirmSheet
      visible={isVisible}
      title={t('outOfMinutes.title')}
      message={t(isInCall ? 'outOfMinutes.message' : 'resetsAtMidnight')}
      confirmLabel={actionLabel}
      cancelLabel={t('common:notNow')}
      onConfirm={openPlans}
      onClose={() => setIsVisible(false)}
    />
  );
}
