import { hex } from '@scure/base';
import * as fc from 'fast-check';

import { decodeFrame, decodeVoiceBody, encodeFrame, encodeVoiceBody, type Frame } from './frames';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

test.each<[string, Frame]>([
  ['0100070102', { type: 'ping', pingId: 7, voiceCount: 258 }],
  ['0200070102000001a3185c5001', { type: 'pong', pingId: 7, voiceCount: 258, serverTimeMs: 1_800_000_000_001 }],
  ['03ffff', { type: 'ack', voiceCount: 65_535 }],
  ['04aabb', { type: 'voice', body: hex.decode('aabb') }],
  ['0509aabb', { type: 'relayedVoice', voiceId: 9, body: hex.decode('aabb') }],
])('the bytes %s are the documented frame', (bytes, frame) => {
  expect(hex.encode(encodeFrame(frame))).toBe(bytes);
  expect(decodeFrame(hex.decode(bytes))).toEqual(frame);
});

test('a voice body has the documented layout', () => {
  const message = { sequence: 7, captureTimeMs: 1000, endsTalkSpurt: true, packets: [hex.decode('aabb')] };

  expect(hex.encode(encodeVoiceBody(message))).toBe('010007000003e802aabb');
});

test('a voice message survives the wire when the clocks are within a day of each other', () => {
  const messages = fc.record(
    {
      sequence: fc.nat(0xffff),
      captureTimeMs: fc.integer({ min: 400, max: 500 }).chain((wrapCount) => {
        return fc.integer({ min: -1000, max: 1000 }).map((offsetMs) => wrapCount * 2 ** 32 + offsetMs);
      }),
      endsTalkSpurt: fc.boolean(),
      packets: fc.array(fc.uint8Array({ minLength: 1, maxLength: 255 }), { minLength: 1, maxLength: 3 }),
    },
    { noNullPrototype: true },
  );
  fc.assert(
    fc.property(messages, fc.integer({ min: -86_400_000, max: 86_400_000 }), (message, skewMs) => {
      expect(decodeVoiceBody(encodeVoiceBody(message), message.captureTimeMs + skewMs)).toEqual(message);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['no packet', '000007000003e8'],
  ['an empty packet', '000007000003e800'],
  ['a truncated packet', '000007000003e803aabb'],
  ['four packets', '000007000003e801aa01aa01aa01aa'],
  ['a truncated header', '0000'],
])('a voice body with %s is rejected', (_description, bytes) => {
  expect(decodeVoiceBody(hex.decode(bytes), 0)).toBeNull();
});

test('arbitrary bytes are rejected or decode to the frame that encodes to them', () => {
  fc.assert(
    fc.property(fc.nat(6), fc.uint8Array({ maxLength: 8 }), (frameType, rest) => {
      const bytes = Uint8Array.of(frameType, ...rest);
      const frame = decodeFrame(bytes);
      expect(frame ? encodeFrame(frame) : bytes).toEqual(bytes);
    }),
    PROPERTY_OPTIONS,
  );
});
