import { concatBytes, createView } from '@noble/ciphers/utils.js';
import { utf8 } from '@scure/base';

import { decodeVoiceBody, encodeVoiceBody, type VoiceMessage } from '../protocol/frames';
import type { PeerMessage } from '../types';

export type PayloadContent =
  | { type: 'heartbeat'; hasPaired: boolean }
  | { type: 'voice'; message: VoiceMessage }
  | { type: 'control'; message: PeerMessage };

/** Both of a phone's clocks at one instant. */
export interface ClockReading {
  monotonicTimeMs: number;
  /** The phone's estimate of the server's clock, on which voice is stamped. */
  serverTimeMs: number;
}

/** The plaintext of a data packet: a type byte, the sender's two clocks as float64, then the body. */
export interface Payload {
  sentAt: ClockReading;
  content: PayloadContent;
}

const CONTENT_TYPE = { heartbeat: 1, voice: 2, control: 3 } as const;
const MONOTONIC_TIME_OFFSET = 1;
const SERVER_TIME_OFFSET = 9;
const HEADER_BYTES = 17;

export function encodePayload({ sentAt, content }: Payload): Uint8Array {
  const header = new Uint8Array(HEADER_BYTES);
  const view = createView(header);
  view.setUint8(0, CONTENT_TYPE[content.type]);
  view.setFloat64(MONOTONIC_TIME_OFFSET, sentAt.monotonicTimeMs);
  view.setFloat64(SERVER_TIME_OFFSET, sentAt.serverTimeMs);
  return concatBytes(header, encodeBody(content));
}

function encodeBody(content: PayloadContent): Uint8Array {
  if (content.type === 'heartbeat') return Uint8Array.of(Number(content.hasPaired));
  if (content.type === 'voice') return encodeVoiceBody(content.message);
  return utf8.decode(JSON.stringify(content.message));
}

/** Returns null for a malformed payload, and for one of a type that a later version added. */
export function decodePayload(bytes: Uint8Array): Payload | null {
  if (bytes.length <= HEADER_BYTES) return null;
  const view = createView(bytes);
  const sentAt = {
    monotonicTimeMs: view.getFloat64(MONOTONIC_TIME_OFFSET),
    serverTimeMs: view.getFloat64(SERVER_TIME_OFFSET),
  };
  if (!Number.isFinite(sentAt.monotonicTimeMs + sentAt.serverTimeMs)) return null;

  const body = bytes.subarray(HEADER_BYTES);
  switch (view.getUint8(0)) {
    case CONTENT_TYPE.heartbeat:
      return { sentAt, content: { type: 'heartbeat', hasPaired: body[0] === 1 } };
    case CONTENT_TYPE.voice: {
      const message = decodeVoiceBody(body, sentAt.serverTimeMs);
      return message && { sentAt, content: { type: 'voice', message } };
    }
    case CONTENT_TYPE.control: {
      const message = parsePeerMessage(body);
      return message && { sentAt, content: { type: 'control', message } };
    }
    default:
      return null;
  }
}

function parsePeerMessage(body: Uint8Array): PeerMessage | null {
  try {
    const message = JSON.parse(utf8.encode(body)) as PeerMessage;
    return hasValidPayload(message) ? message : null;
  } catch {
    return null;
  }
}

/** No server has checked a peer's message. Throws when `message` or its payload is null. */
function hasValidPayload({ type, payload }: PeerMessage): boolean {
  switch (type) {
    case 'state': {
      const { muteState, pttHeld, earphones, recording, status } = payload;
      const flags = [pttHeld, earphones, recording, status.onHold, status.outOfMinutes, status.listenOnly];
      return ['open', 'muted', 'ptt'].includes(muteState) && flags.every((flag) => typeof flag === 'boolean');
    }
    case 'muteAll':
      return typeof payload.id === 'string';
    case 'loc': {
      const numbers = [payload.lat, payload.lng, payload.accuracyM, Date.parse(payload.at)];
      return numbers.every(Number.isFinite) && Math.abs(payload.lat) <= 90 && Math.abs(payload.lng) <= 180;
    }
    case 'leave':
      return true;
    default:
      return false;
  }
}
