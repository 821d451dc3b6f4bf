import * as fc from 'fast-check';

import type { PeerMessage } from '../types';

import { decodePayload, encodePayload, type PayloadContent } from './payloads';

const sentAt = { monotonicTimeMs: 1234.5, serverTimeMs: 1_800_000_000_000 };

test.each<PayloadContent>([
  { type: 'heartbeat', hasPaired: true },
  { type: 'control', message: { type: 'muteAll', payload: { id: '全員' } } },
  {
    type: 'voice',
    message: {
      sequence: 7,
      captureTimeMs: sentAt.serverTimeMs - 120,
      endsTalkSpurt: false,
      packets: [Uint8Array.of(9)],
    },
  },
])('a $type payload survives encoding', (content) => {
  expect(decodePayload(encodePayload({ sentAt, content }))).toEqual({ sentAt, content });
});

test.each([
  null,
  { type: 'state', payload: null },
  { type: 'state', payload: { muteState: 'open' } },
  { type: 'loc', payload: { lat: 91, lng: 0, accuracyM: 1, at: '2027-01-15T00:00:00Z' } },
  { type: 'loc', payload: { lat: 1, lng: 1, accuracyM: 1, at: 'yesterday' } },
  { type: 'addedLater', payload: {} },
])('the control message %j is dropped', (message) => {
  const content: PayloadContent = { type: 'control', message: message as PeerMessage };
  expect(decodePayload(encodePayload({ sentAt, content }))).toBeNull();
});

test('arbitrary bytes never throw', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4 }), fc.uint8Array({ maxLength: 60, size: 'max' }), (type, bytes) => {
      expect(() => decodePayload(Uint8Array.of(type, ...bytes))).not.toThrow();
    }),
    { seed: 1 },
  );
});
