import type { CollectionName } from "@rollaway/contracts";
import type { Term } from "@rollaway/progress";
import { type AnyPgColumn, bigint, type IndexBuilder, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { CASCADE, instant, primaryId } from "../columns";
import { users } from "./accounts";

export const academies = pgTable("academies", {
  id: primaryId(),
  name: text().notNull(),
  timezone: text().notNull(),
  terms: jsonb().$type<Term[]>().notNull().default([]),
  ownerId: uuid().references(() => users.id, { onDelete: "set null" }),
  createdAt: instant().notNull(),
  /** Bumped first by every write, whose rows carry the new value. */
  version: bigint({ mode: "number" }).notNull().default(0),
  /** Changed after a restore, so that every device starts over. */
  epoch: uuid().notNull().defaultRandom(),
});

/** The columns of a table whose rows reach devices through `GET /sync`. */
export const syncedColumns = () => ({
  academyId: uuid()
    .notNull()
    .references(() => academies.id, CASCADE),
  version: bigint({ mode: "number" }).notNull(),
});

export interface SyncedColumns {
  academyId: AnyPgColumn;
  version: AnyPgColumn;
}

export function syncIndex(table: SyncedColumns): IndexBuilder {
  return index().on(table.academyId, table.version);
}

/** Tells devices of a deleted row. */
export const tombstones = pgTable(
  "tombstones",
  {
    ...syncedColumns(),
    collection: text().$type<CollectionName>().notNull(),
    group: text().notNull(),
    key: text().notNull(),
    /** Set where the row was about one athlete, so that other families don't hear of it. */
    athleteId: uuid(),
    /** Set where only this member could see the row. */
    memberId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [syncIndex(table)],
);
