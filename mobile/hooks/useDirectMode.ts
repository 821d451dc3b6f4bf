import { useCallback } from 'react';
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
  const { peers, problem, isSheetVisible } = useStore(direct.live);
  const setSheetVisible = useCallback((value: boolean) => direct.live.setState({ isSheetVisible: value }), [direct]);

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
  const hasPairings = pairings.pairedPublicKeys.length > 0;

  function changeSwitch(isOn: boolean): void {
    if (!isOn) return direct.controller.disableDirectMode();
    // A member who is not paired yet needs a tap in the sheet.
    if (!hasPairings || otherMembers.some(({ isPaired }) => !isPaired)) setSheetVisible(true);
    void direct.controller.enableDirectMode();
  }

  return {
    isActive,
    unavailableReason,
    problem,
    otherMembers,
    hasPairings,
    isSheetVisible,
    setSheetVisible,
    changeSwitch,
  };
}
