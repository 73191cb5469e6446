export function Messages(): null {
  return null;
}
