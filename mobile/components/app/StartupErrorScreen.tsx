import { StyleSheet } from 'react-native';

import { EmptyState, Screen, Text } from '@/components/ui';
import { common as en } from '@/locales/en/common';
import { common as ja } from '@/locales/ja/common';
import { spacing } from '@/theme';

/** Shown in both languages, because the language setting is among what failed to load. */
export function StartupErrorScreen() {
  return (
    <Screen>
      <EmptyState icon="warning-outline" tone="warning" {...en.startupError}>
        <Text variant="subheadline" align="center" style={styles.secondTitle}>
          {ja.startupError.title}
        </Text>
        <Text color="textSecondary" align="center">
          {ja.startupError.message}
        </Text>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  secondTitle: { marginTop: spacing.xl },
});
