import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language, SystemServices } from '@/services/system';
import type { SettingsStore } from '@/stores/settings';

import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** The returned instance follows the language setting. */
export async function createI18n(settings: SettingsStore, services: SystemServices): Promise<I18n> {
  function resolveLanguage(): Language {
    const { language } = settings.getState();
    if (language !== 'system') return language;
    const supportedTag = services.getPreferredLanguageTags().find((tag) => /^(en|ja)\b/.test(tag));
    return supportedTag?.startsWith('ja') ? 'ja' : 'en';
  }

  const i18n = createInstance();
  await i18n.init({
    resources: { en, ja },
    lng: resolveLanguage(),
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show up on screen.
    interpolation: { escapeValue: false },
  });

  let appliedLanguage = resolveLanguage();
  function applyLanguage(): void {
    if (resolveLanguage() === appliedLanguage) return;
    appliedLanguage = resolveLanguage();
    void i18n.changeLanguage(appliedLanguage);
  }
  settings.subscribe(applyLanguage);
  // Android keeps the process running when the system language changes.
  services.appState.subscribeToForeground(applyLanguage);
  return i18n;
}
