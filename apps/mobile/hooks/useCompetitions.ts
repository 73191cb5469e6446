import { createSelector } from "@reduxjs/toolkit";
import type { Competition, CompetitionEntry, CompetitionResult } from "@rollaway/contracts";
import { groupBy } from "@rollaway/progress";
import { comparePlacings, sortNewestFirst } from "../lib/competitions";
import type { RootState } from "../store";
import { selectTables } from "../store/selectors";
import { findRow, rowsOf } from "../store/tables";
import { useAppSelector } from "./useStore";

export interface CompetitionWithEntries extends Competition {
  /** Ascending by `placing`, with null last. */
  entries: CompetitionEntry[];
}

const selectCompetitions = createSelector(
  (state: RootState) => rowsOf(selectTables(state), "competitions"),
  (state: RootState) => rowsOf(selectTables(state), "competitionEntries"),
  (competitions, entries): CompetitionWithEntries[] => {
    const byCompetition = groupBy([...entries].sort(comparePlacings), (entry) => entry.competitionId);
    return sortNewestFirst(competitions).map((row) => ({ ...row, entries: byCompetition.get(row.id) ?? [] }));
  },
);

const selectResults = createSelector(
  (state: RootState) => selectTables(state).competitions,
  (state: RootState, athleteId: string) => rowsOf(selectTables(state), "competitionEntries", athleteId),
  (competitions, entries): CompetitionResult[] =>
    sortNewestFirst(
      entries.flatMap((entry) => {
        const competition = findRow({ competitions }, "competitions", entry.competitionId);
        return competition ? { ...competition, ...entry } : [];
      }),
    ),
);

/** Newest first. */
export function useCompetitions(): CompetitionWithEntries[] {
  return useAppSelector(selectCompetitions);
}

/** An athlete's history, newest first. */
export function useCompetitionResults(athleteId: string): CompetitionResult[] {
  return useAppSelector((state) => selectResults(state, athleteId));
}
