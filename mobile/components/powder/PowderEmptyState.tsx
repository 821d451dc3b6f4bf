import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, ErrorState } from '@/components/ui';
import type { PowderView } from '@/hooks/usePowderView';
import { spacing } from '@/theme';

/** Replaces the map when there is no estimate, or none could be loaded. */
export function PowderEmptyState({ view, hours }: { view: PowderView; hours: number }) {
  const { t } = useTranslation('powder');
  const isOffline = view.failure === 'offline';

  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {view.estimate ? (
        <EmptyState icon="snow-outline" title={t('noEstimate.title')} message={t('noEstimate.message', { hours })} />
      ) : (
        <ErrorState
          offline={isOffline}
          {...(isOffline ? { message: t('offlineMessage') } : { title: t('failedTitle') })}
          onRetry={view.retry}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});
