import { base64 } from '@scure/base';
import { useEffect } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { createSocketNotifier } from '@/lib/socketNotifier';
import type { FaceCameraProps, StaffServices } from '@/services/staff';

import type { BrowserCore, BrowserFeature } from '../feature';
import { drawPortrait } from '../staff/drawPortrait';

export function createBrowserStaff(core: BrowserCore) {
  const portraitUri = drawPortrait(Math.random() * 360);
  const faults = { isCaptureFailing: false };

  async function takePhoto(): Promise<Uint8Array> {
    if (faults.isCaptureFailing) throw new Error('faults.isCaptureFailing is set');
    return base64.decode(portraitUri.split(',')[1]);
  }

  function FaceCamera({ onReady, style }: FaceCameraProps) {
    useEffect(() => onReady({ takePhoto }), [onReady]);
    return (
      <View aria-hidden style={style}>
        <Image source={{ uri: portraitUri }} style={StyleSheet.absoluteFill} />
      </View>
    );
  }

  return {
    services: { notifier: createSocketNotifier(core), FaceCamera },
    controls: { faults, drawPortrait },
    panelItems: [
      {
        kind: 'checkbox',
        label: 'Face photo fails',
        isChecked: false,
        onChange: (isChecked) => (faults.isCaptureFailing = isChecked),
      },
    ],
  } satisfies BrowserFeature<StaffServices>;
}
