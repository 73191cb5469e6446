import { NOTICE_KINDS } from "@rollaway/contracts";
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { CASCADE, instant, primaryId } from "../columns";
import { syncedColumns, syncIndex } from "./academies";
import { signIns } from "./accounts";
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
  (table) => [
    syncIndex(table),
    index().on(table.memberId, table.version),
    index().on(table.athleteId),
    uniqueIndex("notices_one_a_subject").on(table.subjectId, table.kind, table.athleteId, table.memberId),
  ],
);

export const pushPreferences = pgTable("push_preferences", {
  memberId: memberReference().primaryKey(),
  ...syncedColumns(),
  muted: noticeKind().array().notNull(),
});

/** A device's push token. It goes with the sign-in, however that ends. */
export const pushRegistrations = pgTable(
  "push_registrations",
  {
    id: primaryId(),
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, CASCADE),
    token: text().notNull().unique(),
  },
  (table) => [index().on(table.signInId)],
);
