import { MEMBER_STATUSES, ROLES, STANCES } from "@rollaway/contracts";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { CASCADE, instant, primaryId } from "../columns";
import { syncedColumns, syncIndex } from "./academies";
import { users } from "./accounts";

export const memberRole = pgEnum("member_role", ROLES);
export const memberStatus = pgEnum("member_status", MEMBER_STATUSES);
export const stance = pgEnum("stance", STANCES);

export const members = pgTable(
  "members",
  {
    id: primaryId(),
    ...syncedColumns(),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    role: memberRole().notNull(),
    displayName: text().notNull(),
    email: text(),
    status: memberStatus().notNull(),
    invitedAt: instant(),
    inviteHash: text().unique("members_invite_hash_unique"),
    /** Bumped when what the member may see changes, so that their next pull starts over. */
    scopeEpoch: integer().notNull().default(0),
  },
  (table) => [
    syncIndex(table),
    index().on(table.userId),
    uniqueIndex("members_one_role_an_address")
      .on(table.academyId, table.email, table.role)
      .where(sql`${table.status} <> 'removed'`),
  ],
);

export const memberReference = () =>
  uuid()
    .notNull()
    .references(() => members.id, CASCADE);

export const parentLinks = pgTable(
  "parent_links",
  { parentId: memberReference(), athleteId: memberReference() },
  (table) => [
    primaryKey({ columns: [table.parentId, table.athleteId] }),
    index().on(table.athleteId),
    check("parent_links_not_to_self", sql`${table.parentId} <> ${table.athleteId}`),
  ],
);

export const athleteProfiles = pgTable("athlete_profiles", {
  memberId: memberReference().primaryKey(),
  birthYear: integer(),
  stance: stance().notNull().default("n/a"),
  groups: text().array().notNull().default([]),
  doNotFilm: boolean().notNull().default(false),
});
