import type { SkillStatus, StateChange } from "@rollaway/contracts";
import {
  type Day,
  daysEnding,
  firstLandings,
  groupBy,
  improvingSkills,
  instantAt,
  levelCompletion,
  RECENT_DAYS,
  ROLLING_DAYS,
  type SkillTrend,
} from "@rollaway/progress";
import { statusOf, timezoneOf } from "./queries";
import { rowsOf, type Tables } from "./tables";

export type StatusFinder = (skillId: string) => SkillStatus | undefined;

/** For asking about many of one athlete's skills. */
export function statusFinder(statuses: readonly SkillStatus[]): StatusFinder {
  const bySkill = new Map(statuses.map((status) => [status.skillId, status]));
  return (skillId) => bySkill.get(skillId);
}

export function achievementsOf(tables: Tables, athleteId: string): { skills: number; levels: number } {
  const statusIn = statusFinder(rowsOf(tables, "skillStatuses", athleteId));
  const levels = [...groupBy(rowsOf(tables, "skills"), (skill) => skill.levelId).values()].map((skills) =>
    levelCompletion(skills, (skillId) => statusIn(skillId)?.state),
  );
  return {
    skills: levels.reduce((sum, level) => sum + level.mastered, 0),
    levels: levels.filter((level) => level.isComplete).length,
  };
}

export interface AthleteNews {
  improving: SkillTrend[];
  firstLandings: ReturnType<typeof firstLandings>;
  /** Each skill's latest change, the latest first. An import records where an athlete already was, so it is no move. */
  moves: StateChange[];
}

/** What a family's Home tells of one athlete. All of it lies within the sync horizon. */
export function newsOf(tables: Tables, athleteId: string, today: Day): AthleteNews {
  const recently = daysEnding(today, RECENT_DAYS);
  const since = Date.parse(instantAt(recently.from, "00:00", timezoneOf(tables)));
  const changes = rowsOf(tables, "stateChanges", athleteId)
    .filter((change) => Date.parse(change.at) >= since)
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  return {
    improving: improvingSkills(rowsOf(tables, "tallies", athleteId), daysEnding(today, ROLLING_DAYS)).filter(
      ({ skillId }) => (statusOf(tables, { athleteId, skillId }).lastTriedOn ?? "") >= recently.from,
    ),
    firstLandings: firstLandings(rowsOf(tables, "skillStatuses", athleteId), recently),
    moves: [...groupBy(changes, (change) => change.skillId).values()]
      .map(([latest]) => latest)
      .filter((change) => change.source !== "imported"),
  };
}
