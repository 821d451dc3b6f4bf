import type { ExpoConfig } from 'expo/config';

export function addDirectConfig(config: ExpoConfig): ExpoConfig {
  return config;
}
