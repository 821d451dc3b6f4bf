import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { addCallConfig } from './call';
import { addCameraConfig } from './camera';
import { addDirectConfig } from './direct';
import { addLocationConfig } from './location';
import { addPocketConfig } from './pocket';

const BACKGROUND_COLOR = '#0A0D12';

interface AppConfigOptions {
  name: string;
  /** The iOS bundle identifier and the Android package. */
  applicationId: string;
  /** Path from the Expo project root to `mobile/`. */
  mobileDirectory: string;
  /** The server whose `/r/<code>` links open the app. Only an HTTPS origin can be verified. */
  apiUrl?: string;
}

export function createAppConfig({ name, applicationId, mobileDirectory, apiUrl }: AppConfigOptions): ExpoConfig {
  const getAssetPath = (fileName: string) => path.posix.join(mobileDirectory, 'assets', fileName);
  const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

  const baseConfig: ExpoConfig = {
    name,
    slug: 'yamabiko',
    scheme: 'yamabiko',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: applicationId,
      appleTeamId: process.env.APPLE_TEAM_ID,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    },
    android: {
      package: applicationId,
      adaptiveIcon: { foregroundImage: getAssetPath('adaptive-icon.png'), backgroundColor: BACKGROUND_COLOR },
      // A restored backup would give two phones one device identity.
      allowBackup: false,
      // Libraries declare these, and the app does not use them.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.SCHEDULE_EXACT_ALARM'],
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/r/' }],
      })),
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: getAssetPath('splash-icon.png'), imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-localization', { supportedLocales: ['en', 'ja'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-build-properties',
        {
          ios: {
            // CocoaPods resolves the path from the generated ios/ directory.
            extraPods: [
              {
                name: 'libopus',
                podspec: path.posix.join('..', mobileDirectory, 'modules/opus-codec/ios/libopus.podspec'),
              },
            ],
          },
        },
      ],
    ],
  };

  return [addCallConfig, addLocationConfig, addPocketConfig, addCameraConfig, addDirectConfig].reduce(
    (config, addFeatureConfig) => addFeatureConfig(config),
    baseConfig,
  );
}
