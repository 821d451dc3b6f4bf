export function DirectResumeCard() {
  return null;
}
