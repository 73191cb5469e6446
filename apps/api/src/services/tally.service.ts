import type { Tally } from "@rollaway/contracts";
import { dayOf, KEPT_OUTCOMES } from "@rollaway/progress";
import { and, eq, gte, or, type SQL, sql } from "drizzle-orm";
import { preparedStatement } from "../db/client";
import { tallies } from "../db/schema/attempts";
import { sessions } from "../db/schema/sessions";
import type { AcademyWrite, Actor, Scope } from "../lib/context";
import type { Feeds } from "../lib/feed";
import { visibleAthlete } from "./access.service";
import { openSessionIds } from "./session-read.service";

export interface AthleteSkill {
  athleteId: string;
  skillId: string;
}

function visibleTally(actor: Actor): SQL | undefined {
  return and(eq(tallies.academyId, actor.academyId), visibleAthlete(actor, tallies.athleteId));
}

export function listTallies({ db, actor }: Scope, where: SQL | undefined): Promise<Tally[]> {
  const { sessionId, day, athleteId, skillId, attempts, landings } = tallies;
  return db
    .select({ sessionId, day, athleteId, skillId, attempts, landings })
    .from(tallies)
    .where(and(visibleTally(actor), where))
    .orderBy(day, sessionId, athleteId, skillId);
}

const upsertStatuses = preparedStatement<AcademyWrite["stamp"] & { athleteIds: string[]; skillIds: string[] }>(
  "upsert_statuses",
  (value) => sql`
    insert into skill_statuses (academy_id, version, athlete_id, skill_id, recent, first_landed_on, last_tried_on)
    select ${value("academyId")}, ${value("version")}, pair.athlete_id, pair.skill_id, outcomes.recent, days.*
    from (select distinct * from unnest(${value("athleteIds")}::uuid[], ${value("skillIds")}::uuid[])) as pair(athlete_id, skill_id),
    lateral (
      select reverse(array_to_string(array(
        select case when session_id <> lag(session_id) over newest_first then ' ' else '' end
          || case when landed then '1' else '0' end
        from attempts where athlete_id = pair.athlete_id and skill_id = pair.skill_id and not deleted
        window newest_first as (order by at desc, arrival desc)
        order by at desc, arrival desc limit ${sql.raw(String(KEPT_OUTCOMES))}
      ), '')) as recent
    ) as outcomes,
    lateral (
      select min(day) filter (where landings > 0), max(day) filter (where attempts > 0)
      from tallies where athlete_id = pair.athlete_id and skill_id = pair.skill_id
    ) as days
    on conflict (athlete_id, skill_id) do update set version = excluded.version, recent = excluded.recent,
      first_landed_on = excluded.first_landed_on, last_tried_on = excluded.last_tried_on`,
);

/** Works out each pair's latest outcomes and milestone days again, after its attempts or their days changed. */
export async function refreshStatuses({ db, stamp }: AcademyWrite, pairs: readonly AthleteSkill[]): Promise<void> {
  if (pairs.length === 0) return;
  await upsertStatuses(db, {
    ...stamp,
    athleteIds: pairs.map((pair) => pair.athleteId),
    skillIds: pairs.map((pair) => pair.skillId),
  });
}

/** Moves one session, or all of the academy's, to the day that its start now falls on, with its tallies. */
export async function redateSessions(write: AcademyWrite, sessionId?: string): Promise<void> {
  const { db, stamp, timezone } = write;
  const dated = await db
    .select({ id: sessions.id, startsAt: sessions.startsAt, day: sessions.day })
    .from(sessions)
    .where(and(eq(sessions.academyId, stamp.academyId), sessionId ? eq(sessions.id, sessionId) : undefined));
  const moves = dated.flatMap((session) => {
    const day = dayOf(session.startsAt, timezone);
    return day === session.day ? [] : [{ id: session.id, day }];
  });
  if (moves.length === 0) return;
  const { rows } = await db.execute<{ athleteId: string; skillId: string }>(sql`
    with moved as (
      update sessions set day = move.day, version = ${stamp.version}
      from json_to_recordset(${JSON.stringify(moves)}) as move(id uuid, day date)
      where move.id = sessions.id returning move.*
    )
    update tallies set day = moved.day, version = ${stamp.version} from moved where moved.id = tallies.session_id
    returning athlete_id as "athleteId", skill_id as "skillId"`);
  await refreshStatuses(write, rows);
}

export const tallyFeeds: Feeds<"tallies"> = {
  tallies: {
    table: tallies,
    visible: ({ actor }) => visibleTally(actor),
    recent: (horizon, scope) =>
      or(gte(tallies.day, horizon), sql`${tallies.sessionId} = any(${openSessionIds(scope)})`),
    load: listTallies,
  },
};
