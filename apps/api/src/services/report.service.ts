import { type CompetitionResult, type Member, nameKey, type PeriodQuery } from "@rollaway/contracts";
import {
  type BeforeAndAfter,
  beforeAndAfter,
  type Counts,
  type Day,
  type DayRange,
  dayOf,
  firstLandings,
  getStatesOnDay,
  groupBy,
  instantAt,
  type LevelCompletion,
  levelCompletion,
  listNewlyMastered,
  type MasteryState,
  pool,
} from "@rollaway/progress";
import { and, between, eq, gt, gte, inArray, sql } from "drizzle-orm";
import { isAnyId } from "../db/client";
import { tallies } from "../db/schema/attempts";
import { competitionEntries, competitions } from "../db/schema/competitions";
import { disciplines, levels, skills } from "../db/schema/curriculum";
import { skillStatuses, stateChanges } from "../db/schema/mastery";
import { members } from "../db/schema/members";
import { sessionAthletes, sessions } from "../db/schema/sessions";
import type { Scope } from "../lib/context";
import { found } from "../lib/found";
import { requireAthlete } from "./access.service";
import { listCompetitionResults } from "./competition-read.service";
import { listSkillStatuses, listStateChanges } from "./mastery.service";
import { getMember, listMembers } from "./member-read.service";
import { type AcademyPeriod, resolvePeriod } from "./period.service";
import { listTallies } from "./tally.service";

interface LevelName {
  discipline: string;
  name: string;
}

interface CurriculumLevel extends LevelName {
  skills: { id: string; name: string; archived: boolean }[];
}

export interface AttendanceRecord {
  day: Day;
  coach: string;
  absent: boolean;
  coachNote: string;
}

export interface SkillSummary extends Counts {
  name: string;
  level: LevelName;
  state: MasteryState;
  trend: BeforeAndAfter | null;
}

export interface Milestone {
  name: string;
  day: Day;
}

export interface AthleteReport {
  athlete: Member;
  levels: (LevelName & LevelCompletion)[];
  skills: SkillSummary[];
  mastered: Milestone[];
  firstLandings: Milestone[];
  attendance: AttendanceRecord[];
  results: CompetitionResult[];
}

export interface TermReport extends AcademyPeriod {
  /** The name of the athlete or the group. */
  subject: string;
  athletes: AthleteReport[];
}

/** Every level of the disciplines that contain any of `skillIds`, in curriculum order. */
function listCurriculumLevels({ db }: Scope, skillIds: string[]): Promise<CurriculumLevel[]> {
  const disciplineIds = db
    .select({ id: levels.disciplineId })
    .from(skills)
    .innerJoin(levels, eq(levels.id, skills.levelId))
    .where(isAnyId(skills.id, skillIds));
  return db
    .select({
      discipline: disciplines.name,
      name: levels.name,
      skills: sql<CurriculumLevel["skills"]>`array_to_json(array(
        select json_build_object('id', id, 'name', name, 'archived', archived)
        from skills where level_id = levels.id order by "order"))`,
    })
    .from(levels)
    .innerJoin(disciplines, eq(disciplines.id, levels.disciplineId))
    .where(and(inArray(disciplines.id, disciplineIds), eq(levels.deleted, false)))
    .orderBy(disciplines.nameKey, levels.order);
}

function listAttendance({ db }: Scope, athleteId: string, { from, to }: DayRange): Promise<AttendanceRecord[]> {
  const { absent, coachNote } = sessionAthletes;
  return db
    .select({ day: sessions.day, coach: members.displayName, absent, coachNote })
    .from(sessionAthletes)
    .innerJoin(sessions, eq(sessions.id, sessionAthletes.sessionId))
    .innerJoin(members, eq(members.id, sessions.coachId))
    .where(
      and(eq(sessionAthletes.athleteId, athleteId), eq(sessions.state, "completed"), between(sessions.day, from, to)),
    )
    .orderBy(sessions.startsAt);
}

async function buildAthleteReport(scope: Scope, athlete: Member, range: DayRange): Promise<AthleteReport> {
  const { id } = athlete;
  const { from, to } = range;
  const { timezone } = scope.actor;
  const rangeStart = instantAt(from, "00:00", timezone);
  const [rangeTallies, statuses, changeRows, attendance, results] = await Promise.all([
    listTallies(scope, and(eq(tallies.athleteId, id), between(tallies.day, from, to), gt(tallies.attempts, 0))),
    listSkillStatuses(scope, eq(skillStatuses.athleteId, id)),
    listStateChanges(scope, and(eq(stateChanges.athleteId, id), gte(stateChanges.at, rangeStart))),
    listAttendance(scope, id, range),
    listCompetitionResults(scope, and(eq(competitionEntries.athleteId, id), between(competitions.date, from, to))),
  ]);
  const changes = changeRows.map((change) => ({ ...change, day: dayOf(change.at, timezone) }));
  const states = getStatesOnDay(to, statuses, changes);
  const getState = (skillId: string): MasteryState => states.get(skillId) ?? "not_started";
  const talliesBySkill = groupBy(rangeTallies, (tally) => tally.skillId);

  const startedSkillIds = [...states.keys()].filter((skillId) => getState(skillId) !== "not_started");
  const curriculum = await listCurriculumLevels(scope, [...talliesBySkill.keys(), ...startedSkillIds]);
  const curriculumSkills = curriculum.flatMap((level) => level.skills.map((skill) => ({ ...skill, level })));
  const skillNames = new Map(curriculumSkills.map((skill) => [skill.id, skill.name]));
  const toMilestone = ({ skillId, day }: { skillId: string; day: Day }): Milestone => ({
    name: skillNames.get(skillId) ?? "",
    day,
  });
  return {
    athlete,
    attendance,
    results,
    levels: curriculum.map((level) => ({ ...level, ...levelCompletion(level.skills, getState) })),
    skills: curriculumSkills.flatMap((skill) => {
      const skillTallies = talliesBySkill.get(skill.id);
      if (!skillTallies) return [];
      return { ...skill, ...pool(skillTallies), state: getState(skill.id), trend: beforeAndAfter(skillTallies) };
    }),
    mastered: listNewlyMastered(changes, range).map(toMilestone),
    firstLandings: firstLandings(statuses, range).map(toMilestone),
  };
}

async function buildTermReport(
  scope: Scope,
  subject: string,
  roster: Member[],
  query: PeriodQuery,
): Promise<TermReport> {
  const { academy, today, period } = await resolvePeriod(scope, query);
  const athletes: AthleteReport[] = [];
  // Sequential, so that a large roster does not exhaust the connection pool.
  for (const athlete of roster) athletes.push(await buildAthleteReport(scope, athlete, period));
  return { academy, today, period, subject, athletes };
}

export async function getAthleteReport(scope: Scope, athleteId: string, query: PeriodQuery): Promise<TermReport> {
  await requireAthlete(scope, athleteId);
  const athlete = await getMember(scope, athleteId);
  return buildTermReport(scope, athlete.displayName, [athlete], query);
}

export async function getGroupReport(scope: Scope, group: string, query: PeriodQuery): Promise<TermReport> {
  const roster = (await listMembers(scope)).filter(
    ({ status, groups }) => status !== "removed" && groups.some((name) => nameKey(name) === nameKey(group)),
  );
  found(roster, "group");
  return buildTermReport(scope, group, roster, query);
}
