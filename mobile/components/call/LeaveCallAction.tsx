import { useTranslation } from 'react-i18next';

import { useCallActions } from '@/hooks/useCall';

import { CallActionButton } from './CallActionButton';

export function LeaveCallAction() {
  const { t } = useTranslation('call');
  const call = useCallActions();

  return (
    <CallActionButton icon="call" iconRotation={135} tone="error" label={t('leave')} onPress={() => call.leaveCall()} />
  );
}
