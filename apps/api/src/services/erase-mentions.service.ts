import { eq, inArray, or, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import type { Database } from "../db/client";
import { concerns } from "../db/schema/concerns";
import { messages, threads } from "../db/schema/messages";
import { sessionAthletes, sessionBlocks, sessions } from "../db/schema/sessions";
import { sessionIncludes } from "./access.service";
import type { MemberRow } from "./member-read.service";

/** No longer than the shortest mention, so no text outgrows its limit. */
const GAP = "[…]";

/** A single word is left alone: "Ollie" is a trick too. */
function mentionPattern({ displayName, email }: MemberRow): string | undefined {
  const mentions = [displayName.includes(" ") && displayName, email].flatMap((mention) =>
    mention ? mention.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&") : [],
  );
  return mentions.length > 0 ? `(?<!\\w)(${mentions.join("|")})(?!\\w)` : undefined;
}

/**
 * Takes a member's full name and address out of what others wrote in their sessions, their threads and reports about them.
 * It goes no wider, because members choose their own names, and could otherwise blank any phrase in the academy.
 */
export async function eraseMentions(db: Database, member: MemberRow): Promise<void> {
  const pattern = mentionPattern(member);
  if (!pattern) return;
  const without = (text: AnyPgColumn): SQL => sql`regexp_replace(${text}, ${pattern}, ${GAP}, 'gi')`;
  const mentioning = (which: SQL, ...texts: AnyPgColumn[]): SQL =>
    sql`${which} and ${or(...texts.map((text) => sql`${text} ~* ${pattern}`))}`;
  const sessionIds = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(or(eq(sessions.coachId, member.id), sessionIncludes([member.id])));
  const threadIds = db
    .select({ id: threads.id })
    .from(threads)
    .where(or(eq(threads.coachId, member.id), eq(threads.parentId, member.id)));

  const { title, location, note } = sessions;
  await db
    .update(sessions)
    .set({ title: without(title), location: without(location), note: without(note) })
    .where(mentioning(inArray(sessions.id, sessionIds), title, location, note));
  await db
    .update(sessionBlocks)
    .set({ notes: without(sessionBlocks.notes) })
    .where(mentioning(inArray(sessionBlocks.sessionId, sessionIds), sessionBlocks.notes));
  await db
    .update(sessionAthletes)
    .set({ coachNote: without(sessionAthletes.coachNote) })
    .where(mentioning(inArray(sessionAthletes.sessionId, sessionIds), sessionAthletes.coachNote));
  await db
    .update(messages)
    .set({ body: without(messages.body) })
    .where(mentioning(inArray(messages.threadId, threadIds), messages.body));
  await db
    .update(concerns)
    .set({ note: without(concerns.note) })
    .where(mentioning(concernsAbout(member.id), concerns.note));
}

function concernsAbout(memberId: string): SQL {
  return sql`(${concerns.authorId} = ${memberId} or ${concerns.subjectId} in (select video_id from video_tags where athlete_id = ${memberId}))`;
}
