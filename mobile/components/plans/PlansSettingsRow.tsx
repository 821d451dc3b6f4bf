export function PlansSettingsRow() {
  return null;
}
