import { z } from "zod";
import { collectionById } from "../collection";
import { byId, type Endpoints, emptySchema } from "../endpoint";
import { idSchema, optionalText } from "../fields";
import { ADMINS, ROLES } from "../roles";

export const CONCERN_SUBJECTS = ["message", "clip"] as const;
export const CONCERN_REASONS = ["safety", "harassment", "inappropriate", "privacy", "other"] as const;
export const CONCERN_OUTCOMES = ["removed", "kept"] as const;
export type ConcernOutcome = (typeof CONCERN_OUTCOMES)[number];

export const CONCERN_REASON_LABELS: Record<(typeof CONCERN_REASONS)[number], string> = {
  safety: "Child safety",
  harassment: "Bullying or harassment",
  inappropriate: "Inappropriate",
  privacy: "No consent",
  other: "Other",
};

export const concernDetailsSchema = z.object({
  reason: z.enum(CONCERN_REASONS, "Choose a reason."),
  note: optionalText("The note", 1000).default(""),
});

const newConcernSchema = concernDetailsSchema.extend({
  id: idSchema.optional(),
  subject: z.enum(CONCERN_SUBJECTS),
  subjectId: idSchema,
});
export type NewConcern = z.infer<typeof newConcernSchema>;

const concernSchema = z.object({
  id: z.string(),
  subject: z.enum(CONCERN_SUBJECTS),
  reporterId: z.string(),
  authorId: z.string(),
  reason: z.enum(CONCERN_REASONS),
  note: z.string(),
  createdAt: z.string(),
  outcome: z.enum(CONCERN_OUTCOMES).nullable(),
  body: z.string().nullable().describe("The reported message's text, until there is an outcome"),
  videoId: z.string().nullable().describe("The reported or attached clip, until there is an outcome"),
});
/** A member's report of a message or a clip. */
export type Concern = z.infer<typeof concernSchema>;

export const moderationCollections = { concerns: collectionById(concernSchema) };

export const moderationEndpoints = {
  raiseConcern: {
    method: "POST",
    path: "/concerns",
    summary: "Report a message or a clip",
    access: ROLES,
    body: newConcernSchema,
    reply: emptySchema,
    status: 201,
  },
  settleConcern: {
    method: "POST",
    path: "/concerns/:id/outcome",
    summary: "Remove or keep what was reported",
    access: ADMINS,
    params: byId,
    body: z.object({ outcome: z.enum(CONCERN_OUTCOMES) }),
    reply: emptySchema,
  },
} as const satisfies Endpoints;
