import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ScrollHint, useScrollHint } from './ScrollHint';

interface ScrollRegionProps {
  /** Takes all the free height. Otherwise it is as tall as its content, and shrinks first when space is short. */
  fill: boolean;
  children: ReactNode;
}

/** Scrolls above controls that stay in place. A chevron shows that more is below. */
export function ScrollRegion({ fill, children }: ScrollRegionProps) {
  const { scrollViewProps, isHintVisible } = useScrollHint();

  return (
    <View style={[styles.region, fill && styles.filled]}>
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
        {...scrollViewProps}
      >
        {children}
      </ScrollView>
      {isHintVisible && <ScrollHint />}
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
    paddingBottom: spacing.md,
  },
});
