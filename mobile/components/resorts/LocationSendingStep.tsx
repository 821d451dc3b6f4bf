export function LocationSendingStep(_props: { onDone: () => void }) {
  return null;
}
