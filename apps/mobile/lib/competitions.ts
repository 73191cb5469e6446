import type { Competition, CompetitionEntry } from "@rollaway/contracts";
import { sortedByText } from "./text";

export function newestFirst<Row extends Pick<Competition, "name" | "date">>(rows: readonly Row[]): Row[] {
  return sortedByText(rows, (row) => row.name).sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
}

/** First place first, and those with no placing last. */
export function byPlacing(a: CompetitionEntry, b: CompetitionEntry): number {
  return (a.placing ?? Number.MAX_SAFE_INTEGER) - (b.placing ?? Number.MAX_SAFE_INTEGER);
}

export function scoreText({ score }: CompetitionEntry): string {
  return score === null ? "" : `Score ${score}`;
}
