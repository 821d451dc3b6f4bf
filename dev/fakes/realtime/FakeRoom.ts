import { base64 } from '@scure/base';

import {
  CloseCode,
  type ClientMessage,
  type JoinPayload,
  type Member,
  type MemberStatus,
  type MuteAllEvent,
  type Position,
  type RoomInfo,
  type ServerMessage,
} from '@/call/protocol/messages';

import type { FakeSocket } from './FakeSocket';
import { extendRoute, isPlausiblePosition, sortByTime } from './positions';

export type PlanTier = RoomInfo['planTier'];

const MAX_MEMBERS_BY_TIER: Record<PlanTier, number> = { free: 2, month2: 2, day24: 5, month5: 5 };
const GUIDE_ROOM_MAX_MEMBERS = 12;
const MAX_DIRECT_MEMBER_COUNT = 3;
const RECONNECT_GRACE_MS = 60_000;
const DEFAULT_STATUS: MemberStatus = {
  onHold: false,
  outOfMinutes: false,
  listenOnly: false,
  directMode: false,
  requestedProfile: 'good',
};

export interface Participant {
  deviceId: string;
  member: Member;
  socket: FakeSocket | null;
  disconnectedAtMs: number;
  position?: Position;
  /** The last RoomInfo that was sent, as JSON. */
  roomJson?: string;
}

export interface FakeRoomContext {
  getTimeMs(): number;
  getPlanTier(deviceId: string): PlanTier;
}

function createDirectKey(version: number): RoomInfo['directKey'] {
  return { version, key: base64.encode(crypto.getRandomValues(new Uint8Array(32))) };
}

/** The rules of docs/protocol.md for one room. */
export class FakeRoom {
  readonly participants = new Map<string, Participant>();
  /** Committed route points by device id, oldest first. */
  readonly routes = new Map<string, Position[]>();
  guideCompany: RoomInfo['guideCompany'];

  private readonly id = crypto.randomUUID();
  private readonly joinSequences = new Map<string, number>();
  private readonly participantIds = new Map<string, string>();
  /** Participants who left, by member id. The host can still remove them. */
  private readonly formerParticipants = new Map<string, Participant>();
  private readonly removedDeviceIds = new Set<string>();
  private directKey = createDirectKey(1);
  private lastMuteAll: MuteAllEvent | undefined;
  private nextVoiceId = 0;

  constructor(
    readonly code: string,
    readonly hostDeviceId: string,
    private readonly context: FakeRoomContext,
  ) {}

  getInfo(deviceId: string): RoomInfo {
    const { id, code, directKey, guideCompany } = this;
    const planTier = this.context.getPlanTier(this.hostDeviceId);
    const members = this.listMembers();
    return {
      id,
      code,
      planTier,
      maxMembers: guideCompany ? GUIDE_ROOM_MAX_MEMBERS : MAX_MEMBERS_BY_TIER[planTier],
      metered: !guideCompany && planTier === 'free' && this.context.getPlanTier(deviceId) === 'free',
      directMode: members.length <= MAX_DIRECT_MEMBER_COUNT && members.some(({ status }) => status.directMode),
      directKey,
      guideCompany,
    };
  }

  listMembers(): Member[] {
    return [...this.participants.values()].map(({ member }) => member);
  }

  findParticipant(socket: FakeSocket): Participant | undefined {
    return [...this.participants.values()].find((participant) => participant.socket === socket);
  }

  joinRoom(socket: FakeSocket, join: JoinPayload): void {
    const { deviceId, joinSequence } = join;
    if (this.removedDeviceIds.has(deviceId)) return socket.rejectJoin('removed_from_room');
    if (joinSequence < (this.joinSequences.get(deviceId) ?? 0)) return socket.rejectJoin('stale_join');
    const previous = this.participants.get(deviceId);
    const hasSlot = previous !== undefined && previous.member.connection !== 'outOfContact';
    const { maxMembers } = this.getInfo(deviceId);
    const slotCount = this.listMembers().filter(({ connection }) => connection !== 'outOfContact').length;
    if (!hasSlot && slotCount >= maxMembers) return socket.rejectJoin('room_full', { maxMembers });

    const member = this.createMember(join, previous?.member, hasSlot);
    const participant: Participant = { deviceId, member, socket, disconnectedAtMs: 0, position: previous?.position };
    this.joinSequences.set(deviceId, joinSequence);
    this.participantIds.set(deviceId, member.participantId);
    this.participants.set(deviceId, participant);
    previous?.socket?.close(CloseCode.replaced);
    this.acceptJoin(participant);
    this.broadcastMessage({ type: 'memberUpdated', payload: member }, participant);
    this.setRecording(participant, join.recording ?? false);
    this.publishRoomInfo();
  }

