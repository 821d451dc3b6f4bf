export function CameraSettingsRows() {
  return null;
}
