import { DirectNetwork } from '@/call/direct/DirectNetwork';
import type { IdentityKeys } from '@/call/direct/keys';
import { HEARTBEAT_INTERVAL_MS, type PeerState } from '@/call/direct/PeerSession';
import { expandSavedMember, listCompatiblePeers, updateSavedRoom } from '@/call/direct/savedRoom';
import type { PeerMessage } from '@/call/types';
import type { Unsubscribe } from '@/lib/emitter';
import type { CallRuntime } from '@/runtime/call';
import type { Services } from '@/services';

import { type DirectStores, getUnavailableReason } from './directState';

/** Keeps the saved list under the 2 KiB that secure storage prefers. */
const MAX_PAIRING_COUNT = 36;
/** Time for a `leave` message to get out before the radio stops. */
const LEAVE_LINGER_MS = 500;

interface ActiveNetwork {
  network: DirectNetwork;
  roomKey: string;
  cancelHeartbeat: Unsubscribe;
}

/** Runs a `DirectNetwork` while the call, the room's size and the user's switch allow one, and connects it to the call. */
export class DirectController {
  private active: ActiveNetwork | null = null;
  private stopLingeringNetwork: (() => void) | null = null;

  constructor(
    private readonly services: Services,
    private readonly call: CallRuntime,
    private readonly stores: DirectStores,
  ) {
    call.subscribe('voiceProduced', (message) => this.active?.network.sendContent({ type: 'voice', message }));
    call.subscribe('peerMessageProduced', (message) => this.sendMessage(message));
    call.store.subscribe((state, previous) => {
      if (state.phase !== previous.phase || state.room !== previous.room || state.members !== previous.members) {
        this.applyCallState();
      }
      if (state.isServerConnected && !previous.isServerConnected) stores.live.setState({ isOffline: false });
      if (state.error !== previous.error && state.error?.reason === 'unreachable' && !state.isServerConnected) {
        stores.live.setState({ isOffline: true });
      }
    });
    services.network.subscribeToConnectivity(({ isOnline }) => stores.live.setState({ isOffline: !isOnline }));
    stores.settings.subscribe(() => this.applyCallState());
    stores.pairings.subscribe(() => this.active?.network.maintainSessions());
    this.applyCallState();
  }

  /** Resolves to false, with `problem` set, when the permission is refused. */
  enableDirectMode = async (): Promise<boolean> => {
    const status = await this.services.peerTransport.requestPermission().catch((error: unknown) => {
      this.services.logError('requesting the nearby devices permission', error);
      return 'denied';
    });
    const isEnabled = status === 'granted';
    this.stores.live.setState({ problem: isEnabled ? null : 'permission' });
    this.stores.settings.setState({ isEnabled });
    return isEnabled;
  };

  disableDirectMode = (): void => {
    this.stores.settings.setState({ isEnabled: false });
    this.stores.live.setState({ problem: null });
  };

  /** Records this phone's half of a pairing. The link carries the call once the member has paired too. */
  pairWithMember = (participantId: string): void => {
    const publicKey = this.listPeers().find((peer) => peer.participantId === participantId)?.publicKey;
    if (publicKey === undefined) return;
    const otherKeys = this.stores.pairings.getState().pairedPublicKeys.filter((key) => key !== publicKey);
    this.stores.pairings.setState({ pairedPublicKeys: [publicKey, ...otherKeys].slice(0, MAX_PAIRING_COUNT) });
  };

  forgetPairings = (): void => this.stores.pairings.setState({ pairedPublicKeys: [] });

  /** Enters the last room without the server and switches Direct Mode on. Resolves to whether it did. */
  resumeLastRoom = async (): Promise<boolean> => {
    const { saved } = this.stores.lastRoom.getState();
    const { lastRoom } = this.call.store.getState();
    const ownMember = saved?.members.find(({ participantId }) => participantId === saved.ownParticipantId);
    if (!saved || !ownMember || lastRoom?.code !== saved.room.code || !(await this.enableDirectMode())) return false;
    const members = saved.members
      .filter(({ hasLeft }) => !hasLeft)
      .map((member) => expandSavedMember(member, lastRoom.occupiedAtMs));
    await this.call.peers.resumeCall({ ...saved, members }, ownMember.displayName);
    return this.call.store.getState().phase === 'active';
  };

