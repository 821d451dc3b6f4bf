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

/** One stay in a room, from the request to its end. `code` and `session` are set as it starts. */
interface Membership {
  code?: string;
  session?: CallSession;
  /** Whether a mute or a route change followed the request. It then overrides the join's initial mute state. */
  hasMuteStateChanged?: boolean;
  settleJoin(hasJoined: boolean): void;
}

/** Starts and ends calls, and keeps the audio and the room in step with the store. */
export class CallController {
  /** Runs from the first join to the end of the call, also across a switch to another room. */
  audio: CallAudio | undefined;

  /** May still hold the device, for its closing cue. */
  private previousAudio: CallAudio | undefined;
  private activeMembership: Membership | null = null;
  /** Awaits the server's answer. It replaces `activeMembership` only when accepted, so a failed join ends no call. */
  private pendingMembership: Membership | null = null;
  /** Sessions that may still be delivering their leave, by room code. */
  private readonly leavingSessions = new Map<string, CallSession>();
  /** The state for which cues were last played. */
  private announcedState: CallData | null = null;

  constructor(
    private readonly store: { getState(): CallData; setState(state: CallData): void },
    private readonly dependencies: CallDependencies,
  ) {}

  get session(): CallSession | undefined {
    return (this.activeMembership ?? this.pendingMembership)?.session;
  }

  getState(): CallData {
    return this.store.getState();
  }