  handleMessage(sender: Participant, { type, payload }: ClientMessage): void {
    const { member } = sender;
    switch (type) {
      case 'mute':
        return this.updateMember(sender, {
          muteState: payload.state,
          earphones: payload.earphones ?? member.earphones,
          pttHeld: member.pttHeld && payload.state === 'ptt',
        });
      case 'ptt':
        return this.updateMember(sender, { pttHeld: payload.held && member.muteState === 'ptt' }, sender);
      case 'status':
        return this.updateMember(sender, { status: payload });
      case 'muteAll':
        return this.muteAll({
          id: payload.id ?? crypto.randomUUID(),
          memberId: member.id,
          displayName: member.displayName,
        });
      case 'rec':
        return this.setRecording(sender, payload.type === 'start');
      case 'removeMember':
        return this.removeByHost(sender, payload.memberId);
      case 'leave':
        return this.unlistParticipant(sender, 'left');
      default:
        return sender.socket?.rejectRequest('invalid_message');
    }
  }

  /** Stores `points` in `routeRoom` if the sender has been in it, and relays the newest when that is this room. */
  receivePositions(sender: Participant, points: Position[], routeRoom: FakeRoom | undefined): void {
    const validPoints = points.filter((point) => isPlausiblePosition(point, this.context.getTimeMs()));
    if (validPoints.length < points.length) sender.socket?.rejectRequest('invalid_location');
    if (routeRoom?.participantIds.has(sender.deviceId)) {
      routeRoom.routes.set(sender.deviceId, extendRoute(routeRoom.routes.get(sender.deviceId) ?? [], validPoints));
    }
    const newest = sortByTime([...validPoints, ...(sender.position ? [sender.position] : [])]).at(-1);
    if (routeRoom === this && newest && newest !== sender.position) {
      sender.position = newest;
      this.broadcastMessage({ type: 'loc', payload: { memberId: sender.member.id, ...newest } }, sender);
    }
    sender.socket?.sendMessage({ type: 'locAck', payload: { atMs: points.map(({ at }) => Date.parse(at)) } });
  }

  relayVoice({ member: sender }: Participant, body: Uint8Array): void {
    const hasAudio = ({ status }: Member) => !status.onHold && !status.outOfMinutes;
    if (!hasAudio(sender) || !(sender.muteState === 'open' || sender.pttHeld)) return;
    for (const { member, socket } of this.participants.values()) {
      if (member !== sender && hasAudio(member))
        socket?.sendFrame({ type: 'relayedVoice', voiceId: sender.voiceId, body });
    }
  }

  disconnectParticipant(participant: Participant, lastSeenMs: number): void {
    participant.socket = null;
    participant.disconnectedAtMs = this.context.getTimeMs();
    const lastSeen = new Date(lastSeenMs).toISOString();
    this.updateMember(participant, { connection: 'reconnecting', pttHeld: false, lastSeen });
  }

  expireSlots(): void {
    for (const participant of this.participants.values()) {
      const isExpired = this.context.getTimeMs() - participant.disconnectedAtMs >= RECONNECT_GRACE_MS;
      if (participant.member.connection !== 'reconnecting' || !isExpired) continue;
      this.setRecording(participant, false);
      this.updateMember(participant, { connection: 'outOfContact' });
    }
  }

  updateMember(participant: Participant, change: Partial<Member>, excluded?: Participant): void {
    const member = { ...participant.member, ...change };
    if (JSON.stringify(member) === JSON.stringify(participant.member)) return;
    participant.member = member;
    this.broadcastMessage({ type: 'memberUpdated', payload: member }, excluded);
    this.publishRoomInfo();
  }

