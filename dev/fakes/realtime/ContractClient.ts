import { decodeFrame, encodeFrame, encodeVoiceBody, type Frame } from '@/call/protocol/frames';
import type { ClientMessage, JoinPayload, ServerMessage } from '@/call/protocol/messages';
import type { DeviceCredentials } from '@/lib/api/client';
import { createEmitter } from '@/lib/emitter';
import { buildSocketUrl } from '@/lib/webSocket';
import type { Socket } from '@/services/network';

import type { ServerEndpoint } from '../FakeNetwork';

type SocketEvent = ServerMessage | Frame | { type: 'open' } | { type: 'close'; code: number };
type EventOf<Type> = Extract<SocketEvent, { type: Type }>;

/** The app derives its sequence from the wall time, so the value is beyond 32 bits. */
export const FIRST_JOIN_SEQUENCE = 1_800_000_000_000;

export function createVoiceBody(sequence: number, endsTalkSpurt = false): Uint8Array {
  return encodeVoiceBody({ sequence, captureTimeMs: 1000, endsTalkSpurt, packets: [Uint8Array.of(1, 2, 3)] });
}

/** A room socket with none of the app's logic, for checking what a server does. */
export class ContractClient {
  /** Received and not yet taken. */
  readonly events: SocketEvent[] = [];
  readonly socket: Socket;
  private readonly arrivalEmitter = createEmitter();

  constructor(
    endpoint: ServerEndpoint,
    readonly code: string,
    readonly credentials: DeviceCredentials,
  ) {
    const addEvent = (event: SocketEvent | null) => {
      if (event) this.events.push(event);
      this.arrivalEmitter.emit();
    };
    this.socket = endpoint.openSocket(buildSocketUrl(endpoint.apiUrl, `/rooms/${code}/socket`), {
      onOpen: () => addEvent({ type: 'open' }),
      onClose: (closeCode) => addEvent({ type: 'close', code: closeCode }),
      onMessage: (data) => addEvent(typeof data === 'string' ? (JSON.parse(data) as ServerMessage) : decodeFrame(data)),
    });
  }

  /** Waits for the oldest matching event of `type`, and removes it. */
  takeEvent<Type extends SocketEvent['type']>(
    type: Type,
    isMatch: (event: EventOf<Type>) => boolean = () => true,
  ): Promise<EventOf<Type>> {
    return new Promise((resolve) => {
      const takeMatch = () => {
        const index = this.events.findIndex((event) => event.type === type && isMatch(event as EventOf<Type>));
        if (index < 0) return;
        unsubscribe();
        resolve(this.events.splice(index, 1)[0] as EventOf<Type>);
      };
      const unsubscribe = this.arrivalEmitter.subscribe(takeMatch);
      takeMatch();
    });
  }

  async sendJoin(fields: Partial<JoinPayload> = {}): Promise<void> {
    await this.takeEvent('open');
    const payload = {
      code: this.code,
      ...this.credentials,
      displayName: 'Member',
      joinSequence: FIRST_JOIN_SEQUENCE,
      ...fields,
    };
    this.sendMessage({ type: 'join', payload });
  }

  sendMessage(message: ClientMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  sendFrame(frame: Frame): void {
    this.socket.send(encodeFrame(frame));
  }

  sendVoice(sequence: number, endsTalkSpurt = false): void {
    this.sendFrame({ type: 'voice', body: createVoiceBody(sequence, endsTalkSpurt) });
  }

  /** Resolves when the server has handled everything that this socket has sent. */
  waitUntilHandled(): Promise<EventOf<'pong'>> {
    this.sendFrame({ type: 'ping', pingId: 7, voiceCount: 0 });
    return this.takeEvent('pong');
  }

  /** Returns the reason of the next rejection, and the close code that follows it. */
  async takeFinalRejection(): Promise<[string, number]> {
    return [(await this.takeEvent('requestRejected')).payload.reason, (await this.takeEvent('close')).code];
  }
}
