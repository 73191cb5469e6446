export function Videos(): null {
  return null;
}