  /** The only writer of the store. Values that are equal keep their identity, so that no view renders in vain. */
  updateState(change: Partial<CallData>): void {
    const previous = this.getState();
    const next = replaceEqualDeep(previous, mergeOwnMember({ ...previous, ...change }));
    if (next === previous) return;
    if (this.pendingMembership && next.muteState !== previous.muteState) {
      this.pendingMembership.hasMuteStateChanged = true;
    }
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

  /** Resolves to true once the call is active in the requested room. */
  startCall(request: CallRequest): Promise<boolean> {
    this.cancelJoin();
    return new Promise((settleJoin) => {
      const membership: Membership = { settleJoin };
      this.pendingMembership = membership;
      this.updateState({ phase: this.activeMembership ? 'active' : 'joining', error: null });
      this.openSession(membership, request).catch((error: unknown) => {
        this.dependencies.services.logError('starting a call', error);
        this.endMembership(membership, toCallError(error));
      });
    });
  }

  /** A second membership of the active call's room is never started, because the first one's leave would end both. */
  async joinRoom(code: string, request: Omit<CallRequest, 'getRoomCode'>): Promise<boolean> {
    if (code !== this.activeMembership?.code) return this.startCall({ ...request, getRoomCode: async () => code });
    this.cancelJoin();
    return true;
  }

  cancelJoin(): void {
    if (this.pendingMembership) this.endMembership(this.pendingMembership, null);
  }

  leaveCall(): void {
    this.cancelJoin();
    if (this.activeMembership) this.endMembership(this.activeMembership, null);
  }

  async resumeAudio(reason: SuspensionReason): Promise<boolean> {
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

  private async openSession(membership: Membership, request: CallRequest): Promise<void> {
    const [code] = await Promise.all([request.getRoomCode(), this.audio ? undefined : this.startAudio(membership)]);
    if (this.pendingMembership !== membership) return;
    // An undelivered leave would end the new membership of the same room.
    this.leavingSessions.get(code)?.close();
    this.leavingSessions.delete(code);
    membership.code = code;
    membership.session = new CallSession({
      ...this.dependencies,
      takeJoinSequence: this.dependencies.history.takeJoinSequence,
      code,
      displayName: request.displayName,
      initialState: getDeclaredState(
        this.activeMembership ? getSwitchState(this.getState(), membership) : this.getState(),
      ),
      listener: {
        onViewChange: (view) => this.applyView(membership, view),
        onVoice: (participantId, message) => this.audio?.receiveVoice(participantId, message),
        onMuteAll: (muteAllNotice) => this.updateState({ ...applyForcedMute(this.getState()), muteAllNotice }),
        onFailed: (error) => this.endMembership(membership, error),
      },
    });
    membership.session.startSession(request.snapshot);
  }

  /** Runs before the join, so that the join carries the mute state that fits the route. */
  private async startAudio(membership: Membership): Promise<void> {
    const { services } = this.dependencies;
    this.previousAudio?.close();
    const isListenOnly = (await services.permissions.requestPermission('microphone')) !== 'granted';
    if (this.pendingMembership !== membership) return;
    this.audio = new CallAudio({
      ...this.dependencies,
      onVoiceProduced: (message) => this.activeMembership?.session?.sendVoice(message),
      onTransmittingChange: (isTalking) => this.setTalking(this.getState().ownParticipantId, isTalking),
      onTalkingChange: (participantId, isTalking) => this.setTalking(participantId, isTalking),
    });
    const hasStarted = await this.audio.startDevice(!isListenOnly);
    if (this.pendingMembership !== membership) return;
    this.updateState({ isListenOnly, ...(hasStarted ? {} : applySuspension(this.getState(), 'interruption')) });
    this.updateState(applyInitialRoute(this.getState(), services.audio.getRoute()));
  }

  private applyView(membership: Membership, view: SessionView): void {
    if (membership === this.activeMembership) return this.updateState(view);
    if (membership !== this.pendingMembership || !view.room) return;
    const { history, services } = this.dependencies;
    this.pendingMembership = null;
    if (this.activeMembership) {
      this.releaseMembership(this.activeMembership, null);
      this.updateState(getSwitchState(this.getState(), membership));
    }
    this.activeMembership = membership;
    history.rememberRoom(view.room.code);
    const startedAtMs = services.clock.getWallTimeMs();
    this.updateState({ ...view, phase: 'active', startedAtMs, lastRoom: history.getLastRoom() });
    membership.settleJoin(true);
  }

  /** A null `error` is the user's Leave or cancellation. The call ends too, unless it is active in another room. */
  private endMembership(membership: Membership, error: CallError | null): void {
    if (membership !== this.activeMembership && membership !== this.pendingMembership) return;
    const { history, serverClock } = this.dependencies;
    if (this.activeMembership && this.activeMembership !== membership) {
      this.releaseMembership(membership, error);
      return this.updateState({ error });
    }

    this.closeAudio({ isCueEnabled: error !== null && membership === this.activeMembership });
    this.releaseMembership(membership, error);
    if (this.pendingMembership) this.releaseMembership(this.pendingMembership, null);
    serverClock.stopTracking();
    this.updateState({
      ...IDLE_CALL_STATE,
      ...applyResumption(this.getState(), 'interruption'),
      error,
      lastRoom: history.getLastRoom(),
    });
  }

  /** The cue is the only notice that a pocketed phone gives of a call that ended by itself. */
  private closeAudio({ isCueEnabled }: { isCueEnabled: boolean }): void {
    if (isCueEnabled) this.playCue('callEnded');
    this.previousAudio = this.audio;
    this.audio = undefined;
    // An interrupted device plays nothing, and may deliver no callback that runs the closing timeout.
    if (isCueEnabled && !this.getState().suspensions.includes('interruption')) this.previousAudio?.closeAfterCue();
    else this.previousAudio?.close();
  }

  private releaseMembership(membership: Membership, error: CallError | null): void {
    const { code, session } = membership;
    const { history } = this.dependencies;
    const wasActive = membership === this.activeMembership;
    if (wasActive) this.activeMembership = null;
    else this.pendingMembership = null;
    membership.settleJoin(false);
    if (!code || !session) return;

    if (error === null) {
      session.leaveRoom();
      this.leavingSessions.set(code, session);
    }
    if (error?.reason === 'room_not_found' || error?.reason === 'removed_from_room') history.forgetRoom(code);
    else if (wasActive) history.rememberRoom(code);
  }

  private setTalking(participantId: string | null, isTalking: boolean): void {
    const otherIds = this.getState().talkingParticipantIds.filter((id) => id !== participantId);
    this.updateState({ talkingParticipantIds: isTalking && participantId ? [...otherIds, participantId] : otherIds });
  }
}

/** The state between two rooms: that of a first join whose audio has started. */
function getSwitchState(state: CallData, { hasMuteStateChanged }: Membership): CallData {
  const { isListenOnly, audioRoute, muteState } = state;
  const microphone = hasMuteStateChanged ? { audioRoute, muteState } : applyInitialRoute(state, audioRoute);
  return { ...state, ...IDLE_CALL_STATE, phase: 'joining', isListenOnly, ...microphone };
}

/** This phone's entry shows the local state at once, not the server's echo of it. */
function mergeOwnMember(state: CallData): CallData {
  const connection = state.connection === 'reconnecting' ? 'reconnecting' : 'connected';
  const members = state.members.map((member) =>
    member.isSelf ? ({ ...member, ...getDeclaredState(state), connection } as const) : member,
  );
  return { ...state, members };
}
