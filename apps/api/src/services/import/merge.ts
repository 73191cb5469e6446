import { isDeepStrictEqual } from "node:util";
import { truncateText } from "./preview";

interface MergeResult<Saved> {
  merged: Saved;
  /** A description of each changed field, such as `Birth year: 2012 → 2013`. */
  changes: string[];
  outcome: "changed" | "unchanged";
}

function formatValue(value: unknown): string {
  if (typeof value === "boolean") return value ? "yes" : "no";
  return truncateText(Array.isArray(value) ? value.join(", ") : String(value ?? "")) || "none";
}

/** Applies the fields of `input` that are named in `labels` to `saved`. Undefined, an empty cell, erases nothing. */
export function mergeFields<Saved extends object, Field extends keyof Saved>(
  saved: Saved,
  input: NoInfer<{ [Key in Field]?: Saved[Key] }>,
  labels: Record<Field, string>,
): MergeResult<Saved> {
  const fields = (Object.keys(labels) as Field[]).filter(
    (field) => input[field] !== undefined && !isDeepStrictEqual(input[field], saved[field]),
  );
  return {
    merged: { ...saved, ...Object.fromEntries(fields.map((field) => [field, input[field]])) },
    changes: fields.map((field) => `${labels[field]}: ${formatValue(saved[field])} → ${formatValue(input[field])}`),
    outcome: fields.length > 0 ? "changed" : "unchanged",
  };
}
