import type { BluetoothState, PocketServices } from '@/services/pocket';

import { createFakePocketServices } from '../../fakes/pocket';
import type { BrowserCore, BrowserFeature } from '../feature';

const BUTTON_IDS = ['pryme', 'itag', 'aina'] as const;

export function createBrowserPocket(core: BrowserCore) {
  const services = createFakePocketServices(core);
  const { bluetooth, liveStatus, mediaKeys, reopenNotice, sendKeyEvent } = services;

  // The computer's keyboard stands in for a keyboard-style remote.
  window.addEventListener('keydown', ({ code, repeat }) => sendKeyEvent({ code, type: repeat ? 'repeat' : 'press' }));
  window.addEventListener('keyup', ({ code }) => sendKeyEvent({ code, type: 'release' }));

  return {
    services,
    controls: { bluetooth, liveStatus, mediaKeys, reopenNotice },
    panelItems: [
      {
        kind: 'output',
        label: 'Lock screen',
        getText: () => (liveStatus.content ? `${liveStatus.content.title} · ${liveStatus.content.detail}` : 'No call'),
      },
      {
        kind: 'select',
        label: 'Bluetooth',
        options: ['on', 'off', 'denied', 'unsupported'],
        onChange: (state) => bluetooth.setState(state as BluetoothState),
      },
      {
        kind: 'checkbox',
        label: 'Smart button in range',
        isChecked: true,
        onChange: (isInRange) => bluetooth.setInRange(isInRange),
      },
      {
        kind: 'button',
        label: 'Press smart button',
        onPress: () => BUTTON_IDS.forEach((id) => bluetooth.pressButton(id)),
        onRelease: () => BUTTON_IDS.forEach((id) => bluetooth.releaseButton(id)),
      },
      { kind: 'button', label: 'Press play/pause key', onPress: () => mediaKeys.pressKey('MediaPlayPause') },
    ],
  } satisfies BrowserFeature<PocketServices>;
}
