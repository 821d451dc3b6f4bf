import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import type { PeerEvent, PeerRole, PeerTransport } from '@/services/direct';
import type { Clock, PermissionStatus, SystemServices } from '@/services/system';

/** What one radio broadcasts. Every radio in range hears it, whatever `targetId` says. */
export interface RadioFrame {
  type: 'beacon' | 'invitation' | 'acceptance' | 'text' | 'close';
  platform: SystemServices['platform'];
  senderId: string;
  targetId?: string;
  /** The public name in a beacon or an invitation. */
  text?: string;
}

export interface RadioPort {
  sendFrame(frame: RadioFrame): void;
  subscribeToFrames(listener: (frame: RadioFrame) => void): Unsubscribe;
}

const BEACON_INTERVAL_MS = 500;

/**
 * A radio with the restrictions of the phones' own: one role at a time, a new peer id for each role,
 * no link across platforms, and no event when a peer moves out of range.
 */
export class FakePeerTransport implements PeerTransport {
  hasHardware = true;
  permission: PermissionStatus = 'granted';
  /** Makes `startRole` reject, as Android does with Bluetooth and Wi-Fi off. */
  isRadioOff = false;
  role: PeerRole | null = null;

  private port?: RadioPort;
  private ownId = '';
  private name = '';
  private stopBeacon?: Unsubscribe;
  private readonly foundIds = new Set<string>();
  private readonly linkedIds = new Set<string>();
  private readonly emitter = createEmitter<[PeerEvent]>();

  constructor(private readonly phone: { clock: Clock; platform: SystemServices['platform'] }) {}

  subscribeToEvents = this.emitter.subscribe;
  isSupported = async () => this.hasHardware;
  requestPermission = async () => this.permission;

  attachPort(port: RadioPort): void {
    this.port = port;
    port.subscribeToFrames((frame) => this.receiveFrame(frame));
  }

  async startRole(role: PeerRole, name: string): Promise<void> {
    this.endRole();
    if (this.isRadioOff) throw new Error('the radio is off');
    this.role = role;
    this.name = name;
    this.ownId = Math.random().toString(36).slice(2);
    if (role === 'hub') {
      this.stopBeacon = this.phone.clock.startInterval(
        () => this.sendFrame('beacon', undefined, name),
        BEACON_INTERVAL_MS,
      );
    }
  }

  async stopRole(): Promise<void> {
    this.endRole();
  }

  async requestLink(peerId: string): Promise<void> {
    if (!this.foundIds.has(peerId)) throw new Error(`peerId "${peerId}" has not been found`);
    this.sendFrame('invitation', peerId, this.name);
  }

  async answerInvitation(peerId: string, isAccepted: boolean): Promise<void> {
    if (!isAccepted) return;
    this.sendFrame('acceptance', peerId);
    this.openLink(peerId);
  }

  async sendText(peerId: string, text: string): Promise<void> {
    if (!this.linkedIds.has(peerId)) throw new Error(`peerId "${peerId}" is not connected`);
    this.sendFrame('text', peerId, text);
  }

  private endRole(): void {
    this.stopBeacon?.();
    this.linkedIds.forEach((peerId) => this.sendFrame('close', peerId));
    this.linkedIds.clear();
    this.foundIds.clear();
    this.role = null;
  }

  private openLink(peerId: string): void {
    this.linkedIds.add(peerId);
    this.emitter.emit({ type: 'connected', peerId });
  }

  private sendFrame(type: RadioFrame['type'], targetId?: string, text?: string): void {
    this.port?.sendFrame({ type, platform: this.phone.platform, senderId: this.ownId, targetId, text });
  }

  private receiveFrame({ type, platform, senderId: peerId, targetId = this.ownId, text = '' }: RadioFrame): void {
    if (this.role === null || platform !== this.phone.platform || targetId !== this.ownId) return;
    if (type === 'beacon' && this.role === 'spoke' && !this.foundIds.has(peerId)) {
      this.foundIds.add(peerId);
      this.emitter.emit({ type: 'found', peerId, name: text });
    }
    if (type === 'invitation') this.emitter.emit({ type: 'invited', peerId, name: text });
    if (type === 'acceptance') this.openLink(peerId);
    if (type === 'text' && this.linkedIds.has(peerId)) this.emitter.emit({ type: 'text', peerId, text });
    if (type === 'close' && this.linkedIds.delete(peerId)) this.emitter.emit({ type: 'disconnected', peerId });
  }
}
