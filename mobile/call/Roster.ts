import type { Member } from './protocol/messages';
import type { CallMember, DeclaredState } from './types';

/** Clears the fields of a saved member that cannot still be true. */
export function resetLiveFields(member: Member): Member {
  return { ...member, connection: 'outOfContact', pttHeld: false, recording: false };
}

/**
 * The member list, merged from the server's view and from what peers report over a direct link. A peer's own report
 * wins while it is reachable, because the server's copy is stale whenever either phone has no signal.
 */
export class Roster {
  ownParticipantId: string | null = null;

  /** Keyed by participant id, in order of first join. */
  private serverMembers = new Map<string, Member>();
  /** Former members that came back over a direct link and that the server does not list. */
  private readonly restoredPeers = new Map<string, Member>();
  private readonly peerStates = new Map<string, DeclaredState>();
  private reachableIds = new Set<string>();
  /** Peers that left over a direct link, which the server can still list as disconnected. */
  private readonly departedIds = new Set<string>();

  replaceMembers(members: Member[], ownParticipantId: string | null): void {
    this.ownParticipantId = ownParticipantId;
    this.serverMembers = new Map();
    members.forEach((member) => this.updateMember(member));
  }

  updateMember(member: Member): void {
    this.serverMembers.set(member.participantId, member);
    this.restoredPeers.delete(member.participantId);
    if (member.connection === 'connected') this.departedIds.delete(member.participantId);
  }

  removeMember(participantId: string): void {
    this.serverMembers.delete(participantId);
    this.peerStates.delete(participantId);
  }

  findMember(isMatch: (member: Member) => boolean): Member | undefined {
    for (const member of this.serverMembers.values()) {
      if (isMatch(member)) return member;
    }
    return undefined;
  }

  /** Returns undefined for this phone's own id too. */
  getPeer(participantId: string): Member | undefined {
    if (participantId === this.ownParticipantId) return undefined;
    return this.serverMembers.get(participantId) ?? this.restoredPeers.get(participantId);
  }

  restorePeer(member: Member): void {
    this.departedIds.delete(member.participantId);
    if (!this.serverMembers.has(member.participantId)) {
      this.restoredPeers.set(member.participantId, resetLiveFields(member));
    }
  }

  setPeerState(participantId: string, { muteState, pttHeld, earphones, recording, status }: DeclaredState): void {
    this.peerStates.set(participantId, { muteState, pttHeld, earphones, recording, status });
    this.departedIds.delete(participantId);
  }

  markPeerDeparted(participantId: string): void {
    this.peerStates.delete(participantId);
    this.departedIds.add(participantId);
  }

  setReachable(participantIds: string[]): void {
    this.reachableIds = new Set(participantIds);
  }

  /** Makes the server's view apply again to the peers that have no direct link. */
  discardUnreachablePeerData(): void {
    for (const peerData of [this.peerStates, this.restoredPeers]) {
      for (const participantId of peerData.keys()) {
        if (!this.reachableIds.has(participantId)) peerData.delete(participantId);
      }
    }
  }

  listMembers(): CallMember[] {
    return [...this.serverMembers.values(), ...this.restoredPeers.values()]
      .filter(({ participantId }) => !this.departedIds.has(participantId))
      .map((member) => this.mergeMember(member));
  }

  private mergeMember(member: Member): CallMember {
    const isSelf = member.participantId === this.ownParticipantId;
    const isDirect = !isSelf && this.reachableIds.has(member.participantId);
    const peerState = this.peerStates.get(member.participantId);
    return {
      ...member,
      ...peerState,
      // A hold that was cut off with its link is never released.
      pttHeld: peerState ? peerState.pttHeld && isDirect : member.pttHeld,
      connection: isDirect ? 'connected' : member.connection,
      isSelf,
      isDirect,
    };
  }
}
