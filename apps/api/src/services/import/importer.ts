import type { ImportField, ImportKind } from "@rollaway/contracts";
import type { Scope, Write } from "../../lib/context";
import type { Cells } from "./cells";
import type { Review } from "./review";

export type Save = (write: Write) => Promise<void>;

/** Compares checked rows with the academy and notes what would change. It runs under the lock when saving. */
export type Plan = (scope: Scope) => Promise<Save>;

export interface SheetShape<Field extends string> {
  /** What people call a field, besides its label. */
  otherHeaders: { [Key in Field]?: string[] };
  /** One field of each list must have a column. */
  required: Field[][];
  /** The rows of the template. The first names its columns. */
  examples: { [Key in Field]?: string }[];
}

export interface Importer<Kind extends ImportKind> extends SheetShape<ImportField<Kind>> {
  /** Checks each row by itself, with no database. */
  read(rows: Cells<ImportField<Kind>>[], review: Review): Plan;
}
