export function DeleteMyDataRow() {
  return null;
}
