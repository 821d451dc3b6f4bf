export function ResortSettingsRows() {
  return null;
}
