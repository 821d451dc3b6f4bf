import { createStore, type StoreApi } from 'zustand';

import type { SystemServices } from '@/services/system';
import { createPersistedStore } from '@/stores/createPersistedStore';

import type { LocationHub } from './locationHub';

/** Whether a call keeps sharing the position with the screen off. */
export interface AlwaysSetting {
  /** `isAlwaysOn` needs both the user's choice and the system's background permission. */
  store: StoreApi<{ isAlwaysOn: boolean }>;
  /** Resolves to false when a permission is refused. The choice is kept, so granting it in the system settings is enough. */
  enableAlways(): Promise<boolean>;
  disableAlways(): void;
}

export async function createAlwaysSetting(services: SystemServices, hub: LocationHub): Promise<AlwaysSetting> {
  const settings = await createPersistedStore(services, 'locationSettings', { isAlwaysRequested: false });
  const getState = () => ({
    isAlwaysOn: settings.getState().isAlwaysRequested && hub.status.getState().permissions.background === 'granted',
  });
  const store = createStore(getState);

  function updateStore(): void {
    if (getState().isAlwaysOn !== store.getState().isAlwaysOn) store.setState(getState());
  }
  settings.subscribe(updateStore);
  hub.status.subscribe(updateStore);

  return {
    store,
    async enableAlways() {
      settings.setState({ isAlwaysRequested: true });
      // Both platforms offer "Always" only after "While using the app".
      return (await hub.requestPermission('foreground')) && hub.requestPermission('background');
    },
    disableAlways: () => settings.setState({ isAlwaysRequested: false }),
  };
}
