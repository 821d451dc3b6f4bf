import { StyleSheet, View } from 'react-native';

import { Text, useIsCompactHeight } from '@/components/ui';
import { spacing } from '@/theme';

export function StaffHeading({ title, subtitle }: { title: string; subtitle?: string }) {
  const isCompact = useIsCompactHeight();

  return (
    <View style={styles.heading}>
      <Text role="heading" variant={isCompact ? 'headline' : 'title'} maxScale={1.25}>
        {title}
      </Text>
      {subtitle && (
        <Text color="textSecondary" maxScale={1.3}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, marginBottom: spacing.xs },
});
