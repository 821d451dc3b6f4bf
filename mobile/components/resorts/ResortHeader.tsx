import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, SpringPressable, Text } from '@/components/ui';
import { useSelectedResort } from '@/hooks/useSelectedResort';
import { localizeName } from '@/lib/resortCatalog';
import { useRuntime } from '@/runtime/RuntimeContext';
import { spacing, touchTargets } from '@/theme';

import { ResortPickerSheet } from './ResortPickerSheet';

/** Keeps the longest Japanese name on one line at a width of 320 points. */
const NAME_MAX_SCALE = 1.15;

/** The selected resort's name, which opens the picker. */
export function ResortHeader({ placement }: { placement: 'screen' | 'sheet' }) {
  const { t, i18n } = useTranslation('resorts');
  const mode = useStore(useRuntime().resorts.selection, (selection) => selection.mode);
  const name = localizeName(useSelectedResort().name, i18n.language);
  const label = t(`header.${mode}`);
  // The Japanese names are too wide for one line at title size.
  const nameVariant = placement === 'sheet' || i18n.language === 'ja' ? 'headline' : 'title';
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SpringPressable
        aria-label={t('header.change', { label, name })}
        pressedScale={0.98}
        style={styles.button}
        onPress={() => setIsPickerOpen(true)}
      >
        {placement === 'screen' && (
          <View style={styles.line}>
            {mode === 'nearest' && <Icon name="navigate" size={12} color="textSecondary" />}
            <Text variant="label" maxScale={1.4}>
              {label}
            </Text>
          </View>
        )}
        <View style={styles.line}>
          <Text variant={nameVariant} maxScale={NAME_MAX_SCALE} style={styles.name}>
            {name}
          </Text>
          <Icon name="chevron-down" size={20} color="textSecondary" />
        </View>
      </SpringPressable>
      <ResortPickerSheet visible={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: touchTargets.minimum, justifyContent: 'flex-end' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.xxs },
  name: { flexShrink: 1 },
});
