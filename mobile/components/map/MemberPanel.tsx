import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TalkControl } from '@/components/call/TalkControl';
import { BottomPanel, ListRow, SpringPressable, Text } from '@/components/ui';
import type { MemberLocation } from '@/location/memberLocations';
import { colors, radii, spacing, touchTargets } from '@/theme';

import { MemberLocationRow } from './MemberLocationRow';

/** The share of the window that the list may take; a partly visible row shows that it scrolls. */
const MAX_LIST_HEIGHT_RATIO = 0.255;
const HANDLE_HEIGHT = 24;
const SWIPE_DISTANCE = 12;

interface MemberPanelProps {
  /** The other members. */
  locations: MemberLocation[];
  onMemberPress(participantId: string): void;
}

/** The sheet under the map. It takes its height from the map, so it never covers the attribution. */
export function MemberPanel({ locations, onMemberPress }: MemberPanelProps) {
  const { t } = useTranslation('location');
  const [isExpanded, setIsExpanded] = useState(true);
  const maxHeight = useWindowDimensions().height * MAX_LIST_HEIGHT_RATIO;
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
                {locations.length === 0 ? t('alone.title') : t('map.memberCount', { count: locations.length })}
              </Text>
            )}
          </SpringPressable>
        </View>
      </GestureDetector>
      {isExpanded && (
        <ScrollView indicatorStyle="white" style={[styles.list, { maxHeight }]} contentContainerStyle={styles.rows}>
          {locations.length === 0 && (
            <ListRow icon="people-outline" title={t('alone.title')} subtitle={t('alone.message')} divider={false} />
          )}
          {locations.map((location, index) => (
            <MemberLocationRow
              key={location.member.participantId}
              location={location}
              divider={index < locations.length - 1}
              onPress={() => onMemberPress(location.member.participantId)}
            />
          ))}
        </ScrollView>
      )}
      <TalkControl variant="pill" />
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
