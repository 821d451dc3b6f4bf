import type { CameraServices } from '@/services/camera';

export function createDeviceCameraServices(): CameraServices {
  return {};
}
