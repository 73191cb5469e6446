import type { Competition } from "@rollaway/contracts";
import { formatDay } from "@rollaway/progress";
import { saveRows } from "../../db/bulk";
import { competitions } from "../../db/schema/competitions";
import type { Scope } from "../../lib/context";
import { byId, groupBy } from "../../lib/maps";
import { listCompetitions } from "../competition-read.service";
import { disciplineFinder } from "./curriculum";
import { findByReference, hasOtherReference, idFor, looseKey } from "./identity";
import type { Save } from "./importer";
import type { CompetitionMention, ResultRow } from "./result-rows";
import { merge, type Review, RowProblem } from "./review";

const DETAIL_LABELS = { location: "Location", fieldSize: "Field size" };

/** For results that name no discipline, in an academy that has none yet. */
const FIRST_DISCIPLINE = "General";

export interface PlannedCompetition {
  row: number;
  competition: Competition;
  rows: ResultRow[];
}

function eventKey({ name, date }: Pick<Competition, "name" | "date">): string {
  return `${date} ${looseKey(name)}`;
}

/** The rows of each competition, with what they say of it between them. */
function gather(rows: ResultRow[], review: Review): (ResultRow & { rows: ResultRow[] })[] {
  const gathered = new Map<string, ResultRow & { rows: ResultRow[] }>();
  review.eachRow(rows, (row) => {
    const given = row.competition;
    const key = given.reference ?? `${eventKey(given)}\0${looseKey(given.discipline ?? "")}`;
    const first = gathered.get(key) ?? { ...row, rows: [] };
    const { location = given.location, fieldSize = given.fieldSize } = first.competition;
    const clash =
      (eventKey(given) !== eventKey(first.competition) && "name or date") ||
      (location && given.location && looseKey(location) !== looseKey(given.location) && "location") ||
      (given.fieldSize && given.fieldSize !== fieldSize && "field size");
    if (clash) throw new RowProblem(`This competition starts in row ${first.row}, and has another ${clash} there.`);
    first.rows.push(row);
    gathered.set(key, { ...first, competition: { ...first.competition, location, fieldSize } });
  });
  return [...gathered.values()];
}

export async function planCompetitions(
  scope: Scope,
  rows: ResultRow[],
  review: Review,
): Promise<{ planned: PlannedCompetition[]; save: Save }> {
  const { academyId } = scope.actor;
  const disciplines = await disciplineFinder(scope, review);
  const saved = await listCompetitions(scope);
  const [known, byEvent] = [byId(saved), groupBy(saved, eventKey)];
  const claims = new Map<string, number>();
  const toSave = { added: [] as Competition[], changed: [] as Competition[] };
  const choices = disciplines.saved.map(({ id, name }) => ({ value: id, label: name }));

  function unnamedDisciplineId(row: number): string | undefined {
    if (choices.length < 2) return choices[0]?.value ?? disciplines.findOrAdd(row, FIRST_DISCIPLINE).id;
    return review.ask("disciplineId", `Row ${row} names no discipline. Which are these results for?`, choices);
  }

  function findSaved(given: CompetitionMention, disciplineId: string | undefined): Competition | undefined {
    const holder = findByReference(known, academyId, given.reference);
    if (holder && eventKey(holder) !== eventKey(given)) {
      throw new RowProblem(`This Competition ID belongs to ${holder.name} on ${holder.date}. Correct or clear the ID.`);
    }
    const namesakes = (byEvent.get(eventKey(given)) ?? []).filter(
      (other) =>
        !hasOtherReference(other.id, given.reference) && other.disciplineId === (disciplineId ?? other.disciplineId),
    );
    if (holder || namesakes.length < 2) return holder ?? namesakes[0];
    throw new RowProblem(
      `Several competitions are named ${given.name} on this date. Add its discipline, or its Competition ID from an export.`,
    );
  }

  const planned = review.eachRow(gather(rows, review), ({ row, rows, competition: given }) => {
    const namedId = given.discipline && disciplines.findOrAdd(row, given.discipline).id;
    const before = findSaved(given, namedId);
    const disciplineId = before?.disciplineId ?? namedId ?? unnamedDisciplineId(row);
    if (!disciplineId) return undefined;
    const { name, date, reference } = given;
    const blank = { id: idFor(academyId, reference), name, date, disciplineId, location: "", fieldSize: null };
    const { merged, changes, outcome } = merge<Competition, keyof typeof DETAIL_LABELS>(
      before ?? blank,
      given,
      DETAIL_LABELS,
    );
    const claim = before?.id ?? reference ?? `${eventKey(given)} ${disciplineId}`;
    if (claims.has(claim)) {
      throw new RowProblem(`This competition is in row ${claims.get(claim)} too. Give its rows one discipline and ID.`);
    }
    claims.set(claim, row);
    if (!before || outcome === "changed") toSave[before ? "changed" : "added"].push(merged);
    review.note(
      { row, noun: "competition", outcome: before ? outcome : "added", title: merged.name },
      formatDay(date),
      ...(before ? changes : [merged.location, merged.fieldSize && `Field of ${merged.fieldSize}`]),
    );
    return { row, rows, competition: merged };
  });

  return {
    planned,
    async save(write) {
      const stamp = (competition: Competition): typeof competitions.$inferInsert => ({
        ...write.stamp,
        ...competition,
      });
      await disciplines.save(write);
      await saveRows(write.db, competitions, toSave.added.map(stamp));
      await saveRows(write.db, competitions, toSave.changed.map(stamp), ["id"]);
    },
  };
}
