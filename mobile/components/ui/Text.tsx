import { use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { containsJapanese, joinPhraseCharacters } from '@/lib/japanesePhrases';
import { type ColorName, colors, type FontWeight, fontWeights, type TextVariant, textVariants } from '@/theme';

import { IsJapaneseContext, useFontScale } from './contexts';

interface TypographyOptions {
  variant?: TextVariant;
  weight?: FontWeight;
  /** Upper bound of the text size multiplier, for text inside a control of fixed size. */
  maxScale?: number;
  /** Figures and other Latin-only text: Mona Sans in every language. */
  numeric?: boolean;
  /** Digits of equal width with a slashed zero, for running timers and room codes. */
  tabular?: boolean;
  /** The text to set, whose script chooses the font. Without it, the app's language does. */
  content?: string;
}

export interface TextProps extends NativeTextProps, Omit<TypographyOptions, 'content'> {
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** Applies the user's text size itself, so the element must set `allowFontScaling={false}`. */
export function useTypography({
  variant = 'body',
  weight,
  maxScale,
  numeric,
  tabular,
  content,
}: TypographyOptions): TextStyle {
  const base = textVariants[variant];
  const scale = Math.min(useFontScale(), base.maxScale, maxScale ?? Infinity);
  const isAppJapanese = use(IsJapaneseContext);
  const usesSystemFont = !numeric && (content === undefined ? isAppJapanese : containsJapanese(content));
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
  const content = typeof textProps.children === 'string' ? textProps.children : undefined;
  const typography = useTypography({ variant, weight, maxScale, numeric, tabular, content });
  const colorName = color ?? (variant === 'label' ? 'textSecondary' : 'text');
  // Word joiners must reach neither the clipboard nor a screen reader, whose voice could pause at them.
  const wrapsByPhrase = use(IsJapaneseContext) && content !== undefined && !textProps.selectable;

  return (
    <NativeText
      allowFontScaling={false}
      aria-label={wrapsByPhrase ? content : undefined}
      style={[styles.text, typography, { color: colors[colorName], textAlign: align }, style]}
      {...textProps}
    >
      {wrapsByPhrase ? joinPhraseCharacters(content) : textProps.children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // A word or phrase that is wider than its parent breaks instead of overflowing.
  text: { minWidth: 0, maxWidth: '100%' },
});
