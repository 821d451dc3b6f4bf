import type { VoiceMessage } from '../protocol/frames';
import type { PeerMessage } from '../types';

import { derivePairKeys, type IdentityKeys } from './keys';
import type { PayloadContent } from './payloads';
import { PeerSession, type PeerState } from './PeerSession';
import { type DirectTransportServices, StarTopology } from './StarTopology';

/** Another member whose phone can link with this one. The server vouches for `publicKey`. */
export interface DirectPeer {
  participantId: string;
  publicKey: string;
}

export interface DirectNetworkHost {
  identity: IdentityKeys;
  roomKey: string;
  getServerTimeMs(): number;
  hasPaired(publicKey: string): boolean;
  onPeerState(participantId: string, state: PeerState, pairingCode: string): void;
  onVoice(participantId: string, message: VoiceMessage): void;
  onMessage(participantId: string, message: PeerMessage): void;
  onRadioStatus(isAvailable: boolean): void;
}

/** The direct transport of one room under one room key: a session for each peer, over a star of links. */
export class DirectNetwork {
  /** Keyed by public key. Null marks a key from which no session can be derived. */
  private readonly sessions = new Map<string, PeerSession | null>();
  private readonly topology: StarTopology;

  constructor(
    private readonly services: DirectTransportServices,
    private readonly host: DirectNetworkHost,
    peers: DirectPeer[],
  ) {
    this.setPeers(peers);
    this.topology = new StarTopology(services, {
      roomKey: host.roomKey,
      getRank: () => [...this.sessions.keys()].filter((publicKey) => publicKey < host.identity.publicKey).length,
      onLinkOpened: () => this.maintainSessions(),
      onLinkClosed: (linkId) => this.sessions.forEach((session) => session?.handleLinkClosed(linkId)),
      onPacket: (packet, linkId) => this.routePacket(packet, linkId),
      onRadioStatus: host.onRadioStatus,
    });
  }

  setPeers(peers: DirectPeer[]): void {
    for (const [publicKey, session] of this.sessions) {
      if (peers.some((peer) => peer.publicKey === publicKey)) continue;
      this.sessions.delete(publicKey);
      session?.closeSession();
    }
    for (const peer of peers) {
      if (!this.sessions.has(peer.publicKey)) this.sessions.set(peer.publicKey, this.createSession(peer));
    }
  }

  /** Call every `HEARTBEAT_INTERVAL_MS`, and when a pairing changes. */
  maintainSessions(): void {
    this.topology.checkRoleTimeout();
    this.sessions.forEach((session) => session?.maintainSession());
  }

  /** Reaches every linked peer. */
  sendContent(content: PayloadContent): void {
    this.sessions.forEach((session) => session?.sendContent(content));
  }

  stopNetwork(): void {
    this.topology.stopTopology();
    this.setPeers([]);
  }

  private routePacket(packet: Uint8Array, linkId: string): void {
    const session = [...this.sessions.values()].find((candidate) => candidate?.isAddressee(packet));
    if (!session) this.topology.forwardPacket(packet, linkId);
    else if (session.receivePacket(packet, linkId)) this.topology.markLinkProven(linkId);
  }

  private createSession({ participantId, publicKey }: DirectPeer): PeerSession | null {
    const { services, host } = this;
    try {
      const keys = derivePairKeys(host.identity, publicKey, host.roomKey);
      return new PeerSession(keys, {
        getRandomBytes: services.getRandomBytes,
        readClocks: () => ({
          monotonicTimeMs: services.clock.getMonotonicTimeMs(),
          serverTimeMs: host.getServerTimeMs(),
        }),
        hasPaired: () => host.hasPaired(publicKey),
        sendPacket: (packet, linkId) => this.topology.sendPacket(packet, linkId),
        onStateChange: (state) => host.onPeerState(participantId, state, keys.pairingCode),
        onVoice: (message) => host.onVoice(participantId, message),
        onMessage: (message) => host.onMessage(participantId, message),
      });
    } catch (error) {
      services.logError(`deriving keys for participant ${participantId}`, error);
      return null;
    }
  }
}
