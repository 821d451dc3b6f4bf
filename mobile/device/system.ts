import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import * as ExpoHaptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { AppState as NativeAppState, Linking, Platform, Share } from 'react-native';

import { createEmitter } from '@/lib/emitter';
import { systemClock } from '@/lib/systemClock';
import type { AppState, HapticKind, KeyValueStorage, Links, SystemServices } from '@/services/system';

import { logError } from './logError';
import { permissions } from './permissions';
import { QrScanner } from './QrScanner';

// The default accessibility hides the device token from a reconnect while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

const hapticPlayers: Record<HapticKind, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  light: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  medium: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  heavy: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Heavy),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: async (url) => void (await Linking.openURL(url)),
  shareText: async (message) => void (await Share.share({ message })),
};

/** iOS reports `inactive` under a permission prompt or Control Center, where the app is still in front. */
function createAppState(): AppState {
  const emitter = createEmitter<[boolean]>();
  let isForeground = NativeAppState.currentState !== 'background';
  NativeAppState.addEventListener('change', (state) => {
    if (isForeground === (state !== 'background')) return;
    isForeground = !isForeground;
    emitter.emit(isForeground);
  });
  return { isForeground: () => isForeground, subscribeToForeground: emitter.subscribe };
}

export function createSystemServices(): Omit<SystemServices, 'speech'> {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    clock: systemClock,
    storage: AsyncStorage,
    secureStorage,
    permissions,
    appState: createAppState(),
    haptics: {
      playHaptic(kind) {
        hapticPlayers[kind]().catch((error: unknown) => logError(`playing the ${kind} haptic`, error));
      },
    },
    links,
    QrScanner,
    getPreferredLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    logError,
  };
}
