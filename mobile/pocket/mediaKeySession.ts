import type { StoreApi } from 'zustand';

import { createTaskQueue } from '@/lib/taskQueue';
import type { AudioCallbacks } from '@/services/audio';

import type { PocketDependencies } from './dependencies';
import { isListeningTo, type ExternalButtonState } from './externalButtonState';

const SILENCE: AudioCallbacks = { onCapture: () => undefined, renderPlayback: () => undefined };

/** Holds the system's media controls while a media key has a use, and leaves them to the music player otherwise. */
export function startMediaKeySession(
  { services, call, i18n }: PocketDependencies,
  store: StoreApi<ExternalButtonState>,
) {
  const { audio, logError, mediaKeys } = services;
  const enqueueTask = createTaskQueue();
  let isListening = false;
  let isPlayingSilence = false;

  function updateSession() {
    const isInCall = call.store.getState().phase !== 'idle';
    const shouldListen = isListeningTo('mediaKeys', store.getState(), isInCall);

    // The system sends media keys to the app that plays audio, so teaching and testing outside a call play silence.
    const shouldPlaySilence = shouldListen && !isInCall && services.appState.isForeground();
    if (shouldPlaySilence !== isPlayingSilence) {
      isPlayingSilence = shouldPlaySilence;
      // A starting call opens its own audio later, after the microphone permission, so this cannot stop it.
      const command = shouldPlaySilence ? audio.startAudio(SILENCE, { isCaptureEnabled: false }) : audio.stopAudio();
      command.catch((error: unknown) => logError('switching the audio for media keys', error));
    }

    if (shouldListen !== isListening) {
      isListening = shouldListen;
      const title = i18n.t('mediaTitle', { ns: 'pocket' });
      enqueueTask(() => (shouldListen ? mediaKeys.startListening(title) : mediaKeys.stopListening())).catch(
        (error: unknown) => logError('switching the media controls', error),
      );
    }
  }

  store.subscribe(updateSession);
  call.store.subscribe(updateSession);
  services.appState.subscribeToForeground(updateSession);
}
