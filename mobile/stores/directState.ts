import { createStore, type StoreApi } from 'zustand';

import { generateIdentityKeys, type IdentityKeys } from '@/call/direct/keys';
import type { PeerState } from '@/call/direct/PeerSession';
import { MAX_DIRECT_MEMBERS, type SavedRoom } from '@/call/direct/savedRoom';
import type { CallMember } from '@/call/types';
import type { Services } from '@/services';

import { createPersistedStore } from './createPersistedStore';

export interface DirectSettings {
  /** The user's choice. Direct Mode is off despite it while `getUnavailableReason` gives a reason. */
  isEnabled: boolean;
}

export interface Pairings {
  /** Null on a phone that does not support Direct Mode. */
  identity: IdentityKeys | null;
  /** Most recently paired first. */
  pairedPublicKeys: string[];
}

export interface DirectLiveState {
  /** Keyed by participant id. A peer that is absent has not been found. */
  peers: Record<string, { state: PeerState; pairingCode: string } | undefined>;
  problem: 'permission' | 'radio' | null;
  /** A hint from the platform, or from a failed join. */
  isOffline: boolean;
  /** Kept here because the Call screen remounts the card when its layout changes. */
  isSheetVisible: boolean;
}

export interface DirectStores {
  settings: StoreApi<DirectSettings>;
  pairings: StoreApi<Pairings>;
  lastRoom: StoreApi<{ saved: SavedRoom | null }>;
  live: StoreApi<DirectLiveState>;
}

/** A phone whose radio or secure storage cannot be used counts as unsupported; calls do not need either store. */
export async function createDirectStores(services: Services): Promise<DirectStores> {
  const settings = await createPersistedStore<DirectSettings>(services, 'direct', { isEnabled: false });
  const live = createStore<DirectLiveState>(() => ({
    peers: {},
    problem: null,
    isOffline: false,
    isSheetVisible: false,
  }));
  const noPairings: Pairings = { identity: null, pairedPublicKeys: [] };
  const noRoom: { saved: SavedRoom | null } = { saved: null };
  try {
    if (await services.peerTransport.isSupported()) {
      const secureServices = { storage: services.secureStorage, logError: services.logError };
      const pairings = await createPersistedStore(secureServices, 'directPairings', noPairings);
      if (!pairings.getState().identity) pairings.setState({ identity: generateIdentityKeys(services.getRandomBytes) });
      return { settings, live, pairings, lastRoom: await createPersistedStore(secureServices, 'directRoom', noRoom) };
    }
  } catch (error) {
    services.logError('preparing Direct Mode', error);
  }
  return { settings, live, pairings: createStore(() => noPairings), lastRoom: createStore(() => noRoom) };
}

export type UnavailableReason = 'unsupported' | 'tooManyMembers';

export function getUnavailableReason({ identity }: Pairings, memberCount: number): UnavailableReason | null {
  if (!identity) return 'unsupported';
  return memberCount > MAX_DIRECT_MEMBERS ? 'tooManyMembers' : null;
}

/** `idle` means that Direct Mode is off on this phone, and `peerOff` that it is off on the member's. */
export type MemberLinkState = PeerState | 'unsupported' | 'otherPlatform' | 'idle' | 'peerOff';

export function getMemberLinkState(
  { status, connection }: CallMember,
  own: { platform: Services['platform']; isActive: boolean; isServerConnected: boolean },
  peerState: PeerState = 'searching',
): MemberLinkState {
  if (!status.directIdentity) return 'unsupported';
  if (status.directIdentity.platform !== own.platform) return 'otherPlatform';
  if (!own.isActive) return 'idle';
  // The member's switch is known only while both phones reach the server.
  const isKnownOff = own.isServerConnected && connection === 'connected' && !status.directMode;
  return peerState === 'searching' && isKnownOff ? 'peerOff' : peerState;
}
