import type { Competition, CompetitionEntry, CompetitionResult } from "@rollaway/contracts";
import { and, desc, eq, type SQL } from "drizzle-orm";
import { competitionEntries, competitions } from "../db/schema/competitions";
import type { Scope } from "../lib/context";
import type { Feeds } from "../lib/feed";
import { found } from "../lib/found";
import { requireAthlete, visibleAthlete } from "./access.service";

const { name, date, disciplineId, location, fieldSize } = competitions;
const COMPETITION_FIELDS = { name, date, disciplineId, location, fieldSize };
const ENTRY_FIELDS = {
  competitionId: competitionEntries.competitionId,
  athleteId: competitionEntries.athleteId,
  placing: competitionEntries.placing,
  score: competitionEntries.score,
  notes: competitionEntries.notes,
};
const NEWEST_FIRST = [desc(date), name, competitions.id];

function visibleCompetition({ actor }: Scope): SQL {
  return eq(competitions.academyId, actor.academyId);
}

function visibleEntry({ actor }: Scope): SQL | undefined {
  return and(eq(competitionEntries.academyId, actor.academyId), visibleAthlete(actor, competitionEntries.athleteId));
}

export function isEntry(competitionId: string, athleteId: string): SQL | undefined {
  return and(eq(competitionEntries.competitionId, competitionId), eq(competitionEntries.athleteId, athleteId));
}

export function listCompetitions(scope: Scope, where?: SQL): Promise<Competition[]> {
  return scope.db
    .select({ id: competitions.id, ...COMPETITION_FIELDS })
    .from(competitions)
    .where(and(visibleCompetition(scope), where))
    .orderBy(...NEWEST_FIRST);
}

function listEntries(scope: Scope, where: SQL | undefined): Promise<CompetitionEntry[]> {
  return scope.db
    .select(ENTRY_FIELDS)
    .from(competitionEntries)
    .where(and(visibleEntry(scope), where))
    .orderBy(competitionEntries.placing, competitionEntries.athleteId);
}

export async function getCompetition(scope: Scope, id: string): Promise<Competition> {
  return found(await listCompetitions(scope, eq(competitions.id, id)), "competition");
}

export function entriesOf(scope: Scope, competitionId: string): Promise<CompetitionEntry[]> {
  return listEntries(scope, eq(competitionEntries.competitionId, competitionId));
}

export async function getEntry(scope: Scope, competitionId: string, athleteId: string): Promise<CompetitionEntry> {
  return found(await listEntries(scope, isEntry(competitionId, athleteId)), "entry");
}

export function listCompetitionResults(scope: Scope, where: SQL | undefined): Promise<CompetitionResult[]> {
  return scope.db
    .select({ ...ENTRY_FIELDS, ...COMPETITION_FIELDS })
    .from(competitionEntries)
    .innerJoin(competitions, eq(competitions.id, competitionEntries.competitionId))
    .where(and(visibleEntry(scope), where))
    .orderBy(...NEWEST_FIRST);
}

export async function listAthleteCompetitions(scope: Scope, athleteId: string): Promise<CompetitionResult[]> {
  await requireAthlete(scope, athleteId);
  return listCompetitionResults(scope, eq(competitionEntries.athleteId, athleteId));
}

export const competitionFeeds: Feeds<"competitions" | "competitionEntries"> = {
  competitions: { table: competitions, visible: visibleCompetition, load: listCompetitions },
  competitionEntries: { table: competitionEntries, visible: visibleEntry, load: listEntries },
};
