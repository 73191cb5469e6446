import { z } from "zod";
import { collectionById } from "../collection";
import { byId, type Endpoints, emptySchema, itemOf, listOf } from "../endpoint";
import { idList, idSchema, wholeNumber } from "../fields";
import { ROLES, STAFF } from "../roles";
import { MAX_MEASURED_CLIP_MS, signedLinkQuery } from "./videos";

export const FEEDBACK_STATES = ["draft", "sent"] as const;
export const SHAPES = ["line", "arrow", "circle", "free"] as const;
export const INKS = ["yellow", "red", "blue"] as const;

export const MAX_DRAWINGS = 200;
export const MAX_POINTS = 300;
export const MAX_VOICE_NOTES = 30;
export const MAX_VOICE_SECONDS = 120;
/** A voice note's track keeps at most one cue for each stretch this long. */
export const CUE_SPACING_MS = 100;

const MAX_CUES = (MAX_VOICE_SECONDS * 1000) / CUE_SPACING_MS + 2;
const MAX_VOICE_BYTES = 5_000_000;

const clipTimeSchema = wholeNumber("The time in the clip", 0, MAX_MEASURED_CLIP_MS);
const fractionSchema = z.number().min(0, "Points run from 0 to 1.").max(1, "Points run from 0 to 1.");
const pointSchema = z.object({ x: fractionSchema, y: fractionSchema });
export type Point = z.infer<typeof pointSchema>;

const drawingSchema = z.object({
  id: z.string(),
  tMs: clipTimeSchema,
  shape: z.enum(SHAPES, "A shape is line, arrow, circle or free."),
  points: z
    .array(pointSchema)
    .min(2, "A drawing needs at least two points.")
    .max(MAX_POINTS, `A drawing can have at most ${MAX_POINTS} points.`)
    .describe("Fractions of the upright picture. An arrow runs from tail to tip, a circle from centre to rim"),
  colour: z.enum(INKS, "A colour is yellow, red or blue."),
});
export type Drawing = z.infer<typeof drawingSchema>;

const newDrawingSchema = drawingSchema
  .extend({ id: idSchema.optional() })
  .refine(({ shape, points }) => shape === "free" || points.length === 2, {
    path: ["points"],
    message: "A line, arrow or circle has two points.",
  });
export type NewDrawing = z.infer<typeof newDrawingSchema>;

const cueSchema = z
  .object({
    atMs: wholeNumber("The time in the voice note", 0, MAX_VOICE_SECONDS * 1000),
    tMs: clipTimeSchema,
    rate: z.literal([0, 0.25, 0.5, 1], "A rate is 0, 0.25, 0.5 or 1."),
  })
  .describe("From `atMs` into the audio, the picture runs on from `tMs` at `rate`; 0 holds it");
export type Cue = z.infer<typeof cueSchema>;

const VOICE_LENGTH = `A voice note runs up to ${MAX_VOICE_SECONDS} seconds.`;

const newVoiceNoteSchema = z.object({
  id: idSchema.optional(),
  tMs: clipTimeSchema,
  lengthS: z.number(VOICE_LENGTH).positive(VOICE_LENGTH).max(MAX_VOICE_SECONDS, VOICE_LENGTH),
  track: z
    .array(cueSchema)
    .max(MAX_CUES, `A track can have at most ${MAX_CUES} cues.`)
    .refine((cues) => cues.every((cue, index) => cue.atMs >= (cues[index - 1]?.atMs ?? 0)), "Cues must be in order.")
    .default([])
    .describe("Until its first cue, the picture holds at the note's `tMs`"),
});
export type NewVoiceNote = z.infer<typeof newVoiceNoteSchema>;

const voiceNoteSchema = newVoiceNoteSchema.extend({
  id: z.string(),
  hasAudio: z.boolean().describe("Whether its audio has arrived"),
  audioUrl: z.string().optional().describe("A signed link. Sync leaves it out"),
});
export type VoiceNote = z.infer<typeof voiceNoteSchema>;

const commentsSchema = z.object({ drawings: z.array(drawingSchema), voiceNotes: z.array(voiceNoteSchema) });
export type Comments = z.infer<typeof commentsSchema>;

