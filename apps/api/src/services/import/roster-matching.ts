import type { Member } from "@rollaway/contracts";
import { groupBy } from "@rollaway/progress";
import { addToGroup, indexById } from "../../lib/maps";
import { createAmbiguousNameError, requireSameName } from "./athletes";
import { findByExternalId, getMatchKey, hasOtherExternalId } from "./identity";
import { type PreviewBuilder, RowError } from "./preview";
import type { RosterRow } from "./roster-rows";

// A wrong match would show one family another's child, so every ambiguity is reported as a problem.

interface SavedAthlete extends Member {
  parents: { email: string | null }[];
}

export interface RosterMatch extends RosterRow {
  /** Undefined for a new athlete. */
  athlete?: SavedAthlete;
  hasNamesake?: boolean;
}

/** `oneMissing` and `bothMissing` mean that one side, or each side, has no value to compare. */
type Comparison = "equal" | "bothMissing" | "oneMissing" | "different";

/** The number of the row that matched each athlete. */
type RowByAthlete = Map<SavedAthlete, number>;

/** Namesakes are compared pairwise. This bounds the quadratic cost for one name. */
const MAX_PAIRS = 50 * 50;

/** The score of a row against a namesake, by the comparison of parents and then of birth years. 0 is no match. */
const MATCH_SCORES: Record<Comparison, Record<Comparison, number>> = {
  equal: { equal: 9, bothMissing: 8, oneMissing: 7, different: 4 },
  bothMissing: { equal: 6, bothMissing: 3, oneMissing: 2, different: 0 },
  oneMissing: { equal: 5, bothMissing: 2, oneMissing: 2, different: 0 },
  different: { equal: 0, bothMissing: 0, oneMissing: 0, different: 0 },
};

/** Breaks a tie between a current and a removed athlete. */
const CURRENT_MEMBER_BONUS = 0.5;

function compareBirthYears(a: RosterRow, b: RosterRow | SavedAthlete): Comparison {
  if (!a.birthYear && !b.birthYear) return "bothMissing";
  if (!a.birthYear || !b.birthYear) return "oneMissing";
  return a.birthYear === b.birthYear ? "equal" : "different";
}

/** One shared e-mail address counts as equal. */
function compareParents(a: RosterRow, b: RosterRow | SavedAthlete): Comparison {
  if (a.parents.length === 0 && b.parents.length === 0) return "bothMissing";
  if (a.parents.length === 0 || b.parents.length === 0) return "oneMissing";
  const emails = new Set(b.parents.map(({ email }) => email));
  return a.parents.some(({ email }) => emails.has(email)) ? "equal" : "different";
}

function scoreMatch(row: RosterRow, athlete: SavedAthlete): number {
  if (hasOtherExternalId(athlete.id, row.externalId)) return 0;
  const score = MATCH_SCORES[compareParents(row, athlete)][compareBirthYears(row, athlete)];
  return score > 0 && athlete.status !== "removed" ? score + CURRENT_MEMBER_BONUS : score;
}

function isDistinguishable(a: RosterRow, b: RosterRow): boolean {
  return compareBirthYears(a, b) === "different" || compareParents(a, b) === "different";
}

function requireDistinctRow(row: RosterRow, namesakes: RosterRow[]): void {
  const duplicate = namesakes.find((other) => other.row < row.row && !isDistinguishable(row, other));
  if (!duplicate) return;
  throw new RowError(
    `${row.displayName} is in row ${duplicate.row} too, and nothing tells the two apart. Delete one row, or give each its own birth year or Athlete ID.`,
  );
}

/** Different parents don't rule an athlete out, because the row may name the same child's second parent. */
function isPossibleMatch(row: RosterRow, athlete: SavedAthlete): boolean {
  return (
    athlete.status !== "removed" &&
    !hasOtherExternalId(athlete.id, row.externalId) &&
    compareBirthYears(row, athlete) !== "different"
  );
}

/** A row that would link a new family to `athlete` must not also fit another namesake. */
function requireUnambiguousLink(row: RosterRow, athlete: SavedAthlete, unmatchedAthletes: SavedAthlete[]): void {
  if (row.parents.length === 0 || compareParents(row, athlete) === "equal") return;
  const otherCount = unmatchedAthletes.filter((other) => isPossibleMatch(row, other)).length;
  if (otherCount > 0) throw createAmbiguousNameError(row, otherCount + 1);
}

