import { isStaff, type NewAttempt } from "@rollaway/contracts";
import { sql } from "drizzle-orm";
import { preparedStatement } from "../db/client";
import { attempts } from "../db/schema/attempts";
import type { AcademyWrite } from "../lib/context";
import type { Feeds } from "../lib/feed";
import { openSessionIds } from "./session-read.service";
import { type AthleteSkill, refreshStatuses } from "./tally.service";

type Stamp = AcademyWrite["stamp"];
type Column = keyof NewAttempt;

const insertAttempts = preparedStatement<Stamp & Record<Column | "loggedBy" | "now", string>, AthleteSkill>(
  "insert_attempts",
  (value) => sql`
    with inserted as (
      insert into attempts (academy_id, version, logged_by, id, session_id, athlete_id, skill_id, landed, deleted, at)
      select ${value("academyId")}, ${value("version")}, ${value("loggedBy")}, id, session_id, athlete_id, skill_id,
        landed, deleted, least(to_timestamp(at / 1000), ${value("now")})
      from unnest(
        ${value("id")}::uuid[], ${value("sessionId")}::uuid[], ${value("athleteId")}::uuid[], ${value("skillId")}::uuid[],
        ${value("landed")}::bool[], ${value("deleted")}::bool[], ${value("at")}::float8[]
      ) as sent(id, session_id, athlete_id, skill_id, landed, deleted, at)
      returning academy_id, version, session_id, athlete_id, skill_id, landed, deleted
    )
    insert into tallies (academy_id, version, session_id, athlete_id, skill_id, day, attempts, landings)
    select academy_id, version, session_id, athlete_id, skill_id, (select day from sessions where id = session_id),
      count(*) filter (where not deleted), count(*) filter (where landed and not deleted)
    from inserted group by academy_id, version, session_id, athlete_id, skill_id
    on conflict (session_id, athlete_id, skill_id) do update set version = excluded.version,
      attempts = tallies.attempts + excluded.attempts, landings = tallies.landings + excluded.landings
    returning athlete_id as "athleteId", skill_id as "skillId"`,
);

const undoAttempts = preparedStatement<Stamp & { ids: string[] }, AthleteSkill>(
  "undo_attempts",
  (value) => sql`
    with undone as (
      update attempts set deleted = true, version = ${value("version")}
      where id = any(${value("ids")}::uuid[]) and academy_id = ${value("academyId")} and not deleted
      returning session_id, athlete_id, skill_id, landed
    )
    update tallies set version = ${value("version")},
      attempts = tallies.attempts - taken.attempts, landings = tallies.landings - taken.landings
    from (
      select session_id, athlete_id, skill_id, count(*) as attempts, count(*) filter (where landed) as landings
      from undone group by session_id, athlete_id, skill_id
    ) as taken
    where (tallies.session_id, tallies.athlete_id, tallies.skill_id) = (taken.session_id, taken.athlete_id, taken.skill_id)
    returning tallies.athlete_id as "athleteId", tallies.skill_id as "skillId"`,
);

/** Stores checked attempts in the order given, and keeps tallies and outcomes in step with them. */
export async function storeAttempts(
  write: AcademyWrite,
  loggedBy: string,
  added: readonly NewAttempt[],
  undoneIds: string[],
): Promise<void> {
  const { db, stamp, now } = write;
  // Ids, flags and numbers need no quoting, and the driver's own quoting is a large part of a batch's cost.
  const column = (read: (attempt: NewAttempt) => string | number | boolean): string => `{${added.map(read).join()}}`;
  const inserted =
    added.length === 0
      ? []
      : await insertAttempts(db, {
          ...stamp,
          now,
          loggedBy,
          id: column((attempt) => attempt.id),
          sessionId: column((attempt) => attempt.sessionId),
          athleteId: column((attempt) => attempt.athleteId),
          skillId: column((attempt) => attempt.skillId),
          landed: column((attempt) => attempt.landed),
          deleted: column((attempt) => attempt.deleted ?? false),
          at: column((attempt) => Math.max(0, Date.parse(attempt.at))),
        });
  const undone = undoneIds.length === 0 ? [] : await undoAttempts(db, { ...stamp, ids: undoneIds });
  await refreshStatuses(write, [...inserted, ...undone]);
}

// Raw attempts serve undo, so only staff get them, and only while their session can be edited.
export const attemptFeeds: Feeds<"attempts"> = {
  attempts: {
    table: attempts,
    visible: (scope) =>
      isStaff(scope.actor.role) ? sql`${attempts.sessionId} = any(${openSessionIds(scope)})` : sql`false`,
    load({ db }, where) {
      const { id, sessionId, athleteId, skillId, loggedBy, landed, deleted, at, arrival } = attempts;
      return db
        .select({ id, sessionId, athleteId, skillId, loggedBy, landed, deleted, at, arrival })
        .from(attempts)
        .where(where)
        .orderBy(sessionId, athleteId, arrival);
    },
  },
};
