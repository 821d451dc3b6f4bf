import { encodeFrame, type Frame } from '@/call/protocol/frames';
import { CloseCode, type Rejection, type ServerMessage } from '@/call/protocol/messages';
import type { SocketListener } from '@/services/network';

/** The server's end of one socket. Events reach the client in order, after the current call stack. */
export class FakeSocket {
  isOpen = true;
  receivedVoiceCount = 0;
  lastAckAtMs = -Infinity;

  constructor(
    readonly roomCode: string,
    public lastReceivedAtMs: number,
    private readonly client: SocketListener,
    private readonly onClosed: (socket: FakeSocket) => void,
  ) {
    queueMicrotask(() => client.onOpen());
  }

  sendMessage(message: ServerMessage): void {
    this.sendData(JSON.stringify(message));
  }

  sendFrame(frame: Frame): void {
    this.sendData(encodeFrame(frame));
  }

  rejectRequest(reason: Rejection['reason'], details: Partial<Rejection> = {}): void {
    this.sendMessage({ type: 'requestRejected', payload: { reason, message: reason, ...details } });
  }

  rejectJoin(reason: Rejection['reason'], details: Partial<Rejection> = {}): void {
    this.rejectRequest(reason, details);
    this.close(CloseCode.joinRejected);
  }

  close(code: number): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    queueMicrotask(() => this.client.onClose(code));
    this.onClosed(this);
  }

  private sendData(data: string | Uint8Array): void {
    if (this.isOpen) queueMicrotask(() => this.client.onMessage(data));
  }
}
