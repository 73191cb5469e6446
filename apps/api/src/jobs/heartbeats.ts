import { lt, sql } from "drizzle-orm";
import type { Database } from "../db/client";
import { workerHeartbeats } from "../db/schema/workers";

export const HEARTBEAT_MS = 5000;
const HEARTBEAT_CUTOFF = sql`now() - interval '30 seconds'`;

export async function recordHeartbeats(db: Database, workerIds: string[]): Promise<void> {
  if (workerIds.length === 0) return;
  const beat = { beatAt: sql`now()` };
  await db
    .insert(workerHeartbeats)
    .values([...new Set(workerIds)].map((workerId) => ({ workerId, ...beat })))
    .onConflictDoUpdate({ target: workerHeartbeats.workerId, set: beat });
}

/** Unlocks the jobs of workers with no heartbeat since `HEARTBEAT_CUTOFF`. Graphile Worker would wait 4 hours. */
export async function unlockStaleJobs(db: Database): Promise<void> {
  // A worker can exit before its first heartbeat, so its timeout starts when it is first seen holding a lock.
  await db.execute(sql`
    insert into ${workerHeartbeats}
    select distinct locked_by, now() from graphile_worker.jobs where locked_by is not null order by 1
    on conflict do nothing`);
  const timedOut = await db.delete(workerHeartbeats).where(lt(workerHeartbeats.beatAt, HEARTBEAT_CUTOFF)).returning();
  for (const { workerId, beatAt } of timedOut) {
    // An idle worker sends no heartbeats either. A lock taken after `beatAt` shows that it is running.
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array[${workerId}])
      from graphile_worker.jobs where locked_by = ${workerId} having max(locked_at) <= ${beatAt}`);
  }
}
