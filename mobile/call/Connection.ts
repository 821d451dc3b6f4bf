import type { Unsubscribe } from '@/lib/emitter';
import type { Network } from '@/services/network';

import { Channel, type ChannelListener, type RoundTrip } from './Channel';
import {
  CloseCode,
  type ClientMessage,
  type JoinAccepted,
  type JoinPayload,
  type Rejection,
  type ServerMessage,
} from './protocol/messages';
import { BACKOFF_AFTER_MS, FAST_PACE, SLOW_PACE, type RacePace } from './racePace';
import type { Scheduler } from './Scheduler';

const POLL_INTERVAL_MS = 100;
const RACE_AFTER_SILENCE_MS = 3000;
const STALL_AFTER_SILENCE_MS = 3500;
const MAX_FRESH_ROUND_TRIP_MS = 2000;

export interface ConnectionListener {
  createJoin(): JoinPayload;
  /** Whether the link was last known to be fast. */
  isLinkFast(): boolean;
  onJoined(accepted: JoinAccepted): void;
  /** Attempts continue unless the listener calls `close`. */
  onJoinRejected(rejection: Rejection): void;
  onAttemptFailed(): void;
  /** The joined socket was closed by something other than this connection's own newer join. */
  onClosedByServer(code: number): void;
  /** `isConnected` changed without a join. */
  onConnectedChange(): void;
  onMessage(message: ServerMessage): void;
  onVoice(voiceId: number, body: Uint8Array): void;
  /** Only for exchanges that were not held up by an outage. */
  onRoundTrip(roundTrip: RoundTrip): void;
  onServerTime(requestSentAtMs: number, serverTimeMs: number): void;
}

export interface ConnectionOptions {
  url: string;
  network: Network;
  scheduler: Scheduler;
  listener: ConnectionListener;
}

/**
 * Keeps one joined socket to the room. After an outage TCP waits about as long again before it retransmits, so a
 * silent socket is raced by new ones, and whichever proves alive first is kept.
 */
export class Connection {
  isConnected = false;

  private joinedChannel: Channel | null = null;
  /** The open socket whose join awaits its answer. */
  private candidate: { channel: Channel; joinSentAtMs: number } | null = null;
  private readonly openingChannels = new Set<Channel>();
  /** The server may close the joined socket because of a join from this connection. */
  private hasSentNewerJoin = false;
  private race: { startedAtMs: number; isAttemptUrgent: boolean } | null = null;
  private lastAttemptAtMs = -Infinity;
  private subscriptions: Unsubscribe[] = [];

  private readonly channelListener: ChannelListener = {
    onOpen: (channel) => this.handleOpen(channel),
    onClose: (channel, code) => this.handleClose(channel, code),
    onMessage: (channel, message) => this.handleMessage(channel, message),
    onVoice: (voiceId, body) => this.options.listener.onVoice(voiceId, body),
    onPong: (roundTrip, serverTimeMs) => this.handlePong(roundTrip, serverTimeMs),
    onVoiceAcknowledged: (roundTrip) => {
      if (!this.race) this.options.listener.onRoundTrip(roundTrip);
    },
  };

  constructor(private readonly options: ConnectionOptions) {}

  open(): void {
    const { network, scheduler } = this.options;
    let lastNetworkType: string | undefined;
    this.subscriptions = [
      scheduler.setInterval(() => this.checkSockets(), POLL_INTERVAL_MS),
      // "Offline" is ignored because the platform can be wrong. A new network only brings an attempt forward.
      network.subscribeToConnectivity(({ isOnline, type }) => {
        const networkType = isOnline ? type : 'none';
        if (isOnline && networkType !== lastNetworkType) this.reconnectNow();
        lastNetworkType = networkType;
      }),
    ];
    this.reconnectNow();
  }

  close(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = [];
    this.stopRace();
    this.dropCandidate();
    this.joinedChannel?.close();
    this.joinedChannel = null;
    this.isConnected = false;
  }

  reconnectNow(): void {
    if (this.subscriptions.length === 0) return;
    // The platform reports the current network right after `open` subscribes.
    const isAttemptNew = this.getTimeMs() - this.lastAttemptAtMs < POLL_INTERVAL_MS && this.openingChannels.size > 0;
    if (!isAttemptNew) this.startRace();
  }

  /** A stalled socket still takes the message, because it delivers it if it wins the race. */
  sendMessage(message: ClientMessage): void {
    this.joinedChannel?.sendMessage(message);
  }

  /** Also reaches the socket whose join may be about to replace the joined one. */
  sendLeave(): void {
    for (const channel of [this.joinedChannel, this.candidate?.channel]) {
      channel?.sendMessage({ type: 'leave', payload: {} });
    }
  }

  sendVoice(body: Uint8Array): void {
    if (this.isConnected) this.joinedChannel?.sendVoice(body);
  }

  /** Takes an extra round-trip sample: at once when `isUrgent`, otherwise at the usual ping rate at most. */
  measureRoundTrip(isUrgent: boolean): void {
    if (isUrgent) this.joinedChannel?.sendPing();
    else this.joinedChannel?.requestPing();
  }

  private getTimeMs(): number {
    return this.options.scheduler.getTimeMs();
  }

  private isBackingOff(): boolean {
    return this.race !== null && this.getTimeMs() - this.race.startedAtMs >= BACKOFF_AFTER_MS;
  }

