import { Platform, type EventSubscription, type Permission } from 'react-native';
import BleManager, { BleScanMode, BleState } from 'react-native-ble-manager';

import type { Unsubscribe } from '@/lib/emitter';
import type { Bluetooth, BluetoothState } from '@/services/pocket';

import { hasAndroidPermissions, requestAndroidPermissions } from '../permissions';

/** iOS reports a 16-bit UUID in its short form and Android, in some events, on the Bluetooth base UUID. */
function normalizeUuid(uuid: string): string {
  return uuid.toUpperCase().replace(/^0000(.{4})-0000-1000-8000-00805F9B34FB$/, '$1');
}

function toBluetoothState(state: BleState): BluetoothState {
  if (state === BleState.On) return 'on';
  if (state === BleState.Unauthorized) return 'denied';
  return state === BleState.Unsupported ? 'unsupported' : 'off';
}

function toUnsubscribe(subscription: EventSubscription): Unsubscribe {
  return () => subscription.remove();
}

async function checkAndroidPermissions(canPrompt: boolean): Promise<boolean> {
  // Before Android 12, a scan counts as use of the location.
  const names: Permission[] =
    Number(Platform.Version) >= 31
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  return canPrompt ? requestAndroidPermissions(names) : hasAndroidPermissions(names);
}

/** iOS reports `unknown` until the user has answered its prompt. `checkState` emits the state as an event too. */
function waitForKnownState(): Promise<BluetoothState> {
  return new Promise((resolve) => {
    const subscription = BleManager.onDidUpdateState(({ state }) => {
      if (state === BleState.Unknown) return;
      subscription.remove();
      resolve(toBluetoothState(state));
    });
    void BleManager.checkState();
  });
}

export function createBluetooth(): Bluetooth {
  // A second `start` would replace the iOS central manager and drop its connections.
  let startPromise: Promise<void> | undefined;
  let scanSubscription: EventSubscription | undefined;

  return {
    async startAdapter({ canPrompt }) {
      if (Platform.OS === 'android' && !(await checkAndroidPermissions(canPrompt))) return 'denied';
      await (startPromise ??= BleManager.start({ showAlert: false }));
      return waitForKnownState();
    },

    subscribeToState(listener) {
      let lastState: BluetoothState | undefined;
      return toUnsubscribe(
        BleManager.onDidUpdateState(({ state }) => {
          if (state === BleState.Unknown || toBluetoothState(state) === lastState) return;
          lastState = toBluetoothState(state);
          listener(lastState);
        }),
      );
    },

    startScan(listener) {
      scanSubscription?.remove();
      scanSubscription = BleManager.onDiscoverPeripheral(({ id, name, advertising }) => {
        const deviceName = (advertising.localName ?? name)?.trim();
        if (!deviceName || advertising.isConnectable === false) return;
        listener({ id, name: deviceName, advertisedServiceUuids: (advertising.serviceUUIDs ?? []).map(normalizeUuid) });
      });
      return BleManager.scan({ scanMode: BleScanMode.LowLatency });
    },

    stopScan() {
      scanSubscription?.remove();
      return BleManager.stopScan();
    },

    async connectDevice(deviceId, { waitsForRange }) {
      // The option is Android's. An iOS connection attempt always waits.
      await BleManager.connect(deviceId, { autoconnect: waitsForRange });
      const { characteristics = [] } = await BleManager.retrieveServices(deviceId);
      return characteristics.map(({ service, characteristic }) => ({
        serviceUuid: normalizeUuid(service),
        characteristicUuid: normalizeUuid(characteristic),
      }));
    },

    disconnectDevice: (deviceId) => BleManager.disconnect(deviceId),

    enableNotifications: (deviceId, { serviceUuid, characteristicUuid }) =>
      BleManager.startNotification(deviceId, serviceUuid, characteristicUuid),

    subscribeToValues: (listener) =>
      toUnsubscribe(
        BleManager.onDidUpdateValueForCharacteristic(({ peripheral, characteristic, value }) =>
          listener(peripheral, normalizeUuid(characteristic), value),
        ),
      ),

    subscribeToDisconnects: (listener) =>
      toUnsubscribe(BleManager.onDisconnectPeripheral(({ peripheral }) => listener(peripheral))),
  };
}
