import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, useIsLargeText } from '@/components/ui';
import { getToneColorName, spacing, touchTargets } from '@/theme';

import { useCallLayout } from './useCallLayout';
import type { Notice } from './useCallNotice';

/** A banner that fits between the header's buttons. */
export function HeaderNotice({ icon, tone, title, message }: Notice) {
  const { maxTextScale } = useCallLayout();
  const isLargeText = useIsLargeText();
  const colorName = getToneColorName(tone);

  return (
    <Card tone={tone} role="status" style={styles.banner}>
      <View aria-live="polite" style={styles.titleLine}>
        <Icon name={icon} size={14} color={colorName} />
        <Text
          variant="caption"
          weight="bold"
          color={tone === 'neutral' ? 'text' : colorName}
          maxScale={maxTextScale}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {message && !isLargeText && (
        <Text variant="footnote" color="textSecondary" align="center" maxScale={1}>
          {message}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    maxWidth: '100%',
    minHeight: touchTargets.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  titleLine: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
