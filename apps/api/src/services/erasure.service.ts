import { ApiError, adminMayErase } from "@rollaway/contracts";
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
import { eraseMentions } from "./erase-mentions.service";
import { markErased } from "./erased-id.service";
import { NO_INVITE } from "./invite.service";
import type { MemberRow } from "./member-read.service";
import { requireAnotherAdmin } from "./member-rules.service";
import { endUserSignIns } from "./sign-in.service";
import { lockAcademy } from "./write.service";

async function eraseMember(write: AcademyWrite, member: MemberRow): Promise<void> {
  await eraseMentions(write.db, member);
  if (member.role === "athlete") await eraseAthleteRecords(write, member);
  else await eraseAdultRecords(write, member);
}

/** Any device may hold something of the erased. All start over, so erasure needs neither stamps nor tombstones. */
async function resetEveryDevice({ db, stamp: { academyId } }: AcademyWrite): Promise<void> {
  const everyone = await db.select({ id: members.id }).from(members).where(eq(members.academyId, academyId));
  await resetScopes(
    db,
    everyone.map((member) => member.id),
  );
  await db.delete(tombstones).where(eq(tombstones.academyId, academyId));
}

export async function eraseAthlete(write: Write, id: string): Promise<void> {
  const rows = await write.db
    .select()
    .from(members)
    .where(and(eq(members.academyId, write.stamp.academyId), eq(members.id, id), eq(members.role, "athlete")));
  const athlete = found(rows, "athlete");
  if (!adminMayErase({ ...athlete, hasLogin: athlete.userId !== null })) {
    throw new ApiError("conflict", "This athlete has a login. Remove them first, or ask them to delete their account.");
  }
  await eraseMember(write, athlete);
  await resetEveryDevice(write);
}

/**
 * Only in academies that the user joined: signing up proves nothing about an address, so elsewhere it may be someone else's.
 * An athlete invited at it may be the user's child, and loses only the address.
 */
async function eraseInvites(write: AcademyWrite, email: string): Promise<void> {
  const { db, stamp } = write;
  const isInvited = and(eq(members.academyId, stamp.academyId), eq(members.email, email), isNull(members.userId));
  for (const invited of await db.select().from(members).where(isInvited)) {
    const status = invited.status === "removed" ? "removed" : "active";
    if (invited.role !== "athlete") await eraseMember(write, invited);
    else
      await db
        .update(members)
        .set({ ...NO_INVITE, email: null, status })
        .where(eq(members.id, invited.id));
  }
}

async function leaveAcademy(write: AcademyWrite, user: User): Promise<void> {
  const memberships = await write.db
    .select()
    .from(members)
    .where(and(eq(members.academyId, write.stamp.academyId), eq(members.userId, user.id)));
  for (const member of memberships) {
    await requireAnotherAdmin(write, member);
    await eraseMember(write, member);
  }
  await eraseInvites(write, user.email);
  await resetEveryDevice(write);
}

/** Locks them in one order, so that two deletions can't deadlock. Those that removed the user count too. */
function lockAcademiesOf({ db }: Context, userId: string): Promise<{ id: string }[]> {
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
    const open = { ...context, db };
    // Other writes lock an academy before a user. The list is final only once the user is locked too.
    await lockAcademiesOf(open, userId);
    await holdPassword(open, user);
    for (const { id } of await lockAcademiesOf(open, userId)) await leaveAcademy(await lockAcademy(open, id), user);
    await endUserSignIns(db, userId);
    await db.delete(users).where(eq(users.id, userId));
    await markErased(db, userId);
  });
}
