export function RoomSizeHint(_props: { maxMembers: number }) {
  return null;
}
