import {
  ApiError,
  IMPORT_OUTCOMES,
  type ImportAnswers,
  type ImportLine,
  type ImportPreview,
  type ImportQuestion,
} from "@rollaway/contracts";
import { iterateInTimeSlices } from "../../lib/time-slices";

const MAX_PROBLEMS = 100;
const MAX_LINES_PER_OUTCOME = 500;
const MAX_QUOTE_LENGTH = 60;

/** A problem with one row. `PreviewBuilder.mapRows` records its message for the admin and continues. */
export class RowError extends Error {}

export function truncateText(text: string): string {
  return text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text;
}

export function quoteText(text: string): string {
  return `“${truncateText(text)}”`;
}

function getFirstByRow<Item extends { row: number }>(items: Item[], count: number): Item[] {
  return items.toSorted((a, b) => a.row - b.row).slice(0, count);
}

type Answer<Name extends keyof ImportAnswers> = NonNullable<ImportAnswers[Name]>;
type Detail = string | number | false | null | undefined;

/** Collects what an import would change, and the problems and questions that block it. */
export class PreviewBuilder {
  readonly #answers: ImportAnswers;
  readonly #questions: ImportQuestion[] = [];
  readonly #problems: ImportPreview["problems"] = [];
  readonly #lines: ImportLine[] = [];

  constructor(answers: ImportAnswers = {}) {
    this.#answers = answers;
  }

  /** Records the question once per `name` and returns its answer. An unanswered question blocks the commit. */
  askQuestion<Name extends keyof ImportAnswers>(
    name: Name,
    text: string,
    choices: { value: Answer<Name>; label: string }[],
    defaultAnswer?: Answer<Name>,
  ): Answer<Name> | undefined {
    const answer = choices.find(({ value }) => value === (this.#answers[name] ?? defaultAnswer))?.value;
    const isNew = this.#questions.every((question) => question.name !== name);
    if (isNew) this.#questions.push({ name, text, choices, answer });
    return answer;
  }

  addProblem(row: number, cause: string): void {
    this.#problems.push({ row, message: `Row ${row}: ${cause}` });
  }

  /** Falsy `details` are omitted. */
  addLine(line: Omit<ImportLine, "detail">, ...details: Detail[]): void {
    this.#lines.push({ ...line, detail: details.filter(Boolean).join(" · ") });
  }

  /** Maps `rows`, omitting those for which `mapRow` returns undefined or throws a `RowError`. */
  async mapRows<Row extends { row: number }, Result>(
    rows: Iterable<Row>,
    mapRow: (row: Row) => Result | undefined,
  ): Promise<Result[]> {
    const results: Result[] = [];
    await this.forEachRow(rows, (row) => {
      const result = mapRow(row);
      if (result !== undefined) results.push(result);
    });
    return results;
  }

  async forEachRow<Row extends { row: number }>(rows: Iterable<Row>, visitRow: (row: Row) => void): Promise<void> {
    for await (const row of iterateInTimeSlices(rows)) {
      try {
        visitRow(row);
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        this.addProblem(row.row, error.message);
      }
    }
  }

  requireCommittable(): void {
    const unanswered = this.#questions.filter(({ answer }) => answer === undefined);
    const issues = [
      ...getFirstByRow(this.#problems, MAX_PROBLEMS).map((problem) => ({ path: `rows.${problem.row}`, ...problem })),
      ...unanswered.map(({ name, text, choices }) => ({ path: name, message: text, choices })),
    ];
    if (issues[0]) throw new ApiError("bad_input", `Nothing was saved. ${issues[0].message}`, issues);
  }

  buildSummary(): Omit<ImportPreview, "saved" | "columns"> {
    const byOutcome = IMPORT_OUTCOMES.map((outcome) => ({
      outcome,
      lines: this.#lines.filter((line) => line.outcome === outcome),
    }));
    return {
      questions: this.#questions,
      problemCount: this.#problems.length,
      problems: getFirstByRow(this.#problems, MAX_PROBLEMS),
      totals: byOutcome.flatMap(({ outcome, lines }) =>
        [...new Set(lines.map((line) => line.noun))].map((noun) => ({
          noun,
          outcome,
          count: lines.filter((line) => line.noun === noun).length,
        })),
      ),
      lines: byOutcome.flatMap(({ lines }) => getFirstByRow(lines, MAX_LINES_PER_OUTCOME)),
    };
  }
}
