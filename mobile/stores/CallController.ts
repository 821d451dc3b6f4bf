import { replaceEqualDeep } from '@tanstack/react-query';

import { CallAudio } from '@/call/CallAudio';
import { toCallError } from '@/call/callErrors';
import type { CallEventBus } from '@/call/CallEventBus';
import { CallSession } from '@/call/CallSession';
import type { Scheduler } from '@/call/Scheduler';
import type { ServerClock } from '@/call/ServerClock';
import type { CallError, RoomSnapshot, SessionView, SuspensionReason } from '@/call/types';
import type { Api } from '@/lib/api/client';
import type { CoreServices } from '@/services';
import type { Cue } from '@/voice/cues';

import { CUE_HAPTICS, findCues, findDepartedMembers } from './callCues';
import type { CallHistory } from './callHistory';
import {
  applyForcedMute,
  applyInitialRoute,
  applyResumption,
  applyRouteChange,
  applySuspension,
  getGate,
} from './callMuteRules';
import { getDeclaredState, getVoiceProfile, IDLE_CALL_STATE, type CallData } from './callState';
import type { Speaker } from './speaker';

export interface CallDependencies {
  services: CoreServices;
  api: Api;
  speaker: Speaker;
  scheduler: Scheduler;
  serverClock: ServerClock;
  events: CallEventBus;
  history: CallHistory;
}

export interface CallRequest {
  displayName: string;
  getRoomCode(): Promise<string>;
  snapshot?: RoomSnapshot;
}

/** One call, from the request to its end. `audio` and `session` are set as it starts. */
interface Call {
  code?: string;
  audio?: CallAudio;
  session?: CallSession;
  settleJoin(hasJoined: boolean): void;
}

/** Starts and ends calls, and keeps the audio and the room in step with the store. */
export class CallController {
  private call: Call | null = null;
  /** Sessions that may still be delivering their leave, by room code. */
  private readonly leavingSessions = new Map<string, CallSession>();
  /** The state for which cues were last played. */
  private announcedState: CallData | null = null;

  constructor(
    private readonly store: { getState(): CallData; setState(state: CallData): void },
    private readonly dependencies: CallDependencies,
  ) {}

  get session(): CallSession | undefined {
    return this.call?.session;
  }

  get audio(): CallAudio | undefined {
    return this.call?.audio;
  }

  getState(): CallData {
    return this.store.getState();
  }

  /** The only writer of the store. Values that are equal keep their identity, so that no view renders in vain. */
  updateState(change: Partial<CallData>): void {
    const previous = this.getState();
    const next = replaceEqualDeep(previous, mergeOwnMember({ ...previous, ...change }));
    if (next === previous) return;
    this.store.setState(next);
    this.applyState();
  }

  /** Idempotent, and reads the store afresh at each step, because any step can cause a nested update. */
  applyState(): void {
    const isLocalSpeechActive = this.dependencies.speaker.store.getState().utteranceId !== null;
    // The gate comes first: the server drops a last frame that follows the message which closes the microphone.
    this.audio?.applySettings({
      gate: getGate(this.getState(), isLocalSpeechActive),
      profile: getVoiceProfile(this.getState()),
      isReceiving: this.getState().suspensions.length === 0,
    });
    this.session?.publishState(getDeclaredState(this.getState()));

    const next = this.getState();
    // While another app has the audio nothing can play, so the net change is announced afterwards.
    if (next.suspensions.includes('interruption')) return;
    const previous = this.announcedState ?? next;
    this.announcedState = next;
    findCues(previous, next).forEach((cue) => this.playCue(cue));
    for (const { participantId } of findDepartedMembers(previous.members, next.members)) {
      this.audio?.removeMember(participantId);
    }
  }

  playCue(cue: Cue): void {
    this.audio?.playCue(cue);
    const hapticKind = CUE_HAPTICS[cue];
    if (hapticKind) this.dependencies.services.haptics.playHaptic(hapticKind);
  }

  /** Resolves to true once the call is active. */
  startCall(request: CallRequest): Promise<boolean> {
    this.endCall(null);
    return new Promise((settleJoin) => {
      const call: Call = { settleJoin };
      this.call = call;
      this.updateState({ phase: 'joining', error: null });
      this.connectCall(call, request).catch((error: unknown) => {
        this.dependencies.services.logError('starting a call', error);
        if (this.call === call) this.endCall(toCallError(error));
      });
    });
  }

