import { CallEventBus } from '@/call/CallEventBus';
import type { Position, PositionBatch } from '@/call/protocol/messages';
import { Scheduler } from '@/call/Scheduler';
import { ServerClock } from '@/call/ServerClock';
import type { PeerBridge } from '@/call/types';
import type { Unsubscribe } from '@/lib/emitter';
import { createCallStore } from '@/stores/call';
import type { CallController } from '@/stores/CallController';
import { createCallHistory } from '@/stores/callHistory';
import { getDeclaredState, type CallStore } from '@/stores/callState';
import type { SampleListener } from '@/voice/samples';

import type { RuntimeWith } from './types';

/** Everything here outlives a single call, so a feature attaches once. */
export interface CallRuntime {
  store: CallStore;
  scheduler: Scheduler;
  subscribe: CallEventBus['subscribe'];
  /** Unix time on the server's clock; the phone's own until a call has measured the difference. */
  getServerTimeMs(): number;
  /** From 0 to 1. Meant to be polled by an animation. */
  getMicrophoneLevel(): number;
  /** `listener` receives the microphone at 16 kHz, also while muted. */
  addMicrophoneTap(listener: SampleListener): Unsubscribe;
  /** `listener` receives the other members' voices at 16 kHz, without cues. */
  addVoiceTap(listener: SampleListener): Unsubscribe;
  /** Sends to the server and to direct peers. Returns false when the server is unreachable. */
  sendPosition(position: Position): boolean;
  /** Returns false when the server is unreachable. */
  sendPositionBatch(batch: PositionBatch): boolean;
  peers: PeerBridge;
}

export async function createCallRuntime({ services, api, speaker }: RuntimeWith<never>): Promise<CallRuntime> {
  const scheduler = new Scheduler(services.clock, services.logError);
  const serverClock = new ServerClock(services.clock);
  const events = new CallEventBus();
  const history = await createCallHistory(services);
  const { store, controller } = createCallStore({ services, api, speaker, scheduler, serverClock, events, history });
  return {
    store,
    scheduler,
    subscribe: events.subscribe,
    getServerTimeMs: serverClock.getTimeMs,
    getMicrophoneLevel: () => controller.audio?.getMicrophoneLevel() ?? 0,
    addMicrophoneTap: (listener) => events.subscribe('microphoneSamples', listener),
    addVoiceTap: (listener) => events.subscribe('voiceSamples', listener),
    sendPosition: (position) => controller.session?.sendPosition(position) ?? false,
    sendPositionBatch: (payload) => controller.session?.sendIfConnected({ type: 'locBatch', payload }) ?? false,
    peers: createPeerBridge(controller),
  };
}

function createPeerBridge(controller: CallController): PeerBridge {
  return {
    receiveVoice: (participantId, message) => controller.session?.receivePeerVoice(participantId, message),
    receiveMessage: (participantId, message) => controller.session?.receivePeerMessage(participantId, message),
    getOwnStateMessage: () => ({ type: 'state', payload: getDeclaredState(controller.getState()) }),
    setReachable: (participantIds) => controller.session?.setReachablePeers(participantIds),
    restoreMember: (member) => controller.session?.restorePeer(member),
    setDirectStatus: (directStatus) => controller.updateState({ directStatus }),
    async resumeCall(snapshot, displayName) {
      await controller.joinRoom(snapshot.room.code, { displayName, snapshot });
    },
  };
}
