import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity, getToneColor, getToneColorName, radii, spacing, type Tone, touchTargets } from '@/theme';

import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the badge a button with a full-size touch target. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A status as an icon and a word in a tinted pill. */
export function Badge({ label, icon, tone = 'neutral', onPress, 'aria-label': ariaLabel, style }: BadgeProps) {
  const colorName = getToneColorName(tone);
  const pill = (
    <View style={[styles.pill, { backgroundColor: applyOpacity(getToneColor(tone), 0.14) }, !onPress && style]}>
      {icon && <Icon name={icon} size={14} color={colorName} />}
      <Text variant="caption" weight="semibold" color={colorName} maxScale={1.4} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) return pill;
  return (
    <SpringPressable aria-label={ariaLabel ?? label} onPress={onPress} style={[styles.touchTarget, style]}>
      {pill}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 32,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  touchTarget: { minHeight: touchTargets.minimum, justifyContent: 'center' },
});
