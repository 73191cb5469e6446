import { z } from "zod";
import { errorCodeSchema } from "./errors";
import { idSchema } from "./fields";
import type { Role } from "./roles";

/** One HTTP call, declared once for the server, the OpenAPI document and the app. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  /** Anyone, any signed-in account, or a member with one of these roles. */
  access: "public" | "account" | readonly Role[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body's one array, where a phone may send a run of queued calls as a single batch. */
  batch?: string;
  /** Set where the request body is a file's bytes rather than JSON. */
  maxUploadBytes?: number;
  /** The JSON reply's schema, or the media type of a reply that isn't JSON. */
  reply: z.ZodType | `${string}/${string}`;
  status?: 201;
}

export type Endpoints = Record<string, Endpoint>;

type InputPart = "params" | "query" | "body";

/** What a caller passes. */
export type EndpointInput<E> = { [Part in keyof E & InputPart]: z.input<E[Part]> };

/** What a handler receives, validated and with defaults filled in. */
export type ParsedInput<E> = { [Part in keyof E & InputPart]: z.output<E[Part]> };

export type EndpointReply<E extends Endpoint> = E["reply"] extends z.ZodType ? z.output<E["reply"]> : Response;

/** What a handler sends, before the reply's schema has read it. */
export type EndpointSentReply<E extends Endpoint> = E["reply"] extends z.ZodType ? z.input<E["reply"]> : Response;

export const byId = z.object({ id: idSchema });
export const emptySchema = z.object({});
export const pageQuery = z.object({ cursor: z.string().max(500).optional() });

export function itemOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ item: Item }> {
  return z.object({ item });
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export const MAX_BATCH = 500;

const batchResultSchema = z.object({
  id: z.string(),
  status: z.enum(["stored", "duplicate", "refused"]),
  code: errorCodeSchema.optional(),
  error: z.string().optional(),
});
export type BatchResult = z.infer<typeof batchResultSchema>;

/** One result for each row sent, in the same order. */
export const batchReplySchema = z.object({ results: z.array(batchResultSchema) });
