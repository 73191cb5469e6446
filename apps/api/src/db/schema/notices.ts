import { NOTICE_KINDS } from "@rollaway/contracts";
import { index, pgEnum, pgTable, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { syncedColumns, syncIndex } from "./academies";
import { memberReference } from "./members";

export const noticeKind = pgEnum("notice_kind", NOTICE_KINDS);

/** Notices hold ids only. The app words them from the rows that its member may see. */
export const notices = pgTable(
  "notices",
  {
    id: primaryId(),
    ...syncedColumns(),
    memberId: memberReference(),
    kind: noticeKind().notNull(),
    athleteId: memberReference(),
    subjectId: uuid().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [syncIndex(table), index().on(table.memberId, table.version), index().on(table.athleteId)],
);
