import { ApiError, fieldError } from "@rollaway/contracts";
import { and, eq, isNull, notExists } from "drizzle-orm";
import { isAnyId } from "../db/client";
import { drawings, feedback, feedbackRecipients, feedbackViews, voiceNotes } from "../db/schema/feedback";
import { videos } from "../db/schema/videos";
import type { AcademyWrite, Write } from "../lib/context";
import { saveFeedback } from "./feedback.service";
import { getFeedbackSummary, getOpenDraft } from "./feedback-read.service";
import { notifyFamilies, withdrawNotices } from "./notice.service";
import { getVideo } from "./video-read.service";
import { recordDeletions } from "./write.service";

/** Sends each waiting feedback on the clip that a family could now play in full. */
export async function publishWaitingFeedback(write: AcademyWrite, videoId: string): Promise<void> {
  const { db } = write;
  const silentNotes = db
    .select()
    .from(voiceNotes)
    .where(and(eq(voiceNotes.feedbackId, feedback.id), isNull(voiceNotes.storageKey)));
  const due = await db
    .select({ id: feedback.id })
    .from(feedback)
    .innerJoin(videos, eq(videos.id, feedback.videoId))
    .where(and(eq(videos.id, videoId), eq(videos.status, "ready"), feedback.isSending, notExists(silentNotes)));
  for (const { id } of due) {
    await saveFeedback(write, [id], { state: "sent", isSending: false, sentAt: write.now });
    const recipients = await db.select().from(feedbackRecipients).where(eq(feedbackRecipients.feedbackId, id));
    const athleteIds = recipients.map((recipient) => recipient.athleteId);
    await notifyFamilies(write, { kind: "feedback", subjectId: id, athleteIds });
  }
}

async function requireComments({ db }: Write, id: string, voiceNoteIds: string[]): Promise<void> {
  const notes = await db.select({ id: voiceNotes.id }).from(voiceNotes).where(eq(voiceNotes.feedbackId, id));
  if (!voiceNoteIds.every((noteId) => notes.some((note) => note.id === noteId)))
    throw new ApiError("conflict", "A voice note is missing from this feedback. Check it, then send it again.");
  if (notes.length === 0 && (await db.$count(drawings, eq(drawings.feedbackId, id))) === 0)
    throw new ApiError("conflict", "Add a drawing or a voice note before you send feedback.");
}

export async function sendFeedback(
  write: Write,
  id: string,
  { athleteIds, voiceNoteIds }: { athleteIds: string[]; voiceNoteIds: string[] },
): Promise<void> {
  const { videoId } = await getOpenDraft(write, id);
  const { tags } = await getVideo(write, videoId);
  if (!athleteIds.every((athleteId) => tags.some((tag) => tag.athleteId === athleteId)))
    throw fieldError("conflict", "athleteIds", "Feedback can go only to athletes who are tagged in the clip.");
  await requireComments(write, id, voiceNoteIds);
  await write.db.insert(feedbackRecipients).values(athleteIds.map((athleteId) => ({ feedbackId: id, athleteId })));
  await saveFeedback(write, [id], { isSending: true });
  await publishWaitingFeedback(write, videoId);
}

/**
 * Takes feedback away from these athletes' families, or from all. With nobody left, it is its coach's draft again.
 * Devices apply removals first, so whoever may still see it gets it straight back.
 */
export async function recallFeedback(write: AcademyWrite, ids: string[], athleteIds?: string[]): Promise<void> {
  const { db } = write;
  const { feedbackId, athleteId } = feedbackRecipients;
  const dropped = await db
    .delete(feedbackRecipients)
    .where(and(isAnyId(feedbackId, ids), athleteIds && isAnyId(athleteId, athleteIds)))
    .returning({ key: feedbackId, athleteId });
  const sent = await db
    .select({ id: feedback.id })
    .from(feedback)
    .where(and(isAnyId(feedback.id, ids), eq(feedback.state, "sent")));
  const sentIds = new Set(sent.map((row) => row.id));
  await recordDeletions(
    write,
    dropped.filter((row) => sentIds.has(row.key)).map((row) => ({ collection: "feedback", ...row })),
  );
  await withdrawNotices(write, ids, athleteIds);
  await saveFeedback(write, ids);
  const drafts = await db
    .update(feedback)
    .set({ state: "draft", isSending: false, sentAt: null })
    .where(
      and(
        isAnyId(feedback.id, ids),
        notExists(db.select().from(feedbackRecipients).where(eq(feedbackId, feedback.id))),
      ),
    )
    .returning({ id: feedback.id });
  const draftIds = drafts.map((row) => row.id);
  await db.delete(feedbackViews).where(isAnyId(feedbackViews.feedbackId, draftIds));
}

export async function withdrawFeedback(write: Write, id: string): Promise<void> {
  const { coachId } = await getFeedbackSummary(write, id);
  if (coachId !== write.actor.id && write.actor.role !== "admin") throw new ApiError("refused");
  await recallFeedback(write, [id]);
}

export async function markFeedbackSeen(write: Write, id: string): Promise<void> {
  await getFeedbackSummary(write, id);
  await write.db.insert(feedbackViews).values({ feedbackId: id, memberId: write.actor.id }).onConflictDoNothing();
  await saveFeedback(write, [id]);
}
