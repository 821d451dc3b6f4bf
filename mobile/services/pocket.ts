import type { ComponentType } from 'react';

import type { Unsubscribe } from '@/lib/emitter';

export type MicrophoneStatus = 'open' | 'muted' | 'pushToTalk' | 'talking' | 'listenOnly' | 'onHold' | 'outOfMinutes';

/** Mute and unmute are separate, so that a tap on an outdated status cannot open the microphone by mistake. */
export type LiveStatusAction = 'mute' | 'unmute' | 'leave';

export interface LiveStatusContent {
  microphone: MicrophoneStatus;
  title: string;
  detail: string;
  actions: { id: LiveStatusAction; label: string }[];
  /** Replaces the title when no update has arrived for `staleAfterMs`. */
  staleTitle: string;
  staleAfterMs: number;
  /** Names the notification category in Android's settings. */
  channelName: string;
}

/** The call on the lock screen. On Android it is also the foreground service that keeps the call running. */
export interface LiveStatus {
  /** Starts the status or updates it. Both platforms start it only while the app is in the foreground. */
  showStatus(content: LiveStatusContent): Promise<void>;
  /** Also removes a status left by an earlier process. */
  hideStatus(): Promise<void>;
  subscribeToActions(listener: (action: LiveStatusAction) => void): Unsubscribe;
}

export interface ReopenNoticeContent {
  title: string;
  message: string;
  channelName: string;
}

/** The notification that asks the user to open the app. */
export interface ReopenNotice {
  /** Prompts if the system allows it. Android needs the same permission to display the live status. */
  requestPermission(): Promise<void>;
  /** Replaces an earlier notice. The system keeps the delay, so it holds while the app is suspended. */
  showNotice(content: ReopenNoticeContent, delayMs: number): Promise<void>;
  hideNotice(): Promise<void>;
}

export type BluetoothState = 'on' | 'off' | 'denied' | 'unsupported';

/** UUIDs are upper case: four digits for a 16-bit UUID, otherwise the full form. */
export interface GattAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface BluetoothDevice {
  id: string;
  name: string;
  advertisedServiceUuids: string[];
}

export interface Bluetooth {
  /** Precedes every other call. iOS prompts for permission the first time, Android when `canPrompt`. */
  startAdapter(options: { canPrompt: boolean }): Promise<BluetoothState>;
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Reports devices that have a name, possibly more than once. */
  startScan(listener: (device: BluetoothDevice) => void): Promise<void>;
  stopScan(): Promise<void>;
  /** Resolves to the device's characteristics. With `waitsForRange` it stays pending until the device is near. */
  connectDevice(deviceId: string, options: { waitsForRange: boolean }): Promise<GattAddress[]>;
  /** Also cancels a pending connection. */
  disconnectDevice(deviceId: string): Promise<void>;
  enableNotifications(deviceId: string, address: GattAddress): Promise<void>;
  subscribeToValues(listener: (deviceId: string, characteristicUuid: string, value: number[]) => void): Unsubscribe;
  subscribeToDisconnects(listener: (deviceId: string) => void): Unsubscribe;
}

export const MEDIA_KEYS = ['MediaPlayPause', 'MediaTrackNext', 'MediaTrackPrevious'] as const;

export type MediaKey = (typeof MEDIA_KEYS)[number];

/** Media keys arrive while the phone is locked too, but only while the app plays audio. They report no release. */
export interface MediaKeys {
  /** Takes over the system's media controls, which display `title`. */
  startListening(title: string): Promise<void>;
  stopListening(): Promise<void>;
  subscribeToKeys(listener: (key: MediaKey) => void): Unsubscribe;
}

export interface KeyEvent {
  /** A `KeyboardEvent.code` such as `Enter`, or the platform's number for a key without one. */
  code: string;
  type: 'press' | 'repeat' | 'release';
}

export interface KeyboardListenerProps {
  onKeyEvent(event: KeyEvent): void;
}

export interface PocketServices {
  liveStatus: LiveStatus;
  reopenNotice: ReopenNotice;
  bluetooth: Bluetooth;
  mediaKeys: MediaKeys;
  /** Draws nothing. Reports hardware keys while it is mounted and the app is in the foreground. */
  KeyboardListener: ComponentType<KeyboardListenerProps>;
}
