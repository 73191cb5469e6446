import { getTableColumns, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "./client";

function listed(names: string[], toSql: (column: SQLWrapper, name: string) => SQLWrapper = (column) => column): SQL {
  return sql.join(
    names.map((name) => toSql(sql.identifier(toSnakeCase(name)), name)),
    sql`, `,
  );
}

/**
 * Inserts any number of rows, which all have the same fields, in one statement with one parameter.
 * Given `key`, it overwrites those fields of the rows that are already there.
 */
export async function saveRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table["$inferInsert"][],
  key?: (keyof Table["$inferInsert"] & string)[],
): Promise<void> {
  if (!rows[0]) return;
  const names = Object.keys(rows[0]);
  const columns = getTableColumns<PgTable>(table);
  const types = listed(names, (_, name) => sql`${sql.identifier(name)} ${sql.raw(columns[name]?.getSQLType() ?? "")}`);
  const overwrite = listed(names, (column) => sql`${column} = excluded.${column}`);
  await db.execute(sql`
    insert into ${table} (${listed(names)})
    select * from json_to_recordset(${JSON.stringify(rows)}) as given(${types})
    ${key && sql`on conflict (${listed(key)}) do update set ${overwrite}`}`);
}
