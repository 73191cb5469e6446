import {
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

export function countOf({ totals }: ImportPreview, outcome: ImportOutcome): number {
  return totals.reduce((sum, total) => sum + (total.outcome === outcome ? total.count : 0), 0);
}

/** `120 athletes, 84 parents` */
export function listOf({ totals }: ImportPreview, outcome: ImportOutcome): string {
  return totals
    .filter((total) => total.outcome === outcome)
    .map(({ count, noun }) => counted(count, noun))
    .join(", ");
}

export type Readiness = "problems" | "questions" | "nothingNew" | "ready";

export function readinessOf(preview: ImportPreview): Readiness {
  if (preview.questions.some(({ answer }) => answer === undefined)) return "questions";
  if (preview.problemCount > 0) return "problems";
  return countOf(preview, "added") + countOf(preview, "changed") > 0 ? "ready" : "nothingNew";
}

/** The `columns` option that gives one column a field, and takes it from any other. */
export function withColumnField(columns: ImportColumn[], index: number, field: string): string {
  return columns.map((column, at) => (at === index ? field : column.field === field ? NO_FIELD : column.field)).join();
}
