import { ApiError, isStaff } from "@rollaway/contracts";
import { and, eq, inArray, or, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { type Database, isAnyId } from "../db/client";
import { members, parentLinks } from "../db/schema/members";
import { sessionAthletes, sessions } from "../db/schema/sessions";
import type { Actor, Scope } from "../lib/context";
import { found } from "../lib/found";

// Who sees what. Routes, sync, the socket, media, notices, reports and exports all ask here.

export function maySeeAthlete(actor: Actor, athleteId: string): boolean {
  return isStaff(actor.role) || actor.athleteIds.includes(athleteId);
}

/** Limits rows of the actor's academy to the athletes they may see. */
export function visibleAthlete(actor: Actor, athleteId: SQLWrapper): SQL {
  return isStaff(actor.role) ? sql`true` : isAnyId(athleteId, actor.athleteIds);
}

/** Families see the staff, themselves and their own athletes: never another parent, even of the same child. */
export function visibleMember(actor: Actor): SQL | undefined {
  return and(
    eq(members.academyId, actor.academyId),
    or(visibleAthlete(actor, members.id), eq(members.id, actor.id), inArray(members.role, ["admin", "coach"])),
  );
}

export function sessionIncludes(athleteIds: readonly string[]): SQL {
  return sql`${sessions.id} in (select ${sessionAthletes.sessionId} from ${sessionAthletes} where ${isAnyId(sessionAthletes.athleteId, athleteIds)})`;
}

export function visibleSession(actor: Actor): SQL | undefined {
  return and(
    eq(sessions.academyId, actor.academyId),
    isStaff(actor.role) ? undefined : sessionIncludes(actor.athleteIds),
  );
}

/** 403 for another family's athlete, 404 for one that the academy doesn't have. */
export async function requireAthlete({ db, actor }: Scope, athleteId: string): Promise<void> {
  if (!maySeeAthlete(actor, athleteId)) throw new ApiError("refused");
  if (isStaff(actor.role)) await requireAthletes(db, actor.academyId, [athleteId]);
}

export async function requireAthletes(db: Database, academyId: string, athleteIds: readonly string[]): Promise<void> {
  if (athleteIds.length === 0) return;
  const known = await db.$count(
    members,
    and(eq(members.academyId, academyId), eq(members.role, "athlete"), isAnyId(members.id, athleteIds)),
  );
  if (known < new Set(athleteIds).size) found([], "athlete");
}

export interface Follower {
  memberId: string;
  athleteId: string;
}

/** The family members who can sign in and follow these athletes: their parents, and the athletes themselves. */
export async function followersOf(db: Database, athleteIds: readonly string[]): Promise<Follower[]> {
  const { rows } = await db.execute<{ memberId: string; athleteId: string }>(sql`
    select follower.member_id as "memberId", follower.athlete_id as "athleteId"
    from (
      select ${parentLinks.parentId} as member_id, ${parentLinks.athleteId} from ${parentLinks}
      where ${isAnyId(parentLinks.athleteId, athleteIds)}
      union select id, id from unnest(${sql.param(athleteIds)}::uuid[]) as id
    ) as follower
    join ${members} on ${members.id} = follower.member_id and ${members.status} = 'active' and ${members.userId} is not null`);
  return rows;
}

/** Makes these members' next pull start over. Call it whenever what they may see changes. */
export async function resetScopes(db: Database, memberIds: readonly string[]): Promise<void> {
  await db
    .update(members)
    .set({ scopeEpoch: sql`${members.scopeEpoch} + 1` })
    .where(isAnyId(members.id, memberIds));
}

export async function resetFollowerScopes(db: Database, athleteIds: readonly string[]): Promise<void> {
  const followers = await followersOf(db, athleteIds);
  await resetScopes(
    db,
    followers.map((follower) => follower.memberId),
  );
}
