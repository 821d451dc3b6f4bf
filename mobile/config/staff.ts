import type { ExpoConfig } from 'expo/config';

export function addStaffConfig(config: ExpoConfig): ExpoConfig {
  return config;
}
