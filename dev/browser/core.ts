import * as libopus from 'libopus-wasm';

import { systemClock } from '@/lib/systemClock';
import { adaptWebSocket } from '@/lib/webSocket';
import type { AudioRoute } from '@/services/audio';
import type { KeyValueStorage, Language } from '@/services/system';

import { FakeNetwork } from '../fakes/FakeNetwork';
import { createFakeQrScanner } from '../fakes/qrScanner';
import { FakeAppState, FakeHaptics, FakeLinks, FakePermissions, FakeSpeech } from '../fakes/system';
import { MARKER_FREQUENCIES_HZ } from '../fakes/testVoice';
import { createWasmCodec } from '../fakes/wasmCodec';
import { BrowserAudioDevice } from './BrowserAudioDevice';
import type { BrowserCore, PanelItem } from './feature';
import { setFontScale } from './fontScale';
import type { BrowserSetup } from './setup';

const EARPHONES_ROUTE: AudioRoute = { kind: 'earphones', name: 'Earphones' };

/** Session storage makes each tab a phone of its own that survives a reload. */
function createTabStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async (key) => sessionStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => sessionStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => sessionStorage.removeItem(keyPrefix + key),
  };
}

class BrowserSpeech extends FakeSpeech {
  override speakText = (text: string, language: Language) =>
    new Promise<void>((resolve) => {
      this.utterances.push({ text, language });
      const finish = () => resolve();
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(text), { lang: language, onend: finish, onerror: finish }),
      );
    });

  override stopSpeech = () => speechSynthesis.cancel();
}

export async function createBrowserCore(setup: BrowserSetup) {
  const audio = new BrowserAudioDevice();
  audio.setRoute(setup.route);
  audio.setMicrophoneSource(setup.microphone);
  const permissions = new FakePermissions();
  Object.assign(permissions.statuses, setup.permissions);
  const links = new FakeLinks();
  links.initialUrl = setup.initialUrl;
  const { QrScanner, showQrCode } = createFakeQrScanner();

  const services = {
    platform: setup.platform,
    clock: systemClock,
    audio,
    codec: await createWasmCodec(libopus),
    network: new FakeNetwork({
      apiUrl: setup.apiUrl,
      fetch: (request) => fetch(request),
      openSocket: (url, listener) => adaptWebSocket(new WebSocket(url), listener),
    }),
    storage: createTabStorage('storage.'),
    secureStorage: createTabStorage('secureStorage.'),
    permissions,
    appState: new FakeAppState(),
    haptics: new FakeHaptics(),
    speech: setup.hasSound ? new BrowserSpeech(systemClock) : new FakeSpeech(systemClock),
    links,
    QrScanner,
    getPreferredLanguageTags: () => [...navigator.languages],
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    logError: (context, error) => console.error(context, error),
  } satisfies BrowserCore;

  const panelItems: PanelItem[] = [
    {
      kind: 'checkbox',
      label: 'Earphones',
      isChecked: setup.route.kind === 'earphones',
      onChange: (isChecked) => audio.setRoute(isChecked ? EARPHONES_ROUTE : { kind: 'speaker' }),
    },
    {
      kind: 'checkbox',
      label: 'Signal',
      isChecked: true,
      onChange: (isChecked) => services.network.setSignal(isChecked),
    },
    {
      kind: 'checkbox',
      label: 'Locked',
      isChecked: false,
      onChange: (isChecked) => services.appState.setForeground(!isChecked),
    },
    {
      kind: 'checkbox',
      label: 'Test voice as microphone',
      isChecked: false,
      onChange: (isChecked) => audio.setMicrophoneSource(isChecked ? MARKER_FREQUENCIES_HZ[0] : 'computer'),
    },
    {
      kind: 'checkbox',
      label: 'Refuse permission prompts',
      isChecked: false,
      onChange: (isChecked) => (permissions.promptAnswer = isChecked ? 'blocked' : 'granted'),
    },
    {
      kind: 'checkbox',
      label: 'Large text',
      isChecked: false,
      onChange: (isChecked) => setFontScale(isChecked ? 2 : 1),
    },
    { kind: 'button', label: 'Show a QR code…', onPress: () => showQrCode(prompt('Text of the QR code') ?? '') },
    { kind: 'button', label: 'Open a link…', onPress: () => links.receiveUrl(prompt('Invite link') ?? '') },
    { kind: 'output', label: 'Shared', getText: () => services.links.sharedTexts.at(-1) ?? '' },
  ];

  return { services, controls: { showQrCode, setFontScale }, panelItems };
}
