import {
  type Attempt,
  attemptGroup,
  byTapOrder,
  type Session,
  type SkillStatus,
  type Tally,
  untriedStatus,
} from "@rollaway/contracts";
import { findRow, rowsOf, type Tables } from "./tables";

export type AthleteSkill = Pick<SkillStatus, "athleteId" | "skillId">;

export function timezoneOf(tables: Tables): string {
  return rowsOf(tables, "academies")[0]?.timezone ?? "UTC";
}

export function statusOf(tables: Tables, pair: AthleteSkill): SkillStatus {
  return findRow(tables, "skillStatuses", pair.skillId, pair.athleteId) ?? untriedStatus(pair);
}

/** The pair's tallies that hold attempts, from the sync horizon on. */
export function skillTallies(tables: Tables, { athleteId, skillId }: AthleteSkill): Tally[] {
  return rowsOf(tables, "tallies", athleteId).filter((tally) => tally.skillId === skillId && tally.attempts > 0);
}

export function sessionTallies(tables: Tables, session: Session): Tally[] {
  return session.roster.flatMap(({ athleteId }) =>
    rowsOf(tables, "tallies", athleteId).filter((tally) => tally.sessionId === session.id),
  );
}

export function skillHasHistory(tables: Tables, skillId: string): boolean {
  return rowsOf(tables, "members").some(({ id: athleteId }) => {
    const { recent, state } = statusOf(tables, { athleteId, skillId });
    return recent !== "" || state !== "not_started";
  });
}

/** The attempt that Undo would remove. */
export function lastAttempt(tables: Tables, of: Pick<Attempt, "sessionId" | "athleteId">): Attempt | undefined {
  return rowsOf(tables, "attempts", attemptGroup(of)).reduce<Attempt | undefined>(
    (last, attempt) => (attempt.deleted || (last && byTapOrder(last, attempt) > 0) ? last : attempt),
    undefined,
  );
}
