import { CHANGE_SOURCES } from "@rollaway/contracts";
import { MASTERY_STATES } from "@rollaway/progress";
import { date, index, pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { CASCADE, instant, primaryId } from "../columns";
import { syncedColumns, syncIndex } from "./academies";
import { skillReference } from "./curriculum";
import { memberReference } from "./members";
import { sessions } from "./sessions";

export const masteryState = pgEnum("mastery_state", MASTERY_STATES);
export const changeSource = pgEnum("change_source", CHANGE_SOURCES);

export const skillStatuses = pgTable(
  "skill_statuses",
  {
    ...syncedColumns(),
    athleteId: memberReference(),
    skillId: skillReference(),
    state: masteryState().notNull().default("not_started"),
    updatedAt: instant(),
    updatedBy: uuid(),
    // Kept from the attempts, in the transaction that changes them.
    recent: text().notNull().default(""),
    firstLandedOn: date(),
    lastTriedOn: date(),
  },
  (table) => [primaryKey({ columns: [table.athleteId, table.skillId] }), syncIndex(table), index().on(table.skillId)],
);

export const stateChanges = pgTable(
  "state_changes",
  {
    id: primaryId(),
    ...syncedColumns(),
    athleteId: memberReference(),
    skillId: skillReference(),
    sessionId: uuid().references(() => sessions.id, CASCADE),
    changedBy: memberReference(),
    from: masteryState().notNull(),
    to: masteryState().notNull(),
    source: changeSource().notNull(),
    at: instant().notNull(),
    evidence: text().notNull().default(""),
  },
  (table) => [
    syncIndex(table),
    index().on(table.academyId, table.at),
    index().on(table.athleteId, table.skillId, table.at),
    index().on(table.sessionId),
    index().on(table.skillId),
    index().on(table.changedBy),
  ],
);
