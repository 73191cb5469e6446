export function UnreadMessages(): null {
  return null;
}
