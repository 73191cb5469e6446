import { z } from "zod";
import { collectionById } from "../collection";
import { type Endpoints, emptySchema, MAX_BATCH } from "../endpoint";
import { idList } from "../fields";
import { ROLES } from "../roles";

export const NOTICE_KINDS = ["feedback", "message", "result", "mastery", "cancellation"] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

const noticeSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTICE_KINDS),
  athleteId: z.string(),
  subjectId: z.string().describe("By kind: the feedback, sender, session, skill or session"),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

/** What a push carries beside its text: enough to open the right screen as the right member. */
export const pushedNoticeSchema = noticeSchema.omit({ createdAt: true, readAt: true }).extend({ memberId: z.string() });
export type PushedNotice = z.infer<typeof pushedNoticeSchema>;

/** The Android notification channel that pushes arrive on. */
export const PUSH_CHANNEL = "news";

const pushPreferencesSchema = z.object({
  id: z.string().describe("The member's"),
  muted: z.array(z.enum(NOTICE_KINDS)),
});

/** The list with `entry` in it once, or not at all. */
export function withPresence<Entry>(list: readonly Entry[], entry: Entry, isIn: boolean): Entry[] {
  const others = list.filter((other) => other !== entry);
  return isIn ? [...others, entry] : others;
}

export const noticeCollections = {
  notices: collectionById(noticeSchema),
  pushPreferences: collectionById(pushPreferencesSchema),
};

export const noticeEndpoints = {
  readNotices: {
    method: "POST",
    path: "/notices/read",
    summary: "Mark the caller's notices as read",
    access: ROLES,
    body: z.object({ ids: idList(MAX_BATCH) }),
    reply: emptySchema,
  },
  setPushPreference: {
    method: "PUT",
    path: "/push/preferences/:kind",
    summary: "Turn one kind of push on or off for this membership",
    access: ROLES,
    params: z.object({ kind: z.enum(NOTICE_KINDS) }),
    body: z.object({ enabled: z.boolean() }),
    reply: emptySchema,
  },
  registerPush: {
    method: "PUT",
    path: "/push/registration",
    summary: "Send pushes to this device for as long as its sign-in lasts",
    access: "account",
    body: z.object({
      token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, "That isn't an Expo push token."),
    }),
    reply: emptySchema,
  },
} as const satisfies Endpoints;
