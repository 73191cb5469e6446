import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { syncedColumns, syncIndex } from "./academies";
import { skillReference } from "./curriculum";
import { memberReference } from "./members";
import { sessionReference } from "./sessions";

export const tallies = pgTable(
  "tallies",
  {
    ...syncedColumns(),
    sessionId: sessionReference(),
    athleteId: memberReference(),
    skillId: skillReference(),
    /** A copy of the session's day, so that charts read this table alone. */
    day: date().notNull(),
    attempts: integer().notNull(),
    landings: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.athleteId, table.skillId] }),
    syncIndex(table),
    index().on(table.athleteId, table.skillId, table.day),
    index().on(table.academyId, table.day),
    index().on(table.skillId, table.day),
    check("tallies_counts", sql`${table.landings} between 0 and ${table.attempts}`),
  ],
);

export const attempts = pgTable(
  "attempts",
  {
    id: uuid().primaryKey(),
    ...syncedColumns(),
    sessionId: uuid().notNull(),
    athleteId: uuid().notNull(),
    skillId: uuid().notNull(),
    loggedBy: uuid().notNull(),
    at: instant().notNull(),
    arrival: bigint({ mode: "number" }).notNull().generatedByDefaultAsIdentity(),
    landed: boolean().notNull(),
    deleted: boolean().notNull().default(false),
  },
  (table) => [
    // One check per row vouches for the session, the athlete and the skill.
    foreignKey({
      name: "attempts_tally_fk",
      columns: [table.sessionId, table.athleteId, table.skillId],
      foreignColumns: [tallies.sessionId, tallies.athleteId, tallies.skillId],
    })
      .onDelete("cascade")
      .onUpdate("cascade"),
    index().on(table.sessionId, table.version),
    index().on(table.athleteId, table.skillId, table.at, table.arrival),
  ],
);
