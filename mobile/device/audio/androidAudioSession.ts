import { AppState, DeviceEventEmitter, Platform, type Permission } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import InCallManager from 'react-native-incall-manager';

import { createEmitter } from '@/lib/emitter';

import { hasAndroidPermissions, requestAndroidPermissions } from '../permissions';
import { createRouteState, type AudioSession } from './audioSession';

/** A Bluetooth headset is selected only once its voice link is up, which takes about a second. */
const ROUTE_TIMEOUT_MS = 4000;

/** The audio library has no name for device type 26, an LE Audio headset. */
const HEADSET_CATEGORIES = ['Bluetooth SCO', 'Other (26)'];

type SelectedDevice = 'SPEAKER_PHONE' | 'EARPIECE' | 'WIRED_HEADSET' | 'BLUETOOTH' | 'NONE' | '';

export function createAndroidAudioSession(): AudioSession {
  const { setRoute, ...routeEvents } = createRouteState();
  const interruptionEmitter = createEmitter<[boolean]>();
  const deviceEmitter = createEmitter();
  let selectedDevice: SelectedDevice = 'NONE';
  // A phone call takes the headset's voice link, which must not be reported as earphones lost.
  let isActive = false;
  let isInterrupted = false;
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
    const hasEarphones = selectedDevice === 'BLUETOOTH' || selectedDevice === 'WIRED_HEADSET';
    if (isActive) setRoute({ kind: hasEarphones ? 'earphones' : 'speaker' });
  }

  DeviceEventEmitter.addListener('onAudioDeviceChanged', (status: { selectedAudioDevice: SelectedDevice }) => {
    selectedDevice = status.selectedAudioDevice;
    deviceEmitter.emit();
    publishRoute();
  });

  // A permanent loss is another app's music and ducking is a navigation prompt; the call continues under both.
  DeviceEventEmitter.addListener('onAudioFocusChange', ({ eventText }: { eventText: string }) => {
    const isTransientLoss = eventText === 'AUDIOFOCUS_LOSS_TRANSIENT';
    if (isTransientLoss === isInterrupted || eventText === 'AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK') return;
    isInterrupted = isTransientLoss;
    if (isInterrupted) isActive = false;
    interruptionEmitter.emit(isInterrupted);
  });

  function waitForRoute(isBluetoothExpected: boolean): Promise<void> {
    return new Promise((resolve) => {
      const timeout = setTimeout(finishWaiting, ROUTE_TIMEOUT_MS);
      const unsubscribe = deviceEmitter.subscribe(() => {
        if (!isBluetoothExpected || selectedDevice === 'BLUETOOTH') finishWaiting();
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
      isInterrupted = false;
      // Only a fresh start restores the audio mode and route. `video` selects the loudspeaker over the earpiece.
      InCallManager.stop();
      InCallManager.start({ media: 'video' });
      await waitForRoute(isBluetoothExpected);
      // `start` sets this flag asynchronously, so it is cleared after the route event.
      InCallManager.setKeepScreenOn(false);
      isActive = !isInterrupted;
      publishRoute();
    },
    async deactivate() {
      isActive = false;
      isInterrupted = false;
      InCallManager.stop();
      await InCallManager.abandonAudioFocus();
    },
  };
}
