import { type Attempt, attemptGroup, byTapOrder, type Session, tallyKey } from "@rollaway/contracts";
import { appendOutcome, type Day, removeOutcome, stateAfter } from "@rollaway/progress";
import { skillTallies, statusOf } from "../queries";
import { findRow, rowsOf, type Tables, type TablesDraft } from "../tables";
import type { Effects } from "./effect";
import { withAthletes, withEntry } from "./sessionEffects";

function earliest(days: (Day | null)[]): Day | null {
  return days.filter(Boolean).sort()[0] ?? null;
}

function latest(days: (Day | null)[]): Day | null {
  return days.filter(Boolean).sort().pop() ?? null;
}

/** Adds the attempt to its tally, or takes it out. Returns how many attempts the tally then has. */
function count(draft: TablesDraft, attempt: Attempt, day: Day, step: 1 | -1): number {
  const { sessionId, athleteId, skillId } = attempt;
  const before = findRow(draft.tables, "tallies", tallyKey(attempt), athleteId);
  const attempts = (before?.attempts ?? 0) + step;
  const landings = (before?.landings ?? 0) + (attempt.landed ? step : 0);
  draft.put("tallies", { sessionId, day, athleteId, skillId, attempts, landings });
  return attempts;
}

function log(draft: TablesDraft, attempt: Attempt, session: Session): void {
  const { athleteId, landed } = attempt;
  const state = stateAfter(session.state, "log") ?? session.state;
  if (state !== session.state || !session.roster.some((entry) => entry.athleteId === athleteId && !entry.absent)) {
    const roster = withEntry(withAthletes(session.roster, [athleteId]), athleteId, { absent: false });
    draft.put("sessions", { ...session, state, roster });
  }
  draft.put("attempts", attempt);
  if (attempt.deleted) return;
  const isFirstOfSession = count(draft, attempt, session.day, 1) === 1;
  const status = statusOf(draft.tables, attempt);
  draft.put("skillStatuses", {
    ...status,
    recent: appendOutcome(status.recent, landed, isFirstOfSession),
    firstLandedOn: earliest([status.firstLandedOn, landed ? session.day : null]),
    lastTriedOn: latest([status.lastTriedOn, session.day]),
  });
}

function countLaterAttempts(tables: Tables, attempt: Attempt): number {
  return skillTallies(tables, attempt).reduce((later, tally) => {
    const held = rowsOf(tables, "attempts", attemptGroup(tally)).filter((other) => other.skillId === attempt.skillId);
    if (held.length > 0) return later + held.filter((other) => !other.deleted && byTapOrder(other, attempt) > 0).length;
    // A locked session's attempts aren't on the phone, so its start stands in for their times.
    const startsAt = findRow(tables, "sessions", tally.sessionId)?.startsAt ?? "";
    return startsAt > attempt.at ? later + tally.attempts : later;
  }, 0);
}

function undo(draft: TablesDraft, attempt: Attempt, { day }: Session): void {
  const later = countLaterAttempts(draft.tables, attempt);
  draft.put("attempts", { ...attempt, deleted: true });
  count(draft, attempt, day, -1);
  const status = statusOf(draft.tables, attempt);
  const tried = skillTallies(draft.tables, attempt);
  const landedDays = tried.filter((tally) => tally.landings > 0).map((tally) => tally.day);
  draft.put("skillStatuses", {
    ...status,
    recent: removeOutcome(status.recent, later),
    firstLandedOn: status.firstLandedOn === day ? earliest(landedDays) : status.firstLandedOn,
    lastTriedOn: latest(tried.map((tally) => tally.day)),
  });
}

export const attemptEffects: Effects = {
  logAttempts(draft, { body }, { memberId, place }) {
    for (const sent of body.attempts) {
      const session = findRow(draft.tables, "sessions", sent.sessionId);
      if (!session) continue;
      const held = findRow(draft.tables, "attempts", sent.id, attemptGroup(sent));
      if (!held) log(draft, { ...sent, deleted: sent.deleted ?? false, loggedBy: memberId, arrival: place }, session);
      else if (sent.deleted && !held.deleted) undo(draft, held, session);
    }
  },
};
