import { randomUUID } from "node:crypto";
import {
  ApiError,
  type Block,
  fieldError,
  isStaff,
  type NewSession,
  type RosterChanges,
  type Session,
  type SessionChanges,
} from "@rollaway/contracts";
import { closedReason, dayOf, stateAfter } from "@rollaway/progress";
import { and, eq } from "drizzle-orm";
import { isAnyId } from "../db/client";
import { skills } from "../db/schema/curriculum";
import { sessionAthletes, sessionBlocks, sessions } from "../db/schema/sessions";
import type { AcademyWrite, Write } from "../lib/context";
import { found } from "../lib/found";
import { omitErasedIds } from "./erased-id.service";
import { findCurrentMember, getMember } from "./member-read.service";
import { notifyFamilies } from "./notice.service";
import { addToRoster, removeFromRoster, requireNoAttempts } from "./roster.service";
import { getSession } from "./session-read.service";
import { redateSessions } from "./tally.service";

/** Changes a session's own columns, and sends it to devices again with its blocks and roster. */
export async function saveSession(
  { db, stamp }: AcademyWrite,
  id: string,
  columns: Partial<typeof sessions.$inferInsert> = {},
): Promise<void> {
  await db
    .update(sessions)
    .set({ ...stamp, ...columns })
    .where(eq(sessions.id, id));
}

async function getEditableSession(write: Write, id: string): Promise<Session> {
  const session = await getSession(write, id);
  const closed = closedReason(session, Date.parse(write.now));
  if (closed) throw new ApiError(closed);
  return session;
}

async function requireCoach(write: Write, coachId: string): Promise<void> {
  const coach = await findCurrentMember(write, coachId);
  if (!isStaff(coach.role)) throw fieldError("bad_input", "coachId", "Only a coach or an admin can run a session.");
}

// A skill that was archived or deleted since the plan was made offline is taken, so the session isn't lost over it.
async function replaceBlocks({ db, stamp }: Write, sessionId: string, blocks: Block[]): Promise<void> {
  const skillIds = [...new Set(blocks.flatMap((block) => block.skillIds))];
  const known = await db.$count(skills, and(eq(skills.academyId, stamp.academyId), isAnyId(skills.id, skillIds)));
  if (known < skillIds.length) found([], "skill");
  await db.delete(sessionBlocks).where(eq(sessionBlocks.sessionId, sessionId));
  if (blocks.length > 0)
    await db.insert(sessionBlocks).values(blocks.map((block, order) => ({ ...block, sessionId, order })));
}

/** Returns `coachId`, or the actor's id if `coachId` is undefined or belongs to a removed member. */
async function resolveCoachId(write: Write, coachId = write.actor.id): Promise<string> {
  if (coachId === write.actor.id) return coachId;
  if ((await getMember(write, coachId)).status === "removed") return write.actor.id;
  await requireCoach(write, coachId);
  return coachId;
}

/**
 * Tolerates a coach who was removed and athletes who were erased while `input` was queued on a device.
 * Refusing the session would also refuse every attempt that was logged in it.
 */
export async function createSession(write: Write, input: NewSession): Promise<string> {
  const { id = randomUUID(), athleteIds, blocks, ...fields } = input;
  const coachId = await resolveCoachId(write, fields.coachId);
  const startsAt = new Date(fields.startsAt).toISOString();
  await write.db
    .insert(sessions)
    .values({ ...write.stamp, ...fields, id, coachId, startsAt, day: dayOf(startsAt, write.timezone) });
  await replaceBlocks(write, id, blocks);
  await addToRoster(write, id, await omitErasedIds(write.db, athleteIds));
  return id;
}

export async function updateSession(write: Write, id: string, changes: SessionChanges): Promise<void> {
  const { addAthleteIds = [], removeAthleteIds = [], blocks, startsAt, ...fields } = changes;
  await getEditableSession(write, id);
  if (fields.coachId) await requireCoach(write, fields.coachId);
  if (blocks) await replaceBlocks(write, id, blocks);
  await removeFromRoster(write, id, removeAthleteIds);
  await addToRoster(write, id, await omitErasedIds(write.db, addAthleteIds));
  await saveSession(write, id, { ...fields, startsAt: startsAt && new Date(startsAt).toISOString() });
  if (startsAt) await redateSessions(write, id);
}

export async function updateRosterEntry(
  write: Write,
  id: string,
  athleteId: string,
  changes: RosterChanges,
): Promise<void> {
  const { roster } = await getEditableSession(write, id);
  const entry = found(
    roster.filter((row) => row.athleteId === athleteId),
    "athlete in this session",
  );
  if (changes.absent) {
    await requireNoAttempts(write, id, [athleteId], "An athlete with attempts in a session can't be marked absent.");
  }
  await write.db
    .update(sessionAthletes)
    .set({ ...entry, ...changes })
    .where(and(eq(sessionAthletes.sessionId, id), eq(sessionAthletes.athleteId, athleteId)));
  await saveSession(write, id);
}

export async function finishSession(write: Write, id: string): Promise<void> {
  const session = await getSession(write, id);
  const state = stateAfter(session.state, "finish");
  if (state === session.state) return;
  if (session.state === "cancelled") throw new ApiError("session_cancelled");
  if (!state) throw new ApiError("conflict", "This session hasn't started. Log an attempt first, or cancel it.");
  await saveSession(write, id, { state, finishedAt: write.now });
  const athleteIds = session.roster.filter((entry) => !entry.absent).map((entry) => entry.athleteId);
  await notifyFamilies(write, { kind: "result", subjectId: id, athleteIds });
}

export async function cancelSession(write: Write, id: string): Promise<void> {
  const session = await getSession(write, id);
  const state = stateAfter(session.state, "cancel");
  if (state === session.state) return;
  if (!state) throw new ApiError("conflict", "This session has already started, so it can't be cancelled.");
  await saveSession(write, id, { state });
  await notifyFamilies(write, {
    kind: "cancellation",
    subjectId: id,
    athleteIds: session.roster.map((entry) => entry.athleteId),
  });
}
