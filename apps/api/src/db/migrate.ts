import { fileURLToPath } from "node:url";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import type pg from "pg";
import type { Logger } from "pino";
import { jobLogger } from "../lib/logger";
import { databaseOn } from "./client";

const migrationsFolder = fileURLToPath(new URL("../../drizzle", import.meta.url));

export async function migrateDatabase(pool: pg.Pool, log: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    // Instances that start together take turns. Closing the connection frees the lock.
    await client.query("select pg_advisory_lock(hashtext('rollaway migrations'))");
    await runMigrations({ pgPool: pool, logger: jobLogger(log) });
    await migrate(databaseOn(client), { migrationsFolder });
  } finally {
    client.release(true);
  }
}
