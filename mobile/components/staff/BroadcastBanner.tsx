export function BroadcastBanner() {
  return null;
}
