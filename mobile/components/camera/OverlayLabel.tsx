import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

/** A short message that stays readable over a picture of snow. */
export function OverlayLabel({ text }: { text: string }) {
  return (
    <View style={styles.label}>
      <Text variant="caption" weight="semibold" align="center" maxScale={1.3}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
});
