import type { Unsubscribe } from '@/lib/emitter';

import type { PermissionStatus } from './system';

/** A hub advertises and accepts links; a spoke discovers and requests one. A phone has one role at a time. */
export type PeerRole = 'hub' | 'spoke';

/** A `peerId` is chosen by the platform, and says nothing about who the peer is. */
export type PeerEvent =
  | { type: 'found'; peerId: string; name: string }
  | { type: 'invited'; peerId: string; name: string }
  | { type: 'connected'; peerId: string }
  | { type: 'disconnected'; peerId: string }
  | { type: 'text'; peerId: string; text: string };

/**
 * Ordered, unauthenticated text links between nearby phones of one platform.
 * A request or a link can fail without any event.
 */
export interface PeerTransport {
  isSupported(): Promise<boolean>;
  requestPermission(): Promise<PermissionStatus>;
  /** Ends the previous role and all its links first. `name` is public, and at most 63 bytes. */
  startRole(role: PeerRole, name: string): Promise<void>;
  /** Ends the role and all its links. */
  stopRole(): Promise<void>;
  requestLink(peerId: string): Promise<void>;
  answerInvitation(peerId: string, isAccepted: boolean): Promise<void>;
  sendText(peerId: string, text: string): Promise<void>;
  subscribeToEvents(listener: (event: PeerEvent) => void): Unsubscribe;
}

export interface DirectServices {
  peerTransport: PeerTransport;
}
