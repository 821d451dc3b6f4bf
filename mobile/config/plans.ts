import type { ExpoConfig } from 'expo/config';

export function addPlansConfig(config: ExpoConfig): ExpoConfig {
  return config;
}
