import { base64 } from '@scure/base';
import * as fc from 'fast-check';

import { createAdvertisedName, derivePairKeys, generateIdentityKeys, isNameOfRoom } from './keys';
import { SecureChannel } from './SecureChannel';

const getRandomBytes = (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount));
const ROOM_KEY = base64.encode(getRandomBytes(32));
const OTHER_ROOM_KEY = base64.encode(getRandomBytes(32));
const PLAINTEXT = Uint8Array.of(1, 2, 3);
const [first, second] = [generateIdentityKeys(getRandomBytes), generateIdentityKeys(getRandomBytes)].sort(
  (left, right) => (left.publicKey < right.publicKey ? -1 : 1),
);
const initiatorKeys = derivePairKeys(first, second.publicKey, ROOM_KEY);
const responderKeys = derivePairKeys(second, first.publicKey, ROOM_KEY);

function requirePacket(packet: Uint8Array | null): Uint8Array {
  if (!packet) throw new Error('the channel produced no packet');
  return packet;
}

function connectChannels(
  initiator = new SecureChannel(initiatorKeys, getRandomBytes),
  responder = new SecureChannel(responderKeys, getRandomBytes),
) {
  const request = requirePacket(initiator.createHandshake());
  const event = responder.openPacket(request);
  const reply = requirePacket(event?.type === 'reply' ? event.packet : null);
  initiator.openPacket(reply);
  const firstData = requirePacket(initiator.sealData(PLAINTEXT));
  responder.openPacket(firstData);
  return { initiator, responder, request, reply, firstData };
}

test('data flows both ways after a handshake', () => {
  const { initiator, responder } = connectChannels();
  const expected = { type: 'data', plaintext: PLAINTEXT };
  expect(responder.openPacket(requirePacket(initiator.sealData(PLAINTEXT)))).toEqual(expected);
  expect(initiator.openPacket(requirePacket(responder.sealData(PLAINTEXT)))).toEqual(expected);
});

test('both sides derive the same four-digit pairing code', () => {
  expect(initiatorKeys.pairingCode).toMatch(/^\d{4}$/);
  expect(responderKeys.pairingCode).toBe(initiatorKeys.pairingCode);
});

test('a handshake under another room key gets no reply', () => {
  const initiator = new SecureChannel(derivePairKeys(first, second.publicKey, OTHER_ROOM_KEY), getRandomBytes);
  const responder = new SecureChannel(responderKeys, getRandomBytes);
  expect(responder.openPacket(requirePacket(initiator.createHandshake()))).toBeNull();
});

test('a replayed packet is rejected', () => {
  const { responder, firstData } = connectChannels();
  expect(responder.openPacket(firstData)).toBeNull();
});

test('a packet reflected to its sender is rejected', () => {
  const { initiator } = connectChannels();
  expect(initiator.openPacket(requirePacket(initiator.sealData(PLAINTEXT)))).toBeNull();
});

test('a whole recorded session is useless after a restart', () => {
  const { request, firstData } = connectChannels();
  const restarted = new SecureChannel(responderKeys, getRandomBytes);
  restarted.openPacket(request);
  expect(restarted.openPacket(firstData)).toBeNull();
});

test('a replayed handshake leaves the working session alone', () => {
  const { initiator, responder, request, reply } = connectChannels();
  responder.openPacket(request);
  initiator.openPacket(reply);
  expect(responder.openPacket(requirePacket(initiator.sealData(PLAINTEXT)))?.type).toBe('data');
});

test('an old reply does not complete a new handshake', () => {
  const { initiator, reply } = connectChannels();
  initiator.closeSession();
  initiator.createHandshake();
  expect(initiator.openPacket(reply)).toBeNull();
});

test('a restarted initiator replaces the session', () => {
  const { responder } = connectChannels();
  const { initiator } = connectChannels(undefined, responder);
  expect(initiator.openPacket(requirePacket(responder.sealData(PLAINTEXT)))?.type).toBe('data');
});

test('changing any one bit of a packet gets it rejected', () => {
  const { initiator, responder } = connectChannels();
  const packet = requirePacket(initiator.sealData(PLAINTEXT));
  for (let bitIndex = 0; bitIndex < packet.length * 8; bitIndex++) {
    const damaged = packet.slice();
    damaged[bitIndex >> 3] ^= 1 << (bitIndex & 7);
    expect(responder.openPacket(damaged)).toBeNull();
  }
});

test('arbitrary bytes are rejected without an exception', () => {
  const { responder } = connectChannels();
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 80 }), (bytes) => responder.openPacket(bytes) === null),
    { seed: 1 },
  );
});

test('a low-order public key is refused', () => {
  expect(() => derivePairKeys(first, base64.encode(new Uint8Array(32)), ROOM_KEY)).toThrow();
});

test('an advertised name is recognised only with its room key', () => {
  const name = createAdvertisedName(ROOM_KEY, getRandomBytes);
  expect([isNameOfRoom(name, ROOM_KEY), isNameOfRoom(name, OTHER_ROOM_KEY)]).toEqual([true, false]);
});

test('advertised names never repeat', () => {
  expect(createAdvertisedName(ROOM_KEY, getRandomBytes)).not.toBe(createAdvertisedName(ROOM_KEY, getRandomBytes));
});
