import { useStore } from 'zustand';

import type { CallMember } from '@/call/types';
import { useRuntime } from '@/runtime/RuntimeContext';
import { getMemberLinkState, getUnavailableReason, type MemberLinkState } from '@/stores/directState';

import { useCallState } from './useCall';

export interface DirectMember {
  member: CallMember;
  linkState: MemberLinkState;
  isPaired: boolean;
  pairingCode?: string;
}

export type DirectModeView = ReturnType<typeof useDirectMode>;

/** Direct Mode in the current call. */
export function useDirectMode() {
  const { direct, services } = useRuntime();
  const members = useCallState((state) => state.members);
  const isServerConnected = useCallState((state) => state.isServerConnected);
  const isEnabled = useStore(direct.settings, (state) => state.isEnabled);
  const pairings = useStore(direct.pairings);
  const { peers, problem } = useStore(direct.live);

  const unavailableReason = getUnavailableReason(pairings, members.length);
  const isActive = isEnabled && unavailableReason === null;
  const own = { platform: services.platform, isActive, isServerConnected };
  const otherMembers = members
    .filter(({ isSelf }) => !isSelf)
    .map((member): DirectMember => ({
      member,
      linkState: getMemberLinkState(member, own, peers[member.participantId]?.state),
      isPaired: pairings.pairedPublicKeys.some((publicKey) => publicKey === member.status.directIdentity?.publicKey),
      pairingCode: peers[member.participantId]?.pairingCode,
    }));

  return { isActive, unavailableReason, problem, otherMembers, hasPairings: pairings.pairedPublicKeys.length > 0 };
}
