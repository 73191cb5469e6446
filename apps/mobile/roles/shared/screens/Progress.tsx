export function Progress(): null {
  return null;
}
