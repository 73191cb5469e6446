import { type Cue, type Drawing, FEEDBACK_STATES, type Point, SHAPES } from "@rollaway/contracts";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { CASCADE, instant, primaryId } from "../columns";
import { syncedColumns, syncIndex } from "./academies";
import { memberReference } from "./members";
import { videoReference } from "./videos";

export const feedbackState = pgEnum("feedback_state", FEEDBACK_STATES);
export const drawingShape = pgEnum("drawing_shape", SHAPES);

export const feedback = pgTable(
  "feedback",
  {
    id: primaryId(),
    ...syncedColumns(),
    videoId: videoReference(),
    coachId: memberReference(),
    state: feedbackState().notNull().default("draft"),
    /** The coach has pressed Send, and the draft waits for its clip or its audio. */
    isSending: boolean().notNull().default(false),
    sentAt: instant(),
  },
  (table) => [
    syncIndex(table),
    index().on(table.videoId),
    index().on(table.coachId),
    check("feedback_dated_when_sent", sql`(${table.state} = 'sent') = (${table.sentAt} is not null)`),
  ],
);

const feedbackReference = () =>
  uuid()
    .notNull()
    .references(() => feedback.id, CASCADE);

export const feedbackRecipients = pgTable(
  "feedback_recipients",
  { feedbackId: feedbackReference(), athleteId: memberReference() },
  (table) => [primaryKey({ columns: [table.feedbackId, table.athleteId] }), index().on(table.athleteId)],
);

export const feedbackViews = pgTable(
  "feedback_views",
  { feedbackId: feedbackReference(), memberId: memberReference() },
  (table) => [primaryKey({ columns: [table.feedbackId, table.memberId] }), index().on(table.memberId)],
);

export const drawings = pgTable(
  "drawings",
  {
    id: primaryId(),
    feedbackId: feedbackReference(),
    /** Rises in the order drawn, which Undo goes back through. */
    order: bigint({ mode: "number" }).notNull(),
    tMs: integer().notNull(),
    shape: drawingShape().notNull(),
    points: jsonb().$type<Point[]>().notNull(),
    colour: text().$type<Drawing["colour"]>().notNull(),
  },
  (table) => [index().on(table.feedbackId)],
);

export const voiceNotes = pgTable(
  "voice_notes",
  {
    id: primaryId(),
    feedbackId: feedbackReference(),
    tMs: integer().notNull(),
    lengthS: numeric({ mode: "number" }).notNull(),
    track: jsonb().$type<Cue[]>().notNull(),
    /** An AAC file inside the clip's folder. Null until the audio has arrived. */
    storageKey: text(),
  },
  (table) => [index().on(table.feedbackId)],
);
