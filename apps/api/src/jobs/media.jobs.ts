import type { Job } from "../lib/job-queue";
import { sweepScratch } from "../lib/scratch";
import { removeMediaJob } from "../services/media.service";
import { convertVideoJob } from "../services/video-convert.service";
import { sweepAbandonedUploads } from "../services/video-upload.service";

const sweepUploadsJob: Job = {
  name: "sweep_uploads",
  schedule: "41 * * * *",
  async run(context) {
    await sweepScratch(context.settings.MEDIA_DIR);
    await sweepAbandonedUploads(context);
  },
};

export const mediaJobs: Job[] = [convertVideoJob, removeMediaJob, sweepUploadsJob];
