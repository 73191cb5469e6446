import { randomUUID } from "node:crypto";
import { FORMER_NAMES } from "@rollaway/contracts";
import { and, eq, inArray, or, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { isAnyId } from "../db/client";
import { tallies } from "../db/schema/attempts";
import { concerns } from "../db/schema/concerns";
import { feedback, feedbackRecipients } from "../db/schema/feedback";
import { skillStatuses, stateChanges } from "../db/schema/mastery";
import { members } from "../db/schema/members";
import { messages, threads } from "../db/schema/messages";
import { sessionAthletes, sessionBlocks, sessions } from "../db/schema/sessions";
import { videos, videoTags } from "../db/schema/videos";
import type { AcademyWrite } from "../lib/context";
import { markErased } from "./erased-id.service";
import { deleteFeedback } from "./feedback-removal.service";
import type { MemberRow } from "./member-read.service";
import { deleteVideos } from "./video.service";

/** The things that a table of links ties to this athlete and to no other. */
function theirsAlone(thingId: AnyPgColumn, athleteId: string): SQL {
  return sql`(
    select ${thingId} from ${thingId.table}
    where ${thingId} in (select ${thingId} from ${thingId.table} where athlete_id = ${athleteId})
    group by 1 having bool_and(athlete_id = ${athleteId}))`;
}

async function deleteClipsAndReports(write: AcademyWrite, athleteId: string): Promise<void> {
  const { db, stamp } = write;
  const clips = await db
    .select({ id: videos.id })
    .from(videos)
    .where(inArray(videos.id, theirsAlone(videoTags.videoId, athleteId)));
  const clipIds = clips.map((clip) => clip.id);
  const messageIds = db
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(threads, and(eq(threads.id, messages.threadId), eq(threads.athleteId, athleteId)));
  const isOfTheirs = or(isAnyId(concerns.subjectId, clipIds), inArray(concerns.subjectId, messageIds));
  await db.delete(concerns).where(and(eq(concerns.academyId, stamp.academyId), isOfTheirs));
  await deleteFeedback(write, inArray(feedback.id, theirsAlone(feedbackRecipients.feedbackId, athleteId)));
  await deleteVideos(write, clipIds);
}

/** The staff's notes on a one-to-one session are about the athlete too, and its title often names them. */
async function clearPrivateSessions({ db }: AcademyWrite, { id, displayName }: MemberRow): Promise<void> {
  const sessionIds = theirsAlone(sessionAthletes.sessionId, id);
  const namesThem = sql`strpos(lower(${sessions.title}), lower(split_part(${displayName}, ' ', 1))) > 0`;
  const title = sql`case when ${namesThem} then 'Private session' else ${sessions.title} end`;
  await db.update(sessions).set({ title, note: "" }).where(inArray(sessions.id, sessionIds));
  await db.update(sessionBlocks).set({ notes: "" }).where(inArray(sessionBlocks.sessionId, sessionIds));
}

async function moveTrainingToStranger({ db, stamp }: AcademyWrite, athleteId: string): Promise<void> {
  const id = randomUUID();
  await db
    .insert(members)
    .values({ ...stamp, id, role: "athlete", status: "removed", displayName: FORMER_NAMES.athlete });
  const attendedIds = db.select({ id: tallies.sessionId }).from(tallies).where(eq(tallies.athleteId, athleteId));
  await db
    .update(sessionAthletes)
    .set({ athleteId: id, coachNote: "" })
    .where(and(eq(sessionAthletes.athleteId, athleteId), inArray(sessionAthletes.sessionId, attendedIds)));
  // Attempts follow their tallies by foreign key.
  for (const table of [tallies, skillStatuses, stateChanges])
    await db.update(table).set({ athleteId: id }).where(eq(table.athleteId, athleteId));
}

export async function eraseAthleteRecords(write: AcademyWrite, athlete: MemberRow): Promise<void> {
  await deleteClipsAndReports(write, athlete.id);
  await clearPrivateSessions(write, athlete);
  await moveTrainingToStranger(write, athlete.id);
  // All else that refers to the athlete goes with the row, and whatever a phone still has queued for them is refused.
  await write.db.delete(members).where(eq(members.id, athlete.id));
  await markErased(write.db, athlete.id);
}
