import { z } from "zod";
import { groupedCollection } from "../collection";
import { batchReplySchema, type Endpoints, MAX_BATCH } from "../endpoint";
import { idSchema } from "../fields";
import { STAFF } from "../roles";

const newAttemptSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  athleteId: idSchema,
  skillId: idSchema,
  landed: z.boolean(),
  // Any year is taken: a phone with a wrong clock must not lose the tap.
  at: z.iso.datetime({ offset: true }),
  deleted: z.boolean().optional().describe("True undoes the attempt with this id, for good"),
});
export type NewAttempt = z.infer<typeof newAttemptSchema>;

const attemptSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  athleteId: z.string(),
  skillId: z.string(),
  loggedBy: z.string(),
  landed: z.boolean(),
  deleted: z.boolean(),
  at: z.string(),
  arrival: z.number().describe("Orders attempts that share a time"),
});
export type Attempt = z.infer<typeof attemptSchema>;

export function byTapOrder(a: Attempt, b: Attempt): number {
  if (a.at === b.at) return a.arrival - b.arrival;
  return a.at < b.at ? -1 : 1;
}

export const tallySchema = z.object({
  sessionId: z.string(),
  day: z.string(),
  athleteId: z.string(),
  skillId: z.string(),
  attempts: z.number(),
  landings: z.number(),
});
/** One athlete's counts for one skill in one session. Undo can leave it at zero attempts. */
export type Tally = z.infer<typeof tallySchema>;

export function attemptGroup(of: { sessionId: string; athleteId: string }): string {
  return `${of.sessionId}:${of.athleteId}`;
}

export function tallyKey(of: { sessionId: string; skillId: string }): string {
  return `${of.sessionId}:${of.skillId}`;
}

export const attemptCollections = {
  attempts: groupedCollection(attemptSchema, { groupOf: attemptGroup, keyOf: (attempt) => attempt.id }),
  tallies: groupedCollection(tallySchema, { groupOf: (tally) => tally.athleteId, keyOf: tallyKey }),
};

export const attemptEndpoints = {
  logAttempts: {
    method: "POST",
    path: "/sync/attempts",
    summary: "Log or undo attempts",
    access: STAFF,
    body: z.object({
      attempts: z.array(newAttemptSchema).max(MAX_BATCH, `Send at most ${MAX_BATCH} attempts at once.`),
    }),
    batch: "attempts",
    reply: batchReplySchema,
  },
} as const satisfies Endpoints;
