export function ExternalButtonRow() {
  return null;
}
