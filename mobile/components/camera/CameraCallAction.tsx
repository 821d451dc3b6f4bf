export function CameraCallAction() {
  return null;
}
