import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { Button, Orb, OrbStage, SpringPressable, useIsCompactHeight } from '@/components/ui';
import { useCallActions, useCallState } from '@/hooks/useCall';
import { useTalkControl } from '@/hooks/useTalkControl';
import { useRuntime } from '@/runtime/RuntimeContext';
import { radii, spacing } from '@/theme';

import { CallActionButton } from './CallActionButton';

const LEVEL_POLL_INTERVAL_MS = 60;

/** Writes the level to a shared value, so that the rings move without a React render. */
function useMicrophoneLevel(isTransmitting: boolean): SharedValue<number> {
  const { call, services } = useRuntime();
  const isVisible = useIsFocused();
  const level = useSharedValue(0);

  useEffect(() => {
    if (!isTransmitting || !isVisible) return;
    const stopPolling = services.clock.startInterval(() => {
      if (!services.appState.isForeground()) return;
      level.set(withTiming(call.getMicrophoneLevel(), { duration: LEVEL_POLL_INTERVAL_MS }));
    }, LEVEL_POLL_INTERVAL_MS);
    return () => {
      stopPolling();
      level.set(withTiming(0));
    };
  }, [isTransmitting, isVisible, call, services, level]);

  return level;
}

/** The Call screen's large talk or mute button, with "Mute all" beside it when earphones are in. */
export function TalkStage() {
  const { t } = useTranslation('call');
  const call = useCallActions();
  const isCompact = useIsCompactHeight();
  const { mode, label, icon, tone, gesture, pressableProps } = useTalkControl();
  const isSpeaking = useCallState(({ talkingParticipantIds, ownParticipantId }) =>
    talkingParticipantIds.some((participantId) => participantId === ownParticipantId),
  );
  const isTransmitting = mode === 'talking' || mode === 'open';
  const level = useMicrophoneLevel(isTransmitting);
  const canMuteAll = mode === 'open' || mode === 'muted';
  const muteAllProps = {
    icon: 'volume-mute-outline',
    label: t('talk.muteAll'),
    haptic: false,
    onPress: () => call.muteAll(),
  } as const;

  return (
    <>
      <OrbStage minSize={isCompact ? 116 : 150} maxSize={canMuteAll ? 204 : 232}>
        {(size) => (
          <View style={styles.controls}>
            <SpringPressable key={gesture} style={styles.orbButton} {...pressableProps}>
              <Orb
                size={size}
                icon={icon}
                label={label}
                tone={mode === 'open' && isSpeaking ? 'transmitting' : tone}
                ringCount={mode === 'talking' ? 3 : Number(isTransmitting || mode === 'ready')}
                level={level}
              />
            </SpringPressable>
            {canMuteAll && isCompact && <CallActionButton {...muteAllProps} />}
          </View>
        )}
      </OrbStage>
      {canMuteAll && !isCompact && <Button variant="secondary" style={styles.muteAll} {...muteAllProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  orbButton: { borderRadius: radii.pill },
  muteAll: { alignSelf: 'center', minWidth: 200, marginBottom: spacing.md },
});
