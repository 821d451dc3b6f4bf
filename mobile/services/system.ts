import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Unsubscribe } from '@/lib/emitter';

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can move it. */
  getWallTimeMs(): number;
  /** Milliseconds since an arbitrary origin. Never decreases. */
  getMonotonicTimeMs(): number;
  /** Android can suspend the interval while the app is in the background. */
  startInterval(callback: () => void, intervalMs: number): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type PermissionKind = 'microphone' | 'camera';

export interface Permissions {
  getPermission(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export interface AppState {
  /** False while the phone is locked or another app is in front. */
  isForeground(): boolean;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type HapticKind = 'selection' | 'light' | 'medium' | 'heavy' | 'success' | 'warning' | 'error';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}

export type Language = 'en' | 'ja';

/** On-device text-to-speech on the local output. */
export interface Speech {
  /** Resolves when the utterance ends or is stopped; rejects when the engine fails. */
  speakText(text: string, language: Language): Promise<void>;
  stopSpeech(): void;
}

export interface Links {
  /** The URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens the share sheet. Resolves when it is dismissed too. */
  shareText(text: string): Promise<void>;
}

export interface QrScannerProps {
  /** Fires repeatedly while a code is in view. */
  onScan(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface SystemServices {
  platform: 'ios' | 'android';
  clock: Clock;
  storage: KeyValueStorage;
  /** Readable while the phone is locked. Keys match `[A-Za-z0-9._-]+`. */
  secureStorage: KeyValueStorage;
  permissions: Permissions;
  appState: AppState;
  haptics: Haptics;
  speech: Speech;
  links: Links;
  QrScanner: ComponentType<QrScannerProps>;
  /** BCP 47 tags, most preferred first. */
  getPreferredLanguageTags(): string[];
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
  /** Records an error that cannot be shown to the user or returned to a caller. */
  logError(context: string, error: unknown): void;
}
