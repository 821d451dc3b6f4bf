import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';

import { applyOpacity, colors, spacing } from '@/theme';

import { Icon } from './Icon';

const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background] as const;
/** An overflow of this many points or fewer hides only the content's bottom padding. */
const OVERFLOW_TOLERANCE = spacing.md;

/** `isHintVisible` is true while the scroll view that has `scrollViewProps` is at its top and its content overflows. */
export function useScrollHint() {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollViewProps = {
    scrollEventThrottle: 100,
    onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > OVERFLOW_TOLERANCE),
    onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
  } satisfies ScrollViewProps;

  return { scrollViewProps, isHintVisible: contentHeight - viewportHeight > OVERFLOW_TOLERANCE && !isScrolled };
}

/** A fade and a chevron over the bottom edge of the parent view. */
export function ScrollHint() {
  return (
    <LinearGradient colors={FADE_COLORS} locations={[0, 0.55]} style={styles.fade}>
      <Icon name="chevron-down" size={16} color="textSecondary" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
