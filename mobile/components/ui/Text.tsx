import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { type ColorName, colors, type FontWeight, fontWeights, type TextVariant, textVariants } from '@/theme';

import { SystemFontContext, useFontScale } from './contexts';

interface TypographyOptions {
  variant?: TextVariant;
  weight?: FontWeight;
  /** Upper bound of the text size multiplier, for text inside a control of fixed size. */
  maxScale?: number;
  /** Figures and other Latin-only text: Mona Sans in every language. */
  numeric?: boolean;
  /** Digits of equal width with a slashed zero, for running timers and room codes. */
  tabular?: boolean;
}

export interface TextProps extends NativeTextProps, TypographyOptions {
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** Applies the user's text size itself, so the element must set `allowFontScaling={false}`. */
export function useTypography({ variant = 'body', weight, maxScale, numeric, tabular }: TypographyOptions): TextStyle {
  const base = textVariants[variant];
  const scale = Math.min(useFontScale(), base.maxScale, maxScale ?? Infinity);
  const usesSystemFont = use(SystemFontContext) && !numeric;
  const font = fontWeights[weight ?? base.weight];

  return {
    fontSize: base.size * scale,
    lineHeight: Math.round(base.lineHeight * scale),
    fontVariant: tabular ? ['tabular-nums'] : undefined,
    textTransform: variant === 'label' ? 'uppercase' : undefined,
    ...(usesSystemFont ? { fontWeight: font.systemWeight } : { fontFamily: font.family, letterSpacing: base.tracking }),
  };
}

export function Text({ variant, weight, maxScale, numeric, tabular, color, align, style, ...textProps }: TextProps) {
  const typography = useTypography({ variant, weight, maxScale, numeric, tabular });
  const colorName = color ?? (variant === 'label' ? 'textSecondary' : 'text');

  return (
    <NativeText
      allowFontScaling={false}
      style={[typography, { color: colors[colorName], textAlign: align }, style]}
      {...textProps}
    />
  );
}
