import { chacha20poly1305, xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, createView, equalBytes } from '@noble/ciphers/utils.js';

import { deriveBytes, KEY_BYTES, type PairKeys, type RandomSource } from './keys';

/** A packet is `address ‖ kind ‖ nonce ‖ ciphertext`; the first two are its associated data. */
const ADDRESS_BYTES = 4;
const HEADER_BYTES = ADDRESS_BYTES + 1;
const PACKET_KIND = { handshake: 1, data: 2 } as const;
const HANDSHAKE_NONCE_BYTES = 24;
const DATA_NONCE_BYTES = 12;
const CHALLENGE_BYTES = 16;

/** One direction of a pair. */
interface Direction {
  label: 'initiator' | 'responder';
  address: Uint8Array;
  handshakeKey: Uint8Array;
}

interface Session {
  /** The initiator's challenge followed by the responder's. */
  challenges: Uint8Array;
  sendKey: Uint8Array;
  receiveKey: Uint8Array;
  /** A 32-bit counter lasts 13 years at ten packets a second. */
  sentCount: number;
  lastReceivedCount: number;
}

export type ChannelEvent =
  { type: 'reply'; packet: Uint8Array } | { type: 'established' } | { type: 'data'; plaintext: Uint8Array };

/**
 * End-to-end authenticated encryption between two members, whoever carries the packets.
 *
 * Session keys derive from a fresh challenge of each side, so a packet recorded in one session is
 * useless in another, and a counter rejects replays within a session. The responder adopts a new
 * session only when data arrives under it, so a replayed handshake cannot end a working one.
 */
export class SecureChannel {
  private readonly outgoing: Direction;
  private readonly incoming: Direction;
  private session?: Session;
  private pendingSession?: Session;
  private ownChallenge?: Uint8Array;

  constructor(
    private readonly keys: PairKeys,
    private readonly getRandomBytes: RandomSource,
  ) {
    this.outgoing = this.deriveDirection(keys.isInitiator ? 'initiator' : 'responder');
    this.incoming = this.deriveDirection(keys.isInitiator ? 'responder' : 'initiator');
  }

  isAddressee(packet: Uint8Array): boolean {
    return equalBytes(packet.subarray(0, ADDRESS_BYTES), this.incoming.address);
  }

  /** Returns null on the responder, and while a session exists. */
  createHandshake(): Uint8Array | null {
    if (!this.keys.isInitiator || this.session) return null;
    this.ownChallenge ??= this.getRandomBytes(CHALLENGE_BYTES);
    return this.sealHandshake(this.ownChallenge);
  }

  /** Returns null without a session. */
  sealData(plaintext: Uint8Array): Uint8Array | null {
    if (!this.session) return null;
    const header = Uint8Array.of(...this.outgoing.address, PACKET_KIND.data);
    const nonce = new Uint8Array(DATA_NONCE_BYTES);
    createView(nonce).setUint32(0, ++this.session.sentCount);
    return concatBytes(header, nonce, chacha20poly1305(this.session.sendKey, nonce, header).encrypt(plaintext));
  }

  /** Returns null for a forged, damaged or replayed packet. */
  openPacket(packet: Uint8Array): ChannelEvent | null {
    if (packet[ADDRESS_BYTES] === PACKET_KIND.handshake) {
      const challenges = decryptPacket(xchacha20poly1305, this.incoming.handshakeKey, packet, HANDSHAKE_NONCE_BYTES);
      if (!challenges) return null;
      return this.keys.isInitiator ? this.completeHandshake(challenges) : this.answerHandshake(challenges);
    }
    return this.openData(packet, this.session) ?? this.openData(packet, this.pendingSession);
  }

  closeSession(): void {
    this.session = undefined;
  }

  private answerHandshake(peerChallenge: Uint8Array): ChannelEvent {
    const answeredChallenge = this.pendingSession?.challenges.subarray(0, CHALLENGE_BYTES);
    if (!this.pendingSession || !answeredChallenge || !equalBytes(answeredChallenge, peerChallenge)) {
      this.pendingSession = this.deriveSession(concatBytes(peerChallenge, this.getRandomBytes(CHALLENGE_BYTES)));
    }
    return { type: 'reply', packet: this.sealHandshake(this.pendingSession.challenges) };
  }

  private completeHandshake(challenges: Uint8Array): ChannelEvent | null {
    if (!this.ownChallenge || !equalBytes(challenges.subarray(0, CHALLENGE_BYTES), this.ownChallenge)) return null;
    // A challenge keys one session only; a second would repeat its nonces.
    this.ownChallenge = undefined;
    this.session = this.deriveSession(challenges);
    return { type: 'established' };
  }

  private openData(packet: Uint8Array, session: Session | undefined): ChannelEvent | null {
    const plaintext = session && decryptPacket(chacha20poly1305, session.receiveKey, packet, DATA_NONCE_BYTES);
    if (!session || !plaintext) return null;
    const count = createView(packet).getUint32(HEADER_BYTES);
    if (count <= session.lastReceivedCount) return null;
    session.lastReceivedCount = count;
    if (session === this.pendingSession) {
      this.session = session;
      this.pendingSession = undefined;
    }
    return { type: 'data', plaintext };
  }

  private sealHandshake(challenges: Uint8Array): Uint8Array {
    const header = Uint8Array.of(...this.outgoing.address, PACKET_KIND.handshake);
    const nonce = this.getRandomBytes(HANDSHAKE_NONCE_BYTES);
    return concatBytes(header, nonce, xchacha20poly1305(this.outgoing.handshakeKey, nonce, header).encrypt(challenges));
  }

  private deriveDirection(label: Direction['label']): Direction {
    return {
      label,
      address: deriveBytes(this.keys.secret, `${label} address`, ADDRESS_BYTES),
      handshakeKey: deriveBytes(this.keys.secret, `${label} handshake`, KEY_BYTES),
    };
  }

  private deriveSession(challenges: Uint8Array): Session {
    return {
      challenges,
      sendKey: deriveBytes(this.keys.secret, `${this.outgoing.label} data`, KEY_BYTES, challenges),
      receiveKey: deriveBytes(this.keys.secret, `${this.incoming.label} data`, KEY_BYTES, challenges),
      sentCount: 0,
      lastReceivedCount: 0,
    };
  }
}

/** Returns null when the packet is too short or fails authentication. */
function decryptPacket(
  createCipher: typeof chacha20poly1305 | typeof xchacha20poly1305,
  key: Uint8Array,
  packet: Uint8Array,
  nonceByteCount: number,
): Uint8Array | null {
  const bodyOffset = HEADER_BYTES + nonceByteCount;
  try {
    const cipher = createCipher(key, packet.slice(HEADER_BYTES, bodyOffset), packet.slice(0, HEADER_BYTES));
    return cipher.decrypt(packet.slice(bodyOffset));
  } catch {
    return null;
  }
}
