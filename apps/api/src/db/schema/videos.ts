import { VIDEO_STATUSES } from "@rollaway/contracts";
import { sql } from "drizzle-orm";
import { boolean, doublePrecision, index, integer, pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { CASCADE, instant, primaryId } from "../columns";
import { syncedColumns, syncIndex } from "./academies";
import { skills } from "./curriculum";
import { memberReference } from "./members";
import { sessions } from "./sessions";

export const videoStatus = pgEnum("video_status", VIDEO_STATUSES);

export const videos = pgTable(
  "videos",
  {
    id: primaryId(),
    ...syncedColumns(),
    uploaderId: memberReference(),
    sessionId: uuid().references(() => sessions.id, { onDelete: "set null" }),
    status: videoStatus().notNull().default("queued"),
    statusAt: instant().notNull(),
    /** Every part is here, and a job will make the clip ready or failed. */
    converting: boolean().notNull().default(false),
    failure: text(),
    /** The folder of the media store that holds the clip's files. It ends with a slash. */
    storageKey: text().notNull(),
    /** The full-quality copy without metadata. Its extension names its container. */
    fullQualityKey: text(),
    sizeBytes: integer().notNull(),
    partSize: integer().notNull(),
    durationMs: integer(),
    width: integer(),
    height: integer(),
    frameTimesMs: doublePrecision().array().notNull().default([]),
    syncPointMs: integer(),
    noFeedbackNeeded: boolean().notNull().default(false),
    recordedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    syncIndex(table),
    index().on(table.academyId, table.recordedAt),
    index().on(table.uploaderId),
    index().on(table.sessionId),
    index("videos_unfinished").on(table.statusAt).where(sql`${table.status} in ('queued', 'uploading')`),
  ],
);

export const videoReference = () =>
  uuid()
    .notNull()
    .references(() => videos.id, CASCADE);

export const videoTags = pgTable(
  "video_tags",
  {
    videoId: videoReference(),
    order: integer().notNull(),
    athleteId: memberReference(),
    skillId: uuid().references(() => skills.id, { onDelete: "set null" }),
  },
  (table) => [
    primaryKey({ columns: [table.videoId, table.order] }),
    index().on(table.athleteId, table.skillId),
    index().on(table.skillId),
  ],
);
