// Only the native object is replaced, so the library's own JavaScript turns its callbacks into events.
jest.mock('react-native-nitro-modules', () => {
  const nativeObject = {
    isPlayServicesAvailable: jest.fn(async () => true),
    startAdvertise: jest.fn(async () => 'own-id'),
    stopAdvertise: jest.fn(async () => undefined),
    startDiscovery: jest.fn(async () => 'own-id'),
    stopDiscovery: jest.fn(async () => undefined),
    requestConnection: jest.fn(async () => undefined),
    acceptConnection: jest.fn(async () => undefined),
    rejectConnection: jest.fn(async () => undefined),
    disconnect: jest.fn(async () => undefined),
    sendText: jest.fn(async () => undefined),
  };
  return { NitroModules: { createHybridObject: () => nativeObject } };
});
