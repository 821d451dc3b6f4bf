import { AppState, NativeModules, Share } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});
jest.mock('expo-camera', () => {
  const getGrant = async () => ({ status: 'granted', granted: true, canAskAgain: true, expires: 'never' });
  return {
    CameraView: () => null,
    Camera: {
      getCameraPermissionsAsync: getGrant,
      requestCameraPermissionsAsync: getGrant,
      getMicrophonePermissionsAsync: getGrant,
      requestMicrophonePermissionsAsync: getGrant,
    },
  };
});

jest.mock('expo-location', () => {
  const getRefusal = async () => ({ status: 'denied', granted: false, canAskAgain: false, expires: 'never' });
  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: getRefusal,
    getBackgroundPermissionsAsync: getRefusal,
  };
});
jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

AppState.currentState = 'active';

/** Follows the contract of modules/opus-codec, with a byte for each of the first 64 samples in place of Opus. */
NativeModules.OpusCodec = {
  createEncoder: jest.fn(() => 1),
  createDecoder: jest.fn(() => 2),
  setBitrate: jest.fn(),
  releaseHandle: jest.fn(),
  encodeFrame(_handle: number, samples: Float32Array, packet: Uint8Array) {
    const bytes = samples.slice(0, 64).map((sample) => 128 + 64 * sample);
    packet.set(bytes);
    return bytes.length;
  },
  decodePacket(_handle: number, packet: Uint8Array, samples: Float32Array) {
    samples.set(Float32Array.from(packet, (byte) => (byte - 128) / 64));
    return packet.length || samples.length;
  },
};
