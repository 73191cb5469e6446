import type { Comments, Feedback } from "@rollaway/contracts";

export const NO_COMMENTS: Comments = { drawings: [], voiceNotes: [] };

/** When each drawing and voice note comes, in no order. */
export function momentsOf({ drawings, voiceNotes }: Comments): number[] {
  return [...drawings, ...voiceNotes].map((comment) => comment.tMs);
}

/** A draft with something in it, which its coach has yet to send. */
export function isUnderWay({ comments, isSending }: Feedback): boolean {
  return !isSending && momentsOf(comments ?? NO_COMMENTS).length > 0;
}
