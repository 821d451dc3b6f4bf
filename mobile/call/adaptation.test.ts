import { FRAME_DURATION_MS } from '@/voice/format';

import { startTestCall, type TestPhone } from '../../dev/fakes/testCall';

/** Opus varies around its target, so these bounds only have to exclude the fair profile's 8 kbit/s. */
const MAX_POOR_BITRATE_KBPS = 7.5;
const MIN_GOOD_BITRATE_KBPS = 10;

async function startTalking() {
  const call = await startTestCall([{ name: 'Talker' }, { name: 'Listener' }]);
  const [talker, listener] = call.phones;
  talker.call.pressTalk();
  talker.setSpeaking(true);

  /** Returns the Opus bitrate that the talker produces over the next 3 s. */
  async function measureBitrateKbps(): Promise<number> {
    const packetSizes: number[] = [];
    const unsubscribe = talker.runtime.call.subscribe('voiceProduced', ({ packets }) => {
      packetSizes.push(...packets.map((packet) => packet.length));
    });
    await call.clock.advanceTime(3000);
    unsubscribe();
    return (8 * packetSizes.reduce((total, size) => total + size)) / (FRAME_DURATION_MS * packetSizes.length);
  }
  return { ...call, talker, listener, measureBitrateKbps };
}

function limitBandwidth(phone: TestPhone, direction: 'uplink' | 'downlink'): void {
  phone.link.setRoundTripMs(100);
  phone.link[direction].bitrateKbps = 14;
}

test('a good link keeps the good profile', async () => {
  const { talker, measureBitrateKbps } = await startTalking();
  talker.link.setRoundTripMs(100);

  expect(await measureBitrateKbps()).toBeGreaterThan(MIN_GOOD_BITRATE_KBPS);
  expect(talker.call.quality).toBe('good');
});

test('a weak uplink lowers the badge and the bitrate, and speech keeps arriving on the same socket', async () => {
  const { world, clock, talker, listener, measureBitrateKbps } = await startTalking();

  limitBandwidth(talker, 'uplink');
  await clock.advanceTime(8000);

  expect(talker.call.quality).toBe('poor');
  expect(await measureBitrateKbps()).toBeLessThan(MAX_POOR_BITRATE_KBPS);
  expect(await world.measureSpeechMs(talker, listener, 3000)).toBeGreaterThan(2500);
  expect(talker.link.sockets).toHaveLength(1);
});

test("one listener's weak downlink lowers the talker's bitrate but not the talker's badge", async () => {
  const { clock, talker, listener, measureBitrateKbps } = await startTalking();

  limitBandwidth(listener, 'downlink');
  await clock.advanceTime(8000);

  expect([talker.call.quality, listener.call.quality]).toEqual(['good', 'poor']);
  expect(await measureBitrateKbps()).toBeLessThan(MAX_POOR_BITRATE_KBPS);
});

test('the bitrate returns when the weak listener leaves', async () => {
  const { clock, listener, measureBitrateKbps } = await startTalking();
  limitBandwidth(listener, 'downlink');
  await clock.advanceTime(8000);

  listener.call.leaveCall();
  await clock.advanceTime(100);

  expect(await measureBitrateKbps()).toBeGreaterThan(MIN_GOOD_BITRATE_KBPS);
});

test('a short outage on a good link does not lower the badge', async () => {
  const { clock, talker } = await startTalking();
  talker.link.setRoundTripMs(100);
  await clock.advanceTime(1000);

  talker.link.sockets[0].stallTraffic();
  await clock.advanceTime(2000);
  talker.link.sockets[0].releaseTraffic();
  await clock.advanceTime(3000);

  expect(talker.call.quality).toBe('good');
});
