import { createEmitter } from '@/lib/emitter';
import type { Connectivity, Network, Socket, SocketListener } from '@/services/network';

/** What a `FakeNetwork` is connected to: an in-process server, or a real one. */
export type ServerEndpoint = Omit<Network, 'subscribeToConnectivity'>;

type RouteHandler = (request: Request) => Response | Promise<Response>;

const ABNORMAL_CLOSE_CODE = 1006;

/** One phone's link to a server. Without signal, requests fail and open sockets lose their messages silently. */
export class FakeNetwork implements Network {
  readonly requests: Request[] = [];
  private hasSignal = true;
  private readonly routeHandlers = new Map<string, RouteHandler>();
  private readonly connectivityEmitter = createEmitter<[Connectivity]>();
  /** Sockets that have seen no outage. One that has stays silent for good, as after a change of address. */
  private readonly liveSockets = new Set<SocketListener>();

  constructor(private readonly server: ServerEndpoint) {}

  get apiUrl(): string {
    return this.server.apiUrl;
  }

  subscribeToConnectivity = this.connectivityEmitter.subscribe;
  reportConnectivity = this.connectivityEmitter.emit;

  setSignal(hasSignal: boolean): void {
    this.hasSignal = hasSignal;
    if (!hasSignal) this.liveSockets.clear();
    this.reportConnectivity({ isOnline: hasSignal, type: hasSignal ? 'cellular' : 'none' });
  }

  /** Answers `route`, such as `GET /resorts/kiroro`, in place of the server. */
  handleRoute(route: string, handler: RouteHandler): void {
    this.routeHandlers.set(route, handler);
  }

  fetch = async (request: Request): Promise<Response> => {
    this.requests.push(request.clone());
    if (!this.hasSignal) throw new TypeError('Network request failed');
    const handler = this.routeHandlers.get(`${request.method} ${new URL(request.url).pathname}`);
    return handler ? handler(request) : this.server.fetch(request);
  };

  openSocket = (url: string, listener: SocketListener): Socket => {
    if (!this.hasSignal) return openFailingSocket(listener);
    this.liveSockets.add(listener);
    const runWhileLive = (action: () => void) => {
      if (this.liveSockets.has(listener)) action();
    };
    const socket = this.server.openSocket(url, {
      onOpen: () => runWhileLive(() => listener.onOpen()),
      onMessage: (data) => runWhileLive(() => listener.onMessage(data)),
      onClose: (code) => runWhileLive(() => listener.onClose(code)),
    });
    return {
      send: (data) => runWhileLive(() => socket.send(data)),
      close: () => {
        if (this.liveSockets.delete(listener)) socket.close();
      },
    };
  };
}

function openFailingSocket(listener: SocketListener): Socket {
  let isClosed = false;
  void Promise.resolve().then(() => {
    if (!isClosed) listener.onClose(ABNORMAL_CLOSE_CODE);
  });
  return {
    send: () => undefined,
    close: () => {
      isClosed = true;
    },
  };
}

export const unreachableServer: ServerEndpoint = {
  apiUrl: 'http://yamabiko.test',
  fetch: () => Promise.reject(new TypeError('Network request failed')),
  openSocket: (_url, listener) => openFailingSocket(listener),
};
