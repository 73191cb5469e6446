import { parseCronItems, type Runner, run } from "graphile-worker";
import { driverError } from "./db/errors";
import { erasureJobs } from "./jobs/erasure.jobs";
import { housekeepingJobs } from "./jobs/housekeeping.jobs";
import { mediaJobs } from "./jobs/media.jobs";
import { moderationJobs } from "./jobs/moderation.jobs";
import { noticeJobs } from "./jobs/notice.jobs";
import type { Context } from "./lib/context";
import type { Job } from "./lib/job-queue";
import { jobLogger } from "./lib/logger";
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

function startLane(context: Context, laneJobs: Job[], concurrency: number): Promise<Runner> {
  const task = (job: Job) => (payload: unknown) =>
    job.run(context, payload).catch((error: unknown) => {
      throw driverError(error);
    });
  return run({
    pgPool: context.pool,
    logger: jobLogger(context.log),
    concurrency,
    noHandleSignals: true,
    taskList: Object.fromEntries(laneJobs.map((job) => [job.name, task(job)])),
    parsedCronItems: parseCronItems(
      laneJobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}

export interface Worker {
  stop(): Promise<void>;
}

export async function startWorker(context: Context): Promise<Worker> {
  const lanes = [
    { laneJobs: jobs.filter((job) => !job.slow), concurrency: 4 },
    { laneJobs: jobs.filter((job) => job.slow), concurrency: 1 },
  ].filter(({ laneJobs }) => laneJobs.length > 0);
  const runners = await Promise.all(
    lanes.map(({ laneJobs, concurrency }) => startLane(context, laneJobs, concurrency)),
  );
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}
