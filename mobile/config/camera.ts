import type { ExpoConfig } from 'expo/config';

import { extendConfig } from './extendConfig';

const PHOTO_LIBRARY_TEXT = {
  en: 'Yamabiko saves the videos you record to your photo library.',
  ja: '撮影した動画を写真ライブラリに保存します。',
};

export function addCameraConfig(config: ExpoConfig): ExpoConfig {
  return extendConfig(config, {
    // Clips are only added to the photo library, so no permission to read it is declared for Android 13 and later.
    plugins: [['expo-media-library', { granularPermissions: [] }]],
    androidPermissions: ['CAMERA'],
    iosPermissionTexts: {
      NSPhotoLibraryAddUsageDescription: PHOTO_LIBRARY_TEXT,
      // App Review requires this key of any app that links PhotoKit; the app never shows its prompt.
      NSPhotoLibraryUsageDescription: PHOTO_LIBRARY_TEXT,
    },
  });
}
