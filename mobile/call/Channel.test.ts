import type { SocketListener } from '@/services/network';

import { FakeClock } from '../../dev/fakes/FakeClock';
import { Channel } from './Channel';
import { decodeFrame, encodeFrame, type Frame } from './protocol/frames';
import { Scheduler } from './Scheduler';

const VOICE_BODY = new Uint8Array(10);

function openChannel() {
  const clock = new FakeClock();
  const sentFrames: (Frame | null)[] = [];
  let socketListener!: SocketListener;
  const openSocket = (_url: string, listener: SocketListener) => {
    socketListener = listener;
    return { send: (data: string | Uint8Array) => sentFrames.push(decodeFrame(data as Uint8Array)), close: jest.fn() };
  };
  const listener = {
    onOpen: jest.fn(),
    onClose: jest.fn(),
    onMessage: jest.fn(),
    onVoice: jest.fn(),
    onPong: jest.fn(),
    onVoiceAcknowledged: jest.fn(),
  };
  const channel = new Channel({ openSocket }, 'ws://server', new Scheduler(clock, jest.fn()), listener);
  const receiveFrame = (frame: Frame) => socketListener.onMessage(encodeFrame(frame));
  return { clock, channel, listener, sentFrames, socketListener, receiveFrame };
}

test('voice is dropped while the oldest unacknowledged frame is over 3 s old', async () => {
  const { clock, channel, sentFrames, receiveFrame } = openChannel();
  channel.sendVoice(VOICE_BODY);
  await clock.advanceTime(3001);

  channel.sendVoice(VOICE_BODY);
  expect(sentFrames).toHaveLength(1);

  receiveFrame({ type: 'ack', voiceCount: 1 });
  channel.sendVoice(VOICE_BODY);
  expect(sentFrames).toHaveLength(2);
});

test('an acknowledgement measures the round trip of the newest frame that it covers', async () => {
  const { clock, channel, listener, receiveFrame } = openChannel();
  for (let index = 0; index < 3; index++) {
    channel.sendVoice(VOICE_BODY);
    await clock.advanceTime(120);
  }

  receiveFrame({ type: 'ack', voiceCount: 2 });

  expect(listener.onVoiceAcknowledged.mock.calls).toEqual([[{ sentAtMs: 120, durationMs: 240 }]]);
});

test('acknowledgements continue across the wrap-around of the count', () => {
  const { channel, listener, receiveFrame } = openChannel();

  for (const voiceCount of [30_000, 60_000, 90_000]) {
    for (let index = 0; index < 30_000; index++) channel.sendVoice(VOICE_BODY);
    receiveFrame({ type: 'ack', voiceCount: voiceCount % 65_536 });
  }

  expect(listener.onVoiceAcknowledged).toHaveBeenCalledTimes(3);
});

test('received voice is acknowledged once, cumulatively', async () => {
  const { clock, channel, sentFrames, receiveFrame } = openChannel();

  for (let index = 0; index < 8; index++) {
    receiveFrame({ type: 'relayedVoice', voiceId: 1, body: VOICE_BODY });
    await clock.advanceTime(120);
    channel.runHeartbeat();
  }

  expect(sentFrames).toEqual([{ type: 'ack', voiceCount: 8 }]);
});

test('the unacknowledged tail of a talk spurt causes a ping although the socket is not silent', async () => {
  const { clock, channel, sentFrames, socketListener } = openChannel();
  channel.sendVoice(VOICE_BODY);
  await clock.advanceTime(2000);
  socketListener.onMessage('{"type":"locAck","payload":{"atMs":[]}}');

  channel.runHeartbeat();

  expect(sentFrames.at(-1)).toMatchObject({ type: 'ping' });
});

test.each(['<html>', 'null', '{"type":"loc"}', '{"type":"loc","payload":null}', Uint8Array.of(99), new Uint8Array()])(
  'the unreadable frame %p is ignored',
  (data) => {
    const { listener, socketListener } = openChannel();

    socketListener.onMessage(data);

    Object.values(listener).forEach((callback) => expect(callback).not.toHaveBeenCalled());
  },
);
