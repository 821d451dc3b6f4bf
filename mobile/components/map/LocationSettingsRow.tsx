export function LocationSettingsRow() {
  return null;
}
