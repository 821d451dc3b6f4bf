import type { ExpoConfig } from 'expo/config';

import { extendConfig } from './extendConfig';

const ALWAYS_TEXT = {
  en: 'Yamabiko keeps sharing your location with your call, and for lift waits if you turned them on, while the screen is off.',
  ja: '画面がオフの間も、通話中のメンバーへの位置共有と、オンにした場合のリフト待ち時間の計測を続けるために使用します。',
};

export function addLocationConfig(config: ExpoConfig): ExpoConfig {
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

  return {
    ...extendConfig(config, {
      plugins: [
        ['expo-location', { motionUsagePermission: false }],
        ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
      ],
      androidPermissions: [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_BACKGROUND_LOCATION',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        // expo-task-manager delivers fixes through persisted jobs, which Android refuses without it.
        'RECEIVE_BOOT_COMPLETED',
      ],
      iosBackgroundModes: ['location'],
      iosPermissionTexts: {
        NSLocationWhenInUseUsageDescription: {
          en: 'Yamabiko shows your location to the people in your call, saves your route, and picks the nearest resort.',
          ja: '通話中のメンバーへの現在地の表示、ルートの保存、最寄りのスキー場の選択に位置情報を使用します。',
        },
        NSLocationAlwaysAndWhenInUseUsageDescription: ALWAYS_TEXT,
        NSLocationAlwaysUsageDescription: ALWAYS_TEXT,
      },
    }),
    // Google Maps crashes without a key, so the app must know whether it has one.
    extra: {
      ...config.extra,
      hasGoogleMapsKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
    },
  };
}
