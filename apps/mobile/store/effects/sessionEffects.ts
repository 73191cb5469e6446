import type { RosterEntry } from "@rollaway/contracts";
import { dayOf, type SessionEvent, stateAfter } from "@rollaway/progress";
import { sessionTallies, timezoneOf } from "../queries";
import { findRow, type TablesDraft } from "../tables";
import type { Effects } from "./effect";

export function withAthletes(roster: RosterEntry[], athleteIds: string[]): RosterEntry[] {
  const added = athleteIds.filter((athleteId) => !roster.some((entry) => entry.athleteId === athleteId));
  return [...roster, ...added.map((athleteId) => ({ athleteId, coachNote: "", absent: false }))];
}

export function withEntry(roster: RosterEntry[], athleteId: string, fields: Partial<RosterEntry>): RosterEntry[] {
  return roster.map((entry) => (entry.athleteId === athleteId ? { ...entry, ...fields } : entry));
}

// `finishedAt` stays empty: the 7 days start when the Finish reaches the server.
function advance(draft: TablesDraft, sessionId: string, event: SessionEvent): void {
  const session = findRow(draft.tables, "sessions", sessionId);
  const state = session && stateAfter(session.state, event);
  if (state) draft.patch("sessions", sessionId, { state });
}

export const sessionEffects: Effects = {
  createSession(draft, { body: { athleteIds, ...fields } }, { id, memberId }) {
    draft.put("sessions", {
      coachId: memberId,
      ...fields,
      id,
      day: dayOf(fields.startsAt, timezoneOf(draft.tables)),
      state: "planned",
      finishedAt: null,
      roster: withAthletes([], athleteIds),
    });
  },
  updateSession(draft, { params, body: { addAthleteIds = [], removeAthleteIds = [], ...fields } }) {
    const session = findRow(draft.tables, "sessions", params.id);
    if (!session) return;
    const kept = session.roster.filter((entry) => !removeAthleteIds.includes(entry.athleteId));
    const day = dayOf(fields.startsAt ?? session.startsAt, timezoneOf(draft.tables));
    draft.put("sessions", { ...session, ...fields, day, roster: withAthletes(kept, addAthleteIds) });
    if (day === session.day) return;
    for (const tally of sessionTallies(draft.tables, session)) draft.put("tallies", { ...tally, day });
  },
  updateRosterEntry(draft, { params, body }) {
    const session = findRow(draft.tables, "sessions", params.id);
    if (session) draft.put("sessions", { ...session, roster: withEntry(session.roster, params.athleteId, body) });
  },
  finishSession: (draft, { params }) => advance(draft, params.id, "finish"),
  cancelSession: (draft, { params }) => advance(draft, params.id, "cancel"),
};
