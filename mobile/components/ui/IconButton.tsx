import { StyleSheet } from 'react-native';

import { applyOpacity, type ColorName, colors, radii, touchTargets } from '@/theme';

import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

const VARIANTS = {
  surface: { foreground: 'text', backgroundColor: colors.surfaceRaised },
  tinted: { foreground: 'primary', backgroundColor: applyOpacity(colors.primary, 0.14) },
  overlay: { foreground: 'text', backgroundColor: colors.scrim },
  plain: { foreground: 'textSecondary', backgroundColor: 'transparent' },
} satisfies Record<string, { foreground: ColorName; backgroundColor: string }>;

interface IconButtonProps extends Omit<SpringPressableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  size = touchTargets.minimum,
  style,
  ...pressableProps
}: IconButtonProps) {
  const { foreground, backgroundColor } = VARIANTS[variant];

  return (
    <SpringPressable
      aria-label={label}
      pressedScale={0.9}
      style={[styles.button, { width: size, height: size, backgroundColor }, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={foreground} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
