import type { Unsubscribe } from '@/lib/emitter';
import { createTaskQueue } from '@/lib/taskQueue';

import type { PocketDependencies } from './dependencies';

export const RESUME_RETRY_INTERVAL_MS = 5000;

/** iOS suspends an interrupted app and may never report the end, so the notice is scheduled in advance. */
export const SUSPENDED_NOTICE_DELAY_MS = 60_000;

/** Holds the call while another app has the audio, then resumes it or asks the user to open the app. */
export function startInterruptionHandling({ services, call, i18n }: PocketDependencies): void {
  const { appState, audio, logError, reopenNotice } = services;
  const enqueueTask = createTaskQueue();
  const t = i18n.getFixedT(null, 'pocket');
  /** From the reported beginning to the reported end. Resuming then would silence the alarm or the assistant. */
  let isInterruptionInProgress = false;
  let wasResumeRefused = false;
  let noticeDelayMs: number | null | undefined;
  let cancelRetry: Unsubscribe | undefined;

  const isOnHold = () => call.store.getState().suspensions.includes('interruption');

  function getNoticeDelayMs(): number | null {
    if (!isOnHold() || appState.isForeground()) return null;
    if (wasResumeRefused) return 0;
    return services.platform === 'ios' ? SUSPENDED_NOTICE_DELAY_MS : null;
  }

  function updateNotice() {
    const delayMs = getNoticeDelayMs();
    if (delayMs === noticeDelayMs) return;
    noticeDelayMs = delayMs;
    const content = { title: t('reopen.title'), message: t('reopen.message'), channelName: t('reopen.channelName') };
    enqueueTask(() => (delayMs === null ? reopenNotice.hideNotice() : reopenNotice.showNotice(content, delayMs))).catch(
      (error: unknown) => logError('updating the reopen notification', error),
    );
  }

  function scheduleRetry() {
    cancelRetry?.();
    if (isOnHold() && !isInterruptionInProgress) {
      cancelRetry = call.scheduler.setTimeout(() => void endHold(), RESUME_RETRY_INTERVAL_MS);
    }
  }

  async function endHold() {
    isInterruptionInProgress = false;
    cancelRetry?.();
    if (!isOnHold()) return;
    const hasResumed = await call.store.getState().resumeAudio('interruption');
    // Another interruption began while the audio was restarting.
    if (isInterruptionInProgress) return call.store.getState().suspendAudio('interruption');
    wasResumeRefused = !hasResumed && isOnHold();
    updateNotice();
    scheduleRetry();
  }

  audio.subscribeToInterruptions((isInterrupted) => {
    if (!isInterrupted) return void endHold();
    if (call.store.getState().phase === 'idle') return;
    isInterruptionInProgress = true;
    cancelRetry?.();
    call.store.getState().suspendAudio('interruption');
  });

  appState.subscribeToForeground((isForeground) => {
    updateNotice();
    if (isForeground) void endHold();
  });

  call.store.subscribe((state, previousState) => {
    if (state.phase === 'idle') isInterruptionInProgress = false;
    if (state.suspensions === previousState.suspensions) return;
    if (!isOnHold()) wasResumeRefused = false;
    updateNotice();
    // A call that started during a phone call is on hold too, and no event reports the end of that.
    scheduleRetry();
  });

  // At launch this removes a notice that an earlier process scheduled.
  updateNotice();
}
