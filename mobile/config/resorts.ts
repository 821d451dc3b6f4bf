import type { ExpoConfig } from 'expo/config';

export function addResortsConfig(config: ExpoConfig): ExpoConfig {
  return config;
}
