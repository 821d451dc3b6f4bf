export function ResortsScreen() {
  return null;
}
