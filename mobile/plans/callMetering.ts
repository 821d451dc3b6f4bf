import type { Unsubscribe } from '@/lib/emitter';
import type { RuntimeWith } from '@/runtime/types';

import type { Allowance, Meter } from './meter';

const WARNING_THRESHOLDS_MIN = [0, 1, 5];

/** Counts call time, speaks the warnings, and suspends the call while the allowance is exhausted. */
export function meterCalls({ call, speaker, i18n, services }: RuntimeWith<'call'>, meter: Meter): void {
  let stopActivity: Unsubscribe | null = null;

  function speakWarning(current: Allowance, previous: Allowance): void {
    if (call.store.getState().phase !== 'active' || !current.isMetered) return;
    // A plan that expires mid-call crosses every threshold above what is left.
    const previousRemainingS = previous.isMetered ? previous.remainingS : Infinity;
    const isCrossed = (minutes: number) => current.remainingS <= minutes * 60 && previousRemainingS > minutes * 60;
    if (!WARNING_THRESHOLDS_MIN.some(isCrossed)) return;

    const count = Math.ceil(current.remainingS / 60);
    const text = count === 0 ? i18n.t('plans:speech.exhausted') : i18n.t('plans:speech.warning', { count });
    speaker
      .speakUtterance({ id: 'allowance', text, language: i18n.language === 'ja' ? 'ja' : 'en' })
      .catch((error: unknown) => services.logError('speaking the allowance warning', error));
  }

  function updateSuspension(): void {
    const { phase, suspensions } = call.store.getState();
    const mustSuspend = phase === 'active' && meter.allowance.getState().isExhausted;
    if (mustSuspend === suspensions.includes('outOfMinutes')) return;
    if (mustSuspend) call.store.getState().suspendAudio('outOfMinutes');
    else call.store.getState().resumeAudio('outOfMinutes');
  }

  function updateActivity(): void {
    const { phase, suspensions } = call.store.getState();
    const stopPreviousActivity = stopActivity;
    stopActivity = phase === 'active' && !suspensions.includes('interruption') ? meter.startActivity() : null;
    stopPreviousActivity?.();
  }

  meter.allowance.subscribe((current, previous) => {
    speakWarning(current, previous);
    updateSuspension();
  });
  call.store.subscribe((state, previous) => {
    const isOnHold = state.suspensions.includes('interruption');
    if (state.phase !== previous.phase || isOnHold !== previous.suspensions.includes('interruption')) updateActivity();
    if (state.phase !== previous.phase || state.room?.metered !== previous.room?.metered) {
      meter.updateAllowance();
      updateSuspension();
    }
  });
}
