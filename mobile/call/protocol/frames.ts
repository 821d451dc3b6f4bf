/** Binary frames of the room socket. docs/protocol.md has the byte layout. */

export interface VoiceMessage {
  /** Sequence number of `packets[0]`, an unsigned 16-bit counter. */
  sequence: number;
  /** Capture time of `packets[0]` on the server's clock. */
  captureTimeMs: number;
  endsTalkSpurt: boolean;
  /** One to three consecutive Opus packets. */
  packets: Uint8Array[];
}

export type Frame =
  | { type: 'ping'; pingId: number; voiceCount: number }
  | { type: 'pong'; pingId: number; voiceCount: number; serverTimeMs: number }
  | { type: 'ack'; voiceCount: number }
  | { type: 'voice'; body: Uint8Array }
  | { type: 'relayedVoice'; voiceId: number; body: Uint8Array };

export const MAX_PACKET_BYTES = 255;

const FRAME_TYPE = { ping: 1, pong: 2, ack: 3, voice: 4, relayedVoice: 5 } as const;
const FRAME_BYTES = { ping: 5, pong: 13, ack: 3 } as const;
const VOICE_HEADER_BYTES = 7;
const MAX_PACKET_COUNT = 3;
const END_OF_TALK_SPURT_FLAG = 0x01;
const UINT32_RANGE = 2 ** 32;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function prependBytes(prefix: number[], body: Uint8Array): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(prefix.length + body.length);
  bytes.set(prefix);
  bytes.set(body, prefix.length);
  return bytes;
}

export function encodeFrame(frame: Frame): Uint8Array<ArrayBuffer> {
  if (frame.type === 'voice') return prependBytes([FRAME_TYPE.voice], frame.body);
  if (frame.type === 'relayedVoice') {
    return prependBytes([FRAME_TYPE.relayedVoice, frame.voiceId], frame.body);
  }

  const bytes = new Uint8Array(FRAME_BYTES[frame.type]);
  const view = createView(bytes);
  view.setUint8(0, FRAME_TYPE[frame.type]);
  if (frame.type === 'ack') {
    view.setUint16(1, frame.voiceCount);
    return bytes;
  }
  view.setUint16(1, frame.pingId);
  view.setUint16(3, frame.voiceCount);
  if (frame.type === 'pong') {
    view.setUint32(5, Math.floor(frame.serverTimeMs / UINT32_RANGE));
    view.setUint32(9, frame.serverTimeMs % UINT32_RANGE);
  }
  return bytes;
}

/** Returns null for an unknown type or a wrong length. */
export function decodeFrame(bytes: Uint8Array): Frame | null {
  const view = createView(bytes);
  const [frameType, voiceId] = bytes;
  if (frameType === FRAME_TYPE.relayedVoice && voiceId !== undefined) {
    return { type: 'relayedVoice', voiceId, body: bytes.subarray(2) };
  }
  if (frameType === FRAME_TYPE.voice) return { type: 'voice', body: bytes.subarray(1) };
  if (frameType === FRAME_TYPE.ack && bytes.length === FRAME_BYTES.ack) {
    return { type: 'ack', voiceCount: view.getUint16(1) };
  }
  if (frameType === FRAME_TYPE.ping && bytes.length === FRAME_BYTES.ping) {
    return { type: 'ping', pingId: view.getUint16(1), voiceCount: view.getUint16(3) };
  }
  if (frameType === FRAME_TYPE.pong && bytes.length === FRAME_BYTES.pong) {
    const serverTimeMs = view.getUint32(5) * UINT32_RANGE + view.getUint32(9);
    return { type: 'pong', pingId: view.getUint16(1), voiceCount: view.getUint16(3), serverTimeMs };
  }
  return null;
}

export function encodeVoiceBody(message: VoiceMessage): Uint8Array {
  const packetBytes = message.packets.reduce((total, packet) => total + 1 + packet.length, 0);
  const bytes = new Uint8Array(VOICE_HEADER_BYTES + packetBytes);
  const view = createView(bytes);
  view.setUint8(0, message.endsTalkSpurt ? END_OF_TALK_SPURT_FLAG : 0);
  view.setUint16(1, message.sequence);
  view.setUint32(3, Math.round(message.captureTimeMs) % UINT32_RANGE);
  let offset = VOICE_HEADER_BYTES;
  for (const packet of message.packets) {
    view.setUint8(offset, packet.length);
    bytes.set(packet, offset + 1);
    offset += 1 + packet.length;
  }
  return bytes;
}

/**
 * Returns null for a malformed body. The wire holds the low 32 bits of the capture time; the result
 * is the time with those bits that is nearest to `referenceTimeMs`.
 */
export function decodeVoiceBody(body: Uint8Array, referenceTimeMs: number): VoiceMessage | null {
  const view = createView(body);
  const packets: Uint8Array[] = [];
  let offset = VOICE_HEADER_BYTES;
  while (offset < body.length) {
    const packetLength = view.getUint8(offset);
    const packetEnd = offset + 1 + packetLength;
    if (packetLength === 0 || packetEnd > body.length) return null;
    packets.push(body.subarray(offset + 1, packetEnd));
    offset = packetEnd;
  }
  if (packets.length === 0 || packets.length > MAX_PACKET_COUNT) return null;

  const truncatedTimeMs = view.getUint32(3);
  const wrapCount = Math.round((referenceTimeMs - truncatedTimeMs) / UINT32_RANGE);
  return {
    sequence: view.getUint16(1),
    captureTimeMs: truncatedTimeMs + wrapCount * UINT32_RANGE,
    endsTalkSpurt: (view.getUint8(0) & END_OF_TALK_SPURT_FLAG) !== 0,
    packets,
  };
}
