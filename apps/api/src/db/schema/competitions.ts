import { sql } from "drizzle-orm";
import { check, date, index, integer, numeric, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { CASCADE, primaryId } from "../columns";
import { syncedColumns, syncIndex } from "./academies";
import { disciplines } from "./curriculum";
import { memberReference } from "./members";

export const competitions = pgTable(
  "competitions",
  {
    id: primaryId(),
    ...syncedColumns(),
    name: text().notNull(),
    date: date().notNull(),
    disciplineId: uuid()
      .notNull()
      .references(() => disciplines.id, CASCADE),
    location: text().notNull().default(""),
    fieldSize: integer(),
  },
  (table) => [
    syncIndex(table),
    index().on(table.disciplineId),
    check("competitions_field_size", sql`${table.fieldSize} >= 1`),
  ],
);

export const competitionEntries = pgTable(
  "competition_entries",
  {
    ...syncedColumns(),
    competitionId: uuid()
      .notNull()
      .references(() => competitions.id, CASCADE),
    athleteId: memberReference(),
    placing: integer(),
    score: numeric({ mode: "number" }),
    notes: text().notNull().default(""),
  },
  (table) => [
    primaryKey({ columns: [table.competitionId, table.athleteId] }),
    syncIndex(table),
    index().on(table.athleteId),
    check("competition_entries_placing", sql`${table.placing} >= 1`),
  ],
);
