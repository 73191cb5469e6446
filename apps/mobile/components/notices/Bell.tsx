export function Bell(): null {
  return null;
}
