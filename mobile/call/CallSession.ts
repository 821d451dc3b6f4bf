import type { Unsubscribe } from '@/lib/emitter';

import type { CallEventBus } from './CallEventBus';
import type { RoundTrip } from './Channel';
import { createMuteMessage, createStateMessages } from './declaredState';
import { MuteAllTracker } from './MuteAllTracker';
import { decodeVoiceBody, encodeVoiceBody, type VoiceMessage } from './protocol/frames';
import type {
  ClientMessage,
  JoinAccepted,
  Member,
  MuteAllEvent,
  Position,
  Rejection,
  RoomInfo,
  ServerMessage,
} from './protocol/messages';
import { QualityEstimator } from './QualityEstimator';
import { RoomLink, type RoomLinkDependencies } from './RoomLink';
import { resetLiveFields, Roster } from './Roster';
import type { CallError, DeclaredState, MuteAllNotice, PeerMessage, RoomSnapshot, SessionView } from './types';

/** Voice this late can mean a queue on this phone's downlink, which only a ping tells from a slow talker. */
const LATE_VOICE_AGE_MS = 600;
const STATE_RESEND_DELAY_MS = 1000;

export interface CallSessionListener {
  onViewChange(view: SessionView): void;
  onVoice(participantId: string, message: VoiceMessage): void;
  /** Must pass the resulting state to `publishState` before it returns. */
  onMuteAll(notice: MuteAllNotice): void;
  onFailed(error: CallError): void;
}

export interface CallSessionOptions extends RoomLinkDependencies {
  code: string;
  displayName: string;
  initialState: DeclaredState;
  events: CallEventBus;
  listener: CallSessionListener;
}

/** One call's conversation with the room, over the server and over direct links. It knows nothing about audio. */
export class CallSession {
  private readonly link: RoomLink;
  private readonly roster = new Roster();
  private readonly qualityEstimator = new QualityEstimator();
  private readonly muteAllTracker = new MuteAllTracker();
  private room: RoomInfo | null = null;
  private state: DeclaredState;
  /** The state that the latest join carried. */
  private joinState: DeclaredState;
  private cancelStateResend: Unsubscribe | null = null;

  constructor(private readonly options: CallSessionOptions) {
    this.state = this.joinState = options.initialState;
    this.link = new RoomLink(options.code, options, {
      getJoinState: () => {
        this.joinState = this.state;
        return { ...this.state, displayName: options.displayName, lastMuteAllId: this.muteAllTracker.lastServerId };
      },
      isLinkFast: () => this.qualityEstimator.quality === 'good',
      onJoined: (accepted) => this.handleJoined(accepted),
      onConnectedChange: () => this.publishView(),
      onMessage: (message) => this.handleMessage(message),
      onVoice: (voiceId, body) => this.handleVoice(voiceId, body),
      onRoundTrip: (roundTrip) => this.handleRoundTrip(roundTrip),
      onLeaving: () =>
        options.events.emit('leaving', {
          roomCode: options.code,
          sendPositionBatch: (payload) => this.sendMessage({ type: 'locBatch', payload }),
        }),
      onFailed: options.listener.onFailed,
    });
  }

  /** With `snapshot`, the call starts from that member list and does not wait for the server. */
  startSession(snapshot?: RoomSnapshot): void {
    void this.link.open({ isMember: snapshot !== undefined });
    if (!snapshot) return;
    this.room = snapshot.room;
    this.roster.replaceMembers(snapshot.members.map(resetLiveFields), snapshot.ownParticipantId);
    this.publishView();
  }

  leaveRoom(): void {
    // Until the join is accepted, the direct links are those of another room.
    if (this.room) this.sendPeerMessage({ type: 'leave', payload: {} });
    this.link.leaveRoom();
  }

  /** Abandons the room, and a leave that is still undelivered. */
  close(): void {
    this.link.close();
  }

  publishState(state: DeclaredState): void {
    const messages = createStateMessages(this.state, state);
    if (messages.length === 0) return;
    this.state = state;
    messages.forEach((message) => this.sendMessage(message));
    this.sendPeerMessage({ type: 'state', payload: state });
  }

  sendVoice(message: VoiceMessage): void {
    this.link.connection.sendVoice(encodeVoiceBody(message));
    this.options.events.emit('voiceProduced', message);
  }

  sendMuteAll(id: string): void {
    this.muteAllTracker.recordSent(id, this.options.scheduler.getTimeMs());
    this.applyMuteAll({ id, displayName: this.options.displayName, isSelf: true });
    this.sendMessage({ type: 'muteAll', payload: { id } });
    this.sendPeerMessage({ type: 'muteAll', payload: { id } });
  }

  sendPosition(position: Position): boolean {
    this.sendPeerMessage({ type: 'loc', payload: position });
    return this.sendIfConnected({ type: 'loc', payload: position });
  }

  /** Returns false, and sends nothing, while the server is unreachable. */
  sendIfConnected(message: ClientMessage): boolean {
    const { isConnected } = this.link.connection;
    if (isConnected) this.sendMessage(message);
    return isConnected;
  }

  setReachablePeers(participantIds: string[]): void {
    this.roster.setReachable(participantIds);
    this.publishView();
  }

  restorePeer(member: Member): void {
    this.roster.restorePeer(member);
    this.publishView();
  }

  receivePeerVoice(participantId: string, message: VoiceMessage): void {
    if (this.roster.getPeer(participantId)) this.options.listener.onVoice(participantId, message);
  }

