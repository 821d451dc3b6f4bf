import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/RuntimeContext';

export function useResortPreferences() {
  const { resorts, location } = useRuntime();
  const preferences = useStore(resorts.preferences);
  const canLocate = useStore(
    location.hub.status,
    ({ permissions, isEnabled }) => permissions.foreground === 'granted' && isEnabled,
  );
  return { ...preferences, canLocate };
}
