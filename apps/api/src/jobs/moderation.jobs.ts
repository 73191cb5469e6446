import type { Job } from "../lib/job-queue";

export const moderationJobs: Job[] = [];
