import { useStore } from 'zustand';

import { getResort, type Resort } from '@/lib/resortCatalog';
import { useRuntime } from '@/runtime/RuntimeContext';

export function useSelectedResort(): Resort {
  return getResort(useStore(useRuntime().resorts.selection, (selection) => selection.resortId));
}
