import { ApiError, type NewStateChange, type SkillStatus, type StateChange, untriedStatus } from "@rollaway/contracts";
import { DEFAULT_THRESHOLD, evidenceFor, instantAt, lastOutcomes, MASTERY_LABELS } from "@rollaway/progress";
import { and, eq, gte, max, or, type SQL, sql } from "drizzle-orm";
import { tallies } from "../db/schema/attempts";
import { skills } from "../db/schema/curriculum";
import { skillStatuses, stateChanges } from "../db/schema/mastery";
import { sessions } from "../db/schema/sessions";
import type { Actor, Scope, Write } from "../lib/context";
import type { Feeds } from "../lib/feed";
import { found } from "../lib/found";
import { requireAthlete, visibleAthlete } from "./access.service";
import { getSkill } from "./curriculum-read.service";
import { notifyFamilies } from "./notice.service";
import { getSession, openSessionIds } from "./session-read.service";
import type { AthleteSkill } from "./tally.service";

type MasteryTable = typeof skillStatuses | typeof stateChanges;

function visibleIn(table: MasteryTable, actor: Actor): SQL | undefined {
  return and(eq(table.academyId, actor.academyId), visibleAthlete(actor, table.athleteId));
}

function isPair(table: MasteryTable, { athleteId, skillId }: AthleteSkill): SQL | undefined {
  return and(eq(table.athleteId, athleteId), eq(table.skillId, skillId));
}

const STATUS_COLUMNS = {
  athleteId: skillStatuses.athleteId,
  skillId: skillStatuses.skillId,
  state: skillStatuses.state,
  recent: skillStatuses.recent,
  firstLandedOn: skillStatuses.firstLandedOn,
  lastTriedOn: skillStatuses.lastTriedOn,
};

export function listSkillStatuses({ db, actor }: Scope, where: SQL | undefined): Promise<SkillStatus[]> {
  return db
    .select(STATUS_COLUMNS)
    .from(skillStatuses)
    .where(and(visibleIn(skillStatuses, actor), where))
    .orderBy(skillStatuses.athleteId, skillStatuses.skillId);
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
  const evidence = evidenceFor(change.to, change.evidence ?? status.recent, skill);
  await db.insert(stateChanges).values({ ...stamp, ...pair, ...change, at, changedBy: actor.id, evidence });
  if (change.to === "mastered")
    await notifyFamilies(write, { kind: "mastery", subjectId: pair.skillId, athleteIds: [pair.athleteId] });
}

/** Outcomes beyond the skill's window serve only undo, so they are sent only while an attempt can still be undone. */
async function loadStatusesForDevice(scope: Scope, where: SQL | undefined): Promise<SkillStatus[]> {
  const isUndoable = sql<boolean>`(${skillStatuses.athleteId}, ${skillStatuses.skillId}) in (
    select ${tallies.athleteId}, ${tallies.skillId} from ${tallies} where ${tallies.sessionId} = any(${openSessionIds(scope)}))`;
  const rows = await scope.db
    .select({ ...STATUS_COLUMNS, masteryWindow: skills.masteryWindow, isUndoable })
    .from(skillStatuses)
    .innerJoin(skills, eq(skills.id, skillStatuses.skillId))
    .where(where)
    .orderBy(skillStatuses.athleteId, skillStatuses.skillId);
  return rows.map(({ masteryWindow, isUndoable, ...status }) =>
    isUndoable
      ? status
      : { ...status, recent: lastOutcomes(status.recent, Math.max(masteryWindow, DEFAULT_THRESHOLD.masteryWindow)) },
  );
}

export const masteryFeeds: Feeds<"skillStatuses" | "stateChanges"> = {
  skillStatuses: {
    table: skillStatuses,
    visible: ({ actor }) => visibleIn(skillStatuses, actor),
    load: loadStatusesForDevice,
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
