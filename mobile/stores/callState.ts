import type { StoreApi } from 'zustand';

import type { MuteState, VoiceProfile } from '@/call/protocol/messages';
import type {
  CallError,
  CallPhase,
  DeclaredState,
  DirectStatus,
  MuteAllNotice,
  SessionView,
  SuspensionReason,
} from '@/call/types';
import { findLowestProfile } from '@/call/voiceProfiles';
import type { AudioRoute } from '@/services/audio';

/** What holds push-to-talk. `latch` is a click-only button, which transmits until the next click. */
export type TalkSource = 'screen' | 'button' | 'latch';

export interface LastRoom {
  code: string;
  /** Wall time at which this phone was last in the room. */
  occupiedAtMs: number;
}

/** The state that starts afresh with every call. */
interface PerCallState extends SessionView {
  phase: CallPhase;
  /** Wall time of the first join. */
  startedAtMs: number | null;
  /** This phone's own id is listed while it transmits. */
  talkingParticipantIds: string[];
  muteState: MuteState;
  pttHeld: boolean;
  talkSource: TalkSource | null;
  audioRoute: AudioRoute;
  isListenOnly: boolean;
  isRecording: boolean;
  muteAllNotice: MuteAllNotice | null;
}

export interface CallData extends PerCallState {
  /** While there is any, audio is stopped in both directions. */
  suspensions: SuspensionReason[];
  directStatus: DirectStatus;
  /** Why the last create or join failed, or why the call ended without a Leave. */
  error: CallError | null;
  lastRoom: LastRoom | null;
}

export interface MicrophoneActions {
  pressTalk(): void;
  releaseTalk(): void;
  toggleMute(): void;
  /** Toggles mute with earphones, and talks without them. */
  pressExternalButton(button: { reportsRelease: boolean }): void;
  /** Also ends a click-only button's transmission, for when the button is lost. */
  releaseExternalButton(): void;
}

export interface CallActions extends MicrophoneActions {
  /** Creates a room and joins it. Resolves to false when cancelled, or when it fails with `error`. */
  createRoom(displayName: string): Promise<boolean>;
  /** A call in another room continues until this join is accepted. `code` is normalised. Resolves as `createRoom` does. */
  joinRoom(code: string, displayName: string): Promise<boolean>;
  /** Cancels a pending create or join. An active call continues. */
  cancelJoin(): void;
  /** Also cancels a pending create or join. */
  leaveCall(): void;
  muteAll(): void;
  dismissMuteAllNotice(): void;
  /** Host only. Returns false when the server is unreachable. */
  removeMember(memberId: string): boolean;
  setRecording(isRecording: boolean): void;
  suspendAudio(reason: SuspensionReason): void;
  /** Ending an interruption reopens the audio device. Resolves to false, and stays on hold, when that is refused. */
  resumeAudio(reason: SuspensionReason): Promise<boolean>;
}

export type CallState = CallData & CallActions;
export type CallStore = StoreApi<CallState>;

export const IDLE_CALL_STATE: PerCallState = {
  phase: 'idle',
  room: null,
  members: [],
  ownParticipantId: null,
  connection: 'connected',
  isServerConnected: false,
  quality: 'good',
  startedAtMs: null,
  talkingParticipantIds: [],
  muteState: 'ptt',
  pttHeld: false,
  talkSource: null,
  audioRoute: { kind: 'speaker' },
  isListenOnly: false,
  isRecording: false,
  muteAllNotice: null,
};

/** The last rating of the server link says nothing about a call that runs on direct links alone. */
function getRequestedProfile({ connection, isServerConnected, quality }: CallData): VoiceProfile {
  return connection === 'direct' && !isServerConnected ? 'good' : quality;
}

export function getDeclaredState(state: CallData): DeclaredState {
  return {
    muteState: state.muteState,
    pttHeld: state.pttHeld,
    earphones: state.audioRoute.kind === 'earphones',
    recording: state.isRecording,
    status: {
      onHold: state.suspensions.includes('interruption'),
      outOfMinutes: state.suspensions.includes('outOfMinutes'),
      listenOnly: state.isListenOnly,
      requestedProfile: getRequestedProfile(state),
      ...state.directStatus,
    },
  };
}

/** Voice is encoded once for everyone, so the weakest link in the room sets the profile. */
export function getVoiceProfile({ members }: CallData): VoiceProfile {
  const presentMembers = members.filter(({ isSelf, connection }) => isSelf || connection === 'connected');
  return findLowestProfile(presentMembers.map(({ status }) => status.requestedProfile));
}
