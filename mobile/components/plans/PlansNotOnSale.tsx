import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import type { AdOutcome } from '@/services/plans';

import { CurrentPlan } from './CurrentPlan';
import { DeviceIdCard } from './DeviceIdCard';
import { OutcomeBanner } from './OutcomeBanner';

/** The Plans screen of a build with no app store. */
export function PlansNotOnSale() {
  const { t } = useTranslation('plans');
  const [adOutcome, setAdOutcome] = useState<AdOutcome | null>(null);

  return (
    <Screen header={<ScreenHeader title={t('title')} />} footer={<DeviceIdCard />}>
      <CurrentPlan onAdOutcome={setAdOutcome} />
      {adOutcome && <OutcomeBanner outcome={adOutcome} />}
      <EmptyState icon="ticket-outline" title={t('noStore.title')} message={t('noStore.message')} />
    </Screen>
  );
}
