import { equalBytes } from '@noble/ciphers/utils.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64, base64urlnopad } from '@scure/base';

export type RandomSource = (byteCount: number) => Uint8Array;

/** A phone's long-term X25519 key pair, in Base64. */
export interface IdentityKeys {
  secretKey: string;
  publicKey: string;
}

/** What two members of one room share. Deriving it takes the room key and one of their secret keys. */
export interface PairKeys {
  secret: Uint8Array;
  /** Exactly one side of a pair starts the handshake. */
  isInitiator: boolean;
  /** Four digits that both phones show while pairing. */
  pairingCode: string;
}

export const KEY_BYTES = 32;
const NAME_NONCE_BYTES = 6;
const NAME_TAG_BYTES = 9;
const PAIRING_CODE_DIGITS = 4;

/** HKDF-SHA-256. `purpose` separates every value derived from the same secret. */
export function deriveBytes(secret: Uint8Array, purpose: string, byteCount: number, salt?: Uint8Array): Uint8Array {
  return hkdf(sha256, secret, salt, utf8ToBytes(`yamabiko direct 1 ${purpose}`), byteCount);
}

export function generateIdentityKeys(getRandomBytes: RandomSource): IdentityKeys {
  const secretKey = getRandomBytes(KEY_BYTES);
  return { secretKey: base64.encode(secretKey), publicKey: base64.encode(x25519.getPublicKey(secretKey)) };
}

/** Throws when `peerPublicKey` is malformed or a low-order point. */
export function derivePairKeys(identity: IdentityKeys, peerPublicKey: string, roomKey: string): PairKeys {
  const sharedSecret = x25519.getSharedSecret(base64.decode(identity.secretKey), base64.decode(peerPublicKey));
  const secret = deriveBytes(sharedSecret, 'pair', KEY_BYTES, base64.decode(roomKey));
  const codeBytes = deriveBytes(secret, 'pairing code', PAIRING_CODE_DIGITS);
  return {
    secret,
    isInitiator: identity.publicKey < peerPublicKey,
    pairingCode: Array.from(codeBytes, (byte) => byte % 10).join(''),
  };
}

function signName(roomKey: string, nonce: Uint8Array): Uint8Array {
  return concatBytes(nonce, deriveBytes(base64.decode(roomKey), 'name', NAME_TAG_BYTES, nonce));
}

/** Returns a public name that only holders of `roomKey` can recognise. No two look related. */
export function createAdvertisedName(roomKey: string, getRandomBytes: RandomSource): string {
  return base64urlnopad.encode(signName(roomKey, getRandomBytes(NAME_NONCE_BYTES)));
}

/** A filter, not authentication: a stranger can copy a name. */
export function isNameOfRoom(name: string, roomKey: string): boolean {
  try {
    const bytes = base64urlnopad.decode(name);
    return equalBytes(bytes, signName(roomKey, bytes.subarray(0, NAME_NONCE_BYTES)));
  } catch {
    return false;
  }
}
