export function RecentFeedback(): null {
  return null;
}
