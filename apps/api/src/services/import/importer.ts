import type { ImportField, ImportKind } from "@rollaway/contracts";
import type { Scope, Write } from "../../lib/context";
import type { PreviewBuilder } from "./preview";
import type { RowReader } from "./row-reader";

export type SaveChanges = (write: Write) => Promise<void>;

/** Compares parsed rows with the academy and adds the differences to the preview. On commit it holds the lock. */
type PlanChanges = (scope: Scope) => Promise<SaveChanges>;

export interface ColumnRules<Field extends string> {
  /** The headers accepted for a field, besides its label. */
  headerAliases: { [Key in Field]?: string[] };
  /** At least one field of each inner list must have a column. */
  requiredFields: Field[][];
  /** Matches the columns whose field depends on their position as well as their header. */
  matchByPosition?(headers: string[], matchedFields: string[]): string[];
}

export interface Importer<Kind extends ImportKind> extends ColumnRules<ImportField<Kind>> {
  /** The keys of the first row are the template's columns. */
  templateRows: { [Key in ImportField<Kind>]?: string }[];
  /** Validates the rows without the database. */
  parseRows(readers: RowReader<ImportField<Kind>>[], preview: PreviewBuilder): Promise<PlanChanges>;
}
