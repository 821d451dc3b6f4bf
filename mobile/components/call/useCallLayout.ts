import { useWindowDimensions } from 'react-native';

import { useIsCompactHeight, useIsLargeText } from '@/components/ui';

/** The least window height that holds full-size badges, tiles and a notice above a 200-point talk button. */
const MIN_SPACIOUS_HEIGHT = 790;

interface CallLayout {
  /** Everything around the talk button takes its smallest form, so that the button keeps its size. */
  isDense: boolean;
  /** Upper bound of the text size multiplier around the talk button. */
  maxTextScale: number;
}

export function useCallLayout(): CallLayout {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactHeight();

  return { isDense: isLargeText || height < MIN_SPACIOUS_HEIGHT, maxTextScale: isCompact ? 1.2 : 1.5 };
}