  /** Sends `roomUpdated` to each member whose view of the room changed. */
  publishRoomInfo(): void {
    for (const participant of this.participants.values()) {
      const payload = this.getInfo(participant.deviceId);
      if (participant.roomJson === JSON.stringify(payload)) continue;
      participant.roomJson = JSON.stringify(payload);
      participant.socket?.sendMessage({ type: 'roomUpdated', payload });
    }
  }

  private createMember(join: JoinPayload, previous: Member | undefined, hasSlot: boolean): Member {
    const hasMissedAll =
      join.lastMuteAllId !== undefined && join.lastMuteAllId !== (this.lastMuteAll?.id ?? join.lastMuteAllId);
    const muteState = join.muteState === 'open' && hasMissedAll ? 'muted' : (join.muteState ?? 'ptt');
    return {
      id: previous && hasSlot ? previous.id : crypto.randomUUID(),
      participantId: this.participantIds.get(join.deviceId) ?? crypto.randomUUID(),
      voiceId: previous?.voiceId ?? this.nextVoiceId++,
      displayName: join.displayName,
      isHost: join.deviceId === this.hostDeviceId,
      connection: 'connected',
      lastSeen: new Date(this.context.getTimeMs()).toISOString(),
      muteState,
      pttHeld: muteState === 'ptt' && (join.pttHeld ?? false),
      earphones: join.earphones ?? false,
      recording: previous?.recording ?? false,
      status: join.status ?? DEFAULT_STATUS,
      photoUrl: previous?.photoUrl,
    };
  }

  private acceptJoin(participant: Participant): void {
    const room = this.getInfo(participant.deviceId);
    participant.roomJson = JSON.stringify(room);
    const positions = [...this.participants.values()].flatMap(({ member, position }) =>
      position ? [{ memberId: member.id, ...position }] : [],
    );
    participant.socket?.sendMessage({
      type: 'joinAccepted',
      payload: {
        memberId: participant.member.id,
        members: this.listMembers(),
        room,
        positions,
        serverTimeMs: this.context.getTimeMs(),
        lastMuteAll: this.lastMuteAll,
      },
    });
  }

  private muteAll(event: MuteAllEvent): void {
    this.lastMuteAll = event;
    this.broadcastMessage({ type: 'muteAll', payload: event });
    for (const participant of this.participants.values()) {
      if (participant.member.muteState === 'open') this.updateMember(participant, { muteState: 'muted' });
    }
  }

  private setRecording(participant: Participant, recording: boolean): void {
    if (participant.member.recording === recording) return;
    this.broadcastMessage({
      type: 'rec',
      payload: { memberId: participant.member.id, type: recording ? 'start' : 'stop' },
    });
    this.updateMember(participant, { recording });
  }

  private removeByHost(sender: Participant, memberId: string): void {
    if (!sender.member.isHost) return sender.socket?.rejectRequest('not_host');
    const target =
      [...this.participants.values()].find(({ member }) => member.id === memberId) ??
      this.formerParticipants.get(memberId);
    if (!target || target === sender) return sender.socket?.rejectRequest('member_not_found');
    this.removedDeviceIds.add(target.deviceId);
    this.unlistParticipant(target, 'removedByHost');
  }

  private unlistParticipant(participant: Participant, reason: 'left' | 'removedByHost'): void {
    const { id: memberId, participantId } = participant.member;
    const hasLeft = reason === 'left';
    this.setRecording(participant, false);
    this.broadcastMessage(
      { type: 'memberRemoved', payload: { memberId, participantId, reason } },
      hasLeft ? participant : undefined,
    );
    this.participants.delete(participant.deviceId);
    participant.socket?.close(hasLeft ? CloseCode.normal : CloseCode.removed);
    if (hasLeft) this.formerParticipants.set(memberId, { ...participant, socket: null });
    else this.directKey = createDirectKey(this.directKey.version + 1);
    this.publishRoomInfo();
  }

  private broadcastMessage(message: ServerMessage, excluded?: Participant): void {
    for (const participant of this.participants.values()) {
      if (participant !== excluded) participant.socket?.sendMessage(message);
    }
  }
}
