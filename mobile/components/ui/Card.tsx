import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, getToneColor, radii, spacing, type Tone } from '@/theme';

import { SpringPressable, type SpringPressableProps } from './SpringPressable';

interface CardProps extends SpringPressableProps {
  tone?: Tone;
  selected?: boolean;
}

/** A translucent container; it is a button when `onPress` is given. */
export function Card({ tone = 'neutral', selected = false, style, children, ...pressableProps }: CardProps) {
  const toneColor = getToneColor(tone);
  const cardStyle = [
    styles.card,
    tone !== 'neutral' && { backgroundColor: applyOpacity(toneColor, 0.1), borderColor: applyOpacity(toneColor, 0.45) },
    selected && styles.selected,
    style,
  ];

  if (!pressableProps.onPress) {
    return (
      <View style={cardStyle} role={pressableProps.role} testID={pressableProps.testID}>
        {children}
      </View>
    );
  }
  return (
    <SpringPressable pressedScale={0.98} style={cardStyle} {...pressableProps}>
      {children}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary, 0.08) },
});
