import { createEmitter } from '@/lib/emitter';
import type { Bluetooth, BluetoothDevice, BluetoothState, GattAddress } from '@/services/pocket';

interface FakePeripheral {
  name: string;
  address: GattAddress;
  pressedValue: number;
  /** Absent on a click-only button. */
  releasedValue?: number;
}

const SERIAL_ADDRESS = { serviceUuid: 'FFE0', characteristicUuid: 'FFE1' };

const PERIPHERALS = {
  thermometer: { name: 'Thermometer', address: { serviceUuid: '1809', characteristicUuid: '2A1C' }, pressedValue: 1 },
  pryme: { name: 'PTT-Z', address: SERIAL_ADDRESS, pressedValue: 1, releasedValue: 0 },
  itag: { name: 'iTAG', address: SERIAL_ADDRESS, pressedValue: 1 },
  aina: {
    name: 'APTT',
    address: {
      serviceUuid: '127FACE1-CB21-11E5-93D0-0002A5D5C51B',
      characteristicUuid: '127FBEEF-CB21-11E5-93D0-0002A5D5C51B',
    },
    pressedValue: 0x81,
    releasedValue: 0x80,
  },
} satisfies Record<string, FakePeripheral>;

export type FakeDeviceId = keyof typeof PERIPHERALS;

function findPeripheral(deviceId: string): FakePeripheral {
  return PERIPHERALS[deviceId as FakeDeviceId];
}

/** A radio with three kinds of button and one unrelated device nearby. */
export class FakeBluetooth implements Bluetooth {
  readonly connectedIds = new Set<string>();
  private state: BluetoothState = 'on';
  private scanListener: ((device: BluetoothDevice) => void) | null = null;
  private readonly inRangeIds = new Set<string>(Object.keys(PERIPHERALS));
  private readonly notifyingIds = new Set<string>();
  private readonly pendingConnections = new Map<string, () => void>();
  private readonly stateEmitter = createEmitter<[BluetoothState]>();
  private readonly valueEmitter = createEmitter<[string, string, number[]]>();
  private readonly disconnectEmitter = createEmitter<[string]>();

  subscribeToState = this.stateEmitter.subscribe;
  subscribeToValues = this.valueEmitter.subscribe;
  subscribeToDisconnects = this.disconnectEmitter.subscribe;
  startAdapter = async () => this.state;

  get isScanning(): boolean {
    return this.scanListener !== null;
  }

  async startScan(listener: (device: BluetoothDevice) => void): Promise<void> {
    this.scanListener = listener;
    for (const deviceId of this.inRangeIds) this.advertiseDevice(deviceId);
  }

  async stopScan(): Promise<void> {
    this.scanListener = null;
  }

  async connectDevice(deviceId: string): Promise<GattAddress[]> {
    if (this.state !== 'on') throw new Error(`Bluetooth state is "${this.state}"`);
    if (!this.inRangeIds.has(deviceId)) {
      await new Promise<void>((resolve) => this.pendingConnections.set(deviceId, resolve));
    }
    this.connectedIds.add(deviceId);
    return [findPeripheral(deviceId).address];
  }

  async disconnectDevice(deviceId: string): Promise<void> {
    this.pendingConnections.delete(deviceId);
    this.dropConnection(deviceId);
  }

  async enableNotifications(deviceId: string): Promise<void> {
    this.notifyingIds.add(deviceId);
  }

  setState(state: BluetoothState): void {
    this.state = state;
    this.stateEmitter.emit(state);
    if (state !== 'on') for (const deviceId of this.connectedIds) this.dropConnection(deviceId);
  }

  /** Applies to every device when `deviceId` is omitted. */
  setInRange(isInRange: boolean, deviceId?: FakeDeviceId): void {
    for (const id of deviceId ? [deviceId] : Object.keys(PERIPHERALS)) {
      if (isInRange) {
        this.inRangeIds.add(id);
        this.advertiseDevice(id);
        this.pendingConnections.get(id)?.();
      } else {
        this.inRangeIds.delete(id);
        this.dropConnection(id);
      }
    }
  }

  pressButton(deviceId: FakeDeviceId): void {
    this.sendValue(deviceId, findPeripheral(deviceId).pressedValue);
  }

  releaseButton(deviceId: FakeDeviceId): void {
    const { releasedValue } = findPeripheral(deviceId);
    if (releasedValue !== undefined) this.sendValue(deviceId, releasedValue);
  }

  private sendValue(deviceId: FakeDeviceId, value: number): void {
    if (!this.notifyingIds.has(deviceId)) return;
    this.valueEmitter.emit(deviceId, findPeripheral(deviceId).address.characteristicUuid, [value]);
  }

  private advertiseDevice(id: string): void {
    const { name, address } = findPeripheral(id);
    this.scanListener?.({ id, name, advertisedServiceUuids: [address.serviceUuid] });
  }

  private dropConnection(deviceId: string): void {
    this.notifyingIds.delete(deviceId);
    if (this.connectedIds.delete(deviceId)) this.disconnectEmitter.emit(deviceId);
  }
}
