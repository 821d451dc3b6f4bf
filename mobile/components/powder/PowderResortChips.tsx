import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { POWDER_RESORT_IDS, type PowderResortId } from '@/lib/powder/resorts';
import { getResort } from '@/lib/resortCatalog';
import { spacing } from '@/theme';

interface PowderResortChipsProps {
  value: PowderResortId;
  onChange(resortId: PowderResortId): void;
}

export function PowderResortChips({ value, onChange }: PowderResortChipsProps) {
  const { t } = useTranslation('powder');
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (value === POWDER_RESORT_IDS.at(-1)) scrollRef.current?.scrollToEnd();
    if (value === POWDER_RESORT_IDS[0]) scrollRef.current?.scrollTo({ x: 0 });
  }, [value]);

  return (
    <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={t('resortPicker')} style={styles.chips}>
        {POWDER_RESORT_IDS.map((resortId) => (
          <Chip
            key={resortId}
            label={t(`resorts.${resortId}`)}
            tag={getResort(resortId).powderTrial ? t('trial') : undefined}
            selected={resortId === value}
            onPress={() => onChange(resortId)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.screen },
});
