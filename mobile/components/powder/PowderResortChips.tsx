import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SpringPressable, Text, useFontScale } from '@/components/ui';
import { POWDER_RESORT_IDS, type PowderResortId } from '@/lib/powder/resorts';
import { getResort } from '@/lib/resortCatalog';
import { colors, radii, spacing, touchTargets } from '@/theme';

/** The window width that the chips need with "Trial" beside the name, at a text scale of 1. */
const INLINE_LAYOUT_MIN_WIDTH = 370;

interface PowderResortChipsProps {
  value: PowderResortId;
  onChange(resortId: PowderResortId): void;
}

export function PowderResortChips({ value, onChange }: PowderResortChipsProps) {
  const { t } = useTranslation('powder');
  const isStacked = useWindowDimensions().width < INLINE_LAYOUT_MIN_WIDTH * useFontScale();

  return (
    <View role="radiogroup" aria-label={t('resortPicker')} style={styles.chips}>
      {POWDER_RESORT_IDS.map((resortId) => (
        <SpringPressable
          key={resortId}
          role="radio"
          aria-checked={resortId === value}
          style={[styles.chip, isStacked ? styles.stacked : styles.inline, resortId === value && styles.selected]}
          onPress={() => onChange(resortId)}
        >
          <Text weight="semibold" color={resortId === value ? 'primary' : 'text'} maxScale={1.25}>
            {t(`resorts.${resortId}`)}
          </Text>
          {getResort(resortId).powderTrial && (
            <Text variant="label" color="warning" maxScale={1.1} style={styles.trial}>
              {t('trial')}
            </Text>
          )}
        </SpringPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.screen },
  chip: {
    minHeight: touchTargets.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  inline: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.sm },
  stacked: { flex: 1, paddingVertical: spacing.xs, borderRadius: radii.card },
  selected: { borderColor: colors.primary },
  trial: { letterSpacing: 0.3 },
});
