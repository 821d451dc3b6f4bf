import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function OutOfMinutesPrompt() {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="hourglass-outline"
      tone="warning"
      title={t('outOfMinutes.title')}
      message={t('outOfMinutes.message')}
      action={{ label: t('seePlans'), onPress: () => navigation.navigate('Plans') }}
    />
  );
}
