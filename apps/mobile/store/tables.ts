import { type CollectionName, collections, type RowOf, UNGROUPED } from "@rollaway/contracts";
import { bucketOf } from "../lib/bucket";

type Group = Record<string, unknown>;
type Groups = Record<string, Group>;

/** The unit that is copied on a change and stored under one key. One read from storage is parsed when first needed. */
export type Shard = { groups: Groups } | { json: string };
type Table = Record<number, Shard>;

/** A member's rows. Never changed in place: `TablesDraft` makes the next version and shares the rest. */
export type Tables = Partial<Record<CollectionName, Table>>;

const GROUPED_SHARDS = 64;
const UNGROUPED_SHARDS = 8;
const NO_ROWS: readonly never[] = [];

const parsedShards = new WeakMap<Shard, Groups>();
const rowLists = new WeakMap<Table | Group, unknown[]>();

function shardNumber(group: string, key: string): number {
  return group === UNGROUPED ? bucketOf(key.slice(-6), UNGROUPED_SHARDS) : bucketOf(group.slice(-6), GROUPED_SHARDS);
}

function groupsOf(shard: Shard | undefined): Groups {
  if (!shard) return {};
  if ("groups" in shard) return shard.groups;
  const groups = parsedShards.get(shard) ?? JSON.parse(shard.json);
  parsedShards.set(shard, groups);
  return groups;
}

export function shardJson(shard: Shard): string {
  return "json" in shard ? shard.json : JSON.stringify(shard.groups);
}

export function findRow<Name extends CollectionName>(
  tables: Tables,
  name: Name,
  key: string,
  group: string = UNGROUPED,
): RowOf<Name> | undefined {
  return groupsOf(tables[name]?.[shardNumber(group, key)])[group]?.[key] as RowOf<Name> | undefined;
}

/** A collection's rows, or one group's, in no order. The same array comes back until one of them changes. */
export function rowsOf<Name extends CollectionName>(
  tables: Tables,
  name: Name,
  group?: string,
): readonly RowOf<Name>[] {
  const table: Table | undefined = tables[name];
  const source = group === undefined ? table : groupsOf(table?.[shardNumber(group, "")])[group];
  if (!table || !source) return NO_ROWS;
  const rows =
    rowLists.get(source) ??
    (source === table
      ? Object.values(table).flatMap((shard) => Object.values(groupsOf(shard)).flatMap(Object.values))
      : Object.values(source));
  rowLists.set(source, rows);
  return rows as RowOf<Name>[];
}

/** Builds the next version of some tables, copying each part that it changes once. */
export class TablesDraft {
  tables: Tables;
  private readonly copies = new Set<object>();

  constructor(base: Tables) {
    this.tables = base;
  }

  put<Name extends CollectionName>(name: Name, row: RowOf<Name>): void {
    const key = collections[name].keyOf(row);
    this.ownGroup(name, collections[name].groupOf(row), key)[key] = row;
  }

  /** Changes some fields of a row, if it is there. */
  patch<Name extends CollectionName>(
    name: Name,
    key: string,
    fields: Partial<RowOf<Name>>,
    group: string = UNGROUPED,
  ): void {
    const row = findRow(this.tables, name, key, group);
    if (row) this.put(name, { ...row, ...fields });
  }

  remove(name: CollectionName, key: string, group: string = UNGROUPED): void {
    if (findRow(this.tables, name, key, group)) delete this.ownGroup(name, group, key)[key];
  }

  private own<Part extends object>(part: Part): Part {
    if (this.copies.has(part)) return part;
    const copy = { ...part };
    this.copies.add(copy);
    return copy;
  }

  private ownGroup(name: CollectionName, group: string, key: string): Group {
    const number = shardNumber(group, key);
    const table = this.own<Table>(this.tables[name] ?? {});
    const groups = this.own(groupsOf(table[number]));
    const rows = this.own(groups[group] ?? {});
    groups[group] = rows;
    table[number] = { groups };
    this.tables = this.own(this.tables);
    this.tables[name] = table;
    rowLists.delete(table);
    rowLists.delete(rows);
    return rows;
  }
}
