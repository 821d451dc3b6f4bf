import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { RecorderState } from '@/camera/Recorder';
import type { Recording } from '@/camera/types';
import { useRuntime } from '@/runtime/RuntimeContext';

export function useRecorderState<Value>(selector: (state: RecorderState) => Value): Value {
  return useStore(useRuntime().camera.recorder.store, selector);
}

/** Returns the recordings that have ended, newest first. */
export function useRecordings(): Recording[] {
  const recordings = useStore(useRuntime().camera.library.store, (state) => state.recordings);
  return recordings.filter(({ status }) => status !== 'recording');
}

/** Stops a recording when its screen is left, and keeps the camera mounted until it has closed its file. */
export function useStopRecordingOnLeave(): void {
  const { recorder } = useRuntime().camera;
  const navigation = useNavigation();
  const isBusy = useRecorderState(({ phase }) => phase !== 'idle');
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isBusy, ({ data }) => {
    recorder.stopRecording('user');
    setDeferredAction(data.action);
  });
  useEffect(() => {
    if (deferredAction && !isBusy) navigation.dispatch(deferredAction);
  }, [deferredAction, isBusy, navigation]);
  useEffect(() => navigation.addListener('blur', () => recorder.stopRecording('user')), [navigation, recorder]);
}

/** Whether the user has refused the photo library. Read again on return from the system settings. */
export function useIsPhotoLibraryRefused(): boolean {
  const { services, camera } = useRuntime();
  const { photoLibrary, appState, logError } = services;
  const [isRefused, setIsRefused] = useState(false);

  useEffect(() => {
    function refreshPermission() {
      photoLibrary.getPermission().then(
        (status) => setIsRefused(status === 'denied' || status === 'blocked'),
        (error: unknown) => logError('reading the photo library permission', error),
      );
    }
    refreshPermission();
    // A notice follows every attempt to save, and so every answer to the prompt.
    const subscriptions = [
      appState.subscribeToForeground(refreshPermission),
      camera.notices.subscribe(refreshPermission),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [photoLibrary, appState, logError, camera]);

  return isRefused;
}
