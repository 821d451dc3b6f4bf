import { base64 } from '@scure/base';

import type { Unsubscribe } from '@/lib/emitter';
import type { PeerEvent, PeerRole } from '@/services/direct';
import type { Services } from '@/services';

import { createAdvertisedName, isNameOfRoom } from './keys';

/**
 * How long an unlinked phone keeps each role, by its rank in the room. The cycles differ in length
 * and jitter, so any two phones soon hold opposite roles, whichever member is absent.
 */
const ROLE_DURATIONS_MS = [
  { hub: 9000, spoke: 4000 },
  { hub: 5000, spoke: 4000 },
  { hub: 4000, spoke: 13_000 },
] as const;
const JITTER_STEP_MS = 4;
/** How long a link may take to prove a member, and how long a proven one may stay silent. */
const LINK_TIMEOUT_MS = 8000;
/** How long after a request a spoke passes over a hub that proved no member, so that it reaches the real one. */
const UNPROVEN_HUB_BACKOFF_MS = 25_000;
const MAX_PACKET_CHARACTERS = 4096;

export type DirectTransportServices = Pick<Services, 'peerTransport' | 'clock' | 'getRandomBytes' | 'logError'>;

export interface TopologyHost {
  roomKey: string;
  /** This phone's position, from 0, in an order on which all members agree. */
  getRank(): number;
  onLinkOpened(): void;
  onLinkClosed(linkId: string): void;
  onPacket(packet: Uint8Array, linkId: string): void;
  /** Reports whether the radio accepted the latest role. */
  onRadioStatus(isAvailable: boolean): void;
}

/**
 * Links nearby phones in a star. An unlinked phone alternates between the two roles, and a linked
 * one keeps its role, so a third phone joins the existing hub without interrupting the other two.
 */
export class StarTopology {
  private role: PeerRole = 'spoke';
  private roleEndMs = 0;
  /** The value tells whether a member has proved to be on the link. */
  private readonly links = new Map<string, boolean>();
  private requestedHubId?: string;
  private readonly hubBackoffEndsMs = new Map<string, number>();
  private readonly unsubscribe: Unsubscribe;

  constructor(
    private readonly services: DirectTransportServices,
    private readonly host: TopologyHost,
  ) {
    this.unsubscribe = services.peerTransport.subscribeToEvents((event) => this.handleEvent(event));
    this.startPreferredRole();
  }

  stopTopology(): void {
    this.unsubscribe();
    this.services.peerTransport
      .stopRole()
      .catch((error: unknown) => this.services.logError('stopping the radio', error));
  }

  /** Call periodically. Traffic from a member extends the role, so it ends only on an unlinked phone. */
  checkRoleTimeout(): void {
    if (this.getTimeMs() < this.roleEndMs) return;
    if (this.hasProvenLink()) this.startPreferredRole();
    else this.startRole(this.role === 'hub' ? 'spoke' : 'hub');
  }

  markLinkProven(linkId: string): void {
    this.links.set(linkId, true);
    this.hubBackoffEndsMs.delete(linkId);
    this.roleEndMs = this.getTimeMs() + LINK_TIMEOUT_MS;
  }

  /** Sends on every link when `linkId` is undefined. */
  sendPacket(packet: Uint8Array, linkId: string | undefined): void {
    const text = base64.encode(packet);
    for (const targetId of this.links.keys()) {
      if (linkId !== undefined && targetId !== linkId) continue;
      this.services.peerTransport.sendText(targetId, text).catch((error: unknown) => {
        if (this.links.has(targetId)) this.services.logError('sending on a direct link', error);
        this.closeLink(targetId);
      });
    }
  }

  /** Only the hub forwards, and only between members. It cannot read what it forwards. */
  forwardPacket(packet: Uint8Array, sourceLinkId: string): void {
    if (this.role !== 'hub' || !this.links.get(sourceLinkId)) return;
    for (const [linkId, isProven] of this.links) {
      if (isProven && linkId !== sourceLinkId) this.sendPacket(packet, linkId);
    }
  }

  private handleEvent(event: PeerEvent): void {
    switch (event.type) {
      case 'found':
        return this.requestLink(event.peerId, event.name);
      case 'invited':
        return this.answerInvitation(event.peerId, event.name);
      case 'connected':
        this.links.set(event.peerId, false);
        return this.host.onLinkOpened();
      case 'disconnected':
        return this.closeLink(event.peerId);
      case 'text': {
        const packet = this.links.has(event.peerId) ? decodePacket(event.text) : null;
        if (packet) this.host.onPacket(packet, event.peerId);
      }
    }
  }

  private requestLink(peerId: string, name: string): void {
    const isBackedOff = this.getTimeMs() < (this.hubBackoffEndsMs.get(peerId) ?? 0);
    if (this.role !== 'spoke' || this.requestedHubId || isBackedOff || !isNameOfRoom(name, this.host.roomKey)) return;
    this.requestedHubId = peerId;
    this.hubBackoffEndsMs.set(peerId, this.getTimeMs() + UNPROVEN_HUB_BACKOFF_MS);
    this.roleEndMs = this.getTimeMs() + LINK_TIMEOUT_MS;
    this.services.peerTransport
      .requestLink(peerId)
      .catch((error: unknown) => this.services.logError('requesting a direct link', error));
  }

  private answerInvitation(peerId: string, name: string): void {
    const isAccepted = this.role === 'hub' && isNameOfRoom(name, this.host.roomKey);
    if (isAccepted) this.roleEndMs = this.getTimeMs() + LINK_TIMEOUT_MS;
    this.services.peerTransport
      .answerInvitation(peerId, isAccepted)
      .catch((error: unknown) => this.services.logError('answering a direct invitation', error));
  }

  private closeLink(linkId: string): void {
    const wasProven = this.links.get(linkId);
    if (!this.links.delete(linkId)) return;
    this.host.onLinkClosed(linkId);
    const hasLostHub = linkId === this.requestedHubId;
    if (hasLostHub || (wasProven && !this.hasProvenLink())) this.startPreferredRole();
  }

  private startPreferredRole(): void {
    this.startRole(this.host.getRank() === 0 ? 'hub' : 'spoke');
  }

  private startRole(role: PeerRole): void {
    const closedLinkIds = [...this.links.keys()];
    this.links.clear();
    closedLinkIds.forEach((linkId) => this.host.onLinkClosed(linkId));
    this.requestedHubId = undefined;
    this.role = role;

    const { peerTransport, getRandomBytes, logError } = this.services;
    const durationsMs = ROLE_DURATIONS_MS[this.host.getRank()] ?? ROLE_DURATIONS_MS[0];
    const [jitterStepCount = 0] = getRandomBytes(1);
    this.roleEndMs = this.getTimeMs() + durationsMs[role] + jitterStepCount * JITTER_STEP_MS;
    peerTransport.startRole(role, createAdvertisedName(this.host.roomKey, getRandomBytes)).then(
      () => this.host.onRadioStatus(true),
      (error: unknown) => {
        logError(`starting the ${role} role`, error);
        this.host.onRadioStatus(false);
      },
    );
  }

  private hasProvenLink(): boolean {
    return [...this.links.values()].includes(true);
  }

  private getTimeMs(): number {
    return this.services.clock.getMonotonicTimeMs();
  }
}

function decodePacket(text: string): Uint8Array | null {
  try {
    return text.length <= MAX_PACKET_CHARACTERS ? base64.decode(text) : null;
  } catch {
    return null;
  }
}
