import {
  type CompetitionFields,
  competitionFieldsSchema,
  disciplineNameSchema,
  type EntryFields,
  entryFieldsSchema,
  type ImportAnswers,
  type ImportField,
} from "@rollaway/contracts";
import { formatDay } from "@rollaway/progress";
import { type DateOrder, type DecimalMark, readDay, readNumber, readWholeNumber } from "../../lib/sheets/spellings";
import { type AthleteMention, readMention, referenceSchema } from "./athletes";
import type { Cells } from "./cells";
import { quoted, type Review } from "./review";

type ResultCells = Cells<ImportField<"results">>;

export interface CompetitionMention extends Partial<Pick<CompetitionFields, "location" | "fieldSize">> {
  name: string;
  date: string;
  discipline?: string;
  reference?: string;
}

/** A row without an entry adds only its competition. */
export interface ResultRow {
  row: number;
  competition: CompetitionMention;
  entry?: AthleteMention & Partial<EntryFields>;
}

const NO_FINISH = /^(dnf|dns|dnq|dq|dsq|did not (finish|start))$/i;
const ENTRY_FIELDS = ["athlete", "firstName", "lastName", "athleteId", "placing", "score", "notes"] as const;

/**
 * Which of two ways a column is written. Its own cells decide where they can: 30/07 shows that 01/08 is in August.
 * Otherwise the admin is asked, and nothing is returned until they answer.
 */
function settle<Name extends "dateOrder" | "decimalMark", Way extends NonNullable<ImportAnswers[Name]>>(
  name: Name,
  ways: [Way, Way],
  column: { row: number; text: string }[],
  read: (text: string, way: Way) => string | undefined,
  review: Review,
): ImportAnswers[Name] {
  const texts = [...new Set(column.map(({ text }) => text))];
  const readings = texts.map((text) => ({ text, first: read(text, ways[0]), second: read(text, ways[1]) }));
  const doubtful = readings.find(({ first, second }) => first && second && first !== second);
  const proven = new Set(readings.flatMap(({ first, second }) => (!first === !second ? [] : ways[first ? 0 : 1])));
  if (!doubtful || proven.size === 1) return [...proven][0] ?? ways[0];
  const row = column.find(({ text }) => text === doubtful.text)?.row;
  return review.ask(
    name,
    `Row ${row} has ${quoted(doubtful.text)}, which could be ${doubtful.first} or ${doubtful.second}. Which is it?`,
    ways.map((value) => ({ value, label: read(doubtful.text, value) ?? "" })),
  );
}

function settleSpellings(sheet: ResultCells[], review: Review): { order?: DateOrder; mark?: DecimalMark } {
  const column = (field: "date" | "score") => sheet.map((cells) => ({ row: cells.row, text: cells.written(field) }));
  const spellDay = (text: string, order: DateOrder): string | undefined => {
    const day = readDay(text, order);
    return day && formatDay(day, "d MMMM yyyy");
  };
  const spellNumber = (text: string, mark: DecimalMark): string | undefined => readNumber(text, mark)?.toString();
  const scores = column("score");
  return {
    order: settle("dateOrder", ["day-first", "month-first"], column("date"), spellDay, review),
    mark: scores.some(({ text }) => text.includes(","))
      ? settle("decimalMark", ["point", "comma"], scores, spellNumber, review)
      : "point",
  };
}

/** `3rd`, `3.`, and a tie's `T3` or `=3`. */
function readPlacing(text: string): number | undefined {
  return readWholeNumber(text.replace(/^(T-?|[=#]) ?(?=\d)|(?<=\d) ?(st|nd|rd|th|=|T)( place)?$/gi, ""));
}

function readEntry(cells: ResultCells, mark: DecimalMark): ResultRow["entry"] {
  if (!ENTRY_FIELDS.some((field) => cells.written(field))) return undefined;
  const { placing, score, notes } = entryFieldsSchema.shape;
  const [noPlacing, noScore] = (["placing", "score"] as const).map(
    (field) => NO_FINISH.exec(cells.written(field))?.[0],
  );
  const readScore = (text: string): number | undefined =>
    readNumber(text, mark) ?? readNumber(text, mark === "point" ? "comma" : "point");
  return {
    ...readMention(cells),
    placing: noPlacing ? null : cells.known("placing", placing, readPlacing),
    score: noScore ? null : cells.known("score", score, readScore),
    notes: cells.text("notes", notes) ?? noPlacing ?? noScore,
  };
}

function readCompetition(cells: ResultCells, order: DateOrder): CompetitionMention {
  const { name, date, location, fieldSize } = competitionFieldsSchema.shape;
  const readDate = (text: string): string | undefined =>
    readDay(text, order) ?? readDay(text, order === "day-first" ? "month-first" : "day-first");
  return {
    name: cells.name("competition", name) ?? cells.missing("competition"),
    date: cells.text("date", date, readDate) ?? cells.missing("date"),
    discipline: cells.name("discipline", disciplineNameSchema.shape.name),
    location: cells.text("location", location),
    fieldSize: cells.known("fieldSize", fieldSize, readWholeNumber),
    reference: cells.known("competitionId", referenceSchema),
  };
}

export function readResults(sheet: ResultCells[], review: Review): ResultRow[] {
  const { order, mark } = settleSpellings(sheet, review);
  if (!order || !mark) return [];
  return review.eachRow(sheet, (cells) => ({
    row: cells.row,
    competition: readCompetition(cells, order),
    entry: readEntry(cells, mark),
  }));
}
