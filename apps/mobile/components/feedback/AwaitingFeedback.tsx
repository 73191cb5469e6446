export function AwaitingFeedback(): null {
  return null;
}
