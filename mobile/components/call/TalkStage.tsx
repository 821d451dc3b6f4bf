import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Orb, SpringPressable } from '@/components/ui';
import { useCallActions, useCallState } from '@/hooks/useCall';
import { useTalkControl } from '@/hooks/useTalkControl';
import { radii, spacing } from '@/theme';

import { CallActionButton } from './CallActionButton';
import { MAX_TILE_COUNT_IN_ONE_ROW } from './MemberGrid';
import { useCallLayout } from './useCallLayout';
import { useMicrophoneLevel } from './useMicrophoneLevel';

const ORB_SIZES = { minimum: 184, preferred: 200, maximum: 232 } as const;
/** The height that each ring adds to the orb, above and below together. */
const RING_HEIGHT = 26;
const MAX_RING_COUNT = 3;
/** The width that "Mute all" and the margins take beside the orb. */
const SIDE_BUTTON_WIDTH = 132;

/** The orb gets its preferred size before its rings get any room, and grows further once two rings fit. */
function getOrbSize(stageHeight: number, maxSize: number): number {
  const sizeWithoutRings = Math.min(ORB_SIZES.preferred, stageHeight);
  return Math.round(Math.min(maxSize, Math.max(sizeWithoutRings, stageHeight - 2 * RING_HEIGHT)));
}

/** The Call screen's large talk or mute button, with "Mute all" next to it when earphones are in. */
export function TalkStage() {
  const { t } = useTranslation('call');
  const call = useCallActions();
  const { isDense } = useCallLayout();
  const hasSeveralMemberRows = useCallState((state) => state.members.length > MAX_TILE_COUNT_IN_ONE_ROW);
  const windowWidth = useWindowDimensions().width;
  const { mode, label, icon, tone, gesture, pressableProps } = useTalkControl();
  const isSpeaking = useCallState(({ talkingParticipantIds, ownParticipantId }) =>
    talkingParticipantIds.some((participantId) => participantId === ownParticipantId),
  );
  const isTransmitting = mode === 'talking' || mode === 'open';
  const level = useMicrophoneLevel(isTransmitting);
  const [stageHeight, setStageHeight] = useState<number>(ORB_SIZES.preferred);

  const canMuteAll = mode === 'open' || mode === 'muted';
  const isMuteAllBesideOrb = isDense || hasSeveralMemberRows;
  const maxOrbSize = canMuteAll ? Math.min(ORB_SIZES.preferred, windowWidth - SIDE_BUTTON_WIDTH) : ORB_SIZES.maximum;
  const orbSize = getOrbSize(stageHeight, maxOrbSize);
  const fittingRingCount = Math.floor((stageHeight - orbSize) / RING_HEIGHT);
  // A live microphone shows its level with one more ring, which reaches into the padding of the stage's neighbours.
  const ringCounts: Partial<Record<typeof mode, number>> = {
    ready: Math.min(1, fittingRingCount),
    open: 1,
    talking: Math.min(MAX_RING_COUNT, fittingRingCount + 1),
  };
  const muteAllProps = {
    icon: 'volume-mute-outline',
    label: t('talk.muteAll'),
    haptic: false,
    onPress: () => call.muteAll(),
  } as const;

  return (
    <>
      <View
        style={[styles.stage, { minHeight: isDense ? ORB_SIZES.minimum : ORB_SIZES.preferred }]}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that is covered by another one can report an empty layout.
          if (layout.height > 0) setStageHeight(layout.height);
        }}
      >
        <View style={styles.controls}>
          <SpringPressable key={gesture} style={styles.orbButton} {...pressableProps}>
            <Orb
              size={orbSize}
              icon={icon}
              label={label}
              tone={mode === 'open' && isSpeaking ? 'transmitting' : tone}
              ringCount={ringCounts[mode] ?? 0}
              level={level}
            />
          </SpringPressable>
          {canMuteAll && isMuteAllBesideOrb && <CallActionButton {...muteAllProps} />}
        </View>
      </View>
      {canMuteAll && !isMuteAllBesideOrb && <Button variant="secondary" style={styles.muteAll} {...muteAllProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
  controls: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  orbButton: { borderRadius: radii.pill },
  muteAll: { alignSelf: 'center', minWidth: ORB_SIZES.preferred, marginTop: spacing.md, marginBottom: spacing.xs },
});
