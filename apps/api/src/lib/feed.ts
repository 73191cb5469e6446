import type { CollectionName, RowOf } from "@rollaway/contracts";
import type { Day } from "@rollaway/progress";
import type { SQL } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Scope } from "./context";

/** How one collection reaches devices through `GET /sync`. */
export interface Feed<Row> {
  table: PgTable & { version: AnyPgColumn };
  /** The rows of `table` that the actor may hold. It must name their academy. */
  visible(scope: Scope): SQL | undefined;
  /** Bounds a first sync to what matters from `horizon` on. Later changes arrive whatever their age. */
  recent?(horizon: Day, scope: Scope): SQL | undefined;
  load(scope: Scope, where: SQL | undefined): Promise<Row[]>;
}

export type Feeds<Name extends CollectionName> = { [Key in Name]: Feed<RowOf<Key>> };
