import type { ExpoConfig } from 'expo/config';

export function addPocketConfig(config: ExpoConfig): ExpoConfig {
  return config;
}
