import { ApiError, MAX_IMPORT_ROWS } from "@rollaway/contracts";

/** A row that has something in it, under the number that a spreadsheet shows. */
export interface GridRow {
  row: number;
  cells: string[];
}

export interface Grid {
  /** A workbook's name for the sheet. */
  name: string;
  rows: GridRow[];
}

/** The header is looked for among this many rows, below any titles. */
export const TOP_ROWS = 30;
const MAX_COLUMNS = 500;

export function tooManyRows(): ApiError {
  const limit = MAX_IMPORT_ROWS.toLocaleString("en");
  return new ApiError("too_large", `This file has more than ${limit} rows. Split it, and import each part.`);
}

/** The number of cells up to the last that isn't empty. */
export function filledWidth(cells: readonly string[]): number {
  return cells.findLastIndex(Boolean) + 1;
}

export function gridRow(row: number, texts: string[]): GridRow[] {
  const cells = texts.map((text) => text.trim());
  const width = filledWidth(cells);
  if (width > MAX_COLUMNS) throw new ApiError("too_large", `Row ${row} has more than ${MAX_COLUMNS} columns.`);
  return width === 0 ? [] : [{ row, cells }];
}
