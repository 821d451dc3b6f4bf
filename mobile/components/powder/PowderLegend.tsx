import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { POWDER_BANDS } from '@/lib/powder/bands';
import { radii, spacing } from '@/theme';

export function PowderLegend() {
  const { t } = useTranslation('powder');

  return (
    <View accessible role="img" aria-label={t('legend')} style={styles.legend}>
      {POWDER_BANDS.map(({ minCm, color }, index) => {
        const nextBand = POWDER_BANDS.at(index + 1);
        return (
          <View key={minCm} style={styles.band}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="caption" weight="semibold" align="center" maxScale={1.3} numeric>
              {nextBand ? `${minCm}–${nextBand.minCm}` : t('depth', { snowCm: `${minCm}+` })}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  band: { flex: 1, gap: spacing.xs },
  swatch: { height: 10, borderRadius: radii.pill },
});
