import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui';
import type { PowderView } from '@/hooks/usePowderView';
import { colors, radii, spacing } from '@/theme';

/** Says why the map on screen may be out of date. */
export function PowderNotice({ view: { layer, failure, isStale, observedTime } }: { view: PowderView }) {
  const { t } = useTranslation('powder');
  if (!layer || (!failure && !isStale)) return null;

  return (
    <View style={styles.backing}>
      <Banner
        icon={failure ? 'cloud-offline-outline' : 'time-outline'}
        title={t(failure ? `saved.${failure}` : 'stale.title')}
        message={t(failure ? 'saved.message' : 'stale.message', { time: observedTime })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { marginHorizontal: spacing.screen, borderRadius: radii.card, backgroundColor: colors.background },
});
