import type { ExpoConfig } from 'expo/config';

import { withNotificationIcon } from '../plugins/withNotificationIcon';
import { extendConfig } from './extendConfig';

export function addPocketConfig(config: ExpoConfig): ExpoConfig {
  const applicationId = config.ios?.bundleIdentifier;
  return extendConfig(withNotificationIcon(config), {
    plugins: [
      ['react-native-notify-kit', { android: { foregroundService: { types: ['microphone', 'mediaPlayback'] } } }],
      ['expo-widgets', { bundleIdentifier: `${applicationId}.widgets`, groupIdentifier: `group.${applicationId}` }],
    ],
    androidPermissions: ['POST_NOTIFICATIONS', 'BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'],
    iosBackgroundModes: ['bluetooth-central'],
    iosPermissionTexts: {
      NSBluetoothAlwaysUsageDescription: {
        en: 'Yamabiko uses Bluetooth to connect to your talk button and to friends nearby.',
        ja: 'トークボタンや近くの仲間と接続するためにBluetoothを使用します。',
      },
    },
  });
}
