import type { StoreApi } from 'zustand';

import type { Language, SystemServices } from '@/services/system';

import { createPersistedStore } from './createPersistedStore';

export interface Settings {
  hasCompletedOnboarding: boolean;
  displayName: string;
  language: Language | 'system';
}

export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(services: SystemServices): Promise<SettingsStore> {
  return createPersistedStore<Settings>(services, 'settings', {
    hasCompletedOnboarding: false,
    displayName: '',
    language: 'system',
  });
}
