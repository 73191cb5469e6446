export function NoticeTaps(): null {
  return null;
}
