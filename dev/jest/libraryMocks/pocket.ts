// The native halves of the notification, Bluetooth, Live Activity and key libraries. Their JavaScript runs unchanged.
import { EventEmitter } from 'node:events';

import { NativeModules } from 'react-native';

type Callback = (error?: string, result?: object) => void;

const resolveWithNothing = () => jest.fn(async () => undefined);
const callBackWithSuccess = () => jest.fn((...args: unknown[]) => (args.at(-1) as Callback)());

export const nativeNotifee = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
  requestPermission: jest.fn(async () => ({ authorizationStatus: 1, ios: {}, android: {} })),
  createChannel: resolveWithNothing(),
  displayNotification: resolveWithNothing(),
  createTriggerNotification: resolveWithNothing(),
  cancelNotification: resolveWithNothing(),
  cancelAllNotificationsWithIds: resolveWithNothing(),
  stopForegroundService: resolveWithNothing(),
};
NativeModules.NotifeeApiModule = nativeNotifee;

/** Emits the events of the Bluetooth, widget and key modules under their native names. */
export const nativeEvents = new EventEmitter();

function addListener(eventName: string, listener: (event: object) => void) {
  nativeEvents.on(eventName, listener);
  return { remove: () => nativeEvents.off(eventName, listener) };
}

const BLE_EVENT_NAMES = [
  'onDidUpdateState',
  'onDiscoverPeripheral',
  'onDisconnectPeripheral',
  'onDidUpdateValueForCharacteristic',
];

export const nativeBle = {
  state: 'on',
  characteristics: [] as { service: string; characteristic: string }[],
  start: callBackWithSuccess(),
  scan: callBackWithSuccess(),
  stopScan: callBackWithSuccess(),
  connect: callBackWithSuccess(),
  disconnect: callBackWithSuccess(),
  startNotification: callBackWithSuccess(),
  retrieveServices: (id: string, _serviceUuids: string[], callback: Callback) =>
    callback(undefined, { id, characteristics: nativeBle.characteristics }),
  checkState(callback: (state: string) => void) {
    nativeEvents.emit('onDidUpdateState', { state: nativeBle.state });
    callback(nativeBle.state);
  },
  ...Object.fromEntries(BLE_EVENT_NAMES.map((name) => [name, addListener.bind(null, name)])),
};
NativeModules.BleManager = nativeBle;

export const nativeWidgets = {
  layoutSource: '',
  areActivitiesEnabled: true,
  activities: new Set<NativeActivity>(),
};

class NativeActivity {
  constructor(
    public propsJson: string,
    public staleTimeMs: number,
  ) {}

  update = async (propsJson: string, staleTimeMs: number) => void Object.assign(this, { propsJson, staleTimeMs });
  end = async () => void nativeWidgets.activities.delete(this);
}

class LiveActivityFactory {
  constructor(_name: string, layoutSource: string) {
    nativeWidgets.layoutSource = layoutSource;
  }

  getInstances() {
    return [...nativeWidgets.activities];
  }

  start(propsJson: string, _url: string | undefined, staleTimeMs: number) {
    if (!nativeWidgets.areActivitiesEnabled) {
      throw Object.assign(new Error('Live Activities are not supported'), {
        code: 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED',
      });
    }
    const activity = new NativeActivity(propsJson, staleTimeMs);
    nativeWidgets.activities.add(activity);
    return activity;
  }
}

export const nativeKeys = { addListener, startListening: jest.fn(), stopListening: jest.fn() };

const mockExpoModules: Record<string, object> = {
  ExpoWidgets: { addListener, LiveActivityFactory },
  ExpoKeyEvent: nativeKeys,
};

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return { ...expo, requireNativeModule: (name: string) => mockExpoModules[name] ?? expo.requireNativeModule(name) };
});
