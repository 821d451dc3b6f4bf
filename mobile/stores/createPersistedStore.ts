import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage, SystemServices } from '@/services/system';

/**
 * Creates a store of JSON data that starts from the value saved under `key` and saves every change.
 * Fields missing from the saved value take their defaults. Rejects when `storage` cannot be read,
 * because starting from the defaults would overwrite the saved value.
 */
export async function createPersistedStore<State extends object>(
  { storage, logError }: { storage: KeyValueStorage; logError: SystemServices['logError'] },
  key: string,
  defaults: State,
): Promise<StoreApi<State>> {
  const savedJson = await storage.getItem(key);
  const savedState = JSON.parse(savedJson ?? '{}') as Partial<State>;
  const store = createStore<State>(() => ({ ...defaults, ...savedState }));
  store.subscribe((state) => {
    storage.setItem(key, JSON.stringify(state)).catch((error: unknown) => logError(`saving key "${key}"`, error));
  });
  return store;
}
