import type { Member } from "@rollaway/contracts";
import { byId, groupBy } from "../../lib/maps";
import { cannotTell, requireSameName } from "./athletes";
import { findByReference, hasOtherReference, looseKey } from "./identity";
import { type Review, RowProblem } from "./review";
import type { RosterRow } from "./roster-rows";

// A wrong match would show one family another's child, so a doubt is reported and never settled by a guess.

export interface KnownAthlete extends Member {
  parents: { email: string | null }[];
}

export interface Match extends RosterRow {
  /** Left out for someone new. */
  athlete?: KnownAthlete;
  hasNamesake?: boolean;
}

type Traits = Pick<KnownAthlete, "parents"> & Pick<RosterRow, "birthYear">;
type Agreement = "same" | "neither" | "one" | "other";

/** Namesakes are compared in pairs, so there is a limit to how many can be told apart without IDs. */
const MAX_PAIRS = 50 * 50;

function compare(a: Traits, b: Traits): { year: Agreement; parents: Agreement } {
  const agreement = (known: number, isSame: boolean): Agreement =>
    known === 2 ? (isSame ? "same" : "other") : known === 1 ? "one" : "neither";
  const emails = new Set(a.parents.map(({ email }) => email));
  return {
    year: agreement([a, b].filter(({ birthYear }) => birthYear).length, a.birthYear === b.birthYear),
    parents: agreement(
      [a, b].filter(({ parents }) => parents.length > 0).length,
      b.parents.some(({ email }) => emails.has(email)),
    ),
  };
}

/** How surely a row means an athlete of its name, by their parents and then their birth years. 0 is not at all. */
const LIKENESS: Record<Agreement, Record<Agreement, number>> = {
  same: { same: 9, neither: 8, one: 7, other: 4 },
  neither: { same: 6, neither: 3, one: 2, other: 0 },
  one: { same: 5, neither: 2, one: 2, other: 0 },
  other: { same: 0, neither: 0, one: 0, other: 0 },
};

function likeness(row: RosterRow, athlete: KnownAthlete): number {
  const { year, parents } = compare(row, athlete);
  const score = hasOtherReference(athlete.id, row.reference) ? 0 : LIKENESS[parents][year];
  return score > 0 && athlete.status !== "removed" ? score + 0.5 : score;
}

function requireDistinct(row: RosterRow, namesakes: RosterRow[]): void {
  const twin = namesakes.find(
    (other) =>
      other.row < row.row &&
      !(other.reference && row.reference) &&
      !Object.values(compare(row, other)).includes("other"),
  );
  if (!twin) return;
  throw new RowProblem(
    `${row.displayName} is in row ${twin.row} too, and nothing tells the two apart. Delete one row, or give each its own birth year or Athlete ID.`,
  );
}

/** The same name with other parents may be a namesake, or the same child's second parent. */
function requireNew(row: RosterRow, unclaimed: KnownAthlete[]): void {
  const mayBeKnown = (athlete: KnownAthlete): boolean =>
    athlete.status !== "removed" && compare(row, athlete).year !== "other";
  if (row.reference || !unclaimed.some(mayBeKnown)) return;
  throw new RowProblem(
    `The academy already has a ${row.displayName}, with other parents. For the same child, put one of those parents in this row too. For another child, add a different birth year or a new Athlete ID.`,
  );
}

/** Pairs off the surest first, so that a namesake who is accounted for raises no doubt about another row. */
function pairOff(rows: RosterRow[], athletes: KnownAthlete[]): Map<RosterRow, KnownAthlete[]> {
  const found = new Map<RosterRow, KnownAthlete[]>();
  let pairs = rows
    .flatMap((row) => athletes.map((athlete) => ({ row, athlete, score: likeness(row, athlete) })))
    .filter(({ score }) => score > 0);
  while (pairs.length > 0) {
    const top = Math.max(...pairs.map(({ score }) => score));
    const surest = pairs.filter(({ score }) => score === top);
    for (const { row, athlete } of surest) found.set(row, [...(found.get(row) ?? []), athlete]);
    const taken = new Set(surest.map(({ athlete }) => athlete));
    pairs = pairs.filter(({ row, athlete }) => !found.has(row) && !taken.has(athlete));
  }
  return found;
}

function matchNamesakes(rows: RosterRow[], athletes: KnownAthlete[], review: Review): Match[] {
  const withoutIds = rows.filter(({ reference }) => !reference);
  const areTooMany = rows.length * Math.max(withoutIds.length, athletes.length) > MAX_PAIRS;
  const found = pairOff(rows, areTooMany ? [] : athletes);
  const taken = new Set([...found.values()].flat());
  const unclaimed = athletes.filter((athlete) => !taken.has(athlete));
  const claims = new Map<KnownAthlete, number>();
  return review.eachRow(rows, (row): Match => {
    if (areTooMany) throw new RowProblem(`Too many athletes are named ${row.displayName} to tell them apart.`);
    requireDistinct(row, row.reference ? withoutIds : rows);
    const [athlete, ...others] = found.get(row) ?? [];
    if (!athlete) {
      requireNew(row, unclaimed);
      return { ...row, hasNamesake: rows.length + athletes.length > 1 };
    }
    if (others.length > 0) throw new RowProblem(cannotTell(row, others.length + 1));
    return claim(claims, row, athlete);
  });
}

function claim(claims: Map<KnownAthlete, number>, row: RosterRow, athlete: KnownAthlete): Match {
  const rival = claims.get(athlete);
  if (rival) {
    throw new RowProblem(
      `This row and row ${rival} both fit the academy's ${athlete.displayName}. Give one of them that athlete's ID from an export.`,
    );
  }
  claims.set(athlete, row.row);
  return { ...row, athlete };
}

/** Finds the athlete that each row means: by ID, or else by name, parents and birth year. */
export function matchRoster(rows: RosterRow[], athletes: KnownAthlete[], academyId: string, review: Review): Match[] {
  const known = byId(athletes);
  const claims = new Map<KnownAthlete, number>();
  const unmatched: RosterRow[] = [];
  const byReference = review.eachRow(rows, (row) => {
    const athlete = findByReference(known, academyId, row.reference);
    if (athlete) requireSameName(row, athlete);
    else unmatched.push(row);
    return athlete && claim(claims, row, athlete);
  });
  const nameOf = ({ displayName }: { displayName: string }): string => looseKey(displayName);
  const candidates = groupBy(
    athletes.filter((athlete) => !claims.has(athlete)),
    nameOf,
  );
  const byName = [...groupBy(unmatched, nameOf)].flatMap(([name, namesakes]) =>
    matchNamesakes(namesakes, candidates.get(name) ?? [], review),
  );
  return [...byReference, ...byName].sort((a, b) => a.row - b.row);
}
