import { SESSION_STATES } from "@rollaway/progress";
import { sql } from "drizzle-orm";
import { boolean, check, date, index, integer, pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { CASCADE, instant, primaryId } from "../columns";
import { syncedColumns, syncIndex } from "./academies";
import { memberReference } from "./members";

export const sessionState = pgEnum("session_state", SESSION_STATES);

export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    ...syncedColumns(),
    coachId: memberReference(),
    title: text().notNull(),
    startsAt: instant().notNull(),
    day: date().notNull(),
    durationMin: integer().notNull(),
    location: text().notNull().default(""),
    state: sessionState().notNull().default("planned"),
    note: text().notNull().default(""),
    finishedAt: instant(),
  },
  (table) => [
    syncIndex(table),
    index().on(table.academyId, table.day),
    index().on(table.academyId, table.finishedAt),
    index().on(table.coachId),
    check("sessions_title_length", sql`char_length(${table.title}) between 1 and 80`),
    check("sessions_duration", sql`${table.durationMin} between 15 and 480`),
    check("sessions_finished_when_completed", sql`(${table.state} = 'completed') = (${table.finishedAt} is not null)`),
  ],
);

export const sessionReference = () =>
  uuid()
    .notNull()
    .references(() => sessions.id, CASCADE);

export const sessionBlocks = pgTable(
  "session_blocks",
  {
    id: primaryId(),
    sessionId: sessionReference(),
    order: integer().notNull(),
    skillIds: uuid().array().notNull(),
    targetAttempts: integer().notNull(),
    notes: text().notNull().default(""),
  },
  (table) => [
    index().on(table.sessionId),
    check("session_blocks_target", sql`${table.targetAttempts} between 1 and 200`),
  ],
);

export const sessionAthletes = pgTable(
  "session_athletes",
  {
    sessionId: sessionReference(),
    athleteId: memberReference(),
    /** Late additions go last, so the logger's rows never move. */
    order: integer().notNull(),
    coachNote: text().notNull().default(""),
    absent: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.athleteId] }), index().on(table.athleteId)],
);
