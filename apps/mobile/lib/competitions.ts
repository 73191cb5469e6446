import type { Competition, CompetitionEntry } from "@rollaway/contracts";
import { sortedByText } from "./text";

export function sortNewestFirst<Row extends Pick<Competition, "name" | "date">>(rows: readonly Row[]): Row[] {
  return sortedByText(rows, (row) => row.name).sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
}

/** Ascending by `placing`, with null last. */
export function comparePlacings(a: CompetitionEntry, b: CompetitionEntry): number {
  return (a.placing ?? Number.MAX_SAFE_INTEGER) - (b.placing ?? Number.MAX_SAFE_INTEGER);
}

export function formatScore({ score }: CompetitionEntry): string {
  return score === null ? "" : `Score ${score}`;
}