  private applyCallState(): void {
    this.saveRoom();
    const { phase, members, directStatus } = this.call.store.getState();
    const pairings = this.stores.pairings.getState();
    const { identity } = pairings;
    if (!identity) return;

    const directMode = this.stores.settings.getState().isEnabled && !getUnavailableReason(pairings, members.length);
    const peers = this.listPeers();
    const shouldRun = directMode && phase === 'active' && peers.length > 0;
    const roomKey = shouldRun ? this.stores.lastRoom.getState().saved?.room.directKey.key : undefined;
    if (this.active && this.active.roomKey !== roomKey) this.stopNetwork(this.active);
    if (this.active) this.active.network.setPeers(peers);
    else if (roomKey !== undefined) this.startNetwork(identity, roomKey);

    if (directStatus.directMode !== directMode || !directStatus.directIdentity) {
      const directIdentity = { platform: this.services.platform, publicKey: identity.publicKey };
      this.call.peers.setDirectStatus({ directMode, directIdentity });
    }
  }

  private saveRoom(): void {
    const { room, members, ownParticipantId, error } = this.call.store.getState();
    const previous = this.stores.lastRoom.getState().saved;
    let saved = error?.reason === 'removed_from_room' ? null : previous;
    if (room && ownParticipantId) saved = updateSavedRoom(previous, { room, members, ownParticipantId });
    if (JSON.stringify(saved) !== JSON.stringify(previous)) this.stores.lastRoom.setState({ saved });
  }

  private listPeers() {
    const { saved } = this.stores.lastRoom.getState();
    return saved ? listCompatiblePeers(saved, this.services.platform) : [];
  }

  private startNetwork(identity: IdentityKeys, roomKey: string): void {
    this.stopLingeringNetwork?.();
    const { call, stores } = this;
    const runIfCurrent = (action: () => void) => {
      if (this.active?.network === network) action();
    };
    const network: DirectNetwork = new DirectNetwork(
      this.services,
      {
        identity,
        roomKey,
        getServerTimeMs: call.getServerTimeMs,
        hasPaired: (publicKey) => stores.pairings.getState().pairedPublicKeys.includes(publicKey),
        onPeerState: (id, state, pairingCode) => runIfCurrent(() => this.handlePeerState(id, state, pairingCode)),
        onVoice: (id, message) => runIfCurrent(() => call.peers.receiveVoice(id, message)),
        onMessage: (id, message) => runIfCurrent(() => call.peers.receiveMessage(id, message)),
        onRadioStatus: (isAvailable) =>
          runIfCurrent(() => stores.live.setState({ problem: isAvailable ? null : 'radio' })),
      },
      this.listPeers(),
    );
    const cancelHeartbeat = call.scheduler.setInterval(() => {
      network.maintainSessions();
      // Repeating the state repairs a copy that the peer missed while its side of the link came up.
      this.sendMessage(call.peers.getOwnStateMessage());
    }, HEARTBEAT_INTERVAL_MS);
    this.active = { network, roomKey, cancelHeartbeat };
  }

  private stopNetwork({ network, cancelHeartbeat }: ActiveNetwork): void {
    this.active = null;
    cancelHeartbeat();
    const cancelLinger = this.call.scheduler.setTimeout(() => this.stopLingeringNetwork?.(), LEAVE_LINGER_MS);
    this.stopLingeringNetwork = () => {
      this.stopLingeringNetwork = null;
      cancelLinger();
      network.stopNetwork();
    };
    this.stores.live.setState({ peers: {}, problem: null });
    this.call.peers.setReachable([]);
  }

  private handlePeerState(participantId: string, state: PeerState, pairingCode: string): void {
    const peers = { ...this.stores.live.getState().peers, [participantId]: { state, pairingCode } };
    this.stores.live.setState({ peers });
    this.call.peers.setReachable(Object.keys(peers).filter((id) => peers[id]?.state === 'linked'));
    if (state === 'unpaired') this.services.haptics.playHaptic('medium');

    const member = this.stores.lastRoom.getState().saved?.members.find((peer) => peer.participantId === participantId);
    if (state === 'linked' && member) {
      this.call.peers.restoreMember(expandSavedMember(member, this.call.getServerTimeMs()));
      this.sendMessage(this.call.peers.getOwnStateMessage());
    }
  }

  private sendMessage(message: PeerMessage): void {
    this.active?.network.sendContent({ type: 'control', message });
  }
}
