import type { Job } from "../lib/job-queue";
import { purgeAcademyJob } from "../services/academy-deletion.service";

export const erasureJobs: Job[] = [purgeAcademyJob];
