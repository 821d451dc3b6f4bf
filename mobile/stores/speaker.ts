import { createStore, type StoreApi } from 'zustand';

import { createTaskQueue } from '@/lib/taskQueue';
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
  /** Stops the current utterance and cancels the queued ones. With `id`, other utterances are unaffected. */
  stopSpeaking(id?: string): void;
}

export function createSpeaker(speech: Speech): Speaker {
  const store = createStore<{ utteranceId: string | null }>(() => ({ utteranceId: null }));
  const enqueueTask = createTaskQueue();
  let queuedUtterances: Utterance[] = [];

  return {
    store,
    speakUtterance(utterance) {
      queuedUtterances.push(utterance);
      return enqueueTask(async () => {
        if (queuedUtterances[0] !== utterance) return;
        queuedUtterances.shift();
        store.setState({ utteranceId: utterance.id });
        try {
          await speech.speakText(utterance.text, utterance.language);
        } finally {
          store.setState({ utteranceId: null });
        }
      });
    },
    stopSpeaking(id) {
      queuedUtterances = id === undefined ? [] : queuedUtterances.filter((utterance) => utterance.id !== id);
      if (id === undefined || id === store.getState().utteranceId) speech.stopSpeech();
    },
  };
}
