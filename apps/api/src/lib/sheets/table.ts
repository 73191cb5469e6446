import { ApiError, NO_FIELD } from "@rollaway/contracts";
import { decodeText, readCsv, SEPARATORS } from "./csv";
import { filledWidth, type Grid, type GridRow, TOP_ROWS } from "./grid";
import { headerMatcher, type Vocabulary } from "./headers";
import { isZip, readWorkbook } from "./workbook";

/** A sheet, split at the row that looks most like its header. */
export interface Table extends Grid {
  header: GridRow;
  /** The field that each header names. */
  fields: string[];
  matched: number;
  badQuoteRow?: number;
}

type Matcher = ReturnType<typeof headerMatcher>;

function filledCount({ cells }: GridRow): number {
  return cells.filter(Boolean).length;
}

function splitAtHeader({ name, rows }: Grid, match: Matcher): Table[] {
  const top = rows.slice(0, TOP_ROWS);
  const widest = Math.max(...top.map(filledCount));
  return top
    .map((header) => {
      const fields = match(header.cells.slice(0, filledWidth(header.cells)));
      return { header, fields, matched: fields.filter((field) => field !== NO_FIELD).length };
    })
    .filter(({ header, matched }) => matched > 1 || filledCount(header) * (matched + 1) * 2 > widest)
    .sort((a, b) => b.matched - a.matched)
    .slice(0, 1)
    .map((best) => ({ ...best, name, rows: rows.slice(rows.indexOf(best.header) + 1) }));
}

function csvTable(bytes: Buffer, match: Matcher): Table[] {
  const text = decodeText(bytes);
  if (/^%PDF|^[^\n]*\0|\0\0/.test(text.slice(0, 32))) {
    throw new ApiError("bad_input", "This file isn't CSV or XLSX. Save it as one of those, without a password.");
  }
  const [best] = SEPARATORS.flatMap((separator) =>
    splitAtHeader({ name: "", ...readCsv(text, separator, TOP_ROWS) }, match).map((top) => ({ separator, ...top })),
  ).sort((a, b) => b.matched - a.matched || filledCount(b.header) - filledCount(a.header));
  const { rows, badQuoteRow } = readCsv(text, best?.separator ?? ",");
  if (best) return [{ ...best, badQuoteRow, rows: rows.filter(({ row }) => row > best.header.row) }];
  if (badQuoteRow) throw new ApiError("bad_input", `Row ${badQuoteRow}: ${BAD_QUOTE}`);
  return [];
}

export const BAD_QUOTE = `A cell starts with a quotation mark (") but doesn't end with one.`;

/** The sheets of a CSV or XLSX file that have anything in them. */
export async function readTables(bytes: Buffer, vocabulary: Vocabulary): Promise<Table[]> {
  const match = headerMatcher(vocabulary);
  if (!isZip(bytes)) return csvTable(bytes, match);
  return (await readWorkbook(bytes)).flatMap((grid) => splitAtHeader(grid, match));
}
