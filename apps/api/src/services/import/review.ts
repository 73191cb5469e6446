import {
  ApiError,
  IMPORT_OUTCOMES,
  type ImportAnswers,
  type ImportLine,
  type ImportPreview,
  type ImportQuestion,
} from "@rollaway/contracts";

const MAX_PROBLEMS = 100;
const MAX_LINES_PER_OUTCOME = 500;
const MAX_QUOTED = 60;

/** Thrown while working on one row. The other rows are still looked at. */
export class RowProblem extends Error {}

export function shortened(text: string): string {
  return text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text;
}

export function quoted(text: string): string {
  return `“${shortened(text)}”`;
}

type Answer<Name extends keyof ImportAnswers> = NonNullable<ImportAnswers[Name]>;
type Details = (string | number | false | null | undefined)[];

/** Gathers what an import would do, and what stands in its way. */
export class Review {
  readonly #answers: ImportAnswers;
  readonly #questions: ImportQuestion[] = [];
  readonly #problems: ImportPreview["problems"] = [];
  readonly #lines: ImportLine[] = [];

  constructor(answers: ImportAnswers = {}) {
    this.#answers = answers;
  }

  /** The admin's answer. Until there is one, nothing can be saved. */
  ask<Name extends keyof ImportAnswers>(
    name: Name,
    text: string,
    choices: { value: Answer<Name>; label: string }[],
    otherwise?: Answer<Name>,
  ): Answer<Name> | undefined {
    const answer = choices.find(({ value }) => value === (this.#answers[name] ?? otherwise))?.value;
    if (!this.#questions.some((asked) => asked.name === name)) this.#questions.push({ name, text, choices, answer });
    return answer;
  }

  problem(row: number, cause: string): void {
    this.#problems.push({ row, message: `Row ${row}: ${cause}` });
  }

  note(line: Omit<ImportLine, "detail">, ...details: Details): void {
    this.#lines.push({ ...line, detail: details.filter(Boolean).join(" · ") });
  }

  /** What `work` gives for each row that has no problem. */
  eachRow<Row extends { row: number }, Result>(rows: Iterable<Row>, work: (row: Row) => Result | undefined): Result[] {
    return [...rows].flatMap((row) => {
      try {
        const result = work(row);
        return result === undefined ? [] : [result];
      } catch (error) {
        if (!(error instanceof RowProblem)) throw error;
        this.problem(row.row, error.message);
        return [];
      }
    });
  }

  requireWhole(): void {
    const issues = [
      ...this.#firstProblems().map((problem) => ({ path: `rows.${problem.row}`, ...problem })),
      ...this.#questions.flatMap(({ name, text, choices, answer }) =>
        answer === undefined ? [{ path: name, message: text, choices }] : [],
      ),
    ];
    if (issues[0]) throw new ApiError("bad_input", `Nothing was saved. ${issues[0].message}`, issues);
  }

  findings(): Omit<ImportPreview, "saved" | "columns"> {
    const byOutcome = IMPORT_OUTCOMES.map((outcome) => ({
      outcome,
      lines: this.#lines.filter((line) => line.outcome === outcome),
    }));
    return {
      questions: this.#questions,
      problemCount: this.#problems.length,
      problems: this.#firstProblems(),
      totals: byOutcome.flatMap(({ outcome, lines }) =>
        [...new Set(lines.map((line) => line.noun))].map((noun) => ({
          noun,
          outcome,
          count: lines.filter((line) => line.noun === noun).length,
        })),
      ),
      lines: byOutcome.flatMap(({ lines }) => firstByRow(lines, MAX_LINES_PER_OUTCOME)),
    };
  }

  #firstProblems(): ImportPreview["problems"] {
    return firstByRow(this.#problems, MAX_PROBLEMS);
  }
}

function firstByRow<Item extends { row: number }>(items: Item[], count: number): Item[] {
  return items.toSorted((a, b) => a.row - b.row).slice(0, count);
}

function shown(value: unknown): string {
  if (typeof value === "boolean") return value ? "yes" : "no";
  return shortened(Array.isArray(value) ? value.join(", ") : String(value ?? "")) || "none";
}

/** Lays a row's values over what is saved. An empty cell, which reads as undefined, erases nothing. */
export function merge<Saved extends object, Field extends keyof Saved>(
  saved: Saved,
  given: NoInfer<{ [Key in Field]?: Saved[Key] }>,
  labels: Record<Field, string>,
): { merged: Saved; changes: string[]; outcome: "changed" | "unchanged" } {
  const fields = (Object.keys(labels) as Field[]).filter(
    (field) => given[field] !== undefined && JSON.stringify(given[field]) !== JSON.stringify(saved[field]),
  );
  return {
    merged: { ...saved, ...Object.fromEntries(fields.map((field) => [field, given[field]])) },
    changes: fields.map((field) => `${labels[field]}: ${shown(saved[field])} → ${shown(given[field])}`),
    outcome: fields.length > 0 ? "changed" : "unchanged",
  };
}
