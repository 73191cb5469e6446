import type { Notice } from "@rollaway/contracts";
import { and, eq, gte, isNull, type SQL } from "drizzle-orm";
import { isAnyId } from "../db/client";
import { notices, pushPreferences } from "../db/schema/notices";
import type { AcademyWrite, Scope, Write } from "../lib/context";
import type { Feeds } from "../lib/feed";
import { type Follower, followersOf, visibleAthlete } from "./access.service";
import { queuePushes } from "./push.service";
import { signal } from "./signal.service";
import { recordDeletions } from "./write.service";

type News = Pick<Notice, "kind" | "subjectId">;

function wake({ db }: AcademyWrite, told: { memberId: string }[]): Promise<void> {
  const memberIds = told.map((notice) => notice.memberId);
  return signal(db, memberIds, { type: "sync" });
}

/** More news of the same subject renews its notice, so ten messages make one line in the inbox. */
export async function notify(write: AcademyWrite, news: News, recipients: Follower[]): Promise<void> {
  if (recipients.length === 0) return;
  const fresh = { ...write.stamp, createdAt: write.now, readAt: null };
  const told = await write.db
    .insert(notices)
    .values(recipients.map((recipient) => ({ ...fresh, ...news, ...recipient })))
    .onConflictDoUpdate({ target: [notices.subjectId, notices.kind, notices.athleteId, notices.memberId], set: fresh })
    .returning({ id: notices.id, memberId: notices.memberId });
  await wake(write, told);
  await queuePushes(write, told);
}

/** Tells each athlete's parents, and the athlete, in the transaction that made the news. */
export async function notifyFamilies(
  write: AcademyWrite,
  { athleteIds, ...news }: News & { athleteIds: string[] },
): Promise<void> {
  await notify(write, news, await followersOf(write.db, athleteIds));
}

/** Takes back the news of these subjects, from every family unless `athleteIds` names some. */
export async function withdrawNotices(write: AcademyWrite, subjectIds: string[], athleteIds?: string[]): Promise<void> {
  const gone = await write.db
    .delete(notices)
    .where(
      and(
        eq(notices.academyId, write.stamp.academyId),
        isAnyId(notices.subjectId, subjectIds),
        athleteIds && isAnyId(notices.athleteId, athleteIds),
      ),
    )
    .returning({ key: notices.id, memberId: notices.memberId });
  await recordDeletions(
    write,
    gone.map((notice) => ({ collection: "notices", ...notice })),
  );
  await wake(write, gone);
}

async function markRead({ db, actor, stamp, now }: Write, which: SQL | undefined): Promise<void> {
  await db
    .update(notices)
    .set({ ...stamp, readAt: now })
    .where(and(eq(notices.memberId, actor.id), isNull(notices.readAt), which));
}

export function readNotices(write: Write, ids: string[]): Promise<void> {
  return markRead(write, isAnyId(notices.id, ids));
}

export function readMessageNotice(write: Write, senderId: string, athleteId: string): Promise<void> {
  return markRead(
    write,
    and(eq(notices.subjectId, senderId), eq(notices.kind, "message"), eq(notices.athleteId, athleteId)),
  );
}

function loadNotices({ db }: Scope, where: SQL | undefined): Promise<Notice[]> {
  const { id, kind, athleteId, subjectId, createdAt, readAt } = notices;
  return db.select({ id, kind, athleteId, subjectId, createdAt, readAt }).from(notices).where(where);
}

export const noticeFeeds: Feeds<"notices" | "pushPreferences"> = {
  notices: {
    table: notices,
    visible: ({ actor }) => and(eq(notices.memberId, actor.id), visibleAthlete(actor, notices.athleteId)),
    recent: (horizon) => gte(notices.createdAt, horizon),
    load: loadNotices,
  },
  pushPreferences: {
    table: pushPreferences,
    visible: ({ actor }) => eq(pushPreferences.memberId, actor.id),
    load: ({ db }, where) =>
      db.select({ id: pushPreferences.memberId, muted: pushPreferences.muted }).from(pushPreferences).where(where),
  },
};
