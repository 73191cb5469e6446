import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { CASCADE, primaryId } from "../columns";
import { syncedColumns, syncIndex } from "./academies";

// A deleted row is only hidden: attempts for it may still be queued on a phone, and they bring it back.
const curriculumColumns = () => ({
  id: primaryId(),
  ...syncedColumns(),
  name: text().notNull(),
  nameKey: text().notNull(),
  deleted: boolean().notNull().default(false),
});

export const disciplines = pgTable("disciplines", curriculumColumns(), (table) => [
  syncIndex(table),
  uniqueIndex("disciplines_unique_name").on(table.academyId, table.nameKey).where(sql`not ${table.deleted}`),
]);

export const levels = pgTable(
  "levels",
  {
    ...curriculumColumns(),
    disciplineId: uuid()
      .notNull()
      .references(() => disciplines.id, CASCADE),
    order: integer().notNull(),
  },
  (table) => [
    syncIndex(table),
    index().on(table.disciplineId),
    uniqueIndex("levels_unique_name").on(table.disciplineId, table.nameKey).where(sql`not ${table.deleted}`),
  ],
);

export const skills = pgTable(
  "skills",
  {
    ...curriculumColumns(),
    levelId: uuid()
      .notNull()
      .references(() => levels.id, CASCADE),
    description: text().notNull().default(""),
    order: integer().notNull(),
    masteryLandings: integer().notNull().default(8),
    masteryWindow: integer().notNull().default(10),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    syncIndex(table),
    index().on(table.levelId),
    uniqueIndex("skills_unique_name").on(table.levelId, table.nameKey).where(sql`not ${table.deleted}`),
    check(
      "skills_threshold",
      sql`${table.masteryLandings} between 1 and ${table.masteryWindow} and ${table.masteryWindow} <= 50`,
    ),
  ],
);

export const skillReference = () =>
  uuid()
    .notNull()
    .references(() => skills.id, CASCADE);
