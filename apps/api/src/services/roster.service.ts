import { ApiError } from "@rollaway/contracts";
import { and, eq, gt, sql } from "drizzle-orm";
import { isAnyId } from "../db/client";
import { tallies } from "../db/schema/attempts";
import { sessionAthletes, sessions } from "../db/schema/sessions";
import type { Write } from "../lib/context";
import { requireAthletes, resetFollowerScopes, sessionIncludes } from "./access.service";

export async function addToRoster({ db, stamp }: Write, sessionId: string, athleteIds: string[]): Promise<void> {
  if (athleteIds.length === 0) return;
  await requireAthletes(db, stamp.academyId, athleteIds);
  await db.execute(sql`
    insert into session_athletes (session_id, athlete_id, "order")
    select ${sessionId}, id, place + (select coalesce(max("order"), 0) from session_athletes where session_id = ${sessionId})
    from unnest(${sql.param(athleteIds)}::uuid[]) with ordinality as added(id, place)
    on conflict do nothing`);
}

export async function requireNoAttempts(
  { db }: Write,
  sessionId: string,
  athleteIds: string[],
  refusal: string,
): Promise<void> {
  const logged = and(eq(tallies.sessionId, sessionId), isAnyId(tallies.athleteId, athleteIds), gt(tallies.attempts, 0));
  if ((await db.$count(tallies, logged)) > 0) throw new ApiError("conflict", refusal);
}

export async function removeFromRoster(write: Write, sessionId: string, athleteIds: string[]): Promise<void> {
  if (athleteIds.length === 0) return;
  await requireNoAttempts(
    write,
    sessionId,
    athleteIds,
    "An athlete with attempts in a session can't be taken out of it.",
  );
  const removedRows = await write.db
    .delete(sessionAthletes)
    .where(and(eq(sessionAthletes.sessionId, sessionId), isAnyId(sessionAthletes.athleteId, athleteIds)))
    .returning();
  // `athleteIds` is unchecked input, and can name another academy's athletes.
  const removedIds = removedRows.map((row) => row.athleteId);
  await resetFollowerScopes(write.db, removedIds);
}

/** Removes `athleteId` from planned sessions that start after `now`, which would otherwise count as attended. */
export async function removeFromUpcomingSessions({ db, stamp, now }: Write, athleteId: string): Promise<void> {
  const upcomingSessions = await db
    .update(sessions)
    .set(stamp)
    .where(and(sessionIncludes([athleteId]), eq(sessions.state, "planned"), gt(sessions.startsAt, now)))
    .returning({ id: sessions.id });
  if (upcomingSessions.length === 0) return;
  const sessionIds = upcomingSessions.map((session) => session.id);
  await db
    .delete(sessionAthletes)
    .where(and(eq(sessionAthletes.athleteId, athleteId), isAnyId(sessionAthletes.sessionId, sessionIds)));
  await resetFollowerScopes(db, [athleteId]);
}

/** An attempt proves that the athlete was there, whatever the roster said. */
export async function markPresent(write: Write, sessionId: string, athleteIds: string[]): Promise<void> {
  if (athleteIds.length === 0) return;
  await addToRoster(write, sessionId, athleteIds);
  await write.db
    .update(sessionAthletes)
    .set({ absent: false })
    .where(and(eq(sessionAthletes.sessionId, sessionId), isAnyId(sessionAthletes.athleteId, athleteIds)));
}
