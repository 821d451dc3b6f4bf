import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Screen, ScreenHeader, Skeleton, Text } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { AdOutcome } from '@/services/plans';
import { spacing } from '@/theme';

import { CurrentPlan } from './CurrentPlan';
import { OutcomeBanner } from './OutcomeBanner';

/** The Plans screen of a build with no app store. An operator grants a plan by the device ID shown here. */
export function PlansNotOnSale() {
  const { t } = useTranslation(['plans', 'common']);
  const { api } = useRuntime();
  const [adOutcome, setAdOutcome] = useState<AdOutcome | null>(null);
  const deviceId = useQuery({ queryKey: ['deviceId'], queryFn: async () => (await api.getCredentials()).deviceId });

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <CurrentPlan onAdOutcome={setAdOutcome} />
      {adOutcome && <OutcomeBanner outcome={adOutcome} />}
      <EmptyState icon="ticket-outline" title={t('noStore.title')} message={t('noStore.message')}>
        <Text variant="label" style={styles.label}>
          {t('noStore.deviceId')}
        </Text>
        {deviceId.isPending && <Skeleton width={260} height={18} />}
        {deviceId.isError && (
          <Button variant="secondary" size="small" label={t('common:retry')} onPress={() => void deviceId.refetch()} />
        )}
        {deviceId.data && (
          <Text variant="caption" align="center" numeric selectable>
            {deviceId.data}
          </Text>
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.lg } });
