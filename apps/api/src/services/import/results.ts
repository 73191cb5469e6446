import { type CompetitionEntry, placingProblem } from "@rollaway/contracts";
import { saveRows } from "../../db/bulk";
import { isAnyId } from "../../db/client";
import { competitionEntries } from "../../db/schema/competitions";
import type { Scope } from "../../lib/context";
import { groupBy } from "../../lib/maps";
import { listCompetitionResults } from "../competition-read.service";
import { ATHLETE_HEADERS, ATHLETE_NAME, type AthleteFinder, athleteFinder, NOT_ON_ROSTER } from "./athletes";
import { type PlannedCompetition, planCompetitions } from "./competitions";
import type { Importer, Save } from "./importer";
import { type ResultRow, readResults } from "./result-rows";
import { merge, type Review, RowProblem } from "./review";

const ENTRY_LABELS = { placing: "Placing", score: "Score", notes: "Notes" };

/** The entries of one competition that are new or changed. */
function planEntries(
  { row: firstRow, competition, rows }: PlannedCompetition,
  saved: CompetitionEntry[],
  athletes: AthleteFinder,
  review: Review,
): CompetitionEntry[] {
  const savedByAthlete = new Map(saved.map((entry) => [entry.athleteId, entry]));
  const athleteRows = new Map<string, number>();
  const entries = review.eachRow(rows, ({ row, entry: given }) => {
    if (!given) return undefined;
    const athlete = athletes.find(given);
    const line = { row, noun: "result", title: `${(athlete ?? given).displayName}: ${competition.name}` } as const;
    if (!athlete) return void review.note({ ...line, outcome: "skipped" }, NOT_ON_ROSTER);
    const earlier = athleteRows.get(athlete.id);
    if (earlier)
      throw new RowProblem(`Row ${earlier} already gives ${athlete.displayName} a result in this competition.`);
    athleteRows.set(athlete.id, row);
    const before = savedByAthlete.get(athlete.id);
    const { placing = null, score = null, notes = "" } = before ?? {};
    const entry = { competitionId: competition.id, athleteId: athlete.id, placing, score, notes };
    const { merged, changes, outcome } = merge(entry, given, ENTRY_LABELS);
    const problem = placingProblem(merged.placing, competition.fieldSize);
    if (problem) throw new RowProblem(problem);
    review.note({ ...line, outcome: before ? outcome : "added" }, ...(before ? changes : describe(merged)));
    return before && outcome === "unchanged" ? undefined : merged;
  });
  const last = saved.find(
    ({ athleteId, placing }) => !athleteRows.has(athleteId) && placingProblem(placing, competition.fieldSize),
  );
  if (last) review.problem(firstRow, `The field is too small for a placing of ${last.placing} that is already saved.`);
  return entries;
}

function describe({ placing, score, notes }: CompetitionEntry): string[] {
  return [placing ? `Placing ${placing}` : "No placing", score === null ? "" : `Score ${score}`, notes];
}

async function planResults(scope: Scope, rows: ResultRow[], review: Review): Promise<Save> {
  const competitions = await planCompetitions(scope, rows, review);
  const athletes = await athleteFinder(scope, review);
  const ids = competitions.planned.map(({ competition }) => competition.id);
  const saved = groupBy(
    await listCompetitionResults(scope, isAnyId(competitionEntries.competitionId, ids)),
    (entry) => entry.competitionId,
  );
  const entries = competitions.planned.flatMap((planned) =>
    planEntries(planned, saved.get(planned.competition.id) ?? [], athletes, review),
  );
  return async (write) => {
    await competitions.save(write);
    await athletes.save(write);
    const stamped = entries.map((entry) => ({ ...write.stamp, ...entry }));
    await saveRows(write.db, competitionEntries, stamped, ["competitionId", "athleteId"]);
  };
}

const EXAMPLE = { competition: "Spring Jam", date: "2026-04-18", discipline: "Skateboarding", location: "City park" };

export const resultsImporter: Importer<"results"> = {
  required: [["competition"], ["date"], ATHLETE_NAME],
  otherHeaders: {
    ...ATHLETE_HEADERS,
    // On a results sheet, a rider's number is the one they wore that day.
    athleteId: ["membership number"],
    competition: ["contest", "event", "comp"],
    date: ["competition date", "contest date", "event date", "day"],
    discipline: ["sport"],
    location: ["venue", "where", "city"],
    fieldSize: ["entrants", "starters", "out of"],
    placing: ["placement", "position", "rank", "pos", "place", "result"],
    score: ["points", "total score", "best score", "total"],
    notes: ["note", "comment", "comments", "remarks"],
  },
  examples: [
    { ...EXAMPLE, fieldSize: "24", athlete: "Mia Example", placing: "2", score: "81.5", notes: "First podium" },
    { ...EXAMPLE, fieldSize: "24", athlete: "Leo Example", placing: "DNF" },
  ],
  read(sheet, review) {
    const rows = readResults(sheet, review);
    return (scope) => planResults(scope, rows, review);
  },
};
