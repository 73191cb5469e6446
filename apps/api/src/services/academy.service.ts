import { randomUUID } from "node:crypto";
import { type Academy, ApiError } from "@rollaway/contracts";
import { and, eq, type SQL } from "drizzle-orm";
import { transaction } from "../db/client";
import { academies } from "../db/schema/academies";
import { users } from "../db/schema/accounts";
import { members } from "../db/schema/members";
import type { Context, Scope, Write } from "../lib/context";
import type { Feeds } from "../lib/feed";
import { found } from "../lib/found";
import type { User } from "./account.service";
import { redateSessions } from "./tally.service";
import { lockAcademy, once } from "./write.service";

type NewAcademy = Pick<Academy, "name" | "timezone"> & { id?: string };

function loadAcademies({ db }: Context, where: SQL | undefined): Promise<Academy[]> {
  return db
    .select({ id: academies.id, name: academies.name, timezone: academies.timezone, terms: academies.terms })
    .from(academies)
    .where(where);
}

export async function getAcademy(scope: Scope): Promise<Academy> {
  return found(await loadAcademies(scope, eq(academies.id, scope.actor.academyId)), "academy");
}

async function foundAcademy(
  context: Context,
  owner: User,
  { id = randomUUID(), ...academy }: NewAcademy,
): Promise<string> {
  const { db } = context;
  if ((await db.$count(members, and(eq(members.userId, owner.id), eq(members.status, "active")))) > 0) {
    throw new ApiError("conflict", "This account already belongs to an academy.");
  }
  await db.insert(academies).values({ ...academy, id, ownerId: owner.id, createdAt: context.clock().toISOString() });
  const { stamp } = await lockAcademy(context, id);
  const { email, displayName } = owner;
  await db.insert(members).values({ ...stamp, userId: owner.id, role: "admin", status: "active", email, displayName });
  return id;
}

export function createAcademy(context: Context, userId: string, input: NewAcademy, keyHash?: string): Promise<Academy> {
  return transaction(context.pool, async (db) => {
    const owner = found(await db.select().from(users).where(eq(users.id, userId)).for("no key update"), "account");
    const { result: id } = await once({ ...context, db }, keyHash, () =>
      foundAcademy({ ...context, db }, owner, input),
    );
    return { ...input, id, terms: [] };
  });
}

export async function updateAcademy(write: Write, changes: Partial<Omit<Academy, "id">>): Promise<void> {
  const { academyId, version } = write.stamp;
  await write.db
    .update(academies)
    .set({ ...changes, version })
    .where(eq(academies.id, academyId));
  if (changes.timezone && changes.timezone !== write.timezone)
    await redateSessions({ ...write, timezone: changes.timezone });
}

export const academyFeeds: Feeds<"academies"> = {
  academies: { table: academies, visible: ({ actor }) => eq(academies.id, actor.academyId), load: loadAcademies },
};
