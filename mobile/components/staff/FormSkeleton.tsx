import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { radii, spacing, touchTargets } from '@/theme';

const ORB_SIZE = 140;

/** The outline of a sign-in form: its orb, heading, field and button. */
export function FormSkeleton() {
  const { t } = useTranslation('common');

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.form}>
      <View style={styles.orb}>
        <Skeleton width={ORB_SIZE} height={ORB_SIZE} radius={radii.pill} />
      </View>
      <Skeleton width="65%" height={36} />
      <Skeleton width="30%" height={16} />
      <Skeleton height={touchTargets.primary} radius={radii.field} />
      <Skeleton height={touchTargets.primary} radius={radii.pill} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: spacing.md },
  orb: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  button: { marginTop: spacing.xl },
});
