import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, type IconName, SpringPressable, Text, useIsLargeText } from '@/components/ui';
import { getToneColorName, spacing, type Tone, touchTargets } from '@/theme';

import { useCallLayout } from './useCallLayout';

interface CallCardProps {
  icon: IconName;
  /** Colours the icon. A warning also tints the card. */
  tone: Tone;
  title: string;
  subtitle: string;
  /** A control of its own, in place of the chevron. */
  trailing?: ReactNode;
  onPress(): void;
}

/** A card of two lines for the Call screen. Its height is fixed, so that the talk button above it never moves. */
export function CallCard({ icon, tone, title, subtitle, trailing, onPress }: CallCardProps) {
  const { isDense, maxTextScale } = useCallLayout();
  const isLargeText = useIsLargeText();
  const lineProps = { maxScale: maxTextScale, numberOfLines: 1 };

  return (
    <Card tone={tone === 'warning' ? tone : 'neutral'} style={[styles.card, isDense && styles.denseCard]}>
      <SpringPressable pressedScale={0.985} style={[styles.summary, isDense && styles.denseSummary]} onPress={onPress}>
        {!isLargeText && <Icon name={icon} size={isDense ? 18 : 22} color={getToneColorName(tone)} />}
        <View style={styles.text}>
          <Text variant={isDense ? 'caption' : 'body'} weight="semibold" {...lineProps}>
            {title}
          </Text>
          <Text variant={isDense ? 'footnote' : 'caption'} color="textSecondary" {...lineProps}>
            {subtitle}
          </Text>
        </View>
        {!trailing && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </SpringPressable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 0 },
  denseCard: { paddingHorizontal: spacing.md },
  summary: {
    flex: 1,
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  denseSummary: { gap: spacing.sm, paddingVertical: spacing.xs },
  text: { flex: 1 },
});
