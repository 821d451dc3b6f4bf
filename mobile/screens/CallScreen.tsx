import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CallBadges } from '@/components/call/CallBadges';
import { CallHeader } from '@/components/call/CallHeader';
import { CallNotice } from '@/components/call/CallNotice';
import { InviteSheet } from '@/components/call/InviteSheet';
import { LeaveCallAction } from '@/components/call/LeaveCallAction';
import { MemberGrid } from '@/components/call/MemberGrid';
import { TalkStage } from '@/components/call/TalkStage';
import { CameraCallAction } from '@/components/camera/CameraCallAction';
import { DirectModeCard } from '@/components/direct/DirectModeCard';
import { MapCallAction } from '@/components/map/MapCallAction';
import { OutOfMinutesPrompt } from '@/components/plans/OutOfMinutesPrompt';
import { InfoCallAction } from '@/components/resorts/InfoCallAction';
import { GuideCallCard } from '@/components/staff/GuideCallCard';
import { Screen, useIsCompactHeight, useIsLargeText } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { applyOpacity, colors, spacing } from '@/theme';

const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background] as const;

/** Removes this screen, and every screen opened from it, when the call ends. */
function useCloseWhenCallEnds(): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  const hasEnded = useCallState((state) => state.phase === 'idle');

  useEffect(() => {
    if (!hasEnded) return;
    navigation.dispatch((state) => {
      const routes = state.routes.slice(
        0,
        state.routes.findIndex((route) => route.key === key),
      );
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [hasEnded, key, navigation]);
}

export function CallScreen() {
  const code = useCallState((state) => state.room?.code);
  const isOutOfMinutes = useCallState((state) => state.suspensions.includes('outOfMinutes'));
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const [isInviteVisible, setIsInviteVisible] = useState(false);
  useCloseWhenCallEnds();

  if (!code) return null;

  // The talk button never scrolls, because a scroll view would cancel a hold. Where space is short, the cards do.
  const areCardsScrolling = isCompact || isLargeText || isOutOfMinutes;
  const showInvite = () => setIsInviteVisible(true);
  const cards = (
    <>
      <GuideCallCard />
      <DirectModeCard />
    </>
  );

  return (
    <Screen
      scroll={false}
      contentStyle={styles.content}
      header={<CallHeader code={code} onInvite={showInvite} />}
      footer={
        <>
          {!areCardsScrolling && cards}
          <View style={styles.actions}>
            <MapCallAction />
            <CameraCallAction />
            <InfoCallAction />
            <LeaveCallAction />
          </View>
        </>
      }
    >
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        style={!isOutOfMinutes && styles.fitContent}
        contentContainerStyle={styles.details}
      >
        <CallBadges />
        <MemberGrid onInvite={showInvite} />
        {isOutOfMinutes && <OutOfMinutesPrompt />}
        {areCardsScrolling && cards}
      </ScrollView>
      <View style={styles.notice}>
        <LinearGradient colors={FADE_COLORS} style={styles.fade} />
        <CallNotice />
      </View>
      {!isOutOfMinutes && <TalkStage />}
      <InviteSheet code={code} visible={isInviteVisible} onClose={() => setIsInviteVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
  fitContent: { flexGrow: 0 },
  details: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  notice: { paddingHorizontal: spacing.screen },
  // Softens the edge where the details scroll out of view.
  fade: { position: 'absolute', left: 0, right: 0, top: -spacing.lg, height: spacing.lg, pointerEvents: 'none' },
  actions: { flexDirection: 'row', justifyContent: 'space-around' },
});
