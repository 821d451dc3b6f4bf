import * as fc from 'fast-check';

import { FRAME_DURATION_MS, SEQUENCE_MODULUS, type VoicePacket } from './format';
import { JitterBuffer, MAX_QUEUED_PACKET_COUNT } from './JitterBuffer';
import { createPlayoutStatistics } from './statistics';

const MAX_AGE_MS = 900;
const TICK_MS = 20;
const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };

interface Arrival {
  packet: VoicePacket;
  timeMs: number;
}

function createPacket(sequence: number, captureTimeMs: number): VoicePacket {
  return { sequence: sequence % SEQUENCE_MODULUS, captureTimeMs, payload: new Uint8Array(0) };
}

/** Returns a talkspurt whose frames each arrive `transitMs` after their capture. */
function createTalkspurt({ firstSequence = 0, startMs = 0, frameCount = 10, transitMs = 100 }): Arrival[] {
  return Array.from({ length: frameCount }, (_, index) => {
    const packet = createPacket(firstSequence + index, startMs + index * FRAME_DURATION_MS);
    return { packet, timeMs: packet.captureTimeMs + transitMs };
  });
}

/** Delivers `arrivals` to a buffer that is polled as a player does. */
function simulatePlayout(arrivals: Arrival[]) {
  const buffer = new JitterBuffer({ getMaxAgeMs: () => MAX_AGE_MS, statistics: createPlayoutStatistics() });
  const pending = [...arrivals].sort((first, second) => first.timeMs - second.timeMs);
  const endMs = Math.max(0, pending.at(-1)?.timeMs ?? 0) + 2 * MAX_AGE_MS;
  const played: (VoicePacket & { delayMs: number })[] = [];
  let maxQueuedCount = 0;
  for (let nowMs = 0, frameEndMs = 0; nowMs < endMs; nowMs += TICK_MS) {
    while (pending.length > 0 && pending[0].timeMs <= nowMs) {
      buffer.insertPacket(pending.shift()!.packet, nowMs);
      maxQueuedCount = Math.max(maxQueuedCount, buffer.queuedPacketCount);
    }
    const packet = nowMs >= frameEndMs ? buffer.takePacket(nowMs) : null;
    if (packet) {
      played.push({ ...packet, delayMs: nowMs - packet.captureTimeMs });
      frameEndMs = nowMs + FRAME_DURATION_MS;
    }
  }
  return { played, maxQueuedCount, remainingCount: buffer.queuedPacketCount };
}

/** Frames with pauses between them. Each arrives once per entry of `transitsMs`: never, once or repeatedly. */
function createArrivalsArbitrary(transitsMs: fc.Arbitrary<number[]>): fc.Arbitrary<Arrival[]> {
  const pauseMs = fc.oneof({ weight: 12, arbitrary: fc.constant(0) }, { weight: 1, arbitrary: fc.nat(3000) });
  const frames = fc.array(fc.record({ pauseMs, transitsMs }), { minLength: 1, maxLength: 150, size: 'max' });
  const firstSequence = fc.integer({ min: SEQUENCE_MODULUS - 100, max: SEQUENCE_MODULUS });
  return fc.tuple(firstSequence, frames).map(([sequence, frameList]) => {
    let captureTimeMs = 0;
    return frameList.flatMap((frame, index) => {
      captureTimeMs += FRAME_DURATION_MS + frame.pauseMs;
      const packet = createPacket(sequence + index, captureTimeMs);
      return frame.transitsMs.map((transitMs) => ({ packet, timeMs: packet.captureTimeMs + transitMs }));
    });
  });
}

describe('under any delay, loss, duplication and sequence wrap-around', () => {
  const impairedArrivals = createArrivalsArbitrary(fc.array(fc.nat(1500), { maxLength: 3 }));

  test('frames play in capture order, each at most once', () => {
    const property = fc.property(impairedArrivals, (arrivals) => {
      const actual = simulatePlayout(arrivals).played.map((frame) => frame.captureTimeMs);
      expect(actual).toEqual([...new Set(actual)].sort((first, second) => first - second));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('no frame plays later than the maximum age', () => {
    const property = fc.property(impairedArrivals, (arrivals) =>
      simulatePlayout(arrivals).played.every((frame) => frame.delayMs <= MAX_AGE_MS),
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the queue stays bounded and drains, even when capture times lie in the future', () => {
    const arrivalsFromTheFuture = createArrivalsArbitrary(
      fc.array(fc.integer({ min: -20_000, max: 1500 }), { maxLength: 3 }),
    );
    const property = fc.property(arrivalsFromTheFuture, (arrivals) => {
      const { maxQueuedCount, remainingCount } = simulatePlayout(arrivals);
      expect(maxQueuedCount).toBeLessThanOrEqual(MAX_QUEUED_PACKET_COUNT);
      expect(remainingCount).toBe(0);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('every frame that arrives in order and in time is played, whatever a second transport adds', () => {
  const fastAndSlowCopies = fc.tuple(fc.nat(FRAME_DURATION_MS - 1), fc.integer({ min: 60, max: 1500 }));
  const property = fc.property(createArrivalsArbitrary(fastAndSlowCopies), (arrivals) => {
    expect(simulatePlayout(arrivals).played).toHaveLength(arrivals.length / 2);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('of a backlog delivered after an outage, only the fresh end is played', () => {
  const backlog = createTalkspurt({ frameCount: 100 }).map(({ packet }) => ({ packet, timeMs: 6000 }));
  const { played } = simulatePlayout(backlog);
  expect(played.map((frame) => frame.sequence)).toEqual(Array.from({ length: 15 }, (_, index) => 85 + index));
});

test('a relaunched sender is heard although its sequence starts again', () => {
  const { played } = simulatePlayout([
    ...createTalkspurt({ firstSequence: 500 }),
    ...createTalkspurt({ firstSequence: 0, startMs: 5000 }),
  ]);
  expect(played).toHaveLength(20);
});

test('the delay grows to cover jitter, so that the next talkspurt plays without a gap', () => {
  const addJitter = (arrivals: Arrival[]) =>
    arrivals.map(({ packet }, index) => ({ packet, timeMs: arrivals[index - (index % 5) + 4].timeMs }));
  const { played } = simulatePlayout([
    ...addJitter(createTalkspurt({ frameCount: 20 })),
    ...addJitter(createTalkspurt({ frameCount: 20, firstSequence: 20, startMs: 2000 })),
  ]);
  expect(new Set(played.slice(20).map((frame) => frame.delayMs)).size).toBe(1);
});

test('the delay shrinks during a pause once the network has recovered', () => {
  const { played } = simulatePlayout([
    ...createTalkspurt({ transitMs: 700 }),
    ...createTalkspurt({ transitMs: 100, firstSequence: 10, startMs: 30_000 }),
  ]);
  expect(played[9].delayMs).toBeGreaterThanOrEqual(700);
  expect(played[10].delayMs).toBeLessThanOrEqual(160);
});
