import type { Network, Socket } from '@/services/network';

import { decodeFrame, encodeFrame, type Frame } from './protocol/frames';
import { parseServerMessage, type ClientMessage, type ServerMessage } from './protocol/messages';
import type { Scheduler } from './Scheduler';

const PING_AFTER_SILENCE_MS = 1500;
const MIN_PING_SPACING_MS = 1500;
const MAX_ROUND_TRIP_SAMPLE_SPACING_MS = 3000;
/** Leaves room for the period of `runHeartbeat` inside the protocol's 1,000 ms. */
const ACK_DELAY_MS = 900;
/** The server acknowledges only when voice arrives, so the tail of a talk spurt needs a pong. */
const PING_AFTER_UNACKNOWLEDGED_MS = 2000;
const MAX_UNACKNOWLEDGED_AGE_MS = 3000;
const MAX_PENDING_PING_COUNT = 16;
const COUNTER_MASK = 0xffff;

export interface RoundTrip {
  sentAtMs: number;
  durationMs: number;
}

export interface ChannelListener {
  onOpen(channel: Channel): void;
  onClose(channel: Channel, code: number): void;
  onMessage(channel: Channel, message: ServerMessage): void;
  onVoice(voiceId: number, body: Uint8Array): void;
  onPong(roundTrip: RoundTrip, serverTimeMs: number): void;
  onVoiceAcknowledged(roundTrip: RoundTrip): void;
}

/** One WebSocket, with the heartbeat and the voice acknowledgements that are counted per socket. */
export class Channel {
  readonly createdAtMs: number;
  private readonly socket: Socket;
  private lastReceivedAtMs: number;
  private lastRoundTripAtMs: number;

  private lastPingId = 0;
  private lastPingAtMs = -Infinity;
  private readonly pingSendTimesMs = new Map<number, number>();

  private acknowledgedVoiceCount = 0;
  private readonly unacknowledgedSendTimesMs: number[] = [];
  private receivedVoiceCount = 0;
  private ackDueAtMs = Infinity;

  constructor(
    network: Pick<Network, 'openSocket'>,
    url: string,
    private readonly scheduler: Scheduler,
    private readonly listener: ChannelListener,
  ) {
    this.createdAtMs = this.lastReceivedAtMs = this.lastRoundTripAtMs = scheduler.getTimeMs();
    this.socket = network.openSocket(url, {
      onOpen: () => listener.onOpen(this),
      onClose: (code) => listener.onClose(this, code),
      onMessage: (data) => this.receiveData(data),
    });
  }

  getSilenceMs(): number {
    return this.scheduler.getTimeMs() - this.lastReceivedAtMs;
  }

  hasPendingPing(): boolean {
    return this.pingSendTimesMs.size > 0;
  }

  sendMessage(message: ClientMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  /** Drops `body` while the socket is backed up, because the kernel would deliver it late. */
  sendVoice(body: Uint8Array): void {
    if (this.getUnacknowledgedAgeMs() > MAX_UNACKNOWLEDGED_AGE_MS) return;
    this.unacknowledgedSendTimesMs.push(this.scheduler.getTimeMs());
    this.sendFrame({ type: 'voice', body });
  }

  sendPing(): void {
    this.lastPingId = (this.lastPingId + 1) & COUNTER_MASK;
    this.lastPingAtMs = this.scheduler.getTimeMs();
    this.pingSendTimesMs.set(this.lastPingId, this.lastPingAtMs);
    this.pingSendTimesMs.delete((this.lastPingId - MAX_PENDING_PING_COUNT) & COUNTER_MASK);
    this.ackDueAtMs = Infinity;
    this.sendFrame({ type: 'ping', pingId: this.lastPingId, voiceCount: this.receivedVoiceCount });
  }

  /** Sends a ping unless one was sent recently. */
  requestPing(): void {
    if (this.scheduler.getTimeMs() - this.lastPingAtMs >= MIN_PING_SPACING_MS) this.sendPing();
  }

  /** Sends the ping or the acknowledgement that is due. */
  runHeartbeat(): void {
    const nowMs = this.scheduler.getTimeMs();
    const needsPing =
      this.getSilenceMs() >= PING_AFTER_SILENCE_MS ||
      this.getUnacknowledgedAgeMs() >= PING_AFTER_UNACKNOWLEDGED_MS ||
      nowMs - this.lastRoundTripAtMs >= MAX_ROUND_TRIP_SAMPLE_SPACING_MS;
    if (needsPing) this.requestPing();
    if (nowMs >= this.ackDueAtMs) {
      this.ackDueAtMs = Infinity;
      this.sendFrame({ type: 'ack', voiceCount: this.receivedVoiceCount });
    }
  }

  close(): void {
    this.socket.close();
  }

  private sendFrame(frame: Frame): void {
    this.socket.send(encodeFrame(frame));
  }

  private getUnacknowledgedAgeMs(): number {
    return this.scheduler.getTimeMs() - (this.unacknowledgedSendTimesMs[0] ?? Infinity);
  }

  private receiveData(data: string | Uint8Array): void {
    this.lastReceivedAtMs = this.scheduler.getTimeMs();
    if (typeof data === 'string') {
      const message = parseServerMessage(data);
      if (message) this.listener.onMessage(this, message);
    } else {
      const frame = decodeFrame(data);
      if (frame) this.receiveFrame(frame);
    }
    this.scheduler.tick();
  }

  private receiveFrame(frame: Frame): void {
    if (frame.type === 'relayedVoice') {
      this.receivedVoiceCount = (this.receivedVoiceCount + 1) & COUNTER_MASK;
      this.ackDueAtMs = Math.min(this.ackDueAtMs, this.lastReceivedAtMs + ACK_DELAY_MS);
      this.listener.onVoice(frame.voiceId, frame.body);
    } else if (frame.type === 'ack') {
      const sentAtMs = this.acknowledgeVoice(frame.voiceCount);
      if (sentAtMs !== undefined) this.listener.onVoiceAcknowledged(this.completeRoundTrip(sentAtMs));
    } else if (frame.type === 'pong') {
      this.acknowledgeVoice(frame.voiceCount);
      const sentAtMs = this.pingSendTimesMs.get(frame.pingId);
      this.pingSendTimesMs.delete(frame.pingId);
      if (sentAtMs !== undefined) this.listener.onPong(this.completeRoundTrip(sentAtMs), frame.serverTimeMs);
    }
  }

  /** Returns the send time of the newest frame that `voiceCount` newly covers. */
  private acknowledgeVoice(voiceCount: number): number | undefined {
    const newCount = (voiceCount - this.acknowledgedVoiceCount) & COUNTER_MASK;
    if (newCount > this.unacknowledgedSendTimesMs.length) return undefined;
    this.acknowledgedVoiceCount = voiceCount;
    return this.unacknowledgedSendTimesMs.splice(0, newCount).pop();
  }

  private completeRoundTrip(sentAtMs: number): RoundTrip {
    this.lastRoundTripAtMs = this.lastReceivedAtMs;
    return { sentAtMs, durationMs: this.lastReceivedAtMs - sentAtMs };
  }
}
