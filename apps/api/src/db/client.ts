import { fillPlaceholders, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { PgDialect } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";

/** The pool, or one connection inside a transaction. */
export type Database = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

const CASING = { casing: "snake_case" } as const;
const databases = new WeakMap<pg.Pool | pg.PoolClient, Database>();

export function databaseOn(client: pg.Pool | pg.PoolClient): Database {
  const database = databases.get(client) ?? drizzle(client, CASING);
  databases.set(client, database);
  return database;
}

export function createPool(connectionString: string, size: number, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: size,
    connectionTimeoutMillis: 10_000,
    // A database that vanishes without closing its connections is noticed in seconds, not the system's 2 hours.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Compiling a plan costs more than any of our queries takes to run, and the default page cost is a spinning disk's.
    options: "-c TimeZone=UTC -c jit=off -c random_page_cost=1.1",
  });
  // Without listeners, a dropped connection would end the process.
  pool.on("error", (error) => log.warn({ err: error }, "database connection lost"));
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}

const BEGIN = {
  // An instance that freezes or loses its network mid-write must not keep an academy locked.
  write: "begin; set local idle_in_transaction_session_timeout = '60s'",
  snapshot: "begin isolation level repeatable read read only",
};

// Drizzle's own transaction() keeps the connection for good when BEGIN fails, which a database restart causes.
export async function transaction<Result>(
  pool: pg.Pool,
  work: (db: Database) => Promise<Result>,
  mode: keyof typeof BEGIN = "write",
): Promise<Result> {
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query(BEGIN[mode]);
    const result = await work(databaseOn(client));
    // After a failed statement that `work` caught, PostgreSQL answers COMMIT by rolling back, with no error.
    if ((await client.query("commit")).command !== "COMMIT") throw new Error("The transaction was rolled back.");
    return result;
  } catch (error) {
    await client.query("rollback").catch(() => {
      broken = true;
    });
    throw error;
  } finally {
    client.release(broken);
  }
}

const dialect = new PgDialect(CASING);

/** For hot paths: SQL that is built once, and parsed once on each connection. */
export function preparedStatement<Values extends object, Row extends pg.QueryResultRow = never>(
  name: string,
  build: (value: (key: keyof Values & string) => SQLWrapper) => SQL,
): (db: Database, values: Values) => Promise<Row[]> {
  const query = dialect.sqlToQuery(build(sql.placeholder));
  return async (db, values) => {
    const filled = fillPlaceholders(query.params, values as Record<string, unknown>);
    return (await db.$client.query<Row>({ name, text: query.sql, values: filled })).rows;
  };
}

/** Like `inArray`, with one parameter however many ids there are. */
export function isAnyId(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}
