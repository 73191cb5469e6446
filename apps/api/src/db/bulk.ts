import { getTableColumns, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "./client";

function toColumn(field: string): SQLWrapper {
  return sql.identifier(toSnakeCase(field));
}

function joinWithCommas(items: SQLWrapper[]): SQL {
  return sql.join(items, sql`, `);
}

/**
 * Inserts `rows`, which must all have the same fields, in one statement with one parameter.
 * With `conflictFields`, it is an upsert that overwrites the fields present in `rows`.
 */
export async function saveRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table["$inferInsert"][],
  conflictFields?: (keyof Table["$inferInsert"] & string)[],
): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]);
  const columns = getTableColumns<PgTable>(table);
  const definitions = fields.map(
    (field) => sql`${sql.identifier(field)} ${sql.raw(columns[field]?.getSQLType() ?? "")}`,
  );
  const assignments = fields.map((field) => sql`${toColumn(field)} = excluded.${toColumn(field)}`);
  const onConflict =
    conflictFields &&
    sql`on conflict (${joinWithCommas(conflictFields.map(toColumn))}) do update set ${joinWithCommas(assignments)}`;
  await db.execute(sql`
    insert into ${table} (${joinWithCommas(fields.map(toColumn))})
    select * from json_to_recordset(${JSON.stringify(rows)}) as input_rows(${joinWithCommas(definitions)})
    ${onConflict}`);
}
