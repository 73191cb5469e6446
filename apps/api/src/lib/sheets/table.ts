import "./text-decoder-polyfill";
import { ApiError, MAX_IMPORT_ROWS, NO_FIELD } from "@rollaway/contracts";
import { ensureString } from "ensure-string";
import { iterateInTimeSlices } from "../time-slices";
import { DELIMITERS, parseCsv } from "./csv";
import { type Grid, type GridRow, getUsedWidth, HEADER_SEARCH_ROWS } from "./grid";
import { createHeaderMatcher, type HeaderAliases, type HeaderMatcher } from "./headers";
import { isZip, parseWorkbook } from "./workbook";

interface HeaderMatch {
  header: GridRow;
  /** The field of each header cell, or `NO_FIELD`. */
  fields: string[];
  matchCount: number;
}

/** A grid whose `rows` are those below its header. */
export type Table = Grid & HeaderMatch;

export const UNBALANCED_QUOTE_MESSAGE = `A cell starts with a quotation mark (") but doesn't end with one.`;

const DELIMITER_SAMPLE_LENGTH = 128 * 1024;
const BINARY_SIGNATURE = /^%PDF|^[^\n]*\0|\0\0/;

function countFilledCells({ cells }: GridRow): number {
  return cells.filter(Boolean).length;
}

/** Finds the first row with the most recognised headers, skipping titles. */
function findHeader({ rows }: Grid, matchHeaders: HeaderMatcher): HeaderMatch | undefined {
  const topRows = rows.slice(0, HEADER_SEARCH_ROWS);
  const maxWidth = Math.max(...topRows.map(countFilledCells));
  let best: HeaderMatch | undefined;
  for (const header of topRows) {
    const fields = matchHeaders(header.cells.slice(0, getUsedWidth(header.cells)));
    const matchCount = fields.filter((field) => field !== NO_FIELD).length;
    const maxTitleWidth = matchCount === 0 ? maxWidth / 2 : maxWidth / 4;
    const isTitle = matchCount < 2 && countFilledCells(header) <= maxTitleWidth;
    if (!isTitle && (!best || matchCount > best.matchCount)) best = { header, fields, matchCount };
  }
  return best;
}

/** Chooses the delimiter that yields the most recognised headers, and among those the most header cells. */
async function chooseDelimiter(text: string, matchHeaders: HeaderMatcher): Promise<string> {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates: (HeaderMatch & { delimiter: string })[] = [];
  for (const delimiter of DELIMITERS) {
    const match = findHeader(await parseCsv(sample, delimiter, HEADER_SEARCH_ROWS), matchHeaders);
    if (match) candidates.push({ ...match, delimiter });
  }
  candidates.sort((a, b) => b.matchCount - a.matchCount || countFilledCells(b.header) - countFilledCells(a.header));
  return candidates[0]?.delimiter ?? ",";
}

async function parseGrids(bytes: Buffer, matchHeaders: HeaderMatcher): Promise<Grid[]> {
  if (isZip(bytes)) return parseWorkbook(bytes);
  const text = ensureString(bytes);
  if (BINARY_SIGNATURE.test(text.slice(0, 32))) {
    throw new ApiError("bad_input", "This file isn't CSV or XLSX. Save it as one of those, without a password.");
  }
  const delimiter = await chooseDelimiter(text, matchHeaders);
  return [await parseCsv(text, delimiter, HEADER_SEARCH_ROWS + MAX_IMPORT_ROWS + 1)];
}

/** Returns one table for each non-empty sheet of a CSV or XLSX file. */
export async function parseTables(bytes: Buffer, aliases: HeaderAliases): Promise<Table[]> {
  const matchHeaders = createHeaderMatcher(aliases);
  const tables: Table[] = [];
  for await (const grid of iterateInTimeSlices(await parseGrids(bytes, matchHeaders))) {
    const match = findHeader(grid, matchHeaders);
    if (match) {
      tables.push({ ...grid, ...match, rows: grid.rows.filter(({ row }) => row > match.header.row) });
    } else if (grid.unbalancedQuoteRow) {
      throw new ApiError("bad_input", `Row ${grid.unbalancedQuoteRow}: ${UNBALANCED_QUOTE_MESSAGE}`);
    }
  }
  return tables;
}
