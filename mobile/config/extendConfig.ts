import type { ExpoConfig } from 'expo/config';

interface ConfigExtension {
  plugins?: ExpoConfig['plugins'];
  /** Names without the `android.permission.` prefix. */
  androidPermissions?: string[];
  iosBackgroundModes?: string[];
  /** The texts of iOS permission prompts, by Info.plist key. */
  iosPermissionTexts?: Record<string, { en: string; ja: string }>;
  infoPlist?: Record<string, unknown>;
}

/** Returns `config` with a feature's native requirements added to those already there. */
export function extendConfig(config: ExpoConfig, extension: ConfigExtension): ExpoConfig {
  const { plugins = [], androidPermissions = [], iosBackgroundModes = [], iosPermissionTexts = {} } = extension;

  function getTexts(language: 'en' | 'ja') {
    return Object.fromEntries(Object.entries(iosPermissionTexts).map(([key, text]) => [key, text[language]]));
  }

  function extendLocale(language: 'en' | 'ja') {
    const locale = config.locales?.[language] as { ios: Record<string, string> } | undefined;
    return { ios: { ...locale?.ios, ...getTexts(language) } };
  }

  return {
    ...config,
    plugins: [...(config.plugins ?? []), ...plugins],
    locales: { en: extendLocale('en'), ja: extendLocale('ja') },
    android: {
      ...config.android,
      permissions: mergeUnique(
        config.android?.permissions,
        androidPermissions.map((name) => `android.permission.${name}`),
      ),
    },
    ios: {
      ...config.ios,
      infoPlist: {
        ...config.ios?.infoPlist,
        ...getTexts('en'),
        ...extension.infoPlist,
        UIBackgroundModes: mergeUnique(config.ios?.infoPlist?.UIBackgroundModes, iosBackgroundModes),
      },
    },
  };
}

function mergeUnique(existingValues: string[] = [], addedValues: string[]): string[] {
  return [...new Set([...existingValues, ...addedValues])];
}
