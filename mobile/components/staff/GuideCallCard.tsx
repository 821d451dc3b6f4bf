export function GuideCallCard() {
  return null;
}
