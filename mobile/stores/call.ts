import { hex } from '@scure/base';
import { createStore } from 'zustand';

import { unwrapResponse } from '@/lib/api/errors';

import { CallController, type CallDependencies } from './CallController';
import { createMicrophoneActions } from './callMicrophoneActions';
import { applyRouteChange, applySuspension } from './callMuteRules';
import { IDLE_CALL_STATE, type CallActions, type CallData, type CallState, type CallStore } from './callState';

const MUTE_ALL_ID_BYTE_COUNT = 8;

export function createCallStore(dependencies: CallDependencies): { store: CallStore; controller: CallController } {
  const { services, speaker, history } = dependencies;
  const initialData: CallData = {
    ...IDLE_CALL_STATE,
    suspensions: [],
    directStatus: { directMode: false },
    error: null,
    lastRoom: history.getLastRoom(),
  };
  const controller = new CallController(
    { getState: () => store.getState(), setState: (change) => store.setState(change) },
    dependencies,
  );
  const actions = createCallActions(controller, dependencies);
  const store: CallStore = createStore<CallState>(() => ({ ...initialData, ...actions }));

  speaker.store.subscribe(() => controller.applyState());
  services.audio.subscribeToRoute((route) => {
    if (controller.audio) controller.updateState(applyRouteChange(store.getState(), route));
  });
  services.appState.subscribeToForeground((isForeground) => {
    // The finger that holds the on-screen button is gone, and its release event may never come.
    if (!isForeground) return actions.releaseTalk();
    controller.updateState({ lastRoom: history.getLastRoom() });
    controller.refreshMicrophonePermission().catch((error: unknown) => {
      services.logError('checking the microphone permission', error);
    });
  });
  return { store, controller };
}

function createCallActions(controller: CallController, dependencies: CallDependencies): CallActions {
  const { services, api, scheduler, speaker } = dependencies;
  return {
    ...createMicrophoneActions(controller, scheduler, speaker),
    createRoom: (displayName) =>
      controller.startCall({
        displayName,
        getRoomCode: async () => (await unwrapResponse(api.deviceClient.POST('/rooms'))).code,
      }),
    joinRoom: (code, displayName) => controller.joinRoom(code, { displayName }),
    cancelJoin: () => controller.cancelJoin(),
    leaveCall: () => controller.leaveCall(),
    muteAll() {
      if (controller.getState().phase !== 'active') return;
      controller.session?.sendMuteAll(hex.encode(services.getRandomBytes(MUTE_ALL_ID_BYTE_COUNT)));
    },
    dismissMuteAllNotice: () => controller.updateState({ muteAllNotice: null }),
    removeMember: (memberId) =>
      controller.session?.sendIfConnected({ type: 'removeMember', payload: { memberId } }) ?? false,
    setRecording(isRecording) {
      if (controller.getState().phase === 'active') controller.updateState({ isRecording });
    },
    suspendAudio: (reason) => controller.updateState(applySuspension(controller.getState(), reason)),
    resumeAudio: (reason) => controller.resumeAudio(reason),
  };
}
