import { useSyncExternalStore } from 'react';

import { useRuntime } from '@/runtime/RuntimeContext';

export function useIsForeground(): boolean {
  const { appState } = useRuntime().services;
  return useSyncExternalStore(
    (listener) => appState.subscribeToForeground(listener),
    () => appState.isForeground(),
  );
}
