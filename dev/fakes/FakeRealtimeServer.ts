import { decodeFrame, decodeVoiceBody, type Frame } from '@/call/protocol/frames';
import { CloseCode, type ClientMessage, type JoinPayload } from '@/call/protocol/messages';
import type { Socket, SocketListener } from '@/services/network';

import type { FakeClock } from './FakeClock';
import type { ServerEndpoint } from './FakeNetwork';
import { FakeRoom, type Participant, type PlanTier } from './realtime/FakeRoom';
import { FakeSocket } from './realtime/FakeSocket';

const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const MAX_MESSAGE_BYTES = 4096;
const MAX_DISPLAY_NAME_LENGTH = 20;
const IDLE_TIMEOUT_MS = 10_000;
const ACK_INTERVAL_MS = 1000;
const SWEEP_INTERVAL_MS = 1000;

/**
 * Serves devices, rooms and the room socket in process, without the rate limits. realtimeContract.test.ts keeps it
 * in step with the Go server.
 */
export class FakeRealtimeServer implements ServerEndpoint {
  readonly apiUrl = 'http://yamabiko.test';
  readonly rooms = new Map<string, FakeRoom>();
  /** Every control message and voice frame that arrived on a joined socket. */
  readonly received: { deviceId: string; message: ClientMessage | { type: 'voice' } }[] = [];

  private readonly deviceIdsByToken = new Map<string, string>();
  private readonly planTiers = new Map<string, PlanTier>();
  private readonly sockets = new Set<FakeSocket>();
  private readonly startWallTimeMs: number;

  constructor(private readonly clock: FakeClock) {
    this.startWallTimeMs = clock.getWallTimeMs() - clock.getMonotonicTimeMs();
    clock.startHardwareInterval(() => this.sweepTimeouts(), SWEEP_INTERVAL_MS);
  }

  /** Unaffected by `FakeClock.setWallTime`, which models a phone's setting. */
  getTimeMs = (): number => this.startWallTimeMs + this.clock.getMonotonicTimeMs();

  getPlanTier = (deviceId: string): PlanTier => this.planTiers.get(deviceId) ?? 'free';

  setPlanTier(deviceId: string, tier: PlanTier): void {
    this.planTiers.set(deviceId, tier);
    this.rooms.forEach((room) => room.publishRoomInfo());
  }

  getRoom(code: string): FakeRoom {
    const room = this.rooms.get(code);
    if (!room) throw new Error(`no room has code "${code}"`);
    return room;
  }

  /** Closes every socket as a shutdown does, and keeps what the database would keep. */
  restartServer(): void {
    this.sockets.forEach((socket) => socket.close(CloseCode.serverRestart));
  }

  /** Makes every issued token invalid, as a change of the signing secret does. */
  revokeDeviceTokens(): void {
    this.deviceIdsByToken.clear();
  }

  fetch = async (request: Request): Promise<Response> => {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    if (route === 'POST /devices') return Response.json(this.registerDevice(), { status: 201 });
    const routeRoomCode = /^GET \/rooms\/(\w+)\/route$/.exec(route)?.[1];
    if (!routeRoomCode && route !== 'POST /rooms' && route !== 'DELETE /devices/me/data') {
      return Response.json({ code: 'not_found', message: route }, { status: 404 });
    }

    const deviceId = this.deviceIdsByToken.get(request.headers.get('Authorization')?.replace('Bearer ', '') ?? '');
    if (!deviceId) return Response.json({ code: 'invalid_device_token', message: route }, { status: 401 });
    if (routeRoomCode) return Response.json({ points: this.rooms.get(routeRoomCode)?.routes.get(deviceId) ?? [] });
    if (route === 'POST /rooms') return Response.json(this.createRoom(deviceId), { status: 201 });
    this.rooms.forEach((room) => room.routes.delete(deviceId));
    return new Response(null, { status: 204 });
  };

  openSocket = (url: string, listener: SocketListener): Socket => {
    let isClosedByClient = false;
    const client: SocketListener = {
      onOpen: () => isClosedByClient || listener.onOpen(),
      onMessage: (data) => isClosedByClient || listener.onMessage(data),
      onClose: (code) => isClosedByClient || listener.onClose(code),
    };
    const roomCode = /\/rooms\/([^/]+)\/socket$/.exec(url)?.[1] ?? '';
    const socket = new FakeSocket(roomCode, this.getTimeMs(), client, () => this.handleClosed(socket));
    this.sockets.add(socket);
    return {
      send: (data) => queueMicrotask(() => this.receiveData(socket, data)),
      close: () => {
        isClosedByClient = true;
        queueMicrotask(() => socket.close(CloseCode.normal));
      },
    };
  };

