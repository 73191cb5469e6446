import { type Session, type SessionResult, sessionResult } from "@rollaway/contracts";
import { useMemo } from "react";
import { rowsOf } from "../store/tables";
import { useCalendar } from "./useCalendar";
import { useFocusedTables } from "./useFocusedTables";
import { type Remote, useRemote } from "./useRemote";
import { useRow } from "./useRows";
import { useClosedReason } from "./useSessions";

export type SessionWithResults = Session & { results: SessionResult[] };

/** From the device where it holds all of the session's tallies, and otherwise from the server. */
export function useSessionResults(sessionId: string): Remote<SessionWithResults> {
  const tables = useFocusedTables();
  const session = useRow("sessions", sessionId);
  const { horizon } = useCalendar();
  const isLocked = useClosedReason(session) === "session_locked";
  const held = useMemo(() => {
    if (!session || (isLocked && session.day < horizon)) return undefined;
    const results = session.roster.map((entry) =>
      sessionResult(
        session,
        entry,
        rowsOf(tables, "tallies", entry.athleteId),
        rowsOf(tables, "stateChanges", entry.athleteId),
      ),
    );
    return { ...session, results };
  }, [session, isLocked, horizon, tables]);
  const remote = useRemote("getSessionResults", held ? null : { params: { id: sessionId } });
  return { ...remote, data: held ?? remote.data?.item };
}
