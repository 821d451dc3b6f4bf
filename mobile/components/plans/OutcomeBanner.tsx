import { useTranslation } from 'react-i18next';

import { Banner, type IconName } from '@/components/ui';
import type { PurchaseOutcome, RestoreOutcome } from '@/plans/purchases';
import type { AdOutcome } from '@/services/plans';
import type { Tone } from '@/theme';

export type Outcome = PurchaseOutcome | RestoreOutcome | AdOutcome;

const SUCCESS = { icon: 'checkmark-circle', tone: 'success' } as const;
const WAITING = { icon: 'hourglass-outline', tone: 'warning' } as const;
const NO_CHANGE = { icon: 'information-circle-outline', tone: 'neutral' } as const;
const FAILURE = { icon: 'alert-circle', tone: 'error' } as const;

const APPEARANCES: Record<Outcome, { icon: IconName; tone: Tone }> = {
  purchased: SUCCESS,
  restored: SUCCESS,
  rewarded: SUCCESS,
  pending: WAITING,
  unconfirmed: WAITING,
  cancelled: NO_CHANGE,
  nothingToRestore: NO_CHANGE,
  closedEarly: NO_CHANGE,
  unavailable: NO_CHANGE,
  purchaseFailed: FAILURE,
  purchaseRefused: FAILURE,
  restoreFailed: FAILURE,
};

export function OutcomeBanner({ outcome }: { outcome: Outcome }) {
  const { t } = useTranslation('plans');
  return (
    <Banner {...APPEARANCES[outcome]} title={t(`outcome.${outcome}.title`)} message={t(`outcome.${outcome}.message`)} />
  );
}
