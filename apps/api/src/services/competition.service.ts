import { randomUUID } from "node:crypto";
import {
  type CompetitionEntry,
  type CompetitionFields,
  type NewCompetition,
  validateFieldSize,
  validatePlacing,
} from "@rollaway/contracts";
import { eq } from "drizzle-orm";
import { competitionEntries, competitions } from "../db/schema/competitions";
import type { Write } from "../lib/context";
import { requireAthlete } from "./access.service";
import { entriesOf, getCompetition, getEntry, isEntry } from "./competition-read.service";
import { DISCIPLINE, unhide } from "./curriculum-tree.service";
import { recordDeletions } from "./write.service";

export async function createCompetition(
  write: Write,
  { id = randomUUID(), ...fields }: NewCompetition,
): Promise<string> {
  await unhide(write, DISCIPLINE, fields.disciplineId);
  await write.db.insert(competitions).values({ ...write.stamp, ...fields, id });
  return id;
}

export async function updateCompetition(write: Write, id: string, changes: Partial<CompetitionFields>): Promise<void> {
  await getCompetition(write, id);
  if (changes.disciplineId) await unhide(write, DISCIPLINE, changes.disciplineId);
  if (changes.fieldSize) validateFieldSize(await entriesOf(write, id), changes.fieldSize);
  await write.db
    .update(competitions)
    .set({ ...write.stamp, ...changes })
    .where(eq(competitions.id, id));
}

function recordEntryDeletions(write: Write, entries: CompetitionEntry[]): Promise<void> {
  return recordDeletions(
    write,
    entries.map(({ competitionId, athleteId }) => ({
      collection: "competitionEntries",
      group: athleteId,
      key: competitionId,
      athleteId,
    })),
  );
}

export async function deleteCompetition(write: Write, id: string): Promise<void> {
  await getCompetition(write, id);
  await recordEntryDeletions(write, await entriesOf(write, id));
  await recordDeletions(write, [{ collection: "competitions", key: id }]);
  await write.db.delete(competitions).where(eq(competitions.id, id));
}

export async function saveEntry(write: Write, entry: CompetitionEntry): Promise<void> {
  const { fieldSize } = await getCompetition(write, entry.competitionId);
  await requireAthlete(write, entry.athleteId);
  validatePlacing(entry, fieldSize);
  const row = { ...write.stamp, ...entry };
  await write.db
    .insert(competitionEntries)
    .values(row)
    .onConflictDoUpdate({ target: [competitionEntries.competitionId, competitionEntries.athleteId], set: row });
}

export async function deleteEntry(write: Write, competitionId: string, athleteId: string): Promise<void> {
  await recordEntryDeletions(write, [await getEntry(write, competitionId, athleteId)]);
  await write.db.delete(competitionEntries).where(isEntry(competitionId, athleteId));
}
