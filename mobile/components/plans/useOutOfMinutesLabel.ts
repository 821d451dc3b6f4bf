import { useTranslation } from 'react-i18next';

import { useAllowance } from '@/hooks/usePlans';
import { useRuntime } from '@/runtime/RuntimeContext';

/** The label of the action that opens Plans. While an ad can add free minutes, it does not suggest a payment. */
export function useOutOfMinutesLabel(): string {
  const { t } = useTranslation('plans');
  const { ads } = useRuntime().services;
  const { remainingAdCount } = useAllowance();
  return t(ads && remainingAdCount > 0 ? 'getMoreMinutes' : 'seePlans');
}
