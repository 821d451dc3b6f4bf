import { CameraView } from 'expo-camera';

import type { QrScannerProps } from '@/services/system';

export function QrScanner({ onScan, style }: QrScannerProps) {
  return (
    // `mute` keeps the camera session away from the microphone of a call in progress.
    <CameraView
      mute
      style={style}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
