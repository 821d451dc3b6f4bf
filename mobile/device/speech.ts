import * as ExpoSpeech from 'expo-speech';

import type { Speech } from '@/services/system';

import { logError } from './logError';

export function createSpeech(isCallAudioStarted: () => boolean): Speech {
  return {
    speakText: (text, language) =>
      new Promise((resolve, reject) => {
        ExpoSpeech.speak(text.slice(0, ExpoSpeech.maxSpeechInputLength), {
          // Android accepts a bare language code only: 'ja', not 'ja-JP'.
          language,
          // Outside a call, iOS manages a session for the utterance and lowers other apps' audio.
          useApplicationAudioSession: isCallAudioStarted(),
          onDone: resolve,
          onStopped: resolve,
          onError: reject,
        });
      }),
    stopSpeech() {
      ExpoSpeech.stop().catch((error: unknown) => logError('stopping speech', error));
    },
  };
}
