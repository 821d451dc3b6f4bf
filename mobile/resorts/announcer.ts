import type { StoreApi } from 'zustand';

import type { Unsubscribe } from '@/lib/emitter';
import { splitByLanguage, type TextSegment } from '@/lib/splitByLanguage';
import { createTaskQueue } from '@/lib/taskQueue';
import type { RuntimeWith } from '@/runtime/types';

const UTTERANCE_ID = 'announcement';
/** A shorter silence in a call is a pause within the conversation. */
const SILENCE_DURATION_MS = 1500;
const MAX_DELAY_MS = 5 * 60_000;
const MAX_ATTEMPT_COUNT = 3;

/**
 * Speaks `text`, in its own language, once nobody is talking, and meters the time that it takes.
 * Resolves when it has been spoken or dropped: announcements are off, no minutes are left, or it waited too long.
 * A function is called when its turn comes, and returns the current text, or null to drop the announcement.
 */
export type AnnounceText = (text: string | (() => string | null)) => Promise<void>;

export function createAnnouncer(
  { services, speaker, call, plans }: RuntimeWith<'call' | 'plans'>,
  preferences: StoreApi<{ areAnnouncementsOn: boolean }>,
): AnnounceText {
  const enqueueTask = createTaskQueue();

  function isAllowed(): boolean {
    return preferences.getState().areAnnouncementsOn && !plans.allowance.getState().isExhausted;
  }

  function isConversationActive(): boolean {
    const { phase, talkingParticipantIds, pttHeld, suspensions } = call.store.getState();
    return phase === 'active' && (talkingParticipantIds.length > 0 || pttHeld || suspensions.includes('interruption'));
  }

  function subscribeToConditions(listener: () => void): Unsubscribe {
    const unsubscribes = [call.store, speaker.store, plans.allowance, preferences].map((store) =>
      store.subscribe(listener),
    );
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  /** Outside a call this needs no timer, which a phone with its screen off might not run. */
  function waitForSilence(): Promise<void> {
    return new Promise((resolve) => {
      let cancelTimeout: Unsubscribe | undefined;
      const unsubscribe = subscribeToConditions(checkSilence);

      function finishWaiting(): void {
        cancelTimeout?.();
        unsubscribe();
        resolve();
      }

      function checkSilence(): void {
        if (isConversationActive() || speaker.store.getState().utteranceId !== null) {
          cancelTimeout?.();
          cancelTimeout = undefined;
        } else if (call.store.getState().phase === 'active') {
          cancelTimeout ??= call.scheduler.setTimeout(finishWaiting, SILENCE_DURATION_MS);
        } else {
          finishWaiting();
        }
      }

      checkSilence();
    });
  }

  /** Resolves to false when the speech was cut off. */
  async function speakMetered(segments: TextSegment[]): Promise<boolean> {
    let isInterrupted = false;
    const stopActivity = plans.meter.startActivity();
    const unsubscribe = subscribeToConditions(() => {
      if (isInterrupted || (isAllowed() && !isConversationActive())) return;
      isInterrupted = true;
      speaker.stopSpeaking(UTTERANCE_ID);
    });
    try {
      await Promise.all(segments.map((segment) => speaker.speakUtterance({ id: UTTERANCE_ID, ...segment })));
    } finally {
      unsubscribe();
      stopActivity();
    }
    return !isInterrupted;
  }

  async function speakBefore(deadlineMs: number, getText: () => string | null): Promise<void> {
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT && isAllowed(); attemptCount += 1) {
      await waitForSilence();
      const text = getText();
      if (text === null || !isAllowed() || services.clock.getMonotonicTimeMs() > deadlineMs) return;
      if (await speakMetered(splitByLanguage(text))) return;
    }
  }

  return (text) => {
    const deadlineMs = services.clock.getMonotonicTimeMs() + MAX_DELAY_MS;
    const getText = typeof text === 'string' ? () => text : text;
    return enqueueTask(() => speakBefore(deadlineMs, getText)).catch((error: unknown) =>
      services.logError('speaking an announcement', error),
    );
  };
}
