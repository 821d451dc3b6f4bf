import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getToneColorName, spacing, type Tone, touchTargets } from '@/theme';

import { Card } from './Card';
import { useIsLargeText } from './contexts';
import type { Action } from './EmptyState';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Makes the whole banner a button. */
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice. The message follows the title on one line where both fit. */
export function Banner({ icon, title, message, tone = 'warning', action, style }: BannerProps) {
  const colorName = getToneColorName(tone);
  const isLargeText = useIsLargeText();

  return (
    <Card tone={tone} role={action ? 'button' : 'status'} onPress={action?.onPress} style={[styles.banner, style]}>
      <Icon name={icon} size={20} color={colorName} />
      <View aria-live="polite" style={styles.text}>
        <Text weight="bold" color={tone === 'neutral' ? 'text' : colorName} maxScale={1.5} style={styles.line}>
          {title}
        </Text>
        {message && (
          <Text variant="caption" color="textSecondary" maxScale={1.5} style={styles.line}>
            {message}
          </Text>
        )}
        {action && (
          <Text variant="caption" weight="bold" color="primary" maxScale={1.5} style={styles.line}>
            {action.label}
          </Text>
        )}
      </View>
      {action && !isLargeText && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  line: { flexShrink: 1 },
});