function requireNewAthlete(row: RosterRow, unmatchedAthletes: SavedAthlete[]): void {
  if (row.externalId || !unmatchedAthletes.some((athlete) => isPossibleMatch(row, athlete))) return;
  throw new RowError(
    `The academy already has a ${row.displayName}, with other parents. For the same child, put one of those parents in this row too. For another child, add a different birth year or a new Athlete ID.`,
  );
}

/** Assigns athletes to rows greedily, highest score first. A row with several candidates is ambiguous. */
function findCandidates(rows: RosterRow[], athletes: SavedAthlete[]): Map<RosterRow, SavedAthlete[]> {
  const candidates = new Map<RosterRow, SavedAthlete[]>();
  let pairs = rows
    .flatMap((row) => athletes.map((athlete) => ({ row, athlete, score: scoreMatch(row, athlete) })))
    .filter(({ score }) => score > 0);
  while (pairs.length > 0) {
    const bestScore = Math.max(...pairs.map(({ score }) => score));
    const bestPairs = pairs.filter(({ score }) => score === bestScore);
    for (const { row, athlete } of bestPairs) addToGroup(candidates, row, athlete);
    const assigned = new Set(bestPairs.map(({ athlete }) => athlete));
    pairs = pairs.filter(({ row, athlete }) => !candidates.has(row) && !assigned.has(athlete));
  }
  return candidates;
}

function recordMatch(rowByAthlete: RowByAthlete, row: RosterRow, athlete: SavedAthlete): RosterMatch {
  const earlierRow = rowByAthlete.get(athlete);
  if (earlierRow) {
    throw new RowError(
      `This row and row ${earlierRow} both fit the academy's ${athlete.displayName}. Give one of them that athlete's ID from an export.`,
    );
  }
  rowByAthlete.set(athlete, row.row);
  return { ...row, athlete };
}

/** `rows` and `athletes` all have the same name. */
function matchNamesakes(rows: RosterRow[], athletes: SavedAthlete[], preview: PreviewBuilder): Promise<RosterMatch[]> {
  const rowsWithoutId = rows.filter(({ externalId }) => !externalId);
  const isOverLimit = rows.length * Math.max(rowsWithoutId.length, athletes.length) > MAX_PAIRS;
  const candidatesByRow = findCandidates(rows, isOverLimit ? [] : athletes);
  const assigned = new Set([...candidatesByRow.values()].flat());
  const unmatchedAthletes = athletes.filter((athlete) => !assigned.has(athlete));
  const rowByAthlete: RowByAthlete = new Map();
  return preview.mapRows(rows, (row): RosterMatch => {
    if (isOverLimit) throw new RowError(`Too many athletes are named ${row.displayName} to tell them apart.`);
    // Two rows that both have an external id are distinct already.
    requireDistinctRow(row, row.externalId ? rowsWithoutId : rows);
    const candidates = candidatesByRow.get(row) ?? [];
    if (candidates.length > 1) throw createAmbiguousNameError(row, candidates.length);
    const [athlete] = candidates;
    if (athlete) {
      requireUnambiguousLink(row, athlete, unmatchedAthletes);
      return recordMatch(rowByAthlete, row, athlete);
    }
    requireNewAthlete(row, unmatchedAthletes);
    return { ...row, hasNamesake: rows.length + athletes.length > 1 };
  });
}

/** Matches each row to a saved athlete: by external id, or else by name, parents and birth year. */
export async function matchRoster(
  rows: RosterRow[],
  athletes: SavedAthlete[],
  academyId: string,
  preview: PreviewBuilder,
): Promise<RosterMatch[]> {
  const athletesById = indexById(athletes);
  const rowByAthlete: RowByAthlete = new Map();
  const rowsByName = new Map<string, RosterRow[]>();
  const matches = await preview.mapRows(rows, (row) => {
    const athlete = findByExternalId(athletesById, academyId, row.externalId);
    if (!athlete) {
      addToGroup(rowsByName, getMatchKey(row.displayName), row);
      return undefined;
    }
    requireSameName(row, athlete);
    return recordMatch(rowByAthlete, row, athlete);
  });
  const unmatchedAthletes = athletes.filter((athlete) => !rowByAthlete.has(athlete));
  const athletesByName = groupBy(unmatchedAthletes, ({ displayName }) => getMatchKey(displayName));
  for (const [name, namesakes] of rowsByName) {
    matches.push(...(await matchNamesakes(namesakes, athletesByName.get(name) ?? [], preview)));
  }
  return matches.sort((a, b) => a.row - b.row);
}
