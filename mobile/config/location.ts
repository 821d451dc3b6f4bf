import type { ExpoConfig } from 'expo/config';

export function addLocationConfig(config: ExpoConfig): ExpoConfig {
  return config;
}
