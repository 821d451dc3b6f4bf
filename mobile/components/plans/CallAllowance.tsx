import { useTranslation } from 'react-i18next';

import { useCallState } from '@/hooks/useCall';
import { useAllowance } from '@/hooks/usePlans';

/** Continues the call timer's line of text. */
export function CallAllowance() {
  const { t } = useTranslation('plans');
  const planTier = useCallState((state) => state.room?.planTier ?? 'free');
  const { isMetered, remainingMin } = useAllowance();

  const planLabel = planTier === 'free' ? t('noTimeLimit') : t(`tier.${planTier}`);
  return ` · ${isMetered ? t('minutesLeft', { count: remainingMin }) : planLabel}`;
}
