import type { Comments } from "@rollaway/contracts";
import { NO_COMMENTS } from "../../lib/feedback";
import { unique } from "../../lib/lists";
import { findRow, type TablesDraft } from "../tables";
import type { Effects } from "./effect";

function edit(draft: TablesDraft, id: string, change: (comments: Comments) => Partial<Comments>): void {
  const comments = findRow(draft.tables, "feedback", id)?.comments;
  if (comments) draft.patch("feedback", id, { comments: { ...comments, ...change(comments) } });
}

function without<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export const feedbackEffects: Effects = {
  createFeedback(draft, { body: { videoId } }, { id, memberId: coachId }) {
    const unsent = { state: "draft", isSending: false, sentAt: null } as const;
    draft.put("feedback", { id, videoId, coachId, ...unsent, athleteIds: [], seenBy: [], comments: NO_COMMENTS });
  },
  discardFeedback: (draft, { params }) => draft.remove("feedback", params.id),
  addDrawing: (draft, { params, body }, { id }) =>
    edit(draft, params.id, ({ drawings }) => ({ drawings: [...without(drawings, id), { ...body, id }] })),
  deleteDrawing: (draft, { params }) =>
    edit(draft, params.id, ({ drawings }) => ({ drawings: without(drawings, params.drawingId) })),
  addVoiceNote: (draft, { params, body }, { id }) =>
    edit(draft, params.id, ({ voiceNotes }) => ({
      voiceNotes: [...without(voiceNotes, id), { ...body, id, hasAudio: false }],
    })),
  deleteVoiceNote: (draft, { params }) =>
    edit(draft, params.id, ({ voiceNotes }) => ({ voiceNotes: without(voiceNotes, params.noteId) })),
  // Only the server knows when the clip and all the audio have arrived, so only it says "sent".
  sendFeedback: (draft, { params, body: { athleteIds } }) =>
    draft.patch("feedback", params.id, { isSending: true, athleteIds }),
  withdrawFeedback: (draft, { params }) => draft.patch("feedback", params.id, { isSending: false }),
  markFeedbackSeen(draft, { params }, { memberId }) {
    const seenBy = findRow(draft.tables, "feedback", params.id)?.seenBy ?? [];
    draft.patch("feedback", params.id, { seenBy: unique([...seenBy, memberId]) });
  },
};
