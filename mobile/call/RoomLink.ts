import type { Api, DeviceCredentials } from '@/lib/api/client';
import type { Unsubscribe } from '@/lib/emitter';
import { buildSocketUrl } from '@/lib/webSocket';
import type { CoreServices } from '@/services';

import { toCallError } from './callErrors';
import { Connection, type ConnectionListener } from './Connection';
import { CloseCode, type JoinAccepted, type JoinPayload, type Rejection } from './protocol/messages';
import type { Scheduler } from './Scheduler';
import type { ServerClock } from './ServerClock';
import type { CallError } from './types';

const FIRST_JOIN_TIMEOUT_MS = 20_000;
const MAX_FIRST_JOIN_FAILURE_COUNT = 3;
/** After this the server has freed the slot by itself, and a join would announce a new member. */
const LEAVE_DELIVERY_TIMEOUT_MS = 60_000;

export interface RoomLinkDependencies {
  services: Pick<CoreServices, 'network' | 'logError'>;
  api: Pick<Api, 'getCredentials' | 'clearCredentials'>;
  scheduler: Scheduler;
  serverClock: ServerClock;
  /** Returns a larger number on every call, across launches. */
  takeJoinSequence(): number;
}

export interface RoomLinkListener extends Pick<
  ConnectionListener,
  'isLinkFast' | 'onJoined' | 'onConnectedChange' | 'onMessage' | 'onVoice' | 'onRoundTrip'
> {
  getJoinState(): Omit<JoinPayload, 'code' | 'deviceId' | 'deviceToken' | 'joinSequence'>;
  /** Messages sent from here precede the leave. */
  onLeaving(): void;
  /** The link has closed for good. */
  onFailed(error: CallError): void;
}

/** Membership of one room: authenticates joins, decides which failures end the call, and delivers the leave. */
export class RoomLink {
  readonly connection: Connection;

  private phase: 'firstJoin' | 'member' | 'leaving' | 'closed' = 'firstJoin';
  private credentials: DeviceCredentials = { deviceId: '', deviceToken: '' };
  private credentialRenewal: 'notTried' | 'pending' | 'done' = 'notTried';
  private failureCount = 0;
  private cancelDeadline: Unsubscribe = () => undefined;

  constructor(
    private readonly code: string,
    private readonly dependencies: RoomLinkDependencies,
    private readonly listener: RoomLinkListener,
  ) {
    const { services, scheduler, serverClock } = dependencies;
    this.connection = new Connection({
      url: buildSocketUrl(services.network.apiUrl, `/rooms/${encodeURIComponent(code)}/socket`),
      network: services.network,
      scheduler,
      listener: {
        createJoin: () => this.createJoin(),
        isLinkFast: () => this.phase !== 'firstJoin' && listener.isLinkFast(),
        onJoined: (accepted) => this.handleJoined(accepted),
        onJoinRejected: (rejection) => this.handleRejection(rejection),
        onAttemptFailed: () => this.countFailure(),
        onClosedByServer: (closeCode) => this.handleClose(closeCode),
        onConnectedChange: () => this.getMemberListener()?.onConnectedChange(),
        onMessage: (message) => this.getMemberListener()?.onMessage(message),
        onVoice: (voiceId, body) => this.getMemberListener()?.onVoice(voiceId, body),
        onRoundTrip: (roundTrip) => this.getMemberListener()?.onRoundTrip(roundTrip),
        onServerTime: (requestSentAtMs, serverTimeMs) => {
          if (this.phase !== 'leaving') serverClock.recordExchange(requestSentAtMs, serverTimeMs);
        },
      },
    });
  }

  /** With `isMember`, a missing network is an outage with unlimited retries instead of a failed join. */
  async open({ isMember }: { isMember: boolean }): Promise<void> {
    if (isMember) this.phase = 'member';
    else this.setDeadline(FIRST_JOIN_TIMEOUT_MS);
    try {
      this.credentials = await this.dependencies.api.getCredentials();
    } catch (error) {
      return this.failLink(toCallError(error));
    }
    if (this.phase === 'firstJoin' || this.phase === 'member') this.connection.open();
  }

  /** Keeps connecting until the server confirms, so that leaving without signal also frees the slot. */
  leaveRoom(): void {
    this.sendLeave();
    if (this.phase !== 'member') return this.close();
    this.phase = 'leaving';
    this.setDeadline(LEAVE_DELIVERY_TIMEOUT_MS);
  }

  close(): void {
    this.phase = 'closed';
    this.cancelDeadline();
    this.connection.close();
  }

  failLink(error: CallError): void {
    const isInUse = this.phase === 'firstJoin' || this.phase === 'member';
    this.close();
    if (isInUse) this.listener.onFailed(error);
  }

  private sendLeave(): void {
    this.listener.onLeaving();
    this.connection.sendLeave();
  }

  private getMemberListener(): RoomLinkListener | null {
    return this.phase === 'member' ? this.listener : null;
  }

  private setDeadline(timeoutMs: number): void {
    this.cancelDeadline = this.dependencies.scheduler.setTimeout(
      () => this.failLink({ reason: 'unreachable' }),
      timeoutMs,
    );
  }

  private createJoin(): JoinPayload {
    const joinSequence = this.dependencies.takeJoinSequence();
    return { code: this.code, ...this.credentials, joinSequence, ...this.listener.getJoinState() };
  }

  private handleJoined(accepted: JoinAccepted): void {
    if (this.phase === 'leaving') return this.sendLeave();
    this.phase = 'member';
    this.credentialRenewal = 'notTried';
    this.cancelDeadline();
    this.listener.onJoined(accepted);
  }

  private handleRejection({ reason, message, maxMembers }: Rejection): void {
    switch (reason) {
      case 'room_full':
        return this.failLink({ reason, maxMembers });
      case 'room_not_found':
      case 'removed_from_room':
      case 'invalid_display_name':
        return this.failLink({ reason });
      case 'unauthenticated':
        return void this.renewCredentials();
      case 'rate_limited':
        return this.phase === 'firstJoin' ? this.failLink({ reason }) : undefined;
      case 'invalid_message':
        // Another attempt would send the same join.
        this.dependencies.services.logError('joining the room', new Error(message));
        return this.failLink({ reason: 'unreachable' });
      default:
        return this.countFailure();
    }
  }

  private async renewCredentials(): Promise<void> {
    if (this.credentialRenewal === 'pending') return;
    if (this.credentialRenewal === 'done' || this.phase === 'leaving') return this.failLink({ reason: 'unreachable' });
    const { api, services } = this.dependencies;
    this.credentialRenewal = 'pending';
    try {
      await api.clearCredentials();
      this.credentials = await api.getCredentials();
      this.credentialRenewal = 'done';
      this.connection.reconnectNow();
    } catch (error) {
      this.credentialRenewal = 'notTried';
      services.logError('registering the device after a refused token', error);
    }
  }

  private countFailure(): void {
    if (this.phase !== 'firstJoin') return;
    this.failureCount += 1;
    if (this.failureCount >= MAX_FIRST_JOIN_FAILURE_COUNT) this.failLink({ reason: 'unreachable' });
  }

  private handleClose(code: number): void {
    if (code === CloseCode.replaced) this.failLink({ reason: 'replaced' });
    else if (code === CloseCode.removed) this.failLink({ reason: 'removed_from_room' });
    else if (code === CloseCode.normal && this.phase === 'leaving') this.close();
  }
}
