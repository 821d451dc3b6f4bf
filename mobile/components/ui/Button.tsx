import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { applyOpacity, type ColorName, colors, radii, spacing, touchTargets } from '@/theme';

import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { foreground: 'onAccent', surface: { backgroundColor: colors.primary } },
  transmitting: { foreground: 'onAccent', surface: { backgroundColor: colors.transmitting } },
  secondary: { foreground: 'text', surface: { backgroundColor: colors.control, borderColor: colors.border } },
  tinted: { foreground: 'primary', surface: { backgroundColor: applyOpacity(colors.primary, 0.14) } },
  destructive: {
    foreground: 'error',
    surface: { backgroundColor: applyOpacity(colors.error, 0.14), borderColor: applyOpacity(colors.error, 0.45) },
  },
  plain: { foreground: 'primary', surface: { minHeight: touchTargets.minimum } },
} satisfies Record<string, { foreground: ColorName; surface: ViewStyle }>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps extends Omit<SpringPressableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  // Dark text on a dimmed accent would be unreadable.
  const { foreground, surface } = VARIANTS[disabled && variant === 'primary' ? 'secondary' : variant];
  const isSmall = size === 'small';

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, isSmall && styles.small, surface, style]}
      {...pressableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !loading && <Icon name={icon} size={isSmall ? 18 : 22} color={foreground} />}
      <Text
        variant={isSmall ? 'body' : 'bodyLarge'}
        weight={foreground === 'onAccent' ? 'bold' : 'semibold'}
        color={foreground}
        align="center"
        maxScale={1.5}
        selectable={false}
        style={styles.label}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTargets.primary,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { minHeight: touchTargets.minimum },
  label: { flexShrink: 1 },
});
