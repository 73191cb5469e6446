import {
  type Attempt,
  attemptGroup,
  byTapOrder,
  type CallInput,
  type CallName,
  type CollectionName,
  collections,
  type RowOf,
  type Session,
} from "@rollaway/contracts";
import { filterBlockSkills } from "../../lib/sessionPlan";
import { findRow, rowsOf, type Tables } from "../tables";

// What a restore from a backup took from the server, found by setting a phone's cache beside a fresh one.

export interface Comparison {
  memberId: string;
  held: Tables;
  restored: Tables;
}

export type Redo = { [Name in CallName]: [Name, CallInput<Name>] }[CallName];

function missing<Name extends CollectionName>({ held, restored }: Comparison, name: Name): RowOf<Name>[] {
  const { keyOf, groupOf } = collections[name];
  return rowsOf(held, name).filter((row) => !findRow(restored, name, keyOf(row), groupOf(row)));
}

/** Each phone speaks for its own member, and for staff who joined after the backup and so are members no more. */
function isOurs({ memberId, restored }: Comparison, authorId: string): boolean {
  return authorId === memberId || !findRow(restored, "members", authorId);
}

/** The athletes and skills that attempts may name. Only an admin can add them. */
export function lostGroundwork(comparison: Comparison): Redo[] {
  const inOrder = <Row extends { order: number }>(rows: Row[]): Row[] => rows.sort((a, b) => a.order - b.order);
  const athletes = missing(comparison, "members").filter((row) => row.role === "athlete" && row.status !== "removed");
  return [
    ...athletes.map((athlete): Redo => ["createMember", { body: { ...athlete, email: null } }]),
    ...missing(comparison, "disciplines").map((body): Redo => ["createDiscipline", { body }]),
    ...inOrder(missing(comparison, "levels")).map((body): Redo => ["createLevel", { body }]),
    ...inOrder(missing(comparison, "skills")).map((body): Redo => ["createSkill", { body }]),
  ];
}

/** Leaves out whatever the server no longer knows, which would have the whole session refused. */
function replan({ coachId, blocks, roster, ...session }: Session, restored: Tables): Redo {
  const isSkill = (id: string): boolean => findRow(restored, "skills", id) !== undefined;
  const body = {
    ...session,
    coachId: findRow(restored, "members", coachId)?.status === "active" ? coachId : undefined,
    athleteIds: roster.map((entry) => entry.athleteId).filter((id) => findRow(restored, "members", id)),
    blocks: filterBlockSkills(blocks, isSkill),
  };
  return ["createSession", { body }];
}

export function lostSessions(comparison: Comparison): Redo[] {
  return missing(comparison, "sessions").map((session) => replan(session, comparison.restored));
}

/** The member's own taps, in order, and every undo: whose undo it was isn't recorded. */
export function lostAttempts(comparison: Comparison): Attempt[] {
  const formerIds = missing(comparison, "members").flatMap(({ id, status }) => (status === "removed" ? id : []));
  return rowsOf(comparison.held, "attempts")
    .filter((attempt) => {
      if (formerIds.includes(attempt.athleteId)) return false;
      const stored = findRow(comparison.restored, "attempts", attempt.id, attemptGroup(attempt));
      return attempt.deleted ? !stored?.deleted : !stored && isOurs(comparison, attempt.loggedBy);
    })
    .sort(byTapOrder);
}

function lostNotes({ id, roster }: Session, stored: Session): Redo[] {
  const lacksNote = (athleteId: string): boolean =>
    stored.roster.some((entry) => entry.athleteId === athleteId && !entry.coachNote);
  return roster
    .filter((entry) => entry.coachNote && lacksNote(entry.athleteId))
    .map(({ athleteId, coachNote }) => ["updateRosterEntry", { params: { id, athleteId }, body: { coachNote } }]);
}

/** Finishes, with their notes to families, and cancellations. */
export function lostEndings({ held, restored }: Comparison): Redo[] {
  return rowsOf(held, "sessions").flatMap((session): Redo[] => {
    const stored = findRow(restored, "sessions", session.id);
    const params = { id: session.id };
    if (!stored || stored.state === session.state) return [];
    if (session.state === "cancelled") return [["cancelSession", { params }]];
    return session.state === "completed" ? [...lostNotes(session, stored), ["finishSession", { params }]] : [];
  });
}

/** Each names the state that it followed, so none overwrites a later change. */
export function lostStateChanges(comparison: Comparison): Redo[] {
  return missing(comparison, "stateChanges")
    .filter((change) => isOurs(comparison, change.changedBy))
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .flatMap(({ athleteId, skillId, sessionId, source, ...change }): Redo[] => {
      if (source === "imported") return [];
      const body = { ...change, source, sessionId: sessionId ?? undefined };
      return [["setSkillState", { params: { id: athleteId, skillId }, body }]];
    });
}
