import { ApiError, type BatchResult, type NewAttempt } from "@rollaway/contracts";
import { closedReason, type SessionState, stateAfter } from "@rollaway/progress";
import { sql } from "drizzle-orm";
import { preparedStatement } from "../db/client";
import type { Write } from "../lib/context";
import { storeAttempts } from "./attempt-store.service";
import { SKILL, unhide } from "./curriculum-tree.service";
import { markPresent } from "./roster.service";
import { saveSession } from "./session.service";

/** What the academy holds of the things that a batch names, each by its id. */
interface Known {
  /** The session is null where the id is taken by another academy's attempt. */
  attempts: Record<string, { sessionId: string | null; deleted?: boolean }>;
  sessions: Record<string, { state: SessionState; finishedAt: string | null; presentIds: string[] }>;
  athletes: Record<string, true>;
  skills: Record<string, { deleted: boolean }>;
}

const selectKnown = preparedStatement<
  Record<"academyId" | "id" | "sessionId" | "athleteId" | "skillId", string>,
  Known
>(
  "select_known_for_attempts",
  (value) => sql`
    select
      (select coalesce(json_object_agg(id, json_build_object('deleted', deleted,
         'sessionId', case when academy_id = ${value("academyId")} then session_id end)), '{}')
       from attempts where id = any(${value("id")}::uuid[])) as attempts,
      (select coalesce(json_object_agg(id, json_build_object('state', state, 'finishedAt', finished_at,
         'presentIds', array(select athlete_id from session_athletes where session_id = id and not absent))), '{}')
       from sessions where id = any(${value("sessionId")}::uuid[]) and academy_id = ${value("academyId")}) as sessions,
      (select coalesce(json_object_agg(id, true), '{}') from members
       where id = any(${value("athleteId")}::uuid[]) and academy_id = ${value("academyId")} and role = 'athlete') as athletes,
      (select coalesce(json_object_agg(id, json_build_object('deleted', deleted)), '{}')
       from skills where id = any(${value("skillId")}::uuid[]) and academy_id = ${value("academyId")}) as skills`,
);

async function loadKnown({ db, stamp }: Write, batch: readonly NewAttempt[]): Promise<Known> {
  const ids = (field: "id" | "sessionId" | "athleteId" | "skillId"): string =>
    `{${[...new Set(batch.map((attempt) => attempt[field]))].join()}}`;
  const [known] = await selectKnown(db, {
    academyId: stamp.academyId,
    id: ids("id"),
    sessionId: ids("sessionId"),
    athleteId: ids("athleteId"),
    skillId: ids("skillId"),
  });
  return known as Known;
}

function refusalOf(attempt: NewAttempt, known: Known, now: number): ApiError | null {
  const session = known.sessions[attempt.sessionId];
  if (!session) return new ApiError("not_found", "We couldn't find that session.");
  const closed = closedReason(session, now);
  if (closed) return new ApiError(closed);
  if (!known.athletes[attempt.athleteId]) return new ApiError("not_found", "We couldn't find that athlete.");
  if (!known.skills[attempt.skillId]) return new ApiError("not_found", "We couldn't find that skill.");
  return null;
}

interface Verdicts {
  results: BatchResult[];
  added: NewAttempt[];
  undoneIds: string[];
}

function judge(batch: readonly NewAttempt[], known: Known, now: number): Verdicts {
  const stored = new Map(Object.entries(known.attempts));
  const added: NewAttempt[] = [];
  const undoneIds: string[] = [];
  const results = batch.map((attempt): BatchResult => {
    const { id } = attempt;
    const earlier = stored.get(id);
    // Repeats are settled first, so a replay after the lock isn't reported as lost, and never revives an undone attempt.
    if (earlier?.sessionId && (earlier.deleted || !attempt.deleted)) return { id, status: "duplicate" };
    const refusal =
      earlier && earlier.sessionId !== attempt.sessionId
        ? new ApiError("conflict", "That id belongs to an attempt in another session.")
        : refusalOf(attempt, known, now);
    if (refusal) return { id, status: "refused", code: refusal.code, error: refusal.message };
    if (earlier) undoneIds.push(id);
    else added.push(attempt);
    stored.set(id, attempt);
    return { id, status: "stored" };
  });
  return { results, added, undoneIds };
}

/** A tap is never turned away over the plan: the session starts, and its roster and the curriculum make room. */
async function makeRoom(write: Write, added: readonly NewAttempt[], known: Known): Promise<void> {
  for (const [sessionId, session] of Object.entries(known.sessions)) {
    const athleteIds = new Set(
      added.filter((attempt) => attempt.sessionId === sessionId).map((attempt) => attempt.athleteId),
    );
    const state = stateAfter(session.state, "log");
    if (athleteIds.size === 0 || !state) continue;
    const unexpected = [...athleteIds].filter((athleteId) => !session.presentIds.includes(athleteId));
    await markPresent(write, sessionId, unexpected);
    if (state !== session.state || unexpected.length > 0) await saveSession(write, sessionId, { state });
  }
  for (const [skillId, skill] of Object.entries(known.skills)) {
    if (skill.deleted && added.some((attempt) => attempt.skillId === skillId)) await unhide(write, SKILL, skillId);
  }
}

export async function logAttempts(write: Write, batch: readonly NewAttempt[]): Promise<BatchResult[]> {
  const known = await loadKnown(write, batch);
  const { results, added, undoneIds } = judge(batch, known, Date.parse(write.now));
  await makeRoom(write, added, known);
  await storeAttempts(write, write.actor.id, added, undoneIds);
  return results;
}
