import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { radii, spacing } from '@/theme';

const NAME_WIDTHS = ['45%', '55%', '38%', '50%', '42%'] as const;

export function ResortSkeleton() {
  const { t } = useTranslation('common');

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      <View style={styles.row}>
        <Skeleton width="22%" height={64} />
        <Skeleton width="20%" height={64} />
        <Skeleton width="20%" height={64} />
        <Skeleton width={56} height={56} radius={radii.pill} />
      </View>
      <Skeleton height={72} radius={radii.card} />
      {NAME_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width={width} height={36} />
          <Skeleton width={76} height={32} radius={radii.pill} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
