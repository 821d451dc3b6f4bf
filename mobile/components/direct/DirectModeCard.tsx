export function DirectModeCard() {
  return null;
}
