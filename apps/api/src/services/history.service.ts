import type { AthleteHistory, SkillHistory } from "@rollaway/contracts";
import { type Day, instantAt } from "@rollaway/progress";
import { and, eq, gt, lt, type SQL, sum } from "drizzle-orm";
import { tallies } from "../db/schema/attempts";
import { stateChanges } from "../db/schema/mastery";
import { sessions } from "../db/schema/sessions";
import type { Scope } from "../lib/context";
import { requireAthlete } from "./access.service";
import { getSkill } from "./curriculum-read.service";
import { listStateChanges } from "./mastery.service";
import type { AthleteSkill } from "./tally.service";

const { sessionId, day, attempts, landings } = tallies;

function triedBy(athleteId: string, before: Day | undefined): SQL | undefined {
  return and(eq(tallies.athleteId, athleteId), gt(attempts, 0), before ? lt(day, before) : undefined);
}

export async function getAthleteHistory(scope: Scope, athleteId: string, before?: Day): Promise<AthleteHistory> {
  await requireAthlete(scope, athleteId);
  return {
    sessions: await scope.db
      .select({ sessionId, day, attempts: sum(attempts).mapWith(Number), landings: sum(landings).mapWith(Number) })
      .from(tallies)
      .where(triedBy(athleteId, before))
      .groupBy(day, sessionId)
      .orderBy(day, sessionId),
  };
}

export async function getSkillHistory(
  scope: Scope,
  { athleteId, skillId }: AthleteSkill,
  before?: Day,
): Promise<SkillHistory> {
  await requireAthlete(scope, athleteId);
  const [tried, changes] = await Promise.all([
    scope.db
      .select({ sessionId, day, attempts, landings, title: sessions.title, startsAt: sessions.startsAt })
      .from(tallies)
      .innerJoin(sessions, eq(sessions.id, sessionId))
      .where(and(triedBy(athleteId, before), eq(tallies.skillId, skillId)))
      .orderBy(sessions.startsAt, sessionId),
    listStateChanges(
      scope,
      and(
        eq(stateChanges.athleteId, athleteId),
        eq(stateChanges.skillId, skillId),
        before ? lt(stateChanges.at, instantAt(before, "00:00", scope.actor.timezone)) : undefined,
      ),
    ),
    getSkill(scope, skillId),
  ]);
  return { sessions: tried, changes };
}
