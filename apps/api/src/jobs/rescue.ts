import { lt, sql } from "drizzle-orm";
import type { Database } from "../db/client";
import { workerHeartbeats } from "../db/schema/workers";

export const HEARTBEAT_MS = 5000;
const PRESUMED_DEAD_BEFORE = sql`now() - interval '45 seconds'`;

export async function recordHeartbeats(db: Database, workerIds: string[]): Promise<void> {
  if (workerIds.length === 0) return;
  const beat = { beatAt: sql`now()` };
  await db
    .insert(workerHeartbeats)
    .values([...new Set(workerIds)].map((workerId) => ({ workerId, ...beat })))
    .onConflictDoUpdate({ target: workerHeartbeats.workerId, set: beat });
}

/** Frees the jobs of workers that fell silent. Graphile Worker itself would leave them locked for 4 hours. */
export async function rescueAbandonedJobs(db: Database): Promise<void> {
  // A worker may die before its first beat, so its time runs from when it is first seen holding a job.
  await db.execute(sql`
    insert into ${workerHeartbeats}
    select distinct locked_by, now() from graphile_worker.jobs where locked_by is not null order by 1
    on conflict do nothing`);
  const silent = await db.delete(workerHeartbeats).where(lt(workerHeartbeats.beatAt, PRESUMED_DEAD_BEFORE)).returning();
  for (const { workerId, beatAt } of silent) {
    // An idle worker is silent too, and may have taken a job just now.
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array[${workerId}])
      from graphile_worker.jobs where locked_by = ${workerId} having max(locked_at) <= ${beatAt}`);
  }
}
