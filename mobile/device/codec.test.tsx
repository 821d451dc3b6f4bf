import '../../dev/jest/libraryMocks/core';

import { nativeCodec } from './codec';

test('a returned packet is not overwritten by the next one', () => {
  const encoder = nativeCodec.createEncoder();

  const firstPacket = encoder.encodeFrame(Float32Array.of(0.5, 1));
  encoder.encodeFrame(Float32Array.of(-1, -1, -1));

  expect(nativeCodec.createDecoder().decodeFrame(firstPacket)).toEqual(Float32Array.of(0.5, 1));
});

test('concealment returns the requested sample count', () => {
  expect(nativeCodec.createDecoder().concealFrame(960)).toHaveLength(960);
});

test('an empty packet is rejected instead of concealed', () => {
  expect(() => nativeCodec.createDecoder().decodeFrame(new Uint8Array(0))).toThrow('packet is empty');
});
