import type { Unsubscribe } from '@/lib/emitter';
import { createTaskQueue } from '@/lib/taskQueue';

import type { PocketDependencies } from './dependencies';
import { buildLiveStatusContent, STATUS_REFRESH_INTERVAL_MS } from './liveStatusContent';

/** Android discards notification updates beyond five a second, the last one included. */
const MIN_UPDATE_INTERVAL_MS = 250;

/** Keeps the lock-screen status equal to the call's state, and applies its buttons to the call. */
export function startLiveStatus({ services, call, i18n }: PocketDependencies): void {
  const { liveStatus, logError } = services;
  const enqueueTask = createTaskQueue();
  const t = i18n.getFixedT(null, 'pocket');
  let publishedJson: string | undefined;
  let isThrottled = false;
  let stopRefreshing: Unsubscribe | undefined;

  function publishChanges() {
    const content = buildLiveStatusContent(call.store.getState(), t);
    const json = JSON.stringify(content);
    // Removal is never delayed: once the audio has stopped, the scheduler may not tick again.
    if (json === publishedJson || (content && isThrottled)) return;
    publishedJson = json;
    enqueueTask(() => (content ? liveStatus.showStatus(content) : liveStatus.hideStatus())).catch((error: unknown) =>
      logError('updating the live status', error),
    );

    stopRefreshing?.();
    if (!content) return;
    stopRefreshing = call.scheduler.setTimeout(republishStatus, STATUS_REFRESH_INTERVAL_MS);
    isThrottled = true;
    call.scheduler.setTimeout(() => {
      isThrottled = false;
      publishChanges();
    }, MIN_UPDATE_INTERVAL_MS);
  }

  function republishStatus() {
    if (call.store.getState().phase === 'idle') return;
    publishedJson = undefined;
    publishChanges();
  }

  // At launch this removes a status that a crash left behind.
  publishChanges();
  i18n.on('languageChanged', publishChanges);
  // A status can start, and the Android service can take the microphone, only in the foreground.
  services.appState.subscribeToForeground((isForeground) => isForeground && republishStatus());
  call.store.subscribe((state, previousState) => {
    publishChanges();
    if (state.phase === 'active' && previousState.phase !== 'active' && services.appState.isForeground()) {
      services.reopenNotice
        .requestPermission()
        .then(republishStatus, (error: unknown) => logError('requesting the notification permission', error));
    }
  });

  liveStatus.subscribeToActions((action) => {
    const { muteState, leaveCall, toggleMute } = call.store.getState();
    if (action === 'leave') leaveCall();
    else if (muteState === (action === 'mute' ? 'open' : 'muted')) toggleMute();
  });
}
