import type { TFunction } from 'i18next';

import type { LiveStatusAction, LiveStatusContent, MicrophoneStatus } from '@/services/pocket';
import type { CallData } from '@/stores/callState';

export const STATUS_REFRESH_INTERVAL_MS = 60_000;

function getMicrophoneStatus(state: CallData): MicrophoneStatus {
  if (state.suspensions.includes('interruption')) return 'onHold';
  if (state.suspensions.includes('outOfMinutes')) return 'outOfMinutes';
  if (state.isListenOnly) return 'listenOnly';
  if (state.muteState === 'ptt') return state.pttHeld ? 'talking' : 'pushToTalk';
  return state.muteState;
}

/** Returns null outside a call. The room code stays off the lock screen, where anyone can read it. */
export function buildLiveStatusContent(state: CallData, t: TFunction<'pocket'>): LiveStatusContent | null {
  if (state.phase === 'idle') return null;
  const microphone = getMicrophoneStatus(state);
  const actionIds: LiveStatusAction[] = ['leave'];
  if (microphone === 'open') actionIds.unshift('mute');
  if (microphone === 'muted') actionIds.unshift('unmute');
  const memberCount = state.members.filter(({ connection }) => connection !== 'outOfContact').length;
  const isJoining = state.phase === 'joining';

  return {
    microphone,
    title: isJoining ? t('status.joining') : t(`status.microphone.${microphone}`),
    detail: isJoining
      ? 'Yamabiko'
      : `${t('status.memberCount', { count: memberCount })} · ${t(`status.connection.${state.connection}`)}`,
    actions: actionIds.map((id) => ({ id, label: t(`status.actions.${id}`) })),
    staleTitle: t('status.stale'),
    staleAfterMs: 2 * STATUS_REFRESH_INTERVAL_MS,
    channelName: t('status.channelName'),
  };
}
