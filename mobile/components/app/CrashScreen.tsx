import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { TalkControl } from '@/components/call/TalkControl';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useCallActions, useCallState } from '@/hooks/useCall';

/** Replaces the screens after a render error. The call lives outside React, so it goes on and keeps its controls. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation(['common', 'call']);
  const call = useCallActions();
  const isInCall = useCallState((state) => state.phase === 'active');

  return (
    <Screen
      footer={
        isInCall && (
          <>
            <TalkControl variant="pill" />
            <Button variant="destructive" label={t('call:leave')} onPress={() => call.leaveCall()} />
          </>
        )
      }
    >
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title={t('crash.title')}
        message={isInCall ? t('crash.messageInCall') : t('crash.message')}
        action={{ label: t('crash.action'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
