import { ApiError, MAX_IMPORT_ROWS } from "@rollaway/contracts";

export interface GridRow {
  /** The 1-based row number that a spreadsheet shows. */
  row: number;
  cells: string[];
}

/** The non-empty rows of a CSV file or of one worksheet. */
export interface Grid {
  /** The worksheet's name; empty for CSV. */
  name: string;
  rows: GridRow[];
  /** Parsing stopped at this row, because an unbalanced quote would merge the rows after it. */
  unbalancedQuoteRow?: number;
}

/** The header must be among this many non-empty rows, so titles may precede it. */
export const HEADER_SEARCH_ROWS = 30;
const MAX_COLUMNS = 500;
const EMPTY_OR_DIVIDER = /^[-=_*`~]*$/;

export function createRowLimitError(): ApiError {
  const limit = MAX_IMPORT_ROWS.toLocaleString("en");
  return new ApiError("too_large", `This file has more than ${limit} rows. Split it, and import each part.`);
}

/** The length of `cells` without its trailing empty cells. */
export function getUsedWidth(cells: readonly string[]): number {
  return cells.findLastIndex(Boolean) + 1;
}

/** Trims `values` and appends them to `grid`, unless the row is empty or only a divider such as `-----`. */
export function appendRow(grid: Grid, row: number, values: string[]): void {
  const cells = values.map((value) => value.trim());
  const width = getUsedWidth(cells);
  if (width > MAX_COLUMNS) throw new ApiError("too_large", `Row ${row} has more than ${MAX_COLUMNS} columns.`);
  if (!cells.every((cell) => EMPTY_OR_DIVIDER.test(cell))) grid.rows.push({ row, cells });
}
