export function InfoCallAction() {
  return null;
}
