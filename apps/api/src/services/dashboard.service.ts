import type { Dashboard, DashboardQuery } from "@rollaway/contracts";
import { type DayRange, instantAt, isSameRange, pool, shiftDay, termOn } from "@rollaway/progress";
import { type SQL, sql } from "drizzle-orm";
import type { Scope } from "../lib/context";
import { found } from "../lib/found";
import { getDiscipline } from "./curriculum-read.service";
import { resolvePeriod } from "./period.service";

interface Filter extends DayRange {
  timezone: string;
  disciplineId?: string;
}

type Activity = Pick<Dashboard, "activeAthletes" | "firstSessionDay" | "weeks" | "levels" | "coaches">;

function isSkillInDiscipline({ disciplineId }: Filter): SQL {
  if (!disciplineId) return sql`true`;
  return sql`skill_id in (
    select skills.id from skills join levels on levels.id = level_id where discipline_id = ${disciplineId})`;
}

function isVideoInDiscipline(videoId: SQL, filter: Filter): SQL {
  if (!filter.disciplineId) return sql`true`;
  return sql`${videoId} in (select video_id from video_tags where ${isSkillInDiscipline(filter)})`;
}

function isInRange(timestamp: SQL, { from, to, timezone }: Filter): SQL {
  const start = instantAt(from, "00:00", timezone);
  const end = instantAt(shiftDay(to, 1), "00:00", timezone);
  return sql`${timestamp} >= ${start} and ${timestamp} < ${end}`;
}

// One scan of `tallies` aggregates by session, skill and athlete. The later CTEs read only those aggregates.
async function readActivity({ db, actor }: Scope, filter: Filter): Promise<Activity> {
  const inAcademy = sql`academy_id = ${actor.academyId}`;
  const inDays = sql`day between ${filter.from} and ${filter.to}`;
  const { rows } = await db.execute<Activity>(sql`
    with sums as materialized (
      select session_id, skill_id, athlete_id, sum(attempts) as attempts, sum(landings) as landings
      from tallies where ${inAcademy} and ${inDays} and attempts > 0 and ${isSkillInDiscipline(filter)}
      group by grouping sets (session_id, skill_id, athlete_id)
    ), counted_sessions as materialized (
      select day, coach_id, (state = 'completed')::int as sessions,
        coalesce(attempts, 0) as attempts, coalesce(landings, 0) as landings
      from sessions left join sums on session_id = id
      where ${inAcademy} and ${inDays} and (attempts > 0 or state = 'completed' and ${!filter.disciplineId})
    ), by_week as (
      select date_trunc('week', day::timestamp)::date as week,
        sum(sessions) as sessions, sum(attempts) as attempts, sum(landings) as landings
      from counted_sessions group by 1
    ), by_level as (
      select level_id as "levelId", sum(attempts) as attempts, sum(landings) as landings
      from sums join skills on id = skill_id and ${inAcademy} group by 1
    ), by_coach as (
      select coach_id as "coachId",
        sum(sessions) as sessions, sum(attempts) as attempts, sum(clips) as clips, sum(feedback) as feedback
      from (
        select coach_id, sessions, attempts, 0 as clips, 0 as feedback from counted_sessions
        union all select uploader_id, 0, 0, 1, 0 from videos
        where ${inAcademy} and status = 'ready' and ${isInRange(sql`recorded_at`, filter)}
          and ${isVideoInDiscipline(sql`id`, filter)}
        union all select coach_id, 0, 0, 0, 1 from feedback
        where ${inAcademy} and ${isInRange(sql`sent_at`, filter)}
          and ${isVideoInDiscipline(sql`video_id`, filter)}
      ) as activity group by 1
    )
    select (select count(athlete_id)::int from sums) as "activeAthletes",
      (select to_char(min(day), 'YYYY-MM-DD') from sessions where ${inAcademy} and state = 'completed') as "firstSessionDay",
      array_to_json(array(select by_week from by_week order by week)) as weeks,
      array_to_json(array(select by_level from by_level order by "levelId")) as levels,
      array_to_json(array(select by_coach from by_coach order by "coachId")) as coaches`);
  return found(rows, "dashboard");
}

/** Counts the athlete-skill pairs whose latest state change is to mastered and matches `filter`, excluding imports. */
async function countMastered({ db, actor }: Scope, filter: Filter): Promise<number> {
  // Bounding `later` by academy and `rangeStart` lets PostgreSQL use a hash anti-join instead of a lookup per row.
  const rangeStart = instantAt(filter.from, "00:00", filter.timezone);
  const { rows } = await db.execute<{ count: number }>(sql`
    select count(*)::int from state_changes as change
    where academy_id = ${actor.academyId} and ${isSkillInDiscipline(filter)} and ${isInRange(sql`at`, filter)}
      and "to" = 'mastered' and source <> 'imported'
      and not exists (
        select from state_changes as later
        where later.academy_id = ${actor.academyId} and later.at >= ${rangeStart}
          and later.athlete_id = change.athlete_id and later.skill_id = change.skill_id and later.at > change.at
      )`);
  return found(rows, "dashboard").count;
}

export async function getDashboard(scope: Scope, { disciplineId, ...range }: DashboardQuery): Promise<Dashboard> {
  const { academy, today, period } = await resolvePeriod(scope, range);
  if (disciplineId) await getDiscipline(scope, disciplineId);
  const term = termOn(today, academy.terms);
  const filter = { ...period, timezone: academy.timezone, disciplineId };
  const masteredInPeriod = countMastered(scope, filter);
  const [activity, mastered, masteredThisTerm] = await Promise.all([
    readActivity(scope, filter),
    masteredInPeriod,
    isSameRange(term, period) ? masteredInPeriod : countMastered(scope, { ...filter, ...term }),
  ]);
  const sessions = activity.weeks.reduce((sum, week) => sum + week.sessions, 0);
  return { period, ...activity, ...pool(activity.weeks), sessions, mastered, masteredThisTerm };
}
