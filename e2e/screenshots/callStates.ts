import type { CallMember } from '@/call/types';
import type { CallData } from '@/stores/callState';

import { expectCallScreen } from '../support/call';
import type { Phone } from '../support/Phone';

type MemberChanges = Partial<Omit<CallMember, 'status'>> & { status?: Partial<CallMember['status']> };

/** The member's name is also their participant id. */
export function buildMember(displayName: string, changes: MemberChanges = {}): CallMember {
  return {
    id: displayName,
    participantId: displayName,
    displayName,
    voiceId: 0,
    isHost: false,
    isSelf: false,
    isDirect: false,
    connection: 'connected',
    lastSeen: new Date().toISOString(),
    muteState: 'open',
    pttHeld: false,
    earphones: true,
    recording: false,
    ...changes,
    status: {
      onHold: false,
      outOfMinutes: false,
      listenOnly: false,
      directMode: false,
      requestedProfile: 'good',
      ...changes.status,
    },
  };
}

export function buildOwnMember(changes: MemberChanges = {}): CallMember {
  return buildMember('Host', { isSelf: true, isHost: true, ...changes });
}

export const ROOM: NonNullable<CallData['room']> = {
  id: 'room',
  code: 'K7M4QX',
  planTier: 'day24',
  maxMembers: 5,
  metered: false,
  directMode: false,
  directKey: { version: 1, key: Buffer.alloc(32).toString('base64') },
};

const BASE_STATE: Partial<CallData> = {
  phase: 'active',
  room: ROOM,
  ownParticipantId: 'Host',
  connection: 'connected',
  isServerConnected: true,
  quality: 'good',
  talkingParticipantIds: [],
  muteState: 'ptt',
  pttHeld: false,
  audioRoute: { kind: 'speaker' },
  isListenOnly: false,
  suspensions: [],
  muteAllNotice: null,
};

/** Writes a call straight into the store, for states that would need a dozen phones or minutes of waiting. */
export async function showCallState(phone: Phone, state: Partial<CallData>): Promise<void> {
  const isInCall = await phone.findButton('Hide call').isVisible();
  await phone.page.evaluate(
    (value) => window.yamabiko.runtime.call.store.setState({ startedAtMs: Date.now() - 768_000, ...value }),
    { ...BASE_STATE, ...state },
  );
  if (!isInCall) await phone.findButton('Open call').click();
  await expectCallScreen(phone);
}
