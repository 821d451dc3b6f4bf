// What the features need from the platforms, written out apart from mobile/config/ so that a lost entry is noticed.

export const IOS_BACKGROUND_MODES = ['audio', 'bluetooth-central'];

/** Each needs the app's own text in English and Japanese. */
export const IOS_PERMISSION_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSCameraUsageDescription',
  'NSBluetoothAlwaysUsageDescription',
];

export const IOS_INFO_PLIST_VALUES = {
  NSSupportsLiveActivities: true,
};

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
];

export const ANDROID_SERVICE_TYPES = {
  'app.notifee.core.ForegroundService': 'microphone|mediaPlayback',
  'com.swmansion.audioapi.system.CentralizedForegroundService': 'mediaPlayback',
};
