import { ApiError, canAdminErase, isErased } from "@rollaway/contracts";
import { and, eq, inArray, isNull } from "drizzle-orm";
import { transaction } from "../db/client";
import { academies, tombstones } from "../db/schema/academies";
import { users } from "../db/schema/accounts";
import { members } from "../db/schema/members";
import type { AcademyWrite, Context, Write } from "../lib/context";
import { found } from "../lib/found";
import { resetScopes } from "./access.service";
import { confirmPassword, holdPassword, type User } from "./account.service";
import { eraseAdultRecords } from "./erase-adult.service";
import { eraseAthleteRecords } from "./erase-athlete.service";
import { redactMentions } from "./erase-mentions.service";
import { markErased } from "./erased-id.service";
import { NO_INVITE } from "./invite.service";
import type { MemberRow } from "./member-read.service";
import { requireAnotherAdmin } from "./member-rules.service";
import { endUserSignIns } from "./sign-in.service";
import { lockAcademy } from "./write.service";

async function eraseMemberRecords(write: AcademyWrite, member: MemberRow): Promise<void> {
  await redactMentions(write.db, member);
  if (member.role === "athlete") await eraseAthleteRecords(write, member);
  else await eraseAdultRecords(write, member);
}

/** Makes every member's next pull a reset, so erased rows need neither version stamps nor tombstones. */
async function resetAllScopes({ db, stamp: { academyId } }: AcademyWrite): Promise<void> {
  const academyMembers = await db.select({ id: members.id }).from(members).where(eq(members.academyId, academyId));
  await resetScopes(
    db,
    academyMembers.map((member) => member.id),
  );
  await db.delete(tombstones).where(eq(tombstones.academyId, academyId));
}

export async function eraseMember(write: Write, id: string): Promise<void> {
  const rows = await write.db
    .select()
    .from(members)
    .where(and(eq(members.academyId, write.stamp.academyId), eq(members.id, id)));
  const row = found(rows, "member");
  const member = { ...row, hasLogin: row.userId !== null };
  if (isErased(member)) return;
  if (!canAdminErase(member)) {
    const advice = member.role === "athlete" ? "Remove them first." : "Ask them to delete their account.";
    throw new ApiError("conflict", `This ${member.role} has a login. ${advice}`);
  }
  await eraseMemberRecords(write, member);
  await resetAllScopes(write);
}

/**
 * Erases the open invites to `email`. Call it only for academies that the user joined: sign-up doesn't verify an address.
 * An athlete invited at `email` may be the user's child, so only the address is cleared.
 */
async function eraseInvites(write: AcademyWrite, email: string): Promise<void> {
  const { db, stamp } = write;
  const invitees = await db
    .select()
    .from(members)
    .where(and(eq(members.academyId, stamp.academyId), eq(members.email, email), isNull(members.userId)));
  for (const invitee of invitees) {
    if (invitee.role === "athlete") {
      const status = invitee.status === "removed" ? "removed" : "active";
      await db
        .update(members)
        .set({ ...NO_INVITE, email: null, status })
        .where(eq(members.id, invitee.id));
    } else {
      await eraseMemberRecords(write, invitee);
    }
  }
}

async function eraseMemberships(write: AcademyWrite, user: User): Promise<void> {
  const memberships = await write.db
    .select()
    .from(members)
    .where(and(eq(members.academyId, write.stamp.academyId), eq(members.userId, user.id)));
  for (const member of memberships) {
    await requireAnotherAdmin(write, member);
    await eraseMemberRecords(write, member);
  }
  await eraseInvites(write, user.email);
  await resetAllScopes(write);
}

/** Locks the academies in which `userId` has a member row of any status, in id order to prevent deadlocks. */
function lockUserAcademies({ db }: Context, userId: string): Promise<{ id: string }[]> {
  const joinedIds = db.select({ id: members.academyId }).from(members).where(eq(members.userId, userId));
  return db
    .select({ id: academies.id })
    .from(academies)
    .where(inArray(academies.id, joinedIds))
    .orderBy(academies.id)
    .for("no key update");
}

export async function deleteAccount(
  context: Context,
  address: string,
  userId: string,
  password: string,
): Promise<void> {
  const user = await confirmPassword(context, address, { userId, password, field: "password" });
  await transaction(context.pool, async (db) => {
    const transactionContext = { ...context, db };
    // The lock order is academy, then user. A membership can be added until the user is locked, so the list is read twice.
    await lockUserAcademies(transactionContext, userId);
    await holdPassword(transactionContext, user);
    for (const { id } of await lockUserAcademies(transactionContext, userId))
      await eraseMemberships(await lockAcademy(transactionContext, id), user);
    await endUserSignIns(db, userId);
    await db.delete(users).where(eq(users.id, userId));
    await markErased(db, userId);
  });
}
