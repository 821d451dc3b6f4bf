import type { Socket, SocketListener } from '@/services/network';

import type { FakeClock } from './FakeClock';
import type { ServerEndpoint } from './FakeNetwork';

/** WebSocket, TLS, TCP and IP headers of one message. */
const MESSAGE_OVERHEAD_BYTES = 80;

interface Direction {
  delayMs: number;
  bitrateKbps: number;
  /** When the link finishes transmitting what it has been given. */
  busyUntilMs: number;
}

/**
 * A path to a server with delay and limited bandwidth. Like TCP it loses nothing and keeps the order within a socket,
 * so what it holds back arrives late.
 */
export class FakeLink implements ServerEndpoint {
  readonly uplink: Direction = { delayMs: 0, bitrateKbps: Infinity, busyUntilMs: 0 };
  readonly downlink: Direction = { delayMs: 0, bitrateKbps: Infinity, busyUntilMs: 0 };
  /** Every socket opened so far. */
  readonly sockets: LinkSocket[] = [];
  /** Makes new sockets hang as they do without signal. */
  areNewSocketsStalled = false;

  constructor(
    private readonly server: ServerEndpoint,
    private readonly clock: FakeClock,
  ) {}

  get apiUrl(): string {
    return this.server.apiUrl;
  }

  fetch = (request: Request) => this.server.fetch(request);

  setRoundTripMs(roundTripMs: number): void {
    this.uplink.delayMs = this.downlink.delayMs = roundTripMs / 2;
  }

  openSocket = (url: string, listener: SocketListener): Socket => {
    const socket = new LinkSocket(this.clock, this.areNewSocketsStalled);
    this.sockets.push(socket);
    let isClosed = false;
    const sendDown = (byteCount: number, deliver: () => void) =>
      socket.enqueueDelivery(this.downlink, byteCount, () => isClosed || deliver());
    const serverSocket = this.server.openSocket(url, {
      onOpen: () => sendDown(0, () => listener.onOpen()),
      onMessage: (data) => sendDown(data.length, () => listener.onMessage(data)),
      onClose: (code) => sendDown(0, () => listener.onClose(code)),
    });
    return {
      send: (data) => socket.enqueueDelivery(this.uplink, data.length, () => serverSocket.send(data)),
      close: () => {
        isClosed = true;
        socket.enqueueDelivery(this.uplink, 0, () => serverSocket.close());
      },
    };
  };
}

/** The traffic of one socket that is still on its way. */
class LinkSocket {
  private pending: { direction: Direction; dueAtMs: number; deliver: () => void }[] = [];

  constructor(
    private readonly clock: FakeClock,
    private isStalled: boolean,
  ) {}

  /** Holds both directions back, as TCP does while it waits to retransmit. */
  stallTraffic(): void {
    this.isStalled = true;
  }

  releaseTraffic(): void {
    this.isStalled = false;
    this.deliverDueTraffic();
  }

  enqueueDelivery(direction: Direction, byteCount: number, deliver: () => void): void {
    const nowMs = this.clock.getMonotonicTimeMs();
    const transmissionMs = (8 * (byteCount + MESSAGE_OVERHEAD_BYTES)) / direction.bitrateKbps;
    direction.busyUntilMs = Math.max(direction.busyUntilMs, nowMs) + transmissionMs;
    const dueAtMs = Math.ceil(direction.busyUntilMs + direction.delayMs);
    this.pending.push({ direction, dueAtMs, deliver });
    if (dueAtMs <= nowMs) return this.deliverDueTraffic();
    const stopInterval = this.clock.startHardwareInterval(() => {
      stopInterval();
      this.deliverDueTraffic();
    }, dueAtMs - nowMs);
  }

  private deliverDueTraffic(): void {
    const findDueIndex = () =>
      this.pending.findIndex(
        (entry) =>
          entry.dueAtMs <= this.clock.getMonotonicTimeMs() &&
          entry === this.pending.find(({ direction }) => direction === entry.direction),
      );
    for (let index = findDueIndex(); index >= 0 && !this.isStalled; index = findDueIndex()) {
      this.pending.splice(index, 1)[0].deliver();
    }
  }
}
