import type { AthleteHistory, SessionCounts, SkillHistory } from "@rollaway/contracts";
import { groupBy, pool } from "@rollaway/progress";
import type { AthleteSkill } from "./queries";
import { findRow, rowsOf, type Tables } from "./tables";

/** A device holds all of a session's tallies or none, and its copy has the queued taps, so it replaces the server's. */
function withHeld<Part extends SessionCounts>(
  older: readonly Part[] | undefined,
  held: readonly Part[],
  timeOf: (part: Part) => string,
): Part[] {
  const bySession = new Map([...(older ?? []), ...held].map((part) => [part.sessionId, part]));
  return [...bySession.values()]
    .filter((part) => part.attempts > 0)
    .sort((a, b) => Date.parse(timeOf(a)) - Date.parse(timeOf(b)) || (a.sessionId < b.sessionId ? -1 : 1));
}

/** Joins what the device holds to the server's reply about the days before the sync horizon. */
export function athleteHistory(tables: Tables, athleteId: string, older?: AthleteHistory): AthleteHistory {
  const bySession = groupBy(rowsOf(tables, "tallies", athleteId), (tally) => tally.sessionId);
  const held = [...bySession].map(([sessionId, tallies]) => ({ sessionId, day: tallies[0].day, ...pool(tallies) }));
  return { sessions: withHeld(older?.sessions, held, (part) => part.day) };
}

export function skillHistory(tables: Tables, { athleteId, skillId }: AthleteSkill, older?: SkillHistory): SkillHistory {
  const held = rowsOf(tables, "tallies", athleteId)
    .filter((tally) => tally.skillId === skillId)
    .map(({ sessionId, day, attempts, landings }) => {
      const { title = "Session", startsAt = day } = findRow(tables, "sessions", sessionId) ?? {};
      return { sessionId, day, attempts, landings, title, startsAt };
    });
  const changes = [...(older?.changes ?? []), ...rowsOf(tables, "stateChanges", athleteId)].filter(
    (change) => change.skillId === skillId,
  );
  return {
    sessions: withHeld(older?.sessions, held, (part) => part.startsAt),
    changes: [...new Map(changes.map((change) => [change.id, change])).values()].sort(
      (a, b) => Date.parse(a.at) - Date.parse(b.at),
    ),
  };
}
