import type { Member } from "@rollaway/contracts";
import { and, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { isAnyId } from "../../db/client";
import type { Scope } from "../../lib/context";
import type { Feed } from "../../lib/feed";
import { indexById } from "../../lib/maps";
import { listMembers } from "../member-read.service";
import { listSkillPaths, type SkillPath } from "../skill-path.service";

/** A scope with the lookups that resolve ids to names. */
export interface ExportScope extends Scope {
  members: Member[];
  athletes: Member[];
  skills: Map<string | null, SkillPath>;
  getMemberName(memberId: string): string;
}

export async function loadExportScope(scope: Scope): Promise<ExportScope> {
  const members = await listMembers(scope);
  const membersById = indexById(members);
  return {
    ...scope,
    members,
    athletes: members.filter(({ role }) => role === "athlete"),
    skills: indexById(await listSkillPaths(scope)),
    getMemberName: (id) => membersById.get(id)?.displayName ?? "",
  };
}

export function* splitIntoBatches<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

const FEED_BATCH_SIZE = 100;

/** Reads every row of a sync feed that is visible to the actor, in batches and without the feed's age limit. */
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
  for (const batch of splitIntoBatches(ids, FEED_BATCH_SIZE))
    yield load(scope, and(visible(scope), isAnyId(id, batch)));
}

export async function* readPerAthlete<Row>(
  { athletes }: ExportScope,
  readRows: (athlete: Member) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  for (const athlete of athletes) yield readRows(athlete);
}
