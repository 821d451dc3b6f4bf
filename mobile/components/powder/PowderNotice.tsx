import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Banner, type IconName, useIsCompactHeight, useIsLargeText } from '@/components/ui';
import type { PowderView } from '@/hooks/usePowderView';
import { colors, radii, spacing } from '@/theme';

/** Says that the map is loading, or why it may be out of date or incomplete. */
export function PowderNotice({ view }: { view: PowderView }) {
  const { t } = useTranslation('powder');
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();

  function getNotice(): { icon: IconName; title: string; message: string } | null {
    const { failure, isStale, observedTime: time } = view;
    const count = view.estimate?.missingHourCount ?? 0;
    if (!view.layer) return null;
    if (failure) {
      return { icon: 'cloud-offline-outline', title: t(`saved.${failure}`), message: t('saved.message', { time }) };
    }
    if (isStale) return { icon: 'time-outline', title: t('stale.title'), message: t('stale.message', { time }) };
    if (count === 0) return null;
    return { icon: 'time-outline', title: t('missing.title', { count }), message: t('missing.message') };
  }

  if (view.isLoading) {
    return (
      <View role="status" style={[styles.backing, styles.loading]}>
        <Badge icon="snow-outline" tone="primary" label={t('loading')} />
      </View>
    );
  }
  const notice = getNotice();
  if (!notice) return null;
  return (
    <View style={styles.backing}>
      <Banner {...notice} message={isCompact || isLargeText ? undefined : notice.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { marginHorizontal: spacing.screen, borderRadius: radii.card, backgroundColor: colors.background },
  loading: { alignSelf: 'center' },
});
