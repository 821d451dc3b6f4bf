import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { radii, spacing, touchTargets } from '@/theme';

/** The outline of a heading, a field and a button, at the bottom of the free height. */
export function FormSkeleton() {
  const { t } = useTranslation('common');

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.form}>
      <Skeleton width="65%" height={36} />
      <Skeleton width="30%" height={16} />
      <Skeleton height={touchTargets.primary} radius={radii.field} />
      <Skeleton height={touchTargets.primary} radius={radii.pill} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md },
  button: { marginTop: spacing.xl },
});
