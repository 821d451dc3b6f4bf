import type { VoiceMessage } from '../protocol/frames';
import type { PeerMessage } from '../types';

import type { PairKeys, RandomSource } from './keys';
import { type ClockReading, decodePayload, encodePayload, type Payload, type PayloadContent } from './payloads';
import { PeerClock } from './PeerClock';
import { SecureChannel } from './SecureChannel';

export const HEARTBEAT_INTERVAL_MS = 500;
const SESSION_TIMEOUT_MS = 2500;

/** `unpaired` waits for this phone's user and `awaitingPeer` for the other's. Only `linked` carries the call. */
export type PeerState = 'searching' | 'unpaired' | 'awaitingPeer' | 'linked';

export interface PeerSessionHost {
  getRandomBytes: RandomSource;
  readClocks(): ClockReading;
  /** Whether this phone's user has paired with the peer. */
  hasPaired(): boolean;
  /** Sends on every link when `linkId` is undefined. */
  sendPacket(packet: Uint8Array, linkId: string | undefined): void;
  onStateChange(state: PeerState): void;
  onVoice(message: VoiceMessage): void;
  onMessage(message: PeerMessage): void;
}

/** The conversation with one other member, over a link of their own or through the hub. */
export class PeerSession {
  state: PeerState = 'searching';
  private readonly channel: SecureChannel;
  private clock = new PeerClock();
  private lastHeard?: { atMs: number; linkId: string };
  /** Undefined until the session's first heartbeat, and after a `leave`. */
  private hasPeerPaired?: boolean;

  constructor(
    keys: PairKeys,
    private readonly host: PeerSessionHost,
  ) {
    this.channel = new SecureChannel(keys, host.getRandomBytes);
  }

  isAddressee(packet: Uint8Array): boolean {
    return this.channel.isAddressee(packet);
  }

  /** Call every `HEARTBEAT_INTERVAL_MS`, and whenever a link or a pairing is added. */
  maintainSession(): void {
    const nowMs = this.host.readClocks().monotonicTimeMs;
    if (this.lastHeard && nowMs - this.lastHeard.atMs > SESSION_TIMEOUT_MS) this.closeSession();
    const handshake = this.channel.createHandshake();
    if (handshake) this.host.sendPacket(handshake, undefined);
    else this.sendHeartbeat();
    this.updateState();
  }

  handleLinkClosed(linkId: string): void {
    if (this.lastHeard?.linkId === linkId) this.closeSession();
  }

  /** Discards `content` unless the peer is linked. */
  sendContent(content: PayloadContent): void {
    if (this.state === 'linked') this.sealAndSend(content);
  }

  /** Returns whether `packet` proves that the peer is at the other end of `linkId` now. */
  receivePacket(packet: Uint8Array, linkId: string): boolean {
    const event = this.channel.openPacket(packet);
    if (event === null) return false;
    if (event.type === 'reply') {
      this.host.sendPacket(event.packet, linkId);
      return false;
    }

    const receivedAt = this.host.readClocks();
    const isFirstContact = this.lastHeard === undefined;
    this.lastHeard = { atMs: receivedAt.monotonicTimeMs, linkId };
    if (isFirstContact) this.sendHeartbeat();
    const payload = event.type === 'data' ? decodePayload(event.plaintext) : null;
    if (payload) this.handlePayload(payload, receivedAt);
    return true;
  }

  closeSession(): void {
    this.channel.closeSession();
    this.clock = new PeerClock();
    this.lastHeard = undefined;
    this.hasPeerPaired = undefined;
    this.updateState();
  }

  private handlePayload({ sentAt, content }: Payload, receivedAt: ClockReading): void {
    const skewMs = this.clock.measureSkewMs(sentAt, receivedAt);
    if (content.type === 'heartbeat') {
      this.hasPeerPaired = content.hasPaired;
      this.updateState();
    } else if (this.state === 'linked' && content.type === 'voice') {
      this.host.onVoice({ ...content.message, captureTimeMs: content.message.captureTimeMs + skewMs });
    } else if (this.state === 'linked' && content.type === 'control') {
      this.host.onMessage(content.message);
      if (content.message.type === 'leave') this.unlinkUntilHeartbeat();
    }
  }

  /** A peer who left is not listed, so it must receive nothing. Another heartbeat links and lists it again. */
  private unlinkUntilHeartbeat(): void {
    this.hasPeerPaired = undefined;
    this.updateState();
  }

  private sendHeartbeat(): void {
    this.sealAndSend({ type: 'heartbeat', hasPaired: this.host.hasPaired() });
  }

  private sealAndSend(content: PayloadContent): void {
    if (!this.lastHeard) return;
    const packet = this.channel.sealData(encodePayload({ sentAt: this.host.readClocks(), content }));
    if (packet) this.host.sendPacket(packet, this.lastHeard.linkId);
  }

  private updateState(): void {
    const state = this.computeState();
    if (state === this.state) return;
    this.state = state;
    this.host.onStateChange(state);
  }

  private computeState(): PeerState {
    if (this.hasPeerPaired === undefined) return 'searching';
    if (!this.host.hasPaired()) return 'unpaired';
    return this.hasPeerPaired ? 'linked' : 'awaitingPeer';
  }
}
