import type { DirectIdentity, Member, RoomInfo } from '../protocol/messages';
import type { RoomSnapshot } from '../types';

export const MAX_DIRECT_MEMBERS = 3;

/** Only the lasting fields of a member, which keeps a saved room under the 2 KiB that secure storage prefers. */
export interface SavedMember extends Pick<Member, 'id' | 'participantId' | 'voiceId' | 'displayName' | 'isHost'> {
  identity?: DirectIdentity;
  /** A member who left still holds the room key, and can come back over a direct link. */
  hasLeft: boolean;
}

/** Everything that linking needs, so that a room can be resumed with no server. */
export interface SavedRoom {
  room: RoomInfo;
  ownParticipantId: string;
  members: SavedMember[];
}

/** Returns null when the room is too large for Direct Mode. A new room key, issued on a removal, ends all former memberships. */
export function updateSavedRoom(saved: SavedRoom | null, current: RoomSnapshot): SavedRoom | null {
  const { room, ownParticipantId } = current;
  if (current.members.length > MAX_DIRECT_MEMBERS) return null;

  const members = current.members.map(({ id, participantId, voiceId, displayName, isHost, status }) => ({
    id,
    participantId,
    voiceId,
    displayName,
    isHost,
    identity: status.directIdentity,
    hasLeft: false,
  }));
  const savedMembers = saved?.room.directKey.key === room.directKey.key ? saved.members : [];
  const freeSlotCount = Math.max(0, Math.min(MAX_DIRECT_MEMBERS, room.maxMembers) - members.length);
  const formerMembers = savedMembers
    .filter(({ participantId }) => !members.some((member) => member.participantId === participantId))
    .slice(0, freeSlotCount)
    .map((member) => ({ ...member, hasLeft: true }));
  return { room, ownParticipantId, members: [...members, ...formerMembers] };
}

/** The other members, present and former, whose phones can link with one on `platform`. */
export function listCompatiblePeers(saved: SavedRoom, platform: DirectIdentity['platform']) {
  return saved.members.flatMap((member) =>
    member.participantId !== saved.ownParticipantId && member.identity?.platform === platform
      ? [{ ...member, publicKey: member.identity.publicKey }]
      : [],
  );
}

/** The live fields hold neutral values until the member's own phone or the server reports them. */
export function expandSavedMember({ identity, hasLeft, ...lastingFields }: SavedMember, lastSeenMs: number): Member {
  return {
    ...lastingFields,
    connection: 'outOfContact',
    lastSeen: new Date(lastSeenMs).toISOString(),
    muteState: 'ptt',
    pttHeld: false,
    earphones: false,
    recording: false,
    status: {
      onHold: false,
      outOfMinutes: false,
      listenOnly: false,
      directMode: false,
      requestedProfile: 'good',
      directIdentity: identity,
    },
  };
}
