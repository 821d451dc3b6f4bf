export function RecordingNotices() {
  return null;
}
