import { isStaff } from "@rollaway/contracts";
import { and, eq, inArray, ne, not, or, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { type Database, isAnyId } from "../db/client";
import { competitionEntries } from "../db/schema/competitions";
import { concerns } from "../db/schema/concerns";
import { members, parentLinks } from "../db/schema/members";
import { messages, threads } from "../db/schema/messages";
import { sessionAthletes, sessionBlocks, sessions } from "../db/schema/sessions";
import { videoTags } from "../db/schema/videos";
import { sessionIncludes } from "./access.service";
import type { MemberRow } from "./member-read.service";

/** No longer than the shortest match, so a redacted value stays within its column's length limit. */
const REDACTION = "[…]";

interface Redaction {
  db: Database;
  memberId: string;
  /** The athletes whose sessions, competitions, threads and clips are searched. */
  athleteIds: string[];
  /** A PostgreSQL regular expression for the member's full name or e-mail address. */
  pattern: string;
  /** Other athletes whose name matches `pattern`. Their own notes and threads are not redacted. */
  namesakeIds: string[];
}

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
}

function buildMentionPattern(mention: string): string {
  return `(?<!\\w)${escapeRegExp(mention)}(?!\\w)`;
}

async function listNamesakeIds(db: Database, { id, academyId, displayName }: MemberRow): Promise<string[]> {
  const hasSameName = sql`lower(${members.displayName}) = lower(${displayName})`;
  const namesakes = await db
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.academyId, academyId), eq(members.role, "athlete"), ne(members.id, id), hasSameName));
  return namesakes.map((namesake) => namesake.id);
}

async function listVisibleAthleteIds(db: Database, { id, role, academyId }: MemberRow): Promise<string[]> {
  if (role === "athlete") return [id];
  const childIds = db.select({ id: parentLinks.athleteId }).from(parentLinks).where(eq(parentLinks.parentId, id));
  const isVisible = isStaff(role) ? eq(members.role, "athlete") : inArray(members.id, childIds);
  const athletes = await db
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.academyId, academyId), isVisible));
  return athletes.map((athlete) => athlete.id);
}

function hasMention(column: AnyPgColumn, pattern: string): SQL {
  return sql`${column} ~* ${pattern}`;
}

function replaceMentions(column: AnyPgColumn, pattern: string): SQL {
  return sql`regexp_replace(${column}, ${pattern}, ${REDACTION}, 'gi')`;
}

async function redactSessions({ db, memberId, athleteIds, pattern, namesakeIds }: Redaction): Promise<void> {
  const isRelated = or(eq(sessions.coachId, memberId), sessionIncludes(athleteIds));
  const sessionIds = db.select({ id: sessions.id }).from(sessions).where(isRelated);
  for (const field of ["title", "location", "note"] as const) {
    await db
      .update(sessions)
      .set({ [field]: replaceMentions(sessions[field], pattern) })
      .where(and(isRelated, hasMention(sessions[field], pattern)));
  }
  await db
    .update(sessionBlocks)
    .set({ notes: replaceMentions(sessionBlocks.notes, pattern) })
    .where(and(inArray(sessionBlocks.sessionId, sessionIds), hasMention(sessionBlocks.notes, pattern)));
  await db
    .update(sessionAthletes)
    .set({ coachNote: replaceMentions(sessionAthletes.coachNote, pattern) })
    .where(
      and(
        inArray(sessionAthletes.sessionId, sessionIds),
        not(isAnyId(sessionAthletes.athleteId, namesakeIds)),
        hasMention(sessionAthletes.coachNote, pattern),
      ),
    );
}

async function redactCompetitionEntries({ db, athleteIds, pattern, namesakeIds }: Redaction): Promise<void> {
  const { competitionId, athleteId, notes } = competitionEntries;
  const competitionIds = db.select({ competitionId }).from(competitionEntries).where(isAnyId(athleteId, athleteIds));
  await db
    .update(competitionEntries)
    .set({ notes: replaceMentions(notes, pattern) })
    .where(
      and(inArray(competitionId, competitionIds), not(isAnyId(athleteId, namesakeIds)), hasMention(notes, pattern)),
    );
}

/** Includes the threads about an athlete's siblings. */
async function redactMessages({ db, memberId, athleteIds, pattern, namesakeIds }: Redaction): Promise<void> {
  const parentIds = db
    .select({ id: parentLinks.parentId })
    .from(parentLinks)
    .where(isAnyId(parentLinks.athleteId, athleteIds));
  const isRelated = or(
    eq(threads.coachId, memberId),
    eq(threads.parentId, memberId),
    inArray(threads.parentId, parentIds),
  );
  const threadIds = db
    .select({ id: threads.id })
    .from(threads)
    .where(and(isRelated, not(isAnyId(threads.athleteId, namesakeIds))));
  await db
    .update(messages)
    .set({ body: replaceMentions(messages.body, pattern) })
    .where(and(inArray(messages.threadId, threadIds), hasMention(messages.body, pattern)));
}

async function redactConcerns({ db, memberId, athleteIds, pattern }: Redaction): Promise<void> {
  const videoIds = db.select({ id: videoTags.videoId }).from(videoTags).where(isAnyId(videoTags.athleteId, athleteIds));
  const isRelated = or(eq(concerns.authorId, memberId), inArray(concerns.subjectId, videoIds));
  await db
    .update(concerns)
    .set({ note: replaceMentions(concerns.note, pattern) })
    .where(and(isRelated, hasMention(concerns.note, pattern)));
}

async function applyRedaction(redaction: Redaction): Promise<void> {
  await redactSessions(redaction);
  await redactCompetitionEntries(redaction);
  await redactMessages(redaction);
  await redactConcerns(redaction);
}

/**
 * Replaces the full name and e-mail address of `member` in free text that others wrote. Only rows related to the athletes
 * visible to `member` are searched: members choose their own `displayName`, so a wider search could redact any phrase.
 */
export async function redactMentions(db: Database, member: MemberRow): Promise<void> {
  const { id, displayName, email } = member;
  const scope = { db, memberId: id, athleteIds: await listVisibleAthleteIds(db, member) };
  if (email) await applyRedaction({ ...scope, pattern: buildMentionPattern(email), namesakeIds: [] });
  // A one-word `displayName` is not matched, because it may be an ordinary word such as "Ollie".
  if (displayName.includes(" ")) {
    const namesakeIds = await listNamesakeIds(db, member);
    await applyRedaction({ ...scope, pattern: buildMentionPattern(displayName), namesakeIds });
  }
}
