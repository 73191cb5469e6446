import type { z } from "zod";

/** A kind of row that `GET /sync` keeps up to date on devices. */
export interface Collection<Row> {
  schema: z.ZodType<Row>;
  /** Unique within the row's group. */
  keyOf(row: Row): string;
  /** Large collections are filed in groups, so a change copies and redraws only its own group. */
  groupOf(row: Row): string;
}

export const UNGROUPED = "";

export function collectionById<Row extends { id: string }>(schema: z.ZodType<Row>): Collection<Row> {
  return { schema, keyOf: (row) => row.id, groupOf: () => UNGROUPED };
}

export function groupedCollection<Row>(
  schema: z.ZodType<Row>,
  filing: NoInfer<Omit<Collection<Row>, "schema">>,
): Collection<Row> {
  return { schema, ...filing };
}
