export function OutOfMinutesPrompt() {
  return null;
}
