// The native halves of react-native-audio-api and react-native-incall-manager. Their JavaScript runs unchanged.
import { DeviceEventEmitter, NativeModules } from 'react-native';
import type { AudioDeviceInfo } from 'react-native-audio-api';

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => ({}),
}));

const listeners = new Map<string, { eventName: string; callback: (event: object) => void }>();
let lastListenerId = 0;
const audioParam = { setValueAtTime: jest.fn(), checkCurveExclusion: () => ({ status: 'success' }) };

function createBuffer(samples: Float32Array, sampleRate: number) {
  return { length: samples.length, numberOfChannels: 1, sampleRate, getChannelData: () => samples };
}

export const nativeAudio = {
  outputs: [{ id: 'Speaker', name: 'Speaker', category: 'Speaker' }] as AudioDeviceInfo[],
  /** Android's route after `InCallManager.start`. */
  selectedDevice: 'SPEAKER_PHONE',
  isSessionRefused: false,
  isSessionActive: false,
  openRecorderCount: 0,
  openContextCount: 0,
  enqueuedBlocks: [] as Float32Array[],

  emitEvent(eventName: string, event: object = {}) {
    for (const listener of [...listeners.values()]) if (listener.eventName === eventName) listener.callback(event);
  },

  emitCapture(samples: Float32Array, sampleRate: number) {
    this.emitEvent('audioReady', { buffer: createBuffer(samples, sampleRate), numFrames: samples.length, when: 0 });
  },

  emitSelectedDevice(selectedAudioDevice: string, bluetoothDeviceClass = 0) {
    const availableAudioDeviceList = JSON.stringify(['SPEAKER_PHONE', 'EARPIECE', selectedAudioDevice]);
    DeviceEventEmitter.emit('onAudioDeviceChanged', {
      availableAudioDeviceList,
      selectedAudioDevice,
      bluetoothDeviceClass,
    });
  },

  reset() {
    listeners.clear();
    DeviceEventEmitter.removeAllListeners('onAudioDeviceChanged');
    DeviceEventEmitter.removeAllListeners('onAudioFocusChange');
    DeviceEventEmitter.removeAllListeners('onAudioModeChanged');
    Object.assign(this, initialState, { enqueuedBlocks: [] });
  },
};

const initialState = { ...nativeAudio };

Object.assign(globalThis, {
  AudioEventEmitter: {
    addAudioEventListener(eventName: string, callback: (event: object) => void) {
      listeners.set(String(++lastListenerId), { eventName, callback });
      return String(lastListenerId);
    },
    removeAudioEventListener: (_eventName: string, listenerId: string) => listeners.delete(listenerId),
  },

  createAudioBuffer: (_channelCount: number, length: number, sampleRate: number) =>
    createBuffer(new Float32Array(length), sampleRate),

  createAudioRecorder: () => ({
    setOnAudioReady: () => ({ status: 'success' }),
    setOnError: jest.fn(),
    clearOnAudioReady: jest.fn(),
    clearOnError: jest.fn(),
    async start() {
      nativeAudio.openRecorderCount += 1;
      return { status: 'success' };
    },
    async stop() {
      nativeAudio.openRecorderCount -= 1;
      return { status: 'success', paths: [], size: 0, duration: 0 };
    },
  }),

  createAudioContext(sampleRate: number) {
    let nextBufferId = 0;
    nativeAudio.openContextCount += 1;
    return {
      sampleRate,
      destination: {},
      resume: async () => undefined,
      close: async () => void (nativeAudio.openContextCount -= 1),
      createBufferQueueSource: () => ({
        detune: audioParam,
        playbackRate: audioParam,
        connect: jest.fn(),
        start: jest.fn(),
        enqueueBuffer(buffer: ReturnType<typeof createBuffer>) {
          nativeAudio.enqueuedBlocks.push(buffer.getChannelData().slice());
          return String(nextBufferId++);
        },
      }),
    };
  },
});

NativeModules.AudioAPIModule = {
  install: jest.fn(),
  observeAudioInterruptions: jest.fn(),
  setAudioSessionOptions: jest.fn(),
  async setAudioSessionActivity(isActive: boolean) {
    if (isActive && nativeAudio.isSessionRefused) throw new Error('Failed to set audio session active state');
    nativeAudio.isSessionActive = isActive;
  },
  getDevicesInfo: async () => ({
    availableInputs: [],
    currentInputs: [],
    availableOutputs: nativeAudio.outputs,
    currentOutputs: nativeAudio.outputs,
  }),
  showNotification: jest.fn(async () => ({ success: true })),
  hideNotification: jest.fn(async () => ({ success: true })),
};

NativeModules.InCallManager = {
  start: jest.fn(() => void Promise.resolve().then(() => nativeAudio.emitSelectedDevice(nativeAudio.selectedDevice))),
  stop: jest.fn(),
  setKeepScreenOn: jest.fn(),
  async requestAudioFocusJS() {
    if (nativeAudio.isSessionRefused) return 'AUDIOFOCUS_REQUEST_FAILED';
    nativeAudio.isSessionActive = true;
    return 'AUDIOFOCUS_REQUEST_GRANTED';
  },
  abandonAudioFocusJS: async () => void (nativeAudio.isSessionActive = false),
};
