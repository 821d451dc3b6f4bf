import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/RuntimeContext';
import type { Settings } from '@/stores/settings';

export function useSettings<Value>(selector: (settings: Settings) => Value): Value {
  return useStore(useRuntime().settings, selector);
}
