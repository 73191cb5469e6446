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

/** A subquery for the values of `idColumn` whose rows, in its join table, all have `athleteId` as `athlete_id`. */
function selectExclusiveIds(idColumn: AnyPgColumn, athleteId: string): SQL {
  return sql`(
    select ${idColumn} from ${idColumn.table}
    where ${idColumn} in (select ${idColumn} from ${idColumn.table} where athlete_id = ${athleteId})
    group by 1 having bool_and(athlete_id = ${athleteId}))`;
}

async function deleteClipsAndReports(write: AcademyWrite, athleteId: string): Promise<void> {
  const { db, stamp } = write;
  const clips = await db
    .select({ id: videos.id })
    .from(videos)
    .where(inArray(videos.id, selectExclusiveIds(videoTags.videoId, athleteId)));
  const clipIds = clips.map((clip) => clip.id);
  const messageIds = db
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(threads, and(eq(threads.id, messages.threadId), eq(threads.athleteId, athleteId)));
  const isAboutAthlete = or(isAnyId(concerns.subjectId, clipIds), inArray(concerns.subjectId, messageIds));
  await db.delete(concerns).where(and(eq(concerns.academyId, stamp.academyId), isAboutAthlete));
  await deleteFeedback(write, inArray(feedback.id, selectExclusiveIds(feedbackRecipients.feedbackId, athleteId)));
  await deleteVideos(write, clipIds);
}

/** Clears the notes of the athlete's one-to-one sessions, and any title or location that contains their first name. */
async function clearPrivateSessions({ db }: AcademyWrite, { id, displayName }: MemberRow): Promise<void> {
  const sessionIds = selectExclusiveIds(sessionAthletes.sessionId, id);
  const replaceIfNamed = (column: AnyPgColumn, replacement: string): SQL => sql`
    case when strpos(lower(${column}), lower(split_part(${displayName}, ' ', 1))) > 0
    then ${replacement} else ${column} end`;
  const title = replaceIfNamed(sessions.title, "Private session");
  const location = replaceIfNamed(sessions.location, "");
  await db.update(sessions).set({ title, location, note: "" }).where(inArray(sessions.id, sessionIds));
  await db.update(sessionBlocks).set({ notes: "" }).where(inArray(sessionBlocks.sessionId, sessionIds));
}

/** Reassigns the attempts, tallies and mastery of `athleteId` to a new anonymous member. */
async function anonymiseTraining({ db, stamp }: AcademyWrite, athleteId: string): Promise<void> {
  const anonymousId = randomUUID();
  await db
    .insert(members)
    .values({ ...stamp, id: anonymousId, role: "athlete", status: "removed", displayName: FORMER_NAMES.athlete });
  const attendedIds = db.select({ id: tallies.sessionId }).from(tallies).where(eq(tallies.athleteId, athleteId));
  await db
    .update(sessionAthletes)
    .set({ athleteId: anonymousId, coachNote: "" })
    .where(and(eq(sessionAthletes.athleteId, athleteId), inArray(sessionAthletes.sessionId, attendedIds)));
  // The foreign key from attempts to tallies cascades the update.
  for (const table of [tallies, skillStatuses, stateChanges])
    await db.update(table).set({ athleteId: anonymousId }).where(eq(table.athleteId, athleteId));
}

export async function eraseAthleteRecords(write: AcademyWrite, athlete: MemberRow): Promise<void> {
  await deleteClipsAndReports(write, athlete.id);
  await clearPrivateSessions(write, athlete);
  await anonymiseTraining(write, athlete.id);
  // Cascades to the profile, parent links, entries, tags, threads and notices. Queued writes for this id are then refused.
  await write.db.delete(members).where(eq(members.id, athlete.id));
  await markErased(write.db, athlete.id);
}
