import { athleteProfileSchema, emailSchema, type ImportField, type Stance } from "@rollaway/contracts";
import { type AthleteInput, joinNames, personNameSchema, readAthlete, requireSameName } from "./athletes";
import { mergeFields } from "./merge";
import { type PreviewBuilder, RowError } from "./preview";
import { createKeywordParser, isPlaceholder, type RowReader } from "./row-reader";

type RosterReader = RowReader<ImportField<"roster">>;

export interface ParentInput {
  row: number;
  email: string;
  displayName?: string;
}

export interface RosterRow extends AthleteInput {
  stance?: Stance;
  groups?: string[];
  email?: string;
  /** Never false: a parent may have set the flag after the sheet was made, so an import doesn't clear it. */
  doNotFilm?: true;
  removed?: boolean;
  parents: ParentInput[];
}

export const PROFILE_LABELS = {
  birthYear: "Birth year",
  stance: "Stance",
  groups: "Groups",
  email: "E-mail",
  doNotFilm: "Do not film",
};

const parseStance = createKeywordParser<Stance>({
  regular: ["r", "reg", "natural", "left foot forward"],
  goofy: ["g", "right foot forward"],
  "n/a": ["no stance", "both", "either"],
});

/** Splits at semicolons, commas, bars and line breaks, except inside double quotes. */
function splitGroups(text: string): string[] {
  return [...text.matchAll(/"((?:[^"]|"")*)"(?=\s*(?:[;,|\n]|$))|[^;,|\s][^;,|\n]*/g)].map(
    ([match, quotedText]) => quotedText?.replaceAll('""', '"') ?? match,
  );
}

/** The inverse of `splitGroups`. */
export function joinGroups(groups: string[]): string {
  return groups
    .map((group) => (/[;,|"]/.test(group) || isPlaceholder(group) ? `"${group.replaceAll('"', '""')}"` : group))
    .join("; ");
}

/** Extracts the address from `Jo Lee <jo@example.com>` or `mailto:jo@example.com`, as mail programs copy them. */
function extractEmail(text: string): string {
  return text.replace(/^[^<>@]*<([^<>]*)>$/, "$1").replace(/^mailto:/i, "");
}

function readParents(reader: RosterReader, preview: PreviewBuilder): ParentInput[] {
  const { row } = reader;
  const parents: ParentInput[] = [];
  for (const field of ["parent", "secondParent"] as const) {
    const email = reader.readOptional(`${field}Email`, emailSchema, extractEmail);
    const [name, lastName] = ([field, `${field}LastName`] as const).map((nameField) =>
      isPlaceholder(reader.getText(nameField)) && !email ? undefined : reader.readName(nameField, personNameSchema),
    );
    const displayName = joinNames(name, lastName);
    if (email) {
      parents.push({ row, email, displayName });
    } else if (displayName) {
      const line = { row, noun: "parent", outcome: "skipped", title: displayName } as const;
      preview.addLine(line, "No e-mail address to invite them at");
    }
  }
  return parents;
}

function readRosterRow(reader: RosterReader, preview: PreviewBuilder): RosterRow {
  const { stance, groups } = athleteProfileSchema.shape;
  const athlete = readAthlete(reader);
  const email = reader.readOptional("email", emailSchema, extractEmail);
  const parents = readParents(reader, preview);
  return {
    ...athlete,
    parents,
    // Families often give the parent's address for the child too.
    email: parents.some((parent) => parent.email === email) ? undefined : email,
    stance: reader.readOptional("stance", stance, parseStance),
    groups: reader.readOptional("groups", groups, splitGroups),
    doNotFilm: reader.readBoolean("doNotFilm") || undefined,
    removed: reader.readBoolean("removed"),
  };
}

/** Returns one row per athlete. Rows that share an Athlete ID are merged, which is how a child gets a third parent. */
export function readRosterRows(readers: RosterReader[], preview: PreviewBuilder): Promise<RosterRow[]> {
  const rowsByExternalId = new Map<string, RosterRow>();
  return preview.mapRows(readers, (reader) => {
    const row = readRosterRow(reader, preview);
    if (!row.externalId) return row;
    const first = rowsByExternalId.get(row.externalId);
    if (!first) {
      rowsByExternalId.set(row.externalId, row);
      return row;
    }
    requireSameName(row, first);
    const [difference] = mergeFields(first, row, PROFILE_LABELS).changes;
    if (difference) throw new RowError(`Row ${first.row} has the same Athlete ID but other details (${difference}).`);
    first.parents.push(...row.parents);
    return undefined;
  });
}
