import type { Session } from "@rollaway/contracts";
import type { Scope } from "../lib/context";
import { getSessionResult, getSessionResults } from "../services/result.service";
import {
  cancelSession,
  createSession,
  finishSession,
  updateRosterEntry,
  updateSession,
} from "../services/session.service";
import { getSession, listSessions } from "../services/session-read.service";
import type { Router } from "./router";

function namedSession(scope: Scope, { params }: { params: { id: string } }): Promise<Session> {
  return getSession(scope, params.id);
}

export function sessionRoutes({ on, write }: Router): void {
  on("listSessions", (scope, { query }) => listSessions(scope, query));
  on("getSession", async (scope, { params }) => ({ item: await getSession(scope, params.id) }));
  write(
    "createSession",
    (tx, { body }) => createSession(tx, body),
    (scope, { id }) => getSession(scope, id),
  );
  write("updateSession", (tx, { params, body }) => updateSession(tx, params.id, body), namedSession);
  write(
    "updateRosterEntry",
    (tx, { params, body }) => updateRosterEntry(tx, params.id, params.athleteId, body),
    namedSession,
  );
  write("finishSession", (tx, { params }) => finishSession(tx, params.id), namedSession);
  write("cancelSession", (tx, { params }) => cancelSession(tx, params.id), namedSession);

  on("getSessionResults", async (scope, { params }) => ({ item: await getSessionResults(scope, params.id) }));
  on("getSessionResult", async (scope, { params }) => ({
    item: await getSessionResult(scope, params.id, params.athleteId),
  }));
}
