import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useEntitlement } from '@/hooks/data/useEntitlement';
import { useAllowance } from '@/hooks/usePlans';
import { formatDayAndTime } from '@/lib/format';

export function PlansSettingsRow() {
  const { t, i18n } = useTranslation('plans');
  const navigation = useNavigation();
  const plan = useEntitlement();
  const { remainingMin } = useAllowance();
  const subtitle = plan
    ? t('planSummary', {
        plan: t(`tier.${plan.tier}`),
        time: formatDayAndTime(plan.expiresAt, i18n.language),
      })
    : t('freeSummary', { count: remainingMin });

  return (
    <ListRow
      icon="ticket-outline"
      title={t('title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Plans')}
    />
  );
}
