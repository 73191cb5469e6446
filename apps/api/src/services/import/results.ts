import { type CompetitionEntry, placingProblem } from "@rollaway/contracts";
import { groupBy } from "@rollaway/progress";
import { saveRows } from "../../db/bulk";
import { isAnyId } from "../../db/client";
import { competitionEntries } from "../../db/schema/competitions";
import type { Scope } from "../../lib/context";
import { listCompetitionResults } from "../competition-read.service";
import {
  ATHLETE_HEADER_ALIASES,
  ATHLETE_NAME_FIELDS,
  type AthleteResolver,
  createAthleteResolver,
  NOT_ON_ROSTER,
} from "./athletes";
import { type PlannedCompetition, planCompetitions } from "./competitions";
import type { Importer, SaveChanges } from "./importer";
import { mergeFields } from "./merge";
import { type PreviewBuilder, RowError } from "./preview";
import { type ResultRow, readResultRows } from "./result-rows";

const ENTRY_LABELS = { placing: "Placing", score: "Score", notes: "Notes" };

function describeEntry({ placing, score, notes }: CompetitionEntry): string[] {
  return [placing ? `Placing ${placing}` : "No placing", score === null ? "" : `Score ${score}`, notes];
}

/** Returns the new and changed entries of one competition. */
async function planEntries(
  { row: firstRow, competition, rows }: PlannedCompetition,
  savedEntries: CompetitionEntry[],
  athletes: AthleteResolver,
  preview: PreviewBuilder,
): Promise<CompetitionEntry[]> {
  const savedByAthleteId = new Map(savedEntries.map((entry) => [entry.athleteId, entry]));
  const rowByAthleteId = new Map<string, number>();
  const entries = await preview.mapRows(rows, ({ row, entry: input }) => {
    if (!input) return undefined;
    const athlete = athletes.resolveAthlete(input);
    const line = { row, noun: "result", title: `${(athlete ?? input).displayName}: ${competition.name}` } as const;
    if (!athlete) {
      preview.addLine({ ...line, outcome: "skipped" }, NOT_ON_ROSTER);
      return undefined;
    }
    const earlierRow = rowByAthleteId.get(athlete.id);
    if (earlierRow) {
      throw new RowError(`Row ${earlierRow} already gives ${athlete.displayName} a result in this competition.`);
    }
    rowByAthleteId.set(athlete.id, row);
    const saved = savedByAthleteId.get(athlete.id);
    const { placing = null, score = null, notes = "" } = saved ?? {};
    const base = { competitionId: competition.id, athleteId: athlete.id, placing, score, notes };
    const { merged, changes, outcome } = mergeFields(base, input, ENTRY_LABELS);
    const problem = placingProblem(merged.placing, competition.fieldSize);
    if (problem) throw new RowError(problem);
    if (saved) preview.addLine({ ...line, outcome }, ...changes);
    else preview.addLine({ ...line, outcome: "added" }, ...describeEntry(merged));
    return saved && outcome === "unchanged" ? undefined : merged;
  });
  const outOfRange = savedEntries.find(
    ({ athleteId, placing }) => !rowByAthleteId.has(athleteId) && placingProblem(placing, competition.fieldSize),
  );
  if (outOfRange) {
    const cause = `The field is too small for a placing of ${outOfRange.placing} that is already saved.`;
    preview.addProblem(firstRow, cause);
  }
  return entries;
}

async function planResults(scope: Scope, rows: ResultRow[], preview: PreviewBuilder): Promise<SaveChanges> {
  const competitions = await planCompetitions(scope, rows, preview);
  const athletes = await createAthleteResolver(scope, preview);
  const ids = competitions.planned.map(({ competition }) => competition.id);
  const savedEntries = await listCompetitionResults(scope, isAnyId(competitionEntries.competitionId, ids));
  const savedByCompetitionId = groupBy(savedEntries, (entry) => entry.competitionId);
  const entries: CompetitionEntry[] = [];
  for (const planned of competitions.planned) {
    const saved = savedByCompetitionId.get(planned.competition.id) ?? [];
    entries.push(...(await planEntries(planned, saved, athletes, preview)));
  }
  return async (write) => {
    await competitions.saveChanges(write);
    await athletes.saveChanges(write);
    const entryRows = entries.map((entry) => ({ ...write.stamp, ...entry }));
    await saveRows(write.db, competitionEntries, entryRows, ["competitionId", "athleteId"]);
  };
}

const TEMPLATE_COMPETITION = {
  competition: "Spring Jam",
  date: "2026-04-18",
  discipline: "Skateboarding",
  location: "City park",
  fieldSize: "24",
};

export const resultsImporter: Importer<"results"> = {
  requiredFields: [["competition"], ["date"], ATHLETE_NAME_FIELDS],
  headerAliases: {
    ...ATHLETE_HEADER_ALIASES,
    // On a results sheet, "Rider number" is a bib number and not an id.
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
  templateRows: [
    { ...TEMPLATE_COMPETITION, athlete: "Mia Example", placing: "2", score: "81.5", notes: "First podium" },
    { ...TEMPLATE_COMPETITION, athlete: "Leo Example", placing: "DNF" },
  ],
  async parseRows(readers, preview) {
    const rows = await readResultRows(readers, preview);
    return (scope) => planResults(scope, rows, preview);
  },
};
