import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { CASCADE, instant, primaryId } from "../columns";
import { syncedColumns, syncIndex } from "./academies";
import { memberReference } from "./members";

export const threads = pgTable(
  "threads",
  {
    id: primaryId(),
    ...syncedColumns(),
    coachId: memberReference(),
    parentId: memberReference(),
    athleteId: memberReference(),
    lastPosition: integer().notNull().default(0),
    blockedBy: uuid().array().notNull().default([]),
  },
  (table) => [
    syncIndex(table),
    uniqueIndex("threads_one_for_three_people").on(table.coachId, table.parentId, table.athleteId),
    index().on(table.parentId),
    index().on(table.athleteId),
  ],
);

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey(),
    ...syncedColumns(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, CASCADE),
    position: integer().notNull(),
    senderId: memberReference(),
    body: text().notNull(),
    /** Outlives its clip, so that the thread can say that there was one. */
    videoId: uuid(),
    sentAt: instant().notNull(),
    readAt: instant(),
    removed: boolean().notNull().default(false),
  },
  (table) => [
    syncIndex(table),
    uniqueIndex("messages_in_order").on(table.threadId, table.position),
    index("messages_unread").on(table.threadId, table.senderId).where(sql`${table.readAt} is null`),
    index().on(table.senderId),
    check("messages_length", sql`${table.removed} or char_length(${table.body}) between 1 and 2000`),
  ],
);
