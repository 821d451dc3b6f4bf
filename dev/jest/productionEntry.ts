import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

import type { Runtime } from '@/runtime/types';
import type { Socket } from '@/services/network';

import { FakeClock } from '../fakes/FakeClock';
import { FakeRealtimeServer } from '../fakes/FakeRealtimeServer';

/** Replaces the platform's `fetch` and `WebSocket`, which are native too, with ones that reach `server`. */
function connectGlobals(server: FakeRealtimeServer): void {
  class ServerWebSocket {
    readyState = 0;
    onopen?: () => void;
    onmessage?: (event: { data: string | ArrayBuffer }) => void;
    onclose?: (event: { code: number }) => void;
    private readonly socket: Socket;

    constructor(url: string) {
      this.socket = server.openSocket(url, {
        onOpen: () => {
          this.readyState = 1;
          this.onopen?.();
        },
        onMessage: (data) => this.onmessage?.({ data: typeof data === 'string' ? data : data.slice().buffer }),
        onClose: (code) => this.onclose?.({ code }),
      });
    }

    send = (data: string | Uint8Array) => this.socket.send(data);
    close = () => this.socket.close();
  }
  Object.assign(globalThis, { fetch: (request: Request) => server.fetch(request), WebSocket: ServerWebSocket });
}

/** Runs mobile/index.ts with every file of libraryMocks/ loaded, against an in-process server. */
export async function startProductionEntry() {
  const mockDirectory = path.join(__dirname, 'libraryMocks');
  for (const fileName of readdirSync(mockDirectory)) jest.requireActual(path.join(mockDirectory, fileName));
  const server = new FakeRealtimeServer(new FakeClock(Date.now()));
  connectGlobals(server);
  process.env.EXPO_PUBLIC_API_URL = server.apiUrl;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const registerApp = jest.spyOn(jest.requireActual<typeof import('@/registerApp')>('@/registerApp'), 'registerApp');

  jest.requireActual('@/index');

  const runtime: Runtime = await registerApp.mock.results[0].value;
  const [, getRootComponent] = registerComponent.mock.calls[0];
  return { server, runtime, RootComponent: getRootComponent() as ComponentType };
}