const feedbackSummarySchema = z.object({
  id: z.string(),
  videoId: z.string(),
  coachId: z.string(),
  state: z.enum(FEEDBACK_STATES),
  isSending: z.boolean().describe("A draft that goes out by itself once its clip and all its audio have arrived"),
  sentAt: z.string().nullable(),
  athleteIds: z.array(z.string()).describe("Who it is for. A family gets only its own athletes"),
  seenBy: z.array(z.string()).describe("The members who have watched it. A family member gets only themselves"),
});

const feedbackSchema = feedbackSummarySchema.extend({
  comments: commentsSchema.nullable().describe("Sync carries those of drafts only"),
});
export type Feedback = z.infer<typeof feedbackSchema>;

const fullFeedbackSchema = feedbackSummarySchema.extend(commentsSchema.shape);
export type FullFeedback = z.infer<typeof fullFeedbackSchema>;

const byVoiceNote = byId.extend({ noteId: idSchema });

export const feedbackCollections = { feedback: collectionById(feedbackSchema) };

export const feedbackEndpoints = {
  listFeedback: {
    method: "GET",
    path: "/videos/:id/feedback",
    summary: "List a clip's feedback, newest first",
    access: ROLES,
    params: byId,
    reply: listOf(fullFeedbackSchema),
  },
  getFeedback: {
    method: "GET",
    path: "/feedback/:id",
    summary: "Read feedback",
    access: ROLES,
    params: byId,
    reply: itemOf(fullFeedbackSchema),
  },
  createFeedback: {
    method: "POST",
    path: "/feedback",
    summary: "Start feedback on a clip",
    access: STAFF,
    body: z.object({ id: idSchema.optional(), videoId: idSchema }),
    reply: itemOf(fullFeedbackSchema),
    status: 201,
  },
  discardFeedback: {
    method: "DELETE",
    path: "/feedback/:id",
    summary: "Discard a feedback draft",
    access: STAFF,
    params: byId,
    reply: emptySchema,
  },
  addDrawing: {
    method: "POST",
    path: "/feedback/:id/drawings",
    summary: "Add a drawing",
    access: STAFF,
    params: byId,
    body: newDrawingSchema,
    reply: itemOf(z.object({ id: z.string() })),
    status: 201,
  },
  deleteDrawing: {
    method: "DELETE",
    path: "/feedback/:id/drawings/:drawingId",
    summary: "Delete a drawing",
    access: STAFF,
    params: byId.extend({ drawingId: idSchema }),
    reply: emptySchema,
  },
  addVoiceNote: {
    method: "POST",
    path: "/feedback/:id/voice-notes",
    summary: "Add a voice note",
    access: STAFF,
    params: byId,
    body: newVoiceNoteSchema,
    reply: itemOf(z.object({ id: z.string() })),
    status: 201,
  },
  uploadVoiceAudio: {
    method: "PUT",
    path: "/feedback/:id/voice-notes/:noteId/audio",
    summary: "Upload a voice note's audio",
    access: STAFF,
    params: byVoiceNote,
    maxUploadBytes: MAX_VOICE_BYTES,
    reply: emptySchema,
  },
  deleteVoiceNote: {
    method: "DELETE",
    path: "/feedback/:id/voice-notes/:noteId",
    summary: "Delete a voice note",
    access: STAFF,
    params: byVoiceNote,
    reply: emptySchema,
  },
  sendFeedback: {
    method: "POST",
    path: "/feedback/:id/send",
    summary: "Send feedback",
    access: STAFF,
    params: byId,
    body: z.object({
      athleteIds: idList(1000).min(1, "Choose at least one athlete."),
      voiceNoteIds: idList(MAX_VOICE_NOTES).default([]).describe("The send is refused if any of these is missing"),
    }),
    reply: emptySchema,
  },
  withdrawFeedback: {
    method: "POST",
    path: "/feedback/:id/withdraw",
    summary: "Withdraw feedback",
    access: STAFF,
    params: byId,
    reply: emptySchema,
  },
  markFeedbackSeen: {
    method: "POST",
    path: "/feedback/:id/seen",
    summary: "Mark feedback as seen",
    access: ["parent", "athlete"],
    params: byId,
    reply: emptySchema,
  },
  playVoiceNote: {
    method: "GET",
    path: "/media/voice-notes/:id/audio.m4a",
    summary: "Play a voice note from its signed link, with Range support",
    access: "public",
    params: byId,
    query: signedLinkQuery,
    reply: "audio/mp4",
  },
} as const satisfies Endpoints;
