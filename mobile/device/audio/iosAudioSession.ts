import { AudioManager, type AudioDeviceInfo, type SessionOptions } from 'react-native-audio-api';

import { createEmitter } from '@/lib/emitter';
import type { AudioRoute } from '@/services/audio';

import { logError } from '../logError';
import { createRouteState, type AudioSession } from './audioSession';

const CAPTURE_OPTIONS: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'voiceChat',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
  iosAllowHaptics: true,
};
const PLAYBACK_OPTIONS: SessionOptions = { iosCategory: 'playback', iosMode: 'default', iosOptions: [] };

/** `category` is the raw value of an `AVAudioSession.Port`. */
function toAudioRoute(output: AudioDeviceInfo | undefined): AudioRoute {
  switch (output?.category) {
    case undefined:
    case 'Speaker':
    case 'Receiver':
      return { kind: 'speaker' };
    case 'Headphones':
      return { kind: 'earphones' };
    case 'BluetoothHFP':
    case 'BluetoothA2DPOutput':
    case 'BluetoothLE':
    case 'USBAudio':
      return { kind: 'earphones', name: output.name };
    default:
      return { kind: 'external', name: output?.name };
  }
}

export function createIosAudioSession(): AudioSession {
  const { setRoute, ...routeEvents } = createRouteState();
  const interruptionEmitter = createEmitter<[boolean]>();
  // While another app holds the session, the route is that app's and not the call's.
  let isActive = false;

  async function refreshRoute() {
    const { currentOutputs } = await AudioManager.getDevicesInfo();
    if (isActive) setRoute(toAudioRoute(currentOutputs[0]));
  }

  // Observing turns the library's automatic resume off; `restartAudio` resumes instead.
  AudioManager.observeAudioInterruptions(true);
  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') isActive = false;
    interruptionEmitter.emit(type === 'began');
  });
  AudioManager.addSystemEventListener('routeChange', () => {
    refreshRoute().catch((error: unknown) => logError('reading the audio route', error));
  });

  return {
    ...routeEvents,
    subscribeToInterruptions: interruptionEmitter.subscribe,
    async activate({ isCaptureEnabled }) {
      AudioManager.setAudioSessionOptions(isCaptureEnabled ? CAPTURE_OPTIONS : PLAYBACK_OPTIONS);
      await AudioManager.setAudioSessionActivity(true);
      isActive = true;
      await refreshRoute();
    },
    async deactivate() {
      isActive = false;
      // expo-video keeps the session's options when it selects `playback`, which refuses those of a call.
      AudioManager.setAudioSessionOptions(PLAYBACK_OPTIONS);
      await AudioManager.setAudioSessionActivity(false);
    },
  };
}
