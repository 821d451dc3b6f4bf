import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, Skeleton } from '@/components/ui';
import type { PowderView } from '@/hooks/usePowderView';
import { spacing } from '@/theme';

/** Nested like the colour bands. */
const SKELETON_SIZES = [240, 164, 84];

/** Takes the map's place while there is nothing to draw. */
export function PowderPlaceholder({ view, hours }: { view: PowderView; hours: number }) {
  const { t } = useTranslation(['powder', 'common']);

  function renderState() {
    if (view.estimate) {
      return (
        <EmptyState icon="snow-outline" title={t('noEstimate.title')} message={t('noEstimate.message', { hours })} />
      );
    }
    if (view.failure) {
      const isOffline = view.failure === 'offline';
      return (
        <ErrorState offline={isOffline} message={isOffline ? t('offlineMessage') : undefined} onRetry={view.retry} />
      );
    }
    return (
      <View role="progressbar" aria-label={t('common:loading')} style={styles.loading}>
        {SKELETON_SIZES.map((size) => (
          <Skeleton key={size} width={size} height={size} radius={size / 2} style={styles.skeleton} />
        ))}
      </View>
    );
  }

  return <ScrollView contentContainerStyle={styles.content}>{renderState()}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  skeleton: { position: 'absolute' },
});
