import { useEffect } from 'react';

import { createEmitter } from '@/lib/emitter';
import type { QrScannerProps } from '@/services/system';

/** A scanner with no preview; `showQrCode` puts a code in its view. */
export function createFakeQrScanner() {
  const emitter = createEmitter<[string]>();
  function QrScanner({ onScan }: QrScannerProps) {
    useEffect(() => emitter.subscribe(onScan), [onScan]);
    return null;
  }
  return { QrScanner, showQrCode: emitter.emit };
}
