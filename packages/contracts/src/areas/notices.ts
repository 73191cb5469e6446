import { z } from "zod";
import { collectionById } from "../collection";
import type { Endpoints } from "../endpoint";

export const NOTICE_KINDS = ["feedback", "message", "result", "mastery", "cancellation"] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

const noticeSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTICE_KINDS),
  athleteId: z.string(),
  subjectId: z.string().describe("By kind: the feedback, thread, session, skill or session"),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeCollections = { notices: collectionById(noticeSchema) };

export const noticeEndpoints = {} as const satisfies Endpoints;
