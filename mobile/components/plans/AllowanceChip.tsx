export function AllowanceChip() {
  return null;
}
