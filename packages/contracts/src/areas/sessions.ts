import { SESSION_STATES } from "@rollaway/progress";
import { z } from "zod";
import { collectionById } from "../collection";
import { byId, type Endpoints, itemOf, listOf, pageQuery } from "../endpoint";
import { daySchema, idList, idSchema, instantSchema, optionalText, requiredText, wholeNumber } from "../fields";
import { ROLES, STAFF } from "../roles";

const MAX_ROSTER = 1000;

const blockSchema = z.object({
  skillIds: idList(50).min(1, "Choose at least one skill."),
  targetAttempts: wholeNumber("Target attempts", 1, 200),
  notes: optionalText("Notes", 2000).default(""),
});
export type Block = z.infer<typeof blockSchema>;

export const sessionFieldsSchema = z.object({
  title: requiredText("Title", 80),
  startsAt: instantSchema,
  durationMin: wholeNumber("Duration", 15, 480),
  location: optionalText("Location", 200),
  note: optionalText("Note", 2000),
  coachId: idSchema,
  blocks: z.array(blockSchema).max(50, "A session can have at most 50 blocks."),
});

export const newSessionSchema = sessionFieldsSchema.extend({
  id: idSchema.optional(),
  location: sessionFieldsSchema.shape.location.default(""),
  note: sessionFieldsSchema.shape.note.default(""),
  coachId: idSchema.optional(),
  athleteIds: idList(MAX_ROSTER),
});
export type NewSession = z.infer<typeof newSessionSchema>;

// The roster changes by additions and removals, so two coaches' edits add up.
const sessionChangesSchema = sessionFieldsSchema
  .extend({ addAthleteIds: idList(MAX_ROSTER), removeAthleteIds: idList(MAX_ROSTER) })
  .partial();
export type SessionChanges = z.infer<typeof sessionChangesSchema>;

export const rosterChangesSchema = z.object({ coachNote: optionalText("Note", 2000), absent: z.boolean() }).partial();
export type RosterChanges = z.infer<typeof rosterChangesSchema>;

const rosterEntrySchema = z.object({ athleteId: z.string(), coachNote: z.string(), absent: z.boolean() });
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

export const sessionSchema = z.object({
  id: z.string(),
  coachId: z.string(),
  title: z.string(),
  startsAt: z.string(),
  day: z.string().describe("The day it starts on, in the academy's time zone"),
  durationMin: z.number(),
  location: z.string(),
  state: z.enum(SESSION_STATES),
  finishedAt: z.string().nullable(),
  note: z.string().describe("Empty for families, as are block notes"),
  blocks: z.array(z.object({ skillIds: z.array(z.string()), targetAttempts: z.number(), notes: z.string() })),
  roster: z.array(rosterEntrySchema).describe("A family gets only its own athletes"),
});
export type Session = z.infer<typeof sessionSchema>;

export const bySessionAthlete = byId.extend({ athleteId: idSchema });

export const sessionCollections = { sessions: collectionById(sessionSchema) };

export const sessionEndpoints = {
  listSessions: {
    method: "GET",
    path: "/sessions",
    summary: "List sessions, newest first",
    access: ROLES,
    query: pageQuery.extend({ athleteId: idSchema.optional(), before: daySchema.optional() }),
    reply: listOf(sessionSchema),
  },
  getSession: {
    method: "GET",
    path: "/sessions/:id",
    summary: "Read a session",
    access: ROLES,
    params: byId,
    reply: itemOf(sessionSchema),
  },
  createSession: {
    method: "POST",
    path: "/sessions",
    summary: "Plan a session",
    access: STAFF,
    body: newSessionSchema,
    reply: itemOf(sessionSchema),
    status: 201,
  },
  updateSession: {
    method: "PATCH",
    path: "/sessions/:id",
    summary: "Edit a session",
    access: STAFF,
    params: byId,
    body: sessionChangesSchema,
    reply: itemOf(sessionSchema),
  },
  updateRosterEntry: {
    method: "PATCH",
    path: "/sessions/:id/athletes/:athleteId",
    summary: "Set an athlete's note or absence",
    access: STAFF,
    params: bySessionAthlete,
    body: rosterChangesSchema,
    reply: itemOf(sessionSchema),
  },
  finishSession: {
    method: "POST",
    path: "/sessions/:id/finish",
    summary: "Finish a session",
    access: STAFF,
    params: byId,
    reply: itemOf(sessionSchema),
  },
  cancelSession: {
    method: "POST",
    path: "/sessions/:id/cancel",
    summary: "Cancel a planned session",
    access: STAFF,
    params: byId,
    reply: itemOf(sessionSchema),
  },
} as const satisfies Endpoints;
