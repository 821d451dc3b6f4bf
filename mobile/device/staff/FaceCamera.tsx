import { CameraView } from 'expo-camera';
import { useRef } from 'react';

import type { FaceCameraProps } from '@/services/staff';

import { downsizePhoto } from './downsizePhoto';

export function FaceCamera({ onReady, onError, style }: FaceCameraProps) {
  const cameraRef = useRef<CameraView>(null);

  async function takePhoto(): Promise<Uint8Array> {
    if (!cameraRef.current) throw new Error('takePhoto was called after the camera view was unmounted');
    const { uri } = await cameraRef.current.takePictureAsync();
    return downsizePhoto(uri);
  }

  // `mute` keeps the capture session away from the call's microphone.
  return (
    <CameraView
      ref={cameraRef}
      mode="picture"
      facing="front"
      mute
      onMountError={(event) => onError(new Error(event.message))}
      onCameraReady={() => onReady({ takePhoto })}
      style={style}
    />
  );
}
