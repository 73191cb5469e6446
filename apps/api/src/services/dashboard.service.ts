import type { Dashboard, DashboardQuery } from "@rollaway/contracts";
import { type DayRange, instantAt, pool, shiftDay, termOn } from "@rollaway/progress";
import { type SQL, sql } from "drizzle-orm";
import type { Scope } from "../lib/context";
import { found } from "../lib/found";
import { getDiscipline } from "./curriculum-read.service";
import { resolvePeriod } from "./period.service";

interface Filter extends DayRange {
  disciplineId?: string;
}

type Activity = Pick<Dashboard, "activeAthletes" | "weeks" | "levels" | "coaches">;

function skillInDiscipline({ disciplineId }: Filter): SQL {
  if (!disciplineId) return sql`true`;
  return sql`skill_id in (
    select skills.id from skills join levels on levels.id = level_id where discipline_id = ${disciplineId})`;
}

function clipInDiscipline(videoId: SQL, filter: Filter): SQL {
  if (!filter.disciplineId) return sql`true`;
  return sql`${videoId} in (select video_id from video_tags where ${skillInDiscipline(filter)})`;
}

function instantsOf({ from, to }: DayRange, timezone: string): (instant: SQL) => SQL {
  const [start, end] = [from, shiftDay(to, 1)].map((day) => instantAt(day, "00:00", timezone));
  return (instant) => sql`${instant} >= ${start} and ${instant} < ${end}`;
}

// One pass over the tallies sums them three ways, and all that follows works on those few rows.
async function readActivity({ db, actor }: Scope, filter: Filter): Promise<Activity> {
  const inAcademy = sql`academy_id = ${actor.academyId}`;
  const inDays = sql`day between ${filter.from} and ${filter.to}`;
  const during = instantsOf(filter, actor.timezone);
  const { rows } = await db.execute<Activity>(sql`
    with sums as materialized (
      select session_id, skill_id, athlete_id, sum(attempts) as attempts, sum(landings) as landings
      from tallies where ${inAcademy} and ${inDays} and attempts > 0 and ${skillInDiscipline(filter)}
      group by grouping sets (session_id, skill_id, athlete_id)
    ), held as materialized (
      select day, coach_id, (state = 'completed')::int as sessions,
        coalesce(attempts, 0) as attempts, coalesce(landings, 0) as landings
      from sessions left join sums on session_id = id
      where ${inAcademy} and ${inDays} and (attempts > 0 or state = 'completed' and ${!filter.disciplineId})
    ), by_week as (
      select date_trunc('week', day::timestamp)::date as week,
        sum(sessions) as sessions, sum(attempts) as attempts, sum(landings) as landings
      from held group by 1
    ), by_level as (
      select level_id as "levelId", sum(attempts) as attempts, sum(landings) as landings
      from sums join skills on id = skill_id and ${inAcademy} group by 1
    ), by_coach as (
      select coach_id as "coachId",
        sum(sessions) as sessions, sum(attempts) as attempts, sum(clips) as clips, sum(feedback) as feedback
      from (
        select coach_id, sessions, attempts, 0 as clips, 0 as feedback from held
        union all select uploader_id, 0, 0, 1, 0 from videos
        where ${inAcademy} and status = 'ready' and ${during(sql`recorded_at`)} and ${clipInDiscipline(sql`id`, filter)}
        union all select coach_id, 0, 0, 0, 1 from feedback
        where ${inAcademy} and ${during(sql`sent_at`)} and ${clipInDiscipline(sql`video_id`, filter)}
      ) as work group by 1
    )
    select (select count(athlete_id)::int from sums) as "activeAthletes",
      array_to_json(array(select by_week from by_week order by week)) as weeks,
      array_to_json(array(select by_level from by_level order by "levelId")) as levels,
      array_to_json(array(select by_coach from by_coach order by "coachId")) as coaches`);
  return found(rows, "dashboard");
}

/** Counts the pairs whose present state is mastered, set in the range by anything but an import. */
async function countMastered({ db, actor }: Scope, filter: Filter): Promise<number> {
  const during = instantsOf(filter, actor.timezone);
  const { rows } = await db.execute<{ count: number }>(sql`
    select count(*)::int from skill_statuses as status join state_changes as change using (academy_id, athlete_id, skill_id)
    where academy_id = ${actor.academyId} and ${skillInDiscipline(filter)}
      and status.state = 'mastered' and ${during(sql`status.updated_at`)}
      and change."to" = 'mastered' and ${during(sql`change.at`)}
      and change.at = status.updated_at and change.source <> 'imported'`);
  return found(rows, "dashboard").count;
}

export async function getDashboard(scope: Scope, { disciplineId, ...days }: DashboardQuery): Promise<Dashboard> {
  const { academy, today, period } = await resolvePeriod(scope, days);
  if (disciplineId) await getDiscipline(scope, disciplineId);
  const term = termOn(today, academy.terms);
  const isThisTerm = term.from === period.from && term.to === period.to;
  const [activity, mastered, masteredThisTerm = mastered] = await Promise.all([
    readActivity(scope, { ...period, disciplineId }),
    countMastered(scope, { ...period, disciplineId }),
    isThisTerm ? undefined : countMastered(scope, { ...term, disciplineId }),
  ]);
  const sessions = activity.weeks.reduce((sum, week) => sum + week.sessions, 0);
  return { period, ...activity, ...pool(activity.weeks), sessions, mastered, masteredThisTerm };
}