  private registerDevice() {
    const credentials = { deviceId: crypto.randomUUID(), deviceToken: crypto.randomUUID() };
    this.deviceIdsByToken.set(credentials.deviceToken, credentials.deviceId);
    return credentials;
  }

  private createRoom(hostDeviceId: string) {
    const indexes = crypto.getRandomValues(new Uint8Array(6));
    const code = Array.from(indexes, (index) => CODE_ALPHABET[index % CODE_ALPHABET.length]).join('');
    const room = new FakeRoom(code, hostDeviceId, this);
    this.rooms.set(code, room);
    const { planTier, maxMembers } = room.getInfo(hostDeviceId);
    return { code, planTier, maxMembers, inviteUrl: `${this.apiUrl}/r/${code}` };
  }

  private sweepTimeouts(): void {
    for (const socket of this.sockets) {
      if (this.getTimeMs() - socket.lastReceivedAtMs >= IDLE_TIMEOUT_MS) socket.close(CloseCode.unresponsive);
    }
    this.rooms.forEach((room) => room.expireSlots());
  }

  private handleClosed(socket: FakeSocket): void {
    this.sockets.delete(socket);
    const room = this.rooms.get(socket.roomCode);
    const participant = room?.findParticipant(socket);
    if (participant) room?.disconnectParticipant(participant, socket.lastReceivedAtMs);
  }

  private receiveData(socket: FakeSocket, data: string | Uint8Array): void {
    if (!socket.isOpen) return;
    socket.lastReceivedAtMs = this.getTimeMs();
    if (data.length > MAX_MESSAGE_BYTES) {
      socket.rejectRequest('message_too_large');
      return socket.close(CloseCode.messageTooLarge);
    }

    const room = this.rooms.get(socket.roomCode);
    const sender = room?.findParticipant(socket);
    const message = typeof data === 'string' ? parseClientMessage(data) : null;
    if (!room || !sender) {
      return message?.type === 'join' ? this.joinRoom(socket, message.payload) : socket.rejectJoin('join_required');
    }
    const frame = typeof data === 'string' ? null : decodeFrame(data);
    if (message) this.receiveMessage(room, sender, message);
    else if (!frame || !this.receiveFrame(room, sender, socket, frame)) socket.rejectRequest('invalid_message');
  }

  private joinRoom(socket: FakeSocket, join: JoinPayload): void {
    const room = join.code === socket.roomCode ? this.rooms.get(join.code) : undefined;
    const nameLength = [...new Intl.Segmenter().segment(join.displayName.trim())].length;
    if (this.deviceIdsByToken.get(join.deviceToken) !== join.deviceId) socket.rejectJoin('unauthenticated');
    else if (nameLength === 0 || nameLength > MAX_DISPLAY_NAME_LENGTH) socket.rejectJoin('invalid_display_name');
    else if (room) room.joinRoom(socket, join);
    else socket.rejectJoin('room_not_found');
  }

  private receiveMessage(room: FakeRoom, sender: Participant, message: ClientMessage): void {
    this.received.push({ deviceId: sender.deviceId, message });
    if (message.type === 'loc') room.receivePositions(sender, [message.payload], room);
    else if (message.type === 'locBatch') {
      room.receivePositions(sender, message.payload.points, this.rooms.get(message.payload.code ?? room.code));
    } else room.handleMessage(sender, message);
  }

  /** Returns false for a frame that a client may not send. */
  private receiveFrame(room: FakeRoom, sender: Participant, socket: FakeSocket, frame: Frame): boolean {
    const nowMs = this.getTimeMs();
    if (frame.type === 'ping') {
      const voiceCount = socket.receivedVoiceCount;
      socket.sendFrame({ type: 'pong', pingId: frame.pingId, voiceCount, serverTimeMs: nowMs });
    }
    if (frame.type !== 'voice') return frame.type === 'ping' || frame.type === 'ack';

    socket.receivedVoiceCount += 1;
    const voice = decodeVoiceBody(frame.body, nowMs);
    if (!voice) return false;
    this.received.push({ deviceId: sender.deviceId, message: { type: 'voice' } });
    room.relayVoice(sender, frame.body);
    if (voice.endsTalkSpurt || nowMs - socket.lastAckAtMs >= ACK_INTERVAL_MS) {
      socket.lastAckAtMs = nowMs;
      socket.sendFrame({ type: 'ack', voiceCount: socket.receivedVoiceCount });
    }
    return true;
  }
}

function parseClientMessage(text: string): ClientMessage | null {
  try {
    return { payload: {}, ...JSON.parse(text) } as ClientMessage;
  } catch {
    return null;
  }
}
