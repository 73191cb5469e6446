import { randomUUID } from "node:crypto";
import { ApiError, editableFields, fieldError, type MemberChanges, type NewMember } from "@rollaway/contracts";
import { eq } from "drizzle-orm";
import { users } from "../db/schema/accounts";
import { athleteProfiles, members, parentLinks } from "../db/schema/members";
import type { Write } from "../lib/context";
import { requireAthletes, resetScopes } from "./access.service";
import { wasErased } from "./erased-id.service";
import { NO_INVITE, sendInvite } from "./invite.service";
import { findCurrentMember } from "./member-read.service";
import { requireAnotherAdmin, requireFreeAddress, requireNoSelfLink } from "./member-rules.service";
import { removeFromUpcomingSessions } from "./roster.service";

async function linkChildren(write: Write, parentId: string, athleteIds: string[]): Promise<void> {
  const { db } = write;
  await requireAthletes(db, write.stamp.academyId, athleteIds);
  await db.delete(parentLinks).where(eq(parentLinks.parentId, parentId));
  if (athleteIds.length > 0)
    await db.insert(parentLinks).values(athleteIds.map((athleteId) => ({ parentId, athleteId })));
  await requireNoSelfLink(write, parentId);
  await resetScopes(db, [parentId]);
}

export async function createMember(write: Write, input: NewMember): Promise<string> {
  const { id = randomUUID(), role, displayName, email, athleteIds, ...profile } = input;
  if (input.id && (await wasErased(write.db, input.id))) throw new ApiError("conflict", "This athlete was erased.");
  if (role !== "parent" && athleteIds.length > 0) {
    throw fieldError("bad_input", "athleteIds", "Only a parent can be linked to athletes.");
  }
  if (email) await requireFreeAddress(write, email, role);
  await write.db
    .insert(members)
    .values({ ...write.stamp, id, role, displayName, email, status: email ? "invited" : "active" });
  if (role === "athlete") await write.db.insert(athleteProfiles).values({ memberId: id, ...profile });
  if (role === "parent") await linkChildren(write, id, athleteIds);
  if (email) await sendInvite(write, id);
  return id;
}

export async function updateMember(write: Write, id: string, changes: MemberChanges): Promise<void> {
  const { db, actor, stamp } = write;
  const member = await findCurrentMember(write, id);
  const allowed: string[] = editableFields(actor, member);
  if (allowed.length === 0 || Object.keys(changes).some((field) => !allowed.includes(field)))
    throw new ApiError("refused");

  const { displayName, role, athleteIds, ...profile } = changes;
  if (role && role !== member.role) {
    await requireAnotherAdmin(write, member);
    if (member.email) await requireFreeAddress(write, member.email, role);
    await resetScopes(db, [id]);
  }
  if (displayName && id === actor.id) await db.update(users).set({ displayName }).where(eq(users.id, actor.userId));
  if (athleteIds) await linkChildren(write, id, athleteIds);
  if (Object.keys(profile).length > 0)
    await db.update(athleteProfiles).set(profile).where(eq(athleteProfiles.memberId, id));
  await db
    .update(members)
    .set({ ...stamp, displayName, role })
    .where(eq(members.id, id));
}

export async function removeMember(write: Write, id: string): Promise<void> {
  const member = await findCurrentMember(write, id);
  await requireAnotherAdmin(write, member);
  if (member.role === "athlete") await removeFromUpcomingSessions(write, id);
  await write.db
    .update(members)
    .set({ ...write.stamp, ...NO_INVITE, status: "removed" })
    .where(eq(members.id, id));
}
