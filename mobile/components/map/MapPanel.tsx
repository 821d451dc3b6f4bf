import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { BottomPanel, SpringPressable, Text } from '@/components/ui';
import { colors, radii, spacing, touchTargets } from '@/theme';

const HANDLE_HEIGHT = 24;
const SWIPE_DISTANCE = 12;

interface MapPanelProps {
  /** Shown in place of the list while the panel is collapsed. */
  summary: string;
  /** The share of the window that the list may take; a partly visible row shows that it scrolls. */
  maxListHeightRatio: number;
  footer: ReactNode;
  children: ReactNode;
}

/** The sheet under the map. It takes its height from the map, so it never covers the attribution. */
export function MapPanel({ summary, maxListHeightRatio, footer, children }: MapPanelProps) {
  const { t } = useTranslation('location');
  const [isExpanded, setIsExpanded] = useState(true);
  const maxHeight = useWindowDimensions().height * maxListHeightRatio;
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationY }) => setIsExpanded(translationY < 0));

  return (
    <BottomPanel style={styles.panel}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <SpringPressable
            aria-label={isExpanded ? t('map.collapse') : undefined}
            aria-expanded={isExpanded}
            hitSlop={(touchTargets.minimum - HANDLE_HEIGHT) / 2}
            style={styles.handleButton}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <View style={styles.handle} />
            {!isExpanded && (
              <Text variant="caption" color="textSecondary" maxScale={1.3} style={styles.summary}>
                {summary}
              </Text>
            )}
          </SpringPressable>
        </View>
      </GestureDetector>
      {isExpanded && (
        <ScrollView indicatorStyle="white" style={[styles.list, { maxHeight }]} contentContainerStyle={styles.rows}>
          {children}
        </ScrollView>
      )}
      {footer}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: 0 },
  handleButton: { minHeight: HANDLE_HEIGHT, alignItems: 'center', paddingTop: 10 },
  handle: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  summary: { paddingVertical: spacing.sm },
  // The list reaches the panel's edges, so that it does not clip a talking ring.
  list: { flexGrow: 0, marginHorizontal: -spacing.screen, marginBottom: spacing.sm },
  rows: { paddingHorizontal: spacing.screen },
});
