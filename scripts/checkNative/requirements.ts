// What the features need from the platforms, written out apart from mobile/config/ so that a lost entry is noticed.
import { MAPS_API_KEY } from './commands';

/** expo-task-manager, which delivers background locations, always adds `fetch`. */
export const IOS_BACKGROUND_MODES = ['audio', 'bluetooth-central', 'location', 'fetch'];

/** Each needs the app's own text in English and Japanese. */
export const IOS_PERMISSION_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSCameraUsageDescription',
  'NSBluetoothAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSLocalNetworkUsageDescription',
];

export const IOS_INFO_PLIST_VALUES = {
  NSSupportsLiveActivities: true,
  GMSApiKey: MAPS_API_KEY,
};

export const IOS_BONJOUR_SERVICES = ['_yamabiko-direct._tcp', '_yamabiko-direct._udp'];

export const ANDROID_PERMISSIONS = [
  'INTERNET',
  'RECORD_AUDIO',
  'MODIFY_AUDIO_SETTINGS',
  'WAKE_LOCK',
  'CAMERA',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'POST_NOTIFICATIONS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'RECEIVE_BOOT_COMPLETED',
  'BLUETOOTH_ADVERTISE',
  'NEARBY_WIFI_DEVICES',
  'ACCESS_WIFI_STATE',
  'CHANGE_WIFI_STATE',
];

/** Libraries declare these by default. The app does not use them, and Google Play reviews each. */
export const FORBIDDEN_ANDROID_PERMISSIONS = [
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
];

export const ANDROID_SERVICE_TYPES = {
  'app.notifee.core.ForegroundService': 'microphone|mediaPlayback',
  'com.swmansion.audioapi.system.CentralizedForegroundService': 'mediaPlayback',
};
