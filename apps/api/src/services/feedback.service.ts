import { randomUUID } from "node:crypto";
import { ApiError, MAX_DRAWINGS, type NewDrawing } from "@rollaway/contracts";
import { and, eq } from "drizzle-orm";
import { isAnyId } from "../db/client";
import { drawings, feedback } from "../db/schema/feedback";
import type { AcademyWrite, Write } from "../lib/context";
import { getOpenDraft } from "./feedback-read.service";
import { getVideo } from "./video-read.service";

/** Changes feedback's own columns, and sends it to devices again with all that belongs to it. */
export async function saveFeedback(
  { db, stamp }: AcademyWrite,
  ids: readonly string[],
  columns: Partial<typeof feedback.$inferInsert> = {},
): Promise<void> {
  await db
    .update(feedback)
    .set({ ...stamp, ...columns })
    .where(and(eq(feedback.academyId, stamp.academyId), isAnyId(feedback.id, ids)));
}

export async function createFeedback(
  write: Write,
  { id = randomUUID(), videoId }: { id?: string; videoId: string },
): Promise<string> {
  await getVideo(write, videoId);
  await write.db.insert(feedback).values({ ...write.stamp, id, videoId, coachId: write.actor.id });
  return id;
}

export async function addDrawing(write: Write, feedbackId: string, drawing: NewDrawing): Promise<string> {
  const { id = randomUUID() } = drawing;
  await getOpenDraft(write, feedbackId);
  if ((await write.db.$count(drawings, eq(drawings.feedbackId, feedbackId))) >= MAX_DRAWINGS)
    throw new ApiError("conflict", `Feedback can have at most ${MAX_DRAWINGS} drawings.`);
  await write.db.insert(drawings).values({ ...drawing, id, feedbackId, order: write.stamp.version });
  await saveFeedback(write, [feedbackId]);
  return id;
}

export async function deleteDrawing(write: Write, feedbackId: string, id: string): Promise<void> {
  await getOpenDraft(write, feedbackId);
  await write.db.delete(drawings).where(and(eq(drawings.feedbackId, feedbackId), eq(drawings.id, id)));
  await saveFeedback(write, [feedbackId]);
}
