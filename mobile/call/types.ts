import type { PlayedFrame } from '@/voice/PlaybackPipeline';

import type { VoiceMessage } from './protocol/frames';
import type {
  DirectIdentity,
  Member,
  MessageUnion,
  Position,
  PositionBatch,
  RoomInfo,
  VoiceProfile,
} from './protocol/messages';

export type CallPhase = 'idle' | 'joining' | 'active';

/** `direct` means that every other member is reachable through Direct Mode. */
export type CallConnection = 'connected' | 'reconnecting' | 'direct';

export type SuspensionReason = 'interruption' | 'outOfMinutes';

export interface CallError {
  reason:
    | 'room_not_found'
    | 'room_full'
    | 'removed_from_room'
    | 'invalid_display_name'
    | 'rate_limited'
    | 'replaced'
    | 'unreachable';
  /** Set with `room_full`. */
  maxMembers?: number;
}

export interface CallMember extends Member {
  isSelf: boolean;
  /** Reachable through Direct Mode; `connection` is then `connected` whatever the server says. */
  isDirect: boolean;
}

/** The fields of a member on which its own phone is the authority. */
export type DeclaredState = Pick<Member, 'muteState' | 'pttHeld' | 'earphones' | 'recording' | 'status'>;

export interface MuteAllNotice {
  id: string;
  displayName: string;
  isSelf: boolean;
}

/** A control message between two phones, carried by a transport other than the server. */
export type PeerMessage = MessageUnion<{
  state: DeclaredState;
  muteAll: { id: string };
  loc: Position;
  leave: Record<string, never>;
}>;

export interface DirectStatus {
  directMode: boolean;
  directIdentity?: DirectIdentity;
}

/** What a phone needs to enter a room without the server. */
export interface RoomSnapshot {
  room: RoomInfo;
  members: Member[];
  ownParticipantId: string;
}

/** Events for the features that attach to a call, with their payloads. */
export interface CallEvents {
  /** The server accepted a join, the first or a reconnect. */
  joined: undefined;
  /** A leave is about to be sent, and batches sent now precede it. Repeats on each attempt to deliver the leave. */
  leaving: { roomCode: string; sendPositionBatch(batch: PositionBatch): void };
  /** Another member's position. It can be older than one reported before. */
  position: { participantId: string; position: Position };
  /** The points with these times may leave the outbox. */
  locAck: { atMs: number[] };
  /** Emitted whether or not the server is connected. */
  voiceProduced: VoiceMessage;
  /** Emitted whether or not the server is connected. */
  peerMessageProduced: PeerMessage;
  /** For measuring delay and loss. */
  framePlayed: PlayedFrame;
  /** The microphone at 16 kHz, also while muted. Valid only during the event. */
  microphoneSamples: Float32Array;
  /** The other members' voices at 16 kHz, without cues. Valid only during the event. */
  voiceSamples: Float32Array;
}

/**
 * Entry points for a second transport. Everything is sent on both transports, and a receiver
 * applies whichever copy arrives first.
 */
export interface PeerBridge {
  receiveVoice(participantId: string, message: VoiceMessage): void;
  receiveMessage(participantId: string, message: PeerMessage): void;
  /** The message to send to a peer when its link comes up. */
  getOwnStateMessage(): PeerMessage;
  setReachable(participantIds: string[]): void;
  /** Lists a former member that is reachable again. Call it after `setReachable`. */
  restoreMember(member: Member): void;
  setDirectStatus(status: DirectStatus): void;
  /** Enters the call at once; the server connection keeps retrying in the background. */
  resumeCall(snapshot: RoomSnapshot, displayName: string): Promise<void>;
}

/** The part of the call's state that comes from the network. */
export interface SessionView {
  room: RoomInfo | null;
  /** In order of first join, this phone's member included. */
  members: CallMember[];
  ownParticipantId: string | null;
  connection: CallConnection;
  isServerConnected: boolean;
  quality: VoiceProfile;
}