  private getPace(): RacePace {
    return this.options.listener.isLinkFast() && !this.isBackingOff() ? FAST_PACE : SLOW_PACE;
  }

  private checkSockets(): void {
    this.joinedChannel?.runHeartbeat();
    const silenceMs = this.joinedChannel?.getSilenceMs() ?? Infinity;
    if (silenceMs >= RACE_AFTER_SILENCE_MS && !this.race) this.startRace();
    // The old socket's close can arrive just before the answer to the join that replaced it.
    const isHandingOver = !this.joinedChannel && this.hasPriorityJoin();
    if (silenceMs >= STALL_AFTER_SILENCE_MS && !isHandingOver) this.setConnected(false);

    const expiredAtMs = this.getTimeMs() - this.getPace().attemptTimeoutMs;
    this.dropOpeningChannels(expiredAtMs);
    if (this.candidate && this.candidate.joinSentAtMs <= expiredAtMs) this.dropCandidate();
    this.startDueAttempt();
  }

  private startRace(): void {
    this.race = { startedAtMs: this.getTimeMs(), isAttemptUrgent: true };
    this.joinedChannel?.sendPing();
    this.startDueAttempt();
  }

  private stopRace(): void {
    this.race = null;
    this.dropOpeningChannels();
  }

  private startDueAttempt(): void {
    if (!this.race || this.hasPriorityJoin()) return;
    // An attempt that has already failed takes no bandwidth from the next.
    const isLinkIdle = this.openingChannels.size === 0 && !this.isBackingOff();
    const { attemptIntervalMs } = isLinkIdle ? FAST_PACE : this.getPace();
    if (!this.race.isAttemptUrgent && this.getTimeMs() - this.lastAttemptAtMs < attemptIntervalMs) return;
    this.race.isAttemptUrgent = false;
    this.lastAttemptAtMs = this.getTimeMs();
    const { network, url, scheduler } = this.options;
    this.openingChannels.add(new Channel(network, url, scheduler, this.channelListener));
  }

  private hasPriorityJoin(): boolean {
    return this.candidate !== null && this.getTimeMs() - this.candidate.joinSentAtMs < this.getPace().joinPriorityMs;
  }

  private dropOpeningChannels(createdUntilMs = Infinity): void {
    for (const channel of this.openingChannels) {
      if (channel.createdAtMs > createdUntilMs) continue;
      this.openingChannels.delete(channel);
      channel.close();
    }
  }

  private dropCandidate(): void {
    this.candidate?.channel.close();
    this.candidate = null;
  }

  private setConnected(isConnected: boolean): void {
    if (this.isConnected === isConnected) return;
    this.isConnected = isConnected;
    this.options.listener.onConnectedChange();
  }

  private handleOpen(channel: Channel): void {
    this.openingChannels.delete(channel);
    this.dropOpeningChannels();
    this.dropCandidate();
    this.candidate = { channel, joinSentAtMs: this.getTimeMs() };
    this.hasSentNewerJoin = true;
    channel.sendMessage({ type: 'join', payload: this.options.listener.createJoin() });
  }

  private handleClose(channel: Channel, code: number): void {
    const { listener } = this.options;
    if (channel !== this.joinedChannel) {
      this.openingChannels.delete(channel);
      if (channel === this.candidate?.channel) this.candidate = null;
      return listener.onAttemptFailed();
    }

    this.joinedChannel = null;
    // Waiting out the interval keeps a server that closes every socket right after its join from causing a busy loop.
    this.race ??= { startedAtMs: this.getTimeMs(), isAttemptUrgent: false };
    const isOwnReplacement = code === CloseCode.replaced && this.hasSentNewerJoin;
    if (isOwnReplacement && this.candidate) return;
    if (!isOwnReplacement) listener.onClosedByServer(code);
    this.setConnected(false);
    this.startDueAttempt();
  }

  private handleMessage(channel: Channel, message: ServerMessage): void {
    if (channel === this.joinedChannel) return this.options.listener.onMessage(message);
    if (channel !== this.candidate?.channel) return;
    if (message.type === 'joinAccepted') {
      this.options.listener.onServerTime(this.candidate.joinSentAtMs, message.payload.serverTimeMs);
      this.adoptChannel(channel);
      this.options.listener.onJoined(message.payload);
    } else if (message.type === 'requestRejected') {
      this.dropCandidate();
      this.options.listener.onJoinRejected(message.payload);
    }
  }

  private adoptChannel(channel: Channel): void {
    this.stopRace();
    this.joinedChannel?.close();
    this.joinedChannel = channel;
    this.candidate = null;
    this.hasSentNewerJoin = false;
    this.isConnected = true;
    channel.sendPing();
  }

  private handlePong(roundTrip: RoundTrip, serverTimeMs: number): void {
    this.options.listener.onServerTime(roundTrip.sentAtMs, serverTimeMs);
    if (!this.race) return this.options.listener.onRoundTrip(roundTrip);

    // Old data arriving in a burst does not show that the socket works now, in both directions.
    if (roundTrip.sentAtMs >= this.race.startedAtMs && roundTrip.durationMs <= MAX_FRESH_ROUND_TRIP_MS) {
      // A candidate stays: the server may already have accepted its join.
      this.stopRace();
      this.setConnected(true);
    } else if (!this.joinedChannel?.hasPendingPing()) {
      this.joinedChannel?.sendPing();
    }
  }
}
