import { z } from "zod";
import { collectionById, groupedCollection } from "../collection";
import { batchReplySchema, byId, type Endpoints, emptySchema, itemOf, listOf, MAX_BATCH, pageQuery } from "../endpoint";
import { errorReplySchema } from "../errors";
import { idSchema, requiredText } from "../fields";
import type { Member } from "./members";

export const MESSAGING_ROLES = ["admin", "coach", "parent"] as const;
export const MAX_MESSAGE_LENGTH = 2000;

const participantsSchema = z.object({ coachId: idSchema, parentId: idSchema, athleteId: idSchema });
export type Participants = z.infer<typeof participantsSchema>;

export const messageBodySchema = requiredText("A message", MAX_MESSAGE_LENGTH);

const newMessageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  body: messageBodySchema,
  videoId: idSchema.nullish().describe("A clip of the thread's athlete"),
  participants: participantsSchema
    .optional()
    .describe("Where no thread has `threadId`, the message goes to these people's thread, starting it if need be"),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

const messageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  position: z.number().describe("Counts from 1 in each thread, in order of arrival"),
  senderId: z.string(),
  body: z.string(),
  videoId: z.string().nullable(),
  sentAt: z.string(),
  readAt: z.string().nullable(),
  removed: z.boolean().describe("An admin removed it after a report, which empties it"),
});
export type Message = z.infer<typeof messageSchema>;

const threadSchema = z.object({
  id: z.string(),
  coachId: z.string(),
  parentId: z.string(),
  athleteId: z.string(),
  blockedBy: z.array(z.string()),
  lastMessage: messageSchema.nullable(),
  unread: z.number().describe("How many of the other person's messages the caller hasn't read"),
});
export type Thread = z.infer<typeof threadSchema>;

export function otherParticipant({ coachId, parentId }: Participants, memberId: string): string {
  return memberId === coachId ? parentId : coachId;
}

interface ThreadStanding {
  coach: Pick<Member, "status">;
  parent: Pick<Member, "status" | "athleteIds">;
  athleteId: string;
  blockedBy: readonly string[];
}

/** Why nobody can write in a thread now, or null. */
export function threadClosure({ coach, parent, athleteId, blockedBy }: ThreadStanding): string | null {
  if (coach.status === "removed" || parent.status === "removed") return "This person has left the academy.";
  if (!parent.athleteIds.includes(athleteId)) return "This parent isn't linked to that athlete.";
  return blockedBy.length > 0 ? "This conversation is blocked." : null;
}

const positionSchema = z.int32().positive();
const readMarkSchema = z.object({
  upTo: positionSchema.optional().describe("The position of the last message seen; all of them if left out"),
});

export const messageCollections = {
  threads: collectionById(threadSchema),
  messages: groupedCollection(messageSchema, {
    groupOf: (message) => message.threadId,
    keyOf: (message) => message.id,
  }),
};

export const messageEndpoints = {
  listThreads: {
    method: "GET",
    path: "/threads",
    summary: "List the caller's threads, latest message first",
    access: MESSAGING_ROLES,
    reply: listOf(threadSchema),
  },
  createThread: {
    method: "POST",
    path: "/threads",
    summary: "Start the thread of a coach, a parent and an athlete, or find the one that they have",
    access: MESSAGING_ROLES,
    body: participantsSchema.extend({ id: idSchema.optional() }),
    reply: itemOf(threadSchema),
  },
  listMessages: {
    method: "GET",
    path: "/threads/:id/messages",
    summary: "List a thread's messages, newest first",
    access: MESSAGING_ROLES,
    params: byId,
    query: pageQuery.extend({ before: z.coerce.number<number>().pipe(positionSchema).optional() }),
    reply: listOf(messageSchema),
  },
  sendMessages: {
    method: "POST",
    path: "/sync/messages",
    summary: "Send messages",
    access: MESSAGING_ROLES,
    body: z.object({
      messages: z.array(newMessageSchema).max(MAX_BATCH, `Send at most ${MAX_BATCH} messages at once.`),
    }),
    batch: "messages",
    reply: batchReplySchema,
  },
  readThread: {
    method: "POST",
    path: "/threads/:id/read",
    summary: "Mark the other person's messages as read",
    access: MESSAGING_ROLES,
    params: byId,
    body: readMarkSchema,
    reply: emptySchema,
  },
  blockThread: {
    method: "PUT",
    path: "/threads/:id/block",
    summary: "Block a thread, or lift the caller's own block",
    access: MESSAGING_ROLES,
    params: byId,
    body: z.object({ blocked: z.boolean() }),
    reply: emptySchema,
  },
} as const satisfies Endpoints;

export const SOCKET_PATH = "/ws";
/** The server sends a frame at least this often. */
export const HEARTBEAT_MS = 20_000;
/** The server closes a socket that it refuses with this plus the error's HTTP status, and its code as the reason. */
export const REFUSAL_CLOSE_BASE = 4000;

export const clientFrameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("auth"), accessToken: z.string(), memberId: idSchema.optional() }),
  newMessageSchema.extend({ type: z.literal("message.send") }),
  readMarkSchema.extend({ type: z.literal("message.read"), threadId: idSchema }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("heartbeat") }),
  z.object({ type: z.literal("sync") }),
  z.object({ type: z.literal("message.new"), message: messageSchema }),
  z.object({ type: z.literal("message.read"), threadId: z.string(), readerId: z.string(), upTo: z.number() }),
  batchReplySchema.shape.results.element.extend({ type: z.literal("message.result") }),
  errorReplySchema.extend({ type: z.literal("error") }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
