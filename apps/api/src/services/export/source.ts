import type { Member } from "@rollaway/contracts";
import { and, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { isAnyId } from "../../db/client";
import type { Scope } from "../../lib/context";
import type { Feed } from "../../lib/feed";
import { byId } from "../../lib/maps";
import { listMembers } from "../member-read.service";
import { listPlacedSkills, type PlacedSkill } from "../placed-skills.service";

/** An export's scope, with the names that its files use in place of ids. */
export interface Source extends Scope {
  members: Member[];
  athletes: Member[];
  skills: Map<string | null, PlacedSkill>;
  nameOf(memberId: string): string;
}

export async function loadSource(scope: Scope): Promise<Source> {
  const members = await listMembers(scope);
  const known = byId(members);
  return {
    ...scope,
    members,
    athletes: members.filter(({ role }) => role === "athlete"),
    skills: byId(await listPlacedSkills(scope)),
    nameOf: (id) => known.get(id)?.displayName ?? "",
  };
}

export function* inBatches<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

const FEED_BATCH = 100;

/** All that sync would let the actor hold of a collection, however old. */
export async function* readFeed<Row>(
  scope: Scope,
  { table, visible, load }: Feed<Row>,
  id: AnyPgColumn<{ data: string; notNull: true }>,
  ...order: (SQL | AnyPgColumn)[]
): AsyncGenerator<Row[]> {
  const rows = await scope.db
    .select({ id })
    .from(table)
    .where(visible(scope))
    .orderBy(...order);
  const ids = rows.map((row) => row.id);
  for (const batch of inBatches(ids, FEED_BATCH)) yield load(scope, and(visible(scope), isAnyId(id, batch)));
}

/** What `read` gives for each athlete in turn. */
export async function* byAthlete<Row>(
  { athletes }: Source,
  read: (athlete: Member) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  for (const athlete of athletes) yield read(athlete);
}
