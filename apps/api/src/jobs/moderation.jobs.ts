import type { Job } from "../lib/job-queue";
import { concernMailJob } from "../services/moderation-mail.service";

export const moderationJobs: Job[] = [concernMailJob];
