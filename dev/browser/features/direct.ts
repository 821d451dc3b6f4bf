import type { DirectServices } from '@/services/direct';

import { FakePeerTransport, type RadioFrame } from '../../fakes/FakePeerTransport';
import type { BrowserCore, BrowserFeature } from '../feature';

/** Every tab of one browser profile is a phone within radio range. */
export const RADIO_CHANNEL_NAME = 'yamabiko-radio';

export function createBrowserDirect(core: BrowserCore) {
  const peerTransport = new FakePeerTransport(core);
  const channel = new BroadcastChannel(RADIO_CHANNEL_NAME);
  let isInRange = true;

  peerTransport.attachPort({
    sendFrame(frame) {
      if (isInRange) channel.postMessage(frame);
    },
    subscribeToFrames(listener) {
      channel.onmessage = ({ data }: MessageEvent<RadioFrame>) => {
        if (isInRange) listener(data);
      };
      return () => channel.close();
    },
  });

  function setInRange(value: boolean): void {
    isInRange = value;
  }

  return {
    services: { peerTransport },
    controls: { peerTransport, setInRange },
    panelItems: [{ kind: 'checkbox', label: 'In range of the other tabs', isChecked: true, onChange: setInRange }],
  } satisfies BrowserFeature<DirectServices>;
}
