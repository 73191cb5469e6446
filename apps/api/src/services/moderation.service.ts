import { ApiError, type ConcernOutcome, type NewConcern } from "@rollaway/contracts";
import { and, eq, isNull } from "drizzle-orm";
import { concerns } from "../db/schema/concerns";
import type { Write } from "../lib/context";
import { found } from "../lib/found";
import { enqueue } from "../lib/job-queue";
import { removeMessage } from "./message.service";
import { getMessage } from "./message-read.service";
import { concernMailJob } from "./moderation-mail.service";
import { visibleConcern } from "./moderation-read.service";
import { deleteVideos } from "./video.service";
import { getVideo } from "./video-read.service";

/** Only what the reporter can see has an author here. */
async function authorOf(write: Write, { subject, subjectId }: NewConcern): Promise<string> {
  if (subject === "message") return (await getMessage(write, subjectId)).senderId;
  return (await getVideo(write, subjectId)).uploaderId;
}

export async function raiseConcern(write: Write, concern: NewConcern): Promise<void> {
  const { db, actor, stamp, now } = write;
  const authorId = await authorOf(write, concern);
  if (authorId === actor.id) throw new ApiError("bad_input", `You can't report your own ${concern.subject}.`);
  const raised = await db
    .insert(concerns)
    .values({ ...stamp, ...concern, authorId, reporterId: actor.id, createdAt: now })
    .onConflictDoNothing()
    .returning({ concernId: concerns.id });
  await enqueue(db, concernMailJob, raised);
}

/** Settles every open report of the same thing. */
export async function settleConcern(write: Write, id: string, outcome: ConcernOutcome): Promise<void> {
  const { db, actor, stamp } = write;
  const visible = visibleConcern(actor);
  const concern = found(
    await db
      .select()
      .from(concerns)
      .where(and(visible, eq(concerns.id, id))),
    "report",
  );
  if (concern.outcome === outcome) return;
  if (concern.outcome)
    throw new ApiError("conflict", `An admin has already ${concern.outcome} this ${concern.subject}.`);
  await db
    .update(concerns)
    .set({ ...stamp, outcome })
    .where(
      and(
        visible,
        eq(concerns.subject, concern.subject),
        eq(concerns.subjectId, concern.subjectId),
        isNull(concerns.outcome),
      ),
    );
  if (outcome === "kept") return;
  if (concern.subject === "message") await removeMessage(write, concern.subjectId);
  else await deleteVideos(write, [concern.subjectId]);
}
