import { randomUUID } from "node:crypto";
import { ApiError, MAX_VOICE_NOTES, type NewVoiceNote } from "@rollaway/contracts";
import { and, eq } from "drizzle-orm";
import { feedback, voiceNotes } from "../db/schema/feedback";
import { videos } from "../db/schema/videos";
import type { Scope, Write } from "../lib/context";
import { found } from "../lib/found";
import { withScratch } from "../lib/scratch";
import { convertVoice } from "../lib/voice-conversion";
import { saveFeedback } from "./feedback.service";
import { getOpenDraft } from "./feedback-read.service";
import { publishWaitingFeedback } from "./feedback-send.service";
import { removeMedia } from "./media.service";
import { writeAcademy } from "./write.service";

export async function addVoiceNote(write: Write, feedbackId: string, note: NewVoiceNote): Promise<string> {
  const { id = randomUUID() } = note;
  await getOpenDraft(write, feedbackId);
  if ((await write.db.$count(voiceNotes, eq(voiceNotes.feedbackId, feedbackId))) >= MAX_VOICE_NOTES)
    throw new ApiError("conflict", `Feedback can have at most ${MAX_VOICE_NOTES} voice notes.`);
  await write.db.insert(voiceNotes).values({ ...note, id, feedbackId });
  await saveFeedback(write, [feedbackId]);
  return id;
}

async function getOwnNote(
  { db, actor }: Scope,
  feedbackId: string,
  noteId: string,
): Promise<{ audioKey: string | null; videoId: string; clipFolder: string }> {
  const rows = await db
    .select({ audioKey: voiceNotes.storageKey, videoId: videos.id, clipFolder: videos.storageKey })
    .from(voiceNotes)
    .innerJoin(feedback, eq(feedback.id, voiceNotes.feedbackId))
    .innerJoin(videos, eq(videos.id, feedback.videoId))
    .where(and(eq(voiceNotes.id, noteId), eq(feedback.id, feedbackId), eq(feedback.coachId, actor.id)));
  return found(rows, "voice note");
}

/** A note's audio is set once: a repeat succeeds and changes nothing. The last to arrive lets a waiting send go. */
export async function storeVoiceAudio(scope: Scope, feedbackId: string, noteId: string, audio: Buffer): Promise<void> {
  const { audioKey, videoId, clipFolder } = await getOwnNote(scope, feedbackId, noteId);
  if (audioKey) return;
  const storageKey = `${clipFolder}voice/${randomUUID()}.m4a`;
  await withScratch(scope.settings.MEDIA_DIR, async (folder) =>
    scope.media.putFile(storageKey, await convertVoice(audio, folder)),
  );
  await writeAcademy(scope, scope.actor.academyId, async (write) => {
    if ((await getOwnNote(write, feedbackId, noteId)).audioKey) return removeMedia(write.db, [storageKey]);
    await write.db.update(voiceNotes).set({ storageKey }).where(eq(voiceNotes.id, noteId));
    await saveFeedback(write, [feedbackId]);
    await publishWaitingFeedback(write, videoId);
  }).catch(async (error: unknown) => {
    const wasDeletedMeanwhile = error instanceof ApiError && error.code === "not_found";
    if (wasDeletedMeanwhile) await removeMedia(scope.db, [storageKey]);
    throw error;
  });
}
