import { Readable } from "node:stream";
import Papa from "papaparse";
import { iterateInTimeSlices } from "../time-slices";
import { appendRow, createRowLimitError, type Grid } from "./grid";

export const DELIMITERS = [",", ";", "\t", "|"] as const;

/** Excel's row count. A saved file can be that long with nearly every line empty. */
export const MAX_SPREADSHEET_ROWS = 2 ** 20;

const CHUNK_LENGTH = 64 * 1024;

// A formula that already starts with apostrophes is escaped too, so that unescaping always removes exactly one.
const FORMULA = /^'*[=+\-@\t\r]/;

export type Cell = string | number | null | undefined;

export function formatCsvRows(rows: Cell[][]): string {
  return rows.length === 0 ? "" : `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

/** A file's first line. Without the byte-order mark, Excel decodes the file as Windows-1252. */
export function formatCsvHeader(headers: Cell[]): string {
  return Papa.BYTE_ORDER_MARK + formatCsvRows([headers]);
}

/** The inverse of the formula escaping in `formatCsvRows`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

// Papa treats a quote as literal unless it is the first character of its cell, and people type `a, "b, c"`.
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "gm"), "$1$2");
}

function* splitIntoChunks(text: string): Generator<string> {
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) yield text.slice(start, start + CHUNK_LENGTH);
}

/** Parses `text` until it ends or `maxRows` non-empty rows have been read. */
export async function parseCsv(text: string, delimiter: string, maxRows: number): Promise<Grid> {
  const normalized = removeSpacesBeforeQuotes(text.replace(/\r\n?/g, "\n"), delimiter);
  const input = Readable.from(iterateInTimeSlices(splitIntoChunks(normalized)));
  const grid: Grid = { name: "", rows: [] };
  let row = 0;
  await new Promise((resolve, reject) => {
    Papa.parse<string[]>(input, {
      delimiter,
      newline: "\n",
      complete: resolve,
      error: reject,
      step({ data, errors }, parser) {
        row++;
        if (row > MAX_SPREADSHEET_ROWS) throw createRowLimitError();
        if (errors.length > 0) grid.unbalancedQuoteRow = row;
        else appendRow(grid, row, data);
        if (grid.unbalancedQuoteRow || grid.rows.length === maxRows) parser.abort();
      },
    });
  }).finally(() => input.destroy());
  return grid;
}
