import { createStore, type StoreApi } from 'zustand';

import type { BluetoothDevice, KeyEvent } from '@/services/pocket';
import { createPersistedStore } from '@/stores/createPersistedStore';

import { ButtonDebouncer } from './ButtonDebouncer';
import { ButtonPairing } from './ButtonPairing';
import { decodeButtonValue, type ButtonSignal } from './buttonProfiles';
import type { PocketDependencies } from './dependencies';
import { isKeyboardKey, type ExternalButton, type ExternalButtonState } from './externalButtonState';
import { startMediaKeySession } from './mediaKeySession';
import { SmartButtonLink } from './SmartButtonLink';

/** Android's Back key and Escape, which the user presses to leave the screen. */
const UNTEACHABLE_KEY_CODES = ['4', 'Escape'];

export interface ExternalButtonController {
  store: StoreApi<ExternalButtonState>;
  startScan(): Promise<void>;
  selectDevice(device: BluetoothDevice): Promise<void>;
  startTeaching(): void;
  cancelPairing(): void;
  forgetButton(): void;
  /** Closing the screen cancels a pairing. */
  setScreenOpen(isScreenOpen: boolean): void;
  handleKeyEvent(event: KeyEvent): void;
}

export async function createExternalButton(dependencies: PocketDependencies): Promise<ExternalButtonController> {
  const { services, call } = dependencies;
  const saved = await createPersistedStore<{ button: ExternalButton | null }>(services, 'externalButton', {
    button: null,
  });
  const store = createStore<ExternalButtonState>(() => ({
    button: saved.getState().button,
    connection: null,
    pairing: null,
    isScreenOpen: false,
    pressCount: 0,
    isHeld: false,
  }));
  const pairing = new ButtonPairing(dependencies, store);
  const reportsRelease = () => store.getState().button?.reportsRelease === true;
  let link: SmartButtonLink | undefined;

  const debouncer = new ButtonDebouncer({
    scheduler: call.scheduler,
    reportsRelease,
    onPress() {
      const { pressCount, pairing: currentPairing } = store.getState();
      store.setState({ pressCount: pressCount + 1, isHeld: reportsRelease() });
      // The press that confirms a pairing does not touch the microphone.
      if (!currentPairing) call.store.getState().pressExternalButton({ reportsRelease: reportsRelease() });
    },
    onRelease() {
      const { button } = store.getState();
      if (button && !button.reportsRelease) saveButton({ ...button, reportsRelease: true });
      releaseButton();
    },
  });

  function saveButton(button: ExternalButton | null) {
    saved.setState({ button });
    store.setState({ button });
  }

  function releaseButton() {
    debouncer.discardPress();
    store.setState({ isHeld: false });
    call.store.getState().releaseExternalButton();
  }

  function updateLink() {
    const { button } = store.getState();
    link?.close();
    link = undefined;
    store.setState({ connection: null });
    if (button?.kind !== 'smart') return;
    link = new SmartButtonLink(dependencies, button.id, (connection) => {
      if (store.getState().connection === 'connected' && connection !== 'connected') releaseButton();
      store.setState({ connection });
    });
  }

  function pairButton(identity: Omit<ExternalButton, 'reportsRelease'>) {
    saveButton({ ...identity, reportsRelease: false });
    debouncer.handlePress();
    pairing.endPairing();
    updateLink();
    services.haptics.playHaptic('success');
  }

  function handleSignal(kind: ExternalButton['kind'], id: string, signal: ButtonSignal) {
    const { button, pairing: currentPairing } = store.getState();
    if (button?.kind === kind && button.id === id) {
      if (signal === 'press') debouncer.handlePress();
      else debouncer.handleRelease();
    } else if (signal === 'press' && kind === 'smart') {
      if (currentPairing?.step === 'confirming' && currentPairing.device.id === id) {
        pairButton({ id, kind, name: currentPairing.device.name });
      }
    } else if (signal === 'press' && currentPairing?.step === 'teaching' && !UNTEACHABLE_KEY_CODES.includes(id)) {
      pairButton({ id, kind, name: id });
    }
  }

  services.bluetooth.subscribeToValues((deviceId, characteristicUuid, value) => {
    const signal = decodeButtonValue(characteristicUuid, value);
    if (signal) handleSignal('smart', deviceId, signal);
  });
  services.mediaKeys.subscribeToKeys((key) => handleSignal('hidKeyboard', key, 'press'));
  // Keyboard events stop in the background, the release of a held key included.
  services.appState.subscribeToForeground((isForeground) => {
    const { button } = store.getState();
    if (!isForeground && button && isKeyboardKey(button)) releaseButton();
  });
  startMediaKeySession(dependencies, store);
  updateLink();

  return {
    store,
    startScan: pairing.startScan,
    selectDevice: pairing.selectDevice,
    startTeaching: pairing.startTeaching,
    cancelPairing: pairing.endPairing,
    forgetButton() {
      releaseButton();
      saveButton(null);
      updateLink();
      store.setState({ pressCount: 0 });
    },
    setScreenOpen(isScreenOpen) {
      if (!isScreenOpen) pairing.endPairing();
      store.setState({ isScreenOpen, pressCount: 0 });
    },
    handleKeyEvent({ code, type }) {
      if (type !== 'repeat') handleSignal('hidKeyboard', code, type);
    },
  };
}
