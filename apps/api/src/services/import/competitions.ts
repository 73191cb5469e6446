import type { Competition } from "@rollaway/contracts";
import { formatDay, groupBy } from "@rollaway/progress";
import { saveRows } from "../../db/bulk";
import { competitions } from "../../db/schema/competitions";
import type { Scope } from "../../lib/context";
import { indexById } from "../../lib/maps";
import { listCompetitions } from "../competition-read.service";
import { createDisciplineResolver } from "./curriculum";
import { createRecordId, findByExternalId, getMatchKey, hasOtherExternalId } from "./identity";
import type { SaveChanges } from "./importer";
import { mergeFields } from "./merge";
import { type PreviewBuilder, RowError } from "./preview";
import type { CompetitionInput, ResultRow } from "./result-rows";

const DETAIL_LABELS = { location: "Location", fieldSize: "Field size" };

/** For results that name no discipline, in an academy that has none yet. */
const DEFAULT_DISCIPLINE_NAME = "General";

/** The rows of one competition. `row` is the number of the first. */
interface CompetitionGroup {
  row: number;
  rows: ResultRow[];
  input: CompetitionInput;
}

export interface PlannedCompetition extends CompetitionGroup {
  competition: Competition;
}

function getEventKey({ name, date }: Pick<Competition, "name" | "date">): string {
  return `${date} ${getMatchKey(name)}`;
}

/** Returns the label of the first field on which `a` and `b` disagree. */
function findConflict(a: CompetitionInput, b: CompetitionInput): string | undefined {
  if (getEventKey(a) !== getEventKey(b)) return "name or date";
  if (a.location && b.location && getMatchKey(a.location) !== getMatchKey(b.location)) return "location";
  if (a.fieldSize && b.fieldSize && a.fieldSize !== b.fieldSize) return "field size";
  return undefined;
}

/** Any row of a competition may supply its location and field size. */
async function groupByCompetition(rows: ResultRow[], preview: PreviewBuilder): Promise<CompetitionGroup[]> {
  const groups = new Map<string, CompetitionGroup>();
  await preview.forEachRow(rows, (row) => {
    const input = row.competition;
    const key = input.externalId ?? `${getEventKey(input)}\0${getMatchKey(input.discipline ?? "")}`;
    const group: CompetitionGroup = groups.get(key) ?? { row: row.row, rows: [], input: { ...input } };
    const conflict = findConflict(group.input, input);
    if (conflict) throw new RowError(`This competition starts in row ${group.row}, and has another ${conflict} there.`);
    group.input.location ??= input.location;
    group.input.fieldSize ??= input.fieldSize;
    group.rows.push(row);
    groups.set(key, group);
  });
  return [...groups.values()];
}

export async function planCompetitions(
  scope: Scope,
  rows: ResultRow[],
  preview: PreviewBuilder,
): Promise<{ planned: PlannedCompetition[]; saveChanges: SaveChanges }> {
  const { academyId } = scope.actor;
  const disciplines = await createDisciplineResolver(scope, preview);
  const disciplineChoices = disciplines.saved.map(({ id, name }) => ({ value: id, label: name }));
  const savedCompetitions = await listCompetitions(scope);
  const savedById = indexById(savedCompetitions);
  const savedByEventKey = groupBy(savedCompetitions, getEventKey);
  const rowByCompetitionKey = new Map<string, number>();
  const added: Competition[] = [];
  const changed: Competition[] = [];

  function resolveDefaultDisciplineId(row: number): string | undefined {
    if (disciplineChoices.length > 1) {
      const question = `Row ${row} names no discipline. Which are these results for?`;
      return preview.askQuestion("disciplineId", question, disciplineChoices);
    }
    return (disciplines.saved[0] ?? disciplines.resolveDiscipline(row, DEFAULT_DISCIPLINE_NAME)).id;
  }

  function findSavedCompetition(input: CompetitionInput, disciplineId: string | undefined): Competition | undefined {
    const idOwner = findByExternalId(savedById, academyId, input.externalId);
    if (idOwner) {
      if (getEventKey(idOwner) === getEventKey(input)) return idOwner;
      throw new RowError(`This Competition ID belongs to ${idOwner.name} on ${idOwner.date}. Correct or clear the ID.`);
    }
    const matches = (savedByEventKey.get(getEventKey(input)) ?? [])
      .filter((saved) => !hasOtherExternalId(saved.id, input.externalId))
      .filter((saved) => !disciplineId || saved.disciplineId === disciplineId);
    if (matches.length < 2) return matches[0];
    throw new RowError(
      `Several competitions are named ${input.name} on this date. Add its discipline, or its Competition ID from an export.`,
    );
  }

  function planCompetition(group: CompetitionGroup): PlannedCompetition | undefined {
    const { row, input } = group;
    const { name, date, externalId } = input;
    const namedDisciplineId = input.discipline && disciplines.resolveDiscipline(row, input.discipline).id;
    const saved = findSavedCompetition(input, namedDisciplineId);
    const disciplineId = saved?.disciplineId ?? namedDisciplineId ?? resolveDefaultDisciplineId(row);
    if (!disciplineId) return undefined;

    const key = saved?.id ?? externalId ?? `${getEventKey(input)} ${disciplineId}`;
    const earlierRow = rowByCompetitionKey.get(key);
    if (earlierRow) {
      throw new RowError(`This competition is in row ${earlierRow} too. Give its rows one discipline and ID.`);
    }
    rowByCompetitionKey.set(key, row);

    if (saved) {
      const { merged, changes, outcome } = mergeFields(saved, input, DETAIL_LABELS);
      if (outcome === "changed") changed.push(merged);
      preview.addLine({ row, noun: "competition", outcome, title: merged.name }, formatDay(date), ...changes);
      return { ...group, competition: merged };
    }
    const { location = "", fieldSize = null } = input;
    const competition = { id: createRecordId(academyId, externalId), name, date, disciplineId, location, fieldSize };
    added.push(competition);
    const details = [formatDay(date), location, fieldSize && `Field of ${fieldSize}`];
    preview.addLine({ row, noun: "competition", outcome: "added", title: name }, ...details);
    return { ...group, competition };
  }

  return {
    planned: await preview.mapRows(await groupByCompetition(rows, preview), planCompetition),
    async saveChanges(write) {
      const toRow = (item: Competition): typeof competitions.$inferInsert => ({ ...write.stamp, ...item });
      await disciplines.saveChanges(write);
      await saveRows(write.db, competitions, added.map(toRow));
      await saveRows(write.db, competitions, changed.map(toRow), ["id"]);
    },
  };
}
