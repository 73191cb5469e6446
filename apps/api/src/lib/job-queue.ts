import { sql } from "drizzle-orm";
import type { Database } from "../db/client";
import type { Context } from "./context";

/** Background work. A job may run more than once, and its payload holds ids, never personal content. */
export interface Job<Payload = unknown> {
  name: string;
  run(context: Context, payload: Payload): Promise<void>;
  /** A crontab time, for work that runs by itself. */
  schedule?: string;
  /** Long work runs in a lane of its own, so mail and pushes never wait behind it. */
  slow?: true;
}

/** Adds one job for each payload, in the caller's transaction. */
export async function enqueue<Payload>(
  db: Database,
  job: Job<Payload>,
  payloads: Payload[],
  runAt?: Date,
): Promise<void> {
  if (payloads.length === 0) return;
  await db.execute(sql`
    select count(graphile_worker.add_job(${job.name}, payload, run_at => ${runAt ?? null}))
    from json_array_elements(${JSON.stringify(payloads)}) as payload`);
}
