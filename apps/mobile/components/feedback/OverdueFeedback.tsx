export function OverdueFeedback(): null {
  return null;
}
