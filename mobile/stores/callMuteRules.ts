import type { SuspensionReason } from '@/call/types';
import type { AudioRoute } from '@/services/audio';
import type { Gate } from '@/voice/CapturePipeline';

import type { CallData, TalkSource } from './callState';

/** Each rule returns the fields that change. */
type Change = Partial<CallData>;

const TALK_RELEASED = { pttHeld: false, talkSource: null } as const;

function canTransmit({ phase, isListenOnly, suspensions }: CallData): boolean {
  return phase === 'active' && !isListenOnly && suspensions.length === 0;
}

/** Joining is the user's action, so it may open the microphone. */
export function applyInitialRoute({ isListenOnly }: CallData, audioRoute: AudioRoute): Change {
  if (audioRoute.kind !== 'earphones') return { audioRoute, muteState: 'ptt' };
  return { audioRoute, muteState: isListenOnly ? 'muted' : 'open' };
}

/** A route change is not the user's action on the call, so it never opens the microphone. */
export function applyRouteChange(state: CallData, audioRoute: AudioRoute): Change {
  const hasEarphones = audioRoute.kind === 'earphones';
  if (hasEarphones === (state.audioRoute.kind === 'earphones')) return { audioRoute };
  return { audioRoute, muteState: hasEarphones ? 'muted' : 'ptt', ...TALK_RELEASED };
}

export function applyMuteToggle({ phase, muteState, isListenOnly }: CallData): Change {
  if (phase !== 'active' || muteState === 'ptt' || isListenOnly) return {};
  return { muteState: muteState === 'open' ? 'muted' : 'open' };
}

/** Closes an open microphone, as an All does. A push-to-talk hold continues. */
export function applyForcedMute({ muteState }: CallData): Change {
  return muteState === 'open' ? { muteState: 'muted' } : {};
}

export function applyTalkPress(state: CallData, talkSource: TalkSource): Change {
  return state.muteState === 'ptt' && canTransmit(state) ? { pttHeld: true, talkSource } : {};
}

/** Only the source that holds push-to-talk can release it. */
export function applyTalkRelease(state: CallData, talkSource: TalkSource): Change {
  return state.talkSource === talkSource ? TALK_RELEASED : {};
}

export function applySuspension({ suspensions }: CallData, reason: SuspensionReason): Change {
  return suspensions.includes(reason) ? {} : { suspensions: [...suspensions, reason], ...TALK_RELEASED };
}

export function applyResumption({ suspensions }: CallData, reason: SuspensionReason): Change {
  return { suspensions: suspensions.filter((suspension) => suspension !== reason) };
}

export function getGate(state: CallData, isLocalSpeechActive: boolean): Gate {
  if (!canTransmit(state)) return 'closed';
  if (state.muteState === 'open') return 'open';
  // A latch is the only microphone that stays open by itself on the loudspeaker, where it would pick up the speech.
  const isSpeechAudible = isLocalSpeechActive && state.talkSource === 'latch';
  return state.pttHeld && !isSpeechAudible ? 'pushToTalk' : 'closed';
}
