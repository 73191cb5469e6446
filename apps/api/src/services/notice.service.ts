import type { Notice, NoticeKind } from "@rollaway/contracts";
import { and, eq, gte, type SQL } from "drizzle-orm";
import { notices } from "../db/schema/notices";
import type { AcademyWrite, Scope } from "../lib/context";
import type { Feeds } from "../lib/feed";
import { followersOf, visibleAthlete } from "./access.service";

/** Tells each athlete's parents, and the athlete, in the transaction that made the news. */
export async function notifyFamilies(
  { db, stamp, now }: AcademyWrite,
  { athleteIds, ...news }: { kind: NoticeKind; subjectId: string; athleteIds: string[] },
): Promise<void> {
  const followers = await followersOf(db, athleteIds);
  if (followers.length === 0) return;
  await db.insert(notices).values(followers.map((follower) => ({ ...stamp, ...news, ...follower, createdAt: now })));
}

function loadNotices({ db }: Scope, where: SQL | undefined): Promise<Notice[]> {
  const { id, kind, athleteId, subjectId, createdAt, readAt } = notices;
  return db.select({ id, kind, athleteId, subjectId, createdAt, readAt }).from(notices).where(where);
}

export const noticeFeeds: Feeds<"notices"> = {
  notices: {
    table: notices,
    visible: ({ actor }) => and(eq(notices.memberId, actor.id), visibleAthlete(actor, notices.athleteId)),
    recent: (horizon) => gte(notices.createdAt, horizon),
    load: loadNotices,
  },
};
