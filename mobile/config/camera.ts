import type { ExpoConfig } from 'expo/config';

export function addCameraConfig(config: ExpoConfig): ExpoConfig {
  return config;
}
