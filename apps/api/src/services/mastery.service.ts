import { ApiError, type NewStateChange, type SkillStatus, type StateChange, untriedStatus } from "@rollaway/contracts";
import { evidenceFor, instantAt, MASTERY_LABELS } from "@rollaway/progress";
import { and, eq, gte, max, or, type SQL, sql } from "drizzle-orm";
import { skillStatuses, stateChanges } from "../db/schema/mastery";
import { sessions } from "../db/schema/sessions";
import type { Actor, Scope, Write } from "../lib/context";
import type { Feeds } from "../lib/feed";
import { found } from "../lib/found";
import { requireAthlete, visibleAthlete } from "./access.service";
import { getSkill } from "./curriculum-read.service";
import { notifyFamilies } from "./notice.service";
import { getSession } from "./session-read.service";
import type { AthleteSkill } from "./tally.service";

type MasteryTable = typeof skillStatuses | typeof stateChanges;

function visibleIn(table: MasteryTable, actor: Actor): SQL | undefined {
  return and(eq(table.academyId, actor.academyId), visibleAthlete(actor, table.athleteId));
}

function isPair(table: MasteryTable, { athleteId, skillId }: AthleteSkill): SQL | undefined {
  return and(eq(table.athleteId, athleteId), eq(table.skillId, skillId));
}

export function listSkillStatuses({ db, actor }: Scope, where: SQL | undefined): Promise<SkillStatus[]> {
  const { athleteId, skillId, state, recent, firstLandedOn, lastTriedOn } = skillStatuses;
  return db
    .select({ athleteId, skillId, state, recent, firstLandedOn, lastTriedOn })
    .from(skillStatuses)
    .where(and(visibleIn(skillStatuses, actor), where))
    .orderBy(athleteId, skillId);
}

export function listStateChanges({ db, actor }: Scope, where: SQL | undefined): Promise<StateChange[]> {
  const { id, athleteId, skillId, sessionId, changedBy, from, to, source, at, evidence } = stateChanges;
  return db
    .select({ id, athleteId, skillId, sessionId, changedBy, from, to, source, at, evidence })
    .from(stateChanges)
    .where(and(visibleIn(stateChanges, actor), where))
    .orderBy(at);
}

export async function getSkillStatus(scope: Scope, pair: AthleteSkill): Promise<SkillStatus> {
  const [status] = await listSkillStatuses(scope, isPair(skillStatuses, pair));
  return status ?? untriedStatus(pair);
}

/** A phone's time is believed unless it is in the future, or would put this change before the one it follows. */
async function changeTime({ db, now }: Write, pair: AthleteSkill, claimed: string = now): Promise<string> {
  const [previous] = await db
    .select({ at: max(stateChanges.at) })
    .from(stateChanges)
    .where(isPair(stateChanges, pair));
  const earliest = previous?.at ? Date.parse(previous.at) + 1 : 0;
  return new Date(Math.max(earliest, Math.min(Date.parse(claimed), Date.parse(now)))).toISOString();
}

export async function setSkillState(write: Write, pair: AthleteSkill, change: NewStateChange): Promise<void> {
  const { db, stamp, actor } = write;
  await requireAthlete(write, pair.athleteId);
  const skill = await getSkill(write, pair.skillId);
  if (change.sessionId) {
    const { roster } = await getSession(write, change.sessionId);
    found(
      roster.filter((entry) => entry.athleteId === pair.athleteId),
      "athlete in this session",
    );
  }
  const status = await getSkillStatus(write, pair);
  // Two coaches who confirm the same state agree, so the second has nothing to be told.
  if (status.state === change.to) return;
  if (status.state !== change.from) {
    throw new ApiError(
      "conflict",
      `${skill.name} was set to ${MASTERY_LABELS[status.state]} in the meantime, so it was left there.`,
    );
  }
  const at = await changeTime(write, pair, change.at);
  const confirmed = { ...stamp, state: change.to, updatedAt: at, updatedBy: actor.id };
  await db
    .insert(skillStatuses)
    .values({ ...pair, ...confirmed })
    .onConflictDoUpdate({ target: [skillStatuses.athleteId, skillStatuses.skillId], set: confirmed });
  const evidence = evidenceFor(change.to, status.recent, skill);
  await db.insert(stateChanges).values({ ...stamp, ...pair, ...change, at, changedBy: actor.id, evidence });
  if (change.to === "mastered")
    await notifyFamilies(write, { kind: "mastery", subjectId: pair.skillId, athleteIds: [pair.athleteId] });
}

export const masteryFeeds: Feeds<"skillStatuses" | "stateChanges"> = {
  skillStatuses: {
    table: skillStatuses,
    visible: ({ actor }) => visibleIn(skillStatuses, actor),
    load: listSkillStatuses,
  },
  stateChanges: {
    table: stateChanges,
    visible: ({ actor }) => visibleIn(stateChanges, actor),
    recent: (horizon, { actor }) =>
      or(
        gte(stateChanges.at, instantAt(horizon, "00:00", actor.timezone)),
        sql`${stateChanges.sessionId} = any(array(select ${sessions.id} from ${sessions} where ${and(eq(sessions.academyId, actor.academyId), gte(sessions.day, horizon))}))`,
      ),
    load: listStateChanges,
  },
};
