import type { ExpoConfig } from 'expo/config';

import { extendConfig } from './extendConfig';

export function addCallConfig(config: ExpoConfig): ExpoConfig {
  return extendConfig(config, {
    plugins: [
      // The bundled FFmpeg and libopus would collide with those of the video and Opus modules.
      ['react-native-audio-api', { disableFFmpeg: true, disableStaticExternalLibs: true }],
      'expo-camera',
    ],
    // Android routes a call to a Bluetooth headset only with the BLUETOOTH permissions.
    androidPermissions: ['RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS', 'WAKE_LOCK', 'BLUETOOTH', 'BLUETOOTH_CONNECT'],
    iosBackgroundModes: ['audio'],
    iosPermissionTexts: {
      NSMicrophoneUsageDescription: {
        en: 'Yamabiko uses the microphone so your group can hear you in calls and in your videos.',
        ja: '通話や動画であなたの声を届けるためにマイクを使用します。',
      },
      NSCameraUsageDescription: {
        en: 'Yamabiko uses the camera to scan room codes, record videos and take a photo for your guide.',
        ja: 'ルームのQRコードの読み取り、動画の撮影、ガイド用の顔写真の撮影にカメラを使用します。',
      },
    },
  });
}
