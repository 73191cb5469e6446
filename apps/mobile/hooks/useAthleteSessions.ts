import type { Session } from "@rollaway/contracts";
import { useCalendar } from "./useCalendar";
import { useRemote } from "./useRemote";
import { useSessions } from "./useSessions";

function expects({ roster }: Session, athleteId: string): boolean {
  return roster.some((entry) => entry.athleteId === athleteId && !entry.absent);
}

/** Each of these athletes' next session, earliest first, and once where they share it. */
export function useNextSessions(athleteIds: readonly string[]): Session[] {
  const { today } = useCalendar();
  const coming = useSessions().filter(
    ({ state, day }) => day >= today && (state === "planned" || state === "in_progress"),
  );
  const next = athleteIds.map((athleteId) => coming.find((session) => expects(session, athleteId)));
  return coming.filter((session) => next.includes(session));
}

/** The completed sessions that the athlete came to lately, or else before a long break. The latest is first. */
export function useAttendedSessions(athleteId: string): Session[] {
  const { horizon } = useCalendar();
  const attended = (session: Session): boolean => session.state === "completed" && expects(session, athleteId);
  const held = useSessions().filter(attended).reverse();
  const older = useRemote("listSessions", held.length > 0 ? null : { query: { athleteId, before: horizon } });
  return older.data?.items.filter(attended) ?? held;
}
