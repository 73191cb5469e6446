import { and, eq, type SQL } from "drizzle-orm";
import { isAnyId } from "../db/client";
import { feedback, voiceNotes } from "../db/schema/feedback";
import type { AcademyWrite, Write } from "../lib/context";
import { saveFeedback } from "./feedback.service";
import { getOpenDraft } from "./feedback-read.service";
import { recallFeedback } from "./feedback-send.service";
import { removeMedia } from "./media.service";
import { recordDeletions } from "./write.service";

async function feedbackIds({ db, stamp }: AcademyWrite, where: SQL | undefined): Promise<string[]> {
  const rows = await db
    .select({ id: feedback.id })
    .from(feedback)
    .where(and(eq(feedback.academyId, stamp.academyId), where));
  return rows.map((row) => row.id);
}

/** Deletes the voice notes, or one of them, of the feedback that `where` picks, with their audio. It checks no access. */
export async function deleteVoiceNotes(write: AcademyWrite, where: SQL | undefined, noteId?: string): Promise<void> {
  const ids = await feedbackIds(write, where);
  const gone = await write.db
    .delete(voiceNotes)
    .where(and(isAnyId(voiceNotes.feedbackId, ids), noteId ? eq(voiceNotes.id, noteId) : undefined))
    .returning({ key: voiceNotes.storageKey });
  await removeMedia(
    write.db,
    gone.flatMap(({ key }) => key ?? []),
  );
  await saveFeedback(write, ids);
}

/** Deletes the feedback that `where` picks, with its audio and notices, from devices too. It checks no access. */
export async function deleteFeedback(write: AcademyWrite, where: SQL | undefined): Promise<void> {
  const ids = await feedbackIds(write, where);
  if (ids.length === 0) return;
  const isPicked = isAnyId(feedback.id, ids);
  await deleteVoiceNotes(write, isPicked);
  await recallFeedback(write, ids);
  const drafts = await write.db
    .delete(feedback)
    .where(isPicked)
    .returning({ key: feedback.id, memberId: feedback.coachId });
  await recordDeletions(
    write,
    drafts.map((draft) => ({ collection: "feedback", ...draft })),
  );
}

export function deleteFeedbackOnClips(write: AcademyWrite, videoIds: readonly string[]): Promise<void> {
  return deleteFeedback(write, isAnyId(feedback.videoId, videoIds));
}

/** An athlete who is no longer tagged in a clip loses its feedback too. */
export async function recallFromUntagged(write: AcademyWrite, videoId: string, athleteIds: string[]): Promise<void> {
  if (athleteIds.length > 0)
    await recallFeedback(write, await feedbackIds(write, eq(feedback.videoId, videoId)), athleteIds);
}

export async function discardFeedback(write: Write, id: string): Promise<void> {
  await getOpenDraft(write, id);
  await deleteFeedback(write, eq(feedback.id, id));
}

export async function deleteVoiceNote(write: Write, feedbackId: string, noteId: string): Promise<void> {
  await getOpenDraft(write, feedbackId);
  await deleteVoiceNotes(write, eq(feedback.id, feedbackId), noteId);
}
