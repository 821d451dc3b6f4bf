import type { BluetoothDevice, GattAddress } from '@/services/pocket';

export type ButtonSignal = 'press' | 'release';

interface ButtonProfile extends GattAddress {
  decodeValue(value: number[]): ButtonSignal | null;
}

const BUTTON_PROFILES: ButtonProfile[] = [
  // Pryme and iTag. Serial adapters use the same UUIDs, so any other value is ignored.
  {
    serviceUuid: 'FFE0',
    characteristicUuid: 'FFE1',
    decodeValue(value) {
      if (value.length !== 1 || value[0] > 1) return null;
      return value[0] === 1 ? 'press' : 'release';
    },
  },
  // AINA. The other bits are further buttons and a heartbeat.
  {
    serviceUuid: '127FACE1-CB21-11E5-93D0-0002A5D5C51B',
    characteristicUuid: '127FBEEF-CB21-11E5-93D0-0002A5D5C51B',
    decodeValue(value) {
      if (value.length === 0) return null;
      return value[0] & 0x01 ? 'press' : 'release';
    },
  },
];

export function findButtonAddress(addresses: GattAddress[]): GattAddress | undefined {
  return addresses.find(({ serviceUuid, characteristicUuid }) =>
    BUTTON_PROFILES.some(
      (profile) => profile.serviceUuid === serviceUuid && profile.characteristicUuid === characteristicUuid,
    ),
  );
}

export function decodeButtonValue(characteristicUuid: string, value: number[]): ButtonSignal | null {
  const profile = BUTTON_PROFILES.find((candidate) => candidate.characteristicUuid === characteristicUuid);
  return profile?.decodeValue(value) ?? null;
}

/** A hint only: many buttons leave their service out of the advertisement. */
export function advertisesButtonService({ advertisedServiceUuids }: BluetoothDevice): boolean {
  return BUTTON_PROFILES.some(({ serviceUuid }) => advertisedServiceUuids.includes(serviceUuid));
}
