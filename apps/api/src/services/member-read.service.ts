import type { Member } from "@rollaway/contracts";
import { and, eq, ne, type SQL, sql } from "drizzle-orm";
import { athleteProfiles, members, parentLinks } from "../db/schema/members";
import type { Scope } from "../lib/context";
import type { Feeds } from "../lib/feed";
import { found } from "../lib/found";
import { visibleMember } from "./access.service";

export type MemberRow = typeof members.$inferSelect;

async function loadMembers({ db, actor }: Scope, where: SQL | undefined): Promise<Member[]> {
  const rows = await db
    .select({
      member: members,
      profile: athleteProfiles,
      athleteIds: sql<
        string[]
      >`array(select ${parentLinks.athleteId}::text from ${parentLinks} where ${parentLinks.parentId} = ${members.id} order by 1)`,
    })
    .from(members)
    .leftJoin(athleteProfiles, eq(athleteProfiles.memberId, members.id))
    .where(where)
    .orderBy(members.displayName, members.id);
  return rows.map(({ member, profile, athleteIds }) => {
    const seesContact = actor.role === "admin" || actor.id === member.id;
    return {
      id: member.id,
      role: member.role,
      displayName: member.displayName,
      status: member.status,
      hasLogin: member.userId !== null,
      email: seesContact ? member.email : null,
      invitedAt: seesContact ? member.invitedAt : null,
      athleteIds,
      birthYear: profile?.birthYear ?? null,
      stance: profile?.stance ?? "n/a",
      groups: profile?.groups ?? [],
      doNotFilm: profile?.doNotFilm ?? false,
    };
  });
}

export function listMembers(scope: Scope): Promise<Member[]> {
  return loadMembers(scope, visibleMember(scope.actor));
}

export async function getMember(scope: Scope, id: string): Promise<Member> {
  return found(await loadMembers(scope, and(visibleMember(scope.actor), eq(members.id, id))), "member");
}

/** The stored row of a member who hasn't been removed. It isn't filtered for the actor's eyes. */
export async function findCurrentMember({ db, actor }: Scope, id: string): Promise<MemberRow> {
  const rows = await db
    .select()
    .from(members)
    .where(and(eq(members.academyId, actor.academyId), eq(members.id, id), ne(members.status, "removed")));
  return found(rows, "member");
}

export const memberFeeds: Feeds<"members"> = {
  members: { table: members, visible: ({ actor }) => visibleMember(actor), load: loadMembers },
};
