import { StyleSheet, View } from 'react-native';

import {
  Icon,
  type IconName,
  SpringPressable,
  type SpringPressableProps,
  Text,
  useIsCompactHeight,
} from '@/components/ui';
import { applyOpacity, colors, getToneColor, radii, spacing, type Tone, touchTargets } from '@/theme';

interface CallActionButtonProps extends Omit<SpringPressableProps, 'children'> {
  icon: IconName;
  label: string;
  /** Degrees clockwise. */
  iconRotation?: number;
  tone?: Tone;
  /** For a button drawn over a map or the camera. */
  overlay?: boolean;
}

export function CallActionButton({
  icon,
  label,
  iconRotation = 0,
  tone = 'neutral',
  overlay = false,
  style,
  ...pressableProps
}: CallActionButtonProps) {
  const toneColor = getToneColor(tone);
  const isCompact = useIsCompactHeight();

  return (
    <SpringPressable
      aria-label={label}
      pressedScale={0.92}
      style={[styles.button, isCompact && styles.compact, style]}
      {...pressableProps}
    >
      <View
        style={[
          styles.circle,
          tone !== 'neutral' && {
            backgroundColor: applyOpacity(toneColor, 0.14),
            borderColor: applyOpacity(toneColor, 0.5),
          },
          overlay && styles.overlay,
        ]}
      >
        <Icon
          name={icon}
          size={26}
          color={tone === 'neutral' ? 'text' : tone}
          style={{ transform: [{ rotate: `${iconRotation}deg` }] }}
        />
      </View>
      <Text
        variant={isCompact ? 'footnote' : 'caption'}
        weight="semibold"
        align="center"
        maxScale={isCompact ? 1.15 : 1.25}
        selectable={false}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: touchTargets.callControl, maxWidth: 100, alignItems: 'center', gap: 6 },
  compact: { gap: spacing.xxs },
  circle: {
    width: touchTargets.callControl,
    height: touchTargets.callControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  overlay: { backgroundColor: colors.scrim },
});
