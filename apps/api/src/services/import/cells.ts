import type { z } from "zod";
import { unescapeFormula } from "../../lib/sheets/csv";
import type { GridRow } from "../../lib/sheets/grid";
import { quoted, RowProblem } from "./review";

const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|ERROR)!)$/;
const UNPRINTABLE = /[^\P{Cc}\s]|\uFFFD/u;

const YES_OR_NO = keywords({ yes: ["y", "true", "1", "x", "✓", "✔"], no: ["n", "false", "0"] });

export function meansNothing(text: string): boolean {
  return /^([\p{Pd}?]+|n\/?a|none|null|unknown|tb[acd])$/iu.test(text);
}

function wordKey(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, "");
}

/** Finds the word that a cell means, whatever its case or punctuation. */
export function keywords<Word extends string>(spellings: Record<Word, string[]>): (text: string) => Word | undefined {
  const words = Object.keys(spellings) as Word[];
  const known = new Map(words.flatMap((word) => [word, ...spellings[word]].map((text) => [wordKey(text), word])));
  return (text) => known.get(wordKey(text));
}

interface Layout {
  /** Each field's column. */
  columns: Map<string, number>;
  labels: Record<string, string>;
}

/** One row, by field. An empty cell reads as undefined, and one that can't be used throws a `RowProblem`. */
export class Cells<in Field extends string> {
  readonly row: number;
  readonly #cells: string[];
  readonly #layout: Layout;

  constructor({ row, cells }: GridRow, layout: Layout) {
    this.row = row;
    this.#cells = cells;
    this.#layout = layout;
  }

  written(field: Field): string {
    return unescapeFormula(this.#cells[this.#layout.columns.get(field) ?? this.#cells.length] ?? "");
  }

  missing(field: Field): never {
    throw new RowProblem(`${this.#layout.labels[field]} is empty.`);
  }

  refuse(field: Field, advice = ""): never {
    throw new RowProblem(`${this.#layout.labels[field]} is ${quoted(this.written(field))}. ${advice}`);
  }

  text<Value>(field: Field, schema: z.ZodType<Value>, convert?: (text: string) => unknown): Value | undefined {
    const text = this.written(field);
    if (!text) return undefined;
    if (SPREADSHEET_ERROR.test(text)) this.refuse(field, "That is a formula's error. Fix it in the spreadsheet.");
    const result = schema.safeParse(convert?.(text) ?? text);
    return result.success ? result.data : this.refuse(field, result.error.issues[0]?.message);
  }

  name(field: Field, schema: z.ZodType<string>): string | undefined {
    if (UNPRINTABLE.test(this.written(field))) this.refuse(field, "It has a character that can't be shown. Retype it.");
    return this.text(field, schema);
  }

  /** For a field where a dash or "n/a" is a way of leaving it empty. */
  known<Value>(field: Field, schema: z.ZodType<Value>, convert?: (text: string) => unknown): Value | undefined {
    return meansNothing(this.written(field)) ? undefined : this.text(field, schema, convert);
  }

  flag(field: Field): boolean | undefined {
    const text = this.written(field);
    if (!text || meansNothing(text)) return undefined;
    return (YES_OR_NO(text) ?? this.refuse(field, "Write yes or no.")) === "yes";
  }
}
