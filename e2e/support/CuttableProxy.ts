import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A TCP proxy on the loopback interface that can lose all traffic without closing a connection, as a dead spot does. */
export class CuttableProxy {
  private isCut = false;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((client) => this.forwardConnection(client));

  constructor(private readonly targetUrl: URL) {}

  /** Returns the proxy's origin. */
  async startListening(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  cutTraffic(): void {
    this.isCut = true;
  }

  /** Connections that lost bytes cannot continue, so they are closed. */
  restoreTraffic(): void {
    this.isCut = false;
    for (const socket of this.sockets) socket.destroy();
  }

  stopListening(): void {
    this.restoreTraffic();
    this.server.close();
  }

  private forwardConnection(client: Socket): void {
    const upstream = connect(Number(this.targetUrl.port), this.targetUrl.hostname);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      this.sockets.add(source);
      source.on('data', (chunk) => this.isCut || destination.write(chunk));
      source.on('error', () => source.destroy());
      source.on('close', () => {
        this.sockets.delete(source);
        if (!this.isCut) destination.end();
      });
    }
  }
}
