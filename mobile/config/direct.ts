import type { ExpoConfig } from 'expo/config';

import { extendConfig } from './extendConfig';

/** Multipeer Connectivity allows 15 characters, and the library reads the name from the first Bonjour entry. */
const SERVICE_TYPE = 'yamabiko-direct';

/**
 * Takes the place of expo-nearby-connections' own plugin, which omits the `._udp` service that
 * iOS needs and overwrites the app's Bluetooth permission text.
 */
export function addDirectConfig(config: ExpoConfig): ExpoConfig {
  return extendConfig(config, {
    androidPermissions: [
      'ACCESS_WIFI_STATE',
      'CHANGE_WIFI_STATE',
      'NEARBY_WIFI_DEVICES',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_ADVERTISE',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
    ],
    infoPlist: { NSBonjourServices: [`_${SERVICE_TYPE}._tcp`, `_${SERVICE_TYPE}._udp`] },
    iosPermissionTexts: {
      NSLocalNetworkUsageDescription: {
        en: 'Direct Mode connects to your friends’ phones nearby, so you can talk with no signal.',
        ja: 'ダイレクトモードで近くの仲間のスマートフォンと接続し、圏外でも通話するために使用します。',
      },
    },
  });
}
