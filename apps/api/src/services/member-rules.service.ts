import { ApiError, fieldError, type Role } from "@rollaway/contracts";
import { and, eq, ne, or } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { members, parentLinks } from "../db/schema/members";
import type { AcademyWrite } from "../lib/context";
import type { MemberRow } from "./member-read.service";

export async function requireFreeAddress({ db, stamp }: AcademyWrite, email: string, role: Role): Promise<void> {
  const holders = await db.$count(
    members,
    and(
      eq(members.academyId, stamp.academyId),
      eq(members.email, email),
      eq(members.role, role),
      ne(members.status, "removed"),
    ),
  );
  if (holders > 0) throw fieldError("conflict", "email", `Another ${role} here already has this e-mail address.`);
}

/** Call it after changing a member's links or address. */
export async function requireNoSelfLink({ db }: AcademyWrite, memberId: string): Promise<void> {
  const athletes = alias(members, "athletes");
  const selfLinks = await db
    .select({ id: members.id })
    .from(parentLinks)
    .innerJoin(members, eq(members.id, parentLinks.parentId))
    .innerJoin(athletes, and(eq(athletes.id, parentLinks.athleteId), eq(athletes.email, members.email)))
    .where(
      and(ne(members.status, "removed"), or(eq(parentLinks.parentId, memberId), eq(parentLinks.athleteId, memberId))),
    );
  if (selfLinks.length > 0) {
    throw fieldError("bad_input", "email", "A parent and their child need different e-mail addresses.");
  }
}

/** Refuses a change that would leave the academy with no admin. */
export async function requireAnotherAdmin({ db }: AcademyWrite, leaving: MemberRow): Promise<void> {
  if (leaving.role !== "admin") return;
  const others = await db.$count(
    members,
    and(
      eq(members.academyId, leaving.academyId),
      eq(members.role, "admin"),
      eq(members.status, "active"),
      ne(members.id, leaving.id),
    ),
  );
  if (others === 0) {
    throw new ApiError(
      "conflict",
      "An academy needs an admin. Make someone else an admin first, or delete the academy.",
    );
  }
}
