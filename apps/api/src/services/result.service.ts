import { type Session, type SessionResult, sessionResult } from "@rollaway/contracts";
import { eq } from "drizzle-orm";
import { tallies } from "../db/schema/attempts";
import { stateChanges } from "../db/schema/mastery";
import type { Scope } from "../lib/context";
import { found } from "../lib/found";
import { requireAthlete } from "./access.service";
import { listStateChanges } from "./mastery.service";
import { getSession } from "./session-read.service";
import { listTallies } from "./tally.service";

export async function getSessionResults(
  scope: Scope,
  sessionId: string,
): Promise<Session & { results: SessionResult[] }> {
  const [session, counted, changes] = await Promise.all([
    getSession(scope, sessionId),
    listTallies(scope, eq(tallies.sessionId, sessionId)),
    listStateChanges(scope, eq(stateChanges.sessionId, sessionId)),
  ]);
  return { ...session, results: session.roster.map((entry) => sessionResult(session, entry, counted, changes)) };
}

export async function getSessionResult(scope: Scope, sessionId: string, athleteId: string): Promise<SessionResult> {
  await requireAthlete(scope, athleteId);
  const { results } = await getSessionResults(scope, sessionId);
  return found(
    results.filter((result) => result.athleteId === athleteId),
    "athlete in this session",
  );
}
