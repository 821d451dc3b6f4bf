import type { CallMember } from '@/call/types';
import type { HapticKind } from '@/services/system';
import type { Cue } from '@/voice/cues';

import type { CallData } from './callState';

export const CUE_HAPTICS: Partial<Record<Cue, HapticKind>> = {
  mute: 'medium',
  unmute: 'light',
  talkStart: 'medium',
  talkEnd: 'light',
  signalLost: 'warning',
  signalRestored: 'success',
  callEnded: 'warning',
};

/** Deriving cues from the state plays each once, whichever message or transport caused the change. */
export function findCues(previous: CallData, next: CallData): Cue[] {
  if (next.phase !== 'active') return [];
  const recordingCues = findRecordingCues(previous.members, next.members);
  if (previous.phase !== 'active') return ['memberJoined', ...recordingCues];
  return [
    ...findSignalCues(previous, next),
    ...findMicrophoneCues(previous, next),
    ...findMembershipCues(previous.members, next.members),
    ...recordingCues,
  ];
}

function findSignalCues(previous: CallData, next: CallData): Cue[] {
  const isLost = next.connection === 'reconnecting';
  if (isLost === (previous.connection === 'reconnecting')) return [];
  return [isLost ? 'signalLost' : 'signalRestored'];
}

function findMicrophoneCues(previous: CallData, next: CallData): Cue[] {
  if (next.muteState !== previous.muteState) return [next.muteState === 'open' ? 'unmute' : 'mute'];
  if (next.pttHeld !== previous.pttHeld) return [next.pttHeld ? 'talkStart' : 'talkEnd'];
  return [];
}

/** A member who returns after the slot expired has a new `id`, and counts as joining. */
function findMembershipCues(previous: CallMember[], next: CallMember[]): Cue[] {
  const cues: Cue[] = [];
  const isNew = (member: CallMember) =>
    !previous.some(
      ({ id, participantId, isDirect }) => id === member.id || (isDirect && participantId === member.participantId),
    );
  if (next.some((member) => !member.isSelf && isNew(member))) cues.push('memberJoined');
  if (findDepartedMembers(previous, next).length > 0) cues.push('memberLeft');
  return cues;
}

function findRecordingCues(previous: CallMember[], next: CallMember[]): Cue[] {
  const previousRecorders = previous.filter(({ recording }) => recording);
  const nextRecorders = next.filter(({ recording }) => recording);
  const cues: Cue[] = [];
  if (findDepartedMembers(previousRecorders, nextRecorders).length > 0) cues.push('recordingStop');
  if (findDepartedMembers(nextRecorders, previousRecorders).length > 0) cues.push('recordingStart');
  return cues;
}

/** Returns the members of `previous` that `next` does not list. */
export function findDepartedMembers(previous: CallMember[], next: CallMember[]): CallMember[] {
  return previous.filter((member) => !next.some(({ participantId }) => participantId === member.participantId));
}
