import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CallBadges } from '@/components/call/CallBadges';
import { CallHeader } from '@/components/call/CallHeader';
import { CallNotice } from '@/components/call/CallNotice';
import { InviteSheet } from '@/components/call/InviteSheet';
import { LeaveCallAction } from '@/components/call/LeaveCallAction';
import { MemberGrid } from '@/components/call/MemberGrid';
import { TalkStage } from '@/components/call/TalkStage';
import { useCallLayout } from '@/components/call/useCallLayout';
import { CameraCallAction } from '@/components/camera/CameraCallAction';
import { DirectModeCard } from '@/components/direct/DirectModeCard';
import { DirectModeSheet } from '@/components/direct/DirectModeSheet';
import { MapCallAction } from '@/components/map/MapCallAction';
import { OutOfMinutesPrompt } from '@/components/plans/OutOfMinutesPrompt';
import { InfoCallAction } from '@/components/resorts/InfoCallAction';
import { FacePhotoSheet } from '@/components/staff/FacePhotoSheet';
import { GuideCallCard } from '@/components/staff/GuideCallCard';
import { Screen, ScrollRegion } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useGuideRole } from '@/hooks/useStaff';
import { spacing } from '@/theme';

/** A larger room is a guide's, far over Direct Mode's limit, and its members need the card's height. */
const MAX_MEMBER_COUNT_WITH_DIRECT_CARD = 5;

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
  const hasDirectCard = useCallState((state) => state.members.length <= MAX_MEMBER_COUNT_WITH_DIRECT_CARD);
  const hasGuideCard = useGuideRole() !== null;
  const { isDense, isNoticeInHeader } = useCallLayout();
  const [isInviteVisible, setIsInviteVisible] = useState(false);
  useCloseWhenCallEnds();

  if (!code) return null;

  // The talk button never scrolls, because a scroll view would cancel a hold. A second card scrolls with the members.
  const isDirectCardPinned = hasDirectCard && !hasGuideCard && !(isDense && isOutOfMinutes);
  const showInvite = () => setIsInviteVisible(true);

  return (
    <Screen
      scroll={false}
      contentStyle={styles.content}
      header={<CallHeader code={code} onInvite={showInvite} />}
      footer={
        <>
          <GuideCallCard />
          {isDirectCardPinned && <DirectModeCard />}
          <View style={styles.actions}>
            <MapCallAction />
            <CameraCallAction />
            <InfoCallAction />
            <LeaveCallAction />
          </View>
        </>
      }
    >
      <CallBadges />
      <ScrollRegion fill={isOutOfMinutes}>
        {isOutOfMinutes && isDense && <OutOfMinutesPrompt />}
        <MemberGrid onInvite={showInvite} />
        {isOutOfMinutes && !isDense && <OutOfMinutesPrompt />}
        {hasDirectCard && !isDirectCardPinned && <DirectModeCard />}
      </ScrollRegion>
      {!isNoticeInHeader && (
        <View style={styles.notice}>
          <CallNotice />
        </View>
      )}
      {!isOutOfMinutes && <TalkStage />}
      <InviteSheet code={code} visible={isInviteVisible} onClose={() => setIsInviteVisible(false)} />
      <DirectModeSheet />
      <FacePhotoSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
  notice: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', justifyContent: 'space-around', marginHorizontal: -spacing.sm },
});
