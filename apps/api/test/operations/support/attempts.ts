import { logAttempt } from "../../../../mobile/store/logging";

/** Logs `count` landed attempts on `phone` for the world's first athlete and skill, and returns their ids. */
export function tapLanded(phone, world, sessionId, count = 1) {
  const tap = { sessionId, athleteId: world.athlete.id, skillId: world.skill.id, landed: true };
  return Array.from({ length: count }, () => phone.dispatch(logAttempt(tap)));
}

/** Reads the database directly. `tallyCount` must always equal `rowCount`. */
export async function countStoredAttempts(deployment, sessionId) {
  const [counts] = await deployment.queryRows(
    `select (select count(*)::int from attempts where session_id = $1 and not deleted) as "rowCount",
      (select coalesce(sum(attempts), 0)::int from tallies where session_id = $1) as "tallyCount"`,
    [sessionId],
  );
  return counts;
}
