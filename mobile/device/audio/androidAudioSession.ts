import { AppState, DeviceEventEmitter, Platform, type Permission } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import InCallManager from 'react-native-incall-manager';

import { createEmitter } from '@/lib/emitter';
import type { AudioRoute } from '@/services/audio';

import { hasAndroidPermissions, requestAndroidPermissions } from '../permissions';
import { createRouteState, type AudioSession } from './audioSession';

/** A Bluetooth headset is selected only once its voice link is up, which takes about a second. */
const ROUTE_TIMEOUT_MS = 4000;

/** The audio library has no name for device type 26, an LE Audio headset. */
const HEADSET_CATEGORIES = ['Bluetooth SCO', 'Other (26)'];

/** `BluetoothClass.Device` values. Helmet intercoms share the hands-free class with some cars, so it is not listed. */
const EXTERNAL_DEVICE_CLASSES = { loudspeaker: 0x414, carAudio: 0x420, hifiAudio: 0x428 };

/** `AudioManager` modes. Every other mode is a phone call that is ringing, screened or in progress. */
const NON_TELEPHONY_MODES = { normal: 0, inCommunication: 3 };

type InterruptionCause = 'focusLoss' | 'telephonyMode';

interface DeviceStatus {
  selectedAudioDevice: 'SPEAKER_PHONE' | 'EARPIECE' | 'WIRED_HEADSET' | 'BLUETOOTH' | 'NONE' | '';
  /** Added by the library's patch; 0 when unknown. */
  bluetoothDeviceClass: number;
}

function toAudioRoute({ selectedAudioDevice, bluetoothDeviceClass }: DeviceStatus): AudioRoute {
  if (selectedAudioDevice === 'WIRED_HEADSET') return { kind: 'earphones' };
  if (selectedAudioDevice !== 'BLUETOOTH') return { kind: 'speaker' };
  return { kind: Object.values(EXTERNAL_DEVICE_CLASSES).includes(bluetoothDeviceClass) ? 'external' : 'earphones' };
}

export function createAndroidAudioSession(): AudioSession {
  const { setRoute, ...routeEvents } = createRouteState();
  const interruptionEmitter = createEmitter<[boolean]>();
  const deviceEmitter = createEmitter();
  let deviceStatus: DeviceStatus = { selectedAudioDevice: 'NONE', bluetoothDeviceClass: 0 };
  // A phone call takes the headset's voice link, which must not be reported as earphones lost.
  let isActive = false;
  const interruptionCauses = new Set<InterruptionCause>();
  // Even a request that Android refuses unseen pauses the activity, and each return to the foreground retries the audio.
  let hasPrompted = false;

  /** Resolves to whether a headset is connected and permitted. Without the permission a call uses the loudspeaker. */
  async function prepareBluetoothHeadset(): Promise<boolean> {
    const names: Permission[] = Number(Platform.Version) >= 31 ? ['android.permission.BLUETOOTH_CONNECT'] : [];
    const shouldPrompt = !hasPrompted && AppState.currentState === 'active';
    if (shouldPrompt) hasPrompted = true;
    const isPermitted = await (shouldPrompt ? requestAndroidPermissions(names) : hasAndroidPermissions(names));
    const { availableOutputs } = await AudioManager.getDevicesInfo();
    return isPermitted && availableOutputs.some(({ category }) => HEADSET_CATEGORIES.includes(category));
  }

  function publishRoute() {
    if (isActive) setRoute(toAudioRoute(deviceStatus));
  }

  /** The interruption lasts from its first cause until its last one ends. */
  function setInterruptionCause(cause: InterruptionCause, isPresent: boolean) {
    const wasInterrupted = interruptionCauses.size > 0;
    if (isPresent) interruptionCauses.add(cause);
    else interruptionCauses.delete(cause);
    const isInterrupted = interruptionCauses.size > 0;
    if (isInterrupted) isActive = false;
    if (isInterrupted !== wasInterrupted) interruptionEmitter.emit(isInterrupted);
  }

  DeviceEventEmitter.addListener('onAudioDeviceChanged', (status: DeviceStatus) => {
    deviceStatus = status;
    deviceEmitter.emit();
    publishRoute();
  });

  // A permanent loss is another app's music and ducking is a navigation prompt; the call continues under both.
  DeviceEventEmitter.addListener('onAudioFocusChange', ({ eventText }: { eventText: string }) => {
    if (eventText === 'AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK') return;
    setInterruptionCause('focusLoss', eventText === 'AUDIOFOCUS_LOSS_TRANSIENT');
  });

  // No focus event follows a permanent loss. The library's patch sends this one on Android 12 and later.
  DeviceEventEmitter.addListener('onAudioModeChanged', ({ audioMode }: { audioMode: number }) => {
    setInterruptionCause('telephonyMode', !Object.values(NON_TELEPHONY_MODES).includes(audioMode));
  });

  function waitForRoute(isBluetoothExpected: boolean): Promise<void> {
    return new Promise((resolve) => {
      const timeout = setTimeout(finishWaiting, ROUTE_TIMEOUT_MS);
      const unsubscribe = deviceEmitter.subscribe(() => {
        if (!isBluetoothExpected || deviceStatus.selectedAudioDevice === 'BLUETOOTH') finishWaiting();
      });
      function finishWaiting() {
        clearTimeout(timeout);
        unsubscribe();
        resolve();
      }
    });
  }

  return {
    ...routeEvents,
    subscribeToInterruptions: interruptionEmitter.subscribe,
    async activate() {
      const isBluetoothExpected = await prepareBluetoothHeadset();
      // Focus comes first, because `start` would take the route from a phone call in progress.
      const focusResult: unknown = await InCallManager.requestAudioFocus();
      if (focusResult !== 'AUDIOFOCUS_REQUEST_GRANTED') throw new Error(`audio focus request: ${String(focusResult)}`);
      isActive = false;
      interruptionCauses.clear();
      // Only a fresh start restores the audio mode and route. `video` selects the loudspeaker over the earpiece.
      InCallManager.stop();
      InCallManager.start({ media: 'video' });
      await waitForRoute(isBluetoothExpected);
      // `start` sets this flag asynchronously, so it is cleared after the route event.
      InCallManager.setKeepScreenOn(false);
      isActive = interruptionCauses.size === 0;
      publishRoute();
    },
    async deactivate() {
      isActive = false;
      interruptionCauses.clear();
      InCallManager.stop();
      await InCallManager.abandonAudioFocus();
    },
  };
}
