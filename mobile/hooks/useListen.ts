import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '@/components/ui';
import { splitByLanguage } from '@/lib/splitByLanguage';
import { useRuntime } from '@/runtime/RuntimeContext';

/** The state and action of a Listen button. `text` is spoken on this phone only, in its own language. */
export function useListen(utteranceId: string, text: string) {
  const { t } = useTranslation('resorts');
  const { speaker, services } = useRuntime();
  const showToast = useToast();
  const isSpeaking = useStore(speaker.store, (state) => state.utteranceId === utteranceId);

  function toggleSpeech(): void {
    speaker.stopSpeaking();
    if (isSpeaking) return;
    const completions = splitByLanguage(text).map((segment) => speaker.speakUtterance({ id: utteranceId, ...segment }));
    Promise.all(completions).catch((error: unknown) => {
      services.logError(`speaking utterance "${utteranceId}"`, error);
      showToast({ message: t('listen.failed'), tone: 'error' });
    });
  }

  return {
    isSpeaking,
    toggleSpeech,
    icon: isSpeaking ? ('stop' as const) : ('volume-high' as const),
    label: t(isSpeaking ? 'listen.stop' : 'listen.start'),
  };
}
