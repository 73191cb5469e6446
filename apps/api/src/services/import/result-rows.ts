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
import type { Cell } from "../../lib/sheets/csv";
import { type DateOrder, type DecimalMark, parseDay, parseInteger, parseNumber } from "../../lib/sheets/values";
import { iterateInTimeSlices } from "../../lib/time-slices";
import { type AthleteInput, externalIdSchema, readAthlete } from "./athletes";
import { type PreviewBuilder, quoteText } from "./preview";
import type { RowReader } from "./row-reader";

type ResultReader = RowReader<ImportField<"results">>;

export interface CompetitionInput extends Partial<Pick<CompetitionFields, "location" | "fieldSize">> {
  name: string;
  date: string;
  discipline?: string;
  externalId?: string;
}

/** A row without an entry adds only its competition. */
export interface ResultRow {
  row: number;
  competition: CompetitionInput;
  entry?: AthleteInput & Partial<EntryFields>;
}

type FormatQuestion = "dateOrder" | "decimalMark";
type Format<Question extends FormatQuestion> = NonNullable<ImportAnswers[Question]>;

/** A column that is written in one of two formats. */
interface AmbiguousColumn<Question extends FormatQuestion> {
  question: Question;
  field: ImportField<"results">;
  formats: [Format<Question>, Format<Question>];
  /** Returns the value as the question shows it, or undefined if `text` is invalid in `format`. */
  describeValue(text: string, format: Format<Question>): string | undefined;
}

const DATE_COLUMN: AmbiguousColumn<"dateOrder"> = {
  question: "dateOrder",
  field: "date",
  formats: ["day-first", "month-first"],
  describeValue(text, order) {
    const day = parseDay(text, order);
    return day && formatDay(day, "d MMMM yyyy");
  },
};

const SCORE_COLUMN: AmbiguousColumn<"decimalMark"> = {
  question: "decimalMark",
  field: "score",
  formats: ["point", "comma"],
  describeValue: (text, mark) => parseNumber(text, mark)?.toString(),
};

const NO_FINISH = /^(dnf|dns|dnq|dq|dsq|did not (finish|start))$/i;
const ENTRY_FIELDS = ["athlete", "firstName", "lastName", "athleteId", "placing", "score", "notes"] as const;

/**
 * Infers a column's format from its unambiguous cells: 30/07 shows that 01/08 is in August.
 * If there are none, or they disagree, asks the admin, and returns undefined until there is an answer.
 */
async function resolveFormat<Question extends FormatQuestion>(
  { question, field, formats, describeValue }: AmbiguousColumn<Question>,
  readers: ResultReader[],
  preview: PreviewBuilder,
): Promise<Format<Question> | undefined> {
  const seenTexts = new Set<string>();
  const provenFormats = new Set<Format<Question>>();
  let ambiguous: { row: number; text: string } | undefined;
  for await (const reader of iterateInTimeSlices(readers)) {
    const text = reader.getText(field);
    if (seenTexts.has(text)) continue;
    seenTexts.add(text);
    const [first, second] = formats.map((format) => describeValue(text, format));
    if (first === second) continue;
    if (first && second) ambiguous ??= { row: reader.row, text };
    else provenFormats.add(first ? formats[0] : formats[1]);
  }
  if (!ambiguous || provenFormats.size === 1) return [...provenFormats][0] ?? formats[0];
  const { row, text } = ambiguous;
  const choices = formats.map((value) => ({ value, label: describeValue(text, value) ?? "" }));
  const alternatives = choices.map(({ label }) => label).join(" or ");
  const prompt = `Row ${row} has ${quoteText(text)}, which could be ${alternatives}. Which is it?`;
  return preview.askQuestion(question, prompt, choices);
}

/** Parses `3`, `3rd`, `3.`, and a tie's `T3` or `=3`. */
function parsePlacing(text: string): number | undefined {
  return parseInteger(text.replace(/^(T-?|[=#]) ?(?=\d)|(?<=\d) ?(st|nd|rd|th|=|T)( place)?$/gi, ""));
}

function readEntry(reader: ResultReader, mark: DecimalMark): ResultRow["entry"] {
  if (!ENTRY_FIELDS.some((field) => reader.getText(field))) return undefined;
  const { placing, score, notes } = entryFieldsSchema.shape;
  const noPlacingReason = NO_FINISH.exec(reader.getText("placing"))?.[0];
  const noScoreReason = NO_FINISH.exec(reader.getText("score"))?.[0];
  const otherMark = mark === "point" ? "comma" : "point";
  const parseScore = (text: string): number | undefined => parseNumber(text, mark) ?? parseNumber(text, otherMark);
  return {
    ...readAthlete(reader),
    placing: noPlacingReason ? null : reader.readOptional("placing", placing, parsePlacing),
    score: noScoreReason ? null : reader.readOptional("score", score, parseScore),
    notes: reader.readValue("notes", notes) ?? noPlacingReason ?? noScoreReason,
  };
}

function readCompetition(reader: ResultReader, order: DateOrder): CompetitionInput {
  const { name, date, location, fieldSize } = competitionFieldsSchema.shape;
  const otherOrder = order === "day-first" ? "month-first" : "day-first";
  const parseDate = (text: string): string | undefined => parseDay(text, order) ?? parseDay(text, otherOrder);
  return {
    name: reader.readName("competition", name) ?? reader.throwMissing("competition"),
    date: reader.readValue("date", date, parseDate) ?? reader.throwMissing("date"),
    discipline: reader.readName("discipline", disciplineNameSchema.shape.name),
    location: reader.readValue("location", location),
    fieldSize: reader.readOptional("fieldSize", fieldSize, parseInteger),
    externalId: reader.readOptional("competitionId", externalIdSchema),
  };
}

export async function readResultRows(readers: ResultReader[], preview: PreviewBuilder): Promise<ResultRow[]> {
  const order = await resolveFormat(DATE_COLUMN, readers, preview);
  const mark = await resolveFormat(SCORE_COLUMN, readers, preview);
  if (!order || !mark) return [];
  return preview.mapRows(readers, (reader) => ({
    row: reader.row,
    competition: readCompetition(reader, order),
    entry: readEntry(reader, mark),
  }));
}

/** Pads a score such as 31.422 with a zero, so that importing it doesn't ask whether it means 31422. */
export function formatUnambiguousScore(score: number | null | undefined): Cell {
  return /^\d{1,3}\.\d{3}$/.test(String(score)) ? `${score}0` : score;
}
