import type { SocketListener } from '@/services/network';

import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeNetwork, unreachableServer } from '../../dev/fakes/FakeNetwork';
import { buildAlert } from '../../dev/fakes/testBroadcast';
import { createSocketNotifier } from './socketNotifier';

const ALERT_FRAME = JSON.stringify({ type: 'broadcasts', payload: buildAlert('Hello') });

function registerListener() {
  const clock = new FakeClock();
  const sockets: (SocketListener & { url: string; close: jest.Mock })[] = [];
  const network = new FakeNetwork({
    ...unreachableServer,
    openSocket(url, socketListener) {
      const socket = { ...socketListener, url, send: jest.fn(), close: jest.fn() };
      sockets.push(socket);
      return socket;
    },
  });
  const listener = { onNotification: jest.fn(), onUnreachable: jest.fn() };
  const unregisterTopic = createSocketNotifier({ network, clock }).registerTopic('kiroro', listener);
  return { clock, network, sockets, listener, unregisterTopic };
}

it('delivers the alerts of the resort’s socket and skips unknown frames', () => {
  const { sockets, listener } = registerListener();

  for (const frame of ['<html>', 'null', '{"type":"weather"}', ALERT_FRAME]) sockets[0].onMessage(frame);

  expect(sockets[0].url).toBe('ws://yamabiko.test/resorts/kiroro/events');
  expect(listener.onNotification.mock.calls).toEqual([[buildAlert('Hello')]]);
});

it('reports a socket that is silent for 60 s, and opens another', async () => {
  const { clock, sockets, listener } = registerListener();
  sockets[0].onMessage(ALERT_FRAME);
  await clock.advanceTime(59_000);
  expect(listener.onUnreachable).not.toHaveBeenCalled();

  await clock.advanceTime(3001);

  expect(listener.onUnreachable).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(2);
});

it('reports the socket as soon as the phone goes offline', () => {
  const { network, sockets, listener } = registerListener();
  sockets[0].onMessage(ALERT_FRAME);

  network.setSignal(false);

  expect(listener.onUnreachable).toHaveBeenCalledTimes(1);
});

it('reconnects at once when signal returns', () => {
  const { network, sockets } = registerListener();
  sockets[0].onClose(1006);

  network.setSignal(true);

  expect(sockets).toHaveLength(2);
});

it('closes the socket for good when the topic is unregistered', async () => {
  const { clock, sockets, unregisterTopic } = registerListener();

  unregisterTopic();
  await clock.advanceTime(120_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
