import type { Concern } from "@rollaway/contracts";
import { and, eq, gte, isNull, or, type SQL, sql } from "drizzle-orm";
import { concerns } from "../db/schema/concerns";
import { members } from "../db/schema/members";
import { messages } from "../db/schema/messages";
import type { Actor, Context } from "../lib/context";
import type { Feeds } from "../lib/feed";

/** Joins a concern to the members who review it: the admins, but not its author under any of their memberships. */
export const reviewsConcern = and(
  eq(members.academyId, concerns.academyId),
  eq(members.role, "admin"),
  eq(members.status, "active"),
  sql`${members.userId} is distinct from (select author.user_id from members as author where author.id = ${concerns.authorId})`,
);

export function visibleConcern(actor: Actor): SQL | undefined {
  return and(
    eq(concerns.academyId, actor.academyId),
    sql`exists (select from ${members} where ${members.id} = ${actor.id} and ${reviewsConcern})`,
  );
}

/** Of a thread, a reviewer gets the one message that was reported, and only until there is an outcome. */
export async function loadConcerns({ db }: Context, where: SQL | undefined): Promise<Concern[]> {
  const rows = await db
    .select({ concern: concerns, body: messages.body, attachedId: messages.videoId })
    .from(concerns)
    .leftJoin(
      messages,
      and(eq(concerns.subject, "message"), eq(messages.id, concerns.subjectId), isNull(concerns.outcome)),
    )
    .where(where);
  return rows.map(({ concern: { academyId: _, version: __, subjectId, ...concern }, body, attachedId }) => ({
    ...concern,
    body,
    videoId: concern.subject === "clip" && !concern.outcome ? subjectId : attachedId,
  }));
}

export const moderationFeeds: Feeds<"concerns"> = {
  concerns: {
    table: concerns,
    visible: ({ actor }) => visibleConcern(actor),
    recent: (horizon) => or(isNull(concerns.outcome), gte(concerns.createdAt, horizon)),
    load: loadConcerns,
  },
};