  /** A null `error` is the user's Leave. */
  endCall(error: CallError | null): void {
    const { call } = this;
    if (!call) return;
    const { history, serverClock } = this.dependencies;
    this.call = null;
    call.audio?.close();
    if (error === null && call.code && call.session) {
      call.session.leaveRoom();
      this.leavingSessions.set(call.code, call.session);
    }
    serverClock.stopTracking();

    const isRoomGone = error?.reason === 'room_not_found' || error?.reason === 'removed_from_room';
    if (call.code && isRoomGone) history.forgetRoom(call.code);
    else if (call.code && this.getState().phase === 'active') history.rememberRoom(call.code);
    this.updateState({
      ...IDLE_CALL_STATE,
      ...applyResumption(this.getState(), 'interruption'),
      error,
      lastRoom: history.getLastRoom(),
    });
    call.settleJoin(false);
  }

  async resumeCall(reason: SuspensionReason): Promise<boolean> {
    if (!this.getState().suspensions.includes(reason)) return true;
    const { audio } = this;
    const { services } = this.dependencies;
    if (reason === 'interruption' && audio) {
      if (!(await audio.restartDevice()) || this.audio !== audio) return false;
      this.updateState(applyRouteChange(this.getState(), services.audio.getRoute()));
    }
    // Minutes also return at midnight or with the host's purchase, which must not open a microphone in a pocket.
    if (reason === 'outOfMinutes' && !services.appState.isForeground()) {
      this.updateState(applyForcedMute(this.getState()));
    }
    this.updateState(applyResumption(this.getState(), reason));
    return true;
  }

  /** Ends listen-only when the user has allowed the microphone in the system settings. */
  async refreshMicrophonePermission(): Promise<void> {
    const { audio } = this;
    if (!audio || !this.getState().isListenOnly) return;
    const status = await this.dependencies.services.permissions.getPermission('microphone');
    if (status !== 'granted' || this.audio !== audio) return;
    const hasStarted = await audio.startDevice(true);
    if (this.audio !== audio) return;
    this.updateState({ isListenOnly: false, ...(hasStarted ? {} : applySuspension(this.getState(), 'interruption')) });
  }

  private async connectCall(call: Call, { displayName, getRoomCode, snapshot }: CallRequest): Promise<void> {
    const [code] = await Promise.all([getRoomCode(), this.startAudio(call)]);
    if (this.call !== call) return;
    // An undelivered leave would end the new membership of the same room.
    this.leavingSessions.get(code)?.close();
    this.leavingSessions.delete(code);
    call.code = code;
    call.session = new CallSession({
      ...this.dependencies,
      takeJoinSequence: this.dependencies.history.takeJoinSequence,
      code,
      displayName,
      initialState: getDeclaredState(this.getState()),
      listener: {
        onViewChange: (view) => this.applyView(call, view),
        onVoice: (participantId, message) => call.audio?.receiveVoice(participantId, message),
        onMuteAll: (muteAllNotice) => this.updateState({ ...applyForcedMute(this.getState()), muteAllNotice }),
        onFailed: (error) => this.endCall(error),
      },
    });
    call.session.start(snapshot);
  }

  /** Runs before the join, so that the join carries the mute state that fits the route. */
  private async startAudio(call: Call): Promise<void> {
    const { services } = this.dependencies;
    const isListenOnly = (await services.permissions.requestPermission('microphone')) !== 'granted';
    if (this.call !== call) return;
    call.audio = new CallAudio({
      ...this.dependencies,
      onVoiceProduced: (message) => call.session?.sendVoice(message),
      onTransmittingChange: (isTalking) => this.setTalking(this.getState().ownParticipantId, isTalking),
      onTalkingChange: (participantId, isTalking) => this.setTalking(participantId, isTalking),
    });
    const hasStarted = await call.audio.startDevice(!isListenOnly);
    if (this.call !== call) return;
    this.updateState({ isListenOnly, ...(hasStarted ? {} : applySuspension(this.getState(), 'interruption')) });
    this.updateState(applyInitialRoute(this.getState(), services.audio.getRoute()));
  }

  private applyView(call: Call, view: SessionView): void {
    if (this.call !== call || !view.room) return;
    if (this.getState().phase === 'active') return this.updateState(view);
    const { history, services } = this.dependencies;
    history.rememberRoom(view.room.code);
    const startedAtMs = services.clock.getWallTimeMs();
    this.updateState({ ...view, phase: 'active', startedAtMs, lastRoom: history.getLastRoom() });
    call.settleJoin(true);
  }

  private setTalking(participantId: string | null, isTalking: boolean): void {
    const otherIds = this.getState().talkingParticipantIds.filter((id) => id !== participantId);
    this.updateState({ talkingParticipantIds: isTalking && participantId ? [...otherIds, participantId] : otherIds });
  }
}

/** This phone's entry shows the local state at once, not the server's echo of it. */
function mergeOwnMember(state: CallData): CallData {
  const connection = state.connection === 'reconnecting' ? 'reconnecting' : 'connected';
  const members = state.members.map((member) =>
    member.isSelf ? ({ ...member, ...getDeclaredState(state), connection } as const) : member,
  );
  return { ...state, members };
}
