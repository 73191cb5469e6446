import type { Job } from "../lib/job-queue";
import { pushNoticesJob, pushReceiptsJob } from "../services/push.service";

export const noticeJobs: Job[] = [pushNoticesJob, pushReceiptsJob];
