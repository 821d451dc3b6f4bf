export function MapCallAction() {
  return null;
}
