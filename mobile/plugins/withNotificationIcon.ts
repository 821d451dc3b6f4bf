import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

// The outline of brand/mark.svg. Android draws a status bar icon from its alpha channel alone.
const ICON_XML = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="680" android:viewportHeight="680">
  <group android:translateX="-172" android:translateY="-152">
    <path android:fillColor="#FFFFFF" android:pathData="M512,448 L802,798 H222 Z" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="56" android:strokeLineCap="round"
      android:pathData="M392,375 a160,160 0 0 1 240,0 M307,300 a273,273 0 0 1 410,0" />
  </group>
</vector>
`;

/** Adds the drawable `notification_icon`, which is the name that expo-location's foreground service looks up. */
export const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/drawable');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, 'notification_icon.xml'), ICON_XML);
      return modConfig;
    },
  ]);
