export function PowderCard() {
  return null;
}
