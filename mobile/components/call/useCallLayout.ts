import { useWindowDimensions } from 'react-native';

import { useIsCompactHeight, useIsLargeText } from '@/components/ui';

/** The least window height that holds full-size badges, tiles and a notice above a 200-point talk button. */
const MIN_SPACIOUS_HEIGHT = 790;
/** The least window height that holds a banner as well as the dense layout. */
const MIN_HEIGHT_FOR_BANNER = 640;

interface CallLayout {
  /** Everything around the talk button takes its smallest form, so that the button keeps its size. */
  isDense: boolean;
  /** A notice replaces the room code and the timer. */
  isNoticeInHeader: boolean;
  /** Upper bound of the text size multiplier around the talk button. */
  maxTextScale: number;
}

export function useCallLayout(): CallLayout {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactHeight();

  return {
    isDense: isLargeText || height < MIN_SPACIOUS_HEIGHT,
    isNoticeInHeader: height < MIN_HEIGHT_FOR_BANNER,
    maxTextScale: isCompact ? 1.2 : 1.4,
  };
}
