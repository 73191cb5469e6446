import { isUtf8 } from "node:buffer";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { MAX_IMPORT_ROWS } from "@rollaway/contracts";
import Papa from "papaparse";
import { type GridRow, gridRow, TOP_ROWS, tooManyRows } from "./grid";

export const SEPARATORS = [",", ";", "\t", "|"] as const;

/** Without it, Excel reads a file as Windows-1252. */
export const BYTE_ORDER_MARK = Papa.BYTE_ORDER_MARK;

/** As many as a spreadsheet can save, most of them empty. */
const MAX_LINES = 2 ** 20 + 1;

// Text that already starts with apostrophes gets one more too, so that reading can always take one off.
const FORMULA = /^'*[=+\-@\t\r]/;

export type Cell = string | number | null | undefined;

export function csvLines(rows: Cell[][]): string {
  return rows.length === 0 ? "" : `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

/** Undoes what `csvLines` does to a cell that a spreadsheet would run. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

export function decodeText(bytes: Buffer): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252").replace(/\r\n?/g, "\n");
}

// Papa takes a quote for text unless it is the very first character of its cell, and people type `a, "b, c"`.
function withoutSpaceBeforeQuotes(text: string, separator: string): string {
  return text.replace(new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*")`, "gm"), "$1$2");
}

export interface CsvRows {
  rows: GridRow[];
  /** Reading stops at a row whose quotes don't pair up, since the rows after it would run together. */
  badQuoteRow?: number;
}

export function readCsv(text: string, separator: string, limit = MAX_IMPORT_ROWS + TOP_ROWS + 1): CsvRows {
  const result: CsvRows = { rows: [] };
  let row = 0;
  Papa.parse<string[]>(withoutSpaceBeforeQuotes(text, separator), {
    delimiter: separator,
    newline: "\n",
    fastMode: false,
    step({ data, errors }, parser) {
      if (++row > MAX_LINES) throw tooManyRows();
      if (errors.length > 0) result.badQuoteRow = row;
      else result.rows.push(...gridRow(row, data));
      if (result.badQuoteRow || result.rows.length === limit) parser.abort();
    },
  });
  return result;
}
