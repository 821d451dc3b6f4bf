export function StaffSettingsRow() {
  return null;
}
