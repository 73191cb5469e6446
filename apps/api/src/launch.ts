import type { Settings } from "./config/env";
import { createPool, databaseOn } from "./db/client";
import { migrateDatabase } from "./db/migrate";
import type { Adapters, Context } from "./lib/context";
import { startServer } from "./server";
import { startWorker } from "./worker";

export const PARTS = ["api", "worker"] as const;
export type Part = (typeof PARTS)[number];

export interface Backend {
  context: Context;
  /** Unset when only the worker runs. */
  port: number | undefined;
  stop(): Promise<void>;
}

/** Migrates the database, then starts the parts. Nothing serves after a failed migration. */
export async function launch(settings: Settings, adapters: Adapters, parts: readonly Part[] = PARTS): Promise<Backend> {
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, adapters.log);
  const context = { ...adapters, settings, pool, db: databaseOn(pool) };
  await migrateDatabase(pool, adapters.log);
  const worker = parts.includes("worker") ? await startWorker(context) : undefined;
  const server = parts.includes("api") ? await startServer(context) : undefined;
  if (parts.length > 0) adapters.log.info({ parts, port: server?.port }, "started");
  return {
    context,
    port: server?.port,
    async stop() {
      await Promise.all([server?.stop(), worker?.stop()]);
      await pool.end();
    },
  };
}
