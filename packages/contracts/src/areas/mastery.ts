import { MASTERY_STATES, MAX_MASTERY_WINDOW } from "@rollaway/progress";
import { z } from "zod";
import { groupedCollection } from "../collection";
import { byId, type Endpoints, itemOf } from "../endpoint";
import { idSchema, instantSchema } from "../fields";
import { STAFF } from "../roles";

export const CHANGE_SOURCES = ["suggested", "manual", "imported"] as const;

const stateSchema = z.enum(MASTERY_STATES);

const skillStatusSchema = z.object({
  athleteId: z.string(),
  skillId: z.string(),
  state: stateSchema,
  recent: z.string().describe("The latest outcomes, oldest first: 1 landed, 0 missed, a space between sessions"),
  firstLandedOn: z.string().nullable(),
  lastTriedOn: z.string().nullable(),
});
export type SkillStatus = z.infer<typeof skillStatusSchema>;

/** The status of a pair that has no row yet. */
export function untriedStatus({ athleteId, skillId }: Pick<SkillStatus, "athleteId" | "skillId">): SkillStatus {
  return { athleteId, skillId, state: "not_started", recent: "", firstLandedOn: null, lastTriedOn: null };
}

export const stateChangeSchema = z.object({
  id: z.string(),
  athleteId: z.string(),
  skillId: z.string(),
  sessionId: z.string().nullable(),
  changedBy: z.string(),
  from: stateSchema,
  to: stateSchema,
  source: z.enum(CHANGE_SOURCES),
  at: z.string(),
  evidence: z.string().describe("The outcomes in the state's window when it was set"),
});
export type StateChange = z.infer<typeof stateChangeSchema>;

const newStateChangeSchema = z.object({
  id: idSchema.optional(),
  from: stateSchema.describe("The state that the coach saw; a stale one is refused"),
  to: stateSchema,
  source: z.enum(["suggested", "manual"]).default("manual"),
  sessionId: idSchema.optional(),
  at: instantSchema.optional().describe("When the coach chose it, for a change made offline"),
  evidence: z
    .string()
    .max(2 * MAX_MASTERY_WINDOW)
    .regex(/^[01 ]*$/, "Evidence holds only 1, 0 and spaces.")
    .optional()
    .describe("The latest outcomes as the coach saw them. By default, those that the server has on arrival"),
});
export type NewStateChange = z.infer<typeof newStateChangeSchema>;

export const masteryCollections = {
  skillStatuses: groupedCollection(skillStatusSchema, {
    groupOf: (status) => status.athleteId,
    keyOf: (status) => status.skillId,
  }),
  stateChanges: groupedCollection(stateChangeSchema, {
    groupOf: (change) => change.athleteId,
    keyOf: (change) => change.id,
  }),
};

export const masteryEndpoints = {
  setSkillState: {
    method: "PUT",
    path: "/athletes/:id/skills/:skillId/state",
    summary: "Set a mastery state",
    access: STAFF,
    params: byId.extend({ skillId: idSchema }),
    body: newStateChangeSchema,
    reply: itemOf(skillStatusSchema.extend({ id: z.string().describe("`athleteId:skillId`") })),
  },
} as const satisfies Endpoints;
