import { ApiError, fieldError, nameKey } from "@rollaway/contracts";
import { and, eq, max, ne, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { disciplines, levels, skills } from "../db/schema/curriculum";
import type { AcademyWrite } from "../lib/context";
import { found } from "../lib/found";
import { type CurriculumTable, inCurriculum } from "./curriculum-read.service";
import { recordDeletions } from "./write.service";

/** What disciplines, levels and skills have in common: each is named uniquely under its parent. */
export interface Tier<Table extends CurriculumTable = CurriculumTable> {
  noun: "discipline" | "level" | "skill";
  table: Table;
  parentId: AnyPgColumn<{ data: string; notNull: true }>;
  parent?: Tier;
}

type OrderedTier = Tier<typeof levels | typeof skills>;

export const DISCIPLINE: Tier = { noun: "discipline", table: disciplines, parentId: disciplines.academyId };
export const LEVEL: OrderedTier = { noun: "level", table: levels, parentId: levels.disciplineId, parent: DISCIPLINE };
export const SKILL: OrderedTier = { noun: "skill", table: skills, parentId: skills.levelId, parent: LEVEL };

interface Place {
  id: string;
  parentId: string;
  name: string;
}

function childrenOf({ stamp }: AcademyWrite, tier: Tier, parentId: string): SQL | undefined {
  return and(inCurriculum(tier.table, stamp.academyId), eq(tier.parentId, parentId));
}

async function isNameTaken(write: AcademyWrite, tier: Tier, { id, parentId, name }: Place): Promise<boolean> {
  const namesakes = and(
    childrenOf(write, tier, parentId),
    eq(tier.table.nameKey, nameKey(name)),
    ne(tier.table.id, id),
  );
  return (await write.db.$count(tier.table, namesakes)) > 0;
}

/** The columns that store a name, once it is known to be free. */
export async function claimName(
  write: AcademyWrite,
  tier: Tier,
  place: Place,
): Promise<{ name: string; nameKey: string }> {
  if (await isNameTaken(write, tier, place)) {
    throw fieldError(
      "conflict",
      "name",
      `This ${tier.parent?.noun ?? "academy"} already has a ${tier.noun} named “${place.name}”.`,
    );
  }
  return { name: place.name, nameKey: nameKey(place.name) };
}

export async function nextOrder(write: AcademyWrite, tier: OrderedTier, parentId: string): Promise<number> {
  const [last] = await write.db
    .select({ order: max(tier.table.order) })
    .from(tier.table)
    .where(childrenOf(write, tier, parentId));
  return (last?.order ?? -1) + 1;
}

/** Rows that `ids` leaves out, such as one another admin just added, keep their order after the rest. */
export async function reorder(write: AcademyWrite, tier: OrderedTier, parentId: string, ids: string[]): Promise<void> {
  const { table } = tier;
  await write.db.execute(sql`
    update ${table} set "order" = ranked.place, version = ${write.stamp.version}
    from (
      select ${table.id}, row_number() over (order by given.place, ${table.order}) - 1 as place
      from ${table} left join unnest(${sql.param(ids)}::uuid[]) with ordinality as given(id, place) on given.id = ${table.id}
      where ${childrenOf(write, tier, parentId)}
    ) as ranked
    where ranked.id = ${table.id}`);
}

export async function requireNoChildren(write: AcademyWrite, children: Tier, parentId: string): Promise<void> {
  if ((await write.db.$count(children.table, childrenOf(write, children, parentId))) > 0) {
    throw new ApiError(
      "conflict",
      `This ${children.parent?.noun} still has ${children.noun}s, so it can't be deleted.`,
    );
  }
}

export async function hide(write: AcademyWrite, { table, noun }: Tier, id: string): Promise<void> {
  await write.db
    .update(table)
    .set({ ...write.stamp, deleted: true })
    .where(eq(table.id, id));
  await recordDeletions(write, [{ collection: `${noun}s`, key: id }]);
}

/** Brings back a deleted row, and its parents, because something that was queued on a phone refers to it. */
export async function unhide(write: AcademyWrite, tier: Tier, id: string): Promise<void> {
  const { table } = tier;
  const rows = await write.db
    .select({ name: table.name, deleted: table.deleted, parentId: tier.parentId })
    .from(table)
    .where(and(eq(table.academyId, write.stamp.academyId), eq(table.id, id)));
  const { deleted, parentId, ...row } = found(rows, tier.noun);
  if (!deleted) return;
  if (tier.parent) await unhide(write, tier.parent, parentId);
  let name = row.name;
  for (let copy = 2; await isNameTaken(write, tier, { id, parentId, name }); copy++) name = `${row.name} (${copy})`;
  await write.db
    .update(table)
    .set({ ...write.stamp, deleted: false, name, nameKey: nameKey(name) })
    .where(eq(table.id, id));
}
