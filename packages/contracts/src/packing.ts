import { z } from "zod";

// Synced rows repeat the same few ids and days, so they travel by column, with each distinct value written once.

interface Column {
  values: unknown[];
  /** For each row, the position of its value. Left out where every row has its own. */
  picks?: number[];
}

export type PackedRows = Record<string, Column>;

function packColumn(cells: unknown[]): Column {
  const positions = new Map<unknown, number>();
  const picks = cells.map((cell) => positions.get(cell) ?? positions.set(cell, positions.size).size - 1);
  return positions.size === cells.length ? { values: cells } : { values: [...positions.keys()], picks };
}

/** Every row must have every field. */
export function packRows(rows: readonly Record<string, unknown>[]): PackedRows {
  return Object.fromEntries(
    Object.keys(rows[0] ?? {}).map((field) => [field, packColumn(rows.map((row) => row[field]))]),
  );
}

function unpackRows(columns: PackedRows): object[] {
  const rows: Record<string, unknown>[] = [];
  for (const [field, { values, picks }] of Object.entries(columns)) {
    (picks?.map((pick) => values[pick]) ?? values).forEach((cell, index) => {
      rows[index] ??= {};
      rows[index][field] = cell;
    });
  }
  return rows;
}

/** Checks packed rows against the schema of one row, and unpacks them. */
export function packedRowsOf(row: z.ZodObject): z.ZodType<object[]> {
  const picks = z
    .array(z.number())
    .optional()
    .describe("Each row's position in `values`; left out where each has its own");
  const columns = Object.entries(row.shape).map(
    ([field, cell]) => [field, z.object({ values: z.array(cell), picks })] as const,
  );
  return z.object(Object.fromEntries(columns)).transform(unpackRows);
}
