import type { z } from "zod";
import { unescapeFormula } from "../../lib/sheets/csv";
import type { GridRow } from "../../lib/sheets/grid";
import { quoteText, RowError } from "./preview";

const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|ERROR)!)$/;
const UNPRINTABLE = /[^\P{Cc}\s]|\uFFFD/u;

/** Whether `text` stands for a missing value, as a dash or "n/a" does. */
export function isPlaceholder(text: string): boolean {
  return /^([\p{Pd}?]+|n\/?a|none|null|unknown|tb[acd])$/iu.test(text);
}

function normalizeKeyword(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, "");
}

/** The parser maps a keyword or one of its `synonyms` to the keyword, ignoring case and punctuation. */
export function createKeywordParser<Keyword extends string>(
  synonyms: Record<Keyword, string[]>,
): (text: string) => Keyword | undefined {
  const keywords = new Map<string, Keyword>();
  for (const keyword of Object.keys(synonyms) as Keyword[]) {
    for (const text of [keyword, ...synonyms[keyword]]) keywords.set(normalizeKeyword(text), keyword);
  }
  return (text) => keywords.get(normalizeKeyword(text));
}

const parseYesNo = createKeywordParser({ yes: ["y", "true", "1", "x", "✓", "✔"], no: ["n", "false", "0"] });

interface Layout {
  columnByField: Map<string, number>;
  labels: Record<string, string>;
}

type ParseText = (text: string) => unknown;

/** Reads one row by field. An empty cell reads as undefined, and an invalid one throws a `RowError`. */
export class RowReader<in Field extends string> {
  readonly row: number;
  readonly #cells: string[];
  readonly #layout: Layout;

  constructor({ row, cells }: GridRow, layout: Layout) {
    this.row = row;
    this.#cells = cells;
    this.#layout = layout;
  }

  getText(field: Field): string {
    const column = this.#layout.columnByField.get(field);
    return column === undefined ? "" : unescapeFormula(this.#cells[column] ?? "");
  }

  throwMissing(field: Field): never {
    throw new RowError(`${this.#layout.labels[field]} is empty.`);
  }

  #throwInvalid(field: Field, advice = ""): never {
    throw new RowError(`${this.#layout.labels[field]} is ${quoteText(this.getText(field))}. ${advice}`);
  }

  /** If `parseText` returns undefined, the raw text goes to `schema`, which supplies the error message. */
  readValue<Value>(field: Field, schema: z.ZodType<Value>, parseText?: ParseText): Value | undefined {
    const text = this.getText(field);
    if (!text) return undefined;
    if (SPREADSHEET_ERROR.test(text)) {
      this.#throwInvalid(field, "That is a formula's error. Fix it in the spreadsheet.");
    }
    const result = schema.safeParse(parseText?.(text) ?? text);
    return result.success ? result.data : this.#throwInvalid(field, result.error.issues[0]?.message);
  }

  /** As `readValue`, but a placeholder such as "n/a" also reads as undefined. */
  readOptional<Value>(field: Field, schema: z.ZodType<Value>, parseText?: ParseText): Value | undefined {
    return isPlaceholder(this.getText(field)) ? undefined : this.readValue(field, schema, parseText);
  }

  readName(field: Field, schema: z.ZodType<string>): string | undefined {
    if (UNPRINTABLE.test(this.getText(field))) {
      this.#throwInvalid(field, "It has a character that can't be shown. Retype it.");
    }
    return this.readValue(field, schema);
  }

  readBoolean(field: Field): boolean | undefined {
    const text = this.getText(field);
    if (!text || isPlaceholder(text)) return undefined;
    const keyword = parseYesNo(text) ?? this.#throwInvalid(field, "Write yes or no.");
    return keyword === "yes";
  }
}
