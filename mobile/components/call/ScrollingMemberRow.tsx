import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { CallMember } from '@/call/types';
import { useCallState } from '@/hooks/useCall';

interface ScrollingMemberRowProps {
  /** In the order of their tiles in `children`. */
  members: CallMember[];
  tileWidth: number;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls sideways, and centres the tile of a friend who starts talking. */
export function ScrollingMemberRow({ members, tileWidth, contentStyle, children }: ScrollingMemberRowProps) {
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const talkerIndex = useCallState(({ talkingParticipantIds }) =>
    members.findIndex(({ isSelf, participantId }) => !isSelf && talkingParticipantIds.includes(participantId)),
  );

  useEffect(() => {
    if (talkerIndex === -1) return;
    const x = Math.max(0, (talkerIndex + 0.5) * tileWidth - windowWidth / 2);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [talkerIndex, tileWidth, windowWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      alwaysBounceHorizontal={false}
      indicatorStyle="white"
      contentContainerStyle={contentStyle}
    >
      {children}
    </ScrollView>
  );
}
