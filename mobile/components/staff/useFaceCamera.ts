import { useState } from 'react';

import { useRuntime } from '@/runtime/RuntimeContext';
import type { PhotoCamera } from '@/services/staff';
import { encodeJpegUri } from '@/staff/customerPhotos';

/** The state of taking one face photo. Spread `cameraProps` on `services.FaceCamera`. */
export function useFaceCamera() {
  const { logError } = useRuntime().services;
  const [camera, setCamera] = useState<PhotoCamera | null>(null);
  const [isTaking, setIsTaking] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [photo, setPhoto] = useState<{ jpeg: Uint8Array; uri: string } | null>(null);

  function reportFailure(error: unknown): void {
    logError('taking a face photo', error);
    setCamera(null);
    setHasFailed(true);
  }

  function takePhoto(): void {
    if (!camera) return;
    setIsTaking(true);
    void camera
      .takePhoto()
      .then((jpeg) => setPhoto({ jpeg, uri: encodeJpegUri(jpeg) }), reportFailure)
      .finally(() => setIsTaking(false));
  }

  function restartCamera(): void {
    setPhoto(null);
    setHasFailed(false);
  }

  const cameraProps = { onReady: setCamera, onError: reportFailure };
  return { isReady: camera !== null, isTaking, hasFailed, photo, takePhoto, restartCamera, cameraProps };
}
