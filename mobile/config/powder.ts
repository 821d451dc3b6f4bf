import type { ExpoConfig } from 'expo/config';

export function addPowderConfig(config: ExpoConfig): ExpoConfig {
  return config;
}
