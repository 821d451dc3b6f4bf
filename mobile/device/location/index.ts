import Constants from 'expo-constants';
import { Platform } from 'react-native';

import mapTiles from '@/assets/mapTiles/index.json';
import type { LocationServices } from '@/services/location';

import { expoLocationProvider } from './expoLocationProvider';
import { GoogleMap } from './GoogleMap';

export function createDeviceLocationServices(): LocationServices {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
  return { locationProvider: expoLocationProvider, mapTiles, NativeMap: hasGoogleMapsKey ? GoogleMap : null };
}
