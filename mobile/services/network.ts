import type { Unsubscribe } from '@/lib/emitter';

export interface SocketListener {
  onOpen(): void;
  onMessage(data: string | Uint8Array): void;
  /** Called once, for a failed attempt too, and never after `Socket.close`. */
  onClose(code: number): void;
}

export interface Socket {
  /** Discards `data` unless the socket is open. */
  send(data: string | Uint8Array): void;
  /** Also safe before the socket opens. The listener gets no further event. */
  close(): void;
}

export interface Connectivity {
  /** A hint only: the platform can report offline while requests succeed. */
  isOnline: boolean;
  type: 'wifi' | 'cellular' | 'other' | 'none';
}

export interface Network {
  /** Origin of the server, without a trailing slash. */
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  openSocket(url: string, listener: SocketListener): Socket;
  subscribeToConnectivity(listener: (connectivity: Connectivity) => void): Unsubscribe;
}