  receivePeerMessage(participantId: string, { type, payload }: PeerMessage): void {
    const peer = this.roster.getPeer(participantId);
    if (!peer) return;
    if (type === 'loc') return this.options.events.emit('position', { participantId, position: payload });
    if (type === 'muteAll') return this.applyMuteAll({ id: payload.id, displayName: peer.displayName, isSelf: false });
    if (type === 'state') this.roster.setPeerState(participantId, payload);
    else this.roster.markPeerDeparted(participantId);
    this.publishView();
  }

  private sendMessage(message: ClientMessage): void {
    this.link.connection.sendMessage(message);
  }

  private sendPeerMessage(message: PeerMessage): void {
    this.options.events.emit('peerMessageProduced', message);
  }

  private sendStateSince(previous: DeclaredState | null): void {
    createStateMessages(previous, this.state).forEach((message) => this.sendMessage(message));
  }

  private publishView(): void {
    const isServerConnected = this.link.connection.isConnected;
    if (isServerConnected) this.roster.discardUnreachablePeerData();
    const members = this.roster.listMembers();
    const isEveryoneDirect = members.length > 1 && members.every(({ isSelf, isDirect }) => isSelf || isDirect);
    const serverConnection = isServerConnected ? 'connected' : 'reconnecting';
    this.options.listener.onViewChange({
      room: this.room,
      members,
      ownParticipantId: this.roster.ownParticipantId,
      connection: isEveryoneDirect ? 'direct' : serverConnection,
      isServerConnected,
      quality: this.qualityEstimator.quality,
    });
  }

  private handleJoined({ memberId, members, room, positions, lastMuteAll }: JoinAccepted): void {
    this.room = room;
    const ownMember = members.find(({ id }) => id === memberId);
    this.roster.replaceMembers(members, ownMember?.participantId ?? null);

    const { lastServerId } = this.muteAllTracker;
    if (lastServerId === undefined) this.muteAllTracker.recordServerId(lastMuteAll?.id ?? '');
    else if (lastMuteAll && lastMuteAll.id !== lastServerId) this.handleServerMuteAll(lastMuteAll);
    // A change made after the join was sent went to the replaced socket, or nowhere. The server also reads the join as
    // muted because of an All that this phone has since received on that socket.
    this.sendStateSince({ ...this.joinState, muteState: ownMember?.muteState ?? this.joinState.muteState });
    const unconfirmedId = this.muteAllTracker.getIdToResend(this.options.scheduler.getTimeMs());
    if (unconfirmedId !== null) this.sendMessage({ type: 'muteAll', payload: { id: unconfirmedId } });

    this.publishView();
    this.options.events.emit('joined', undefined);
    positions.forEach((payload) => this.handleMessage({ type: 'loc', payload }));
  }

  private handleMessage({ type, payload }: ServerMessage): void {
    switch (type) {
      case 'roomUpdated':
        this.room = payload;
        return this.publishView();
      case 'memberUpdated':
        this.roster.updateMember(payload);
        return this.publishView();
      case 'memberRemoved':
        if (payload.participantId === this.roster.ownParticipantId) {
          return this.link.failLink({ reason: 'removed_from_room' });
        }
        this.roster.removeMember(payload.participantId);
        return this.publishView();
      case 'rec': {
        const member = this.roster.findMember(({ id }) => id === payload.memberId);
        if (member) this.roster.updateMember({ ...member, recording: payload.type === 'start' });
        return this.publishView();
      }
      case 'loc': {
        const { memberId, ...position } = payload;
        const participantId = this.roster.findMember(({ id }) => id === memberId)?.participantId;
        if (participantId === undefined || participantId === this.roster.ownParticipantId) return;
        return this.options.events.emit('position', { participantId, position });
      }
      case 'locAck':
        return this.options.events.emit('locAck', payload);
      case 'muteAll':
        return this.handleServerMuteAll(payload);
      case 'requestRejected':
        return this.handleRejection(payload);
    }
  }

  private handleServerMuteAll({ id, displayName }: MuteAllEvent): void {
    this.muteAllTracker.recordServerId(id);
    const previousState = this.state;
    this.applyMuteAll({ id, displayName, isSelf: false });
    // The server has just overwritten its copy, so it needs this phone's state even when that did not change.
    if (this.state.muteState === previousState.muteState) this.sendMessage(createMuteMessage(this.state));
  }

  private applyMuteAll(notice: MuteAllNotice): void {
    if (this.muteAllTracker.markApplied(notice.id)) this.options.listener.onMuteAll(notice);
  }

  private handleRejection({ reason, message }: Rejection): void {
    if (reason !== 'rate_limited') {
      return this.options.services.logError('sending to the room', new Error(`${reason}: ${message}`));
    }
    this.cancelStateResend?.();
    this.cancelStateResend = this.options.scheduler.setTimeout(() => this.sendStateSince(null), STATE_RESEND_DELAY_MS);
  }

  private handleVoice(voiceId: number, body: Uint8Array): void {
    const nowMs = this.options.serverClock.getTimeMs();
    const sender = this.roster.findMember((member) => member.voiceId === voiceId);
    const message = decodeVoiceBody(body, nowMs);
    if (!sender || !message) return;
    if (this.qualityEstimator.quality !== 'poor' && nowMs - message.captureTimeMs > LATE_VOICE_AGE_MS) {
      this.link.connection.measureRoundTrip(false);
    }
    this.options.listener.onVoice(sender.participantId, message);
  }

  private handleRoundTrip(roundTrip: RoundTrip): void {
    const previousQuality = this.qualityEstimator.quality;
    if (this.qualityEstimator.recordRoundTrip(roundTrip)) this.link.connection.measureRoundTrip(true);
    if (this.qualityEstimator.quality !== previousQuality) this.publishView();
  }
}
