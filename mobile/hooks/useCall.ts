import { useStore } from 'zustand';

import type { CallMember } from '@/call/types';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { CallActions, CallState } from '@/stores/callState';
import { colors, memberColors } from '@/theme';

/** `selector` must return a primitive or a value that the store already holds. */
export function useCallState<Value>(selector: (state: CallState) => Value): Value {
  return useStore(useRuntime().call.store, selector);
}

/** The functions never change, so this hook causes no render. */
export function useCallActions(): CallActions {
  return useRuntime().call.store.getInitialState();
}

export function useIsTalking(member: Pick<CallMember, 'participantId'>): boolean {
  return useCallState((state) => state.talkingParticipantIds.includes(member.participantId));
}

type MemberIdentity = Pick<CallMember, 'participantId' | 'isSelf'>;

/** A member's colour on every screen. Colours follow the order of joining, so no two members share one. */
export function getMemberColor(members: readonly CallMember[], member: MemberIdentity): string {
  if (member.isSelf) return colors.primary;
  const index = members
    .filter(({ isSelf }) => !isSelf)
    .findIndex(({ participantId }) => participantId === member.participantId);
  return memberColors[index % memberColors.length] ?? colors.inactive;
}

export function useMemberColor(member: MemberIdentity): string {
  return useCallState((state) => getMemberColor(state.members, member));
}
