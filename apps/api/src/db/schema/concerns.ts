import { CONCERN_OUTCOMES, CONCERN_REASONS, CONCERN_SUBJECTS } from "@rollaway/contracts";
import { sql } from "drizzle-orm";
import { pgEnum, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { syncedColumns, syncIndex } from "./academies";
import { memberReference } from "./members";

export const concernSubject = pgEnum("concern_subject", CONCERN_SUBJECTS);
export const concernReason = pgEnum("concern_reason", CONCERN_REASONS);
export const concernOutcome = pgEnum("concern_outcome", CONCERN_OUTCOMES);

/** Reports of messages and clips. They point at what was reported, and keep no copy of it. */
export const concerns = pgTable(
  "concerns",
  {
    id: primaryId(),
    ...syncedColumns(),
    subject: concernSubject().notNull(),
    subjectId: uuid().notNull(),
    reporterId: memberReference(),
    authorId: memberReference(),
    reason: concernReason().notNull(),
    note: text().notNull(),
    createdAt: instant().notNull(),
    outcome: concernOutcome(),
  },
  (table) => [
    syncIndex(table),
    uniqueIndex("concerns_one_open_a_reporter")
      .on(table.subjectId, table.reporterId)
      .where(sql`${table.outcome} is null`),
  ],
);
