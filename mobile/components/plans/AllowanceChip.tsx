import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { useEntitlement } from '@/hooks/data/useEntitlement';
import { useAllowance } from '@/hooks/usePlans';

export function AllowanceChip() {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const plan = useEntitlement();
  const { remainingMin } = useAllowance();
  const openPlans = () => navigation.navigate('Plans');

  if (plan) return <Badge icon="infinite" tone="success" label={t(`tier.${plan.tier}`)} onPress={openPlans} />;
  return (
    <Badge
      icon="time-outline"
      tone={remainingMin > 0 ? 'primary' : 'warning'}
      label={t('minutesLeft', { count: remainingMin })}
      onPress={openPlans}
    />
  );
}
