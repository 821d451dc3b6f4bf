import type { Unsubscribe } from '@/lib/emitter';
import type { BluetoothState } from '@/services/pocket';

import { findButtonAddress } from './buttonProfiles';
import type { PocketDependencies } from './dependencies';
import type { SmartButtonConnection } from './externalButtonState';

export const RECONNECT_DELAY_MS = 2000;

/** Keeps one paired button connected until `close`. */
export class SmartButtonLink {
  private connection: SmartButtonConnection = 'connecting';
  /** Incremented to abandon the attempt in progress. */
  private attemptId = 0;
  private cancelRetry: Unsubscribe | undefined;
  private readonly subscriptions: Unsubscribe[];

  constructor(
    private readonly dependencies: PocketDependencies,
    private readonly deviceId: string,
    private readonly onConnectionChange: (connection: SmartButtonConnection) => void,
  ) {
    const { appState, bluetooth } = dependencies.services;
    this.subscriptions = [
      bluetooth.subscribeToState((state) => this.handleState(state)),
      bluetooth.subscribeToDisconnects((disconnectedId) => {
        if (disconnectedId === deviceId && this.connection === 'connected') void this.connectButton();
      }),
      // Android reports no event when the permission is granted in the system settings.
      appState.subscribeToForeground((isForeground) => {
        if (isForeground && this.connection === 'denied') void this.connectButton();
      }),
    ];
    void this.connectButton();
  }

  close(): void {
    const { bluetooth, logError } = this.dependencies.services;
    this.abandonAttempt();
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    bluetooth.disconnectDevice(this.deviceId).catch((error: unknown) => logError('disconnecting the button', error));
  }

  private handleState(state: BluetoothState): void {
    if (state !== 'on') {
      this.abandonAttempt();
      this.setConnection(state);
    } else if (this.connection !== 'connected' && this.connection !== 'connecting') {
      void this.connectButton();
    }
  }

  private async connectButton(): Promise<void> {
    const { bluetooth, logError } = this.dependencies.services;
    const { scheduler } = this.dependencies.call;
    this.abandonAttempt();
    const { attemptId } = this;
    const isAbandoned = () => attemptId !== this.attemptId;
    this.setConnection('connecting');
    try {
      const state = await bluetooth.startAdapter({ canPrompt: false });
      if (isAbandoned()) return;
      if (state !== 'on') return this.setConnection(state);
      const address = findButtonAddress(await bluetooth.connectDevice(this.deviceId, { waitsForRange: true }));
      if (isAbandoned()) return;
      if (!address) throw new Error('the paired device has no button characteristic');
      await bluetooth.enableNotifications(this.deviceId, address);
      if (!isAbandoned()) this.setConnection('connected');
    } catch (error) {
      if (isAbandoned()) return;
      logError('connecting the button', error);
      this.cancelRetry = scheduler.setTimeout(() => void this.connectButton(), RECONNECT_DELAY_MS);
    }
  }

  private abandonAttempt(): void {
    this.attemptId += 1;
    this.cancelRetry?.();
  }

  private setConnection(connection: SmartButtonConnection): void {
    this.connection = connection;
    this.onConnectionChange(connection);
  }
}
