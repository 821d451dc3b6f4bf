import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { applyOpacity, colors, spacing } from '@/theme';

import { Icon } from './Icon';

const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background] as const;
const BOTTOM_PADDING = spacing.md;

interface ScrollRegionProps {
  /** Takes all the free height. Otherwise it is as tall as its content, and shrinks first when space is short. */
  fill: boolean;
  children: ReactNode;
}

/** Scrolls above controls that stay in place. A chevron shows that more is below. */
export function ScrollRegion({ fill, children }: ScrollRegionProps) {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasHiddenContent = contentHeight - viewportHeight > BOTTOM_PADDING;

  return (
    <View style={[styles.region, fill && styles.filled]}>
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
        scrollEventThrottle={100}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > BOTTOM_PADDING)}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      {hasHiddenContent && !isScrolled && (
        <LinearGradient colors={FADE_COLORS} locations={[0, 0.6]} style={styles.fade}>
          <Icon name="chevron-down" size={16} color="textSecondary" />
        </LinearGradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: { flexShrink: 1 },
  filled: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: BOTTOM_PADDING,
  },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
