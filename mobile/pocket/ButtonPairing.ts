import type { StoreApi } from 'zustand';

import type { Unsubscribe } from '@/lib/emitter';
import type { BluetoothDevice } from '@/services/pocket';

import { advertisesButtonService, findButtonAddress } from './buttonProfiles';
import type { PocketDependencies } from './dependencies';
import type { ExternalButtonState, Pairing, PairingFailure } from './externalButtonState';

export const SCAN_DURATION_MS = 10_000;
export const CONNECT_TIMEOUT_MS = 15_000;
export const PRESS_TIMEOUT_MS = 30_000;
const MAX_LISTED_DEVICE_COUNT = 20;

/** The steps from choosing a kind of button to its confirming press. */
export class ButtonPairing {
  /** Incremented at every step, which abandons the work that the previous step still awaits. */
  private stepId = 0;
  private stepCleanups: Unsubscribe[] = [];

  constructor(
    private readonly dependencies: PocketDependencies,
    private readonly store: StoreApi<ExternalButtonState>,
  ) {}

  startScan = async (): Promise<void> => {
    const { bluetooth, logError } = this.dependencies.services;
    const isCurrentStep = this.enterStep({ step: 'scanning', devices: [] });
    try {
      const state = await bluetooth.startAdapter({ canPrompt: true });
      if (!isCurrentStep()) return;
      if (state !== 'on') return this.waitForBluetooth({ step: 'unavailable', problem: state });
      this.watchBluetoothState();
      this.setStepTimeout(() => this.enterStep({ step: 'scanned', devices: this.getDevices() }), SCAN_DURATION_MS);
      this.stepCleanups.push(() => void bluetooth.stopScan().catch((error) => logError('stopping the scan', error)));
      await bluetooth.startScan((device) => this.addDevice(device));
    } catch (error) {
      logError('scanning for buttons', error);
      if (isCurrentStep()) this.failPairing('scanFailed');
    }
  };

  selectDevice = async (device: BluetoothDevice): Promise<void> => {
    const { bluetooth, logError } = this.dependencies.services;
    const isCurrentStep = this.enterStep({ step: 'connecting', device });
    this.setStepTimeout(() => this.failPairing('connectionFailed'), CONNECT_TIMEOUT_MS);
    try {
      const address = findButtonAddress(await bluetooth.connectDevice(device.id, { waitsForRange: false }));
      if (!isCurrentStep()) return;
      if (!address) return this.failPairing('notAButton');
      await bluetooth.enableNotifications(device.id, address);
      if (isCurrentStep()) this.waitForPress(device);
    } catch (error) {
      if (!isCurrentStep()) return;
      logError('connecting to the selected device', error);
      this.failPairing('connectionFailed');
    }
  };

  startTeaching = (): void => {
    this.enterStep({ step: 'teaching' });
    this.setStepTimeout(() => this.failPairing('noKey'), PRESS_TIMEOUT_MS);
  };

  /** Ends the pairing. The connection stays only if its device has become the paired button. */
  endPairing = (): void => void this.enterStep(null);

  private waitForPress(device: BluetoothDevice): void {
    this.enterStep({ step: 'confirming', device });
    this.setStepTimeout(() => this.failPairing('noPress'), PRESS_TIMEOUT_MS);
    this.stepCleanups.push(
      this.dependencies.services.bluetooth.subscribeToDisconnects((deviceId) => {
        if (deviceId === device.id) this.failPairing('connectionFailed');
      }),
    );
  }

  private waitForBluetooth(pairing: Pairing): void {
    const { appState, bluetooth, logError } = this.dependencies.services;
    const isCurrentStep = this.enterStep(pairing);
    this.watchBluetoothState();
    // Android reports no event when the permission is granted in the system settings.
    this.stepCleanups.push(
      appState.subscribeToForeground(() => {
        bluetooth.startAdapter({ canPrompt: false }).then(
          (state) => {
            if (state === 'on' && isCurrentStep()) void this.startScan();
          },
          (error: unknown) => logError('reading the Bluetooth state', error),
        );
      }),
    );
  }

  private watchBluetoothState(): void {
    this.stepCleanups.push(
      this.dependencies.services.bluetooth.subscribeToState((state) => {
        const { pairing } = this.store.getState();
        const currentState = pairing?.step === 'unavailable' ? pairing.problem : 'on';
        if (state === currentState) return;
        if (state === 'on') void this.startScan();
        else this.waitForBluetooth({ step: 'unavailable', problem: state });
      }),
    );
  }

  private getDevices(): BluetoothDevice[] {
    const { pairing } = this.store.getState();
    return pairing?.step === 'scanning' ? pairing.devices : [];
  }

  /** Likely buttons come first. The order is otherwise that of discovery, so that rows hold still. */
  private addDevice(device: BluetoothDevice): void {
    if (this.store.getState().pairing?.step !== 'scanning') return;
    if (this.getDevices().some(({ id }) => id === device.id)) return;
    const devices = [...this.getDevices(), device]
      .sort((first, second) => Number(advertisesButtonService(second)) - Number(advertisesButtonService(first)))
      .slice(0, MAX_LISTED_DEVICE_COUNT);
    this.store.setState({ pairing: { step: 'scanning', devices } });
  }

  private failPairing(failure: PairingFailure): void {
    this.enterStep({ step: 'failed', failure });
  }

  private setStepTimeout(callback: () => void, delayMs: number): void {
    this.stepCleanups.push(this.dependencies.call.scheduler.setTimeout(callback, delayMs));
  }

  /** Returns a function that tells whether `pairing` is still the current step. */
  private enterStep(pairing: Pairing | null): () => boolean {
    const { bluetooth, logError } = this.dependencies.services;
    this.stepCleanups.splice(0).forEach((cleanUp) => cleanUp());
    const { pairing: previous, button } = this.store.getState();
    if (previous && 'device' in previous && pairing?.step !== 'confirming' && previous.device.id !== button?.id) {
      bluetooth.disconnectDevice(previous.device.id).catch((error) => logError('disconnecting the device', error));
    }
    const stepId = ++this.stepId;
    this.store.setState({ pairing });
    return () => stepId === this.stepId;
  }
}
