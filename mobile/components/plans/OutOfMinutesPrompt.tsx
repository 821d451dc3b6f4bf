import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

import { useOutOfMinutesLabel } from './useOutOfMinutesLabel';

export function OutOfMinutesPrompt() {
  const { t } = useTranslation('plans');
  const actionLabel = useOutOfMinutesLabel();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="hourglass-outline"
      tone="warning"
      title={t('outOfMinutes.title')}
      message={t('outOfMinutes.message')}
      action={{ label: actionLabel, onPress: () => navigation.navigate('Plans') }}
    />
  );
}
