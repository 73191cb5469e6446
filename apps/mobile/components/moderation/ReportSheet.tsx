export function ReportSheet(_props: { target: { videoId: string } | { messageId: string }; onClose(): void }): null {
  return null;
}
