import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName, SpringPressableProps } from '@/components/ui';
import type { CallState } from '@/stores/callState';
import type { Tone } from '@/theme';

import { useCallActions, useCallState } from './useCall';
import { useSystemActions } from './useSystemActions';

/** Larger than any screen, so that a finger which slides off the button keeps holding it. */
const PRESS_RETENTION_OFFSET = 2000;

const APPEARANCES = {
  ready: { icon: 'mic', tone: 'primary' },
  talking: { icon: 'mic', tone: 'transmitting' },
  talkingOffline: { icon: 'sync', tone: 'warning' },
  open: { icon: 'mic', tone: 'primary' },
  muted: { icon: 'mic-off', tone: 'error' },
  onHold: { icon: 'play', tone: 'warning' },
  listenOnly: { icon: 'mic-off', tone: 'neutral' },
  outOfMinutes: { icon: 'hourglass-outline', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type TalkMode = keyof typeof APPEARANCES;

function selectTalkMode(state: CallState): TalkMode {
  if (state.suspensions.includes('outOfMinutes')) return 'outOfMinutes';
  if (state.suspensions.includes('interruption')) return 'onHold';
  if (state.isListenOnly) return 'listenOnly';
  if (state.muteState !== 'ptt') return state.muteState;
  if (!state.pttHeld) return 'ready';
  const reachesAnyone = state.connection !== 'reconnecting' || state.members.some((member) => member.isDirect);
  return reachesAnyone ? 'talking' : 'talkingOffline';
}

/** What the talk or mute control shows and does, whatever its shape. */
export function useTalkControl() {
  const { t } = useTranslation('call');
  const call = useCallActions();
  const { openSystemSettings } = useSystemActions();
  const mode = useCallState(selectTalkMode);
  const isPushToTalk = mode === 'ready' || mode === 'talking' || mode === 'talkingOffline';
  const isHoldingRef = useRef(false);

  function setHolding(isHolding: boolean) {
    isHoldingRef.current = isHolding;
    if (isHolding) call.pressTalk();
    else call.releaseTalk();
  }

  const toggleHolding = () => setHolding(mode === 'ready');

  // A control that unmounts or changes mode under the finger gets no press-out event.
  useEffect(
    () => () => {
      if (isHoldingRef.current) call.releaseTalk();
      isHoldingRef.current = false;
    },
    [call, isPushToTalk],
  );

  function handleTap() {
    if (mode === 'listenOnly') openSystemSettings();
    else if (mode === 'onHold') void call.resumeAudio('interruption');
    else call.toggleMute();
  }

  const label = t(`talk.${mode}`);
  const pressableProps: SpringPressableProps = isPushToTalk
    ? {
        accessibilityHint: t('talk.screenReaderHint'),
        accessibilityActions: [{ name: 'activate' }],
        onAccessibilityAction: toggleHolding,
        // iOS reports a screen reader's double-tap only here.
        onAccessibilityTap: toggleHolding,
        cancelable: false,
        pressRetentionOffset: PRESS_RETENTION_OFFSET,
        onPressIn: () => setHolding(true),
        onPressOut: () => setHolding(false),
      }
    : { disabled: mode === 'outOfMinutes', onPress: handleTap };

  return {
    mode,
    label,
    ...APPEARANCES[mode],
    /** Use as the pressable's `key`: a hold that began in push-to-talk must not end as a tap on Unmute. */
    gesture: isPushToTalk ? 'hold' : 'tap',
    // The call plays its own haptic for every change of the microphone.
    pressableProps: { ...pressableProps, 'aria-label': label, haptic: false },
  };
}
