import type { StoreApi } from 'zustand';

import { DEFAULT_RESORT_ID, type ResortId } from '@/lib/resortCatalog';
import type { RuntimeWith } from '@/runtime/types';
import { createPersistedStore } from '@/stores/createPersistedStore';

import { findNearestResort } from './nearestResort';

export interface ResortSelection {
  resortId: ResortId;
  /** `unlocated` is automatic selection that has had no position yet. */
  mode: 'unlocated' | 'nearest' | 'manual';
}

export interface ResortSelector {
  selection: StoreApi<ResortSelection>;
  selectResort(resortId: ResortId): void;
  /** Asks for the location permission if needed. Resolves to false, and changes nothing, when it is refused. */
  selectAutomatically(): Promise<boolean>;
  /** Ignored while a resort is selected by hand. */
  suggestResort(resortId: ResortId): void;
  /** Reads one position without a prompt, and uses it on the device only. */
  locateResort(): Promise<void>;
}

export async function createResortSelector({ services, location }: RuntimeWith<'location'>): Promise<ResortSelector> {
  const selection = await createPersistedStore<ResortSelection>(services, 'resortSelection', {
    resortId: DEFAULT_RESORT_ID,
    mode: 'unlocated',
  });

  function suggestResort(resortId: ResortId): void {
    const current = selection.getState();
    const isUnchanged = current.mode === 'nearest' && current.resortId === resortId;
    if (current.mode !== 'manual' && !isUnchanged) selection.setState({ resortId, mode: 'nearest' });
  }

  async function locateResort(): Promise<void> {
    if (selection.getState().mode === 'manual') return;
    const fix = await location.hub.getCurrentFix();
    if (fix) suggestResort(findNearestResort(fix).resort.id);
  }

  // The permission is often granted at the first call, whose Info sheet must then show the right resort.
  location.hub.status.subscribe(({ permissions }, previous) => {
    if (permissions.foreground !== previous.permissions.foreground) void locateResort();
  });

  return {
    selection,
    suggestResort,
    locateResort,
    selectResort: (resortId) => selection.setState({ resortId, mode: 'manual' }),
    async selectAutomatically() {
      if (!(await location.hub.requestPermission('foreground'))) return false;
      selection.setState({ mode: 'unlocated' });
      void locateResort();
      return true;
    },
  };
}
