import { z } from "zod";
import { collectionById } from "../collection";
import { byId, type Endpoints, emptySchema, itemOf, listOf, pageQuery } from "../endpoint";
import { daySchema, idSchema, instantSchema, wholeNumber } from "../fields";
import { ROLES, STAFF } from "../roles";

export const VIDEO_STATUSES = ["queued", "uploading", "ready", "failed"] as const;

export const MAX_CLIP_BYTES = 500_000_000;
export const MAX_CLIP_MS = 180_000;
/** A clip that was cut at the limit measures a little over it. */
export const MAX_MEASURED_CLIP_MS = MAX_CLIP_MS + 1000;
export const MAX_PART_BYTES = 4 * 2 ** 20;
const MAX_TAGS = 100;

const tagsSchema = z
  .array(z.object({ athleteId: idSchema, skillId: idSchema.nullable().default(null) }), "Say who is in the clip.")
  .max(MAX_TAGS, `A clip can have at most ${MAX_TAGS} tags.`)
  .overwrite((tags) => [...new Map(tags.map((tag) => [tag.athleteId + tag.skillId, tag])).values()]);

const newVideoSchema = z.object({
  id: idSchema.optional(),
  sizeBytes: z.int("Give the file's size in bytes.").min(1, "This file is empty. Film the clip again."),
  tags: tagsSchema,
  sessionId: idSchema.nullable().default(null),
  recordedAt: instantSchema.optional(),
  durationMs: wholeNumber("Length", 0, MAX_MEASURED_CLIP_MS)
    .optional()
    .describe("Shown until the server has measured the clip itself"),
});
export type NewVideo = z.infer<typeof newVideoSchema>;

const videoChangesSchema = z
  .object({
    tags: tagsSchema,
    sessionId: idSchema.nullable(),
    syncPointMs: wholeNumber("Sync point", 0, MAX_MEASURED_CLIP_MS).nullable(),
    noFeedbackNeeded: z.boolean(),
  })
  .partial();
export type VideoChanges = z.infer<typeof videoChangesSchema>;

const videoSchema = z.object({
  id: z.string(),
  uploaderId: z.string(),
  sessionId: z.string().nullable(),
  status: z.enum(VIDEO_STATUSES).describe("Still uploading while it converts. Families get ready clips only"),
  failure: z.string().nullable().describe("Why it failed, fit to show a coach"),
  recordedAt: z.string(),
  createdAt: z.string(),
  durationMs: z.number().nullable(),
  width: z.number().nullable().describe("Of the upright picture, once ready"),
  height: z.number().nullable(),
  syncPointMs: z.number().nullable().describe("The moment that Compare lines up with another clip's"),
  noFeedbackNeeded: z.boolean().describe("Always false for families"),
  tags: z
    .array(z.object({ athleteId: z.string(), skillId: z.string().nullable() }))
    .describe("A family gets only its own athletes"),
});
export type Video = z.infer<typeof videoSchema>;
export type VideoTag = Video["tags"][number];

const videoDetailSchema = videoSchema.extend({
  sizeBytes: z.number(),
  partSize: z.number().describe("Every part but the last has this many bytes"),
  receivedParts: z.array(z.number()).describe("The parts that have arrived, until the upload is complete"),
  converting: z.boolean(),
  playbackUrl: z.string().optional().describe("Signed for the caller, and good for at least 6 hours"),
  thumbnailUrl: z.string().optional(),
});
export type VideoDetail = z.infer<typeof videoDetailSchema>;

const videoFilterSchema = z.object({ athleteId: idSchema, skillId: idSchema, sessionId: idSchema }).partial();
export type VideoFilter = z.infer<typeof videoFilterSchema>;

/** The query of a route under `/media/`, which players open without headers. */
export const signedLinkQuery = z.object({ link: z.string().max(200).default("") });

export const videoCollections = { videos: collectionById(videoSchema) };

export const videoEndpoints = {
  listVideos: {
    method: "GET",
    path: "/videos",
    summary: "List clips, newest first",
    access: ROLES,
    query: pageQuery.extend({
      ...videoFilterSchema.shape,
      before: daySchema.optional().describe("Added before this day"),
    }),
    reply: listOf(videoSchema),
  },
  getVideo: {
    method: "GET",
    path: "/videos/:id",
    summary: "Read a clip, with its upload's progress or its links",
    access: ROLES,
    params: byId,
    reply: itemOf(videoDetailSchema),
  },
  getVideoFrames: {
    method: "GET",
    path: "/videos/:id/frames",
    summary: "Read when each frame of a ready clip starts",
    access: ROLES,
    params: byId,
    reply: itemOf(z.object({ id: z.string(), frameTimesMs: z.array(z.number()) })),
  },
  createVideo: {
    method: "POST",
    path: "/videos",
    summary: "Start a clip's upload",
    access: STAFF,
    body: newVideoSchema,
    reply: itemOf(videoDetailSchema),
    status: 201,
  },
  putVideoPart: {
    method: "PUT",
    path: "/videos/:id/parts/:n",
    summary: "Send one part of a clip; a Content-Digest header is checked",
    access: STAFF,
    params: byId.extend({ n: z.coerce.number<number>("Parts are numbered from 1.").int().min(1) }),
    maxUploadBytes: MAX_PART_BYTES,
    reply: emptySchema,
  },
  completeVideo: {
    method: "POST",
    path: "/videos/:id/complete",
    summary: "End a clip's upload and start its conversion",
    access: STAFF,
    params: byId,
    reply: itemOf(videoDetailSchema),
  },
  updateVideo: {
    method: "PATCH",
    path: "/videos/:id",
    summary: "Retag a clip, set its sync point, or say that it needs no feedback",
    access: STAFF,
    params: byId,
    body: videoChangesSchema,
    reply: itemOf(videoSchema),
  },
  deleteVideo: {
    method: "DELETE",
    path: "/videos/:id",
    summary: "Delete a clip with its files and feedback",
    access: STAFF,
    params: byId,
    reply: emptySchema,
  },
  playVideo: {
    method: "GET",
    path: "/media/videos/:id/playback.mp4",
    summary: "Play a clip from its signed link, with Range support",
    access: "public",
    params: byId,
    query: signedLinkQuery,
    reply: "video/mp4",
  },
  getVideoThumbnail: {
    method: "GET",
    path: "/media/videos/:id/thumbnail.jpg",
    summary: "Read a clip's thumbnail from its signed link",
    access: "public",
    params: byId,
    query: signedLinkQuery,
    reply: "image/jpeg",
  },
} as const satisfies Endpoints;
