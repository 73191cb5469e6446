import { z } from "zod";
import { byId, type Endpoints, itemOf } from "../endpoint";
import { daySchema, idSchema } from "../fields";
import { ROLES } from "../roles";
import { tallySchema } from "./attempts";
import { stateChangeSchema } from "./mastery";

const sessionCountsSchema = tallySchema.omit({ athleteId: true, skillId: true });
export type SessionCounts = z.infer<typeof sessionCountsSchema>;

const skillSessionSchema = sessionCountsSchema.extend({ title: z.string(), startsAt: z.string() });
export type SkillSession = z.infer<typeof skillSessionSchema>;

const athleteHistorySchema = z.object({
  sessions: z.array(sessionCountsSchema).describe("Each session with attempts, all skills pooled, oldest first"),
});
export type AthleteHistory = z.infer<typeof athleteHistorySchema>;

const skillHistorySchema = z.object({
  sessions: z.array(skillSessionSchema).describe("Each session with attempts at the skill, oldest first"),
  changes: z.array(stateChangeSchema).describe("Oldest first"),
});
export type SkillHistory = z.infer<typeof skillHistorySchema>;

const historyQuery = z.object({
  before: daySchema.optional().describe("Leaves out this day and those after it, which a device has from its sync"),
});

export const historyEndpoints = {
  getAthleteHistory: {
    method: "GET",
    path: "/athletes/:id/history",
    summary: "Read an athlete's counts, session by session",
    access: ROLES,
    params: byId,
    query: historyQuery,
    reply: itemOf(athleteHistorySchema.extend({ id: z.string() })),
  },
  getSkillHistory: {
    method: "GET",
    path: "/athletes/:id/skills/:skillId/history",
    summary: "Read an athlete's counts and state changes for one skill",
    access: ROLES,
    params: byId.extend({ skillId: idSchema }),
    query: historyQuery,
    reply: itemOf(skillHistorySchema.extend({ id: z.string() })),
  },
} as const satisfies Endpoints;
