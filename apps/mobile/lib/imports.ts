import {
  IMPORT_OUTCOMES,
  type ImportColumn,
  type ImportKind,
  type ImportOutcome,
  type ImportPreview,
  NO_FIELD,
} from "@rollaway/contracts";
import { counted } from "./text";

export const KIND_LABELS: Record<ImportKind, string> = {
  roster: "Roster",
  curriculum: "Curriculum",
  states: "Skill states",
  results: "Competition results",
};

export function countOutcome({ totals }: ImportPreview, outcome: ImportOutcome): number {
  return totals.reduce((sum, total) => sum + (total.outcome === outcome ? total.count : 0), 0);
}

/** `120 athletes, 84 parents` */
function formatTotals({ totals }: ImportPreview, outcome: ImportOutcome): string {
  return totals
    .filter((total) => total.outcome === outcome)
    .map(({ count, noun }) => counted(count, noun))
    .join(", ");
}

export type ImportStatus = "problems" | "questions" | "nothingNew" | "ready";

export function getImportStatus(preview: ImportPreview): ImportStatus {
  if (preview.questions.some(({ answer }) => answer === undefined)) return "questions";
  if (preview.problemCount > 0) return "problems";
  return countOutcome(preview, "added") + countOutcome(preview, "changed") > 0 ? "ready" : "nothingNew";
}

/** Returns the `columns` option with `field` assigned to `columnIndex` and removed from any other column. */
export function assignColumnField(columns: ImportColumn[], columnIndex: number, field: string): string {
  const fields = columns.map((column) => (column.field === field ? NO_FIELD : column.field));
  fields[columnIndex] = field;
  return fields.join();
}

/** One sentence for each outcome in `verbs` that has rows: `Adds 2 athletes. Changes 1 parent.` */
export function describeOutcomes(preview: ImportPreview, verbs: { [Outcome in ImportOutcome]?: string }): string {
  return IMPORT_OUTCOMES.filter((outcome) => verbs[outcome] && countOutcome(preview, outcome) > 0)
    .map((outcome) => `${verbs[outcome]} ${formatTotals(preview, outcome)}.`)
    .join(" ");
}
