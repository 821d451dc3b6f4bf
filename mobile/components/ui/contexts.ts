import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** Overrides the system text size for a subtree. */
export const FontScaleContext = createContext<number | null>(null);

/** Japanese text uses the system font, since Mona Sans does not cover it, and wraps by phrase. */
export const IsJapaneseContext = createContext(false);

/** Plays the haptic tap of a press. */
export const PressFeedbackContext = createContext<(() => void) | null>(null);

const LARGE_TEXT_MIN_SCALE = 1.35;
const COMPACT_MAX_HEIGHT = 700;

export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return use(FontScaleContext) ?? fontScale;
}

/** True when text is large enough that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_MIN_SCALE;
}

export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_MAX_HEIGHT;
}

/** True for large text on a short screen, where decoration would push the main action out of view. */
export function useIsSpaceLimited(): boolean {
  const isLargeText = useIsLargeText();
  const isCompactHeight = useIsCompactHeight();
  return isLargeText && isCompactHeight;
}
