import { athleteProfileSchema, emailSchema, type ImportField, type Stance } from "@rollaway/contracts";
import { type AthleteMention, joinNames, personNameSchema, readMention, requireSameName } from "./athletes";
import { type Cells, keywords, meansNothing } from "./cells";
import { merge, type Review, RowProblem } from "./review";

type RosterCells = Cells<ImportField<"roster">>;

export interface ParentMention {
  row: number;
  email: string;
  displayName?: string;
}

export interface RosterRow extends AthleteMention {
  stance?: Stance;
  groups?: string[];
  email?: string;
  /** A sheet can set the mark, but never lifts one that a parent may have set since it was made. */
  doNotFilm?: true;
  removed?: boolean;
  parents: ParentMention[];
}

export const PROFILE_LABELS = {
  birthYear: "Birth year",
  stance: "Stance",
  groups: "Groups",
  email: "E-mail",
  doNotFilm: "Do not film",
};

const readStance = keywords<Stance>({
  regular: ["r", "reg", "natural", "left foot forward"],
  goofy: ["g", "right foot forward"],
  "n/a": ["no stance", "both", "either"],
});

function splitGroups(text: string): string[] {
  return [...text.matchAll(/"((?:[^"]|"")*)"(?=\s*(?:[;,|\n]|$))|[^;,|\s][^;,|\n]*/g)].map(
    ([plain, inQuotes]) => inQuotes?.replaceAll('""', '"') ?? plain,
  );
}

/** The cell that reads back as these groups. */
export function joinGroups(groups: string[]): string {
  return groups
    .map((group) => (/[;,|"]/.test(group) || meansNothing(group) ? `"${group.replaceAll('"', '""')}"` : group))
    .join("; ");
}

function readParents(cells: RosterCells, review: Review): ParentMention[] {
  const { row } = cells;
  return (["parent", "secondParent"] as const).flatMap((field) => {
    const email = cells.known(`${field}Email`, emailSchema);
    const displayName = joinNames(
      cells.name(field, personNameSchema),
      cells.name(`${field}LastName`, personNameSchema),
    );
    if (displayName && !email && !meansNothing(displayName)) {
      review.note(
        { row, noun: "parent", outcome: "skipped", title: displayName },
        "No e-mail address to invite them at",
      );
    }
    return email ? [{ row, email, displayName }] : [];
  });
}

function readRow(cells: RosterCells, review: Review): RosterRow {
  const { stance, groups } = athleteProfileSchema.shape;
  const mention = readMention(cells);
  const email = cells.known("email", emailSchema);
  const parents = readParents(cells, review);
  return {
    ...mention,
    parents,
    // Families often give the parent's address for the child too.
    email: parents.some((parent) => parent.email === email) ? undefined : email,
    stance: cells.known("stance", stance, readStance),
    groups: cells.known("groups", groups, splitGroups),
    doNotFilm: cells.flag("doNotFilm") || undefined,
    removed: cells.flag("removed"),
  };
}

/** One row for each athlete. Rows with one Athlete ID are one athlete, which is how a child gets a third parent. */
export function readRoster(sheet: RosterCells[], review: Review): RosterRow[] {
  const byReference = new Map<string, RosterRow>();
  return review.eachRow(sheet, (cells) => {
    const row = readRow(cells, review);
    const first = row.reference && byReference.get(row.reference);
    if (!first) {
      if (row.reference) byReference.set(row.reference, row);
      return row;
    }
    requireSameName(row, first);
    const [difference] = merge(first, row, PROFILE_LABELS).changes;
    if (difference) throw new RowProblem(`Row ${first.row} has the same Athlete ID but other details (${difference}).`);
    first.parents.push(...row.parents);
    return undefined;
  });
}
