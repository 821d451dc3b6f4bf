import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { spacing } from '@/theme';

const FACTS = [
  { key: 'what', icon: 'shield-checkmark-outline' },
  { key: 'when', icon: 'map-outline' },
  { key: 'optional', icon: 'toggle-outline' },
] as const;

/** What the user agrees to. Every screen that turns location sending on shows it. */
export function LocationSendingFacts() {
  const { t } = useTranslation('resorts');

  return (
    <View style={styles.facts}>
      {FACTS.map(({ key, icon }) => (
        <View key={key} style={styles.fact}>
          <Icon name={icon} size={20} color="primary" />
          <Text variant="caption" maxScale={1.6} style={styles.text}>
            {t(`sending.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md, marginVertical: spacing.xs },
  fact: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, paddingTop: 1 },
});
