import { setTimeout as sleep } from "node:timers/promises";
import { type Job as JobRow, parseCronItems, type Runner, run, type Task } from "graphile-worker";
import { driverError } from "./db/errors";
import { erasureJobs } from "./jobs/erasure.jobs";
import { HEARTBEAT_MS, recordHeartbeats, unlockStaleJobs } from "./jobs/heartbeats";
import { housekeepingJobs } from "./jobs/housekeeping.jobs";
import { mediaJobs } from "./jobs/media.jobs";
import { moderationJobs } from "./jobs/moderation.jobs";
import { noticeJobs } from "./jobs/notice.jobs";
import type { Context } from "./lib/context";
import { enqueue, type Job } from "./lib/job-queue";
import { jobLogger } from "./lib/logger";
import { isOutage } from "./lib/outage";
import { inviteMailJob } from "./services/invite.service";
import { resetMailJob } from "./services/password.service";

const jobs: Job[] = [
  inviteMailJob,
  resetMailJob,
  ...housekeepingJobs,
  ...mediaJobs,
  ...noticeJobs,
  ...moderationJobs,
  ...erasureJobs,
];

const LANES = [
  { laneJobs: jobs.filter((job) => !job.slow), concurrency: 4 },
  { laneJobs: jobs.filter((job) => job.slow), concurrency: 1 },
].filter(({ laneJobs }) => laneJobs.length > 0);
type Lane = (typeof LANES)[number];

const QUICK_TRIES = 3;
const OUTAGE_PAUSE_MS = 90_000;

function taskOf(context: Context, job: Job, running: Set<JobRow>): Task {
  return async (payload, { job: row }) => {
    running.add(row);
    try {
      await job.run(context, payload);
    } catch (error) {
      if (!isOutage(error) || row.attempts < QUICK_TRIES) throw driverError(error);
      // Graphile Worker's own waits grow to 6 hours, and it gives up in the end. A fresh job does neither.
      context.log.warn({ err: error, job: job.name }, "job is waiting out an outage");
      if (!job.schedule) await enqueue(context.db, job, [payload], new Date(Date.now() + OUTAGE_PAUSE_MS));
    } finally {
      running.delete(row);
    }
  };
}

function startLane(context: Context, { laneJobs, concurrency }: Lane, running: Set<JobRow>): Promise<Runner> {
  return run({
    pgPool: context.pool,
    logger: jobLogger(context.log),
    concurrency,
    noHandleSignals: true,
    // Unbatched, a job that ends while the database is away is an unhandled rejection. Batched, it only stops the lane.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(laneJobs.map((job) => [job.name, taskOf(context, job, running)])),
    parsedCronItems: parseCronItems(
      laneJobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}

export interface Worker {
  stop(): Promise<void>;
}

export async function startWorker(context: Context): Promise<Worker> {
  const runners = new Map<Lane, Runner>();
  const running = new Set<JobRow>();
  const stopping = new AbortController();

  async function startStoppedLanes(): Promise<void> {
    for (const lane of LANES.filter((candidate) => !runners.has(candidate))) {
      const runner = await startLane(context, lane, running);
      runners.set(lane, runner);
      runner.events.once("stop", () => runners.delete(lane));
    }
  }

  function beat(): Promise<void> {
    return recordHeartbeats(
      context.db,
      [...running].flatMap((row) => row.locked_by ?? []),
    );
  }

  async function supervise(): Promise<void> {
    await startStoppedLanes();
    await beat();
    await unlockStaleJobs(context.db);
  }

  async function repeat(work: () => Promise<void>, { signal }: AbortController): Promise<void> {
    while (await sleep(HEARTBEAT_MS, true, { signal }).catch(() => false)) {
      await work().catch((error: unknown) => context.log.warn({ err: error }, "worker check failed"));
    }
  }

  await startStoppedLanes();
  const supervising = repeat(supervise, stopping);
  return {
    async stop() {
      stopping.abort();
      await supervising;
      // Running jobs are finished first, and stay this worker's meanwhile.
      const drained = new AbortController();
      const draining = Promise.all([...runners.values()].map((runner) => runner.stop()));
      await Promise.all([repeat(beat, drained), draining.finally(() => drained.abort())]);
    },
  };
}
