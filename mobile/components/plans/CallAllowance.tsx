export function CallAllowance() {
  return null;
}
