import { createStore, type StoreApi } from 'zustand';

import type { Language, Speech } from '@/services/system';

export interface Utterance {
  /** Lets a Listen button recognise its own utterance. */
  id: string;
  text: string;
  language: Language;
}

/** The only caller of text-to-speech, so that the call knows when the phone is speaking. */
export interface Speaker {
  store: StoreApi<{ utteranceId: string | null }>;
  /** Speaks after the utterances already queued. Resolves when it ends or is cancelled; rejects when the engine fails. */
  speakUtterance(utterance: Utterance): Promise<void>;
  /** Stops the current utterance and cancels the queued ones. */
  stopSpeaking(): void;
}

export function createSpeaker(speech: Speech): Speaker {
  const store = createStore<{ utteranceId: string | null }>(() => ({ utteranceId: null }));
  let queueTail: Promise<unknown> = Promise.resolve();
  let stopCount = 0;

  return {
    store,
    speakUtterance({ id, text, language }) {
      const stopCountAtEnqueue = stopCount;
      const completion = queueTail.then(async () => {
        if (stopCount !== stopCountAtEnqueue) return;
        store.setState({ utteranceId: id });
        try {
          await speech.speakText(text, language);
        } finally {
          store.setState({ utteranceId: null });
        }
      });
      queueTail = Promise.allSettled([completion]);
      return completion;
    },
    stopSpeaking() {
      stopCount += 1;
      speech.stopSpeech();
    },
  };
}
