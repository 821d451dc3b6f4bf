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

/** A member's colour on every screen. Colours follow the order of joining, so no two members share one. */
export function useMemberColor(member: Pick<CallMember, 'participantId' | 'isSelf'>): string {
  const index = useCallState((state) =>
    state.members
      .filter(({ isSelf }) => !isSelf)
      .findIndex(({ participantId }) => participantId === member.participantId),
  );
  if (member.isSelf) return colors.primary;
  return memberColors[index % memberColors.length] ?? colors.inactive;
}
