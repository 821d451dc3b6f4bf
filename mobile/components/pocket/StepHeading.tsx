import { StyleSheet, View } from 'react-native';

import { Text, useIsCompactHeight } from '@/components/ui';
import { spacing } from '@/theme';

export function StepHeading({ title, message }: { title: string; message: string }) {
  const isCompact = useIsCompactHeight();

  return (
    <View aria-live="polite" style={styles.heading}>
      <Text role="heading" variant={isCompact ? 'subheadline' : 'headline'} align="center" maxScale={1.45}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" maxScale={isCompact ? 1.6 : undefined}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingVertical: spacing.md },
});
