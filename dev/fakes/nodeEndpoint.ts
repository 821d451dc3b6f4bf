import NodeWebSocket from 'ws';

import { adaptWebSocket } from '@/lib/webSocket';

import type { ServerEndpoint } from './FakeNetwork';

/** Connects a phone in a Node process to the real server at `apiUrl`. */
export function createNodeEndpoint(apiUrl: string): ServerEndpoint {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    openSocket(url, listener) {
      const webSocket = new NodeWebSocket(url, {
        perMessageDeflate: false,
        // `ws` turns Nagle's algorithm off when it takes the socket over, and a phone leaves it on.
        finishRequest(request) {
          request.once('socket', (socket) => webSocket.once('open', () => socket.setNoDelay(false)));
          request.end();
        },
      });
      return adaptWebSocket(webSocket as unknown as WebSocket, listener);
    },
  };
}
