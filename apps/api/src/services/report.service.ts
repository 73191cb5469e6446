import { type CompetitionResult, type Member, nameKey, type PeriodQuery } from "@rollaway/contracts";
import {
  type BeforeAndAfter,
  beforeAndAfter,
  type Counts,
  type Day,
  type DayRange,
  dayOf,
  firstLandings,
  instantAt,
  type LevelCompletion,
  levelCompletion,
  type MasteryState,
  masteredWithin,
  pool,
  statesOn,
} from "@rollaway/progress";
import { and, between, eq, gt, gte, inArray, sql } from "drizzle-orm";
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

interface TaughtLevel {
  discipline: string;
  name: string;
  skills: { id: string; name: string; archived: boolean }[];
}

export interface Visit {
  day: Day;
  coach: string;
  absent: boolean;
  coachNote: string;
}

export interface PractisedSkill extends Counts {
  name: string;
  level: Pick<TaughtLevel, "discipline" | "name">;
  state: MasteryState;
  trend: BeforeAndAfter | null;
}

export interface Milestone {
  name: string;
  day: Day;
}

export interface AthleteReport {
  athlete: Member;
  levels: (Pick<TaughtLevel, "discipline" | "name"> & LevelCompletion)[];
  skills: PractisedSkill[];
  mastered: Milestone[];
  firstLandings: Milestone[];
  visits: Visit[];
  results: CompetitionResult[];
}

export interface TermReport extends AcademyPeriod {
  /** The athlete's name, or the group's. */
  subject: string;
  athletes: AthleteReport[];
}

/** Every level of the disciplines that the athlete has begun, in teaching order. */
function listTaughtLevels({ db }: Scope, athleteId: string): Promise<TaughtLevel[]> {
  const begun = db
    .select({ id: levels.disciplineId })
    .from(skillStatuses)
    .innerJoin(skills, eq(skills.id, skillStatuses.skillId))
    .innerJoin(levels, eq(levels.id, skills.levelId))
    .where(and(eq(skillStatuses.athleteId, athleteId), sql`(state <> 'not_started' or last_tried_on is not null)`));
  return db
    .select({
      discipline: disciplines.name,
      name: levels.name,
      skills: sql<TaughtLevel["skills"]>`array_to_json(array(
        select json_build_object('id', id, 'name', name, 'archived', archived)
        from skills where level_id = levels.id order by "order"))`,
    })
    .from(levels)
    .innerJoin(disciplines, eq(disciplines.id, levels.disciplineId))
    .where(and(inArray(disciplines.id, begun), eq(levels.deleted, false)))
    .orderBy(disciplines.nameKey, levels.order);
}

function listVisits({ db }: Scope, athleteId: string, { from, to }: DayRange): Promise<Visit[]> {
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

async function reportOn(scope: Scope, athlete: Member, range: DayRange): Promise<AthleteReport> {
  const { id } = athlete;
  const { from, to } = range;
  const { timezone } = scope.actor;
  const [taught, tried, statuses, changesSince, visits, results] = await Promise.all([
    listTaughtLevels(scope, id),
    listTallies(scope, and(eq(tallies.athleteId, id), between(tallies.day, from, to), gt(tallies.attempts, 0))),
    listSkillStatuses(scope, eq(skillStatuses.athleteId, id)),
    listStateChanges(
      scope,
      and(eq(stateChanges.athleteId, id), gte(stateChanges.at, instantAt(from, "00:00", timezone))),
    ),
    listVisits(scope, id, range),
    listCompetitionResults(scope, and(eq(competitionEntries.athleteId, id), between(competitions.date, from, to))),
  ]);
  const changes = changesSince.map((change) => ({ ...change, day: dayOf(change.at, timezone) }));
  const states = statesOn(to, statuses, changes);
  const stateOf = (skillId: string): MasteryState => states.get(skillId) ?? "not_started";
  const taughtSkills = taught.flatMap((level) => level.skills.map((skill) => ({ ...skill, level })));
  const names = new Map(taughtSkills.map((skill) => [skill.id, skill.name]));
  const named = ({ skillId, day }: { skillId: string; day: Day }): Milestone => ({
    name: names.get(skillId) ?? "",
    day,
  });
  return {
    athlete,
    visits,
    results,
    levels: taught.map((level) => ({ ...level, ...levelCompletion(level.skills, stateOf) })),
    skills: taughtSkills.flatMap((skill) => {
      const own = tried.filter((tally) => tally.skillId === skill.id);
      return own.length > 0 ? { ...skill, ...pool(own), state: stateOf(skill.id), trend: beforeAndAfter(own) } : [];
    }),
    mastered: masteredWithin(changes, range).map(named),
    firstLandings: firstLandings(statuses, range).map(named),
  };
}

async function termReport(scope: Scope, subject: string, roster: Member[], query: PeriodQuery): Promise<TermReport> {
  const frame = await resolvePeriod(scope, query);
  const athletes: AthleteReport[] = [];
  // One at a time, so that a large group leaves connections for everyone else.
  for (const athlete of roster) athletes.push(await reportOn(scope, athlete, frame.period));
  return { ...frame, subject, athletes };
}

export async function getAthleteReport(scope: Scope, athleteId: string, query: PeriodQuery): Promise<TermReport> {
  await requireAthlete(scope, athleteId);
  const athlete = await getMember(scope, athleteId);
  return termReport(scope, athlete.displayName, [athlete], query);
}

export async function getGroupReport(scope: Scope, group: string, query: PeriodQuery): Promise<TermReport> {
  const roster = (await listMembers(scope)).filter(
    ({ status, groups }) => status !== "removed" && groups.some((name) => nameKey(name) === nameKey(group)),
  );
  found(roster, "group");
  return termReport(scope, group, roster, query);
}
